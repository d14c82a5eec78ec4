import { oncePer, oncePerValue } from '../../collections';
import type { Item } from '../records/item';
import { fold, withoutPunctuation } from './fold';

/** Folded text, one field a line. */
export interface Searchable {
  whole: string;
  words: string;
}

export function searchable(text: string): Searchable {
  const whole = fold(text);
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

// Many items share a brand, factory or country, so each of these is folded once.
const sharedText = oncePerValue(value => searchable(String(value ?? '')));

const itemText = oncePer((item: Item): Searchable => {
  const shared = [item.brand, item.line, item.factory, item.country, item.productionYear];
  const fields = [searchable(item.name), ...shared.map(sharedText)];
  const lines = (kind: keyof Searchable): string => fields.map(field => field[kind]).join('\n');
  return { whole: lines('whole'), words: lines('words') };
});

export function searchItems(items: readonly Item[], query: string): readonly Item[] {
  if (query.trim() === '') return items;
  const matches = matcher(query);
  return items.filter(item => matches(itemText(item)));
}
