import type { ById } from '../../shared/collections';
import { leaveRounds } from '../../shared/domain/humidity/readingChanges';
import { roundsOf } from '../../shared/domain/humidity/readings';
import * as rules from '../../shared/domain/items/itemChanges';
import { firstSpelling, locationsOf } from '../../shared/domain/items/locations';
import type { Item, ItemFields, Stage } from '../../shared/domain/records/item';
import { isRepeat, offerAfter, onItem, type Writer } from './writer';

/** Those that can empty or refill a box answer with the stages to offer. */
export interface ItemCommands {
  /** Removes the form's draft in the same transaction. */
  addItem(id: string, fields: ItemFields): Promise<void>;
  editItem(id: string, fields: Partial<ItemFields>): Promise<Stage[]>;
  moveItem(id: string, stage: Stage): Promise<void>;
  stepQuantity(id: string, step: number): Promise<Stage[]>;
  deleteItem(id: string): Promise<void>;
}

/** The fields, with their location spelled as the other items in it have it. */
function inKnownLocation<T extends Partial<ItemFields>>(
  fields: T,
  id: string,
  items: ById<Item>,
): T {
  if (!fields.location) return fields;
  const others = locationsOf([...items.values()].filter(item => item.id !== id));
  return { ...fields, location: firstSpelling(others, fields.location) };
}

export function itemCommands({ write, writeHistory }: Writer): ItemCommands {
  const writerFor = (fields: Partial<ItemFields>): typeof write =>
    typeof fields.humidityPct === 'number' ? writeHistory : write;

  return {
    async addItem(id, typed) {
      await writerFor(typed)(({ items, itemDraft }, stamp) => {
        const fields = inKnownLocation(typed, id, items);
        if (isRepeat(items.get(id), fields)) return [];
        const added = rules.addItems([{ ...fields, id }], stamp);
        return itemDraft?.id === id ? [...added, { kind: 'setItemDraft', itemDraft: null }] : added;
      });
    },
    async editItem(id, fields) {
      const rule = onItem(id, (item, stamp, { items }) =>
        rules.editItem(item, inKnownLocation(fields, id, items), stamp),
      );
      return offerAfter(await writerFor(fields)(rule), id);
    },
    async moveItem(id, stage) {
      await write(
        onItem(id, (item, stamp) => rules.editItem(item, { stage }, stamp)),
        { undo: () => ({ message: `Marked ${stage}` }) },
      );
    },
    async stepQuantity(id, step) {
      const rule = onItem(id, (item, stamp) => rules.stepQuantity(item, step, stamp));
      return offerAfter(await write(rule), id);
    },
    async deleteItem(id) {
      await writeHistory(
        ({ items, rounds }) =>
          items.has(id)
            ? [...leaveRounds(id, roundsOf(rounds, id)), { kind: 'deleteItems', ids: [id] }]
            : [],
        { undo: ({ before }) => ({ message: `Deleted ${before.items.get(id)?.name}` }) },
      );
    },
  };
}
