import fc from 'fast-check';
import { compareYears, percentOf } from '../../../src/features/insights/yearComparison';
import { aTasting } from '../../support/records';
import { SEEDED, someTastings, TAGS } from './arbitraries';

test('untagged tastings count in a year, and only rated ones in its average', () => {
  const { years, tags } = compareYears([
    aTasting({ tastedOn: '2025-03-01', flavorTags: ['Cocoa'], rating: 5 }),
    aTasting({ tastedOn: '2025-02-01', flavorTags: ['Cocoa'] }),
    aTasting({ tastedOn: '2025-01-01', rating: 4 }),
    aTasting({ tastedOn: '2024-12-31', flavorTags: ['Pepper'] }),
  ]);
  expect(years).toMatchObject([
    { year: 2024, tastings: 1, averageRating: null },
    { year: 2025, tastings: 3, averageRating: 4.5 },
  ]);
  expect(tags).toEqual([
    { tag: 'Cocoa', percents: [0, 67] },
    { tag: 'Pepper', percents: [100, 0] },
  ]);
});

test('half a percent rounds up, also where dividing first would fall short', () => {
  expect([percentOf(1, 8), percentOf(29, 200), percentOf(1, 3)]).toEqual([13, 15, 33]);
});

test('frequencies and averages agree with counting one by one', () => {
  const agrees = fc.property(someTastings(25), tastings => {
    const inYear = year => tastings.filter(({ tastedOn }) => tastedOn.startsWith(year));
    const having = (tag, some) => some.filter(({ flavorTags }) => flavorTags.includes(tag)).length;
    const years = [2019, 2024, 2025].filter(year => inYear(year).length > 0);
    const comparison = compareYears(tastings);

    expect(comparison.years).toEqual(
      years.map(year => {
        const stars = inYear(year).flatMap(({ rating }) => rating ?? []);
        const averageRating = stars.length ? stars.reduce((a, b) => a + b) / stars.length : null;
        return { year, tastings: inYear(year).length, averageRating, noted: [] };
      }),
    );
    const percent = (tag, some) => Math.floor((100 * having(tag, some)) / some.length + 0.5);
    expect(comparison.tags).toEqual(
      TAGS.filter(tag => having(tag, tastings) > 0)
        .sort((a, b) => having(b, tastings) - having(a, tastings))
        .map(tag => ({ tag, percents: years.map(year => percent(tag, inYear(year))) })),
    );
  });
  fc.assert(agrees, SEEDED);
});
