import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { DAY, NOW } from '../scenarios/user';
import { anItem } from '../support/records';
import { phone } from './devices';
import { moveApp, settle, userOn } from './host';

// What only a phone does.

async function startWithItem(fields = {}) {
  const device = await phone();
  const user = userOn(device);
  await user.start({ items: [anItem({ stageChangedAt: NOW, ...fields })] });
  return { ...device, user };
}

/** Android's back button, or the swipe on iOS, which the system holds back if the screen asks. */
function goBack() {
  if (Platform.OS === 'android') return settle(() => DeviceEventEmitter.emit('hardwareBackPress'));
  const top = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  const event = top.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  return settle(() => fireEvent(top, event, { nativeEvent: { dismissCount: 1 } }));
}

test.each(['Edit', 'Add tasting'])("the system's back asks after a change in %s", async form => {
  const { user } = await startWithItem();
  await user.tap(/^Reserva/, form);
  await goBack();
  await user.tap(form, 'Cocoa');
  await goBack();
  await user.tap('Keep editing');
  await goBack();
  await user.tap('Discard');
  await user.see('On hand');
  await user.seeNo('Cocoa');
});

test("the system's back closes a question without answering it", async () => {
  const { user } = await startWithItem();
  await user.tap(/^Reserva/, 'Delete');
  if (Platform.OS === 'android') await goBack();
  else await settle(() => fireEvent(screen.getByText('Delete this item?'), 'accessibilityEscape'));
  await user.see('Reserva 52', 'On hand');
});

test('each field has its keyboard', async () => {
  const { user } = await startWithItem();
  await user.tap('Add item');
  const fields = ['Name', 'Production year', 'Quantity', 'Humidity %', 'Price each', 'Location'];
  expect(fields.map(label => screen.getByLabelText(label).props)).toMatchObject([
    { autoCapitalize: 'words', autoCorrect: false, enterKeyHint: 'next' },
    { inputMode: 'numeric', enterKeyHint: 'next' },
    { inputMode: 'numeric', enterKeyHint: 'next' },
    { inputMode: 'decimal', enterKeyHint: 'next' },
    { keyboardType: 'numbers-and-punctuation', enterKeyHint: 'next' },
    { autoCapitalize: 'words', enterKeyHint: 'done' },
  ]);
});

test('the stage control, the stepper and a confirmation can each be felt', async () => {
  const { user } = await startWithItem();
  await user.tap(/^Reserva/);
  for (const name of ['Opened', 'Decrease quantity', 'Mark Finished']) {
    jest.mocked(trigger).mockClear();
    await user.tap(name);
    expect(trigger).toHaveBeenCalledTimes(1);
  }
});

test('a draft that could not be kept is tried again as the app goes to the background', async () => {
  const { user, storage } = await startWithItem();
  await user.tap(/^Reserva/, 'Add tasting');
  await user.failWrites(true);
  await user.type({ Notes: 'Just lit' });
  await user.failWrites(false);
  expect(storage.query('SELECT notes FROM tasting_draft')).toEqual([]);
  await moveApp('background');
  expect(storage.query('SELECT notes FROM tasting_draft')).toEqual([{ notes: 'Just lit' }]);
});

test.each(['background', 'closed'])('a reminder opens its item when the app is %s', async place => {
  const device = await phone();
  let pressed;
  const user = userOn({
    ...device,
    launch() {
      const services = device.launch();
      if (pressed) device.center.press(pressed, 'closed');
      return services;
    },
  });
  await user.start({ items: [anItem({ stageChangedAt: NOW })] });
  await user.tap('Settings', 'Aging reminders');
  await user.passTime(61 * DAY);
  [pressed] = device.center.showing;
  await (place === 'closed' ? user.restart() : settle(() => device.center.press(pressed, place)));
  await user.see('Reserva 52', 'Last checked today', 'Next check: May 8');
  expect(device.center.pending).toHaveLength(1);
  await user.tap('Back');
  await user.see('Timeline');
});
