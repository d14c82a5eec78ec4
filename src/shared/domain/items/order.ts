import { compare, oncePer, type ById } from '../../collections';
import type { Tasting } from '../records/entries';
import type { Item } from '../records/item';
import { entriesOf, type ByItem } from '../records/records';
import type { Sort } from '../records/settings';
import { averageRating } from '../tastings/ratings';
import { fold, withoutPunctuation } from '../text/fold';

const WORD_BREAK = /[-–—.,:/_]/g;

// Each number is led by its length, which puts No. 2 before No. 10. A key made once per item
// spares a collator call for each comparison, and sorts alike on every phone.
const nameKey = oncePer((item: Item) =>
  withoutPunctuation(
    fold(item.name)
      .replace(WORD_BREAK, ' ')
      .replace(
        /0*(\d+)/g,
        (_, digits: string) => ` ${String(digits.length).padStart(2, '0')}${digits}`,
      ),
  ),
);

export const itemsByName = oncePer((items: ById<Item>): readonly Item[] =>
  Array.from(items.values(), item => ({ item, key: nameKey(item) }))
    .sort(
      (a, b) =>
        compare(a.key, b.key) || compare(a.item.name, b.item.name) || compare(a.item.id, b.item.id),
    )
    .map(({ item }) => item),
);

/** Years go oldest first, purchases and ratings highest first. Blanks go last, and ties by name. */
export function sortItems(
  items: ById<Item>,
  sort: Sort,
  tastings: ByItem<Tasting>,
): readonly Item[] {
  const named = itemsByName(items);
  if (sort === 'name') return named;
  const direction = sort === 'productionYear' ? 1 : -1;
  return named
    .map(item => ({
      item,
      value: sort === 'rating' ? averageRating(entriesOf(tastings, item.id)) : item[sort],
    }))
    .sort(({ value: a }, { value: b }) =>
      a === null || b === null
        ? Number(a === null) - Number(b === null)
        : direction * compare(a, b),
    )
    .map(({ item }) => item);
}
