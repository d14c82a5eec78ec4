import { anItem } from '../../../support/records';
import { DAY, HOUR, MINUTE, START } from '../../../support/times';
import { boxes, newPhone, remindingPhone } from './phone';

const at = days => START + days * DAY;

test('an Aging item gets one reminder, an interval after its stage change', async () => {
  const phone = await remindingPhone('A');
  const [{ notificationId }] = phone.notifier.scheduled;
  const expected = [{ itemId: 'A', notificationId, fireAt: at(30) }];
  expect(phone.notifier.scheduled).toMatchObject(expected);
  expect((await phone.repository.open()).reminders).toMatchObject(expected);
});

test.each([
  ['opening an item', app => app.editItem('A', { stage: 'Opened' }), ['B']],
  ['finishing an item', app => app.editItem('A', { stage: 'Finished' }), ['B']],
  ['deleting an item', app => app.deleteItem('A'), ['B']],
  ['turning the switch off', app => app.setReminders(false), []],
  ['deleting all data', app => app.deleteAllData(), []],
  [
    'restoring a backup',
    app => app.restore({ items: [anItem({ id: 'C' })], readings: [], tastings: [] }),
    ['C'],
  ],
])('%s cancels what no longer applies', async (_, command, left) => {
  const phone = await remindingPhone('A', 'B');
  await phone.use(command);
  expect(phone.notifier.scheduled.map(({ itemId }) => itemId)).toEqual(left);
  expect([...phone.state().reminders.keys()]).toEqual(left);
});

test('deleting all data takes down a notification that is showing', async () => {
  const phone = await remindingPhone('A');
  expect(phone.wait(30 * DAY)).toHaveLength(1);
  await phone.use(app => app.deleteAllData());
  expect(phone.notifier.showing).toEqual([]);
});

test.each([
  ['a new interval', app => app.setReminderInterval(90), { fireAt: at(90) }],
  ['a check', app => app.markChecked(['A', 'gone']), { fireAt: at(40) }],
  [
    'a return to Aging',
    app => Promise.all(['Opened', 'Aging'].map(stage => app.editItem('A', { stage }))),
    { fireAt: at(40) },
  ],
  ['a rename', app => app.editItem('A', { name: 'Alma' }), { title: 'Alma', fireAt: at(30) }],
  [
    'a purchase date',
    app => app.editItem('A', { purchaseDate: '2024-02-01' }),
    { body: 'Due for a check. 1 year in the humidor.' },
  ],
])('the reminder follows %s', async (_, command, notification) => {
  const phone = await remindingPhone('A');
  phone.wait(10 * DAY);
  await phone.use(command);
  expect(phone.notifier.scheduled).toMatchObject([notification]);
});

test.each([
  ['a launch', phone => phone.launch(), []],
  ['a return to the foreground', phone => phone.foreground(), []],
  ['a new count', phone => phone.use(app => app.stepQuantity('A', 1)), []],
  ['a rename', phone => phone.use(app => app.editItem('A', { name: 'Alma' })), ['schedule']],
])('%s asks no more of the phone than it must', async (_, action, changes) => {
  const phone = await remindingPhone('A', 'B');
  phone.wait(30 * DAY - 10_000);
  expect(await phone.changesBy(() => action(phone))).toEqual(changes);
  expect(phone.wait(10_000)).toHaveLength(2);
});

test('a notification that the phone lost is scheduled again', async () => {
  const phone = await remindingPhone('A');
  const lost = phone.notifier.scheduled.splice(0);
  await phone.launch();
  expect(phone.notifier.scheduled).toEqual(lost);
});

test('a time that passes while the phone is being told is not refused', async () => {
  const phone = await remindingPhone('A', 'B');
  phone.wait(30 * DAY - 100);
  const { schedule } = phone.notifier;
  phone.notifier.scheduled = [];
  phone.notifier.schedule = (...args) => schedule(...args).finally(() => (phone.now += 200));
  await phone.foreground();
  expect(phone.wait(MINUTE)).toHaveLength(2);
});

describe('a shared notification', () => {
  async function sharedByFive() {
    const phone = await remindingPhone(...boxes(4));
    phone.wait(8 * HOUR);
    await phone.add('Evening');
    return phone;
  }

  test('keeps its early items when the app is opened before it fires', async () => {
    const phone = await sharedByFive();
    expect(phone.wait(30 * DAY - HOUR)).toEqual([]);
    expect(await phone.changesBy(phone.foreground)).toEqual([]);
    expect(phone.due()).toEqual(boxes(4));
    expect(phone.wait(HOUR)).toMatchObject([{ title: '5 cigars are due for a check' }]);
  });

  test('follows the count, and comes apart at three', async () => {
    const phone = await sharedByFive();
    const titles = () => phone.notifier.scheduled.map(({ title }) => title);
    await phone.use(app => app.deleteItem('Box 4'));
    expect(titles()).toEqual(['4 cigars are due for a check']);
    await phone.use(app => app.deleteItem('Box 3'));
    expect(titles()).toEqual(['Box 1', 'Box 2', 'Evening']);
  });
});

test('200 overdue items give one notification, which keeps its time, and 200 checks due', async () => {
  const phone = await newPhone();
  await phone.add(...boxes(200));
  phone.wait(100 * DAY);
  await phone.use(app => app.setReminders(true));
  const one = [{ title: '200 cigars are due for a check', fireAt: at(100) + MINUTE }];
  expect(phone.due()).toHaveLength(200);

  phone.wait(MINUTE / 2);
  await phone.launch();
  expect(phone.wait(DAY)).toMatchObject(one);
  await phone.launch();
  expect(phone.notifier.scheduled).toEqual([]);
  expect(phone.due()).toHaveLength(200);

  await phone.use(app => app.markChecked(phone.due()));
  expect(phone.due()).toEqual([]);
  expect(phone.notifier.scheduled).toMatchObject([{ ...one[0], fireAt: phone.now + 60 * DAY }]);
});

test.each([
  ['the interval changes and it is still due', 'setReminderInterval', [60]],
  ['the interval goes up and down again', 'setReminderInterval', [90, 30]],
  ['the switch goes off and on', 'setReminders', [false, true]],
])('an item is not announced again when %s', async (_, command, values) => {
  const phone = await remindingPhone('A');
  expect(phone.wait(70 * DAY)).toHaveLength(1);
  for (const value of values) await phone.use(app => app[command](value));
  await phone.launch();
  expect(phone.notifier.scheduled).toEqual([]);
  expect(phone.due()).toEqual(['A']);
});

test('a longer interval gives an announced item its new date', async () => {
  const phone = await remindingPhone('A');
  phone.wait(70 * DAY);
  await phone.use(app => app.setReminderInterval(90));
  expect(phone.notifier.scheduled).toMatchObject([{ fireAt: at(90) }]);
  expect(phone.due()).toEqual([]);
});
