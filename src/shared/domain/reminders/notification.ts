import { dayOf, timeBetween, type Instant } from '../days';
import type { Item } from '../records/item';
import { countOf, formatCount } from '../text/format';
import { isFromWrongClock, waitingSince } from './due';

const ITEMS_NAMED = 3;

export interface PlannedNotification {
  /** Names one firing: what it is about, "@", and its time. */
  notificationId: string;
  /** Null when several items share it. */
  itemId: string | null;
  fireAt: Instant;
  title: string;
  body: string;
}

export function ownNotification(item: Item, fireAt: Instant): PlannedNotification {
  const body = item.purchaseDate
    ? `Due for a check. ${timeBetween(item.purchaseDate, dayOf(fireAt))} in the humidor.`
    : 'Due for a check.';
  const notificationId = `${item.id}@${fireAt}`;
  return { notificationId, itemId: item.id, fireAt, title: item.name, body };
}

export function sharedNotification(
  items: readonly Item[],
  fireAt: Instant,
  overdue: boolean,
): PlannedNotification {
  const names = items.slice(0, ITEMS_NAMED).map(item => item.name);
  return {
    notificationId: `${overdue ? 'overdue' : 'due'}@${fireAt}`,
    itemId: null,
    fireAt,
    title: `${countOf(items.length, 'item')} are due for a check`,
    body: `${names.join(', ')} and ${formatCount(items.length - ITEMS_NAMED)} more.`,
  };
}

/** Whether opening the item's own notification is a check: only if it had none since that fired. */
export function countsAsCheck(item: Item, notificationId: string, now: Instant): boolean {
  const firedAt = Number(notificationId.split('@').at(-1));
  return waitingSince(item) < firedAt || isFromWrongClock(waitingSince(item), now);
}
