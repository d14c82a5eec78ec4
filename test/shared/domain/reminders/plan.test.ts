/**
 * @jest-environment ./test/setup/zoneEnvironment.js
 */
import { checksAhead, dueAt, isDue } from '../../../../src/shared/domain/reminders/due';
import { planReminders } from '../../../../src/shared/domain/reminders/plan';
import { byId } from '../../../support/maps';
import { anItem } from '../../../support/records';
import { DAY, HOUR, MINUTE, START } from '../../../support/times';
import { inEachZone, local } from '../../../support/zones';

const settings = { agingReminders: true, reminderIntervalDays: 30 };

const dueOn = (instant, fields = {}) => anItem({ stageChangedAt: instant - 30 * DAY, ...fields });

function planned(items, now = START) {
  return planReminders({ items: byId(items), settings, reminders: new Map() }, now).notifications;
}

const shared = (count, fireAt) => ({
  itemId: null,
  title: `${count} cigars are due for a check`,
  fireAt,
});

test.each([
  [null, START],
  [START - DAY, START],
  [START + DAY, START + DAY],
])('the wait counts from the later of stage change and check (%#)', (lastCheckedAt, since) => {
  const item = anItem({ stageChangedAt: START, lastCheckedAt });
  expect(isDue(item, settings, since + 30 * DAY - 1)).toBe(false);
  expect(isDue(item, settings, since + 30 * DAY)).toBe(true);
});

test('nothing is due unless it is Aging and reminders are on', () => {
  expect(isDue(dueOn(0, { stage: 'Opened' }), settings, START)).toBe(false);
  expect(isDue(dueOn(0, { stage: 'Finished' }), settings, START)).toBe(false);
  expect(isDue(dueOn(0), { ...settings, agingReminders: false }, START)).toBe(false);
});

test('the next check is the soonest that is not due yet, then the first by name', () => {
  const at = START + DAY;
  const item = dueOn(at, { name: 'B' });
  const others = [dueOn(START), dueOn(at + 1, { name: 'A' }), dueOn(at, { name: 'C' })];
  const items = byId([...others, item, dueOn(0, { stage: 'Opened' })]);
  expect(checksAhead(items, settings, START)).toEqual({ due: 1, next: { item, at } });
  expect(checksAhead(items, settings, at + 1)).toEqual({ due: 4, next: null });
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
  const items = times.map(time => dueOn(time)).reverse();
  expect(planned(items).map(({ fireAt }) => fireAt)).toEqual(times.slice(0, 50));
});

inEachZone(() => {
  test.each([
    ['2025-03-20T15:00Z', 30, '2025-04-19T15:00Z'],
    ['2025-08-20T03:30Z', 60, '2025-10-19T03:30Z'],
    ['2025-11-30T23:59Z', 90, '2026-02-28T23:59Z'],
  ])('from %s, %d days of 24 hours end at %s', (from, reminderIntervalDays, to) => {
    const item = anItem({ stageChangedAt: Date.parse(from) });
    expect(dueAt(item, { ...settings, reminderIntervalDays })).toBe(Date.parse(to));
  });

  describe.each(['2025-04-05', '2025-09-06', '2025-09-07', '2025-12-31'])('on %s', day => {
    const fourEndingAt = last =>
      [...['00:00', '09:00', '15:00'].map(time => local(`${day} ${time}`)), last].map(at =>
        dueOn(at),
      );

    test('four share one notification, at the last of their times', () => {
      const last = local(`${day} 24:00`) - 1;
      expect(planned(fourEndingAt(last))).toMatchObject([shared(4, last)]);
    });

    test('three have their own, when the fourth is just past midnight', () => {
      const items = fourEndingAt(local(`${day} 24:00`));
      const own = items.map(item => ({ itemId: item.id, fireAt: item.stageChangedAt + 30 * DAY }));
      expect(planned(items)).toMatchObject(own);
    });
  });

  test("overdue items are grouped apart from that day's later ones", () => {
    const now = local('2025-09-07 08:00');
    const items = [-4, -3, -2, -1, 1, 2, 3, 4, 5].map(hours => dueOn(now + hours * HOUR));
    expect(planned(items, now)).toMatchObject([shared(4, now + MINUTE), shared(5, now + 5 * HOUR)]);
  });

  test.each([
    ['2026-01-01 00:00', '2023-09-01', 'Due for a check. 2 years 4 months in the humidor.'],
    ['2025-12-31 23:59', '2023-09-01', 'Due for a check. 2 years 3 months in the humidor.'],
    ['2025-12-31 23:59', null, 'Due for a check.'],
  ])('at %s, a cigar bought on %s is named, with %j', (time, purchaseDate, body) => {
    const item = dueOn(local(time), { name: '<b>R&J</b>', purchaseDate });
    expect(planned([item])).toMatchObject([{ title: '<b>R&J</b>', body }]);
  });
});
