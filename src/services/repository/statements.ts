import { chunks, idOf } from '../../shared/collections';
import type { SqlValue, Statement } from './sql';
import type { JoinTable, Table } from './tables';
import { toSqlValue } from './values';

// Builds multi-row statements. On a phone each statement crosses a bridge, so fewer is faster.

/** The most that Android's older SQLite takes in one statement. */
const MOST_VARIABLES = 999;

const repeated = (text: string, count: number, separator = ', '): string =>
  Array(count).fill(text).join(separator);

function insertRows(
  { name, columns }: { name: string; columns: readonly string[] },
  rows: readonly SqlValue[][],
  verb = 'INSERT',
): Statement[] {
  const row = `(${repeated('?', columns.length)})`;
  return chunks(rows, Math.floor(MOST_VARIABLES / columns.length)).map(some => ({
    sql: `${verb} INTO ${name} (${columns.join(', ')}) VALUES ${repeated(row, some.length)}`,
    params: ([] as SqlValue[]).concat(...some),
  }));
}

export function insert<T>(table: Table<T>, records: readonly T[], verb?: string): Statement[] {
  const rows = records.map(record =>
    table.columns.map(column => toSqlValue(table, column, record[column])),
  );
  return insertRows(table, rows, verb);
}

export function insertPairs({ name, owner, value }: JoinTable, pairs: SqlValue[][]): Statement[] {
  return insertRows({ name, columns: [owner, value] }, pairs);
}

/** Only for tables that nothing refers to: a replace deletes the old row first. */
export function put<T>(table: Table<T>, records: readonly T[]): Statement[] {
  return insert(table, records, 'INSERT OR REPLACE');
}

/** `sqlFor` is given a list of placeholders, and `first` are the parameters that come before it. */
export function forAllOf(
  values: readonly SqlValue[],
  sqlFor: (list: string) => string,
  first: readonly SqlValue[] = [],
): Statement[] {
  return chunks(values, MOST_VARIABLES - first.length).map(some => ({
    sql: sqlFor(`(${repeated('?', some.length)})`),
    params: [...first, ...some],
  }));
}

export function deleteAll(table: { name: string }): Statement {
  return { sql: `DELETE FROM ${table.name}` };
}

export function deleteWhere(
  table: { name: string },
  column: string,
  values: readonly SqlValue[],
): Statement[] {
  return forAllOf(values, list => `DELETE FROM ${table.name} WHERE ${column} IN ${list}`);
}

/** Every patch sets the same columns. A column whose value differs among them takes a CASE. */
export function update<T extends { id: string }>(
  table: Table<T>,
  patches: readonly (Partial<T> & { id: string })[],
): Statement[] {
  const [first] = patches;
  const columns = table.columns.filter(column => first && column !== 'id' && column in first);
  if (columns.length === 0) return [];
  const varying = columns.filter(column => patches.some(patch => patch[column] !== first[column]));
  const rowsAtATime = Math.floor((MOST_VARIABLES - columns.length) / (1 + 2 * varying.length));

  return chunks(patches, rowsAtATime).map(some => {
    const params: SqlValue[] = [];
    const settings = columns.map(column => {
      const valueIn = (patch: Partial<T>): SqlValue => toSqlValue(table, column, patch[column]);
      if (!varying.includes(column)) {
        params.push(valueIn(first));
        return `${column} = ?`;
      }
      for (const patch of some) params.push(patch.id, valueIn(patch));
      return `${column} = CASE id ${repeated('WHEN ? THEN ?', some.length, ' ')} END`;
    });
    return {
      sql: `UPDATE ${table.name} SET ${settings.join(', ')} WHERE id IN (${repeated('?', some.length)})`,
      params: [...params, ...some.map(idOf)],
    };
  });
}
