import { coalesced, createQueue, yieldToScreen } from '../../shared/tasks';
import { StorageError, type Snapshot } from '../repository/repository';
import { applyChanges } from './applyChanges';
import type { LaunchSettings } from './launchSettings';
import { initialState, type JournalStore } from './state';

export interface Loader {
  /** Fills the store: items first, then history. A failure ends up in `status`, not thrown. */
  load(): Promise<void>;
  /** Resolves once readings and tastings are in the store, and rejects if they cannot be read. */
  history(): Promise<void>;
}

export function createLoader(
  store: JournalStore,
  { repository, flagStorage, clock }: LaunchSettings,
): Loader {
  let reading: Promise<void> | undefined;

  /** Each try waits a while for the other user of the storage to let go. */
  async function openWhenFree(): Promise<Snapshot> {
    for (;;) {
      try {
        return await repository.open();
      } catch (error) {
        if (!(error instanceof StorageError && error.fault === 'inUse')) throw error;
        store.setState({ status: 'inUse' });
      }
    }
  }

  async function read(): Promise<void> {
    const [snapshot, flags] = await Promise.all([openWhenFree(), flagStorage.read()]);
    store.setState(
      applyChanges(
        { ...initialState(clock()), status: 'ready', settings: snapshot.settings, flags },
        [
          { kind: 'addItems', items: snapshot.items },
          { kind: 'putReminders', reminders: snapshot.reminders },
          ...snapshot.drafts.map(draft => ({ kind: 'putDraft' as const, draft })),
        ],
      ),
    );
    await yieldToScreen();
    const { readings, tastings } = await repository.readHistory();
    store.setState(state =>
      applyChanges({ ...state, historyLoaded: true }, [
        { kind: 'addReadings', readings },
        { kind: 'addTastings', tastings },
      ]),
    );
  }

  async function load(): Promise<void> {
    store.setState(initialState(clock()));
    try {
      reading = read();
      await reading;
      await repository.verify();
    } catch (error) {
      store.setState({ status: error instanceof StorageError ? error.fault : 'unavailable' });
    }
  }

  return {
    // Two loads at once would each add the history.
    load: coalesced(createQueue(), load),
    history: () => reading ?? Promise.reject(new Error('The journal is not open')),
  };
}
