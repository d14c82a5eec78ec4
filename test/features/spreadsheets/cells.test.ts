/**
 * @jest-environment ./test/setup/zoneEnvironment.js
 */
import { inEachZone } from '../../support/zones';
import { csv, itemsOf, planOf, workbook } from './importing';

/** Each cell of a column as its field's value, or as its line in the notes. */
async function read(header, field, cells) {
  const items = await itemsOf(csv(`Name\t${header}`, ...cells.map(cell => `A\t${cell}`)));
  return items.map(item => item.notes ?? item[field]);
}

test.each([
  ['2024-09-02', '2024-09-02'],
  ['2024/9/2 7:30 PM', '2024-09-02'],
  ['2024-09-02T23:30:00.000Z', '2024-09-02'],
  ['Monday, September 2nd, 2024', '2024-09-02'],
  ['Sept. 2 2024', '2024-09-02'],
  ['02-SEP-24', '2024-09-02'],
  ['31.12.98', '1998-12-31'],
  ['1/1/27', '2027-01-01'],
  ['2/2/27', '1927-02-02'],
  ...['2/30/2024', '2027-01-08', 'Sep 2024', '45537', '13/13/24', 'Mayo 2 2024'].map(cell => [
    cell,
    `Acquired: ${cell}`,
  ]),
])('the date %j gives %j', async (cell, result) => {
  expect(await read('Acquired', 'purchaseDate', [cell])).toEqual([result]);
});

test.each([
  ['Acquired', 'purchaseDate', ['3/4/24', '25/4/24'], ['2024-04-03', '2024-04-25']],
  [
    'Qty',
    'quantity',
    ['10.0', '５', '2.5', '1.000', 'box'],
    [10, 5, 'Qty: 2.5', 'Qty: 1.000', 'Qty: box'],
  ],
  ['RH', 'humidityPct', ['69.50%', '0', '69.55'], [69.5, 0, 'RH: 69.55']],
  [
    'Box date',
    'productionYear',
    ['2019.0', 'Nov 2022', '11/14/21', '2019.5', '2018/19'],
    [2019, 2022, 2021, 'Box date: 2019.5', 'Box date: 2018/19'],
  ],
  ['Price', 'priceEach', ['1.250', '8,40'], ['1,250.00', '8.40']],
  ['Price', 'priceEach', ['1.255', '1,250', '$8.4'], ['1.26', '1,250.00', '$8.40']],
  ['Price', 'priceEach', ['1.250', '12'], ['Price: 1.250', '12.00']],
  ['Box price', 'priceEach', ['$250'], ['Box price: $250']],
  [
    'Body',
    'strength',
    ['Mild to medium', 'MILD/MEDIUM', 'Full'],
    ['MildMedium', 'MildMedium', 'Body: Full'],
  ],
  [' STATUS: ', 'stage', ['opened.', 'Resting'], ['Opened', 'STATUS: Resting']],
  ['Márca', 'brand', ['Oliva', 'x'.repeat(81)], ['Oliva', `Márca: ${'x'.repeat(81)}`]],
])('under %j, for the %s, %j give %j', async (header, field, cells, results) => {
  expect(await read(header, field, cells)).toEqual(results);
});

test("one column's day above 12 settles the file's other dates, and a mixed column asks", async () => {
  const settled = await planOf(csv('Name,Acquired,Date smoked', 'A,25/1/24,3/4/24'));
  expect([settled.unsettledDate, settled.additions.tastings[0].tastedOn]).toEqual([
    undefined,
    '2024-04-03',
  ]);
  const mixed = await planOf(csv('Name,Acquired', 'A,25/1/24', 'B,1/25/24', 'C,3/4/24'));
  expect(mixed.unsettledDate).toBe('3/4/24');
});

test.each([
  [
    ['4', '3.5', '0', 'good'],
    undefined,
    [
      [4, null],
      [4, 'Score: 3.5'],
      [1, 'Score: 0'],
      [null, 'Score: good'],
    ],
  ],
  [
    ['80', '90', '950'],
    undefined,
    [
      [4, null],
      [5, 'Score: 90'],
      [null, 'Score: 950'],
    ],
  ],
  [
    ['4', '5'],
    10,
    [
      [2, null],
      [3, 'Score: 5'],
    ],
  ],
])('the scores %j, out of %p, become stars', async (cells, scale, results) => {
  const { additions } = await planOf(
    csv('Name,Date,Score', ...cells.map(cell => `A,2025-01-01,${cell}`)),
    { scale },
  );
  expect(additions.tastings.map(({ rating, notes }) => [rating, notes])).toEqual(results);
});

inEachZone(() => {
  test("a workbook's own dates, percents and sums read as it shows them", async () => {
    const file = await workbook({
      List: [
        ['Name', 'Purchased', 'RH', 'Price', 'Year', 'Opened on'],
        [
          1926,
          new Date(Date.UTC(2024, 2, 4)),
          { value: 0.695, format: '0.0%' },
          1.125,
          2019,
          new Date(Date.UTC(2025, 0, 1, 21, 30)),
        ],
      ],
    });
    expect(await itemsOf(file)).toMatchObject([
      {
        name: '1926',
        purchaseDate: '2024-03-04',
        humidityPct: 69.5,
        priceEach: '1.13',
        productionYear: 2019,
        notes: 'Opened on: 2025-01-01 21:30',
      },
    ]);
  });
});
