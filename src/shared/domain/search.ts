import { oncePer } from '../collections';
import type { Item } from './records';
import { fold, withoutPunctuation } from './text';

/** Folded text, one field a line. */
export interface Searchable {
  whole: string;
  words: string;
}

export function searchable(fields: readonly (string | number | null)[]): Searchable {
  const whole = fields.map(field => fold(String(field ?? ''))).join('\n');
  return { whole, words: withoutPunctuation(whole) };
}

function wordMatcher(word: string): (text: Searchable) => boolean {
  const letters = withoutPunctuation(word);
  if (letters === '') return text => text.whole.includes(word);
  // "h.upmann" and "no2" run on over a space, but only from the start of a word.
  const runOn = new RegExp(`(^|\\s)${[...letters].join(' ?')}`);
  return ({ words }) =>
    words.includes(letters) || (words.length > letters.length && runOn.test(words));
}

/** Every typed word must match, in any order and any field. */
export function matcher(query: string): (text: Searchable) => boolean {
  const words = fold(query).split(' ').map(wordMatcher);
  return text => words.every(matches => matches(text));
}

const itemText = oncePer((item: Item) =>
  searchable([item.name, item.brand, item.line, item.factory, item.country, item.productionYear]),
);

export function searchItems(items: readonly Item[], query: string): readonly Item[] {
  if (query.trim() === '') return items;
  const matches = matcher(query);
  return items.filter(item => matches(itemText(item)));
}
