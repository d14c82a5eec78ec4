import { useEffect } from 'react';
import { useJournal } from '../../services/journal/context';
import { useStack } from '../../shared/navigation';
import { useFeedback } from '../../shared/ui/feedback/feedback';

/** Takes the collector to what a tapped reminder is about, and marks it checked. */
export function useOpenedReminders(): void {
  const journal = useJournal();
  const navigation = useStack();
  const { attempt } = useFeedback();

  useEffect(
    () =>
      journal.onReminderOpened(async opened => {
        await attempt(journal.openReminder(opened));
        const { itemId } = opened;
        if (itemId !== null && journal.store.getState().items.has(itemId)) {
          // Goes on top of an open form, which stays as it is.
          navigation.navigate('ItemDetail', { itemId });
        } else {
          navigation.navigate('Tabs', { screen: 'Inventory' }, { pop: true });
        }
      }),
    [journal, navigation, attempt],
  );
}
