import type { StoreApi } from 'zustand/vanilla';
import {
  DEFAULT_SETTINGS,
  type ById,
  type ByItem,
  type Draft,
  type Entry,
  type Instant,
  type Item,
  type Reading,
  type ScheduledReminder,
  type Settings,
  type Tasting,
} from '../../shared/domain/records/records';
import { DEFAULT_FLAGS, type Flags } from '../flags';
import type { StorageFault } from '../repository/repository';

/** What has been committed, and nothing else. */
interface StoredState {
  items: ById<Item>;
  readings: ByItem<Reading>;
  tastings: ByItem<Tasting>;
  drafts: ById<Draft>;
  /** By item id. */
  reminders: ById<ScheduledReminder>;
  /** The highest `entryOrder` given out. */
  lastEntry: number;
}

export interface JournalState extends StoredState {
  status: 'opening' | 'ready' | StorageFault;
  /** Readings and tastings follow the items. Until they have, both maps are empty. */
  historyLoaded: boolean;
  settings: Settings;
  flags: Flags;
  /** The time that screens draw by. Rules read the clock itself. */
  now: Instant;
  /** Reminders had to go off, and the collector has not been told yet. */
  remindersRefused: boolean;
  /** The items of a shared reminder that was opened, to which Inventory is narrowed. */
  reminded: ReadonlySet<string> | null;
}

export type JournalStore = StoreApi<JournalState>;

export const NO_RECORDS: StoredState = {
  items: new Map(),
  readings: new Map(),
  tastings: new Map(),
  drafts: new Map(),
  reminders: new Map(),
  lastEntry: 0,
};

export function initialState(now: Instant): JournalState {
  return {
    ...NO_RECORDS,
    status: 'opening',
    historyLoaded: false,
    settings: DEFAULT_SETTINGS,
    flags: DEFAULT_FLAGS,
    now,
    remindersRefused: false,
    reminded: null,
  };
}

const NONE: readonly never[] = [];

export function entriesOf<T extends Entry>(entries: ByItem<T>, itemId: string): readonly T[] {
  return entries.get(itemId) ?? NONE;
}

export function findTasting(
  state: JournalState,
  itemId: string,
  tastingId: string | null | undefined,
): Tasting | undefined {
  return tastingId ? state.tastings.get(itemId)?.find(({ id }) => id === tastingId) : undefined;
}
