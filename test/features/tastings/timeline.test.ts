/**
 * @jest-environment ./test/setup/zoneEnvironment.js
 */
import { timelineRows } from '../../../src/features/tastings/timeline/timelineRows';
import { formatDay } from '../../../src/shared/domain/days';
import { byItem } from '../../support/maps';
import { aTasting } from '../../support/records';
import { inEachZone } from '../../support/zones';

const FORMATS = { year: 'YYYY', month: 'MMMM' };

const TASTINGS = byItem([
  aTasting({ id: 'eve', itemId: 'a', tastedOn: '2025-12-31' }),
  aTasting({ id: 'morning', itemId: 'a', tastedOn: '2026-01-01' }),
  aTasting({ id: 'evening', itemId: 'b', tastedOn: '2026-01-01' }),
  aTasting({ id: 'oldest', itemId: 'b', tastedOn: '2025-01-01' }),
  aTasting({ id: 'backdated', itemId: 'a', tastedOn: '2025-12-01' }),
]);

inEachZone(() => {
  test('tastings of all items come newest first, under year and month headings', () => {
    const lines = timelineRows(TASTINGS).map(row =>
      row.heading ? formatDay(row.day, FORMATS[row.heading]) : row.id,
    );
    expect(lines.join(' ')).toBe(
      '2026 January evening morning 2025 December eve backdated January oldest',
    );
  });
});

test('no two rows share an id', () => {
  const rows = timelineRows(TASTINGS);
  expect(new Set(rows.map(row => row.id)).size).toBe(rows.length);
});

test('no tastings give no headings', () => {
  expect(timelineRows(new Map())).toEqual([]);
});
