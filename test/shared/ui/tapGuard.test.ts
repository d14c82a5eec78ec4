import { createTapGuard } from '../../../src/shared/ui/taps/tapGuard';

const SPOT = { x: 200, y: 800 };
let guard;

beforeEach(() => {
  jest.useFakeTimers();
  guard = createTapGuard();
  guard.touched(SPOT);
});
afterEach(() => jest.useRealTimers());

function isStrayAfter(pause, spot = SPOT) {
  jest.advanceTimersByTime(pause);
  return guard.touched(spot);
}

test('every tap counts while nothing changes under the finger', () => {
  expect([0, 50, 300].map(pause => isStrayAfter(pause))).toEqual([false, false, false]);
});

test('after a change, a whole burst on that spot is stray, until a pause of 400 ms', () => {
  guard.shieldLastTap();
  const burst = [0, 399, 399, 399, 400].map(pause => isStrayAfter(pause, { x: 215, y: 790 }));
  expect(burst).toEqual([true, true, true, true, false]);
});

test('a tap on the next control is not held up, and ends the burst', () => {
  guard.shieldLastTap();
  expect([isStrayAfter(10, { x: 244, y: 800 }), isStrayAfter(10)]).toEqual([false, false]);
});

test('the time counts from the change, if a slow save delayed it', () => {
  jest.advanceTimersByTime(700);
  guard.shieldLastTap();
  expect(isStrayAfter(300)).toBe(true);
});

test('a change long after the last tap shields nothing', () => {
  jest.advanceTimersByTime(1000);
  guard.shieldLastTap();
  expect(isStrayAfter(0)).toBe(false);
});
