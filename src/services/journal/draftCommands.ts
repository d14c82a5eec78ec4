import { tastingInput } from '../../shared/domain/input/tastingForm';
import {
  draftable,
  type FormIdentity,
  type ItemDraft,
  type TastingInput,
} from '../../shared/domain/records/drafts';
import { inTagOrder } from '../../shared/domain/records/flavors';
import { findTasting } from './state';
import type { Rule, Writer } from './writer';

export interface DraftCommands {
  keepDraft(form: FormIdentity, input: TastingInput): Promise<void>;
  keepItemDraft(draft: Omit<ItemDraft, 'updatedAt'>): Promise<void>;
  /** Discards the draft of a tasting or an item. */
  discardDraft(id: string, options?: { undoable: boolean }): Promise<void>;
}

export function draftCommands({ write }: Writer): DraftCommands {
  // Once a record has taken the form's id, a draft under that id could never be saved.
  return {
    async keepDraft({ id, itemId, tastingId }, input) {
      const typed = draftable(tastingInput({ ...input, flavorTags: inTagOrder(input.flavorTags) }));
      await write((state, { now: updatedAt }) =>
        findTasting(state, itemId ?? id, id)
          ? []
          : [{ kind: 'putDrafts', drafts: [{ ...typed, id, itemId, tastingId, updatedAt }] }],
      );
    },

    async keepItemDraft(draft) {
      const input = draftable(draft.input);
      await write(({ items }, { now: updatedAt }) =>
        items.has(draft.id)
          ? []
          : [{ kind: 'setItemDraft', itemDraft: { ...draft, input, updatedAt } }],
      );
    },

    async discardDraft(id, options) {
      const rule: Rule = ({ drafts, itemDraft }) => {
        if (itemDraft?.id === id) return [{ kind: 'setItemDraft', itemDraft: null }];
        return drafts.has(id) ? [{ kind: 'deleteDrafts', ids: [id] }] : [];
      };
      await write(rule, options?.undoable ? { undo: () => ({ message: 'Draft discarded' }) } : {});
    },
  };
}
