import { fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, ScrollView, StyleSheet, View } from 'react-native';
import { FormScroll } from '../../src/shared/ui/form/FormScroll';
import { AboveKeyboard } from '../../src/shared/ui/keyboard/AboveKeyboard';
import { anItem } from '../support/records';
import { standIns } from './devices';
import { settle, userOn } from './host';

// Jest lays nothing out, so these tests report the sizes that a phone would.

const UPRIGHT = { width: 390, height: 844, scale: 3, fontScale: 1 };

async function openDetail(window = UPRIGHT) {
  Dimensions.set({ window });
  const user = userOn(await standIns());
  await user.start({ items: [anItem()] });
  await user.tap(/^Reserva/);
  return user;
}

const showKeyboard = screenY =>
  settle(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY } }));
const hideKeyboard = () => settle(() => DeviceEventEmitter.emit('keyboardDidHide'));
const layOut = (view, height) =>
  settle(() => fireEvent(view, 'layout', { nativeEvent: { layout: { height } } }));
const saveScrolls = () => !!within(screen.UNSAFE_getByType(FormScroll)).queryByText('Save');

beforeEach(() => {
  DeviceEventEmitter.emit('keyboardDidHide');
});

test('a form that opens under a keyboard already up keeps Save above it', async () => {
  const user = await openDetail();
  await showKeyboard(544);
  await user.tap('Add tasting');
  const frame = screen.UNSAFE_getAllByType(AboveKeyboard).at(-1).findByType(View);
  await layOut(frame, 844);
  expect(StyleSheet.flatten(frame.props.style).paddingBottom).toBe(300);
  await hideKeyboard();
  expect(StyleSheet.flatten(frame.props.style).paddingBottom).toBe(0);
});

test('the last field is scrolled into view past the old end, and again once the keyboard is up', async () => {
  const user = await openDetail();
  await user.tap('Add tasting');
  const scroll = screen.UNSAFE_getByType(FormScroll).findByType(ScrollView);
  const [contentHeight, oldHeight] = [1000, 700];
  let offset;
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_, answer) => answer(0, 812, 358, 172));
  jest.mocked(scroll.instance.scrollTo).mockImplementation(({ y }) => {
    offset = scroll.props.scrollToOverflowEnabled ? y : Math.min(y, contentHeight - oldHeight);
  });
  await layOut(scroll, oldHeight);
  await user.type({ Notes: 'Cedar' });
  await layOut(scroll, 400);
  expect(offset).toBe(592);
  offset = 0;
  await showKeyboard(544);
  expect(offset).toBe(592);
  jest.mocked(View.prototype.measureLayout).mockReset();
});

test('at the largest text size only the fields grow all the way', async () => {
  const user = await openDetail({ ...UPRIGHT, fontScale: 3.571 });
  await user.tap('Add tasting');
  const texts = ['New tasting', 'Take one from the humidor', 'Save', 'Cocoa'];
  const limits = texts.map(text => screen.getByText(text).props.maxFontSizeMultiplier);
  expect(limits).toEqual([1.3, 1.3, 1.3, undefined]);
});

test('on its side, a form lets its footer scroll while the keyboard is up', async () => {
  const user = await openDetail({ ...UPRIGHT, width: 844, height: 390 });
  await user.tap('Add tasting');
  await user.type({ Notes: 'Cedar' });
  await showKeyboard(190);
  expect(saveScrolls()).toBe(true);
  await hideKeyboard();
  expect(saveScrolls()).toBe(false);
  expect((await user.look()).values).toEqual({ Notes: 'Cedar' });
});
