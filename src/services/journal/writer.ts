import { differs } from '../../shared/collections';
import type { Stamp } from '../../shared/domain/items/itemChanges';
import { stagesToOffer } from '../../shared/domain/items/stages';
import type { Change } from '../../shared/domain/records/changes';
import type { Item, Stage } from '../../shared/domain/records/records';
import { createQueue, type OnProgress } from '../../shared/tasks';
import { newId } from '../ids';
import { applyChanges } from './applyChanges';
import type { LaunchSettings } from './launchSettings';
import type { Loader } from './loader';
import type { JournalState, JournalStore } from './state';

/** Gives a write's changes, from the state as it is when that write's turn comes. */
export type Rule = (state: JournalState, stamp: Stamp) => readonly Change[];

export interface Written {
  before: JournalState;
  after: JournalState;
}

type Write = (rule: Rule, onProgress?: OnProgress) => Promise<Written>;

export interface Writer {
  /** Commits, and only then publishes. If the commit throws, the state is as it was. */
  write: Write;
  /** For a rule that reads or changes readings or tastings: waits until they are loaded. */
  writeHistory: Write;
}

export function createWriter(
  store: JournalStore,
  loader: Loader,
  { repository, clock }: LaunchSettings,
): Writer {
  const queue = createQueue();

  const commit: Write = async (rule, onProgress) => {
    const before = store.getState();
    if (before.status !== 'ready') throw new Error('The journal is not open');
    const now = clock();
    const changes = rule(before, { now, entryOrder: before.lastEntry + 1, readingId: newId() });
    if (changes.length > 0) {
      await repository.commit(changes, onProgress);
      store.setState(state => applyChanges(state, changes));
    }
    return { before, after: store.getState() };
  };

  return {
    write: (rule, onProgress) => queue(() => commit(rule, onProgress)),
    writeHistory: (rule, onProgress) =>
      queue(() => loader.history().then(() => commit(rule, onProgress))),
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
