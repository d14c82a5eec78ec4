/**
 * @jest-environment ./test/setup/zoneEnvironment.js
 */
import { sampleJournal } from '../../../dev/sample/collection';
import {
  newestFew,
  newestFirst,
  timelineRows,
} from '../../../src/features/tastings/timeline/timelineRows';
import { formatDay } from '../../../src/shared/domain/days';
import { newestTastingFirst } from '../../../src/shared/domain/records/entries';
import { byItem } from '../../support/maps';
import { aTasting } from '../../support/records';
import { inEachZone } from '../../support/zones';

const TASTINGS = byItem([
  aTasting({ id: 'eve', itemId: 'a', tastedOn: '2025-12-31' }),
  aTasting({ id: 'morning', itemId: 'a', tastedOn: '2026-01-01' }),
  aTasting({ id: 'evening', itemId: 'b', tastedOn: '2026-01-01' }),
  aTasting({ id: 'oldest', itemId: 'b', tastedOn: '2025-01-01' }),
  aTasting({ id: 'backdated', itemId: 'a', tastedOn: '2025-12-01' }),
]);

const { rows, headings } = timelineRows(newestFirst(TASTINGS));

inEachZone(() => {
  test('tastings of all items come newest first, under a heading for each month', () => {
    const lines = rows.map(row => (row.day ? formatDay(row.day, 'MMMM YYYY') : row.id));
    expect(lines.join(' ')).toBe(
      'January 2026 evening morning December 2025 eve backdated January 2025 oldest',
    );
    expect(headings).toEqual([0, 3, 6]);
  });
});

test.each([1, 3, 16, 60])('the newest %i are the start of the whole order', count => {
  for (const size of ['small', 'large']) {
    const tastings = byItem(
      sampleJournal(size, 5, Date.UTC(2026, 0)).tastings.sort(newestTastingFirst),
    );
    expect(newestFew(tastings, count)).toEqual(newestFirst(tastings).slice(0, count));
  }
});

test('no two rows share an id', () => {
  expect(new Set(rows.map(row => row.id)).size).toBe(rows.length);
});

test('no tastings give no headings', () => {
  expect(timelineRows([])).toEqual({ rows: [], headings: [] });
});
