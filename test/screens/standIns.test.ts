import { acceptance } from '../scenarios/acceptance';
import { DAY, NOW } from '../scenarios/user';
import { anItem } from '../support/records';
import { standIns } from './devices';
import { expectFailures, userOn } from './host';

test.each(Object.entries(acceptance))('%s', async (_, play) => play(userOn(await standIns())));

test('permission is asked for at the switch, which schedules one reminder and cancels it', async () => {
  const device = await standIns();
  const user = userOn(device);
  const asked = () => device.notifier.calls.filter(({ method }) => method === 'requestPermission');
  await user.start({ items: [anItem({ id: 'item', stageChangedAt: NOW - DAY })] });
  await user.tap('Settings', '30 days');
  expect(asked()).toHaveLength(0);
  await user.tap('Aging reminders');
  expect(asked()).toHaveLength(1);
  expect(device.notifier.scheduled).toMatchObject([{ itemId: 'item', fireAt: NOW + 29 * DAY }]);
  await user.tap('Aging reminders');
  expect(device.notifier.scheduled).toEqual([]);
});

test('a scheduling failure is explained, with a button to system settings', async () => {
  const device = await standIns();
  const user = userOn(device);
  device.notifier.failScheduling = true;
  expectFailures();
  await user.start({ items: [anItem()] });
  await user.tap('Settings', 'Aging reminders', 'Open settings');
  expect(device.notifier.calls.at(-1).method).toBe('openSettings');
  await user.seeChosen('60 days');
});
