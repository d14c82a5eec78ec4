import { changedFields, fromKeys, oncePer, pick } from '../../../shared/collections';
import {
  ORIGIN_FIELDS,
  type ItemInput,
  type OriginField,
} from '../../../shared/domain/records/drafts';
import type { Item } from '../../../shared/domain/records/item';
import { spellingKey } from '../../../shared/domain/text/fold';
import { knownOrigin, type KnownOrigin } from './knownOrigin';
import { knownValues } from './suggestions';

type Maker = Pick<ItemInput, 'brand' | 'line'>;
type OriginValues = Partial<Record<OriginField, string>>;

/** The factory and country of a new item: which are the app's to supply, and what they should be. */
export interface OriginSupply {
  /** The fields that the collector has typed in or cleared, which the app leaves alone. */
  own(): OriginField[];
  /** What the app has supplied for this brand and line, and from which item. */
  supplied(maker: Maker): KnownOrigin;
  /** Told of the form's values after each change. Answers with the values to set. */
  follow(values: Maker & Required<OriginValues>): OriginValues;
}

const brandsOf = oncePer((items: readonly Item[]) => knownValues(items, 'brand'));

/** Equal for a brand and line that differ only in case, accents or spacing. */
function makerKey({ brand, line }: Pick<Item, 'brand' | 'line'>): string {
  return `${spellingKey(brand ?? '')}\n${spellingKey(line ?? '')}`;
}

/** The copied item's own origin while the brand and line are its own, and else what is known. */
function originFor(maker: Maker, earlier: readonly Item[], like: Item | undefined): KnownOrigin {
  if (like && makerKey(like) === makerKey(maker)) {
    return fromKeys(ORIGIN_FIELDS, field =>
      like[field] ? { value: like[field], from: like.name } : undefined,
    );
  }
  return maker.line === '' ? {} : knownOrigin(brandsOf(earlier), maker.brand, maker.line);
}

export function createOriginSupply(
  start: Maker & Required<OriginValues>,
  {
    earlier,
    like,
    ownOrigin,
  }: { earlier: readonly Item[]; like?: Item; ownOrigin: readonly OriginField[] },
): OriginSupply {
  const own = new Set(ownOrigin);
  const free = (): OriginField[] => ORIGIN_FIELDS.filter(field => !own.has(field));
  let last = { ...start };

  return {
    own: () => [...own],
    supplied: maker => pick(originFor(maker, earlier, like), free()),
    follow(values) {
      for (const field of ORIGIN_FIELDS) if (values[field] !== last[field]) own.add(field);
      const stale = makerKey(values) === makerKey(last) ? [] : free();
      const origin = stale.length > 0 ? originFor(values, earlier, like) : {};
      const toSet: OriginValues = changedFields<OriginValues>(
        values,
        fromKeys(stale, field => origin[field]?.value ?? ''),
      );
      last = { ...values, ...toSet };
      return toSet;
    },
  };
}
