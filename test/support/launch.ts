import { createFlagStorage } from '../../src/services/flags';
import { createJournal } from '../../src/services/journal/journal';
import type { LaunchSettings } from '../../src/services/journal/launchSettings';
import type { Repository } from '../../src/services/repository/repository';
import { keysOf, pick } from '../../src/shared/collections';
import type { Change } from '../../src/shared/domain/records/changes';
import { NO_RECORDS } from '../../src/shared/domain/records/records';
import { installPhoneStorage } from '../native/sqlite';
import { createMemoryFiles } from '../standIns/memoryFiles';
import { createMemoryNotifier } from '../standIns/memoryNotifier';
import { NOW } from './cellar';

/** The app below its screens, not yet loaded. Its clock reads `time.now`. */
export function createApp(repository: Repository, overrides: Partial<LaunchSettings> = {}) {
  const time = { now: NOW };
  const clock = () => time.now;
  const settings = {
    repository,
    clock,
    notifier: createMemoryNotifier(clock),
    files: createMemoryFiles(),
    flagStorage: createFlagStorage(),
    ...overrides,
  };
  const journal = createJournal(settings);
  const state = journal.store.getState;
  return {
    ...settings,
    time,
    journal,
    state,
    /** The part of the state that is stored. */
    records: () => pick(state(), [...keysOf(NO_RECORDS), 'reminders', 'settings']),
  };
}

export async function launch(repository: Repository, overrides?: Partial<LaunchSettings>) {
  const app = createApp(repository, overrides);
  await app.journal.load();
  await app.journal.syncReminders();
  return app;
}

/** A phone on which an earlier run of the app committed these changes. */
export async function phoneWith(changes: Change[] = []) {
  const phone = await installPhoneStorage();
  await createFlagStorage().clear();
  const repository = phone.createRepository();
  await repository.open();
  await repository.commit(changes);
  phone.restart();
  // With no free pages, damage to any page is damage, and any growth needs room on the disk.
  phone.query('VACUUM');
  phone.statements.length = 0;
  return phone;
}

export function relaunch(phone, overrides?: Partial<LaunchSettings>) {
  phone.restart();
  return launch(phone.createRepository(), overrides);
}

export async function launchOnPhone(changes?: Change[]) {
  const phone = await phoneWith(changes);
  return { phone, ...(await relaunch(phone)) };
}

/** Every row of every table, read without the repository. */
export function rowsOn(phone, file?: string) {
  const tables = phone.query(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'android_metadata'",
    file,
  );
  return Object.fromEntries(
    tables.map(({ name }) => [name, phone.query(`SELECT * FROM ${name}`, file)]),
  );
}

/** All that a repository gives out. */
export async function contentsOf(repository: Repository) {
  return { ...(await repository.open()), ...(await repository.readHistory()) };
}

export const storedIn = async (repository: Repository) =>
  (await repository.readForBackup()).records;

/** The SQL that `work` ran, up to the end of its first transaction. */
export async function transactionOf(phone, work: () => Promise<unknown>) {
  phone.statements.length = 0;
  await work();
  const statements = phone.statements.map(({ sql }) => sql);
  expect(statements).toContain('COMMIT');
  return statements.slice(0, statements.indexOf('COMMIT') + 1);
}
