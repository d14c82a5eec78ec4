import {
  StorageError,
  type JournalHistory,
  type Repository,
  type Snapshot,
  type StorageFault,
} from '../../src/services/repository/repository';
import { idOf, pick } from '../../src/shared/collections';
import type { Change } from '../../src/shared/domain/records/changes';
import type { Entry } from '../../src/shared/domain/records/entries';
import { NO_RECORDS } from '../../src/shared/domain/records/records';
import { DEFAULT_SETTINGS } from '../../src/shared/domain/records/settings';
import { yieldToScreen, type OnProgress } from '../../src/shared/tasks';
import { byId } from '../support/maps';

type Tables = Snapshot & JournalHistory;

interface MemoryRepository extends Repository {
  /** While on, every write throws and stores nothing. */
  failWrites: boolean;
  /** What `open` throws. Recovering clears 'damaged'. */
  fault: StorageFault | null;
}

const EMPTY: Tables = {
  ...NO_RECORDS,
  reminders: [],
  settings: DEFAULT_SETTINGS,
};

const copy = <T>(value: T): T => JSON.parse(JSON.stringify(value));

function except<T>(rows: T[], field: keyof T, values: readonly unknown[]) {
  const unwanted = new Set(values);
  return rows.filter(row => !unwanted.has(row[field]));
}

function changedTables(tables: Tables, change: Change): Partial<Tables> {
  const { items, readings, rounds, tastings, drafts, reminders, settings } = tables;
  const withMembers = (changed, members) => ({
    rounds: rounds.map(round =>
      changed.some(({ id }) => id === round.id)
        ? { ...round, itemIds: members(round.itemIds) }
        : round,
    ),
  });
  switch (change.kind) {
    case 'addItems':
      return { items: items.concat(change.items) };
    case 'updateItems': {
      const patches = byId(change.patches);
      return { items: items.map(item => ({ ...item, ...patches.get(item.id) })) };
    }
    case 'deleteItems':
      return {
        items: except(items, 'id', change.ids),
        readings: except(readings, 'itemId', change.ids),
        tastings: except(tastings, 'itemId', change.ids),
        drafts: except(drafts, 'itemId', change.ids),
        reminders: except(reminders, 'itemId', change.ids),
      };
    case 'addReadings':
      return { readings: readings.concat(change.readings) };
    case 'deleteReadings':
      return { readings: except(readings, 'id', change.readings.map(idOf)) };
    case 'addRounds':
      return { rounds: rounds.concat(change.rounds) };
    case 'deleteRounds':
      return { rounds: except(rounds, 'id', change.rounds.map(idOf)) };
    case 'joinRounds':
      return withMembers(change.rounds, ids => [...ids, change.itemId].sort());
    case 'leaveRounds':
      return withMembers(change.rounds, ids => ids.filter(id => id !== change.itemId));
    case 'addTastings':
      return { tastings: tastings.concat(change.tastings) };
    case 'updateTasting':
      return {
        tastings: tastings.map(old => (old.id === change.tasting.id ? change.tasting : old)),
      };
    case 'deleteTastings':
      return {
        tastings: except(tastings, 'id', change.tastings.map(idOf)),
        drafts: except(drafts, 'tastingId', change.tastings.map(idOf)),
      };
    case 'putDrafts':
      return { drafts: except(drafts, 'id', change.drafts.map(idOf)).concat(change.drafts) };
    case 'deleteDrafts':
      return { drafts: except(drafts, 'id', change.ids) };
    case 'setItemDraft':
      return { itemDraft: change.itemDraft };
    case 'putReminders': {
      const itemIds = change.reminders.map(row => row.itemId);
      return { reminders: except(reminders, 'itemId', itemIds).concat(change.reminders) };
    }
    case 'deleteReminders':
      return { reminders: except(reminders, 'itemId', change.itemIds) };
    case 'putSettings':
      return { settings: change.settings };
    case 'deleteRecords':
      return { ...EMPTY, settings };
  }
}

function uniqueValues<T>(rows: T[], field: keyof T & string) {
  const values = new Set<unknown>(rows.map(row => row[field]));
  if (values.size < rows.length) throw new StorageError('unavailable', `Repeated ${field}`);
  return values;
}

/** Refuses what the database's keys refuse. */
function withKeysChecked(tables: Tables) {
  const { items, readings, rounds, tastings, drafts, reminders } = tables;
  const itemIds = uniqueValues(items, 'id').add(null);
  uniqueValues(rounds, 'id');
  const tastingIds = uniqueValues(tastings, 'id').add(null);
  uniqueValues(tastings, 'entryOrder');
  uniqueValues(readings, 'id');
  uniqueValues(readings, 'entryOrder');
  if (
    [readings, tastings, drafts, reminders].flat().some(row => !itemIds.has(row.itemId)) ||
    rounds.some(round => round.itemIds.some(id => !itemIds.has(id))) ||
    drafts.some(draft => !tastingIds.has(draft.tastingId))
  ) {
    throw new StorageError('unavailable', 'A record belongs to one that is not there');
  }
  return tables;
}

const inEntryOrder = <T extends Entry>(entries: T[]) =>
  copy(entries).sort((a, b) => a.entryOrder - b.entryOrder);

export function createMemoryRepository(): MemoryRepository {
  let tables = EMPTY;

  function write(base: Tables, changes: readonly Change[], onProgress?: OnProgress) {
    if (repository.failWrites) throw new StorageError('unavailable', 'Writes are set to fail');
    tables = copy(changes).reduce(
      (next, change) => withKeysChecked({ ...next, ...changedTables(next, change) }),
      base,
    );
    onProgress?.(1);
  }

  const entries = () => ({
    rounds: inEntryOrder(tables.rounds),
    readings: inEntryOrder(tables.readings),
    tastings: inEntryOrder(tables.tastings),
  });

  const repository: MemoryRepository = {
    failWrites: false,
    fault: null,
    async open() {
      // Storage that is in use is asked again and again, and makes each try wait.
      if (repository.fault === 'inUse') await yieldToScreen();
      if (repository.fault) throw new StorageError(repository.fault, 'Opening is set to fail');
      return copy(pick(tables, ['items', 'settings', 'drafts', 'itemDraft']));
    },
    readHistory: async () => ({ ...entries(), reminders: copy(tables.reminders) }),
    readForBackup: async () => ({
      settings: tables.settings,
      records: { ...copy(pick(tables, ['items', 'drafts', 'itemDraft'])), ...entries() },
    }),
    salvage: async () => ({
      ...copy(tables),
      ...entries(),
      settings: [tables.settings],
      itemDrafts: tables.itemDraft ? [tables.itemDraft] : [],
      complete: true,
    }),
    verify: async () => undefined,
    commit: async (changes, onProgress) => write(tables, changes, onProgress),
    async recover(changes, onProgress) {
      write(EMPTY, changes, onProgress);
      if (repository.fault === 'damaged') repository.fault = null;
    },
    scrub: async () => undefined,
  };
  return repository;
}
