import * as v from 'valibot';
import type { Day } from '../days';
import type { Draft, TastingInput } from '../records/drafts';
import { tastingFieldsSchema, type TastingFields } from '../records/entries';
import { anyText, orderedTags } from '../records/limits';
import { dayUpTo, formSchema, typedName, typedNotes, type FieldRules } from './typed';

export function tastingRules(today: Day): FieldRules<TastingFields> {
  const { rating, strength } = tastingFieldsSchema.entries;
  return { tastedOn: dayUpTo(today), rating, strength, flavorTags: orderedTags, notes: typedNotes };
}

/** The tasting form's starting values. Nothing that is not given is prefilled. */
export function tastingInput(
  from: Partial<TastingFields & Pick<Draft, 'name' | 'takeOne'>> & { tastedOn: Day },
): TastingInput {
  return {
    name: from.name ?? '',
    tastedOn: from.tastedOn,
    rating: from.rating ?? null,
    strength: from.strength ?? null,
    flavorTags: from.flavorTags ?? [],
    notes: from.notes ?? '',
    takeOne: from.takeOne ?? null,
  };
}

/** `needsName` is for a cigar that is not in the humidor. */
export function tastingForm(
  today: Day,
  edited?: TastingFields,
  { needsName } = { needsName: false },
): v.GenericSchema<unknown, TastingFields & { name: string }> {
  return formSchema<TastingFields & { name: string }>(
    { name: needsName ? typedName : anyText, ...tastingRules(today) },
    edited && { saved: { ...edited, name: '' }, shown: tastingInput(edited) },
  );
}
