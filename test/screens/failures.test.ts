import { backupOf } from '../../dev/sample/backup';
import * as planning from '../../src/features/spreadsheets/plan/planImport';
import * as timeline from '../../src/features/tastings/timeline/timelineRows';
import { writeBackup } from '../../src/services/backup/writeBackup';
import * as rules from '../../src/shared/domain/items/itemChanges';
import { CARDS } from '../scenarios/user';
import { anItem, aTasting } from '../support/records';
import { phone, standIns } from './devices';
import { expectFailures, settle, userOn } from './host';

beforeEach(expectFailures);

test.each([
  ['unavailable', "Couldn't open your journal", ['Try again']],
  ['newer', 'Update Slowleaf to go on', ['Try again']],
  ['damaged', 'Your journal is damaged', ['Rescue', 'Restore a backup', 'Start over', 'Try again']],
])('a journal that is %s says so, and opens whole at a later try', async (fault, title, offers) => {
  const device = await standIns();
  const user = userOn(device);
  await user.start({ items: [anItem()] });
  device.repository.fault = fault;
  await user.restart();
  await user.tap('Try again');
  await user.see(title, 'Details', 'Opening is set to fail');
  await user.seeList(/./, offers);
  device.repository.fault = null;
  await user.tap('Try again');
  await user.seeList(CARDS, ['Reserva 52']);
});

test('a backup restored over a damaged file leaves that file as it was', async () => {
  const device = await phone();
  const user = userOn(device);
  const damaged = Buffer.from('Ten years of notes, scrambled. '.repeat(200));
  device.storage.putFile(damaged);
  await user.start();
  await user.pickBackup(
    writeBackup(backupOf({ items: [anItem()], readings: [], tastings: [] }, 0)),
  );
  await user.see(/whose file is kept aside/);
  await user.tap('Replace');
  await user.restart();
  await user.seeList(CARDS, ['Reserva 52']);
  expect(device.storage.readFile()).toEqual(damaged);
});

test('a crash while drawing gets a Try again screen', async () => {
  const user = userOn(await standIns());
  await user.start({ items: [anItem()] });
  const log = jest.mocked(console.error).mockImplementation(() => undefined);
  jest.spyOn(timeline, 'newestFirst').mockImplementation(() => {
    throw new Error('A fault in the Timeline');
  });
  await user.tap('Timeline');
  await user.see('Something went wrong', 'A fault in the Timeline', 'Restore a backup');
  expect(await user.saveBackup()).toContain('Reserva 52');
  await user.tap('Try again');
  await user.seeList(CARDS, ['Reserva 52']);
  log.mockClear();
});

test('a bug in planning an import gets that screen too, and not an endless spinner', async () => {
  const user = userOn(await standIns());
  await user.start();
  const log = jest.mocked(console.error).mockImplementation(() => undefined);
  jest.spyOn(planning, 'planImport').mockRejectedValueOnce(new Error('A fault in the plan'));
  await user.pickFile('Import a spreadsheet', 'list.csv', 'Name\nCorona');
  await user.see('Something went wrong', 'A fault in the plan');
  await user.tap('Try again');
  await user.see('Your humidor is empty');
  log.mockClear();
});

async function startAfter(sql) {
  const device = await phone();
  const user = userOn(device);
  await user.start({ items: [anItem({ id: 'item' })], tastings: [aTasting()] });
  device.storage.query(sql);
  return user;
}

test('an unknown stage is damage, and Rescue reports what it kept', async () => {
  const user = await startAfter("UPDATE item SET stage = 'Agign'");
  // React itself logs that the card failed to draw.
  const log = jest.mocked(console.error).mockImplementation(() => undefined);
  await user.restart();
  await user.see('Your journal is damaged', /^Item 1 \(Reserva 52\): Stage can't be "Agign"/);
  await user.tap('Rescue');
  await user.see(/^Slowleaf kept 1 item and 1 tasting\.\nIt reset 1 damaged value\./);
  await user.tap('OK');
  await user.see('Reserva 52, Aging, 1 on hand');
  log.mockClear();
});

test('Start over asks twice', async () => {
  const user = await startAfter('UPDATE tasting SET rating = 9');
  await user.restart();
  await user.tap('Start over', 'Start over', 'Cancel');
  await user.see('Your journal is damaged');
  await user.tap('Start over', 'Start over', 'Start over');
  await user.see('Your humidor is empty');
});

test('a backup that fails its check names the record and offers Rescue', async () => {
  const user = await startAfter('UPDATE tasting SET rating = 9');
  await user.tap('Settings', 'Save a backup');
  await user.see("Couldn't save the backup", /^Tasting 1 \(Reserva 52, Jan 15, 2025\): Rating/);
  await user.tap('Rescue');
  await settle();
  await user.tap('OK', 'Settings');
  expect(await user.saveBackup()).toContain('"rating":null');
  await user.see('Backup saved');
});

test('a bug in a rule is told apart from a full disk, and reported with its cause', async () => {
  const user = await startAfter('SELECT 1');
  jest.spyOn(rules, 'stepQuantity').mockImplementationOnce(() => {
    throw new Error('A fault in the rule', { cause: 'its cause' });
  });
  await user.tap(/^Reserva/, 'Increase quantity');
  await user.see("Something went wrong in Slowleaf. Couldn't save");
  expect(console.error).toHaveBeenCalledWith(
    'Slowleaf failed while saving: A fault in the rule Cause: its cause',
    expect.any(Error),
  );
});
