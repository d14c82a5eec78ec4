import { groupBy, idOf } from '../../shared/collections';
import { lastEnteredFirst, newestTastingFirst } from '../../shared/domain/items/order';
import type { Change } from '../../shared/domain/records/changes';
import type { ById, ByItem, Draft, Entry } from '../../shared/domain/records/records';
import { entriesOf, NO_RECORDS, type JournalState } from './state';

function withAll<T>(map: ById<T>, records: readonly T[], keyOf: (record: T) => string): ById<T> {
  const next = new Map(map);
  for (const record of records) next.set(keyOf(record), record);
  return next;
}

function without<T>(map: ById<T>, keys: readonly string[]): ById<T> {
  const next = new Map(map);
  for (const key of keys) next.delete(key);
  return next;
}

function withoutDrafts(
  drafts: ById<Draft>,
  owner: 'itemId' | 'tastingId',
  id: string,
): ById<Draft> {
  return new Map([...drafts].filter(([, draft]) => draft[owner] !== id));
}

function withEntries<T extends Entry>(
  map: ByItem<T>,
  entries: readonly T[],
  order: (a: T, b: T) => number,
): ByItem<T> {
  const next = new Map(map);
  for (const [itemId, added] of groupBy(entries, entry => entry.itemId)) {
    next.set(itemId, added.concat(entriesOf(map, itemId)).sort(order));
  }
  return next;
}

function withoutEntry<T extends Entry>(
  map: ByItem<T>,
  { id, itemId }: Pick<Entry, 'id' | 'itemId'>,
): ByItem<T> {
  const left = entriesOf(map, itemId).filter(entry => entry.id !== id);
  return left.length > 0 ? new Map(map).set(itemId, left) : without(map, [itemId]);
}

function lastEntry(state: JournalState, entries: readonly Entry[]): number {
  return entries.reduce((last, entry) => Math.max(last, entry.entryOrder), state.lastEntry);
}

function effectOf(state: JournalState, change: Change): Partial<JournalState> {
  switch (change.kind) {
    case 'addItems':
      return { items: withAll(state.items, change.items, idOf) };
    case 'updateItems': {
      const found = change.ids.flatMap(id => state.items.get(id) ?? []);
      const updated = found.map(item => ({ ...item, ...change.patch }));
      return { items: withAll(state.items, updated, idOf) };
    }
    case 'deleteItem':
      return {
        items: without(state.items, [change.id]),
        readings: without(state.readings, [change.id]),
        tastings: without(state.tastings, [change.id]),
        reminders: without(state.reminders, [change.id]),
        drafts: withoutDrafts(state.drafts, 'itemId', change.id),
      };
    case 'addReadings':
      return {
        readings: withEntries(state.readings, change.readings, lastEnteredFirst),
        lastEntry: lastEntry(state, change.readings),
      };
    case 'deleteReading':
      return { readings: withoutEntry(state.readings, change) };
    case 'addTastings':
      return {
        tastings: withEntries(state.tastings, change.tastings, newestTastingFirst),
        lastEntry: lastEntry(state, change.tastings),
      };
    case 'updateTasting': {
      const others = withoutEntry(state.tastings, change.tasting);
      return { tastings: withEntries(others, [change.tasting], newestTastingFirst) };
    }
    case 'deleteTasting':
      return {
        tastings: withoutEntry(state.tastings, change),
        drafts: withoutDrafts(state.drafts, 'tastingId', change.id),
      };
    case 'putDraft':
      return { drafts: withAll(state.drafts, [change.draft], idOf) };
    case 'deleteDraft':
      return { drafts: without(state.drafts, [change.id]) };
    case 'putReminders':
      return { reminders: withAll(state.reminders, change.reminders, row => row.itemId) };
    case 'deleteReminders':
      return { reminders: without(state.reminders, change.itemIds) };
    case 'putSettings':
      return { settings: change.settings };
    case 'deleteRecords':
      return { ...NO_RECORDS, reminded: null };
  }
}

/** Whatever the changes leave alone keeps its identity, so that only what changed is redrawn. */
export function applyChanges(state: JournalState, changes: readonly Change[]): JournalState {
  return changes.reduce((next, change) => ({ ...next, ...effectOf(next, change) }), state);
}
