import { readBackup } from '../../../src/services/backup/readBackup';
import { VERSION } from '../../../src/services/backup/upgrades';
import { Refusal } from '../../../src/shared/errors';
import { readSample } from '../../fixtures/samples';
import { BACKUP, edited } from './sample';

/** The message that the collector gets. Only that of a Refusal is shown. */
async function refusalOf(contents: string | Buffer) {
  const [{ reason }] = await Promise.allSettled([readBackup(Buffer.from(contents))]);
  expect(reason).toBeInstanceOf(Refusal);
  return reason.message;
}

test('a backup cut off at any byte, even inside a letter, is said to be cut off', async () => {
  const bytes = Buffer.from(BACKUP.trim());
  const messages = new Set();
  for (let length = 1; length < bytes.length; length++) {
    messages.add(await refusalOf(bytes.subarray(0, length)));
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
])('%s is said to be foreign', async (_, text) => {
  expect(await refusalOf(text)).toMatch(/^This file isn't a Slowleaf backup/);
});

test.each([
  ['latin1', BACKUP.replace(/[\u0100-\uffff]/g, '?')],
  ['utf16le', `\ufeff${BACKUP}`],
])('a backup saved as %s is refused for not being UTF-8', async (encoding, text) => {
  expect(await refusalOf(Buffer.from(text, encoding))).toContain('UTF-8');
});

test('a database is refused for not being text', async () => {
  expect(await refusalOf(readSample('database-1.db'))).toBe(
    "This file isn't UTF-8 text, as a backup is.",
  );
});

test('brackets inside text do not count as nesting', async () => {
  const notes = `\\"${'['.repeat(50)}`;
  const { records } = await readBackup(
    Buffer.from(edited(file => (file.tastings[0].notes = notes))),
  );
  expect(records.tastings[0].notes).toBe(notes);
});

test('a newer backup is said to be newer, whatever it holds', async () => {
  const text = JSON.stringify({ format: 'slowleaf-backup', version: VERSION + 1, boxes: [] });
  expect(await refusalOf(text)).toBe(
    'This backup comes from a newer version of Slowleaf. Update the app first.',
  );
});

test.each([
  ['version', undefined, 'This backup: The version is missing.'],
  ['version', '1', `This backup: The version can't be "1". Use a whole number from 1 up.`],
  ['version', 0, "This backup: The version can't be 0. Use a whole number from 1 up."],
  ['tastings', undefined, 'This backup: The list of tastings is missing.'],
  ['tastings', null, "This backup: The list of tastings can't be null. Use a list."],
  ['items', {}, "This backup: The list of items can't be {}. Use a list."],
  ['settings', 7, "This backup: Settings can't be 7."],
  [
    'settings',
    { agingReminders: true, reminderIntervalDays: 45 },
    "This backup: Time between checks can't be 45. Use one of 30, 60, 90.",
  ],
  ['readings', [null], "Reading 1: null isn't a record."],
])('a backup with %s set to %j is refused', async (field, value, message) => {
  expect(await refusalOf(edited(file => (file[field] = value)))).toBe(message);
});

const listOf = (file, noun: string) => file[`${noun.toLowerCase()}s`];

const withSecond = (noun: string, field: string, value: unknown) =>
  edited(file => (listOf(file, noun)[1][field] = value));

const SECOND = {
  Item: 'Item 2 (Corona)',
  Reading: 'Reading 2 (葉巻 Lancero 🍂)',
  Tasting: 'Tasting 2 (Corona, Feb 29, 2024)',
};

test.each([
  ['Item', 'id', 'a,b', 'Its id', 'Use 1 to 64 letters, digits, hyphens or underscores'],
  ['Item', 'brand', 7, 'Brand', 'Use text'],
  ['Item', 'productionYear', 19, 'Production year', 'Use a whole number from 1900 to 9999'],
  ['Item', 'quantity', 1000, 'Quantity', 'Use a whole number from 0 to 999'],
  ['Item', 'quantity', 2.5, 'Quantity', 'Use a whole number from 0 to 999'],
  ['Item', 'quantity', '5', 'Quantity', 'Use a whole number from 0 to 999'],
  ['Item', 'priceEach', '12.5', 'Price each', 'Use a price such as $1,250.00'],
  ['Item', 'purchaseDate', '01/02/2024', 'Purchase date', 'Use a real date, as YYYY-MM-DD'],
  ['Item', 'stage', 'Smoked', 'Stage', 'Use one of Aging, Opened, Finished'],
  [
    'Item',
    'createdAt',
    '2024-02-01T12:00:00',
    'The time of entry',
    'Use a time such as 2026-11-14T20:30:00Z',
  ],
  ['Reading', 'pct', 100.1, 'Humidity %', 'Use a number from 0 to 100'],
  ['Reading', 'pct', null, 'Humidity %', 'Use a number from 0 to 100'],
  ['Reading', 'pct', 69.55, 'Humidity %', 'Use at most one decimal place'],
  ['Reading', 'entryOrder', 0, 'The order of entry', 'Use a whole number from 1 to 2,000,000,000'],
  ['Tasting', 'strength', 'Full', 'Strength', 'Use one of Mild, MildMedium, Medium'],
  ['Tasting', 'flavorTags', 'Cocoa', 'Flavor tags', 'Use a list of flavor tags'],
  ['Tasting', 'rating', 6, 'Rating', 'Use a whole number from 1 to 5'],
])(
  "%s with the %s %j is named in the screen's words, with the fix",
  async (noun, field, value, label, fix) => {
    expect(await refusalOf(withSecond(noun, field, value))).toBe(
      `${SECOND[noun]}: ${label} can't be ${JSON.stringify(value)}. ${fix}.`,
    );
  },
);

test.each([
  ['Item', 'name', ' ', `Item 2: Name can't be " ". Enter a name.`],
  [
    'Tasting',
    'tastedOn',
    '2023-02-29',
    `Tasting 2 (Corona): Date can't be "2023-02-29". Use a real date, as YYYY-MM-DD.`,
  ],
  ['Reading', 'itemId', 'gone', 'Reading 2: Its item is missing.'],
  ['Tasting', 'itemId', 'gone', 'Tasting 2 (Feb 29, 2024): Its item is missing.'],
  [
    'Draft',
    'tastingId',
    'gone',
    'Draft 2 (Reserva Añeja No. 2, Jun 15, 2024): Its tasting is missing.',
  ],
])('%s with the %s %j is named by what is left', async (noun, field, value, message) => {
  expect(await refusalOf(withSecond(noun, field, value))).toBe(message);
});

test('a round that names a missing item is named', async () => {
  expect(await refusalOf(edited(file => file.rounds[0].itemIds.push('gone')))).toBe(
    'Round 1: One of its items is missing.',
  );
});

test.each([
  ['a missing field', 'rating', undefined, 'Rating is missing'],
  ['a misspelled field', 'note', 'Cedar', 'There is no field called "note"'],
  [
    'an unknown tag',
    'flavorTags',
    ['Hay', 'Miso'],
    `Flavor tags can't be "Miso". Use one of the 20 flavor tags`,
  ],
  [
    'notes over the limit',
    'notes',
    '🔥'.repeat(2001),
    `Notes can't be "${'🔥'.repeat(19)}…. Too long: 2,001 of 2,000 characters`,
  ],
])('a tasting with %s is named', async (_, field, value, cause) => {
  expect(await refusalOf(withSecond('Tasting', field, value))).toBe(`${SECOND.Tasting}: ${cause}.`);
});

test.each([
  ['Item', 'id', 'Its id'],
  ['Reading', 'id', 'Its id'],
  ['Tasting', 'id', 'Its id'],
  ['Reading', 'entryOrder', 'Its place in the order of entry'],
  ['Tasting', 'entryOrder', 'Its place in the order of entry'],
])('%s with a repeated %s is named', async (noun, field, label) => {
  const taken = listOf(JSON.parse(BACKUP), noun)[0][field];
  expect(await refusalOf(withSecond(noun, field, taken))).toBe(
    `${SECOND[noun]}: ${label} is used twice.`,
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
  expect(await refusalOf(text)).toMatch(/^Tasting 4,321 \(.*\): Rating can't be 0/);
});
