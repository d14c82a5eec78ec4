import { compare, oncePer, type ById } from '../../collections';
import type { Item } from '../records/item';
import type { Sort } from '../records/settings';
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

/** Purchases newest first, production years oldest first. Blanks go last, and ties by name. */
export function sortItems(items: ById<Item>, sort: Sort): readonly Item[] {
  const named = itemsByName(items);
  if (sort === 'name') return named;
  const direction = sort === 'purchaseDate' ? -1 : 1;
  return [...named].sort((first, second) => {
    const a = first[sort];
    const b = second[sort];
    if (a === null || b === null) return Number(a === null) - Number(b === null);
    return direction * compare(a, b);
  });
}
