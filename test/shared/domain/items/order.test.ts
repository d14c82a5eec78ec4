import { sortItems } from '../../../../src/shared/domain/items/order';
import {
  lastEnteredFirst,
  newestTastingFirst,
} from '../../../../src/shared/domain/records/entries';
import { byId, byItem } from '../../../support/maps';
import { anItem, aReading, aTasting } from '../../../support/records';

function sorted(items, sort) {
  return sortItems(byId([...items].reverse()), sort);
}

test.each([
  [['No. 2', 'No.3', 'no 4', 'No. 10', 'No. 100']],
  [['Lot 0', 'Lot 007', 'Lot 8', 'Lot 10']],
  [['5x50', '5x54', '6x44', '1926', 'Alma']],
  [['alma', 'Épicure', 'Especial', '"Flor"', 'Ñandú', 'Oliva', 'Zino']],
  [['La Aroma', 'La Flor', 'Lancero']],
  [['Serie D', 'Serie D No. 4', 'Serie-E', 'Serie P']],
  [['H. Upmann 46', 'H.Upmann 50', 'Habana']],
  [['Nat', "Nat's Blend", 'Natural']],
])('names sort as %j', names => {
  const items = names.map(name => anItem({ name }));
  expect(sorted(items, 'name').map(item => item.name)).toEqual(names);
});

test.each([
  ['purchaseDate', '2025-01-02', '2024-12-31'],
  ['productionYear', 1999, 2019],
])('by %s, %p comes before %p, blanks go last, and ties go by name, then id', (sort, a, b) => {
  const items = [
    anItem({ name: 'Z', [sort]: a }),
    anItem({ name: 'No. 2', id: 'y', [sort]: b }),
    anItem({ name: 'No. 2', id: 'z', [sort]: b }),
    anItem({ name: 'No. 10', id: 'x', [sort]: b }),
    anItem({ name: 'A' }),
    anItem({ name: 'B' }),
  ];
  expect(sorted(items, sort)).toEqual(items);
});

test('tastings go by day, then the last entered first, whatever the clock said', () => {
  const first = aTasting({ tastedOn: '2025-05-02', createdAt: 3 });
  const second = aTasting({ tastedOn: '2025-05-02', createdAt: 2 });
  const backdated = aTasting({ tastedOn: '2025-05-01', createdAt: 4 });
  expect([backdated, first, second].sort(newestTastingFirst)).toEqual([second, first, backdated]);
});

test('the latest reading is the last entered, whatever the clock said', () => {
  const [first, second] = [aReading({ recordedAt: 2 }), aReading({ recordedAt: 1 })];
  expect([first, second].sort(lastEnteredFirst)).toEqual([second, first]);
});

test('by rating, the highest average comes first and the unrated last', () => {
  const items = ['Z', 'B', 'C', 'A'].map(name => anItem({ name, id: name }));
  const rated = [
    ['Z', 5],
    ['Z', 4],
    ['B', 4],
    ['C', 5],
    ['C', 3],
    ['A', null],
  ];
  const tastings = byItem(rated.map(([itemId, rating]) => aTasting({ itemId, rating })));
  expect(sortItems(byId(items.toReversed()), 'rating', tastings)).toEqual(items);
});
