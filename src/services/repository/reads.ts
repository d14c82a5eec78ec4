import { addToGroup } from '../../shared/collections';
import type { Entry, Round } from '../../shared/domain/records/entries';
import { StorageError, type JournalHistory, type Snapshot } from './repository';
import type { Reader, SqlValue } from './sql';
import {
  DRAFT,
  ITEM,
  ITEM_DRAFT,
  READING,
  ROUND,
  ROUND_ITEM,
  SETTINGS,
  TASTING,
  type Table,
} from './tables';
import { toRecord } from './values';

const PAGE_SIZE = 1000;

export async function readAll<T>(
  db: Reader,
  table: Table<T>,
  clause: string = 'ORDER BY rowid',
  params: SqlValue[] = [],
): Promise<T[]> {
  const columns: string[] = [...table.columns];
  if (table.tags) {
    const { name, owner, value } = table.tags;
    columns.push(
      `(SELECT group_concat(${value}) FROM ${name} WHERE ${owner} = ${table.name}.id) AS flavorTags`,
    );
  }
  const sql = `SELECT ${columns.join(', ')} FROM ${table.name} ${clause}`;
  return (await db.run({ sql, params })).map(row => toRecord(table, row));
}

/** In order of entry. No one answer is large enough to stall the screen. */
async function readInPages<T extends Entry>(db: Reader, table: Table<T>): Promise<T[]> {
  const clause = `WHERE entryOrder > ? ORDER BY entryOrder LIMIT ${PAGE_SIZE}`;
  const entries: T[] = [];
  for (;;) {
    const after = entries.at(-1)?.entryOrder ?? 0;
    const page = await readAll(db, table, clause, [after]);
    entries.push(...page);
    if (page.length < PAGE_SIZE) return entries;
    // Asking for the same page again would never end.
    if (page[PAGE_SIZE - 1].entryOrder <= after) {
      throw new StorageError('damaged', `The rows of ${table.name} are out of order.`);
    }
  }
}

async function readRounds(db: Reader): Promise<Round[]> {
  const rounds = await readInPages(db, ROUND);
  if (rounds.length === 0) return [];
  const itemIds = new Map<number, string[]>();
  const sql = `SELECT itemId, group_concat(round) AS orders FROM ${ROUND_ITEM.name} GROUP BY itemId ORDER BY itemId`;
  for (const { itemId, orders } of await db.run({ sql })) {
    for (const order of String(orders).split(','))
      addToGroup(itemIds, Number(order), String(itemId));
  }
  return rounds.map(round => ({ ...round, itemIds: itemIds.get(round.entryOrder) ?? [] }));
}

export async function readEntries(db: Reader): Promise<Omit<JournalHistory, 'reminders'>> {
  return {
    readings: await readInPages(db, READING),
    rounds: await readRounds(db),
    tastings: await readInPages(db, TASTING),
  };
}

export async function readSnapshot(db: Reader): Promise<Snapshot> {
  const [settings] = await readAll(db, SETTINGS);
  if (!settings) throw new StorageError('damaged', 'The settings row is missing.');
  return {
    settings,
    items: await readAll(db, ITEM),
    drafts: await readAll(db, DRAFT),
    itemDraft: (await readAll(db, ITEM_DRAFT)).at(0) ?? null,
  };
}
