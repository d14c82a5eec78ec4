import type { Item } from '../../../shared/domain/records/records';
import { spellingKey } from '../../../shared/domain/text/fold';
import { knownValues, type KnownValue } from './suggestions';

export const FILLED_FIELDS = ['factory', 'country'] as const;
export type FilledField = (typeof FILLED_FIELDS)[number];

export type KnownOrigin = Partial<Record<FilledField, { value: string; from: string }>>;

function itemsWith(known: readonly KnownValue[], typed: string): Item[] {
  const wanted = spellingKey(typed);
  return known.find(({ key }) => key === wanted)?.items ?? [];
}

/**
 * The factory and country on which all earlier items of this brand and line agree.
 * A brand alone tells nothing: many have their lines rolled in different countries.
 */
export function knownOrigin(
  brands: readonly KnownValue[],
  brand: string,
  line: string,
): KnownOrigin {
  const earlier = itemsWith(knownValues(itemsWith(brands, brand), 'line'), line);
  const origin: KnownOrigin = {};
  for (const field of FILLED_FIELDS) {
    const values = knownValues(earlier, field);
    if (values.length === 1)
      origin[field] = { value: values[0].value, from: values[0].items[0].name };
  }
  return origin;
}
