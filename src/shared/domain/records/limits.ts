import * as v from 'valibot';
import { FIRST_DAY, FIRST_YEAR, isDay, type Day } from '../days';
import { codePoints } from '../text/clean';
import { formatCount } from '../text/format';
import { FLAVOR_TAGS, inTagOrder, type FlavorTag } from './flavors';

// What a stored value may be, on any day. These only check: cleaning typed text is the forms' job.
// They must never grow stricter, or what an earlier release stored would count as damage.

const MAX_TEXT = 80;
export const MAX_NOTES = 2000;
export const MAX_QUANTITY = 999;
export const MAX_RATING = 5;
export const MAX_ENTRY_ORDER = 2e9;
export const ONE_DECIMAL = 'Use at most one decimal place';

export const STRENGTHS = ['Mild', 'MildMedium', 'Medium'] as const;
export type Strength = (typeof STRENGTHS)[number];

export const anyText = v.string('Use text');
export const yesOrNo = v.boolean('Use true or false');

function textUpTo(limit: number): v.GenericSchema<string> {
  // An editor may have split accents from their letters, which must not put a text over.
  const lengthOf = (text: string): number => codePoints(text.normalize('NFC').trim());
  return v.pipe(
    anyText,
    v.check(
      text => text.length <= limit || lengthOf(text) <= limit,
      ({ input }) =>
        `Too long: ${formatCount(lengthOf(input))} of ${formatCount(limit)} characters`,
    ),
  );
}

export function wholeNumber(min: number, max: number, message?: string): v.GenericSchema<number> {
  return v.custom<number>(
    value => Number.isInteger(value) && Number(value) >= min && Number(value) <= max,
    message ?? `Use a whole number from ${min} to ${max}`,
  );
}

export function oneOf<T extends string | number>(options: readonly T[]): v.GenericSchema<T> {
  return v.picklist(options, `Use one of ${options.join(', ')}`);
}

export const optionalText = v.nullable(textUpTo(MAX_TEXT));
export const optionalNotes = v.nullable(textUpTo(MAX_NOTES));
export const optionalStrength = v.nullable(oneOf(STRENGTHS));

export const nameText = v.pipe(
  textUpTo(MAX_TEXT),
  v.check(text => text.trim() !== '', 'Enter a name'),
);

export const tagList = v.array(
  v.picklist(FLAVOR_TAGS, 'Use one of the 20 flavor tags'),
  'Use a list of flavor tags',
);

/** A list of tags in any order, as the set that a record holds. */
export const orderedTags = v.pipe(tagList, v.transform<FlavorTag[], FlavorTag[]>(inTagOrder));

const PERCENT_RANGE = 'Use a number from 0 to 100';
export const humidityPercent = v.pipe(
  v.number(PERCENT_RANGE),
  v.check(pct => pct >= 0 && pct <= 100, PERCENT_RANGE),
  v.check(pct => Math.round(pct * 10) / 10 === pct, ONE_DECIMAL),
);

export const calendarDay = v.pipe(
  v.custom<Day>(
    value => typeof value === 'string' && isDay(value),
    ({ input }) => (input ? 'Use a real date, as YYYY-MM-DD' : 'Choose a date'),
  ),
  v.check(day => day >= FIRST_DAY, `Use a date from ${FIRST_YEAR} on`),
);

export const A_REAL_TIME = 'Use a time such as 2026-11-14T20:30:00Z';
/** Within the years that a backup can write, 0 to 9999. */
export const instantValue = wholeNumber(-62_167_219_200_000, 253_402_300_799_999, A_REAL_TIME);

export const recordId = v.custom<string>(
  value => typeof value === 'string' && /^[\w-]{1,64}$/.test(value),
  'Use 1 to 64 letters, digits, hyphens or underscores',
);
