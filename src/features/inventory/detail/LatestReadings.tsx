import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReadings, useSelect } from '../../../services/journal/context';
import { countOf } from '../../../shared/domain/text/format';
import { useStack } from '../../../shared/navigation';
import { useInView } from '../../../shared/ui/inView';
import { Row } from '../../../shared/ui/Row';
import { Text } from '../../../shared/ui/Text';
import { TextButton } from '../../../shared/ui/TextButton';
import { HumiditySheet } from './HumiditySheet';
import { ReadingRow } from './ReadingRow';

const SHOWN = 3;

interface Props {
  itemId: string;
  pct: number | null;
}

export const LatestReadings = memo(({ itemId, pct }: Props): ReactElement => {
  const navigation = useStack();
  const inView = useInView();
  const readings = useReadings(itemId);
  const counted = useSelect(state => state.historyLoaded);
  const [logging, setLogging] = useState(false);
  return (
    <View style={styles.readings}>
      <Row wrap spread>
        <Row wrap baseline gap={6}>
          {pct !== null && <Text variant="strong">{pct}%</Text>}
          <Text variant="detail" ink="muted">
            {pct === null ? 'No readings yet' : counted && countOf(readings.length, 'reading')}
          </Text>
        </Row>
        <TextButton label="Log humidity" onPress={() => setLogging(true)} />
      </Row>
      {readings.slice(0, SHOWN).map(reading => (
        <ReadingRow key={reading.id} reading={reading} />
      ))}
      {readings.length > SHOWN && (
        <TextButton
          label="All readings"
          onPress={() => navigation.navigate('Readings', { itemId })}
        />
      )}
      {logging && inView && <HumiditySheet itemId={itemId} onClose={() => setLogging(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  readings: { marginVertical: -8 },
});
