import { groupBy } from '../../collections';
import { dayOf, MINUTE, timeBetween } from '../days';
import { compare } from '../items/order';
import type { ById, Instant, Item, ScheduledReminder, Settings } from '../records/records';
import { countOf } from '../text/format';
import { dueAt, waitingSince } from './due';

/** Android holds 50 pending notifications for an app, and iOS 64. */
export const MOST_PENDING = 50;
const MOST_APART_IN_A_DAY = 3;

interface PlannedNotification {
  notificationId: string;
  /** Null when several items share it. */
  itemId: string | null;
  fireAt: Instant;
  title: string;
  body: string;
}

export interface ReminderPlan {
  /** What the phone should have pending, soonest first. */
  notifications: PlannedNotification[];
  /** A row for each item in those, and for each item that was already announced. */
  rows: ById<ScheduledReminder>;
}

export interface PlanInput {
  items: ById<Item>;
  settings: Settings;
  reminders: ById<ScheduledReminder>;
}

/** One item's wish to be announced, before grouping and the cap. */
interface WantedReminder {
  item: Item;
  dueAt: Instant;
  at: Instant;
  overdue: boolean;
  announcedBy: string | null;
}

interface Batch {
  notificationId: string;
  fireAt: Instant;
  wanted: WantedReminder[];
}

function timing(
  due: Instant,
  row: ScheduledReminder | undefined,
  announced: boolean,
  now: Instant,
): Pick<WantedReminder, 'at' | 'overdue'> | null {
  const waiting = row && row.fireAt > now;
  if (due >= now + MINUTE) return { at: due, overdue: false };
  if (waiting && (row.overdue || row.dueAt === due))
    return { at: row.fireAt, overdue: row.overdue };
  return announced ? null : { at: now + MINUTE, overdue: true };
}

/** An id names one firing, so that opening an old notification cannot count as a new check. */
function batches(wanted: readonly WantedReminder[]): Batch[] {
  const days = groupBy(wanted, each => `${each.overdue ? 'overdue' : 'due'}-${dayOf(each.at)}`);
  return [...days].flatMap(([day, sameDay]) => {
    const shared = sameDay.length > MOST_APART_IN_A_DAY;
    return (shared ? [sameDay] : sameDay.map(each => [each])).map(group => {
      const fireAt = group.reduce((last, each) => Math.max(last, each.at), -Infinity);
      return {
        notificationId: `${shared ? day : group[0].item.id}@${fireAt}`,
        fireAt,
        wanted: group,
      };
    });
  });
}

function notificationFor({ notificationId, fireAt, wanted }: Batch): PlannedNotification {
  if (wanted.length > 1) {
    const title = `${countOf(wanted.length, 'cigar')} are due for a check`;
    return { notificationId, itemId: null, fireAt, title, body: 'Open to see which ones.' };
  }
  const [{ item }] = wanted;
  const body = item.purchaseDate
    ? `Due for a check. ${timeBetween(item.purchaseDate, dayOf(fireAt))} in the humidor.`
    : 'Due for a check.';
  return { notificationId, itemId: item.id, fireAt, title: item.name, body };
}

/** Planning again from a plan's own rows gives the same plan. */
export function planReminders(
  { items, settings, reminders }: PlanInput,
  now: Instant,
  room: number = MOST_PENDING,
): ReminderPlan {
  const rows = new Map<string, ScheduledReminder>();
  const wanted: WantedReminder[] = [];

  for (const item of items.values()) {
    if (item.stage !== 'Aging') continue;
    const stored = reminders.get(item.id);
    const row = stored?.since === waitingSince(item) ? stored : undefined;
    const announcedBy = row && row.fireAt <= now ? row.notificationId : (row?.announcedBy ?? null);
    if (row && announcedBy) {
      // Stands unless the item is scheduled again below.
      rows.set(item.id, { ...row, notificationId: announcedBy, fireAt: Math.min(row.fireAt, now) });
    }
    const due = dueAt(item, settings);
    if (due === null) continue;
    const when = timing(due, row, announcedBy !== null, now);
    if (when) wanted.push({ item, dueAt: due, announcedBy, at: when.at, overdue: when.overdue });
  }

  const notifications = batches(wanted)
    .sort((a, b) => a.fireAt - b.fireAt || compare(a.notificationId, b.notificationId))
    .slice(0, room)
    .map(batch => {
      const notification = notificationFor(batch);
      const wording = `${notification.title}\n${notification.body}`;
      for (const each of batch.wanted) {
        rows.set(each.item.id, {
          itemId: each.item.id,
          notificationId: batch.notificationId,
          fireAt: batch.fireAt,
          since: waitingSince(each.item),
          dueAt: each.dueAt,
          overdue: each.overdue,
          wording,
          announcedBy: each.announcedBy,
        });
      }
      return notification;
    });

  return { notifications, rows };
}

/** The items that a notification told of and that have not been checked since. */
export function itemsAnnouncedBy(
  { items, reminders }: Omit<PlanInput, 'settings'>,
  notificationId: string,
): Item[] {
  return [...items.values()].filter(item => {
    const row = reminders.get(item.id);
    return (
      row?.since === waitingSince(item) &&
      (row.notificationId === notificationId || row.announcedBy === notificationId)
    );
  });
}
