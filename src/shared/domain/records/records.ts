import { listCounts } from '../text/format';
import type { Draft, ItemDraft } from './drafts';
import type { Entry, Reading, Round, Tasting } from './entries';
import type { Item } from './item';

/** All that the collector has written. Entries are in their order of entry. */
export interface Records {
  items: Item[];
  readings: Reading[];
  rounds: Round[];
  tastings: Tasting[];
  drafts: Draft[];
  itemDraft: ItemDraft | null;
}

export type ListName = Exclude<keyof Records, 'itemDraft'>;

export const NO_RECORDS: Records = {
  items: [],
  readings: [],
  rounds: [],
  tastings: [],
  drafts: [],
  itemDraft: null,
};

/** Entries by their item's id, newest first. An item without any has no key. */
export type ByItem<T extends Entry> = ReadonlyMap<string, readonly T[]>;

const NONE: readonly never[] = [];

export function entriesOf<T extends Entry>(
  entries: ByItem<T>,
  itemId: string | null,
): readonly T[] {
  return (itemId !== null && entries.get(itemId)) || NONE;
}

export function allEntries<T extends Entry>(entries: ByItem<T>): T[] {
  const all: T[] = [];
  // Several times faster than `flat`, which matters at 50,000 tastings.
  for (const ofItem of entries.values()) for (const entry of ofItem) all.push(entry);
  return all;
}

/** "3 items, 12 tastings and 1 reading", or an empty string. A round counts as one reading. */
export function holdings({
  items,
  tastings,
  readings,
  rounds,
  drafts,
  itemDraft,
}: Records): string {
  return listCounts({
    item: items.length,
    tasting: tastings.length,
    reading: readings.length + rounds.length,
    draft: drafts.length + Number(itemDraft !== null),
  });
}
