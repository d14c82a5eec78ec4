import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useJournal } from '../../../services/journal/context';
import type { Item } from '../../../shared/domain/records/item';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import { IconButton } from '../../../shared/ui/IconButton';
import { Row } from '../../../shared/ui/Row';
import { Text } from '../../../shared/ui/Text';
import { useAnnouncement } from '../../../shared/ui/useAnnouncement';
import { useStageQuestions } from '../stageQuestions';

export function Stepper({ item }: { item: Item }): ReactElement {
  const journal = useJournal();
  const { attempt, haptic } = useFeedback();
  const { offer } = useStageQuestions();
  const onHand = `${item.quantity} on hand`;
  useAnnouncement(onHand, onHand);

  async function step(by: number): Promise<void> {
    haptic();
    const stepped = await attempt(journal.stepQuantity(item.id, by));
    if (stepped) await offer(item.id, stepped.result);
  }

  return (
    <Row gap={0}>
      <IconButton
        label="Decrease quantity"
        icon="minus"
        look="ringed"
        repeats
        onPress={() => step(-1)}
      />
      <Text
        variant="name"
        role="status"
        aria-label={onHand}
        aria-live="polite"
        style={styles.count}
      >
        {item.quantity}
      </Text>
      <IconButton
        label="Increase quantity"
        icon="plus"
        look="ringed"
        repeats
        onPress={() => step(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 48, paddingHorizontal: 4, textAlign: 'center' },
});
