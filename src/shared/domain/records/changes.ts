import type { Instant } from '../days';
import type { Draft, ItemDraft } from './drafts';
import type { Entry, ItemEntry, Reading, Round, Tasting } from './entries';
import type { Item } from './item';
import { NO_RECORDS, type Records } from './records';
import type { ScheduledReminder } from './reminder';
import type { Settings } from './settings';

export type ItemPatch = Partial<Item> & Pick<Item, 'id'>;
export type EntryKey = Pick<ItemEntry, 'id' | 'itemId'>;

/** One step of a write. The repository commits a list of them whole; the store then applies it. */
export type Change =
  | { kind: 'addItems'; items: readonly Item[] }
  /** Every patch sets the same fields. */
  | { kind: 'updateItems'; patches: readonly ItemPatch[] }
  /** Takes their readings, tastings, drafts and reminders too. They must have left their rounds. */
  | { kind: 'deleteItems'; ids: readonly string[] }
  | { kind: 'addReadings'; readings: readonly Reading[] }
  | { kind: 'deleteReadings'; readings: readonly EntryKey[] }
  | { kind: 'addRounds'; rounds: readonly Round[] }
  | { kind: 'deleteRounds'; rounds: readonly Entry[] }
  | { kind: 'joinRounds'; itemId: string; rounds: readonly Entry[] }
  | { kind: 'leaveRounds'; itemId: string; rounds: readonly Entry[] }
  | { kind: 'addTastings'; tastings: readonly Tasting[] }
  | { kind: 'updateTasting'; tasting: Tasting }
  /** Takes the drafts that edit them too. */
  | { kind: 'deleteTastings'; tastings: readonly EntryKey[] }
  | { kind: 'putDrafts'; drafts: readonly Draft[] }
  | { kind: 'deleteDrafts'; ids: readonly string[] }
  | { kind: 'setItemDraft'; itemDraft: ItemDraft | null }
  | { kind: 'putReminders'; reminders: readonly ScheduledReminder[] }
  | { kind: 'deleteReminders'; itemIds: readonly string[] }
  | { kind: 'putSettings'; settings: Settings }
  /** Everything but the settings. */
  | { kind: 'deleteRecords' };

export function replaceRecords(records: Partial<Records>): Change[] {
  const { items, readings, rounds, tastings, drafts, itemDraft } = { ...NO_RECORDS, ...records };
  return [
    { kind: 'deleteRecords' },
    { kind: 'addItems', items },
    { kind: 'addReadings', readings },
    { kind: 'addRounds', rounds },
    { kind: 'addTastings', tastings },
    { kind: 'putDrafts', drafts },
    { kind: 'setItemDraft', itemDraft },
  ];
}

/** What a rule needs from outside: the time, and an identity for each entry that it adds. */
export interface Stamp {
  now: Instant;
  newEntry(): Entry;
}
