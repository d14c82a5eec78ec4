import { backupOf } from '../../../../dev/sample/backup';
import { recordsIn } from '../../../../src/services/journal/state';
import { DAY, HOUR } from '../../../support/times';
import { boxes, remindingPhone } from './phone';

async function announced(...ids) {
  const phone = await remindingPhone(...ids);
  const [notification] = phone.wait(31 * DAY);
  await phone.launch();
  const checkedAt = id => phone.state().items.get(id).lastCheckedAt;
  return { phone, notification, checkedAt };
}

test("opening an item's reminder checks that item and schedules its next", async () => {
  const { phone, notification, checkedAt } = await announced('A', 'B');
  await phone.tap(notification);
  expect(checkedAt('A')).toBe(phone.now);
  expect(phone.due()).toEqual(['B']);
  expect(phone.notifier.scheduled).toMatchObject([
    { itemId: 'B' },
    { itemId: 'A', fireAt: phone.now + 30 * DAY },
  ]);
});

test('opening it again is no new check, even when the item is next due', async () => {
  const { phone, notification, checkedAt } = await announced('A');
  await phone.tap(notification);
  const first = phone.now;
  for (const pause of [HOUR, 30 * DAY]) {
    phone.wait(pause);
    await phone.launch();
    await phone.use(app => app.openReminder(notification));
    expect(checkedAt('A')).toBe(first);
  }
});

test('a reminder still counts after a longer interval has planned the next', async () => {
  const { phone, notification, checkedAt } = await announced('A');
  await phone.use(app => app.setReminderInterval(90));
  await phone.tap(notification);
  expect(checkedAt('A')).toBe(phone.now);
});

test.each([
  ['gone', app => app.deleteItem('A')],
  ['no longer Aging', app => app.editItem('A', { stage: 'Opened' })],
  ['checked already', app => app.markChecked(['A'])],
])('the reminder of an item that is %s changes nothing', async (_, command) => {
  const { phone, notification } = await announced('A');
  await phone.use(command);
  const before = phone.state();
  await phone.use(app => app.openReminder(notification));
  expect(phone.state()).toBe(before);
});

test('opening a shared one marks nothing', async () => {
  const { phone, notification } = await announced(...boxes(5));
  await phone.tap(notification);
  expect(phone.due()).toEqual(boxes(5));
});

test('one that shows through a restore stays, is not announced again, and checks its item', async () => {
  const { phone, notification, checkedAt } = await announced('A');
  await phone.use(app => app.restore(backupOf(recordsIn(phone.state()))));
  expect([phone.wait(HOUR), phone.notifier.showing]).toEqual([[], [notification]]);
  await phone.tap(notification);
  expect([checkedAt('A'), phone.due()]).toEqual([phone.now, []]);
});

test('when the check cannot be saved, opening fails and the item stays due', async () => {
  const { phone, notification } = await announced('A');
  phone.repository.failWrites = true;
  await expect(phone.use(app => app.openReminder(notification))).rejects.toThrow('set to fail');
  expect(phone.due()).toEqual(['A']);
});
