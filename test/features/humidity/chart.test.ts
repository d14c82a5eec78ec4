import { layOutChart } from '../../../src/features/humidity/chart';
import { ageIfOld } from '../../../src/shared/domain/humidity/range';
import { DAY, START } from '../../support/times';

const reading = (day, pct) => ({ recordedAt: START + day * DAY, pct });

test('readings lie by their time and percent, with the usual range as a band and outliers as dots', () => {
  // From 52% to 78% in 260 points, so a percent is 10 points.
  expect(layOutChart([reading(4, 70), reading(1, 55), reading(0, 75)], 108, 260)).toEqual({
    line: 'M4 30L29 230L104 80',
    dots: 'M29 230h0',
    band: { top: 30, bottom: 180 },
    from: '2025-01-10',
    to: '2025-01-14',
    summary: '3 readings from 55% to 75% · 1 outside the range',
  });
});

test('a lone reading is a dot in the middle', () => {
  expect(layOutChart([reading(0, 69)], 108, 210)).toMatchObject({
    dots: 'M54 90h0',
    summary: '1 reading of 69% · none outside the range',
  });
});

test.each([
  [90, null],
  [91, '3 months ago'],
  [548, '18 months ago'],
  [1100, '3 years ago'],
])('a reading %d days old shows the age %p', (days, age) => {
  expect(ageIfOld(reading(-days, 69), '2025-01-10')).toBe(age);
});
