import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { anItem } from '../support/records';
import { standIns } from './devices';
import { settle, userOn } from './host';

const speech = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

async function start() {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  const user = userOn(await standIns());
  await user.start({ items: [anItem({ quantity: 5 })] });
  return user;
}

async function saidAfter(action) {
  speech.mockClear();
  await action();
  await settle(() => jest.advanceTimersByTime(1000));
  return speech.mock.calls.map(([text]) => text);
}

test("a field's error is spoken with its label, and a form that opens says nothing", async () => {
  const user = await start();
  expect(await saidAfter(() => user.tap('Add item'))).toEqual([]);
  expect(await saidAfter(() => user.tap('Save'))).toEqual(['Name, Enter a name']);
});

test('a count is spoken as it changes, but not from a covered screen', async () => {
  const user = await start();
  expect(await saidAfter(() => user.type({ Search: 'zzz' }))).toEqual([
    expect.stringMatching(/^0 /),
  ]);
  await user.tap('Clear search', /^Reserva/);
  expect(await saidAfter(() => user.tap('Increase quantity'))).toEqual(['6 on hand']);
});

test('a filled field points to its label, which TalkBack can reach', async () => {
  const user = await start();
  await user.tap(/^Reserva/, 'Edit');
  const label = screen.getByText('Name', { includeHiddenElements: Platform.OS === 'ios' });
  expect(label.props.id).toEqual(expect.any(String));
  expect(screen.getByDisplayValue('Reserva 52').props['aria-labelledby']).toBe(label.props.id);
});

test('Undo stays until it is dismissed', async () => {
  const user = await start();
  await user.tap(/^Reserva/, 'Delete', 'Delete');
  await settle(() => jest.advanceTimersByTime(60_000));
  await user.see('Undo');
  await user.tap('Dismiss');
  await user.seeNo('Undo');
});
