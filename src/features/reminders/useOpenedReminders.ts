import { useEffect } from 'react';
import { useJournal } from '../../services/journal/context';
import { useStack } from '../../shared/navigation';
import { useFeedback } from '../../shared/ui/feedback/feedback';

/** Takes the collector to what a tapped reminder is about. `onShared` narrows Inventory to Due. */
export function useOpenedReminders(onShared: () => void): void {
  const journal = useJournal();
  const navigation = useStack();
  const { attempt } = useFeedback();

  useEffect(
    () =>
      journal.onReminderOpened(async opened => {
        journal.tick();
        await attempt(journal.openReminder(opened));
        const { itemId } = opened;
        if (itemId !== null && journal.store.getState().items.has(itemId)) {
          // The item's detail opens over any open form, which keeps what was typed.
          navigation.navigate('ItemDetail', { itemId });
        } else {
          if (itemId === null) onShared();
          navigation.navigate('Tabs', { screen: 'Inventory' }, { pop: true });
        }
      }),
    [journal, navigation, attempt, onShared],
  );
}
