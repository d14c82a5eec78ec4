import { createStore } from 'zustand/vanilla';
import type { ById } from '../../shared/collections';
import { dayOf, type Day } from '../../shared/domain/days';
import { sameButForCount } from '../../shared/domain/items/itemFields';
import type { Item } from '../../shared/domain/records/item';
import type { Files } from '../files/files';
import type { Notifier } from '../notifications/notifications';
import { dataCommands, type DataCommands } from './dataCommands';
import { draftCommands, type DraftCommands } from './draftCommands';
import { humidityCommands, type HumidityCommands } from './humidityCommands';
import { itemCommands, type ItemCommands } from './itemCommands';
import type { LaunchSettings } from './launchSettings';
import { createLoader } from './loader';
import { reminderCommands, type ReminderCommands } from './reminderCommands';
import { createReminderSync } from './reminderSync';
import { initialState, type JournalState, type JournalStore } from './state';
import { tastingCommands, type TastingCommands } from './tastingCommands';
import { createWriter, type Writer } from './writer';

/** The store, and everything that screens can do. A command that cannot commit throws. */
export interface Journal
  extends
    ItemCommands,
    HumidityCommands,
    TastingCommands,
    DraftCommands,
    ReminderCommands,
    DataCommands {
  store: JournalStore;
  files: Files;
  /** Opens the journal, or tries again. Resolves when all of it is loaded and checked. */
  load(): Promise<void>;
  /** The state, once history is in it. */
  wholeState(): Promise<JournalState>;
  today(): Day;
  /** Brings `now` up to date, and syncs if a reminder's time has passed. */
  tick(): void;
  syncReminders(): Promise<void>;
  remember: Writer['remember'];
  onReminderOpened: Notifier['onOpen'];
  openNotificationSettings: Notifier['openSettings'];
}

function sameForReminders(before: ById<Item>, after: ById<Item>): boolean {
  if (before === after) return true;
  return (
    before.size === after.size &&
    [...after.values()].every(item => sameButForCount(before.get(item.id), item))
  );
}

export function createJournal(launch: LaunchSettings): Journal {
  const { notifier, files, clock } = launch;
  const store: JournalStore = createStore(() => initialState(clock()));
  const loader = createLoader(store, launch);
  const writer = createWriter(store, loader, launch);
  const reminders = createReminderSync(store, writer, launch);

  store.subscribe(({ items, settings, historyLoaded, flags }, before) => {
    const same = settings === before.settings && sameForReminders(before.items, items);
    if (!historyLoaded || (same && before.historyLoaded)) return;
    store.setState({ now: clock() });
    if (items.size > 0 && !flags.journalKept) writer.remember({ journalKept: true });
    reminders.sync();
  });

  return {
    ...itemCommands(writer),
    ...humidityCommands(writer),
    ...tastingCommands(writer),
    ...draftCommands(writer),
    ...reminderCommands(store, writer, reminders),
    ...dataCommands(store, writer, loader, reminders, launch),
    store,
    files,
    load: loader.load,
    wholeState: () => loader.history().then(store.getState),
    today: () => dayOf(clock()),
    tick() {
      const now = clock();
      store.setState({ now });
      const rows = [...store.getState().reminders.values()];
      if (rows.some(({ fireAt }) => fireAt !== null && fireAt <= now)) reminders.sync();
    },
    syncReminders: reminders.sync,
    remember: writer.remember,
    onReminderOpened: listener => notifier.onOpen(listener),
    openNotificationSettings: () => notifier.openSettings(),
  };
}

/** A journal that has begun to load, so that the database works while the screens are being built. */
export function openJournal(launch: LaunchSettings): Journal {
  const journal = createJournal(launch);
  journal.load();
  return journal;
}
