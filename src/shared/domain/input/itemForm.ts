import * as v from 'valibot';
import { fromKeys, pick } from '../../collections';
import { FIRST_YEAR, yearOf, type Day } from '../days';
import { BLANK_ITEM } from '../items/itemFields';
import { TYPED_FIELDS, type ItemInput } from '../records/drafts';
import { ITEM_FIELD_NAMES, itemFieldsSchema, type ItemFields } from '../records/item';
import { orderedTags, wholeNumber } from '../records/limits';
import { typedPrice } from './price';
import {
  blankIsRefused,
  dayUpTo,
  formSchema,
  typedFigures,
  typedLine,
  typedName,
  typedNotes,
  typedPercent,
  typedWhole,
  type FieldRules,
} from './typed';

export function itemRules(today: Day): FieldRules<ItemFields> {
  const stored = itemFieldsSchema.entries;
  const thisYear = yearOf(today);
  const year = wholeNumber(FIRST_YEAR, thisYear, `Use a year from ${FIRST_YEAR} to ${thisYear}`);
  return {
    name: typedName,
    brand: typedLine,
    line: typedLine,
    vitola: typedLine,
    factory: typedLine,
    country: typedLine,
    productionYear: v.pipe(typedWhole, v.nullable(year)),
    wrapper: typedLine,
    binder: typedLine,
    quantity: v.pipe(typedWhole, blankIsRefused, stored.quantity),
    humidityPct: v.pipe(typedPercent, stored.humidityPct),
    priceEach: typedPrice,
    location: typedLine,
    purchaseDate: v.pipe(
      typedFigures,
      v.transform(text => text || null),
      v.nullable(dayUpTo(today)),
    ),
    stage: stored.stage,
    strength: stored.strength,
    flavorTags: orderedTags,
    notes: typedNotes,
  };
}

/** The item form's starting values. What is not given is as for a new item. */
export function itemInput(given: Partial<ItemFields> = {}): ItemInput {
  const item = pick({ ...BLANK_ITEM, ...given }, ITEM_FIELD_NAMES);
  return { ...item, ...fromKeys(TYPED_FIELDS, field => String(item[field] ?? '')) };
}

export function itemForm(today: Day, saved?: ItemFields): v.GenericSchema<unknown, ItemFields> {
  return formSchema(itemRules(today), saved && { saved, shown: itemInput(saved) });
}
