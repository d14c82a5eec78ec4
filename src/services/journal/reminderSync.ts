import { differs, type ById } from '../../shared/collections';
import type { ScheduledReminder } from '../../shared/domain/records/reminder';
import type { Settings } from '../../shared/domain/records/settings';
import type { PhoneNotifications } from '../../shared/domain/reminders/delivery';
import { planReminders, type ReminderPlan } from '../../shared/domain/reminders/plan';
import { reported } from '../../shared/errors';
import { coalesced, createQueue } from '../../shared/tasks';
import type { LaunchSettings } from './launchSettings';
import type { JournalStore } from './state';
import type { Rule, Writer } from './writer';

/** The least time ahead that a notification is scheduled, since one in the past is refused. */
const LEAD_TIME = 5000;

/** For a phone that does not answer. A reminder then counts as unannounced, so none is missed. */
const NOTHING_KNOWN: PhoneNotifications = {
  pending: new Set(),
  showing: new Set(),
  permitted: false,
};

type PermissionAnswer = Settings['notificationPermission'];

/** None of these fails: a reminder problem never reaches a save. */
export interface ReminderSync {
  /** Makes the phone match the plan. */
  sync(): Promise<void>;
  askPermission(): Promise<PermissionAnswer>;
  /** Turns reminders off, and has the explanation shown. */
  refuse(permission?: PermissionAnswer): Promise<void>;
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

/** Stores the plan's rows, but for items that were deleted while it was being scheduled. */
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
  { writeHistory }: Writer,
  { notifier, clock }: LaunchSettings,
): ReminderSync {
  // A queue apart from the writes, so that a slow notifier never holds up a save.
  const queue = createQueue();

  // Whatever could not be written or canceled now, the next sync tries again.
  const record = (rule: Rule): Promise<unknown> =>
    writeHistory(rule, { background: true }).catch(reported('recording reminders'));
  const cancelAll = (): Promise<void> =>
    notifier.cancelAll().catch(reported('canceling reminders'));

  async function askPhone(): Promise<PhoneNotifications> {
    return {
      // In this order, one that is delivered between the two calls is in both sets, not in neither.
      pending: new Set(await notifier.pendingIds()),
      showing: new Set(await notifier.showingIds()),
      permitted: (await notifier.currentPermission()) === 'granted',
    };
  }

  async function tellPhone(
    { pending, showing }: PhoneNotifications,
    { notifications, late, rows, toShow }: ReminderPlan,
  ): Promise<true> {
    for (const id of showing) if (!toShow.has(id)) await notifier.takeDown(id);
    const wanted = new Set([...late, ...notifications.map(planned => planned.notificationId)]);
    for (const id of pending) if (!wanted.has(id)) await notifier.cancel(id);

    const changed = new Set(
      changedRows(store.getState().reminders, rows).map(row => row.notificationId),
    );
    for (const { itemId, fireAt, ...content } of notifications) {
      if (pending.has(content.notificationId) && !changed.has(content.notificationId)) continue;
      await notifier.schedule(itemId, Math.max(fireAt, clock() + LEAD_TIME), content);
    }
    return true;
  }

  async function refuse(permission?: PermissionAnswer): Promise<void> {
    const phone = await askPhone().catch(reported('asking the phone about reminders'));
    await cancelAll();
    await record((state, stamp) => {
      const notificationPermission = permission ?? state.settings.notificationPermission;
      const settings = { ...state.settings, notificationPermission, agingReminders: false };
      const { rows } = planReminders({ ...state, settings }, phone ?? NOTHING_KNOWN, stamp.now);
      return [{ kind: 'putSettings', settings }, ...storeRows(rows)(state, stamp)];
    });
    store.setState({ remindersRefused: true });
  }

  async function sync(): Promise<void> {
    const phone = await askPhone().catch(reported('asking the phone about reminders'));
    const state = store.getState();
    if (state.status !== 'ready' || !state.historyLoaded) return;
    const on = state.settings.agingReminders;
    if (on && !phone?.permitted) return refuse(phone && 'denied');
    if (!phone) return;

    // Only a failure of the phone turns reminders off. A bug in the plan is reported below.
    const plan = planReminders(state, phone, clock());
    // The phone first: if the app dies in between, a reminder may come twice but is not missed.
    if (await tellPhone(phone, plan).catch(reported('scheduling reminders'))) {
      await record(storeRows(plan.rows));
    } else if (store.getState().settings.agingReminders) {
      await refuse();
    }
  }

  return {
    sync: coalesced(queue, () => sync().catch(reported('planning reminders'))),
    askPermission: async () =>
      (await notifier.requestPermission().catch(reported('asking for permission'))) ?? 'unknown',
    refuse: permission => queue(() => refuse(permission)),
    clear: () => queue(cancelAll),
  };
}
