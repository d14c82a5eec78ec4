import type { Change } from '../../shared/domain/records/changes';
import type {
  Draft,
  Item,
  Records,
  ScheduledReminder,
  Settings,
} from '../../shared/domain/records/records';
import type { OnProgress } from '../../shared/tasks';

/** What the first screen needs. */
export interface Snapshot {
  items: Item[];
  settings: Settings;
  reminders: ScheduledReminder[];
  drafts: Draft[];
}

export interface Repository {
  /** Opens and upgrades the storage. It may be called again after a failure. */
  open(): Promise<Snapshot>;
  /** Reads in pages, so that writes and touches get through meanwhile. */
  readHistory(): Promise<Omit<Records, 'items'>>;
  /** Reads all records as of one moment. */
  readRecords(): Promise<Records>;
  /** Looks for damage in the parts that no read has touched. */
  verify(): Promise<void>;
  /** Stores all of the changes, or throws and stores none. */
  commit(changes: readonly Change[], onProgress?: OnProgress): Promise<void>;
  /** Starts new storage that holds this journal. The damaged file is kept, untouched. */
  recover(records: Records, onProgress?: OnProgress): Promise<void>;
  /** Wipes, as far as it can, what deleted records left behind and any damaged file kept. */
  scrub(): Promise<void>;
}

export type StorageFault = 'unavailable' | 'damaged' | 'newer' | 'inUse';

export class StorageError extends Error {
  constructor(
    readonly fault: StorageFault,
    message: string,
  ) {
    super(message);
  }
}
