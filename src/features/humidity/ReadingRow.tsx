import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJournal } from '../../services/journal/context';
import { dayOf, formatDay, formatTime } from '../../shared/domain/days';
import { isRound, type AnyReading } from '../../shared/domain/humidity/readings';
import { countOf, dotted } from '../../shared/domain/text/format';
import { useFeedback, type Choice } from '../../shared/ui/feedback/feedback';
import { Humidity } from '../../shared/ui/Humidity';
import { IconButton } from '../../shared/ui/IconButton';
import { Row } from '../../shared/ui/Row';
import { spoken } from '../../shared/ui/spoken';
import { Text } from '../../shared/ui/Text';

interface Props {
  itemId: string;
  reading: AnyReading;
  /** Whether the item has another reading on that day. */
  showTime: boolean;
}

export const ReadingRow = memo(({ itemId, reading, showTime }: Props): ReactElement => {
  const journal = useJournal();
  const { ask, attempt } = useFeedback();
  const day = formatDay(dayOf(reading.recordedAt));
  const time = showTime ? formatTime(reading.recordedAt) : null;
  const named = `the ${reading.pct}% reading of ${spoken(day, time)}`;
  const reached = isRound(reading) ? reading.itemIds.length : 1;

  async function remove(): Promise<void> {
    const choices: Choice<'one' | 'all'>[] =
      reached > 1
        ? [
            { label: 'Delete for this item', value: 'one', kind: 'danger' },
            { label: `Delete for all ${countOf(reached, 'item')}`, value: 'all', kind: 'other' },
          ]
        : [{ label: 'Delete', value: 'one', kind: 'danger' }];
    const scope = await ask({
      title: 'Delete this reading?',
      message: `This deletes ${named}.${reached > 1 ? ' It was part of a round.' : ''}`,
      choices: [...choices, { label: 'Cancel' }],
    });
    if (scope === 'one') await attempt(journal.deleteReading(itemId, reading.id));
    if (scope === 'all') await attempt(journal.deleteRound(reading.id));
  }

  return (
    <View style={styles.row}>
      <Row wrap spread style={styles.reading}>
        <Text>
          {day}{' '}
          <Text variant="detail" ink="muted">
            {dotted(time, isRound(reading) ? 'round' : null)}
          </Text>
        </Text>
        <Humidity pct={reading.pct} />
      </Row>
      <IconButton label={`Delete ${named}`} icon="close" look="faint" onPress={remove} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  reading: { flex: 1 },
});
