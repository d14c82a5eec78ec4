import { useEffect } from 'react';
import { useJournal, useSelect } from '../../services/journal/context';
import { useFeedback } from '../../shared/ui/feedback/feedback';

/** Explains, on whatever screen is open, why reminders had to go off. */
export function useRefusalNotice(): void {
  const journal = useJournal();
  const { confirm, tell } = useFeedback();
  const refused = useSelect(state => state.remindersRefused);

  useEffect(() => {
    async function explain(): Promise<void> {
      journal.acknowledgeRefusal();
      const open = await confirm({
        title: "Slowleaf can't send reminders",
        message:
          'Notifications are off for Slowleaf, or one could not be scheduled. Check that they are allowed in your system settings, then turn Aging reminders on again.',
        yes: 'Open settings',
        no: 'Not now',
        kind: 'main',
      });
      if (!open) return;
      await journal
        .openNotificationSettings()
        .catch(() =>
          tell(
            "Couldn't open settings",
            "Open them yourself and look under Notifications. In a browser, they are behind the icon next to the page's address.",
          ),
        );
    }
    if (refused) explain();
  }, [refused, journal, confirm, tell]);
}
