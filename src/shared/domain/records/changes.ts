import type {
  Draft,
  Item,
  Reading,
  Records,
  ScheduledReminder,
  Settings,
  Tasting,
} from './records';

/** One step of a write. The repository commits a list of them whole; the store then applies it. */
export type Change =
  | { kind: 'addItems'; items: readonly Item[] }
  | { kind: 'updateItems'; ids: readonly string[]; patch: Partial<Omit<Item, 'id'>> }
  /** Takes the item's readings, tastings, drafts and reminder with it. */
  | { kind: 'deleteItem'; id: string }
  | { kind: 'addReadings'; readings: readonly Reading[] }
  | { kind: 'deleteReading'; id: string; itemId: string }
  | { kind: 'addTastings'; tastings: readonly Tasting[] }
  | { kind: 'updateTasting'; tasting: Tasting }
  /** Takes the drafts that edit it too. */
  | { kind: 'deleteTasting'; id: string; itemId: string }
  | { kind: 'putDraft'; draft: Draft }
  | { kind: 'deleteDraft'; id: string }
  | { kind: 'putReminders'; reminders: readonly ScheduledReminder[] }
  | { kind: 'deleteReminders'; itemIds: readonly string[] }
  | { kind: 'putSettings'; settings: Settings }
  /** Everything but the settings. */
  | { kind: 'deleteRecords' };

export function replaceRecords({ items, readings, tastings }: Records): Change[] {
  return [
    { kind: 'deleteRecords' },
    { kind: 'addItems', items },
    { kind: 'addReadings', readings },
    { kind: 'addTastings', tastings },
  ];
}
