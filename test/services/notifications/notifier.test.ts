import { yieldToScreen } from '../../../src/shared/tasks';
import { launchNotifierOn } from '../../native/notifeePlatform';

const NOW = Date.UTC(2026, 2, 1, 12);
const LATER = NOW + 60_000;

const content = (notificationId, title = 'Reserva 52') => ({
  notificationId,
  title,
  body: 'Due for a check.',
});

let center, notifier, Linking, clock;

function launchOn(platform) {
  ({ center, notifier, Linking } = launchNotifierOn(platform));
  clock = jest.spyOn(Date, 'now').mockReturnValue(NOW);
}

async function delivered(itemId) {
  await notifier.schedule(itemId, LATER, content('first'));
  clock.mockReturnValue(LATER);
  return center.deliverDue()[0];
}

async function listen() {
  const opened = [];
  const stop = notifier.onOpen(reminder => opened.push(reminder));
  await yieldToScreen();
  return { opened, stop };
}

afterEach(() => clock.mockRestore());

describe.each(['android', 'ios'])('on %s', platform => {
  beforeEach(() => launchOn(platform));

  test('schedules one firing at the time, under the given id, with no exact alarm', async () => {
    expect(await notifier.schedule('item', LATER, content('first'))).toBe('first');
    expect(center.pending).toMatchObject([{ itemId: 'item', ...content('first') }]);
    expect(center.pending[0].trigger).toEqual({ type: 0, timestamp: LATER, repeatFrequency: -1 });
  });

  test('the same id replaces', async () => {
    await notifier.schedule('item', LATER, content('first'));
    await notifier.schedule('item', LATER, content('first', 'Renamed'));
    expect(center.pending).toMatchObject([{ title: 'Renamed' }]);
  });

  test('a time that has come is refused', async () => {
    await expect(notifier.schedule('item', NOW, content('first'))).rejects.toThrow('future');
  });

  test("the phone's refusal is passed on", async () => {
    center.failScheduling = true;
    await expect(notifier.schedule('item', LATER, content('first'))).rejects.toThrow('failed');
  });

  test('cancels one, then all, those that are showing included', async () => {
    await delivered('item');
    await notifier.schedule('b', LATER + 1, content('second'));
    await notifier.schedule('c', LATER + 2, content('third'));
    await notifier.cancel('second');
    expect(await notifier.pendingIds()).toEqual(['third']);
    expect(center.showing).toHaveLength(1);
    await notifier.cancelAll();
    expect(center).toMatchObject({ pending: [], showing: [] });
  });

  test('lists only its own as showing, and takes one down', async () => {
    await notifier.schedule('b', LATER, content('second'));
    await notifier.schedule('c', LATER + 1, content('third'));
    await delivered('item');
    expect(await notifier.showingIds()).toEqual(['second', 'first']);
    await notifier.takeDown('second');
    expect([await notifier.showingIds(), await notifier.pendingIds()]).toEqual([
      ['first'],
      ['third'],
    ]);
  });

  test.each([
    [-1, 'denied'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])('authorization %d is %s', async (answer, permission) => {
    center.answer = answer;
    expect(await notifier.requestPermission()).toBe(permission);
    expect(await notifier.currentPermission()).toBe(permission);
    expect(center.timesAsked).toBe(1);
  });

  test.each(['foreground', 'background'])('a tap in the %s is told once', async place => {
    const { opened } = await listen();
    const notification = await delivered('item');
    center.press(notification, place);
    center.press(notification, place);
    expect(opened).toEqual([{ notificationId: 'first', itemId: 'item' }]);
  });

  test('a tap that starts the app waits for a listener, and is told once', async () => {
    center.press(await delivered('item'), 'closed');
    const { opened, stop } = await listen();
    expect(opened).toEqual([{ notificationId: 'first', itemId: 'item' }]);
    stop();
    expect((await listen()).opened).toEqual([]);
  });

  test('a tap between two listeners goes to the second', async () => {
    const first = await listen();
    first.stop();
    center.press(await delivered('item'));
    expect((await listen()).opened).toHaveLength(1);
    expect(first.opened).toEqual([]);
  });

  test('a shared notification opens with no item', async () => {
    const { opened } = await listen();
    center.press(await delivered(null));
    expect(opened).toEqual([{ notificationId: 'first', itemId: null }]);
  });

  test.each(['foreground', 'background'])('a swipe in the %s opens nothing', async place => {
    const { opened } = await listen();
    center.swipeAway(await delivered('item'), place);
    expect(opened).toEqual([]);
  });

  test("opens the system's settings", async () => {
    await notifier.openSettings();
    const times = [center.timesSettingsOpened, Linking.openSettings.mock.calls.length];
    expect(times).toEqual(platform === 'android' ? [1, 0] : [0, 1]);
  });
});

test.each([
  ['android', '&lt;b&gt;R&amp;J&lt;/b&gt; &amp;amp;'],
  ['ios', '<b>R&J</b> &amp;'],
])('markup in a name shows as typed on %s', async (platform, sent) => {
  launchOn(platform);
  const typed = '<b>R&J</b> &amp;';
  await notifier.schedule('item', LATER, { notificationId: 'first', title: typed, body: typed });
  expect(center.pending).toMatchObject([{ title: sent, body: sent }]);
});

test.each(['android', 'ios'])(
  'a reminder makes a sound on %s, also after 1.0.0',
  async platform => {
    launchOn(platform);
    center.channels = [{ id: 'aging-reminders', name: 'Aging reminders' }];
    await notifier.schedule('item', LATER, content('first'));
    expect(center.soundOf(center.pending[0])).toBe('default');
    expect(center.channels).toHaveLength(1);
  },
);

describe('only on android', () => {
  beforeEach(() => launchOn('android'));

  test('a notification has its channel and icon, and a tap launches the app', async () => {
    await notifier.schedule('item', LATER, content('first'));
    expect(center.channels).toMatchObject([{ name: 'Aging reminders' }]);
    expect(center.pending[0].notification.android).toMatchObject({
      channelId: center.channels[0].id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
    });
  });

  test('a blocked channel counts as denied', async () => {
    await notifier.schedule('item', LATER, content('first'));
    center.channelBlocked = true;
    expect(await notifier.requestPermission()).toBe('denied');
    expect(await notifier.currentPermission()).toBe('denied');
  });

  test('a cold start that sends no event is still told', async () => {
    center.launchedBy = await delivered('item');
    expect((await listen()).opened).toEqual([{ notificationId: 'first', itemId: 'item' }]);
  });
});
