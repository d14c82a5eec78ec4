import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { App } from '../../App';
import { createFlagStorage } from '../../src/services/flags';
import { openJournal } from '../../src/services/journal/journal';
import { replaceRecords } from '../../src/shared/domain/records/changes';
import { androidCalendar } from '../native/datePicker';
import { NOW, userOf, type Host, type Words } from '../scenarios/user';
import { reports } from '../setup/reports';
import { createMemoryFiles } from '../standIns/memoryFiles';
import { lookAtScreen } from './look';

/** Does something, and lets all that follows from it happen. */
export async function settle(action: () => unknown = () => undefined) {
  // Not awaited: a handler may be waiting for the answer to a question.
  await act(async () => {
    action();
  });
  for (let round = 0; round < 3; round += 1) await act(() => jest.advanceTimersByTimeAsync(100));
}

const appStateListeners = new Set<(state: string) => void>();

export function moveApp(state: 'active' | 'background') {
  return settle(() => appStateListeners.forEach(listener => listener(state)));
}

const control = (name: Words) =>
  screen.getAllByLabelText(name).find(({ props }) => props.onStartShouldSetResponder);

let failuresExpected;

/** Without this, a test fails on any error that the app catches and reports. */
export function expectFailures() {
  failuresExpected = true;
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(console, 'error').mockClear();
  failuresExpected = false;
});

afterEach(() => {
  jest.useRealTimers();
  const logged = jest.mocked(console.error).mock.calls.map(([first]) => first);
  jest.mocked(console.error).mockRestore();
  expect(logged.filter(first => !(failuresExpected && reports.includes(first)))).toEqual([]);
});

/** The whole app in Jest, on one of the devices. */
export function userOn(device) {
  const flagStorage = createFlagStorage();
  const files = createMemoryFiles();
  const delivered = [];
  jest.useFakeTimers({ now: NOW });

  async function open() {
    render(
      <App journal={openJournal({ ...device.launch(), flagStorage, files, clock: Date.now })} />,
    );
    await settle();
  }

  async function tap(...names: Words[]) {
    for (const name of names) await settle(() => fireEvent.press(control(name)));
  }

  const host: Host = {
    async start(records) {
      await flagStorage.clear();
      if (records) {
        const { repository } = device.launch();
        const changes = replaceRecords(records);
        await Promise.all([
          repository.open().then(() => repository.commit(changes)),
          jest.advanceTimersByTimeAsync(0),
        ]);
      }
      await open();
    },
    async restart() {
      screen.unmount();
      await open();
    },
    tap,
    async tapQuickly(name, times) {
      const target = control(name);
      await settle(() => Array.from({ length: times }, () => fireEvent.press(target)));
    },
    async type(values) {
      for (const [label, text] of Object.entries(values)) {
        fireEvent(screen.getByLabelText(label), 'focus');
        await settle(() => fireEvent.changeText(screen.getByLabelText(label), text));
      }
    },
    async pickDate(label, day) {
      const date = new Date(`${day}T12:00`);
      if (Platform.OS === 'android') {
        androidCalendar.choice = date;
        return tap(label);
      }
      await tap(label);
      const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
      fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent });
      await tap('Done');
    },
    look: async () => ({
      ...lookAtScreen(),
      notifications: delivered.map(({ title, body }) => `${title}: ${body}`),
    }),
    eventually: check => check(),

    async passTime(ms) {
      await moveApp('background');
      // The app's timers stand still in the background, but for the last moments.
      jest.setSystemTime(Date.now() + ms - 5000);
      await settle(() => jest.advanceTimersByTime(5000));
      delivered.push(...device.deliverDue());
      await moveApp('active');
    },
    denyNotifications: async () => device.denyNotifications(),
    openLastNotification: () => settle(() => device.open(delivered.at(-1))),
    async failWrites(fail) {
      expectFailures();
      device.failWrites(fail);
    },
    async goOffline() {
      for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
        globalThis[name] = function refuse() {
          console.error(`${name} was used`);
        };
      }
    },
    saveFile: button => tap(button).then(() => files.saved.at(-1).text),
    async pickFile(button, name, contents) {
      expectFailures();
      files.toPick = { name, bytes: Buffer.from(contents) };
      await tap(button);
    },
  };
  return userOf(host);
}
