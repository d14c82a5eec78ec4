import { idOf, keysOf, pick, valuesAt } from '../../shared/collections';
import { replaceRecords, type Change, type EntryKey } from '../../shared/domain/records/changes';
import type { FormIdentity } from '../../shared/domain/records/drafts';
import type { ItemEntry } from '../../shared/domain/records/entries';
import { entriesOf, type ByItem } from '../../shared/domain/records/records';
import { applyChanges } from './applyChanges';
import { recordsIn, type StoredState } from './state';

function stored<T extends ItemEntry>(entries: ByItem<T>, keys: readonly EntryKey[]): T[] {
  return keys.flatMap(({ id, itemId }) =>
    entriesOf(entries, itemId).filter(each => each.id === id),
  );
}

/** The changes that take back one change, given the state that it was applied to. */
function reverseOf(state: StoredState, change: Change): Change[] {
  const draftsBack = (field: keyof FormIdentity, ids: readonly string[]): Change => ({
    kind: 'putDrafts',
    drafts: [...state.drafts.values()].filter(draft => ids.some(id => id === draft[field])),
  });
  const remindersBack = (itemIds: readonly string[]): Change => ({
    kind: 'putReminders',
    reminders: valuesAt(state.reminders, itemIds),
  });

  switch (change.kind) {
    case 'addItems':
      return [{ kind: 'deleteItems', ids: change.items.map(idOf) }];
    case 'updateItems': {
      const patches = change.patches.flatMap(patch =>
        valuesAt(state.items, [patch.id]).map(item => pick(item, keysOf(patch))),
      );
      return [{ kind: 'updateItems', patches }];
    }
    case 'deleteItems': {
      const { ids } = change;
      return [
        { kind: 'addItems', items: valuesAt(state.items, ids) },
        { kind: 'addReadings', readings: ids.flatMap(id => entriesOf(state.readings, id)) },
        { kind: 'addTastings', tastings: ids.flatMap(id => entriesOf(state.tastings, id)) },
        draftsBack('itemId', ids),
        remindersBack(ids),
      ];
    }
    case 'addReadings':
      return [{ ...change, kind: 'deleteReadings' }];
    case 'deleteReadings':
      return [{ kind: 'addReadings', readings: stored(state.readings, change.readings) }];
    case 'addRounds':
      return [{ ...change, kind: 'deleteRounds' }];
    case 'deleteRounds':
      return [{ kind: 'addRounds', rounds: valuesAt(state.rounds, change.rounds.map(idOf)) }];
    case 'joinRounds':
      return [{ ...change, kind: 'leaveRounds' }];
    case 'leaveRounds':
      return [{ ...change, kind: 'joinRounds' }];
    case 'addTastings':
      return [{ ...change, kind: 'deleteTastings' }];
    case 'updateTasting':
      return stored(state.tastings, [change.tasting]).map(tasting => ({ ...change, tasting }));
    case 'deleteTastings':
      return [
        { kind: 'addTastings', tastings: stored(state.tastings, change.tastings) },
        draftsBack('tastingId', change.tastings.map(idOf)),
      ];
    case 'putDrafts': {
      const ids = change.drafts.map(idOf);
      return [{ kind: 'deleteDrafts', ids }, draftsBack('id', ids)];
    }
    case 'deleteDrafts':
      return [draftsBack('id', change.ids)];
    case 'setItemDraft':
      return [{ ...change, itemDraft: state.itemDraft }];
    case 'putReminders': {
      const itemIds = change.reminders.map(row => row.itemId);
      return [{ kind: 'deleteReminders', itemIds }, remindersBack(itemIds)];
    }
    case 'deleteReminders':
      return [remindersBack(change.itemIds)];
    case 'putSettings':
      return [{ ...change, settings: state.settings }];
    case 'deleteRecords':
      return [
        ...replaceRecords(recordsIn(state)),
        remindersBack([...state.reminders.keys()]),
        { kind: 'putSettings', settings: state.settings },
      ];
  }
}

/** The changes that lead back to `before` from what `changes` made of it. */
export function reverseChanges(before: StoredState, changes: readonly Change[]): Change[] {
  const [first, ...rest] = changes;
  if (!first) return [];
  const undoFirst = reverseOf(before, first);
  // That reverse replaces everything, so the later changes need none of their own.
  if (first.kind === 'deleteRecords') return undoFirst;
  return [...reverseChanges(applyChanges(before, [first]), rest), ...undoFirst];
}
