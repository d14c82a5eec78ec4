import * as rules from '../../shared/domain/items/itemChanges';
import type { ItemFields, Stage } from '../../shared/domain/records/records';
import { entriesOf } from './state';
import { isRepeat, offerAfter, onItem, type Writer } from './writer';

/** Those that can empty a box answer with the stages to offer. */
export interface ItemCommands {
  addItem(id: string, fields: ItemFields): Promise<void>;
  editItem(id: string, fields: Partial<ItemFields>): Promise<Stage[]>;
  stepQuantity(id: string, step: number): Promise<Stage[]>;
  deleteItem(id: string): Promise<void>;
  logHumidity(id: string, pct: number): Promise<void>;
  deleteReading(id: string, readingId: string): Promise<void>;
}

export function itemCommands({ write, writeHistory }: Writer): ItemCommands {
  const writerFor = (fields: Partial<ItemFields>): typeof write =>
    typeof fields.humidityPct === 'number' ? writeHistory : write;

  return {
    async addItem(id, fields) {
      await writerFor(fields)(({ items }, stamp) =>
        isRepeat(items.get(id), fields) ? [] : rules.addItem(id, fields, stamp),
      );
    },
    async editItem(id, fields) {
      const rule = onItem(id, (item, stamp) => rules.editItem(item, fields, stamp));
      return offerAfter(await writerFor(fields)(rule), id);
    },
    async stepQuantity(id, step) {
      const rule = onItem(id, (item, stamp) => rules.stepQuantity(item, step, stamp));
      return offerAfter(await write(rule), id);
    },
    async deleteItem(id) {
      await writeHistory(() => [{ kind: 'deleteItem', id }]);
    },
    async logHumidity(id, pct) {
      await writeHistory(onItem(id, (item, stamp) => rules.logHumidity(item, pct, stamp)));
    },
    async deleteReading(id, readingId) {
      await writeHistory(
        onItem(id, (item, { now }, { readings }) =>
          rules.deleteReading(item, entriesOf(readings, id), readingId, now),
        ),
      );
    },
  };
}
