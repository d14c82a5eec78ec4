import {
  StorageError,
  type Repository,
  type Snapshot,
  type StorageFault,
} from '../../src/services/repository/repository';
import { replaceRecords, type Change } from '../../src/shared/domain/records/changes';
import {
  DEFAULT_SETTINGS,
  type Entry,
  type Records,
} from '../../src/shared/domain/records/records';
import { yieldToScreen, type OnProgress } from '../../src/shared/tasks';

type Tables = Snapshot & Records;

interface MemoryRepository extends Repository {
  /** While on, every write throws and stores nothing. */
  failWrites: boolean;
  /** What `open` throws. Recovering clears 'damaged'. */
  fault: StorageFault | null;
}

const EMPTY: Tables = {
  items: [],
  readings: [],
  tastings: [],
  drafts: [],
  reminders: [],
  settings: DEFAULT_SETTINGS,
};

const copy = <T>(value: T): T => JSON.parse(JSON.stringify(value));

function except<T>(rows: T[], field: keyof T, values: readonly unknown[]) {
  const unwanted = new Set(values);
  return rows.filter(row => !unwanted.has(row[field]));
}

function changedTables(tables: Tables, change: Change): Partial<Tables> {
  const { items, readings, tastings, drafts, reminders, settings } = tables;
  switch (change.kind) {
    case 'addItems':
      return { items: items.concat(change.items) };
    case 'updateItems':
      return {
        items: items.map(item =>
          change.ids.includes(item.id) ? { ...item, ...change.patch } : item,
        ),
      };
    case 'deleteItem':
      return {
        items: except(items, 'id', [change.id]),
        readings: except(readings, 'itemId', [change.id]),
        tastings: except(tastings, 'itemId', [change.id]),
        drafts: except(drafts, 'itemId', [change.id]),
        reminders: except(reminders, 'itemId', [change.id]),
      };
    case 'addReadings':
      return { readings: readings.concat(change.readings) };
    case 'deleteReading':
      return { readings: except(readings, 'id', [change.id]) };
    case 'addTastings':
      return { tastings: tastings.concat(change.tastings) };
    case 'updateTasting':
      return {
        tastings: tastings.map(old => (old.id === change.tasting.id ? change.tasting : old)),
      };
    case 'deleteTasting':
      return {
        tastings: except(tastings, 'id', [change.id]),
        drafts: except(drafts, 'tastingId', [change.id]),
      };
    case 'putDraft':
      return { drafts: except(drafts, 'id', [change.draft.id]).concat(change.draft) };
    case 'deleteDraft':
      return { drafts: except(drafts, 'id', [change.id]) };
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
  const { items, readings, tastings, drafts, reminders } = tables;
  const itemIds = uniqueValues(items, 'id');
  const tastingIds = uniqueValues(tastings, 'id').add(null);
  uniqueValues(tastings, 'entryOrder');
  uniqueValues(readings, 'id');
  uniqueValues(readings, 'entryOrder');
  if (
    [readings, tastings, drafts, reminders].flat().some(row => !itemIds.has(row.itemId)) ||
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

  const history = () => ({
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
      const { items, settings, reminders, drafts } = tables;
      return copy({ items, settings, reminders, drafts });
    },
    readHistory: async () => history(),
    readRecords: async () => ({ items: copy(tables.items), ...history() }),
    verify: async () => undefined,
    commit: async (changes, onProgress) => write(tables, changes, onProgress),
    async recover(records, onProgress) {
      write(EMPTY, replaceRecords(records), onProgress);
      if (repository.fault === 'damaged') repository.fault = null;
    },
    scrub: async () => undefined,
  };
  return repository;
}
