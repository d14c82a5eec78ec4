import * as plan from '../../../../src/shared/domain/reminders/plan';
import { reports } from '../../../setup/reports';
import { contentsOf } from '../../../support/launch';
import { DAY, MINUTE } from '../../../support/times';
import { idle, newPhone, remindingPhone } from './phone';

const refused = notificationPermission => ({
  agingReminders: false,
  notificationPermission,
  explained: true,
  scheduled: [],
  rows: [],
});

async function outcome({ repository, notifier, state }) {
  const { settings, reminders: rows, items } = await contentsOf(repository);
  const saved = items.map(item => item.id);
  const { scheduled } = notifier;
  return { ...settings, explained: state().remindersRefused, scheduled, rows, saved };
}

/** Makes the next call wait, until the returned function lets it through. */
function holdUp(notifier, method) {
  const original = notifier[method];
  let release;
  const gate = new Promise(resolve => (release = resolve));
  jest
    .spyOn(notifier, method)
    .mockImplementationOnce((...args) => gate.then(() => original(...args)));
  return release;
}

test('permission is asked for when the switch goes on, and at no other time', async () => {
  const phone = await newPhone();
  const asked = jest.spyOn(phone.notifier, 'requestPermission');
  await phone.launch();
  await phone.add('A');
  expect(asked).not.toHaveBeenCalled();
  await phone.use(app => app.setReminders(true));
  await phone.launch();
  await phone.use(app => app.setReminders(false));
  expect(asked).toHaveBeenCalledTimes(1);
  expect(await outcome(phone)).toMatchObject({ ...refused('granted'), explained: false });
});

test.each([
  ['permission is denied', { permission: 'denied' }, 'denied'],
  ['asking fails', { requestPermission: () => Promise.reject(new Error()) }, 'unknown'],
  ['scheduling fails', { failScheduling: true }, 'granted'],
])('the switch goes back off when %s', async (_, fault, permission) => {
  const phone = await newPhone();
  await phone.add('A');
  Object.assign(phone.notifier, fault);
  await phone.use(app => app.setReminders(true));
  expect(await outcome(phone)).toMatchObject(refused(permission));
});

test.each(['launch', 'foreground'])('withdrawn permission is noticed at %s', async arrival => {
  const phone = await remindingPhone('A');
  phone.notifier.permission = 'denied';
  await phone[arrival]();
  expect(await outcome(phone)).toMatchObject(refused('denied'));

  await phone.use(app => app.acknowledgeRefusal());
  await phone[arrival]();
  expect(phone.state().remindersRefused).toBe(false);
});

test('what came due while permission was withdrawn is announced once it is back', async () => {
  const phone = await remindingPhone('A');
  phone.notifier.permission = 'denied';
  await phone.foreground();
  phone.wait(40 * DAY);
  phone.notifier.permission = 'granted';
  await phone.use(app => app.setReminders(true));
  expect(phone.wait(DAY)).toMatchObject([{ itemId: 'A' }]);
  expect(phone.state().remindersRefused).toBe(false);
});

test('a time that passed while permission was withdrawn, with the app closed, is unannounced', async () => {
  const phone = await remindingPhone('A');
  phone.notifier.permission = 'denied';
  phone.wait(40 * DAY);
  await phone.launch();
  phone.notifier.permission = 'granted';
  await phone.use(app => app.setReminders(true));
  expect(phone.wait(MINUTE)).toMatchObject([{ itemId: 'A' }]);
});

test('a bug in the planner is reported, and not taken for a refusal', async () => {
  const phone = await remindingPhone('A');
  jest.spyOn(plan, 'planReminders').mockImplementationOnce(() => null.rows);
  await phone.foreground();
  expect(await outcome(phone)).toMatchObject({ agingReminders: true, explained: false });
  expect(reports).toEqual([expect.stringMatching(/planning reminders: Cannot read properties/)]);
});

test('off stays off when it is chosen before permission is answered', async () => {
  const phone = await newPhone();
  await phone.use(app => Promise.all([app.setReminders(true), app.setReminders(false)]));
  expect(phone.state().settings.agingReminders).toBe(false);
});

test.each(['schedule', 'cancel', 'pendingIds', 'currentPermission'])(
  'when %s fails, the save stands and reminders go off',
  async method => {
    const phone = await remindingPhone('A', 'B', 'C');
    jest.spyOn(phone.notifier, method).mockRejectedValue(new Error());
    await phone.add('D');
    expect(await outcome(phone)).toMatchObject({ ...refused('granted'), saved: [...'ABCD'] });
  },
);

test('what could not be canceled is canceled at the next sync', async () => {
  const phone = await remindingPhone('A');
  jest.spyOn(phone.notifier, 'cancel').mockRejectedValueOnce(new Error());
  await phone.use(app => app.setReminders(false));
  expect(phone.notifier.scheduled).toHaveLength(1);
  await phone.foreground();
  expect(await outcome(phone)).toMatchObject({ scheduled: [], rows: [], explained: false });
});

test('a slow notifier holds up no save, and catches up with all of them', async () => {
  const phone = await remindingPhone();
  const release = holdUp(phone.notifier, 'schedule');
  await phone.add('A', 'B');
  await phone.use(app => app.deleteItem('A'));
  await phone.use(app => app.editItem('B', { name: 'Bolívar' }));
  expect(await outcome(phone)).toMatchObject({ saved: ['B'], scheduled: [] });
  release();
  await idle();
  expect(await outcome(phone)).toMatchObject({
    scheduled: [{ title: 'Bolívar' }],
    rows: [{ itemId: 'B' }],
  });
});

test('rows that cannot be written leave reminders on, and are written later', async () => {
  const phone = await remindingPhone();
  const release = holdUp(phone.notifier, 'schedule');
  await phone.add('A');
  phone.repository.failWrites = true;
  await phone.use(release);
  const on = { agingReminders: true, explained: false, scheduled: [{ itemId: 'A' }] };
  expect(await outcome(phone)).toMatchObject({ ...on, rows: [] });
  phone.repository.failWrites = false;
  await phone.foreground();
  expect(await outcome(phone)).toMatchObject({ ...on, rows: [{ itemId: 'A' }] });
});

test('a refusal that cannot be saved is still explained, and saved later', async () => {
  const phone = await remindingPhone('A');
  phone.notifier.permission = 'denied';
  phone.repository.failWrites = true;
  await phone.foreground();
  expect(await outcome(phone)).toMatchObject({ explained: true, scheduled: [] });
  phone.repository.failWrites = false;
  await phone.foreground();
  expect(await outcome(phone)).toMatchObject(refused('denied'));
});
