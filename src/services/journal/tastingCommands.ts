import { idOf, valuesAt } from '../../shared/collections';
import { addItems, stepQuantity } from '../../shared/domain/items/itemChanges';
import { BLANK_ITEM, NOT_IN_HUMIDOR } from '../../shared/domain/items/itemFields';
import type { Change, EntryKey, Stamp } from '../../shared/domain/records/changes';
import { draftsOf, type Draft, type FormIdentity } from '../../shared/domain/records/drafts';
import type { Tasting, TastingFields } from '../../shared/domain/records/entries';
import type { Stage } from '../../shared/domain/records/item';
import { findTasting, type JournalState } from './state';
import { isRepeat, offerAfter, onItem, type Writer } from './writer';

/** Saving removes the form's draft in the same transaction. */
export interface TastingCommands {
  /** Resolves to the stages that the item should now be offered. */
  addTasting(form: EntryKey, fields: TastingFields, takeOne: boolean): Promise<Stage[]>;
  /** For a cigar that is not in the humidor, which becomes an item of this name. */
  addTastingWithItem(formId: string, name: string, fields: TastingFields): Promise<void>;
  editTasting(form: FormIdentity, fields: Partial<TastingFields>): Promise<void>;
  /** Resolves to the stages that the item should now be offered. */
  deleteTasting(itemId: string, id: string, putBack?: boolean): Promise<Stage[]>;
}

function dropDrafts(drafts: readonly Draft[]): Change[] {
  return drafts.length > 0 ? [{ kind: 'deleteDrafts', ids: drafts.map(idOf) }] : [];
}

function newTasting(
  tasting: Omit<Tasting, 'entryOrder' | 'createdAt'>,
  { drafts }: JournalState,
  stamp: Stamp,
): Change[] {
  return [
    { kind: 'addTastings', tastings: [{ ...stamp.newEntry(), ...tasting, createdAt: stamp.now }] },
    ...dropDrafts(valuesAt(drafts, [tasting.id])),
  ];
}

export function tastingCommands({ writeHistory }: Writer): TastingCommands {
  return {
    async addTasting({ id, itemId }, fields, takeOne) {
      const rule = onItem(itemId, (item, stamp, state) => {
        if (isRepeat(findTasting(state, itemId, id), fields)) return [];
        const taken = takeOne ? stepQuantity(item, -1, stamp) : [];
        const tasting = { ...fields, id, itemId, tookOne: taken.length > 0 };
        return [...newTasting(tasting, state, stamp), ...taken];
      });
      const written = await writeHistory(rule);
      const tasted = written.after.tastings !== written.before.tastings;
      return offerAfter(written, itemId, tasted);
    },

    async addTastingWithItem(id, name, fields) {
      // The item takes the form's id too, so that saving twice cannot make two.
      await writeHistory((state, stamp) =>
        isRepeat(findTasting(state, id, id), fields)
          ? []
          : [
              ...addItems([{ ...BLANK_ITEM, ...NOT_IN_HUMIDOR, id, name }], stamp),
              ...newTasting({ ...fields, id, itemId: id, tookOne: false }, state, stamp),
            ],
      );
    },

    async editTasting(form, fields) {
      await writeHistory(state => {
        const tasting = findTasting(state, form.itemId, form.tastingId);
        if (!tasting) throw new Error('The tasting no longer exists');
        // Every edit of it goes: one resumed later would overwrite this one.
        return [
          ...dropDrafts(draftsOf(state.drafts, form)),
          { kind: 'updateTasting', tasting: { ...tasting, ...fields } },
        ];
      });
    },

    async deleteTasting(itemId, id, putBack) {
      const rule = onItem(itemId, (item, stamp, state) =>
        findTasting(state, itemId, id)
          ? [
              { kind: 'deleteTastings', tastings: [{ id, itemId }] },
              ...(putBack ? stepQuantity(item, 1, stamp) : []),
            ]
          : [],
      );
      const message = putBack ? 'Deleted the tasting and put one back' : 'Deleted the tasting';
      return offerAfter(await writeHistory(rule, { undo: () => ({ message }) }), itemId);
    },
  };
}
