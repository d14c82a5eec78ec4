import { render, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { TagBars } from '../../../src/features/insights/TagBars';

/** Each year has a track and then a bar. */
function barsFor(percents) {
  const years = percents.map((_, index) => ({ year: 2000 + index }));
  render(<TagBars tag="Cocoa" percents={percents} years={years} />);
  return screen
    .UNSAFE_getAllByType(Rect)
    .filter((_, index) => index % 2 === 1)
    .map(({ props }) => props);
}

test("each year's bar is as long as its percent, in the order of the years", () => {
  const bars = barsFor([0, 33, 100]);
  expect(bars.map(({ width }) => width)).toEqual(['0%', '33%', '100%']);
  expect(bars.map(({ y }) => Math.floor(parseFloat(y) / (100 / 3)))).toEqual([0, 1, 2]);
});

test('no two of 30 years share a color', () => {
  expect(new Set(barsFor(Array(30).fill(50)).map(({ fill }) => fill)).size).toBe(30);
});
