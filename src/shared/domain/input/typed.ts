import * as v from 'valibot';
import { fromKeys, keysOf } from '../../collections';
import type { Day } from '../days';
import { calendarDay, nameText, ONE_DECIMAL, optionalNotes, optionalText } from '../records/limits';
import { cleanLine, cleanText, plainDigits } from '../text/clean';

// The steps from what people type to the values that the records' limits then check.

/** A schema for each field, from its value in the form to its value in the record. */
export type FieldRules<Fields> = {
  [Field in keyof Fields]: v.GenericSchema<unknown, Fields[Field]>;
};

export const typedLine = v.pipe(v.string(), v.transform(cleanLine), optionalText);
export const typedNotes = v.pipe(v.string(), v.transform(cleanText), optionalNotes);
export const typedName = v.pipe(
  v.string(),
  v.transform(text => cleanLine(text) ?? ''),
  nameText,
);

/** A number or date in the digits and marks of a plain keyboard, whichever one typed it. */
export function plainFigures(text: string): string {
  return plainDigits((cleanLine(text) ?? '').normalize('NFKC'))
    .replace(/٫/g, '.')
    .replace(/٬/g, ' ')
    .replace(/٪/g, '%');
}

export const typedFigures = v.pipe(v.string(), v.transform(plainFigures));

/** Blank is not set. Anything else outside the pattern is NaN, which every limit refuses. */
function numberLike(pattern: RegExp): (text: string) => number | null {
  return text => {
    if (text === '') return null;
    return pattern.test(text) ? parseFloat(text) : NaN;
  };
}

export const typedWhole = v.pipe(typedFigures, v.transform(numberLike(/^\d+$/)));

export const typedPercent = v.pipe(
  typedFigures,
  v.transform(text => text.replace(',', '.')),
  v.check(text => !/^\d*\.\d{2,} ?%?$/.test(text), ONE_DECIMAL),
  v.transform(numberLike(/^(\d+(\.\d?)?|\.\d) ?%?$/)),
);

/** For a number that may not be left blank: NaN fails its limit, whose message gives the range. */
export const blankIsRefused = v.transform((value: number | null): number => value ?? NaN);

export function dayUpTo(today: Day): v.GenericSchema<Day> {
  return v.pipe(
    calendarDay,
    v.check(day => day <= today, "The date can't be in the future"),
  );
}

/**
 * A form's schema. In an edit, a field that still reads as it was shown keeps its stored value
 * unchecked. So neither a newer rule for text nor a flight west can block the edit of another field.
 */
export function formSchema<Fields extends object>(
  rules: FieldRules<Fields>,
  edit?: { saved: Fields; shown: Record<keyof Fields, unknown> },
): v.GenericSchema<unknown, Fields> {
  const entries = fromKeys(keysOf(rules), field =>
    v.lazy(typed =>
      edit && typed === edit.shown[field]
        ? v.pipe(
            v.unknown(),
            v.transform(() => edit.saved[field]),
          )
        : rules[field],
    ),
  );
  return v.object(entries) as v.GenericSchema as v.GenericSchema<unknown, Fields>;
}
