import * as v from 'valibot';
import { fromKeys, keysOf } from '../../shared/collections';
import { withLatestHumidity } from '../../shared/domain/humidity/readings';
import { draftable } from '../../shared/domain/records/drafts';
import { firstEnteredFirst } from '../../shared/domain/records/entries';
import { wholeNumber } from '../../shared/domain/records/limits';
import { brokenLink, describeIssue, nameRecord } from '../../shared/domain/records/problems';
import type { ListName, Records } from '../../shared/domain/records/records';
import { Refusal } from '../../shared/errors';
import { inSlices, type OnProgress } from '../../shared/tasks';
import { BACKUP_LISTS, backupHead, FORMAT, type Backup } from './format';
import { NOT_A_BACKUP, parseJson } from './parseJson';
import { UPGRADES, VERSION, type BackupJson } from './upgrades';

const LIST_NAMES = keysOf(BACKUP_LISTS);
const uncheckedLists = v.object(
  fromKeys(LIST_NAMES, () => v.custom<unknown[]>(Array.isArray, 'Use a list')),
);
const versioned = v.object({ version: wholeNumber(1, Infinity, 'Use a whole number from 1 up') });

/** `place` says where the value stands in the file. */
function checked<T>(
  schema: v.GenericSchema<unknown, T>,
  value: unknown,
  place: () => string = () => 'This backup',
): T {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  throw new Refusal(`${place()}: ${describeIssue(result.issues[0])}`);
}

function inTodaysFormat(json: unknown): BackupJson {
  if (Object(json).format !== FORMAT) throw new Refusal(NOT_A_BACKUP);
  const { version } = checked(versioned, json);
  if (version > VERSION) {
    throw new Refusal('This backup comes from a newer version of Slowleaf. Update the app first.');
  }
  return UPGRADES.slice(version - 1).reduce((file, upgrade) => upgrade(file), json as BackupJson);
}

/** Checks the whole of a parsed backup. Throws a Refusal that names the first thing wrong. */
export async function checkBackup(json: unknown, onProgress?: OnProgress): Promise<Backup> {
  const file = inTodaysFormat(json);
  const lists = checked(uncheckedLists, file);
  const { itemDraft, ...head } = checked(backupHead, file);
  const total = LIST_NAMES.reduce((sum, name) => sum + lists[name].length, 0);
  let done = 0;

  async function read<T>(name: ListName, schema: v.GenericSchema<unknown, T>): Promise<T[]> {
    const list: T[] = [];
    const place = (): string => nameRecord(lists, name, list.length);
    await inSlices(
      lists[name],
      value => list.push(checked(schema, value, place)),
      () => onProgress?.((done + list.length) / total),
    );
    done += list.length;
    return list;
  }

  const items = await read('items', BACKUP_LISTS.items);
  const readings = await read('readings', BACKUP_LISTS.readings);
  const rounds = await read('rounds', BACKUP_LISTS.rounds);
  const records: Records = {
    items: withLatestHumidity(items, [...readings, ...rounds]),
    readings,
    rounds,
    tastings: await read('tastings', BACKUP_LISTS.tastings),
    drafts: (await read('drafts', BACKUP_LISTS.drafts)).map(draftable),
    itemDraft: itemDraft && { ...itemDraft, input: draftable(itemDraft.input) },
  };
  const problem = brokenLink(records);
  if (problem) throw new Refusal(problem);
  for (const entries of [readings, rounds, records.tastings]) entries.sort(firstEnteredFirst);
  return { ...head, records };
}

export async function readBackup(bytes: Uint8Array, onProgress?: OnProgress): Promise<Backup> {
  return checkBackup(parseJson(bytes), onProgress);
}
