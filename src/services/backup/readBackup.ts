import * as z from 'zod';
import { chunks } from '../../shared/collections';
import type { Entry, Records } from '../../shared/domain/records/records';
import { storableText } from '../../shared/domain/text/clean';
import { formatCount } from '../../shared/domain/text/format';
import { yieldToScreen, type OnProgress } from '../../shared/tasks';
import { BackupError } from './backupFiles';
import { backupItem, backupReading, backupTasting, FORMAT, VERSION } from './format';

const RECORDS_AT_A_TIME = 2000;

const list = z.array(z.unknown(), 'Use a list');
const lists = z.object({ items: list, readings: list, tastings: list });
const versioned = z.object({ version: z.int('Use a whole number').min(1, 'Use 1 or more') });

function parseJson(text: string): unknown {
  // trim also takes off a byte-order mark.
  const json = text.trim();
  if (json === '') throw new BackupError('This file is empty.');
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError(
      json.startsWith('{') || json.includes(FORMAT)
        ? "This file is cut off or garbled: it isn't complete JSON."
        : "This file isn't a Slowleaf backup. A backup is JSON, saved as UTF-8 text.",
    );
  }
}

function describeIssue(issue: z.core.$ZodIssue, record: unknown): string {
  if (issue.code === 'unrecognized_keys') return `has an unknown field, ${brief(issue.keys[0])}`;
  if (issue.path.length === 0) return "isn't a record";
  const field = String(issue.path[0]);
  // Not the issue's own input, which may have been cleaned and so not be what the file says.
  const value = issue.path.reduce((parent: unknown, key) => Object(parent)[key], record);
  if (value === undefined) return `has no ${field}`;
  return `has a bad ${field}, ${brief(value)}. ${issue.message}`;
}

function brief(value: unknown): string {
  const text = JSON.stringify(value);
  return text.length > 40 ? `${storableText(text.slice(0, 40))}…` : text;
}

/** `place` says where the value stands in the file. */
function checked<T>(schema: z.ZodType<T>, value: unknown, place: () => string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new BackupError(`${place()} ${describeIssue(result.error.issues[0], value)}.`);
}

const nth = (noun: string, index: number): string => `${noun} ${formatCount(index + 1)}`;

function refuseRepeats<T>(noun: string, records: readonly T[], field: keyof T & string): void {
  const seen = new Set<unknown>();
  records.forEach(({ [field]: value }, index) => {
    if (seen.has(value)) {
      throw new BackupError(`${nth(noun, index)} repeats the ${field} ${brief(value)}.`);
    }
    seen.add(value);
  });
}

function inEntryOrder<T extends Entry>(noun: string, entries: T[], itemIds: Set<string>): T[] {
  refuseRepeats<Entry>(noun, entries, 'entryOrder');
  const orphan = entries.findIndex(entry => !itemIds.has(entry.itemId));
  if (orphan >= 0) {
    throw new BackupError(`${nth(noun, orphan)} belongs to an item that isn't in the file.`);
  }
  return entries.sort((a, b) => a.entryOrder - b.entryOrder);
}

/** Checks the whole file. Throws a BackupError that names the first thing wrong with it. */
export async function readBackup(text: string, onProgress?: OnProgress): Promise<Records> {
  const json = parseJson(text);
  if (!z.object({ format: z.literal(FORMAT) }).safeParse(json).success) {
    throw new BackupError("This file isn't a Slowleaf backup.");
  }
  if (text.includes('\ufffd')) {
    throw new BackupError(
      "Some of this backup's letters can't be read. Save the file as UTF-8 text.",
    );
  }
  if (checked(versioned, json, () => 'This backup').version > VERSION) {
    throw new BackupError(
      'This backup comes from a newer version of Slowleaf. Update the app first.',
    );
  }
  const file = checked(lists, json, () => 'This backup');
  const total = file.items.length + file.readings.length + file.tastings.length;
  let done = 0;

  async function read<T extends { id: string }>(
    noun: string,
    schema: z.ZodType<T>,
    values: unknown[],
  ): Promise<T[]> {
    const records: T[] = [];
    const place = (): string => nth(noun, records.length);
    for (const some of chunks(values, RECORDS_AT_A_TIME)) {
      for (const value of some) records.push(checked(schema, value, place));
      done += some.length;
      onProgress?.(done / total);
      await yieldToScreen();
    }
    refuseRepeats<{ id: string }>(noun, records, 'id');
    return records;
  }

  const items = await read('Item', backupItem, file.items);
  const ids = new Set(items.map(item => item.id));
  const readings = inEntryOrder(
    'Reading',
    await read('Reading', backupReading, file.readings),
    ids,
  );
  const tastings = inEntryOrder(
    'Tasting',
    await read('Tasting', backupTasting, file.tastings),
    ids,
  );
  const latest = new Map(readings.map(reading => [reading.itemId, reading.pct]));
  return {
    items: items.map(item => ({ ...item, humidityPct: latest.get(item.id) ?? null })),
    readings,
    tastings,
  };
}
