import { addToGroup, compare, fromKeys, groupBy, oncePer } from '../../../shared/collections';
import type { Day } from '../../../shared/domain/days';
import type { NewItem } from '../../../shared/domain/items/itemChanges';
import type { ItemFields } from '../../../shared/domain/records/item';
import { fold } from '../../../shared/domain/text/fold';

/** These identify an item. */
export const IDENTITY = [
  'name',
  'brand',
  'line',
  'vitola',
  'productionYear',
  'purchaseDate',
] as const;

type Identity = Pick<ItemFields, (typeof IDENTITY)[number]>;

/** Each of the six without its case and accents. A blank is an empty string. */
const foldedIdentity = oncePer((item: Identity) =>
  fromKeys(IDENTITY, field => fold(String(item[field] ?? ''))),
);

export function identityKey(
  item: Identity,
  fields: readonly (keyof Identity)[] = IDENTITY,
): string {
  return fields.map(field => foldedIdentity(item)[field]).join('\n');
}

/** Finds the items that a tasting's row could mean. */
export interface ItemFinder {
  add(item: NewItem): void;
  /** The likeliest first. */
  candidates(named: Identity, tastedOn: Day): NewItem[];
}

/** `inFile` are those of the six that the file has a column for. */
export function createItemFinder(
  items: Iterable<NewItem>,
  inFile: readonly (keyof Identity)[],
): ItemFinder {
  const [byKey, byName] = [new Map<string, NewItem[]>(), new Map<string, NewItem[]>()];

  function add(item: NewItem): void {
    addToGroup(byKey, identityKey(item, inFile), item);
    addToGroup(byName, foldedIdentity(item).name, item);
  }
  for (const item of items) add(item);

  function matches(named: Identity): NewItem[] {
    const equal = byKey.get(identityKey(named, inFile)) ?? [];
    const toTheLetter = equal.filter(item => inFile.every(field => item[field] === named[field]));
    if (equal.length > 0) return toTheLetter.length > 0 ? toTheLetter : equal;
    const wanted = foldedIdentity(named);
    return (byName.get(wanted.name) ?? []).filter(item => {
      const own = foldedIdentity(item);
      return IDENTITY.every(field => !own[field] || !wanted[field] || own[field] === wanted[field]);
    });
  }

  return {
    add,
    candidates(named, tastedOn) {
      const all = [...matches(named)].sort((a, b) =>
        compare(a.purchaseDate ?? '', b.purchaseDate ?? ''),
      );
      const bought = all.filter(
        ({ purchaseDate }) => purchaseDate !== null && purchaseDate <= tastedOn,
      );
      const last = bought.find(
        item => item.purchaseDate === bought[bought.length - 1].purchaseDate,
      );
      return last ? [last, ...all.filter(item => item !== last)] : all;
    },
  };
}

/** Counts keys, and answers for each one asked whether there is another of it left to pair with. */
export function createPairing(keys: readonly string[]): (key: string) => boolean {
  const left = groupBy(keys, key => key);
  return key => left.get(key)?.pop() !== undefined;
}
