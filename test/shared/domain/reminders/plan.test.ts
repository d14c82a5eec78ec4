/**
 * @jest-environment ./test/setup/zoneEnvironment.js
 */
import { checksAhead, dueAt, isDue } from '../../../../src/shared/domain/reminders/due';
import { planReminders } from '../../../../src/shared/domain/reminders/plan';
import { setTimeZone } from '../../../setup/timeZone';
import { byId } from '../../../support/maps';
import { anItem } from '../../../support/records';
import { DAY, HOUR, MINUTE, START } from '../../../support/times';
import { inEachZone, local } from '../../../support/zones';

const settings = { agingReminders: true, reminderIntervalDays: 30 };

const state = { settings, reminders: new Map() };

function dueOn(instant, fields = {}) {
  const date = new Date(instant);
  return anItem({ stageChangedAt: date.setDate(date.getDate() - 30), ...fields });
}

function planned(items, now = START, reminderIntervalDays = 30) {
  const phone = { pending: new Set(), showing: new Set(), permitted: true };
  return planReminders(
    { items: byId(items), ...state, settings: { ...settings, reminderIntervalDays } },
    phone,
    now,
  ).notifications;
}

const shared = (count, fireAt) => ({
  itemId: null,
  title: `${count} items are due for a check`,
  fireAt,
});

test.each([
  [null, START],
  [START - DAY, START],
  [START + DAY, START + DAY],
])('the wait counts from the later of stage change and check (%#)', (lastCheckedAt, since) => {
  const item = anItem({ stageChangedAt: START, lastCheckedAt });
  expect(isDue(item, state, since + 30 * DAY - 1)).toBe(false);
  expect(isDue(item, state, since + 30 * DAY)).toBe(true);
});

test('nothing is due unless it is Aging and reminders are on', () => {
  expect(isDue(dueOn(0, { stage: 'Opened' }), state, START)).toBe(false);
  expect(isDue(dueOn(0, { stage: 'Finished' }), state, START)).toBe(false);
  expect(isDue(dueOn(0), { ...state, settings: { agingReminders: false } }, START)).toBe(false);
});

test('the next check is the soonest that is not due yet, then the first by name', () => {
  const at = START + DAY;
  const item = dueOn(at, { name: 'B' });
  const others = [dueOn(START), dueOn(at + 1, { name: 'A' }), dueOn(at, { name: 'C' })];
  const items = byId([...others, item, dueOn(0, { stage: 'Opened' })]);
  expect(checksAhead({ items, ...state }, START)).toEqual({ due: 1, next: { item, at } });
  expect(checksAhead({ items, ...state }, at + 1)).toEqual({ due: 4, next: null });
});

test.each([
  [-400 * DAY, MINUTE],
  [0, MINUTE],
  [MINUTE - 1, MINUTE],
  [MINUTE + 1, MINUTE + 1],
])('an item due in %d ms fires in %d ms', (due, fires) => {
  expect(planned([dueOn(START + due)])).toMatchObject([{ fireAt: START + fires }]);
});

test('the soonest 50 are planned', () => {
  const times = Array.from({ length: 60 }, (_, index) => START + (index + 1) * DAY);
  const items = times.map(time => anItem({ stageChangedAt: time - 60 * DAY })).reverse();
  expect(planned(items, START, 60).map(({ fireAt }) => fireAt)).toEqual(times.slice(0, 50));
});

test.each([
  ['2027-01-10 01:31', '2027-02-09 09:00'],
  // The clocks go forward on March 14.
  ['2027-03-01 23:30', '2027-03-31 21:00'],
])('in New York, a box added at %s fires at %s', (added, fires) => {
  setTimeZone('America/New_York');
  const item = anItem({ stageChangedAt: local(added) });
  expect(planned([item], local(added))).toMatchObject([{ fireAt: local(fires) }]);
});

test('a shared notification counts items, and names the first three by name', () => {
  const items = ['No. 10', 'Zino', 'No. 2', 'Alma', 'Toro'].map(name =>
    dueOn(0, { name, quantity: 20 }),
  );
  expect(planned(items)).toMatchObject([
    { title: '5 items are due for a check', body: 'Alma, No. 2, No. 10 and 2 more.' },
  ]);
});

inEachZone(() => {
  test.each([
    ['2025-03-20 15:00', 30, '2025-04-19 15:00'],
    ['2025-08-08 00:30', 30, '2025-09-07 09:00'],
    ['2025-08-20 08:59', 60, '2025-10-19 09:00'],
    ['2025-08-20 20:59', 60, '2025-10-19 20:59'],
    ['2025-11-30 23:59', 90, '2026-02-28 21:00'],
  ])('from %s, %d calendar days end at %s', (from, reminderIntervalDays, to) => {
    const item = anItem({ stageChangedAt: local(from) });
    expect(dueAt(item, { ...settings, reminderIntervalDays }, local(from))).toBe(local(to));
  });

  describe.each(['2025-04-05', '2025-09-06', '2025-09-07', '2025-12-31'])('on %s', day => {
    const fourEndingAt = last =>
      ['09:00', '12:00', '15:00', last].map(time => local(`${day} ${time}`));

    test('four share one notification, at the last of their times', () => {
      const times = fourEndingAt('21:00');
      expect(
        planned(
          times.map(at => dueOn(at)),
          times[0] - DAY,
        ),
      ).toMatchObject([shared(4, times[3])]);
    });

    test('three have their own, when the fourth is on the next morning', () => {
      const times = fourEndingAt('33:00');
      const items = times.map(at => dueOn(at));
      const own = items.map((item, index) => ({ itemId: item.id, fireAt: times[index] }));
      expect(planned(items, times[0] - DAY)).toMatchObject(own);
    });
  });

  test("overdue items are grouped apart from that day's later ones", () => {
    const now = local('2025-09-07 14:00');
    const items = [-4, -3, -2, -1, 1, 2, 3, 4, 5].map(hours => dueOn(now + hours * HOUR));
    expect(planned(items, now)).toMatchObject([shared(4, now + MINUTE), shared(5, now + 5 * HOUR)]);
  });

  test.each([
    ['2026-01-01 00:00', '2023-09-01', 'Due for a check. 2 years 4 months in the humidor.'],
    ['2025-12-31 23:59', '2023-09-01', 'Due for a check. 2 years 3 months in the humidor.'],
    ['2025-12-31 23:59', null, 'Due for a check.'],
  ])('at %s, a cigar bought on %s is named, with %j', (time, purchaseDate, body) => {
    const item = dueOn(local(time), { name: '<b>R&J</b>', purchaseDate });
    expect(planned([item], local(time) - 2 * DAY)).toMatchObject([{ title: '<b>R&J</b>', body }]);
  });
});
