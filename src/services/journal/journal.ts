import { createStore } from 'zustand/vanilla';
import { dayOf } from '../../shared/domain/days';
import type { Day } from '../../shared/domain/records/records';
import type { BackupFiles } from '../backup/backupFiles';
import type { Flags } from '../flags';
import type { Notifier } from '../notifications/notifications';
import { dataCommands, type DataCommands } from './dataCommands';
import { itemCommands, type ItemCommands } from './itemCommands';
import type { LaunchSettings } from './launchSettings';
import { createLoader } from './loader';
import { reminderCommands, type ReminderCommands } from './reminderCommands';
import { createReminderSync } from './reminderSync';
import { initialState, type JournalState, type JournalStore } from './state';
import { tastingCommands, type TastingCommands } from './tastingCommands';
import { createWriter } from './writer';

/** The store, and everything that screens can do. A command that cannot commit throws. */
export interface Journal extends ItemCommands, TastingCommands, ReminderCommands, DataCommands {
  store: JournalStore;
  /** Opens the journal, or tries again. Resolves when all of it is loaded and checked. */
  load(): Promise<void>;
  /** The state, once readings and tastings are in it. */
  wholeState(): Promise<JournalState>;
  today(): Day;
  /** Brings the time that screens draw by up to date. */
  tick(): void;
  syncReminders(): Promise<void>;
  remember(flags: Partial<Flags>): void;
  pickBackup: BackupFiles['pick'];
  onReminderOpened: Notifier['onOpen'];
  openNotificationSettings: Notifier['openSettings'];
}

export function createJournal(launch: LaunchSettings): Journal {
  const { notifier, flagStorage, files, clock } = launch;
  const store: JournalStore = createStore(() => initialState(clock()));
  const loader = createLoader(store, launch);
  const writer = createWriter(store, loader, launch);
  const reminders = createReminderSync(store, writer, launch);
  const tick = (): void => store.setState({ now: clock() });

  // Loading changes both, so this covers the launch as well as each write.
  store.subscribe((state, before) => {
    if (state.items === before.items && state.settings === before.settings) return;
    tick();
    reminders.sync();
  });

  return {
    ...itemCommands(writer),
    ...tastingCommands(writer),
    ...reminderCommands(store, writer, reminders, notifier),
    ...dataCommands(store, writer, loader, reminders, launch),
    store,
    load: loader.load,
    wholeState: () => loader.history().then(store.getState),
    today: () => dayOf(clock()),
    tick,
    syncReminders: reminders.sync,
    remember(chosen) {
      const flags = { ...store.getState().flags, ...chosen };
      store.setState({ flags });
      flagStorage.write(flags);
    },
    pickBackup: () => files.pick(),
    onReminderOpened: listener => notifier.onOpen(listener),
    openNotificationSettings: () => notifier.openSettings(),
  };
}
