import * as v from 'valibot';
import { timeText } from './format';

/** A backup's JSON before it is checked, so an upgrade must pass on whatever it does not expect. */
export type BackupJson = Record<string, unknown>;

function withFields(list: unknown, added: object): unknown {
  if (!Array.isArray(list)) return list;
  return list.map(record => (record instanceof Object ? Object.assign(record, added) : record));
}

/** Entry n takes a backup from format n + 1 to the next. A released entry never changes. */
export const UPGRADES: readonly ((file: BackupJson) => BackupJson)[] = [
  file => ({
    ...file,
    // Release 1.0.0 never read the date, so it restored a file whatever stood there.
    savedAt: v.is(timeText, file.savedAt) ? file.savedAt : null,
    settings: null,
    choices: null,
    items: withFields(file.items, { vitola: null, priceEach: null, location: null, notes: null }),
    rounds: [],
    tastings: withFields(file.tastings, { tookOne: false }),
    drafts: [],
    itemDraft: null,
  }),
];

export const VERSION = UPGRADES.length + 1;
