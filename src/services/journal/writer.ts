import { differs } from '../../shared/collections';
import { stagesToOffer } from '../../shared/domain/items/stages';
import type { Change, Stamp } from '../../shared/domain/records/changes';
import type { Entry } from '../../shared/domain/records/entries';
import type { Item, Stage } from '../../shared/domain/records/item';
import { createQueue, type OnProgress } from '../../shared/tasks';
import type { Flags } from '../flags';
import { newId } from '../ids';
import { isDamage, StorageError } from '../repository/repository';
import { applyChanges } from './applyChanges';
import type { LaunchSettings } from './launchSettings';
import type { Loader } from './loader';
import { reverseChanges } from './reverseChanges';
import type { JournalState, JournalStore, UndoOffer } from './state';

/** Gives a write's changes, from the state as it is when that write's turn comes. */
export type Rule = (state: JournalState, stamp: Stamp) => readonly Change[];

export interface Written {
  before: JournalState;
  after: JournalState;
}

interface WriteOptions {
  onProgress?: OnProgress;
  /** Asks for Undo, and words its offer. */
  undo?: (written: Written) => Omit<UndoOffer, 'reverse'>;
  /** For a write that the collector did not cause. It leaves an offer of Undo standing. */
  background?: boolean;
}

type Write = (rule: Rule, options?: WriteOptions) => Promise<Written>;

export interface Writer {
  /** Commits, and only then publishes. If the commit throws, the state is as it was. */
  write: Write;
  /** For a rule that reads or changes entries or reminder rows: waits until they are loaded. */
  writeHistory: Write;
  remember(flags: Partial<Flags>): Promise<void>;
}

export function createWriter(
  store: JournalStore,
  loader: Loader,
  { repository, flagStorage, clock }: LaunchSettings,
): Writer {
  const queue = createQueue();

  const commit: Write = async (rule, { onProgress, undo, background } = {}) => {
    // Without the last offer, which would keep every earlier state in memory.
    const before = { ...store.getState(), undoOffer: null };
    if (before.status !== 'ready') throw new StorageError('unavailable', 'The journal is not open');
    let entryOrder = before.lastEntry;
    const newEntry = (): Entry => ({ id: newId(), entryOrder: ++entryOrder });
    const changes = rule(before, { now: clock(), newEntry });
    if (changes.length === 0) return { before, after: before };

    await repository.commit(changes, onProgress).catch((error: unknown) => {
      if (isDamage(error)) store.setState({ damageFound: error });
      throw error;
    });
    const after = applyChanges(store.getState(), changes);
    const reverse = (): Change[] => reverseChanges(before, changes);
    const undoOffer = undo ? { ...undo({ before, after }), reverse } : null;
    store.setState(background ? after : { ...after, undoOffer });
    return { before, after };
  };

  return {
    write: (rule, options) => queue(() => commit(rule, options)),
    writeHistory: (rule, options) =>
      queue(() => loader.history().then(() => commit(rule, options))),
    remember(chosen) {
      const flags = { ...store.getState().flags, ...chosen };
      store.setState({ flags });
      return flagStorage.write(flags);
    },
  };
}

/** A rule about one item. It fails if the item is gone, so that nothing seems saved that is not. */
export function onItem(
  id: string,
  rule: (item: Item, stamp: Stamp, state: JournalState) => readonly Change[],
): Rule {
  return (state, stamp) => {
    const item = state.items.get(id);
    if (!item) throw new Error('The item no longer exists');
    return rule(item, stamp, state);
  };
}

/** Whether a form's record is stored just as it is being saved: the second half of a double tap. */
export function isRepeat<T extends object>(stored: T | undefined, fields: T): boolean {
  return stored !== undefined && !differs(stored, fields);
}

/** The stages to offer for an item after a write. */
export function offerAfter(
  { before, after }: Written,
  id: string,
  tasted: boolean = false,
): Stage[] {
  const [was, now] = [before.items.get(id), after.items.get(id)];
  return was && now ? stagesToOffer(was, now, tasted) : [];
}
