import { findInsights } from '../../../src/features/insights/insights';
import { byId, byItem } from '../../support/maps';
import { anItem, aTasting } from '../../support/records';

const names = matches => matches.map(({ item }) => item.name);

/** One untagged item, and a tasting for each `[rating, ...tags]`. */
function afterTasting(tastings, others = []) {
  const item = anItem({ name: 'Tasted' });
  const logged = tastings.map(([rating, ...flavorTags]) =>
    aTasting({ itemId: item.id, rating, flavorTags }),
  );
  return findInsights(byId([item, ...others]), byItem(logged));
}

const times = (count, tasting) => Array(count).fill(tasting);

test('with no tags there is nothing to show', () => {
  const insights = afterTasting(times(2, [5]));
  expect(insights).toMatchObject({ tagged: 0, unplaced: 0, best: null });
  expect(insights.categories.flatMap(({ matches }) => matches)).toEqual([]);
});

test('the strongest match comes first, and ties go by name', () => {
  const { categories } = afterTasting(
    [[4, 'Cocoa', 'Coffee']],
    [
      anItem({ name: 'No. 10', flavorTags: ['Cocoa', 'Coffee', 'Hay', 'Honey'] }),
      anItem({ name: 'No. 2', flavorTags: ['Caramel', 'Hay'] }),
      anItem({ name: 'Alma', flavorTags: ['Cocoa', 'Hay', 'Honey'] }),
    ],
  );
  expect(names(categories[0].matches)).toEqual(['Tasted', 'No. 2', 'No. 10', 'Alma']);
});

test('a tagged item that reaches no category is counted', () => {
  const spread = [null, 'Cocoa', 'Pepper', 'Cedar', 'Cream'];
  expect(afterTasting([spread], [anItem()])).toMatchObject({ tagged: 1, unplaced: 1 });
});

describe('the best-rated category', () => {
  test('needs two rated tastings, and one tasting counts once', () => {
    const once = [5, 'Cocoa', 'Coffee'];
    expect(afterTasting([once, [null, 'Cocoa']]).best).toBeNull();
    expect(afterTasting([once, [4, 'Caramel']]).best.average).toBe(4.5);
  });

  test("goes by the tasting's own tags, not the item's", () => {
    const item = anItem({ flavorTags: ['Cocoa'] });
    const tastings = [5, 5].map(rating => aTasting({ itemId: item.id, rating }));
    expect(findInsights(byId([item]), byItem(tastings)).best).toBeNull();
  });

  test('in a tie is the one with more ratings, then the first', () => {
    const tied = times(2, [4, 'Pepper', 'Citrus']);
    expect(afterTasting(tied).best.category.label).toBe('Pepper & spice');
    expect(afterTasting([...tied, [4, 'Floral']]).best.category.label).toBe('Bright');
  });

  test('gives Try next its Aging and Opened items that are on hand', () => {
    const others = [
      { name: 'Opened', stage: 'Opened' },
      { name: 'Finished', stage: 'Finished' },
      { name: 'Empty', quantity: 0 },
      { name: 'Peppery', flavorTags: ['Pepper'] },
    ].map(fields => anItem({ flavorTags: ['Coffee'], ...fields }));
    const { best } = afterTasting(times(2, [5, 'Cocoa']), others);
    expect(names(best.tryNext)).toEqual(['Opened', 'Tasted']);
  });
});
