import { reportError } from '../../shared/errors';
import { coalesced, createQueue, yieldToScreen } from '../../shared/tasks';
import type { Flags } from '../flags';
import { StorageError, type Snapshot } from '../repository/repository';
import { applyChanges } from './applyChanges';
import { checkRows } from './checkRows';
import type { LaunchSettings } from './launchSettings';
import { initialState, type JournalState, type JournalStore } from './state';

export interface Loader {
  /** Fills the store: items first, then history. A failure ends up in `status`, not thrown. */
  load(): Promise<void>;
  /** Resolves once history is in the store, and rejects if it cannot be read. */
  history(): Promise<void>;
}

export function createLoader(
  store: JournalStore,
  { repository, flagStorage, clock }: LaunchSettings,
): Loader {
  let reading: Promise<void> | undefined;

  /** A browser's storage may be held by another tab. Each try waits a while for it to close. */
  async function openWhenFree(flags: Promise<Flags>): Promise<Snapshot> {
    for (;;) {
      try {
        return await repository.open(async () => (await flags).journalKept);
      } catch (error) {
        if (!(error instanceof StorageError && error.fault === 'inUse')) throw error;
        store.setState({ status: 'inUse' });
      }
    }
  }

  async function read(): Promise<void> {
    const flags = flagStorage.read();
    const snapshot = await openWhenFree(flags);
    const { settings, items, drafts, itemDraft } = snapshot;
    const opened: JournalState = { ...initialState(clock()), status: 'ready', flags: await flags };
    store.setState(
      applyChanges({ ...opened, settings, itemDraft }, [
        { kind: 'addItems', items },
        { kind: 'putDrafts', drafts },
      ]),
    );
    // The first card is drawn before any row is checked.
    await yieldToScreen();
    const history = await repository.readHistory();
    await checkRows({ ...snapshot, ...history });
    store.setState(state =>
      applyChanges({ ...state, historyLoaded: true }, [
        { kind: 'addReadings', readings: history.readings },
        { kind: 'addRounds', rounds: history.rounds },
        { kind: 'addTastings', tastings: history.tastings },
        { kind: 'putReminders', reminders: history.reminders },
      ]),
    );
  }

  async function load(): Promise<void> {
    store.setState(initialState(clock()));
    try {
      reading = read();
      await reading;
      await repository.verify();
    } catch (failure) {
      reportError('opening the journal', failure);
      store.setState({
        status: failure instanceof StorageError ? failure.fault : 'crashed',
        failure,
      });
    }
  }

  return {
    // Two loads at once would each add the history.
    load: coalesced(createQueue(), load),
    history: () => reading ?? Promise.reject(new Error('The journal is not open')),
  };
}
