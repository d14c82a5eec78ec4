import { DAY, HOUR, MINUTE, START } from '../../../support/times';
import { boxes, remindingPhone } from './phone';

/** One item a day. The first one's time has passed, and the phone has yet to show it. */
async function dozingPhone(count = 1) {
  const phone = await remindingPhone();
  await phone.use(app => app.setReminderInterval(60));
  for (const id of boxes(count)) {
    await phone.add(id);
    phone.now += DAY;
  }
  phone.now = START + 60 * DAY + HOUR;
  await phone.foreground();
  return phone;
}

test('a late notification is left to come, and takes up room until it has', async () => {
  const phone = await dozingPhone(55);
  expect(phone.notifier.scheduled).toHaveLength(50);
  expect(phone.wait(0)).toMatchObject([{ itemId: 'Box-1' }]);
  expect(await phone.changesBy(phone.foreground)).toEqual(['schedule']);
  expect(phone.wait(HOUR)).toEqual([]);
});

test('those held back for over a day become one, and make room for the next', async () => {
  const phone = await dozingPhone(55);
  phone.now += 51 * DAY;
  await phone.launch();
  expect(phone.notifier.scheduled.map(({ title }) => title)).toEqual([
    '52 items are due for a check',
    ...boxes(55).slice(52),
  ]);
});

test.each([
  ['checked', app => app.markChecked(['Box-1'])],
  ['opened', app => app.editItem('Box-1', { stage: 'Opened' })],
  ['deleted', app => app.deleteItem('Box-1')],
])('it gives up its room at once when its item is %s', async (_, command) => {
  const phone = await dozingPhone(55);
  await phone.use(command);
  expect(phone.wait(0)).toEqual([]);
  expect(phone.notifier.scheduled).toHaveLength(50);
});

test.each([
  ['setReminderInterval', 90, 60],
  ['setReminders', false, true],
])('one that %s takes back unseen has announced nothing', async (command, away, back) => {
  const phone = await dozingPhone();
  await phone.use(app => app[command](away));
  expect(phone.wait(0)).toEqual([]);
  await phone.use(app => app[command](back));
  expect(phone.wait(MINUTE)).toMatchObject([{ itemId: 'Box-1' }]);
});

test('one that a refusal takes back unseen has announced nothing', async () => {
  const phone = await dozingPhone();
  for (const permission of ['denied', 'granted']) {
    phone.notifier.permission = permission;
    await phone.use(app => app.setReminders(true));
  }
  expect(phone.wait(MINUTE)).toMatchObject([{ itemId: 'Box-1', fireAt: phone.now }]);
});

test('taking back a repeat does not forget the first announcement', async () => {
  const phone = await remindingPhone('A');
  expect(phone.wait(30 * DAY)).toHaveLength(1);
  await phone.foreground();
  phone.now += 10 * DAY;
  for (const on of [false, true]) await phone.use(app => app.setReminders(on));
  expect(phone.notifier.scheduled).toMatchObject([{ fireAt: START + 60 * DAY }]);
});
