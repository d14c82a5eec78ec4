import { differs, valuesAt } from '../../shared/collections';
import { markChecked } from '../../shared/domain/items/itemChanges';
import type { ReminderInterval, Settings } from '../../shared/domain/records/settings';
import { countsAsCheck } from '../../shared/domain/reminders/notification';
import { countOf } from '../../shared/domain/text/format';
import type { OpenedReminder } from '../notifications/notifications';
import type { ReminderSync } from './reminderSync';
import type { JournalStore } from './state';
import type { Writer } from './writer';

export interface ReminderCommands {
  setReminders(on: boolean): Promise<void>;
  setReminderInterval(days: ReminderInterval): Promise<void>;
  markChecked(itemIds: readonly string[], options?: { undoable: boolean }): Promise<void>;
  /** An item's own reminder marks it checked, once. A shared one marks nothing. */
  openReminder(opened: OpenedReminder): Promise<void>;
  acknowledgeRefusal(): void;
}

export function reminderCommands(
  store: JournalStore,
  { write }: Writer,
  reminders: ReminderSync,
): ReminderCommands {
  // The switch may go off again while the system is still asking for permission.
  let wantedOn = false;
  const acknowledgeRefusal = (): void => store.setState({ remindersRefused: false });

  async function changeSettings(patch: Partial<Settings>): Promise<void> {
    await write(({ settings }) =>
      differs(settings, patch)
        ? [{ kind: 'putSettings', settings: { ...settings, ...patch } }]
        : [],
    );
  }

  return {
    async setReminders(on) {
      wantedOn = on;
      if (!on) return changeSettings({ agingReminders: false });
      const permission = await reminders.askPermission();
      if (!wantedOn) return;
      if (permission !== 'granted') return reminders.refuse(permission);
      acknowledgeRefusal();
      return changeSettings({ agingReminders: true, notificationPermission: permission });
    },

    setReminderInterval: days => changeSettings({ reminderIntervalDays: days }),

    async markChecked(itemIds, options) {
      const message = `${countOf(itemIds.length, 'item')} marked checked`;
      await write(
        ({ items }, { now }) => markChecked(valuesAt(items, itemIds), now),
        options?.undoable ? { undo: () => ({ message }) } : {},
      );
    },

    async openReminder({ notificationId, itemId }) {
      if (itemId === null) return;
      await write(({ items }, { now }) => {
        const item = items.get(itemId);
        return item && countsAsCheck(item, notificationId, now) ? markChecked([item], now) : [];
      });
    },

    acknowledgeRefusal,
  };
}
