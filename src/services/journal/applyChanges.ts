import { groupBy, idOf, valuesAt, type ById } from '../../shared/collections';
import type { Change, EntryKey } from '../../shared/domain/records/changes';
import type { Draft } from '../../shared/domain/records/drafts';
import {
  lastEnteredFirst,
  newestTastingFirst,
  type Entry,
  type ItemEntry,
  type Round,
} from '../../shared/domain/records/entries';
import { entriesOf, type ByItem } from '../../shared/domain/records/records';
import { NOTHING_STORED, type StoredState } from './state';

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
  ids: readonly string[],
): ById<Draft> {
  return new Map([...drafts].filter(([, draft]) => !ids.some(id => id === draft[owner])));
}

function withEntries<T extends ItemEntry>(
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

function withoutEntries<T extends ItemEntry>(map: ByItem<T>, keys: readonly EntryKey[]): ByItem<T> {
  const next = new Map(map);
  const ids = new Set(keys.map(idOf));
  for (const itemId of new Set(keys.map(key => key.itemId))) {
    const left = entriesOf(map, itemId).filter(entry => !ids.has(entry.id));
    if (left.length > 0) next.set(itemId, left);
    else next.delete(itemId);
  }
  return next;
}

function withMembers(
  rounds: ById<Round>,
  changed: readonly Entry[],
  members: (itemIds: string[]) => string[],
): ById<Round> {
  const updated = valuesAt(rounds, changed.map(idOf)).map(round => ({
    ...round,
    itemIds: members(round.itemIds),
  }));
  return withAll(rounds, updated, idOf);
}

function lastEntry(state: StoredState, entries: readonly Entry[]): number {
  return entries.reduce((last, entry) => Math.max(last, entry.entryOrder), state.lastEntry);
}

function effectOf(state: StoredState, change: Change): Partial<StoredState> {
  switch (change.kind) {
    case 'addItems':
      return { items: withAll(state.items, change.items, idOf) };
    case 'updateItems': {
      const updated = change.patches.flatMap(patch => {
        const item = state.items.get(patch.id);
        return item ? { ...item, ...patch } : [];
      });
      return { items: withAll(state.items, updated, idOf) };
    }
    case 'deleteItems':
      return {
        items: without(state.items, change.ids),
        readings: without(state.readings, change.ids),
        tastings: without(state.tastings, change.ids),
        reminders: without(state.reminders, change.ids),
        drafts: withoutDrafts(state.drafts, 'itemId', change.ids),
      };
    case 'addReadings':
      return {
        readings: withEntries(state.readings, change.readings, lastEnteredFirst),
        lastEntry: lastEntry(state, change.readings),
      };
    case 'deleteReadings':
      return { readings: withoutEntries(state.readings, change.readings) };
    case 'addRounds':
      return {
        rounds: withAll(state.rounds, change.rounds, idOf),
        lastEntry: lastEntry(state, change.rounds),
      };
    case 'deleteRounds':
      return { rounds: without(state.rounds, change.rounds.map(idOf)) };
    case 'joinRounds':
      return {
        rounds: withMembers(state.rounds, change.rounds, ids => [...ids, change.itemId].sort()),
      };
    case 'leaveRounds': {
      const others = (ids: string[]): string[] => ids.filter(id => id !== change.itemId);
      return { rounds: withMembers(state.rounds, change.rounds, others) };
    }
    case 'addTastings':
      return {
        tastings: withEntries(state.tastings, change.tastings, newestTastingFirst),
        lastEntry: lastEntry(state, change.tastings),
      };
    case 'updateTasting': {
      const others = withoutEntries(state.tastings, [change.tasting]);
      return { tastings: withEntries(others, [change.tasting], newestTastingFirst) };
    }
    case 'deleteTastings':
      return {
        tastings: withoutEntries(state.tastings, change.tastings),
        drafts: withoutDrafts(state.drafts, 'tastingId', change.tastings.map(idOf)),
      };
    case 'putDrafts':
      return { drafts: withAll(state.drafts, change.drafts, idOf) };
    case 'deleteDrafts':
      return { drafts: without(state.drafts, change.ids) };
    case 'setItemDraft':
      return { itemDraft: change.itemDraft };
    case 'putReminders':
      return { reminders: withAll(state.reminders, change.reminders, row => row.itemId) };
    case 'deleteReminders':
      return { reminders: without(state.reminders, change.itemIds) };
    case 'putSettings':
      return { settings: change.settings };
    case 'deleteRecords':
      return { ...NOTHING_STORED, generation: state.generation + 1 };
  }
}

/** Whatever the changes leave alone keeps its identity, so that only what changed is redrawn. */
export function applyChanges<State extends StoredState>(
  state: State,
  changes: readonly Change[],
): State {
  return changes.reduce((next, change) => ({ ...next, ...effectOf(next, change) }), state);
}
