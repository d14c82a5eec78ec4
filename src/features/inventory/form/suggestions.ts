import { groupBy } from '../../../shared/collections';
import { compare } from '../../../shared/domain/items/order';
import type { Item } from '../../../shared/domain/records/records';
import { spellingKey } from '../../../shared/domain/text/fold';
import { matcher, searchable, type Searchable } from '../../../shared/domain/text/search';

export const SUGGESTED_FIELDS = [
  'brand',
  'line',
  'factory',
  'country',
  'wrapper',
  'binder',
] as const;
export type SuggestedField = (typeof SUGGESTED_FIELDS)[number];

const CIGAR_COUNTRIES = [
  'Nicaragua',
  'Dominican Republic',
  'Honduras',
  'Cuba',
  'Mexico',
  'Costa Rica',
  'United States',
  'Brazil',
  'Ecuador',
  'Peru',
  'Panama',
  'Jamaica',
  'Indonesia',
  'Philippines',
  'Italy',
];

const MOST_SUGGESTIONS = 6;

/** One value of a field, in its most used spelling, with the items that have it. */
export interface KnownValue {
  value: string;
  key: string;
  text: Searchable;
  items: Item[];
}

/** The values that these items have for a field, most used first, then any unused `extras`. */
export function knownValues(
  items: Iterable<Item>,
  field: SuggestedField,
  extras: readonly string[] = [],
): KnownValue[] {
  const spellings = [...groupBy(items, item => item[field] ?? '')]
    .filter(([value]) => value !== '')
    .sort(([a, withA], [b, withB]) => withB.length - withA.length || compare(a, b))
    .concat(extras.map(value => [value, []]));
  return Array.from(
    groupBy(spellings, ([value]) => spellingKey(value)),
    ([key, group]): KnownValue => {
      const [[value]] = group;
      return { value, key, text: searchable(value), items: group.flatMap(([, some]) => some) };
    },
  ).sort((a, b) => b.items.length - a.items.length);
}

export function valuesToSuggest(items: Iterable<Item>, field: SuggestedField): KnownValue[] {
  return knownValues(items, field, field === 'country' ? CIGAR_COUNTRIES : []);
}

/** Values with a word that begins as typed lead, or one letter would bring the same few each time. */
export function suggest(known: readonly KnownValue[], typed: string): string[] {
  const matches = matcher(typed);
  const [start] = searchable(typed).words.split(' ');
  const leads = ({ text }: KnownValue): number => Number(` ${text.words}`.includes(` ${start}`));
  return known
    .filter(({ value, text }) => value !== typed.trim() && matches(text))
    .sort((a, b) => leads(b) - leads(a))
    .slice(0, MOST_SUGGESTIONS)
    .map(({ value }) => value);
}
