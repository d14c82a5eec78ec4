import { stepQuantity } from '../../shared/domain/itemChanges';
import type { Draft, Stage, TastingFields, TastingInput } from '../../shared/domain/records';
import { storableText } from '../../shared/domain/text';
import { findTasting } from './state';
import { offerAfter, onItem, type Rule, type Writer } from './writer';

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

export function tastingCommands({ write, writeHistory }: Writer): TastingCommands {
  return {
    async addTasting({ id, itemId }, fields, takeOne) {
      const rule = onItem(itemId, (item, stamp) => [
        {
          kind: 'addTastings',
          tastings: [{ ...fields, id, itemId, entryOrder: stamp.entryOrder, createdAt: stamp.now }],
        },
        { kind: 'deleteDraft', id },
        ...(takeOne ? stepQuantity(item, -1, stamp) : []),
      ]);
      return offerAfter(await writeHistory(rule), itemId, true);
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

    async keepDraft(form, input) {
      const notes = storableText(input.notes.slice(0, MAX_DRAFT_NOTES));
      const rule: Rule = (_, { now }) => [
        { kind: 'putDraft', draft: { ...input, ...form, notes, updatedAt: now } },
      ];
      await write(rule);
    },

    async discardDraft(id) {
      await write(({ drafts }) => (drafts.has(id) ? [{ kind: 'deleteDraft', id }] : []));
    },
  };
}
