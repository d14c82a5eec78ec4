/**
 * @jest-environment ./test/setup/zoneEnvironment.js
 */
import {
  ageAt,
  dayOf,
  formatDay,
  formatNearDay,
  localNoon,
  timeBetween,
} from '../../../src/shared/domain/days';
import { setTimeZone } from '../../setup/timeZone';
import { inEachZone, local } from '../../support/zones';

test.each([
  ['Pacific/Kiritimati', '2025-12-31T09:59:59Z', '2025-12-31'],
  ['Pacific/Kiritimati', '2025-12-31T10:00:00Z', '2026-01-01'],
  ['Pacific/Pago_Pago', '2026-01-01T10:59:59Z', '2025-12-31'],
  ['Pacific/Pago_Pago', '2026-01-01T11:00:00Z', '2026-01-01'],
  // April 5 has its last hour twice, and September 7 lacks its first.
  ['America/Santiago', '2025-04-06T03:59:59Z', '2025-04-05'],
  ['America/Santiago', '2025-04-06T04:00:00Z', '2025-04-06'],
  ['America/Santiago', '2025-09-07T03:59:59Z', '2025-09-06'],
  ['America/Santiago', '2025-09-07T04:00:00Z', '2025-09-07'],
])('in %s, %s falls on %s', (zone, instant, day) => {
  setTimeZone(zone);
  expect(dayOf(Date.parse(instant))).toBe(day);
});

inEachZone(() => {
  test('the day turns at local midnight', () => {
    const newYear = local('2026-01-01 00:00');
    expect([dayOf(newYear - 1), dayOf(newYear)]).toEqual(['2025-12-31', '2026-01-01']);
  });

  test('every day of two years comes back from the date picker as it went in', () => {
    const days = Array.from({ length: 731 }, (_, index) =>
      new Date(Date.UTC(2024, 0, 1 + index)).toISOString().slice(0, 10),
    ).concat('1900-01-01');
    expect(days.map(day => dayOf(localNoon(day).getTime()))).toEqual(days);
  });

  test('a day reads as it was stored', () => {
    expect(formatDay('2026-01-01')).toBe('Jan 1, 2026');
    expect(formatDay('2025-12-31', 'MMMM YYYY')).toBe('December 2025');
    expect(formatDay('2025-09-07', 'ddd D')).toBe('Sun 7');
  });

  test('a near day shows its year only when that is not this one', () => {
    expect(formatNearDay('2025-03-08', '2025-12-31')).toBe('Mar 8');
    expect(formatNearDay('2026-01-01', '2025-12-31')).toBe('Jan 1, 2026');
  });

  test.each([
    ['2025-06-01', '2025-06-01', 'Less than a day'],
    ['2025-06-02', '2025-06-01', 'Less than a day'],
    ['2025-12-31', '2026-01-01', '1 day'],
    ['2025-04-05', '2025-04-06', '1 day'],
    ['2025-09-07', '2025-09-08', '1 day'],
    ['2025-01-15', '2025-02-14', '30 days'],
    ['2025-01-15', '2025-02-15', '1 month'],
    ['2025-01-31', '2025-02-28', '1 month'],
    ['2025-02-28', '2025-03-27', '27 days'],
    ['2025-09-07', '2025-10-07', '1 month'],
    ['2024-03-10', '2025-03-09', '11 months'],
    ['2024-02-29', '2025-02-28', '1 year'],
    ['2023-01-10', '2024-02-10', '1 year 1 month'],
    ['2023-01-10', '2025-05-20', '2 years 4 months'],
  ])('time in the humidor from %s to %s is "%s"', (from, to, words) => {
    expect(timeBetween(from, to)).toBe(words);
  });

  test.each([
    ['2025-01-01', 2019, 'at 6 years'],
    ['2025-12-31', 2024, 'at 1 year'],
    ['2025-01-01', 2025, 'in its first year'],
    ['2024-12-31', 2025, null],
    ['2025-01-01', null, null],
  ])('tasted on %s and made in %s is %p', (day, year, age) => {
    expect(ageAt(day, year)).toBe(age);
  });
});
