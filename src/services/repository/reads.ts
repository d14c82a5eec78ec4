import type { Entry } from '../../shared/domain/records/records';
import type { Connection, SqlValue } from './sql';
import { toRecord, type Table } from './tables';

export type Reader = Pick<Connection, 'run'>;

const PAGE_SIZE = 1000;

export async function readAll<T>(
  db: Reader,
  table: Table<T>,
  clause: string = 'ORDER BY rowid',
  params: SqlValue[] = [],
): Promise<T[]> {
  const columns: string[] = [...table.columns];
  if (table.tags) {
    const { name, owner } = table.tags;
    columns.push(
      `(SELECT group_concat(tag) FROM ${name} WHERE ${owner} = ${table.name}.id) AS flavorTags`,
    );
  }
  const sql = `SELECT ${columns.join(', ')} FROM ${table.name} ${clause}`;
  return (await db.run({ sql, params })).map(row => toRecord(table, row));
}

/** In order of entry. No one answer is large enough to stall the screen. */
export async function readInPages<T extends Entry>(db: Reader, table: Table<T>): Promise<T[]> {
  const clause = `WHERE entryOrder > ? ORDER BY entryOrder LIMIT ${PAGE_SIZE}`;
  const entries: T[] = [];
  for (;;) {
    const page = await readAll(db, table, clause, [entries.at(-1)?.entryOrder ?? 0]);
    entries.push(...page);
    if (page.length < PAGE_SIZE) return entries;
  }
}
