import { oncePer, oncePerValue } from '../../collections';
import type { Item } from '../records/item';
import { hasAll, searchText, searchWords } from '../text/search';
import { fieldsThatAre } from './itemFields';

// Many items share a brand, factory or country, so each of these is folded once.
const sharedText = oncePerValue(searchText);

const SEARCHED = fieldsThatAre('searched');

const itemText = oncePer((item: Item): string =>
  SEARCHED.map(field => {
    const text = String(item[field] ?? '');
    return field === 'name' || field === 'notes' ? searchText(text) : sharedText(text);
  }).join('\n'),
);

/** The items that have every typed word, in any field. Each list keeps the order given. */
export interface FoundItems {
  /** Those in which every word matches a whole word. */
  whole: readonly Item[];
  partial: readonly Item[];
}

export function searchItems(items: readonly Item[], query: string): FoundItems {
  const words = searchWords(query);
  if (words.length === 0) return { whole: items, partial: [] };
  const [whole, partial]: Item[][] = [[], []];
  for (const item of items) {
    const text = itemText(item);
    if (hasAll(text, words, 'anywhere'))
      (hasAll(text, words, 'whole') ? whole : partial).push(item);
  }
  return { whole, partial };
}
