import { compare, groupBy } from '../../../shared/collections';
import type { TypedField } from '../../../shared/domain/records/drafts';
import type { Item } from '../../../shared/domain/records/item';
import { spellingKey } from '../../../shared/domain/text/fold';
import { hasAll, searchText, searchWords } from '../../../shared/domain/text/search';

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
  text: string;
  items: Item[];
}

/** The values that these items have for a field, most used first, then any unused `extras`. */
export function knownValues(
  items: Iterable<Item>,
  field: TypedField,
  extras: readonly string[] = [],
): KnownValue[] {
  const spellings = [...groupBy(items, item => String(item[field] ?? ''))]
    .filter(([value]) => value !== '')
    .sort(([a, withA], [b, withB]) => withB.length - withA.length || compare(a, b))
    .concat(extras.map(value => [value, []]));
  return Array.from(
    groupBy(spellings, ([value]) => spellingKey(value)),
    ([key, group]): KnownValue => {
      const [[value]] = group;
      return { value, key, text: searchText(value), items: group.flatMap(([, some]) => some) };
    },
  ).sort((a, b) => b.items.length - a.items.length);
}

/** For a line, the lines of `brand` come first. */
export function valuesToSuggest(
  items: Iterable<Item>,
  field: TypedField,
  brand = '',
): KnownValue[] {
  const known = knownValues(items, field, field === 'country' ? CIGAR_COUNTRIES : []);
  if (field !== 'line') return known;
  const ofBrand = new Set(itemsWith(knownValues(items, 'brand'), brand));
  const leads = (line: KnownValue): number => Number(line.items.some(item => ofBrand.has(item)));
  return known.sort((a, b) => leads(b) - leads(a));
}

/** The items that have this value, however it is spelled. */
export function itemsWith(known: readonly KnownValue[], typed: string): Item[] {
  const wanted = spellingKey(typed);
  return known.find(({ key }) => key === wanted)?.items ?? [];
}

/** Matches at the start of a word come first: one letter is inside nearly every value. */
export function suggest(known: readonly KnownValue[], typed: string): string[] {
  const words = searchWords(typed);
  const leads = ({ text }: KnownValue): number => Number(hasAll(text, words, 'atWordStart'));
  return known
    .filter(({ value, text }) => value !== typed.trim() && hasAll(text, words, 'anywhere'))
    .sort((a, b) => leads(b) - leads(a))
    .slice(0, MOST_SUGGESTIONS)
    .map(({ value }) => value);
}
