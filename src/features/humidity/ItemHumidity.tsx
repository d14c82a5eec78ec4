import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJournal, useReadings, useSelect, useToday } from '../../services/journal/context';
import { valuesAt } from '../../shared/collections';
import { dayOf, formatPastDay } from '../../shared/domain/days';
import { ageIfOld } from '../../shared/domain/humidity/range';
import type { Item } from '../../shared/domain/records/item';
import { countOf, dotted } from '../../shared/domain/text/format';
import { useStack } from '../../shared/navigation';
import { TOUCH, useTheme } from '../../shared/theme/theme';
import { Sheet } from '../../shared/ui/feedback/Sheet';
import { USUAL_RANGE } from '../../shared/ui/form/humidityRemark';
import { Humidity } from '../../shared/ui/Humidity';
import { Icon } from '../../shared/ui/Icon';
import { useInViewAnd } from '../../shared/ui/inView';
import { Row } from '../../shared/ui/Row';
import { spoken } from '../../shared/ui/spoken';
import { Text } from '../../shared/ui/Text';
import { TextButton } from '../../shared/ui/TextButton';
import { Touch } from '../../shared/ui/Touch';
import { ReadingFields } from './ReadingFields';

const READINGS_SHOWN = 3;

/** The item's humidity, and a line of its latest readings that leads to all of them. */
export const ItemHumidity = memo(({ itemId }: { itemId: string }): ReactElement => {
  const journal = useJournal();
  const navigation = useStack();
  const today = useToday();
  const { colors } = useTheme();
  const pct = useSelect(state => state.items.get(itemId)?.humidityPct ?? null);
  const readings = useReadings(itemId);
  const [logging, setLogging] = useState<Item[] | null>(null);
  const inView = useInViewAnd(logging !== null);
  const close = (): void => setLogging(null);

  const latest = readings
    .slice(0, READINGS_SHOWN)
    .map(reading => `${reading.pct}% ${formatPastDay(dayOf(reading.recordedAt), today)}`);
  const count = readings.length > 0 ? countOf(readings.length, 'reading') : null;
  return (
    <View style={styles.humidity}>
      <Row wrap spread>
        <Row wrap gap={6} style={styles.figure}>
          {pct !== null && <Humidity pct={pct} variant="strong" />}
          <Text variant="detail" ink="muted">
            {pct === null ? 'No readings yet' : count}
          </Text>
          {readings.length > 0 && <OldReading age={ageIfOld(readings[0], today)} />}
        </Row>
        <TextButton
          label="Log humidity"
          onPress={() => setLogging(valuesAt(journal.store.getState().items, [itemId]))}
        />
      </Row>
      {pct !== null && (
        <Touch
          aria-label="All readings"
          accessibilityHint={spoken(...latest)}
          onPress={() => navigation.navigate('Readings', { itemId })}
          style={styles.latest}
        >
          <Text variant="detail" ink="muted" numberOfLines={1}>
            {dotted(...latest)}
          </Text>
          <Icon name="chevron-right" size={18} color={colors.muted} />
        </Touch>
      )}
      {logging && inView && (
        <Sheet title="Log humidity" onClose={close}>
          <ReadingFields
            items={logging}
            note={USUAL_RANGE}
            onSave={(typed, check) => journal.logHumidity(itemId, typed, check)}
            onClose={close}
          />
        </Sheet>
      )}
    </View>
  );
});

function OldReading({ age }: { age: string | null }): ReactElement | null {
  if (age === null) return null;
  return (
    <Text variant="detail" ink="warning">
      the latest {age}
    </Text>
  );
}

const styles = StyleSheet.create({
  humidity: { marginTop: -8, marginBottom: -12 },
  figure: { flexGrow: 1, flexBasis: 150 },
  latest: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: 12,
  },
});
