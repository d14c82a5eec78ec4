import { idOf } from '../../shared/collections';
import type { Change } from '../../shared/domain/records/changes';
import type { Entry } from '../../shared/domain/records/entries';
import type { FlavorTag } from '../../shared/domain/records/flavors';
import type { Settings } from '../../shared/domain/records/settings';
import type { Statement } from './sql';
import { deleteAll, deleteWhere, forAllOf, insert, insertPairs, put, update } from './statements';
import {
  DRAFT,
  ITEM,
  ITEM_DRAFT,
  READING,
  REMINDER,
  ROUND,
  ROUND_ITEM,
  SETTINGS,
  TASTING,
  type JoinTable,
  type TaggedTable,
} from './tables';

interface Tagged {
  id: string;
  flavorTags?: readonly FlavorTag[];
}

function insertTags(tags: JoinTable, records: readonly Tagged[]): Statement[] {
  const pairs = records.flatMap(({ id, flavorTags = [] }) => flavorTags.map(tag => [id, tag]));
  return insertPairs(tags, pairs);
}

function updateTagged<T extends Tagged>(
  table: TaggedTable<T>,
  patches: readonly (Partial<T> & Tagged)[],
): Statement[] {
  const retagged = patches.filter(patch => patch.flavorTags);
  return [
    ...update(table, patches),
    ...deleteWhere(table.tags, table.tags.owner, retagged.map(idOf)),
    ...insertTags(table.tags, retagged),
  ];
}

const orderOf = (entry: Entry): number => entry.entryOrder;

/** The tables whose rows go with their item, in an order in which they can. */
const ITEM_CHILDREN = [DRAFT, TASTING, READING, REMINDER, ITEM.tags];

export function statementsFor(change: Change): Statement[] {
  switch (change.kind) {
    case 'addItems':
      return [...insert(ITEM, change.items), ...insertTags(ITEM.tags, change.items)];
    case 'updateItems':
      return updateTagged(ITEM, change.patches);
    case 'deleteItems':
      return [
        ...forAllOf(
          change.ids,
          list =>
            `DELETE FROM tasting_tag WHERE tastingId IN (SELECT id FROM tasting WHERE itemId IN ${list})`,
        ),
        ...ITEM_CHILDREN.flatMap(table => deleteWhere(table, 'itemId', change.ids)),
        ...deleteWhere(ITEM, 'id', change.ids),
      ];
    case 'addReadings':
      return insert(READING, change.readings);
    case 'deleteReadings':
      return deleteWhere(READING, 'id', change.readings.map(idOf));
    case 'addRounds': {
      const pairs = change.rounds.flatMap(round => round.itemIds.map(id => [id, orderOf(round)]));
      return [...insert(ROUND, change.rounds), ...insertPairs(ROUND_ITEM, pairs)];
    }
    case 'deleteRounds':
      return [
        ...deleteWhere(ROUND_ITEM, 'round', change.rounds.map(orderOf)),
        ...deleteWhere(ROUND, 'id', change.rounds.map(idOf)),
      ];
    case 'joinRounds':
      return insertPairs(
        ROUND_ITEM,
        change.rounds.map(round => [change.itemId, orderOf(round)]),
      );
    case 'leaveRounds':
      return forAllOf(
        change.rounds.map(orderOf),
        list => `DELETE FROM round_item WHERE itemId = ? AND round IN ${list}`,
        [change.itemId],
      );
    case 'addTastings':
      return [...insert(TASTING, change.tastings), ...insertTags(TASTING.tags, change.tastings)];
    case 'updateTasting':
      return updateTagged(TASTING, [change.tasting]);
    case 'deleteTastings': {
      const ids = change.tastings.map(idOf);
      return [
        ...[DRAFT, TASTING.tags].flatMap(table => deleteWhere(table, 'tastingId', ids)),
        ...deleteWhere(TASTING, 'id', ids),
      ];
    }
    case 'putDrafts':
      return put(DRAFT, change.drafts);
    case 'deleteDrafts':
      return deleteWhere(DRAFT, 'id', change.ids);
    case 'setItemDraft':
      return [
        deleteAll(ITEM_DRAFT),
        ...insert(ITEM_DRAFT, change.itemDraft ? [change.itemDraft] : []),
      ];
    case 'putReminders':
      return put(REMINDER, change.reminders);
    case 'deleteReminders':
      return deleteWhere(REMINDER, 'itemId', change.itemIds);
    case 'putSettings':
      // The one row has the id 1.
      return update<Settings & { id: string }>(SETTINGS, [{ ...change.settings, id: '1' }]);
    case 'deleteRecords':
      return [TASTING.tags, ...ITEM_CHILDREN, ROUND_ITEM, ROUND, ITEM_DRAFT, ITEM].map(deleteAll);
  }
}
