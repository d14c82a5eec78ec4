import { readSpreadsheet } from '../../../src/features/spreadsheets/read/readSpreadsheet';
import { Refusal } from '../../../src/shared/errors';
import { csv, workbook } from './importing';

const names = count => [
  ['Name', 'Qty'],
  ...Array.from({ length: count }, (_, n) => [`Pirámide ${n}`, 5]),
];
const encoded = encoding => ({ name: 'list.csv', bytes: Buffer.from('Name\nSeñorita', encoding) });

test.each([
  [
    'an old workbook',
    () => ({ ...csv('Name', 'A'), name: 'List.XLS' }),
    /can't read \.xls files\. Save it as \.xlsx or CSV UTF-8/,
  ],
  ['Latin-1', () => encoded('latin1'), /isn't UTF-8 text\. Save it as/],
  ['UTF-16', () => encoded('utf16le'), /isn't UTF-8 text\. Save it as/],
  [
    'text named as a workbook',
    () => ({ ...csv('Name', 'A'), name: 'list.xlsx' }),
    /isn't an \.xlsx workbook/,
  ],
  ['nothing', () => csv(''), /no list in it/],
  ['a header alone', () => csv('Name,Brand'), /no list in it/],
  ['an open quote', () => csv('Name', 'A', '"B', 'C'), /^Row 3 has a quote mark/],
  ['201 columns', () => csv('Name', 'A,'.repeat(201)), /more than 200 columns/],
  ['100,001 rows', () => csv(names(100_001).join('\n')), /more than 100,000 rows/],
  ['over 25 MB', () => csv('x'.repeat(25_000_001)), /up to 25 MB/],
  [
    'a workbook of 10,001 rows',
    () => workbook({ List: names(10_001) }),
    /more than 10,000 rows\. Save it as CSV UTF-8/,
  ],
  [
    'a workbook of 201 columns',
    () => workbook({ List: [['Name'], Array(201).fill('A')] }),
    /more than 200 columns/,
  ],
])('a file with %s is refused, with the cause', async (_, make, message) => {
  const [{ reason }] = await Promise.allSettled([readSpreadsheet(await make())]);
  expect([reason instanceof Refusal, reason.message]).toEqual([
    true,
    expect.stringMatching(message),
  ]);
});

test('100,000 rows with quoted line breaks are read whole, and numbered as a spreadsheet would', async () => {
  const [{ rows }] = await readSpreadsheet(
    csv('Name,Notes', '"A ""B""","One\r\nTwo"\r\n'.repeat(100_000)),
  );
  expect(new Set(rows.map(({ cells }) => cells.join('|')))).toEqual(new Set(['A "B"|One\nTwo']));
  expect([rows.length, rows.at(-1).number]).toEqual([100_000, 100_001]);
});
