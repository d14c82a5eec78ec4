import { launchOnPhone, storedIn } from '../../support/launch';
import { itemFields } from '../../support/records';
import { importInto, itemsOf, planOf, sampleFile } from './importing';

const item = fields => itemFields({ id: expect.any(String), ...fields });

test('ledger.csv', async () => {
  const reserva = item({
    brand: 'Valle Hondo',
    quantity: 20,
    vitola: 'Robusto',
    purchaseDate: '2024-09-02',
    priceEach: '$12.50',
    location: 'Cabinet',
    strength: 'Medium',
    notes: 'Size: 5" x 52',
  });
  const { additions, leftOut, unsettledDate } = await planOf(sampleFile('ledger.csv'));
  expect([leftOut, unsettledDate]).toEqual([[], undefined]);
  expect(additions.items).toEqual([
    reserva,
    reserva,
    item({
      name: 'Lancero Fino',
      brand: 'Tres Lomas',
      vitola: 'Lancero',
      quantity: 0,
      stage: 'Finished',
      purchaseDate: '2025-11-23',
      priceEach: '$33.00',
      location: 'Cabinet',
      notes: 'Size: 7.5 x 38\nStrength: Medium-Full',
    }),
    item({
      name: 'Corona No. 2',
      brand: 'Casa Almendro',
      vitola: 'Corona',
      priceEach: '$9.33',
      location: 'Desktop',
      strength: 'Mild',
      notes: 'Purchased: Backordered',
    }),
  ]);
});

test('semicolons.csv, once its columns are assigned', async () => {
  const targets = [
    'brand',
    'name',
    'country',
    'productionYear',
    'quantity',
    'priceEach',
    'purchaseDate',
    'humidityPct',
  ];
  expect(await itemsOf(sampleFile('semicolons.csv'), { targets })).toEqual([
    item({
      name: 'Señorita',
      brand: 'Peña & Sol',
      country: 'Nicaragua',
      productionYear: 2019,
      quantity: 10,
      priceEach: '€8.40',
      purchaseDate: '2023-01-31',
      humidityPct: 69.5,
    }),
    item({
      name: 'Réserve; No. 1',
      brand: 'Maison Brune',
      country: 'Honduras',
      quantity: 5,
      priceEach: '€1,250.00',
      purchaseDate: '2023-02-01',
      humidityPct: 70,
    }),
  ]);
});

test('no-name.tsv', async () => {
  expect(await itemsOf(sampleFile('no-name.tsv'))).toEqual([
    item({
      name: '1926 Aniversario Torpedo',
      brand: 'Río Seco',
      line: '1926 Aniversario',
      vitola: 'Torpedo',
      quantity: 18,
      purchaseDate: '2025-07-17',
      flavorTags: ['Coffee', 'Cedar'],
      notes: 'bought: 25\nflavorNotes: Dried fig\nrating: 94',
    }),
    item({
      name: 'Petit Corona',
      brand: 'Río Seco',
      vitola: 'Petit Corona',
      quantity: 10,
      purchaseDate: '2025-08-03',
      flavorTags: ['Nuts'],
      notes: 'bought: 10',
    }),
  ]);
});

test('either-way.csv', async () => {
  const { unsettledDate, additions } = await planOf(sampleFile('either-way.csv'), {
    dateOrder: 'dayFirst',
  });
  expect([unsettledDate, additions.items]).toEqual([
    '03/04/2024',
    [
      item({ name: 'Belicoso Claro', purchaseDate: '2024-04-03' }),
      item({ name: '=Panetela', purchaseDate: '2024-06-05' }),
    ],
  ]);
});

test('smoking-log.csv, after ledger.csv', async () => {
  const app = await launchOnPhone();
  await importInto(app, sampleFile('ledger.csv'));
  const plan = await importInto(app, sampleFile('smoking-log.csv'));
  expect(plan).toMatchObject({ scale: 10, leftOut: [{ number: 4, text: 'has no usable date' }] });
  const { items, tastings } = await storedIn(app.repository);
  expect(items.slice(3)).toMatchObject([
    { name: 'Corona No. 2', quantity: 1 },
    {
      name: 'Perfecto Viejo',
      brand: 'La Niña Vieja',
      stage: 'Finished',
      quantity: 0,
      flavorTags: [],
      notes: null,
    },
  ]);
  expect(tastings).toMatchObject([
    {
      itemId: items[3].id,
      tastedOn: '2025-03-01',
      rating: 5,
      flavorTags: ['Cocoa', 'Cream'],
      notes: 'Even burn.\nBetter than last year.\nScore: 9\nDrink: Rum',
    },
    {
      itemId: items[4].id,
      tastedOn: '2025-03-08',
      rating: 3,
      flavorTags: ['Pepper'],
      notes: 'Score: 5',
    },
  ]);
});

test.each(['ledger.csv', 'semicolons.csv', 'no-name.tsv', 'either-way.csv', 'smoking-log.csv'])(
  '%s adds nothing a second time, unless asked to',
  async name => {
    const app = await launchOnPhone();
    const { additions } = await importInto(app, sampleFile(name));
    const rows = additions.tastings.length || additions.items.length;
    const again = await planOf(sampleFile(name), {}, app.state());
    expect([again.additions, again.alreadyHere.length]).toEqual([
      { items: [], tastings: [] },
      rows,
    ]);
    const anyway = await planOf(sampleFile(name), { addAnyway: true }, app.state());
    expect(Object.values(anyway.additions).flat()).toHaveLength(rows);
  },
);
