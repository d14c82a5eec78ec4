import { brandAndLine, strengthLabel } from '../../../../src/shared/domain/records/labels';
import { STRENGTHS } from '../../../../src/shared/domain/records/limits';
import * as words from '../../../../src/shared/domain/text/format';
import { anItem } from '../../../support/records';

test('counts agree with their noun and group their digits', () => {
  const counted = [0, 1, 999, 1000, 1234567].map(count => words.countOf(count, 'item'));
  expect(counted).toEqual(['0 items', '1 item', '999 items', '1,000 items', '1,234,567 items']);
});

test.each([
  [{ item: 3, tasting: 12, reading: 1 }, '3 items, 12 tastings and 1 reading'],
  [{ item: 1, tasting: 0, reading: 1200 }, '1 item and 1,200 readings'],
  [{ tasting: 50000 }, '50,000 tastings'],
  [{ tasting: 0 }, ''],
])('%j is listed as %j', (counts, listed) => {
  expect(words.listCounts(counts)).toBe(listed);
});

test('a missing part leaves no stray separator', () => {
  expect(words.dotted(null, 'Nicaragua', '', 2019, null)).toBe('Nicaragua · 2019');
  expect(brandAndLine(anItem({ line: 'Serie V' }))).toBe('Serie V');
  expect(brandAndLine(anItem())).toBe('');
});

test('strengths have their labels', () => {
  expect(STRENGTHS.map(strengthLabel)).toEqual(['Mild', 'Mild-Medium', 'Medium']);
});

test('an average has one decimal place, and every half rounds up', () => {
  for (let sum = 20; sum <= 100; sum += 1) {
    const tenths = [...String(Math.ceil(sum / 2))].join('.');
    expect(words.formatAverage(sum / 20)).toBe(tenths);
  }
});
