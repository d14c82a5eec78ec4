import { ONE_DAY } from '../days';
import { itemsByName } from '../items/order';
import type { ById, Instant, Item, Settings } from '../records/records';

/** The check or stage change from which the next check is counted. */
export function waitingSince(item: Item): Instant {
  return Math.max(item.stageChangedAt, item.lastCheckedAt ?? item.stageChangedAt);
}

/** When the item is next to be checked, or null if it gets no reminder. */
export function dueAt(item: Item, settings: Settings): Instant | null {
  if (!settings.agingReminders || item.stage !== 'Aging') return null;
  return waitingSince(item) + settings.reminderIntervalDays * ONE_DAY;
}

export function isDue(item: Item, settings: Settings, now: Instant): boolean {
  return (dueAt(item, settings) ?? Infinity) <= now;
}

/** How many items are due, and the first one that is not due yet. */
export function checksAhead(
  items: ById<Item>,
  settings: Settings,
  now: Instant,
): { due: number; next: { item: Item; at: Instant } | null } {
  let due = 0;
  let next = null;
  for (const item of itemsByName(items)) {
    const at = dueAt(item, settings);
    if (at === null) continue;
    if (at <= now) due += 1;
    else if (!next || at < next.at) next = { item, at };
  }
  return { due, next };
}
