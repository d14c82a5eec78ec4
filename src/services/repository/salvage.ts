import * as v from 'valibot';
import { addToGroup } from '../../shared/collections';
import { MAX_ENTRY_ORDER, recordId } from '../../shared/domain/records/limits';
import { reportError } from '../../shared/errors';
import type { OnProgress } from '../../shared/tasks';
import { asStorageError } from './damage';
import { isDamage, type Salvage, type Unchecked } from './repository';
import { tableUnlikeFormat } from './schema';
import type { Reader, Row, SqlValue } from './sql';
import {
  DRAFT,
  ITEM,
  ITEM_DRAFT,
  READING,
  ROUND,
  ROUND_ITEM,
  SETTINGS,
  TASTING,
  type JoinTable,
  type Table,
} from './tables';
import { toRecord } from './values';

// Reads around the damaged pages of a file. A query that meets one gives no rows at all on a phone,
// so a range that fails is halved. Only each table's own key is used: an index may be damaged too.

const ROWS_AT_A_TIME = 512;
/** Rowids that are tried one by one past a damaged page, before the steps start to grow. */
const SINGLE_STEPS = 256;
/** Format 1 kept tasting drafts in this table. A damaged file is never upgraded. */
const FORMAT_1_DRAFT = { ...DRAFT, name: 'draft' };

/** Answers null where the query met damage. Any other failure is thrown, so no row is skipped. */
type Attempt = (sql: string, params?: SqlValue[]) => Promise<Row[] | null>;

async function salvageRows<T>(attempt: Attempt, table: Table<T>): Promise<Unchecked[]> {
  const described = (await attempt(`PRAGMA table_info(${table.name})`)) ?? [];
  if (described.length === 0) return [];
  const known = described.filter(({ name }) => table.columns.some(column => column === name));
  // One flipped bit turns a text into a blob of the same bytes.
  const columns = known.map(({ name, type }) =>
    type === 'TEXT' ? `CAST(${name} AS TEXT) AS ${name}` : name,
  );
  const sql = `SELECT ${['rowid AS position', ...columns].join(', ')} FROM ${table.name} WHERE rowid >= ? ORDER BY rowid`;

  const records = new Map<string, Unchecked>();
  let [from, limit, misses, lastMiss] = [0, ROWS_AT_A_TIME, 0, -1];
  while (from <= MAX_ENTRY_ORDER) {
    const rows = await attempt(`${sql} LIMIT ${limit}`, [from]);
    if (!rows && limit > 1) {
      limit /= 2;
    } else if (!rows) {
      // The end of a table cannot be told from more damage, so the steps must grow to get there.
      lastMiss = from;
      from += Math.ceil(++misses / SINGLE_STEPS) ** 8;
    } else if (misses > 0 && from > lastMiss + 1) {
      // A long step may have passed over good rows.
      [from, misses] = [lastMiss + 1, 0];
    } else {
      for (const { position, ...row } of rows) {
        records.set(`${position} ${row.id}`, toRecord(table, row) as Unchecked);
      }
      if (rows.length < limit) break;
      from = Math.max(from, Number(rows[limit - 1].position)) + 1;
      [limit, misses] = [Math.min(2 * limit, ROWS_AT_A_TIME), 0];
    }
  }
  return [...records.values()];
}

