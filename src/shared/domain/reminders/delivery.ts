import { ONE_DAY } from '../days';
import type { Instant } from '../records/records';
import { isDue, waitingSince } from './due';
import { MOST_PENDING, planReminders, type PlanInput, type ReminderPlan } from './plan';

/**
 * Notifications held back for longer, as after a force stop, would come in a flood and meanwhile
 * leave no room for the next ones. Their items are planned anew, as overdue.
 */
const MOST_LATE = ONE_DAY;

/**
 * A dozing phone delivers late. A notification that is past its time and still `pending` is left
 * to come, and takes up room, as long as one of its items is due. For the others it never counted.
 */
export function planAroundLate(
  { items, settings, reminders: stored }: PlanInput,
  pending: ReadonlySet<string>,
  now: Instant,
): ReminderPlan & { late: ReadonlySet<string> } {
  const late = new Set<string>();
  const reminders = new Map(stored);
  for (const row of stored.values()) {
    if (row.fireAt > now || !pending.has(row.notificationId)) continue;
    const item = items.get(row.itemId);
    const stillDue = item && row.since === waitingSince(item) && isDue(item, settings, now);
    if (stillDue && now - row.fireAt <= MOST_LATE) {
      late.add(row.notificationId);
    } else if (row.announcedBy) {
      reminders.set(row.itemId, { ...row, notificationId: row.announcedBy });
    } else {
      reminders.delete(row.itemId);
    }
  }
  return { ...planReminders({ items, settings, reminders }, now, MOST_PENDING - late.size), late };
}
