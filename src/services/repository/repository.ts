import type { Change } from '../../shared/domain/records/changes';
import type { ListName, Records } from '../../shared/domain/records/records';
import type { ScheduledReminder } from '../../shared/domain/records/reminder';
import type { Settings } from '../../shared/domain/records/settings';
import { ExpectedError } from '../../shared/errors';
import type { OnProgress } from '../../shared/tasks';

/** What the first screen needs. */
export type Snapshot = Pick<Records, 'items' | 'drafts' | 'itemDraft'> & { settings: Settings };

/** All the rest. */
export type JournalHistory = Pick<Records, 'readings' | 'rounds' | 'tastings'> & {
  reminders: ScheduledReminder[];
};

/** A record of which any field may be missing or hold anything. */
export type Unchecked = Record<string, unknown>;

/** All that could be read of a damaged file. */
export type Salvage = Record<ListName | 'itemDrafts' | 'settings', Unchecked[]> & {
  /** False if some part of the file could not be read. */
  complete: boolean;
};

/** Reads give rows as they are stored. The caller checks them. */
export interface Repository {
  /**
   * Opens and upgrades the storage, and may be called again after a failure. Storage with no tables
   * is new, unless `wasKept` says that there was a journal: then it is damaged.
   */
  open(wasKept?: () => Promise<boolean>): Promise<Snapshot>;
  /** Reads in pages, so that writes and touches get through meanwhile. */
  readHistory(): Promise<JournalHistory>;
  /** Reads everything as of one moment. */
  readForBackup(): Promise<{ records: Records; settings: Settings }>;
  /** Looks for damage in the parts that no read has touched. */
  verify(): Promise<void>;
  /** Stores all of the changes, or throws and stores none. */
  commit(changes: readonly Change[], onProgress?: OnProgress): Promise<void>;
  /** Reads every row that can be read, and writes nothing. */
  salvage(onProgress?: OnProgress): Promise<Salvage>;
  /** Starts new storage with these changes. The damaged file is kept, untouched. */
  recover(changes: readonly Change[], onProgress?: OnProgress): Promise<void>;
  /** Wipes, as far as it can, what deleted records left behind and any damaged file kept. */
  scrub(): Promise<void>;
}

export type StorageFault = 'unavailable' | 'damaged' | 'newer' | 'inUse';

export class StorageError extends ExpectedError {
  constructor(
    readonly fault: StorageFault,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function isDamage(error: unknown): boolean {
  return error instanceof StorageError && error.fault === 'damaged';
}
