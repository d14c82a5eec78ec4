import { groupBy, type ById } from '../../collections';
import { dayOf, MINUTE, ONE_DAY, type Instant } from '../days';
import { itemsByName } from '../items/order';
import type { Item } from '../records/item';
import { NOTHING_PENDING, type ScheduledReminder } from '../records/reminder';
import { recordDeliveries, stillToShow, type PhoneNotifications } from './delivery';
import { announcedAt, dueAt, intervalAfter, isFromWrongClock, type ReminderState } from './due';
import { ownNotification, sharedNotification, type PlannedNotification } from './notification';

/** Android holds 50 pending notifications for an app, and iOS 64. */
const MOST_PENDING = 50;
const MOST_APART_IN_A_DAY = 3;

export interface ReminderPlan {
  /** What the phone should have pending, soonest first. */
  notifications: PlannedNotification[];
  /** The ids of pending notifications that are past their time, and are left to come. */
  late: ReadonlySet<string>;
  /** The ids of the delivered notifications that should stay. */
  toShow: ReadonlySet<string | null>;
  /** A row for each item that has one pending, and for each item that was ever announced. */
  rows: ById<ScheduledReminder>;
}

/** When one item should next be announced, before grouping and the cap. */
interface NextTime {
  item: Item;
  at: Instant;
  /** The time of the notification that the item has pending. */
  pendingAt: Instant | null;
}

/** The items of one notification. */
interface Group {
  members: NextTime[];
  fireAt: Instant;
  overdue: boolean;
}

function groupByDay(times: readonly NextTime[], overdue: boolean): Group[] {
  return [...groupBy(times, ({ at }) => dayOf(at)).values()]
    .flatMap(day => (day.length > MOST_APART_IN_A_DAY ? [day] : day.map(time => [time])))
    .map(members => {
      const fireAt = members.reduce((last, { at }) => Math.max(last, at), -Infinity);
      return { members, fireAt, overdue };
    });
}

function groupsFor(items: readonly Item[], state: ReminderState, now: Instant): Group[] {
  const soon = now + MINUTE;
  const ahead: NextTime[] = [];
  const passed = new Map<Item, NextTime>();

  for (const item of items) {
    const due = dueAt(item, state.settings, now);
    if (due === null) continue;
    const announced = announcedAt(item, due, state.reminders, now);
    const at = announced === null ? due : intervalAfter(announced, state.settings);
    const { fireAt: pendingAt = null, overdue = false } = state.reminders.get(item.id) ?? {};
    // Its own time may have passed while it waits for the last item of a shared notification.
    const waiting = pendingAt !== null && !overdue && pendingAt - at < ONE_DAY;
    const keptTime = overdue && pendingAt !== null ? Math.min(pendingAt, soon) : soon;
    if (at >= soon || waiting) ahead.push({ item, at, pendingAt });
    else passed.set(item, { item, at: keptTime, pendingAt });
  }

  const inTime: Group[] = [];
  for (const group of groupByDay(ahead, false)) {
    const scheduled = group.members.every(({ pendingAt }) => pendingAt === group.fireAt);
    if (scheduled || group.fireAt >= soon) inTime.push(group);
    else for (const member of group.members) passed.set(member.item, { ...member, at: soon });
  }
  const overdue = items.flatMap(item => passed.get(item) ?? []);
  return [...groupByDay(overdue, true), ...inTime].sort((a, b) => a.fireAt - b.fireAt);
}

/** Planning again from a plan's own rows gives the same plan. */
export function planReminders(
  stored: ReminderState,
  phone: PhoneNotifications,
  now: Instant,
): ReminderPlan {
  const reminders = recordDeliveries(stored, phone, now);
  const rows = new Map<string, ScheduledReminder>();
  const late = new Set<string>();
  for (const row of reminders.values()) {
    if (row.notificationId !== null && row.fireAt !== null && row.fireAt <= now) {
      late.add(row.notificationId);
      rows.set(row.itemId, row);
    } else if (row.announcedAt !== null && !isFromWrongClock(row.announcedAt, now)) {
      rows.set(row.itemId, row.notificationId === null ? row : { ...row, ...NOTHING_PENDING });
    }
  }

  const notLate = itemsByName(stored.items).filter(({ id }) => !rows.get(id)?.notificationId);
  const notifications = groupsFor(notLate, { ...stored, reminders }, now)
    .slice(0, MOST_PENDING - late.size)
    .map(({ members, fireAt, overdue }) => {
      const items = members.map(({ item }) => item);
      const notification =
        items.length > 1
          ? sharedNotification(items, fireAt, overdue)
          : ownNotification(items[0], fireAt);
      const { notificationId, title, body } = notification;
      const pending = { notificationId, fireAt, overdue, wording: `${title}\n${body}` };
      for (const { id: itemId } of items) {
        const { announcedBy = null, announcedAt: at = null } = rows.get(itemId) ?? {};
        rows.set(itemId, { itemId, announcedBy, announcedAt: at, ...pending });
      }
      return notification;
    });

  return { notifications, late, rows, toShow: stillToShow({ ...stored, reminders: rows }, now) };
}