/** The values in a join table, by owner. It has no rowid, so the known owners divide its key. */
async function salvagePairs(
  attempt: Attempt,
  { name, owner, value }: JoinTable,
  owners: readonly unknown[],
): Promise<Map<unknown, SqlValue[]>> {
  const found = new Map<unknown, SqlValue[]>();
  const columns = ((await attempt(`PRAGMA table_info(${name})`)) ?? []).map(column => column.name);
  if (!columns.includes(owner) || !columns.includes(value)) return found;
  const select = `SELECT ${owner}, ${value} FROM ${name} WHERE`;
  const keep = (row: Row): void => addToGroup(found, row[owner], row[value]);
  // Every id sorts between the first and the last of these.
  const bounds = ['', ...[...new Set(owners.filter(id => v.is(recordId, id)))].sort(), '~'];

  /** One owner's values may lie on both sides of the damage, so they are read from each end. */
  async function readUpToDamage(id: string, order: 'ASC' | 'DESC'): Promise<void> {
    for (let count = 0; ; count += 1) {
      const sql = `${select} ${owner} = ? ORDER BY ${value} ${order} LIMIT 1 OFFSET ${count}`;
      const [row] = (await attempt(sql, [id])) ?? [];
      if (!row) return;
      keep(row);
    }
  }

  async function readRange(start: number, end: number): Promise<void> {
    const rows = await attempt(`${select} ${owner} >= ? AND ${owner} < ?`, [
      bounds[start],
      bounds[end],
    ]);
    if (rows) {
      rows.forEach(keep);
    } else if (end - start > 1) {
      const middle = Math.floor((start + end) / 2);
      await readRange(start, middle);
      await readRange(middle, end);
    } else {
      await readUpToDamage(bounds[start], 'ASC');
      await readUpToDamage(bounds[start], 'DESC');
    }
  }

  for (let start = 0; start < bounds.length - 1; start += ROWS_AT_A_TIME) {
    await readRange(start, Math.min(start + ROWS_AT_A_TIME, bounds.length - 1));
  }
  return found;
}

/** `db` is null for a file that is too damaged to open. */
export async function salvage(db: Reader | null, onProgress?: OnProgress): Promise<Salvage> {
  let complete = db !== null;
  const attempt: Attempt = async (sql, params) => {
    try {
      return db && (await db.run({ sql, params }));
    } catch (error) {
      if (!isDamage(asStorageError(error))) throw error;
      // One damaged page fails many queries in the same way.
      if (complete) reportError('reading a damaged file', error);
      complete = false;
      return null;
    }
  };

  // With this, SQLite reads a file that is cut short, or in which a table's definition is garbled.
  await attempt('PRAGMA writable_schema = ON');
  // A table that is gone fails no query below.
  if (db && (await attempt('SELECT sql FROM sqlite_master')) && (await tableUnlikeFormat(db))) {
    complete = false;
  }
  const items = await salvageRows(attempt, ITEM);
  const readings = await salvageRows(attempt, READING);
  const rounds = await salvageRows(attempt, ROUND);
  onProgress?.(0.2);
  const tastings = await salvageRows(attempt, TASTING);
  onProgress?.(0.6);
  const drafts = [
    ...(await salvageRows(attempt, DRAFT)),
    ...(await salvageRows(attempt, FORMAT_1_DRAFT)),
  ];
  const itemDrafts = await salvageRows(attempt, ITEM_DRAFT);
  const settings = await salvageRows(attempt, SETTINGS);

  const named = [...readings, ...tastings, ...drafts].flatMap(({ itemId }) => itemId ?? []);
  const itemIds = [...items.map(({ id }) => id), ...named];
  const itemTags = await salvagePairs(attempt, ITEM.tags, itemIds);
  const itemRounds = await salvagePairs(attempt, ROUND_ITEM, itemIds);
  const tastingTags = await salvagePairs(
    attempt,
    TASTING.tags,
    tastings.map(({ id }) => id),
  );
  await attempt('PRAGMA writable_schema = OFF');
  onProgress?.(1);

  const roundItems = new Map<unknown, unknown[]>();
  for (const [id, orders] of itemRounds)
    for (const order of orders) addToGroup(roundItems, order, id);
  const lost = new Set([
    ...named,
    ...rounds.flatMap(round => roundItems.get(round.entryOrder) ?? []),
  ]);
  for (const { id } of items) lost.delete(id);
  const tagged = (records: Unchecked[], tags: Map<unknown, unknown[]>): Unchecked[] =>
    records.map(record => ({ ...record, flavorTags: tags.get(record.id) ?? [] }));

  return {
    // Of an item whose row is lost, the id and the tags are still known.
    items: tagged([...items, ...Array.from(lost, id => ({ id }))], itemTags),
    readings,
    rounds: rounds.map(round => ({ ...round, itemIds: roundItems.get(round.entryOrder) ?? [] })),
    tastings: tagged(tastings, tastingTags),
    drafts,
    itemDrafts,
    settings,
    complete,
  };
}
