import { useEffect } from 'react';
import { useHumidor } from '../../services/humidor/context';
import { useStack } from '../../shared/navigation';
import { useFeedback } from '../../shared/ui/feedback/feedback';

/** Takes the collector to what a tapped reminder is about, and marks it checked. */
export function useOpenedReminders(): void {
  const humidor = useHumidor();
  const navigation = useStack();
  const { attempt } = useFeedback();

  useEffect(
    () =>
      humidor.onReminderOpened(async opened => {
        await attempt(humidor.openReminder(opened));
        const { itemId } = opened;
        if (itemId !== null && humidor.store.getState().items.has(itemId)) {
          // Goes on top of an open form, which stays as it is.
          navigation.navigate('ItemDetail', { itemId });
        } else {
          navigation.navigate('Tabs', { screen: 'Inventory' }, { pop: true });
        }
      }),
    [humidor, navigation, attempt],
  );
}
