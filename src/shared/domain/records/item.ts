import * as v from 'valibot';
import { keysOf } from '../../collections';
import { FIRST_YEAR } from '../days';
import {
  anyText,
  calendarDay,
  humidityPercent,
  instantValue,
  MAX_QUANTITY,
  nameText,
  oneOf,
  optionalNotes,
  optionalStrength,
  optionalText,
  recordId,
  tagList,
  wholeNumber,
} from './limits';

export const STAGES = ['Aging', 'Opened', 'Finished'] as const;
export type Stage = (typeof STAGES)[number];

/** A price is stored as it is shown, so it stays exact: its sign, if any, then two decimals. */
const priceText = v.pipe(
  anyText,
  v.regex(/^\D{0,5}(\d,\d{3},\d{3}|(\d{1,3},)?\d{1,3})\.\d\d$/, 'Use a price such as $1,250.00'),
);

/** What the collector enters for an item, in the order of the form. */
export const itemFieldsSchema = v.strictObject({
  name: nameText,
  brand: optionalText,
  line: optionalText,
  vitola: optionalText,
  factory: optionalText,
  country: optionalText,
  productionYear: v.nullable(wholeNumber(FIRST_YEAR, 9999)),
  wrapper: optionalText,
  binder: optionalText,
  quantity: wholeNumber(0, MAX_QUANTITY),
  /** Mirrors the item's latest reading. */
  humidityPct: v.nullable(humidityPercent),
  priceEach: v.nullable(priceText),
  location: optionalText,
  purchaseDate: v.nullable(calendarDay),
  stage: oneOf(STAGES),
  strength: optionalStrength,
  flavorTags: tagList,
  notes: optionalNotes,
});

export const itemSchema = v.strictObject({
  id: recordId,
  ...itemFieldsSchema.entries,
  stageChangedAt: instantValue,
  lastCheckedAt: v.nullable(instantValue),
  createdAt: instantValue,
  updatedAt: instantValue,
});

export type ItemFields = v.InferOutput<typeof itemFieldsSchema>;
export type ItemField = keyof ItemFields;
export type Item = v.InferOutput<typeof itemSchema>;

export const ITEM_FIELD_NAMES = keysOf(itemFieldsSchema.entries);
