import { oncePerValue } from '../../shared/collections';
import { inTagOrder } from '../../shared/domain/records/flavors';
import type {
  Draft,
  Item,
  Reading,
  ScheduledReminder,
  Settings,
  Tasting,
} from '../../shared/domain/records/records';
import type { Row, SqlValue } from './sql';

/** How a record lies in SQLite. Columns have the names of its fields. */
export interface Table<T> {
  name: string;
  columns: readonly (keyof T & string)[];
  /** The columns that hold true and false as 1 and 0. */
  booleans?: readonly (keyof T & string)[];
  /** The join table that holds `flavorTags`, and its column for the record's id. */
  tags?: { name: string; owner: string };
}

export type TaggedTable<T> = Table<T> & Required<Pick<Table<T>, 'tags'>>;

export const ITEM: TaggedTable<Item> = {
  name: 'item',
  columns: [
    'id',
    'name',
    'brand',
    'line',
    'factory',
    'country',
    'productionYear',
    'wrapper',
    'binder',
    'humidityPct',
    'quantity',
    'purchaseDate',
    'stage',
    'strength',
    'stageChangedAt',
    'lastCheckedAt',
    'createdAt',
    'updatedAt',
  ],
  tags: { name: 'item_tag', owner: 'itemId' },
};

export const READING: Table<Reading> = {
  name: 'humidity_reading',
  columns: ['id', 'itemId', 'entryOrder', 'pct', 'recordedAt'],
};

export const TASTING: TaggedTable<Tasting> = {
  name: 'tasting',
  columns: ['id', 'itemId', 'entryOrder', 'tastedOn', 'strength', 'rating', 'notes', 'createdAt'],
  tags: { name: 'tasting_tag', owner: 'tastingId' },
};

export const DRAFT: Table<Draft> = {
  name: 'draft',
  columns: [
    'id',
    'itemId',
    'tastingId',
    'tastedOn',
    'strength',
    'flavorTags',
    'rating',
    'notes',
    'takeOne',
    'updatedAt',
  ],
  booleans: ['takeOne'],
};

export const REMINDER: Table<ScheduledReminder> = {
  name: 'scheduled_reminder',
  columns: [
    'itemId',
    'notificationId',
    'fireAt',
    'since',
    'dueAt',
    'overdue',
    'wording',
    'announcedBy',
  ],
  booleans: ['overdue'],
};

export const SETTINGS: Table<Settings> = {
  name: 'settings',
  columns: ['agingReminders', 'reminderIntervalDays', 'notificationPermission'],
  booleans: ['agingReminders'],
};

export function toSqlValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? value.join(',') : (value as SqlValue);
}

// Thousands of records have the same few tags, so they share one list.
const tagsFrom = oncePerValue(joined => inTagOrder(String(joined ?? '').split(',')));

/** Turns a freshly read row into its record, in place. */
export function toRecord<T>(table: Table<T>, row: Row): T {
  const record: Record<string, unknown> = row;
  if ('flavorTags' in row) record.flavorTags = tagsFrom(row.flavorTags);
  table.booleans?.forEach(column => (record[column] = row[column] === 1));
  return record as T;
}
