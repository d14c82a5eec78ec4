import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useJournal } from '../../services/journal/context';
import { refreshTimeZone } from '../../services/timeZone';
import { MINUTE } from '../../shared/domain/days';

/** Lets items fall due while the app is open, and tops up reminders when it comes to the front. */
export function useReminderClock(): void {
  const { tick, syncReminders } = useJournal();
  useEffect(() => {
    const timer = setInterval(tick, MINUTE);
    const appState = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      refreshTimeZone();
      tick();
      syncReminders();
    });
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [tick, syncReminders]);
}
