import { stepQuantity } from '../../shared/domain/items/itemChanges';
import { inTagOrder } from '../../shared/domain/records/flavors';
import type {
  Draft,
  Stage,
  TastingFields,
  TastingInput,
} from '../../shared/domain/records/records';
import { storableText } from '../../shared/domain/text/clean';
import { findTasting } from './state';
import { isRepeat, offerAfter, onItem, type Rule, type Writer } from './writer';

/** Which form is writing, for which item, and which tasting it edits. */
export type FormIdentity = Pick<Draft, 'id' | 'itemId' | 'tastingId'>;

/** Saving removes the form's draft in the same transaction. */
export interface TastingCommands {
  /** Answers with the stages to offer. */
  addTasting(form: FormIdentity, fields: TastingFields, takeOne: boolean): Promise<Stage[]>;
  editTasting(form: FormIdentity, fields: Partial<TastingFields>): Promise<void>;
  deleteTasting(itemId: string, id: string): Promise<void>;
  keepDraft(form: FormIdentity, input: TastingInput): Promise<void>;
  discardDraft(id: string): Promise<void>;
}

/** Android cannot read back a row over 2 MB, so one huge paste could lock the journal. */
const MAX_DRAFT_NOTES = 100_000;

/** A draft passes no schema, so this gives it the shape in which storage hands it back. */
function storable(input: TastingInput): TastingInput {
  const notes = storableText(input.notes.slice(0, MAX_DRAFT_NOTES));
  return { ...input, notes, flavorTags: inTagOrder(input.flavorTags) };
}

export function tastingCommands({ write, writeHistory }: Writer): TastingCommands {
  return {
    async addTasting({ id, itemId }, fields, takeOne) {
      const rule = onItem(itemId, (item, stamp, state) => {
        if (isRepeat(findTasting(state, itemId, id), fields)) return [];
        const { entryOrder, now: createdAt } = stamp;
        return [
          { kind: 'addTastings', tastings: [{ ...fields, id, itemId, entryOrder, createdAt }] },
          { kind: 'deleteDraft', id },
          ...(takeOne ? stepQuantity(item, -1, stamp) : []),
        ];
      });
      const written = await writeHistory(rule);
      const tasted = written.after.tastings !== written.before.tastings;
      return offerAfter(written, itemId, tasted);
    },

    async editTasting({ id, itemId, tastingId }, fields) {
      await writeHistory(state => {
        const tasting = findTasting(state, itemId, tastingId);
        if (!tasting) throw new Error('The tasting no longer exists');
        return [
          { kind: 'deleteDraft', id },
          { kind: 'updateTasting', tasting: { ...tasting, ...fields } },
        ];
      });
    },

    async deleteTasting(itemId, id) {
      await writeHistory(() => [{ kind: 'deleteTasting', id, itemId }]);
    },

    async keepDraft({ id, itemId, tastingId }, input) {
      const draft = { ...storable(input), id, itemId, tastingId };
      // Once a tasting has taken the form's id, a draft under that id could never be saved.
      const rule: Rule = (state, { now }) =>
        findTasting(state, itemId, id)
          ? []
          : [{ kind: 'putDraft', draft: { ...draft, updatedAt: now } }];
      await write(rule);
    },

    async discardDraft(id) {
      await write(({ drafts }) => (drafts.has(id) ? [{ kind: 'deleteDraft', id }] : []));
    },
  };
}
