import { backupOf } from '../../../../dev/sample/backup';
import { anItem } from '../../../support/records';
import { DAY, HOUR, MINUTE, START } from '../../../support/times';
import { boxes, newPhone, remindingPhone } from './phone';

const at = days => START + days * DAY;

test('an Aging item gets one reminder, an interval after its stage change', async () => {
  const phone = await remindingPhone('A');
  const [{ notificationId }] = phone.notifier.scheduled;
  const expected = [{ itemId: 'A', notificationId, fireAt: at(30) }];
  expect(phone.notifier.scheduled).toMatchObject(expected);
  expect((await phone.repository.readHistory()).reminders).toMatchObject(expected);
});

test.each([
  ['opening an item', app => app.editItem('A', { stage: 'Opened' }), ['B']],
  ['finishing an item', app => app.editItem('A', { stage: 'Finished' }), ['B']],
  ['deleting an item', app => app.deleteItem('A'), ['B']],
  ['turning the switch off', app => app.setReminders(false), []],
  ['deleting all data', app => app.deleteAllData(), []],
  ['restoring a backup', app => app.restore(backupOf({ items: [anItem({ id: 'C' })] })), ['C']],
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
    expect(phone.wait(HOUR)).toMatchObject([{ title: '5 items are due for a check' }]);
  });

  test('follows the count, and comes apart at three', async () => {
    const phone = await sharedByFive();
    const titles = () => phone.notifier.scheduled.map(({ title }) => title);
    await phone.use(app => app.deleteItem('Box-4'));
    expect(titles()).toEqual(['4 items are due for a check']);
    await phone.use(app => app.deleteItem('Box-3'));
    expect(titles()).toEqual(['Box-1', 'Box-2', 'Evening']);
  });
});

test('200 overdue items give one notification, which keeps its time, and 200 checks due', async () => {
  const phone = await newPhone();
  await phone.add(...boxes(200));
  phone.wait(100 * DAY);
  await phone.use(app => app.setReminders(true));
  const one = [{ title: '200 items are due for a check', fireAt: at(100) + MINUTE }];
  expect(phone.due()).toHaveLength(200);

  phone.wait(MINUTE / 2);
  await phone.launch();
  expect(phone.wait(DAY)).toMatchObject(one);
  await phone.launch();
  expect(phone.notifier.scheduled).toMatchObject([{ ...one[0], fireAt: at(160) + MINUTE }]);
  expect(phone.due()).toHaveLength(200);

  await phone.use(app => app.markChecked(phone.due()));
  expect(phone.due()).toEqual([]);
  expect(phone.notifier.scheduled).toMatchObject([{ ...one[0], fireAt: phone.now + 60 * DAY }]);
});

test.each([
  ['the interval changes and it is still due', 'setReminderInterval', [60], 60],
  ['the interval goes up and down again', 'setReminderInterval', [90, 30], 30],
  ['the switch goes off and on', 'setReminders', [false, true], 30],
])(
  'an item is not announced again within an interval when %s',
  async (_, command, values, days) => {
    const phone = await remindingPhone('A');
    phone.now += 70 * DAY;
    await phone.launch();
    expect(phone.wait(MINUTE)).toHaveLength(1);
    for (const value of values) await phone.use(app => app[command](value));
    await phone.launch();
    expect(phone.notifier.scheduled).toMatchObject([{ fireAt: phone.now + days * DAY }]);
    expect(phone.due()).toEqual(['A']);
  },
);

test('a longer interval gives an announced item its new date', async () => {
  const phone = await remindingPhone('A');
  phone.wait(70 * DAY);
  await phone.use(app => app.setReminderInterval(90));
  expect(phone.notifier.scheduled).toMatchObject([{ fireAt: at(90) }]);
  expect(phone.due()).toEqual([]);
});

test('an ignored item is announced after each further interval, and missed ones do not pile up', async () => {
  const phone = await remindingPhone('A');
  const fired = [];
  for (const pause of [35 * DAY, 30 * DAY, 200 * DAY, HOUR, 31 * DAY]) {
    fired.push(...phone.wait(pause).map(({ fireAt }) => fireAt));
    await phone.foreground();
    expect([phone.notifier.scheduled.length, phone.notifier.showing.length]).toEqual([1, 1]);
  }
  expect(fired).toEqual([at(30), at(60), at(90), at(265) + MINUTE, at(295) + MINUTE]);
});

test('a time that passes while the app is open has its repeat scheduled', async () => {
  const phone = await remindingPhone('A');
  phone.wait(30 * DAY);
  await phone.use(app => app.tick());
  expect(phone.notifier.scheduled).toMatchObject([{ fireAt: at(60) }]);
});

test.each([
  ['checked', app => app.markChecked(['A'])],
  ['moved', app => app.moveItem('A', 'Opened')],
  ['deleted', app => app.deleteItem('A')],
  ['no longer reminded of', app => app.setReminders(false)],
])('a delivered notification is taken down when its item is %s', async (_, command) => {
  const phone = await remindingPhone('A');
  expect(phone.wait(30 * DAY)).toHaveLength(1);
  await phone.use(command);
  expect(phone.notifier.showing).toEqual([]);
});

test('a shared one stays until none of its items is due', async () => {
  const phone = await remindingPhone(...boxes(4));
  phone.wait(30 * DAY);
  await phone.use(app => app.markChecked(boxes(3)));
  expect(phone.notifier.showing).toHaveLength(1);
  await phone.use(app => app.logHumidity('Box-4', 69, true));
  expect(phone.notifier.showing).toEqual([]);
});

test('undoing a check makes the item due again, with no second announcement', async () => {
  const phone = await remindingPhone('A');
  phone.wait(31 * DAY);
  await phone.use(app => app.markChecked(['A'], { undoable: true }));
  await phone.use(app => app.undo());
  expect([phone.due(), phone.wait(DAY)]).toEqual([['A'], []]);
});

test('an item added on a clock ten years ahead is due once it is corrected, until checked', async () => {
  const phone = await remindingPhone();
  phone.now = at(3650);
  await phone.add('A');
  phone.now = START;
  await phone.foreground();
  expect([phone.due(), phone.wait(MINUTE).length]).toEqual([['A'], 1]);
  for (const day of [2, 4]) {
    expect(phone.wait(at(day) - phone.now)).toEqual([]);
    await phone.foreground();
  }
  await phone.use(app => app.markChecked(['A']));
  expect([phone.due(), phone.notifier.scheduled]).toMatchObject([[], [{ fireAt: at(34) }]]);
});
