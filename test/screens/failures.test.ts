import * as timeline from '../../src/features/tastings/timeline/timelineRows';
import { writeBackup } from '../../src/services/backup/format';
import { CARDS } from '../scenarios/user';
import { anItem } from '../support/records';
import { phone, standIns } from './devices';
import { userOn } from './host';

test.each([
  ['unavailable', "Couldn't open your journal", ['Try again']],
  ['newer', 'Update Slowleaf to go on', ['Try again']],
  ['damaged', 'Your journal is damaged', ['Try again', 'Restore a backup']],
])('a journal that is %s says so, and opens whole at a later try', async (fault, title, offers) => {
  const device = await standIns();
  const user = userOn(device);
  await user.start({ items: [anItem()] });
  device.repository.fault = fault;
  await user.restart();
  await user.tap('Try again');
  await user.see(title);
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
  await user.pickBackup(writeBackup({ items: [anItem()], readings: [], tastings: [] }, 0));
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
  jest.spyOn(timeline, 'timelineRows').mockImplementation(() => {
    throw new Error('A fault in the Timeline');
  });
  await user.tap('Timeline');
  await user.see('Something went wrong');
  await user.tap('Try again');
  await user.seeList(CARDS, ['Reserva 52']);
  log.mockClear();
});
