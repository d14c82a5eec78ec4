import { backupOf } from '../../../dev/sample/backup';
import { createFlagStorage } from '../../../src/services/flags';
import { StorageError } from '../../../src/services/repository/repository';
import { ITEM } from '../../../src/services/repository/tables';
import { yieldToScreen } from '../../../src/shared/tasks';
import { reports } from '../../setup/reports';
import { createMemoryRepository } from '../../standIns/memoryRepository';
import { CELLAR, JOURNAL, OTHER_JOURNAL } from '../../support/cellar';
import { DAMAGE, PAGE, withPageFilled } from '../../support/damage';
import { createApp, launchOnPhone, relaunch } from '../../support/launch';
import { itemFields } from '../../support/records';

let phone, whole, records;

beforeEach(async () => {
  const app = await launchOnPhone(CELLAR);
  phone = app.phone;
  records = app.records();
  phone.restart();
  whole = phone.readFile();
});

/** Fails if, at any moment of the launch, the humidor would have been drawn as empty. */
async function launchWatched() {
  phone.restart();
  const app = createApp(phone.createRepository());
  const states = [];
  app.journal.store.subscribe(state => states.push(`${state.status} with ${state.items.size}`));
  await app.journal.load();
  expect(states).not.toContain('ready with 0');
  return app;
}

async function expectWritesRefused({ journal }) {
  await expect(journal.addItem('toro', itemFields())).rejects.toThrow('The journal is not open');
  await expect(journal.deleteAllData()).rejects.toThrow(StorageError);
}

function expectOnlyFile(bytes) {
  expect(phone.files()).toEqual(['slowleaf-1.db']);
  expect(phone.readFile().equals(bytes)).toBe(true);
}

async function expectWholeOnRetry(app) {
  await app.journal.load();
  expect(app.state().status).toBe('ready');
  expect(app.records()).toEqual(records);
}

const after = sql => () => {
  phone.query(sql);
  return phone.readFile();
};

test.each([
  ...Object.entries(DAMAGE).map(([name, spoil]) => [name, 'damaged', spoil]),
  ['a table missing', 'damaged', after('DROP TABLE tasting_tag')],
  ['a column missing', 'damaged', after('ALTER TABLE item DROP COLUMN wrapper')],
  ['an unknown stage', 'damaged', after("UPDATE item SET stage = 'Agign'")],
  ['an unknown tag', 'damaged', after("UPDATE tasting_tag SET tag = 'Cofee' WHERE tag = 'Coffee'")],
  [
    'a tasting without its item',
    'damaged',
    after("UPDATE tasting SET itemId = 'x' WHERE id = 't2'"),
  ],
  ['a draft that does not parse', 'damaged', after("UPDATE item_draft SET input = '{'")],
  ['its settings missing', 'damaged', after('DELETE FROM settings')],
  ['its format number wiped', 'damaged', after('PRAGMA user_version = 0')],
  ['a negative format number', 'damaged', after('PRAGMA user_version = -1')],
  ['the format of a later version', 'newer', after('PRAGMA user_version = 99')],
])('a file with %s is reported as %s, and left as it is', async (_, status, spoil) => {
  const spoiled = spoil(phone);
  phone.putFile(spoiled);
  const app = await launchWatched();
  expect(app.state().status).toBe(status);
  await expectWritesRefused(app);
  await app.journal.load();
  expect(app.state().status).toBe(status);
  expectOnlyFile(spoiled);

  phone.putFile(whole);
  await expectWholeOnRetry(app);
});

test.each([0x00, 0xff])('any one page filled with the byte %i is found', async byte => {
  for (let page = 1; page <= whole.length / PAGE; page++) {
    const spoiled = withPageFilled(whole, page, byte);
    phone.putFile(spoiled);
    expect([page, (await launchWatched()).state().status]).toEqual([page, 'damaged']);
    expectOnlyFile(spoiled);
  }
});

test('a file of zero bytes is damage where a journal was kept, and else a first launch', async () => {
  phone.putFile(Buffer.alloc(0));
  expect((await launchWatched()).state().status).toBe('damaged');
  await createFlagStorage().clear();
  const { status, items } = (await relaunch(phone)).state();
  expect([status, items.size]).toEqual(['ready', 0]);
});

test("a column that only the app's SQL gets wrong is a bug, not damage, and is reported", async () => {
  const columns = jest.replaceProperty(ITEM, 'columns', [...ITEM.columns, 'wraper']);
  const { status, failure } = (await launchWatched()).state();
  columns.restore();
  expect([status, failure.message]).toEqual(['crashed', 'no such column: wraper']);
  expect(reports).toEqual(['Slowleaf failed while opening the journal: no such column: wraper']);
});

test('a file that will not open is left as it is, even by a restore', async () => {
  phone.canOpen = () => false;
  const app = await launchWatched();
  expect(app.state().status).toBe('unavailable');

  phone.canOpen = () => true;
  await expectWritesRefused(app);
  await expect(app.journal.restore(backupOf(OTHER_JOURNAL))).rejects.toThrow(StorageError);
  await expect(app.journal.saveBackup()).rejects.toThrow(StorageError);
  expectOnlyFile(whole);
  await expectWholeOnRetry(app);
});

test('a file from a later version is not replaced by a restore', async () => {
  const newer = after('PRAGMA user_version = 99')();
  await expect((await launchWatched()).journal.restore(backupOf(OTHER_JOURNAL))).rejects.toThrow(
    StorageError,
  );
  expectOnlyFile(newer);
});

test('a passing error at any statement of the launch is not taken for damage', async () => {
  phone.statements.length = 0;
  await relaunch(phone);
  const { length } = phone.statements;
  expect(length).toBeGreaterThan(5);
  for (let nth = 1; nth <= length; nth++) {
    phone.failStatement(nth);
    const app = await launchWatched();
    expect(app.state().status).toBe('unavailable');
    expectOnlyFile(whole);
    await expectWholeOnRetry(app);
  }
});

test('trying again twice at once loads each record once', async () => {
  const app = await launchWatched();
  const first = app.journal.load();
  await yieldToScreen();
  await Promise.all([first, expectWholeOnRetry(app)]);
});

test('storage that is in use opens by itself once it is free', async () => {
  const repository = createMemoryRepository();
  await repository.commit(CELLAR);
  repository.fault = 'inUse';
  const { journal, state } = createApp(repository);
  const loading = journal.load();
  await new Promise(resolve =>
    journal.store.subscribe(({ status }) => status === 'inUse' && resolve()),
  );
  repository.fault = null;
  await loading;
  expect([...state().items.values()]).toEqual(JOURNAL.items);
});
