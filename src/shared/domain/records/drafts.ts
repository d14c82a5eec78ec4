import * as v from 'valibot';
import { fromKeys, keysOf, pick, type ById } from '../../collections';
import { storableText } from '../text/clean';
import type { TastingFields } from './entries';
import { itemFieldsSchema } from './item';
import {
  anyText,
  instantValue,
  oneOf,
  optionalStrength,
  recordId,
  tagList,
  yesOrNo,
} from './limits';

// A draft is a form as it stands, valid or not, so these schemas check types and no limits.

const CHOSEN_FIELDS = ['stage', 'strength', 'flavorTags'] as const;
export const TYPED_FIELDS = keysOf(v.omit(itemFieldsSchema, CHOSEN_FIELDS).entries);
export type TypedField = (typeof TYPED_FIELDS)[number];

/** The fields that the app can fill in from an item's brand and line. */
export const ORIGIN_FIELDS = ['factory', 'country'] as const;
export type OriginField = (typeof ORIGIN_FIELDS)[number];

const itemInputSchema = v.strictObject({
  ...fromKeys(TYPED_FIELDS, () => anyText),
  ...pick(itemFieldsSchema.entries, CHOSEN_FIELDS),
});

export const itemDraftSchema = v.strictObject({
  /** The id of the form that wrote it, which the item then takes. */
  id: recordId,
  /** Partial, so that a draft from before a field was added needs no migration. */
  input: v.partial(itemInputSchema),
  /** The item that "Add another like this" copied. */
  likeId: v.nullable(recordId),
  /** The origin fields that the collector has typed in or cleared. */
  ownOrigin: v.array(oneOf(ORIGIN_FIELDS), 'Use a list'),
  updatedAt: instantValue,
});

const tastingInputSchema = v.strictObject({
  /** Used only for a cigar that is not in the humidor. */
  name: anyText,
  tastedOn: anyText,
  rating: v.nullable(v.number('Use a number')),
  strength: optionalStrength,
  flavorTags: tagList,
  notes: anyText,
  /** Null until the collector touches the switch. */
  takeOne: v.nullable(yesOrNo),
} satisfies Record<keyof TastingFields | 'name' | 'takeOne', v.GenericSchema>);

export const draftSchema = v.strictObject({
  /** The id of the form that wrote it, which a new tasting then takes. */
  id: recordId,
  /** Null for a cigar that is not in the humidor. */
  itemId: v.nullable(recordId),
  /** The tasting being edited, or null for a new one. */
  tastingId: v.nullable(recordId),
  ...tastingInputSchema.entries,
  updatedAt: instantValue,
});

export type ItemInput = v.InferOutput<typeof itemInputSchema>;
export type ItemDraft = v.InferOutput<typeof itemDraftSchema>;
export type TastingInput = v.InferOutput<typeof tastingInputSchema>;
export type Draft = v.InferOutput<typeof draftSchema>;
/** Which tasting form is writing, for which item, and which tasting it edits. */
export type FormIdentity = Pick<Draft, 'id' | 'itemId' | 'tastingId'>;

// Android cannot read back a row over 2 MB, so one huge paste could lock the journal.
const MAX_DRAFT_NOTES = 100_000;
const MAX_DRAFT_LINE = 2000;

/** A form's values, with as much of each text as a draft can hold. */
export function draftable<T extends object>(input: T): T {
  return fromKeys(keysOf(input), field => {
    const value = input[field];
    const most = field === 'notes' ? MAX_DRAFT_NOTES : MAX_DRAFT_LINE;
    return typeof value === 'string' ? storableText(value.slice(0, most)) : value;
  }) as T;
}

/** The drafts of one tasting form, newest first. Only release 1.0.0 could leave more than one. */
export function draftsOf(
  drafts: ById<Draft>,
  { itemId, tastingId }: Omit<FormIdentity, 'id'>,
): Draft[] {
  return newestDraftFirst(drafts).filter(
    draft => draft.itemId === itemId && draft.tastingId === tastingId,
  );
}

export function newestDraftFirst(drafts: ById<Draft>): Draft[] {
  return [...drafts.values()].sort((a, b) => b.updatedAt - a.updatedAt);
}
