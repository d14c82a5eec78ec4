import { keysOf } from '../../shared/collections';
import {
  draftSchema,
  itemDraftSchema,
  type Draft,
  type ItemDraft,
} from '../../shared/domain/records/drafts';
import {
  readingSchema,
  roundSchema,
  tastingSchema,
  type Reading,
  type Round,
  type Tasting,
} from '../../shared/domain/records/entries';
import { itemSchema, type Item } from '../../shared/domain/records/item';
import { reminderSchema, type ScheduledReminder } from '../../shared/domain/records/reminder';
import { settingsSchema, type Settings } from '../../shared/domain/records/settings';

/** A table of pairs, keyed by both: a record's id, and one value of a list that goes with it. */
export interface JoinTable {
  name: string;
  owner: string;
  value: string;
}

/** How a record is stored in SQLite. Columns have the names of its fields. */
export interface Table<T> {
  name: string;
  columns: readonly (keyof T & string)[];
  /** The columns that hold true and false as 1 and 0. */
  booleans?: readonly (keyof T & string)[];
  /** The columns that hold JSON. */
  json?: readonly (keyof T & string)[];
  /** The join table that holds `flavorTags`. Without one, they share a column. */
  tags?: JoinTable;
}

export type TaggedTable<T> = Table<T> & { tags: JoinTable };

/** Every field of the schema is a column, but for those that a join table holds. */
function columnsOf<T extends object, Joined extends keyof T = never>(
  schema: { entries: T },
  ...joined: Joined[]
): Exclude<keyof T & string, NoInfer<Joined>>[] {
  return keysOf(schema.entries).filter(
    (field): field is Exclude<keyof T & string, Joined> =>
      !joined.some(each => each === (field as keyof T)),
  );
}

export const ITEM: TaggedTable<Item> = {
  name: 'item',
  columns: columnsOf(itemSchema, 'flavorTags'),
  tags: { name: 'item_tag', owner: 'itemId', value: 'tag' },
};

export const READING: Table<Reading> = {
  name: 'humidity_reading',
  columns: columnsOf(readingSchema),
};

export const ROUND: Table<Omit<Round, 'itemIds'>> = {
  name: 'humidity_round',
  columns: columnsOf(roundSchema, 'itemIds'),
};

/** Names each round by its `entryOrder`, which takes a tenth of an id's room. */
export const ROUND_ITEM: JoinTable = { name: 'round_item', owner: 'itemId', value: 'round' };

export const TASTING: TaggedTable<Tasting> = {
  name: 'tasting',
  columns: columnsOf(tastingSchema, 'flavorTags'),
  booleans: ['tookOne'],
  tags: { name: 'tasting_tag', owner: 'tastingId', value: 'tag' },
};

export const DRAFT: Table<Draft> = {
  name: 'tasting_draft',
  columns: columnsOf(draftSchema),
  booleans: ['takeOne'],
};

export const ITEM_DRAFT: Table<ItemDraft> = {
  name: 'item_draft',
  columns: columnsOf(itemDraftSchema),
  json: ['input', 'ownOrigin'],
};

export const REMINDER: Table<ScheduledReminder> = {
  name: 'reminder',
  columns: columnsOf(reminderSchema),
  booleans: ['overdue'],
};

export const SETTINGS: Table<Settings> = {
  name: 'settings',
  columns: columnsOf(settingsSchema),
  booleans: ['agingReminders'],
};
