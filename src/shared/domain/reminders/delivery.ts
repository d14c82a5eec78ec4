import type { ById } from '../../collections';
import { ONE_DAY, type Instant } from '../days';
import { NOTHING_PENDING, type ScheduledReminder } from '../records/reminder';
import { isDue, type ReminderState } from './due';

/**
 * Notifications held back for longer, as after a force stop, would come in a flood and meanwhile
 * leave no room for the next ones. Their items are planned anew, as overdue.
 */
const MOST_LATE = ONE_DAY;

/** What the phone says of the app's notifications. */
export interface PhoneNotifications {
  pending: ReadonlySet<string>;
  showing: ReadonlySet<string>;
  permitted: boolean;
}

/**
 * Brings the rows up to date with the notifications whose time has passed. One that was delivered
 * becomes its items' announcement. One that a dozing phone still holds stays pending while its item
 * is due. Any other has announced nothing.
 */
export function recordDeliveries(
  state: ReminderState,
  { pending, showing, permitted }: PhoneNotifications,
  now: Instant,
): ById<ScheduledReminder> {
  const rows = new Map(state.reminders);
  for (const row of state.reminders.values()) {
    const { itemId, notificationId, fireAt } = row;
    if (notificationId === null || fireAt === null || fireAt > now) continue;
    const item = state.items.get(itemId);
    const held = pending.has(notificationId);
    if (held && item && isDue(item, state, now) && now - fireAt <= MOST_LATE) continue;
    const delivered = showing.has(notificationId) || (permitted && !held);
    const announced = delivered && { announcedBy: notificationId, announcedAt: fireAt };
    rows.set(itemId, { ...row, ...NOTHING_PENDING, ...announced });
  }
  return rows;
}

/** The notifications that still have something to say: those of which an item is due. */
export function stillToShow(state: ReminderState, now: Instant): Set<string | null> {
  const ids = new Set<string | null>();
  for (const { itemId, announcedBy, notificationId } of state.reminders.values()) {
    const item = state.items.get(itemId);
    if (item && isDue(item, state, now)) ids.add(announcedBy).add(notificationId);
  }
  return ids;
}
