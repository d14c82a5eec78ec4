import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { anItem } from '../support/records';
import { standIns } from './devices';
import { userOn } from './host';

// The phone's side of the tap guard. browser/doubleTaps.spec.ts tries every control by its place.

/** A finger comes down, as React Native reports it to the outermost view. True if swallowed. */
async function fingerDown() {
  const [root] = screen.UNSAFE_root.findAll(({ props }) => props.onStartShouldSetResponderCapture);
  const nativeEvent = { pageX: 200, pageY: 800 };
  return act(async () => root.props.onStartShouldSetResponderCapture({ nativeEvent }));
}

async function swallowsTapAfter(name) {
  const user = userOn(await standIns());
  await user.start({ items: [anItem({ quantity: 1 })] });
  await user.tap(/^Reserva/);
  await fingerDown();
  await user.tap(name);
  return fingerDown();
}

test.each([
  ['Add tasting', true],
  ['Delete', true],
  ['Back', true],
  ['Increase quantity', false],
  // It takes the last one, which brings a sheet.
  ['Decrease quantity', true],
])('after %s, a second tap on the spot is swallowed: %p', async (name, swallowed) => {
  expect(await swallowsTapAfter(name)).toBe(swallowed);
});

test('no touch is swallowed while a screen reader is on', async () => {
  const asked = jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  expect(await swallowsTapAfter('Add tasting')).toBe(false);
  asked.mockResolvedValue(false);
});
