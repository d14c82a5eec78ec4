import { ORIGIN_FIELDS, type OriginField } from '../../../shared/domain/records/drafts';
import { itemsWith, knownValues, type KnownValue } from './suggestions';

export type KnownOrigin = Partial<Record<OriginField, { value: string; from: string }>>;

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
  for (const field of ORIGIN_FIELDS) {
    const values = knownValues(earlier, field);
    if (values.length === 1)
      origin[field] = { value: values[0].value, from: values[0].items[0].name };
  }
  return origin;
}
