import { keysOf, pick } from '../../shared/collections';
import type { ListName } from '../../shared/domain/records/records';
import { DEFAULT_CHOICES } from '../../shared/domain/records/settings';
import { BACKUP_LISTS, backupHead, FORMAT, type Backup } from './format';
import { VERSION, type BackupJson } from './upgrades';

/** A damaged time is written as it is, so that the backup's check can name its record. */
function timeAsText(value: unknown): unknown {
  return (typeof value === 'number' && new Date(value).toJSON()) || value;
}

/** One record a line, so that the file can be read and compared by eye. */
function writeList(name: ListName, records: readonly object[]): string {
  const fields = Object.keys(BACKUP_LISTS[name].entries);
  const times = fields.filter(field => field.endsWith('At'));
  const lines = (records as BackupJson[]).map(record => {
    const written: BackupJson = {};
    for (const field of fields) written[field] = record[field];
    for (const field of times) written[field] = timeAsText(record[field]);
    return JSON.stringify(written);
  });
  return `"${name}":[\n${lines.join(',\n')}\n]`;
}

export function writeBackup({ savedAt, settings, choices, records }: Backup): string {
  const { itemDraft } = records;
  const head = [
    { format: FORMAT, version: VERSION, savedAt: timeAsText(savedAt) },
    { settings: settings && pick(settings, keysOf(backupHead.entries.settings.wrapped.entries)) },
    { choices: choices && pick(choices, keysOf(DEFAULT_CHOICES)) },
    { itemDraft: itemDraft && { ...itemDraft, updatedAt: timeAsText(itemDraft.updatedAt) } },
  ].map(line => JSON.stringify(line).slice(1, -1));
  const lists = keysOf(BACKUP_LISTS).map(name => writeList(name, records[name]));
  return `{${[...head, ...lists].join(',\n')}}\n`;
}
