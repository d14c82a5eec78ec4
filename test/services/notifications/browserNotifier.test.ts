import { createNotifier } from '../../../src/services/notifications/notifier.web';
import { DAY, HOUR, START } from '../../support/times';

let notifier;

const shown = () => global.Notification.mock.instances;

const schedule = (notificationId, wait, title = 'Reserva 52') =>
  notifier.schedule('item', START + wait, { notificationId, title, body: 'Due for a check.' });

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  global.focus = jest.fn();
  global.Notification = jest.fn(function (title, options) {
    Object.assign(this, { title, ...options, close: jest.fn() });
  });
  global.Notification.permission = 'granted';
  notifier = createNotifier();
});

afterEach(() => jest.useRealTimers());

test('waits longer than one timer can, and shows on time', async () => {
  await schedule('first', 90 * DAY + 1);
  jest.advanceTimersByTime(90 * DAY);
  expect([shown(), await notifier.pendingIds()]).toEqual([[], ['first']]);
  jest.advanceTimersByTime(1);
  expect(shown()).toMatchObject([{ title: 'Reserva 52', body: 'Due for a check.' }]);
  expect(await notifier.pendingIds()).toEqual([]);
});

test('shows within an hour of the computer waking', async () => {
  await schedule('first', 10 * DAY);
  jest.setSystemTime(START + 11 * DAY);
  jest.advanceTimersByTime(HOUR);
  expect(shown()).toHaveLength(1);
});

test('the same id replaces, and a canceled one never shows', async () => {
  await schedule('first', DAY);
  await schedule('second', DAY);
  jest.advanceTimersByTime(5 * HOUR);
  await schedule('first', DAY, 'Renamed');
  await notifier.cancel('second');
  jest.runAllTimers();
  expect(shown()).toMatchObject([{ title: 'Renamed' }]);
});

test('canceling all also closes what is showing', async () => {
  await schedule('first', HOUR);
  await schedule('second', DAY);
  jest.advanceTimersByTime(HOUR);
  await notifier.cancelAll();
  jest.runAllTimers();
  expect(shown().map(({ close }) => close.mock.calls.length)).toEqual([1]);
});

test('a click brings the page forward and opens the reminder', async () => {
  const listener = jest.fn();
  notifier.onOpen(listener);
  await schedule('first', HOUR);
  jest.runAllTimers();
  shown()[0].onclick();
  expect(global.focus).toHaveBeenCalled();
  expect(listener.mock.calls).toEqual([[{ notificationId: 'first', itemId: 'item' }]]);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['default', 'denied'],
])("the browser's answer %s is %s", async (answer, permission) => {
  global.Notification.permission = 'default';
  global.Notification.requestPermission = async () => (global.Notification.permission = answer);
  expect(await notifier.currentPermission()).toBe('denied');
  expect(await notifier.requestPermission()).toBe(permission);
});

test('a browser without notifications denies them', async () => {
  delete global.Notification;
  expect(await notifier.requestPermission()).toBe('denied');
});

test('one that is showing can be taken down, and one that permission kept back never shows', async () => {
  await schedule('first', HOUR);
  await schedule('second', DAY);
  jest.advanceTimersByTime(HOUR);
  global.Notification.permission = 'denied';
  jest.runAllTimers();
  expect(await notifier.showingIds()).toEqual(['first']);
  await notifier.takeDown('first');
  expect([await notifier.showingIds(), shown()[0].close.mock.calls.length]).toEqual([[], 1]);
});
