import { chunks } from '../../shared/collections';
import type { Change } from '../../shared/domain/records/changes';
import type { FlavorTag } from '../../shared/domain/records/flavors';
import type { Statement } from './sql';
import {
  DRAFT,
  ITEM,
  READING,
  REMINDER,
  SETTINGS,
  TASTING,
  toSqlValue,
  type Table,
  type TaggedTable,
} from './tables';

/** The most that Android's older SQLite takes in one statement. */
const MOST_VARIABLES = 999;

interface Tagged {
  id: string;
  flavorTags: readonly FlavorTag[];
}

const repeated = (text: string, count: number): string => Array(count).fill(text).join(', ');

function insert<T>(
  { name, columns }: Table<T>,
  records: readonly T[],
  verb = 'INSERT',
): Statement[] {
  const row = `(${repeated('?', columns.length)})`;
  return chunks(records, Math.floor(MOST_VARIABLES / columns.length)).map(some => ({
    sql: `${verb} INTO ${name} (${columns.join(', ')}) VALUES ${repeated(row, some.length)}`,
    params: some.flatMap(record => columns.map(column => toSqlValue(record[column]))),
  }));
}

/** Only for tables that nothing refers to: a replace deletes the old row first. */
function put<T>(table: Table<T>, records: readonly T[]): Statement[] {
  return insert(table, records, 'INSERT OR REPLACE');
}

function whereIn(
  { sql, params = [] }: Statement,
  column: string,
  ids: readonly string[],
): Statement[] {
  return chunks(ids, MOST_VARIABLES - params.length).map(some => ({
    sql: `${sql} WHERE ${column} IN (${repeated('?', some.length)})`,
    params: [...params, ...some],
  }));
}

function deleteAll(table: { name: string }): Statement {
  return { sql: `DELETE FROM ${table.name}` };
}

function remove(table: { name: string }, column: string, ids: readonly string[]): Statement[] {
  return whereIn(deleteAll(table), column, ids);
}

function updateAll<T>(table: Table<T>, patch: Partial<T>): Statement {
  const columns = table.columns.filter(column => column !== 'id' && column in patch);
  return {
    sql: `UPDATE ${table.name} SET ${columns.map(column => `${column} = ?`).join(', ')}`,
    params: columns.map(column => toSqlValue(patch[column])),
  };
}

function insertTags<T>({ tags }: TaggedTable<T>, records: readonly Tagged[]): Statement[] {
  return insert<Record<string, string>>(
    { name: tags.name, columns: [tags.owner, 'tag'] },
    records.flatMap(({ id, flavorTags }) => flavorTags.map(tag => ({ [tags.owner]: id, tag }))),
  );
}

function insertTagged<T extends Tagged>(table: TaggedTable<T>, records: readonly T[]): Statement[] {
  return [...insert(table, records), ...insertTags(table, records)];
}

function updateTagged<T extends Tagged>(
  table: TaggedTable<T>,
  ids: readonly string[],
  patch: Partial<T>,
): Statement[] {
  const update = updateAll(table, patch);
  // Tags are not a column, so a patch of tags alone has nothing to set.
  const updates = update.params?.length ? whereIn(update, 'id', ids) : [];
  const { flavorTags } = patch;
  if (!flavorTags) return updates;
  const tagged = ids.map(id => ({ id, flavorTags }));
  return [...updates, ...remove(table.tags, table.tags.owner, ids), ...insertTags(table, tagged)];
}

/** The tables that name an item, in an order in which their rows can go. */
const ITEM_CHILDREN = [DRAFT, TASTING, READING, REMINDER, ITEM.tags];

export function statementsFor(change: Change): Statement[] {
  switch (change.kind) {
    case 'addItems':
      return insertTagged(ITEM, change.items);
    case 'updateItems':
      return updateTagged(ITEM, change.ids, change.patch);
    case 'deleteItem':
      return [
        {
          sql: 'DELETE FROM tasting_tag WHERE tastingId IN (SELECT id FROM tasting WHERE itemId = ?)',
          params: [change.id],
        },
        ...ITEM_CHILDREN.flatMap(table => remove(table, 'itemId', [change.id])),
        ...remove(ITEM, 'id', [change.id]),
      ];
    case 'addReadings':
      return insert(READING, change.readings);
    case 'deleteReading':
      return remove(READING, 'id', [change.id]);
    case 'addTastings':
      return insertTagged(TASTING, change.tastings);
    case 'updateTasting':
      return updateTagged(TASTING, [change.tasting.id], change.tasting);
    case 'deleteTasting':
      return [
        ...[DRAFT, TASTING.tags].flatMap(table => remove(table, 'tastingId', [change.id])),
        ...remove(TASTING, 'id', [change.id]),
      ];
    case 'putDraft':
      return put(DRAFT, [change.draft]);
    case 'deleteDraft':
      return remove(DRAFT, 'id', [change.id]);
    case 'putReminders':
      return put(REMINDER, change.reminders);
    case 'deleteReminders':
      return remove(REMINDER, 'itemId', change.itemIds);
    case 'putSettings':
      return [updateAll(SETTINGS, change.settings)];
    case 'deleteRecords':
      return [TASTING.tags, ...ITEM_CHILDREN, ITEM].map(deleteAll);
  }
}
