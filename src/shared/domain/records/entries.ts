import * as v from 'valibot';
import { compare } from '../../collections';
import { formatCount } from '../text/format';
import {
  calendarDay,
  humidityPercent,
  instantValue,
  MAX_ENTRY_ORDER,
  MAX_RATING,
  optionalNotes,
  optionalStrength,
  optionalText,
  recordId,
  tagList,
  wholeNumber,
  yesOrNo,
} from './limits';

// The lines of the journal's history: readings, rounds and tastings.

const entrySchema = v.strictObject({
  id: recordId,
  /** Rises with each entry, whatever the clock says. */
  entryOrder: wholeNumber(
    1,
    MAX_ENTRY_ORDER,
    `Use a whole number from 1 to ${formatCount(MAX_ENTRY_ORDER)}`,
  ),
});

const measured = { ...entrySchema.entries, pct: humidityPercent, recordedAt: instantValue };

export const readingSchema = v.strictObject({ ...measured, itemId: recordId });

/** One reading for many items. */
export const roundSchema = v.strictObject({
  ...measured,
  /** Null for Everywhere. */
  location: optionalText,
  /** The items that it reached, sorted. */
  itemIds: v.pipe(v.array(recordId, 'Use a list of ids'), v.nonEmpty('Name at least one item')),
});

/** What the collector enters for a tasting. */
export const tastingFieldsSchema = v.strictObject({
  tastedOn: calendarDay,
  rating: v.nullable(wholeNumber(1, MAX_RATING)),
  strength: optionalStrength,
  flavorTags: tagList,
  notes: optionalNotes,
});

export const tastingSchema = v.strictObject({
  ...entrySchema.entries,
  itemId: recordId,
  ...tastingFieldsSchema.entries,
  /** Whether saving it took a cigar from the item's count. */
  tookOne: yesOrNo,
  createdAt: instantValue,
});

export type Entry = v.InferOutput<typeof entrySchema>;
/** An entry that belongs to a single item. */
export type ItemEntry = Entry & { itemId: string };
export type Reading = v.InferOutput<typeof readingSchema>;
export type Round = v.InferOutput<typeof roundSchema>;
export type TastingFields = v.InferOutput<typeof tastingFieldsSchema>;
export type Tasting = v.InferOutput<typeof tastingSchema>;

export const BLANK_TASTING: Omit<TastingFields, 'tastedOn'> = {
  rating: null,
  strength: null,
  flavorTags: [],
  notes: null,
};

export const TASTING_LABELS: Record<keyof TastingFields, string> = {
  tastedOn: 'Date',
  rating: 'Rating',
  strength: 'Strength',
  flavorTags: 'Flavor tags',
  notes: 'Notes',
};

export function firstEnteredFirst(a: Entry, b: Entry): number {
  return a.entryOrder - b.entryOrder;
}

export function lastEnteredFirst(a: Entry, b: Entry): number {
  return b.entryOrder - a.entryOrder;
}

export function newestTastingFirst(a: Tasting, b: Tasting): number {
  return compare(b.tastedOn, a.tastedOn) || lastEnteredFirst(a, b);
}
