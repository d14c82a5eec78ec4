import * as z from 'zod';
import { FIRST_DAY, FIRST_YEAR } from '../days';
import { cleanText, codePoints } from '../text/clean';
import { formatCount } from '../text/format';
import { FLAVOR_TAGS, inTagOrder } from './flavors';
import { STAGES, STRENGTHS } from './records';

// What a stored record may hold, whatever day it is. The forms and restore both build on these.

const MAX_TEXT = 80;
export const MAX_NOTES = 2000;
export const MAX_QUANTITY = 999;
export const MAX_RATING = 5;
export const ONE_DECIMAL = 'Use at most one decimal place';

function text(limit: number): z.ZodType<string | null, string> {
  return z
    .string('Use text')
    .transform(cleanText)
    .refine(value => value === null || codePoints(value) <= limit, {
      error: ({ input }) =>
        `Too long: ${formatCount(codePoints(String(input)))} of ${formatCount(limit)} characters`,
    });
}

function wholeNumber(min: number, max: number, message?: string): z.ZodNumber {
  const error = message ?? `Use a whole number from ${min} to ${max}`;
  return z.number(error).int(error).min(min, error).max(max, error);
}

export function year(message?: string): z.ZodNumber {
  return wholeNumber(FIRST_YEAR, 9999, message);
}

const HUMIDITY_RANGE = 'Use a number from 0 to 100';
export const humidity = z
  .number(HUMIDITY_RANGE)
  .min(0, HUMIDITY_RANGE)
  .max(100, HUMIDITY_RANGE)
  .refine(pct => Math.round(pct * 10) / 10 === pct, ONE_DECIMAL);

export const day = z.iso
  .date({ error: ({ input }) => (input ? 'Use a real date, as YYYY-MM-DD' : 'Choose a date') })
  .refine(value => value >= FIRST_DAY, `Use a date from ${FIRST_YEAR} on`);

const shortText = text(MAX_TEXT).nullable();
const strength = z.enum(STRENGTHS, `Use one of ${STRENGTHS.join(', ')}`).nullable();
const flavorTags = z
  .array(z.enum(FLAVOR_TAGS, 'Use one of the 20 flavor tags'), 'Use a list of flavor tags')
  .transform(inTagOrder);

export const itemLimits = z.object({
  name: text(MAX_TEXT).pipe(z.string('Enter a name')),
  brand: shortText,
  line: shortText,
  factory: shortText,
  country: shortText,
  productionYear: year().nullable(),
  wrapper: shortText,
  binder: shortText,
  quantity: wholeNumber(0, MAX_QUANTITY),
  purchaseDate: day.nullable(),
  stage: z.enum(STAGES, `Use one of ${STAGES.join(', ')}`),
  strength,
  flavorTags,
});

export const tastingLimits = z.object({
  tastedOn: day,
  strength,
  flavorTags,
  rating: wholeNumber(1, MAX_RATING).nullable(),
  notes: text(MAX_NOTES).nullable(),
});
