import type { StoreApi } from 'zustand/vanilla';
import type { ById } from '../../shared/collections';
import type { Instant } from '../../shared/domain/days';
import type { HumidityHistory } from '../../shared/domain/humidity/readings';
import type { Change } from '../../shared/domain/records/changes';
import type { Draft, ItemDraft } from '../../shared/domain/records/drafts';
import type { Tasting } from '../../shared/domain/records/entries';
import {
  allEntries,
  entriesOf,
  type ByItem,
  type Records,
} from '../../shared/domain/records/records';
import { DEFAULT_SETTINGS, type Choices } from '../../shared/domain/records/settings';
import type { ReminderState } from '../../shared/domain/reminders/due';
import { DEFAULT_FLAGS, type Flags } from '../flags';
import type { StorageFault } from '../repository/repository';

/** What has been committed, and nothing else. */
export interface StoredState extends ReminderState, HumidityHistory {
  tastings: ByItem<Tasting>;
  drafts: ById<Draft>;
  itemDraft: ItemDraft | null;
  /** The highest `entryOrder` given out. */
  lastEntry: number;
  /** Rises whenever all records are replaced, so that screens can drop their searches. */
  generation: number;
}

/** The last action, while it can still be taken back. */
export interface UndoOffer {
  /** Says what happened. */
  message: string;
  /** Set for the two actions whose offer also stands in Settings. */
  bulk?: 'import' | 'restore';
  /** The remembered choices to put back. */
  choices?: Choices;
  reverse(): Change[];
}

export interface JournalState extends StoredState {
  /** `crashed` is a failure to open that is Slowleaf's own fault. */
  status: 'opening' | 'ready' | 'crashed' | StorageFault;
  /** The error behind a status that is a failure. */
  failure: unknown;
  /** Entries and reminder rows follow the items. Until they have, their maps are empty. */
  historyLoaded: boolean;
  flags: Flags;
  /** The time that screens show, brought up to date each minute. Writes read the clock itself. */
  now: Instant;
  /** Reminders had to go off, and the collector has not been told yet. */
  remindersRefused: boolean;
  /** Damage that a write or a backup has met in a journal that opened well. */
  damageFound: unknown;
  undoOffer: UndoOffer | null;
}

export type JournalStore = StoreApi<JournalState>;

export const NOTHING_STORED: Omit<StoredState, 'settings' | 'generation'> = {
  items: new Map(),
  readings: new Map(),
  rounds: new Map(),
  tastings: new Map(),
  drafts: new Map(),
  itemDraft: null,
  reminders: new Map(),
  lastEntry: 0,
};

export function initialState(now: Instant): JournalState {
  return {
    ...NOTHING_STORED,
    settings: DEFAULT_SETTINGS,
    generation: 0,
    status: 'opening',
    failure: null,
    historyLoaded: false,
    flags: DEFAULT_FLAGS,
    now,
    remindersRefused: false,
    damageFound: null,
    undoOffer: null,
  };
}

export function findTasting(
  state: StoredState,
  itemId: string | null,
  tastingId: string | null,
): Tasting | undefined {
  if (tastingId === null) return undefined;
  return entriesOf(state.tastings, itemId).find(({ id }) => id === tastingId);
}

/** The store's records as lists, whose entries are in no set order. */
export function recordsIn(state: StoredState): Records {
  return {
    items: [...state.items.values()],
    readings: allEntries(state.readings),
    rounds: [...state.rounds.values()],
    tastings: allEntries(state.tastings),
    drafts: [...state.drafts.values()],
    itemDraft: state.itemDraft,
  };
}
