import { markChecked } from '../../shared/domain/items/itemChanges';
import type { ReminderInterval, Settings } from '../../shared/domain/records/records';
import { itemsAnnouncedBy } from '../../shared/domain/reminders/plan';
import type { Notifier, OpenedReminder } from '../notifications/notifications';
import type { ReminderSync } from './reminderSync';
import type { JournalStore } from './state';
import type { Writer } from './writer';

export interface ReminderCommands {
  /** Turning them on is the one place that asks for permission. */
  setReminders(on: boolean): Promise<void>;
  setReminderInterval(days: ReminderInterval): Promise<void>;
  markChecked(itemIds: readonly string[]): Promise<void>;
  /** Marks its items checked. Opening the same one again changes nothing. */
  openReminder(opened: OpenedReminder): Promise<void>;
  clearReminded(): void;
  acknowledgeRefusal(): void;
}

export function reminderCommands(
  store: JournalStore,
  { write }: Writer,
  reminders: ReminderSync,
  notifier: Notifier,
): ReminderCommands {
  // The switch may go off again while the system is still asking for permission.
  let wantedOn = false;
  const acknowledgeRefusal = (): void => store.setState({ remindersRefused: false });

  async function changeSettings(patch: Partial<Settings>): Promise<void> {
    await write(({ settings }) => [{ kind: 'putSettings', settings: { ...settings, ...patch } }]);
  }

  return {
    async setReminders(on) {
      wantedOn = on;
      if (!on) return changeSettings({ agingReminders: false });
      const permission = await notifier.requestPermission().catch(() => 'unknown' as const);
      if (!wantedOn) return;
      if (permission !== 'granted') return reminders.refuse({ notificationPermission: permission });
      acknowledgeRefusal();
      return changeSettings({ agingReminders: true, notificationPermission: permission });
    },

    setReminderInterval: days => changeSettings({ reminderIntervalDays: days }),

    async markChecked(itemIds) {
      await write(({ items }, { now }) => {
        const found = itemIds.flatMap(id => items.get(id) ?? []);
        return markChecked(found, now);
      });
    },

    async openReminder({ notificationId, itemId }) {
      const announced = itemsAnnouncedBy(store.getState(), notificationId);
      if (itemId === null && announced.length > 0) {
        store.setState({ reminded: new Set(announced.map(item => item.id)) });
      }
      await write((state, { now }) => markChecked(itemsAnnouncedBy(state, notificationId), now));
    },

    clearReminded: () => store.setState({ reminded: null }),
    acknowledgeRefusal,
  };
}
