import { guessLayout, withTarget } from '../../../src/features/spreadsheets/columns/layout';
import { readSpreadsheet } from '../../../src/features/spreadsheets/read/readSpreadsheet';
import { NOTHING_STORED } from '../../../src/services/journal/state';
import { byId } from '../../support/maps';
import { anItem } from '../../support/records';
import { csv, planOf } from './importing';

test.each([
  ['Name,Date,Qty', 'A,2025-01-01,5', 'Items', 'name,purchaseDate,quantity'],
  ['Name,Date,Rating', 'A,2025-01-01,5', 'Tastings', 'name,tastedOn,rating'],
  [
    'Name,Date,Price,Acquired',
    'A,2025-01-01,5,2024-01-01',
    'Tastings',
    'name,tastedOn,priceEach,purchaseDate',
  ],
  ['Name,Bought,Smoked', 'A,20,3', 'Items', 'name,quantity,noteLine'],
  ['Name,Bought,Smoked', 'A,2024-01-01,2025-01-01', 'Tastings', 'name,purchaseDate,tastedOn'],
  ['Name,Qty,In stock,Date smoked', 'A,20,3', 'Items', 'name,noteLine,quantity,noteLine'],
  ['Name,Smoked,Score,My rating', 'A,2025-01-01,94,4', 'Tastings', 'name,tastedOn,noteLine,rating'],
  ['Cigar,Comments,Review', 'A,b,c,d', 'Items', 'name,notes,noteLine,noteLine'],
])('the columns %s over %s are %s: %s', async (header, row, kind, targets) => {
  const [table] = await readSpreadsheet(csv(header, row));
  expect(guessLayout(table)).toEqual({ kind, targets: targets.split(',') });
});

test('giving a field to one column sends the column that had it to the notes', () => {
  const layout = { kind: 'Items', targets: ['name', 'brand', 'skip'] };
  expect(withTarget(layout, 1, 'name').targets).toEqual(['noteLine', 'name', 'skip']);
  expect(withTarget(layout, 1, 'skip').targets).toEqual(['name', 'skip', 'skip']);
});

test('titles, repeated headers and totals are no records, and a row is left out only for a cause', async () => {
  const { additions, leftOut } = await planOf(
    csv(
      'My list, 2025',
      '',
      'Brand;Name;Qty;Notes',
      'Total Flame;Toro;2',
      'BRAND;name;qty;notes',
      'Oliva Total;;2',
      ';;3',
      `;Long;x;${'x'.repeat(1999)}`,
      ';Stray;1;;More',
      'Subtotal:;;5',
    ),
  );
  expect(additions.items).toMatchObject([
    { name: 'Toro' },
    { name: 'Stray', notes: 'Column E: More' },
  ]);
  expect(leftOut).toEqual([
    { number: 7, text: 'has no name' },
    { number: 8, text: 'would have notes of over 2,000 characters' },
  ]);
});

test('rows that are already here are skipped one for one', async () => {
  const stored = { ...NOTHING_STORED, items: byId([anItem({ name: 'Señorita' })]) };
  const { additions, alreadyHere } = await planOf(
    csv('Name,Year', 'senorita', 'Señorita', 'Señorita,2019'),
    {},
    stored,
  );
  expect([additions.items.length, alreadyHere]).toEqual([2, [{ number: 2, text: 'senorita' }]]);
});

test.each([
  ['an equal item before one that merely fits', 'Toro,,2025-06-01', 'bare'],
  ['the last one bought by that day', 'Toro,Oliva,2025-06-01', '2025'],
  ['an earlier box for an earlier day', 'toro,OLIVA,2024-06-01', '2024'],
  ['the first, before any was bought', 'Toro,Oliva,2020-06-01', '2024'],
  ['one that differs on nothing that both fill', 'Toro,Padrón,2025-06-01', 'bare'],
])('a tasting takes %s', async (_, row, itemId) => {
  const boxes = ['2026', '2024', '2025'].map(id =>
    anItem({ id, name: 'Toro', brand: 'Oliva', purchaseDate: `${id}-01-01` }),
  );
  const stored = {
    ...NOTHING_STORED,
    items: byId([...boxes, anItem({ id: 'bare', name: 'Toro' })]),
  };
  const { additions } = await planOf(csv('Name,Brand,Date', row), {}, stored);
  expect(additions).toMatchObject({ items: [], tastings: [{ itemId }] });
});

test("a log's origin goes to the item that it makes, and what a later row says differently to its notes", async () => {
  const rows = ['Cuba', 'cuba', 'Peru'].map(country => `Toro,${country},2025-01-01`);
  expect((await planOf(csv('Name,Country,Date', ...rows))).additions).toMatchObject({
    items: [{ country: 'Cuba' }],
    tastings: [{ notes: null }, { notes: null }, { notes: 'Country: Peru' }],
  });
});
