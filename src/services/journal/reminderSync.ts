import { differs } from '../../shared/collections';
import type { ById, ScheduledReminder, Settings } from '../../shared/domain/records/records';
import { planAroundLate } from '../../shared/domain/reminders/delivery';
import { coalesced, createQueue } from '../../shared/tasks';
import type { LaunchSettings } from './launchSettings';
import type { JournalStore } from './state';
import type { Rule, Writer } from './writer';

/** Time passes between planning and scheduling, and a time in the past is refused. */
const LEAD_TIME = 5000;

/** None of these fails: a reminder problem never reaches a save. */
export interface ReminderSync {
  /** Makes the phone match the plan. */
  sync(): Promise<void>;
  /** Turns reminders off, and has the explanation shown. */
  refuse(patch?: Partial<Settings>): Promise<void>;
  /** Takes down every notification, pending or showing. */
  clear(): Promise<void>;
}

function changedRows(
  stored: ById<ScheduledReminder>,
  planned: ById<ScheduledReminder>,
): ScheduledReminder[] {
  return [...planned.values()].filter(row => {
    const was = stored.get(row.itemId);
    return !was || differs(was, row);
  });
}

/** An item may have been deleted while the phone was being told. */
function storeRows(planned: ById<ScheduledReminder>): Rule {
  return ({ items, reminders: stored }) => {
    const reminders = changedRows(stored, planned).filter(row => items.has(row.itemId));
    const itemIds = [...stored.keys()].filter(id => !planned.has(id));
    if (reminders.length + itemIds.length === 0) return [];
    return [
      { kind: 'deleteReminders', itemIds },
      { kind: 'putReminders', reminders },
    ];
  };
}

export function createReminderSync(
  store: JournalStore,
  { write }: Writer,
  { notifier, clock }: LaunchSettings,
): ReminderSync {
  // A queue apart from the writes, so that a slow notifier never holds up a save.
  const queue = createQueue();
  // Whatever could not be written or canceled now, the next sync tries again.
  const leaveForNextSync = (): void => undefined;

  /** Answers with the rows that record what the phone now holds. */
  async function matchPhone(): Promise<ById<ScheduledReminder>> {
    const pending = new Set(await notifier.pendingIds());
    const state = store.getState();
    const { notifications, rows, late } = planAroundLate(state, pending, clock());

    if (!state.settings.agingReminders) {
      if (pending.size > 0) await notifier.cancelAll();
      return rows;
    }
    const wanted = new Set([...late, ...notifications.map(planned => planned.notificationId)]);
    for (const id of pending) if (!wanted.has(id)) await notifier.cancel(id);

    const changed = new Set(changedRows(state.reminders, rows).map(row => row.notificationId));
    for (const { itemId, fireAt, ...content } of notifications) {
      if (pending.has(content.notificationId) && !changed.has(content.notificationId)) continue;
      await notifier.schedule(itemId, Math.max(fireAt, clock() + LEAD_TIME), content);
    }
    return rows;
  }

  async function refuse(patch?: Partial<Settings>): Promise<void> {
    const pending = new Set(await notifier.pendingIds().catch(() => []));
    await notifier.cancelAll().catch(leaveForNextSync);
    await write((state, stamp) => {
      const settings = { ...state.settings, ...patch, agingReminders: false };
      const { rows } = planAroundLate({ ...state, settings }, pending, stamp.now);
      return [{ kind: 'putSettings', settings }, ...storeRows(rows)(state, stamp)];
    }).catch(leaveForNextSync);
    store.setState({ remindersRefused: true });
  }

  async function sync(): Promise<void> {
    const { status, settings } = store.getState();
    if (status !== 'ready') return;
    try {
      if (settings.agingReminders && (await notifier.currentPermission()) === 'denied') {
        return await refuse({ notificationPermission: 'denied' });
      }
      // The phone first: if the app dies in between, a reminder may come twice but is not missed.
      await write(storeRows(await matchPhone())).catch(leaveForNextSync);
    } catch {
      if (store.getState().settings.agingReminders) await refuse();
    }
  }

  return {
    sync: coalesced(queue, sync),
    refuse: patch => queue(() => refuse(patch)),
    clear: () => queue(() => notifier.cancelAll().catch(leaveForNextSync)),
  };
}
