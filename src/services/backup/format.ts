import * as z from 'zod';
import { humidity, itemLimits, tastingLimits } from '../../shared/domain/records/limits';
import type { Instant, Records } from '../../shared/domain/records/records';

export const FORMAT = 'slowleaf-backup';
export const VERSION = 1;

const ID = 'Use 1 to 64 letters, digits, hyphens or underscores';
const id = z.string(ID).regex(/^[\w-]{1,64}$/, ID);

const instant = z.iso
  .datetime({ offset: true, error: 'Use a time such as 2026-11-14T20:30:00Z' })
  .transform(text => Date.parse(text));

const ORDER = 'Use a whole number from 1 to 2,000,000,000';
const entry = { id, itemId: id, entryOrder: z.int(ORDER).min(1, ORDER).max(2e9, ORDER) };

// Strict, since a misspelled field would otherwise be dropped without a word.
export const backupItem = z.strictObject({
  id,
  ...itemLimits.shape,
  stageChangedAt: instant,
  lastCheckedAt: instant.nullable(),
  createdAt: instant,
  updatedAt: instant,
});
export const backupReading = z.strictObject({ ...entry, pct: humidity, recordedAt: instant });
export const backupTasting = z.strictObject({
  ...entry,
  ...tastingLimits.shape,
  createdAt: instant,
});

/** Times are written as text. An item's humidity is left out: its latest reading says it. */
function written(field: string, value: unknown): unknown {
  if (field === 'humidityPct') return undefined;
  return typeof value === 'number' && field.endsWith('At') ? new Date(value).toISOString() : value;
}

/** One record a line, so that the file can be read and compared by eye. */
export function writeBackup({ items, readings, tastings }: Records, savedAt: Instant): string {
  const head = JSON.stringify({ format: FORMAT, version: VERSION, savedAt }, written).slice(1, -1);
  const lists = Object.entries<object[]>({ items, readings, tastings }).map(
    ([name, records]) =>
      `"${name}":[\n${records.map(record => JSON.stringify(record, written)).join(',\n')}\n]`,
  );
  // Unescaped, the replacement character would look like damage when the file is read back.
  return `{${[head, ...lists].join(',\n')}}\n`.replace(/\ufffd/g, '\\ufffd');
}
