import { BackupError } from '../../../src/services/backup/backupFiles';
import { VERSION } from '../../../src/services/backup/format';
import { readBackup } from '../../../src/services/backup/readBackup';
import { readSample } from '../../fixtures/samples';
import { BACKUP, edited } from './sample';

/** The message that the collector gets. Only that of a BackupError is shown. */
async function refusalOf(text: string) {
  const [{ reason }] = await Promise.allSettled([readBackup(text)]);
  expect(reason).toBeInstanceOf(BackupError);
  return reason.message;
}

test('a backup cut off at any byte, even inside a letter, is said to be cut off', async () => {
  const bytes = Buffer.from(BACKUP.trim());
  const messages = new Set();
  for (let length = 1; length < bytes.length; length++) {
    messages.add(await refusalOf(bytes.toString('utf8', 0, length)));
  }
  expect([...messages]).toEqual(["This file is cut off or garbled: it isn't complete JSON."]);
});

test.each(['', ' \r\n', '\ufeff'])('the file %j is said to be empty', async text => {
  expect(await refusalOf(text)).toBe('This file is empty.');
});

test.each([
  'null',
  '52',
  '[]',
  '{}',
  '"slowleaf-backup"',
  '{"format":"other","version":1,"items":[]}',
])('the JSON %s is said to be foreign', async text => {
  expect(await refusalOf(text)).toBe("This file isn't a Slowleaf backup.");
});

test.each([
  ['a spreadsheet', 'Name,Brand\nReserva,Peñón\n'],
  ['a web page', '<!doctype html><title>Sign in</title>'],
  ['a database', readSample('database-1.db').toString()],
])('%s is said to be foreign', async (_, text) => {
  expect(await refusalOf(text)).toMatch(/^This file isn't a Slowleaf backup/);
});

test.each([
  ['latin1', BACKUP.replace(/[\u0100-\uffff]/g, '?')],
  ['utf16le', `\ufeff${BACKUP}`],
])('a backup saved as %s is refused for not being UTF-8', async (encoding, text) => {
  expect(await refusalOf(Buffer.from(text, encoding).toString())).toContain('UTF-8');
});

test('a newer backup is said to be newer, whatever it holds', async () => {
  const text = JSON.stringify({ format: 'slowleaf-backup', version: VERSION + 1, boxes: [] });
  expect(await refusalOf(text)).toBe(
    'This backup comes from a newer version of Slowleaf. Update the app first.',
  );
});

test.each([
  ['version', undefined, 'This backup has no version.'],
  ['version', '1', 'This backup has a bad version, "1". Use a whole number.'],
  ['version', 0, 'This backup has a bad version, 0. Use 1 or more.'],
  ['tastings', undefined, 'This backup has no tastings.'],
  ['items', {}, 'This backup has a bad items, {}. Use a list.'],
  ['readings', [null], "Reading 1 isn't a record."],
])('a backup with %s set to %j is refused', async (field, value, message) => {
  expect(await refusalOf(edited(file => (file[field] = value)))).toBe(message);
});

const listOf = (file, noun: string) => file[`${noun.toLowerCase()}s`];

const withSecond = (noun: string, field: string, value: unknown) =>
  edited(file => (listOf(file, noun)[1][field] = value));

test.each([
  ['Item', 'id', 'a,b', 'Use 1 to 64 letters, digits, hyphens or underscores'],
  ['Item', 'name', ' ', 'Enter a name'],
  ['Item', 'brand', 7, 'Use text'],
  ['Item', 'productionYear', 19, 'Use a whole number from 1900 to 9999'],
  ['Item', 'quantity', 1000, 'Use a whole number from 0 to 999'],
  ['Item', 'quantity', 2.5, 'Use a whole number from 0 to 999'],
  ['Item', 'quantity', '5', 'Use a whole number from 0 to 999'],
  ['Item', 'purchaseDate', '01/02/2024', 'Use a real date, as YYYY-MM-DD'],
  ['Item', 'stage', 'Smoked', 'Use one of Aging, Opened, Finished'],
  ['Item', 'createdAt', '2024-02-01T12:00:00', 'Use a time such as 2026-11-14T20:30:00Z'],
  ['Reading', 'pct', 100.1, 'Use a number from 0 to 100'],
  ['Reading', 'pct', null, 'Use a number from 0 to 100'],
  ['Reading', 'pct', 69.55, 'Use at most one decimal place'],
  ['Reading', 'entryOrder', 0, 'Use a whole number from 1 to 2,000,000,000'],
  ['Tasting', 'tastedOn', '2023-02-29', 'Use a real date, as YYYY-MM-DD'],
  ['Tasting', 'strength', 'Full', 'Use one of Mild, MildMedium, Medium'],
  ['Tasting', 'flavorTags', 'Cocoa', 'Use a list of flavor tags'],
  ['Tasting', 'rating', 6, 'Use a whole number from 1 to 5'],
])('%s with the %s %j is named, with the fix', async (noun, field, value, fix) => {
  expect(await refusalOf(withSecond(noun, field, value))).toBe(
    `${noun} 2 has a bad ${field}, ${JSON.stringify(value)}. ${fix}.`,
  );
});

test.each([
  ['a missing field', 'rating', undefined, 'has no rating'],
  ['a misspelled field', 'note', 'Cedar', 'has an unknown field, "note"'],
  [
    'an unknown tag',
    'flavorTags',
    ['Hay', 'Miso'],
    'has a bad flavorTags, "Miso". Use one of the 20 flavor tags',
  ],
  [
    'notes over the limit',
    'notes',
    '🔥'.repeat(2001),
    `has a bad notes, "${'🔥'.repeat(19)}…. Too long: 2,001 of 2,000 characters`,
  ],
])('a tasting with %s is named', async (_, field, value, cause) => {
  expect(await refusalOf(withSecond('Tasting', field, value))).toBe(`Tasting 2 ${cause}.`);
});

test.each([
  ['Item', 'id'],
  ['Reading', 'id'],
  ['Tasting', 'id'],
  ['Reading', 'entryOrder'],
  ['Tasting', 'entryOrder'],
])('%s with a repeated %s is named', async (noun, field) => {
  const taken = listOf(JSON.parse(BACKUP), noun)[0][field];
  expect(await refusalOf(withSecond(noun, field, taken))).toBe(
    `${noun} 2 repeats the ${field} ${JSON.stringify(taken)}.`,
  );
});

test.each(['Reading', 'Tasting'])('%s without its item is named', async noun => {
  expect(await refusalOf(withSecond(noun, 'itemId', 'gone'))).toBe(
    `${noun} 2 belongs to an item that isn't in the file.`,
  );
});

test('a bad record at the end of a long file is found, and counted from the start', async () => {
  const text = edited(file => {
    const [tasting] = file.tastings;
    file.tastings = Array.from({ length: 4321 }, (_, n) => ({
      ...tasting,
      id: `t${n}`,
      entryOrder: n + 1,
    }));
    file.tastings.at(-1).rating = 0;
  });
  expect(await refusalOf(text)).toMatch(/^Tasting 4,321 has a bad rating/);
});
