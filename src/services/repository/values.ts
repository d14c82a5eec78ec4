import { oncePerValue } from '../../shared/collections';
import { inTagOrder, type FlavorTag } from '../../shared/domain/records/flavors';
import { storableText } from '../../shared/domain/text/clean';
import { reportError } from '../../shared/errors';
import type { Unchecked } from './repository';
import type { Row, SqlValue } from './sql';
import type { Table } from './tables';

// Between a record's values and SQLite's. A damaged value passes as it is, for the checks to find.

export function toSqlValue<T>(table: Table<T>, column: keyof T & string, value: unknown): SqlValue {
  if (typeof value === 'string') return storableText(value);
  if (typeof value === 'boolean') return Number(value);
  if (table.json?.includes(column)) return JSON.stringify(value);
  return Array.isArray(value) ? value.join(',') : (value as SqlValue);
}

// Thousands of records have the same few tags, so they share one list.
const tagsFrom = oncePerValue(joined =>
  joined ? inTagOrder(String(joined).split(',') as FlavorTag[]) : [],
);

function fromJson(value: SqlValue): unknown {
  try {
    return JSON.parse(String(value));
  } catch (error) {
    reportError('reading a draft', error);
    return value;
  }
}

/** Turns a freshly read row into its record, in place. */
export function toRecord<T>(table: Table<T>, row: Row): T {
  const record: Unchecked = row;
  if ('flavorTags' in row) record.flavorTags = tagsFrom(row.flavorTags);
  table.booleans?.forEach(column => {
    if (row[column] === 0 || row[column] === 1) record[column] = row[column] === 1;
  });
  table.json?.forEach(column => (record[column] = fromJson(row[column])));
  return record as T;
}
