import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJournal } from '../../../services/journal/context';
import { dayOf, formatDay } from '../../../shared/domain/days';
import type { Reading } from '../../../shared/domain/records/entries';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import { IconButton } from '../../../shared/ui/IconButton';
import { Row } from '../../../shared/ui/Row';
import { Text } from '../../../shared/ui/Text';
import { Humidity } from '../Humidity';

export const ReadingRow = memo(({ reading }: { reading: Reading }): ReactElement => {
  const journal = useJournal();
  const { confirm, attempt } = useFeedback();
  const day = formatDay(dayOf(reading.recordedAt));
  const named = `the ${reading.pct}% reading of ${day}`;

  async function remove(): Promise<void> {
    const question = { title: 'Delete this reading?', message: `This deletes ${named}.` };
    if (await confirm({ ...question, yes: 'Delete' })) {
      await attempt(journal.deleteReading(reading.itemId, reading.id));
    }
  }

  return (
    <View style={styles.row}>
      <Row wrap spread style={styles.reading}>
        <Text variant="detail" ink="muted">
          {day}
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
