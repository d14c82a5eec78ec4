import { differs, fromKeys, pick } from '../../collections';
import { ITEM_FIELD_NAMES, type Item, type ItemField, type ItemFields } from '../records/item';

interface FieldTraits<Value> {
  /** Its name on screens, in messages and in spreadsheets. */
  label: string;
  /** Its value in a new item. */
  blank: Value;
  /** Whether "Add another like this" copies it. */
  copied: boolean;
  /** Whether Inventory's search looks in it. */
  searched: boolean;
}

export const ITEM_FIELDS: { [Field in ItemField]: FieldTraits<ItemFields[Field]> } = {
  name: { label: 'Name', blank: '', copied: true, searched: true },
  brand: { label: 'Brand', blank: null, copied: true, searched: true },
  line: { label: 'Line', blank: null, copied: true, searched: true },
  vitola: { label: 'Vitola', blank: null, copied: true, searched: true },
  factory: { label: 'Factory', blank: null, copied: true, searched: true },
  country: { label: 'Country', blank: null, copied: true, searched: true },
  productionYear: { label: 'Production year', blank: null, copied: false, searched: true },
  wrapper: { label: 'Wrapper', blank: null, copied: true, searched: true },
  binder: { label: 'Binder', blank: null, copied: true, searched: true },
  quantity: { label: 'Quantity', blank: 1, copied: false, searched: false },
  humidityPct: { label: 'Humidity %', blank: null, copied: false, searched: false },
  priceEach: { label: 'Price each', blank: null, copied: false, searched: false },
  location: { label: 'Location', blank: null, copied: true, searched: true },
  purchaseDate: { label: 'Purchase date', blank: null, copied: false, searched: false },
  stage: { label: 'Stage', blank: 'Aging', copied: false, searched: false },
  strength: { label: 'Strength', blank: null, copied: true, searched: false },
  flavorTags: { label: 'Flavor tags', blank: [], copied: true, searched: true },
  notes: { label: 'Notes', blank: null, copied: false, searched: true },
};

export const BLANK_ITEM = fromKeys(ITEM_FIELD_NAMES, name => ITEM_FIELDS[name].blank) as ItemFields;

/** How a cigar that was tasted but never owned is stored. */
export const NOT_IN_HUMIDOR = { stage: 'Finished', quantity: 0 } as const;

export function fieldsThatAre(trait: 'copied' | 'searched'): ItemField[] {
  return ITEM_FIELD_NAMES.filter(name => ITEM_FIELDS[name][trait]);
}

/** What another box of the same cigar starts with. */
export function sameCigar(item: ItemFields): Partial<ItemFields> {
  return pick(item, fieldsThatAre('copied'));
}

/** Whether two versions of an item differ by no more than a tap on the stepper changes. */
export function sameButForCount(a: Item | undefined, b: Item): boolean {
  return a === b || (!!a && !differs(a, { ...b, quantity: a.quantity, updatedAt: a.updatedAt }));
}
