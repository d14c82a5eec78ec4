import type { ById } from '../../collections';
import { ONE_DAY, type Instant } from '../days';
import { itemsByName } from '../items/order';
import type { Item } from '../records/item';
import type { ScheduledReminder } from '../records/reminder';
import type { Settings } from '../records/settings';

/** Reminders that are scheduled ahead come between these hours. */
const FIRST_HOUR = 9;
const LAST_HOUR = 21;

export interface ReminderState {
  items: ById<Item>;
  settings: Settings;
  /** By item id. */
  reminders: ById<ScheduledReminder>;
}

/** The check or stage change from which the next check is counted. */
export function waitingSince(item: Item): Instant {
  return Math.max(item.stageChangedAt, item.lastCheckedAt ?? item.stageChangedAt);
}

/** A time that is stored as past, yet is over a day ahead, came from a wrong clock. */
export function isFromWrongClock(time: Instant, now: Instant): boolean {
  return time > now + ONE_DAY;
}

/**
 * One interval of local calendar days later, at the same local time, moved into waking hours.
 * Runs for every aging item at each sync, where moment is too slow.
 */
export function intervalAfter(from: Instant, { reminderIntervalDays }: Settings): Instant {
  const date = new Date(from);
  const hour = date.getHours();
  // The hour first: clocks change at night, so a waking hour exists on every day.
  if (hour < FIRST_HOUR) date.setHours(FIRST_HOUR, 0, 0, 0);
  if (hour >= LAST_HOUR) date.setHours(LAST_HOUR, 0, 0, 0);
  return date.setDate(date.getDate() + reminderIntervalDays);
}

/** When the item is next to be checked, or null if it gets no reminder. */
export function dueAt(item: Item, settings: Settings, now: Instant): Instant | null {
  if (!settings.agingReminders || item.stage !== 'Aging') return null;
  const since = waitingSince(item);
  return isFromWrongClock(since, now) ? now : intervalAfter(since, settings);
}

/** When the item was last announced as due, or null if it has not been since it fell due. */
export function announcedAt(
  item: Item,
  due: Instant,
  reminders: ReminderState['reminders'],
  now: Instant,
): Instant | null {
  const at = reminders.get(item.id)?.announcedAt ?? null;
  if (at === null || isFromWrongClock(at, now)) return null;
  // Another time zone moves a due time by less than a day. A check or a longer interval moves it
  // by a month, and so makes the announcement an old one.
  return at > due - ONE_DAY || isFromWrongClock(waitingSince(item), now) ? at : null;
}

export function isDue(item: Item, state: Omit<ReminderState, 'items'>, now: Instant): boolean {
  const due = dueAt(item, state.settings, now);
  return due !== null && (due <= now || announcedAt(item, due, state.reminders, now) !== null);
}

/** How many items are due, and the first one that is not due yet. */
export function checksAhead(
  state: ReminderState,
  now: Instant,
): { due: number; next: { item: Item; at: Instant } | null } {
  let due = 0;
  let next = null;
  for (const item of itemsByName(state.items)) {
    const at = dueAt(item, state.settings, now);
    if (at === null) continue;
    if (isDue(item, state, now)) due += 1;
    else if (!next || at < next.at) next = { item, at };
  }
  return { due, next };
}
