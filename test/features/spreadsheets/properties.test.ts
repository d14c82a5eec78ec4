import fc from 'fast-check';
import Papa from 'papaparse';
import * as v from 'valibot';
import { FIELD_LABELS } from '../../../src/features/spreadsheets/columns/headers';
import { KINDS } from '../../../src/features/spreadsheets/columns/layout';
import { identityKey } from '../../../src/features/spreadsheets/plan/identity';
import { itemsCsv, tastingsCsv } from '../../../src/features/spreadsheets/writeCsv';
import { fromKeys, keysOf, pick } from '../../../src/shared/collections';
import { locationKey } from '../../../src/shared/domain/items/locations';
import { TASTING_LABELS, tastingFieldsSchema } from '../../../src/shared/domain/records/entries';
import { FLAVOR_TAGS } from '../../../src/shared/domain/records/flavors';
import {
  ITEM_FIELD_NAMES,
  itemFieldsSchema,
  STAGES,
} from '../../../src/shared/domain/records/item';
import { STRENGTHS } from '../../../src/shared/domain/records/limits';
import { entriesOf } from '../../../src/shared/domain/records/records';
import { cleanLine, cleanText } from '../../../src/shared/domain/text/clean';
import { Refusal } from '../../../src/shared/errors';
import { createMemoryRepository } from '../../standIns/memoryRepository';
import { launch } from '../../support/launch';
import { byId, byItem } from '../../support/maps';
import { anItem, aTasting } from '../../support/records';
import { csv, importInto, planOf, sampleFile, TODAY, workbook } from './importing';

const SEEDED = { seed: 18, numRuns: 150, includeErrorInReport: true };

const AWKWARD = [
  '=1+1',
  "'=x",
  "''@",
  '-',
  '+1\n2',
  'Total',
  'Name',
  '"',
  'a,b;c',
  '007',
  '3/4/24',
  "'",
  'sep=;',
  '1.250',
  '\t',
  '\r\n',
];
const typed = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string(),
  fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength: 2 }),
);
const [line, notes] = [typed.map(cleanLine), typed.map(cleanText)];
const day = fc.constantFrom('1900-01-01', '2024-02-29', '2024-03-04', TODAY);
const shared = {
  strength: fc.constantFrom(null, ...STRENGTHS),
  flavorTags: fc.subarray([...FLAVOR_TAGS]),
  notes,
};

const anyBox = fc.record({
  item: fc.record({
    ...fromKeys(ITEM_FIELD_NAMES, () => line),
    ...shared,
    name: line.filter(Boolean),
    productionYear: fc.constantFrom(null, 1900, 2027),
    quantity: fc.constantFrom(0, 1, 999),
    humidityPct: fc.constantFrom(null, 0, 0.5, 1, 69.5, 100),
    priceEach: fc.constantFrom(
      null,
      '0.00',
      '$12.50',
      '€1,250.00',
      'CHF 9,999,999.99',
      'kr 1.25',
      'Fr. 3.00',
    ),
    purchaseDate: fc.option(day),
    stage: fc.constantFrom(...STAGES),
  }),
  tastings: fc.array(
    fc.record({ ...shared, tastedOn: day, rating: fc.constantFrom(null, 1, 3, 5) }),
    { maxLength: 3 },
  ),
});

const anyJournal = fc
  .uniqueArray(anyBox, { selector: ({ item }) => identityKey(item), minLength: 1, maxLength: 6 })
  .filter(
    boxes =>
      new Set(boxes.map(({ item }, n) => (item.location ? locationKey(item.location) : n))).size ===
      boxes.length,
  );

const contents = ({ items, tastings }) =>
  new Map(
    [...items.values()].map(item => [
      identityKey(item),
      [
        pick(item, ITEM_FIELD_NAMES),
        entriesOf(tastings, item.id).map(each => pick(each, keysOf(TASTING_LABELS))),
      ],
    ]),
  );

test('any journal, exported and imported into an empty app, has the same fields and no formula', async () => {
  async function roundTrip(boxes) {
    const [from, to] = [
      await launch(createMemoryRepository()),
      await launch(createMemoryRepository()),
    ];
    await from.journal.importRecords({
      items: boxes.map(({ item }, n) => ({ ...item, id: `i${n}` })),
      tastings: boxes.flatMap(({ tastings }, n) =>
        tastings.map(each => ({ ...each, itemId: `i${n}` })),
      ),
    });
    for (const write of from.state().tastings.size > 0 ? [itemsCsv, tastingsCsv] : [itemsCsv]) {
      const text = write(from.state());
      expect(
        Papa.parse(text, { delimiter: ',' })
          .data.flat()
          .filter(cell => /^[=+\-@]/.test(cell)),
      ).toEqual([]);
      expect(await importInto(to, csv(text))).toMatchObject({
        leftOut: [],
        unsettledDate: undefined,
      });
    }
    expect(contents(to.state())).toEqual(contents(from.state()));
  }
  await fc.assert(fc.asyncProperty(anyJournal, roundTrip), SEEDED);
});

test("an export has a byte-order mark, the screen's words and ISO dates", () => {
  const items = byId([anItem({ id: 'item', name: '=Panetela', purchaseDate: '2024-04-03' })]);
  const tastings = byItem([aTasting({ strength: 'MildMedium', flavorTags: ['Cocoa', 'Hay'] })]);
  expect(tastingsCsv({ items, tastings })).toBe(
    '\ufeffName,Brand,Line,Vitola,Production year,Purchase date,Date,Rating,Strength,Flavor tags,Notes\r\n' +
      `"'=Panetela",,,,,2024-04-03,2025-01-15,,Mild-Medium,"Cocoa, Hay",\r\n`,
  );
});

async function expectValidOrRefused(file, kind) {
  const [{ value, reason }] = await Promise.allSettled([planOf(file, { kind })]);
  if (!value) return expect(reason).toBeInstanceOf(Refusal);
  const { items, tastings } = value.additions;
  expect(items.filter(item => !v.is(itemFieldsSchema, pick(item, ITEM_FIELD_NAMES)))).toEqual([]);
  expect(
    tastings.filter(each => !v.is(tastingFieldsSchema, pick(each, keysOf(TASTING_LABELS)))),
  ).toEqual([]);
}

test('random cells give only valid records', async () => {
  const figures = fc.string({ unit: fc.constantFrom(...'0129./-, $%', 'Mar', '2024') });
  const headers = Object.values(FIELD_LABELS);
  const row = fc.array(fc.oneof(typed, figures, day), {
    minLength: headers.length,
    maxLength: headers.length + 2,
  });
  const reads = async (rows, kind) => {
    const file = csv(Papa.unparse([headers, ...rows]));
    await planOf(file, { kind });
    await expectValidOrRefused(file, kind);
  };
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 2 }), fc.constantFrom(...KINDS), reads),
    SEEDED,
  );
});

test('a file cut off anywhere gives valid records or a refusal', async () => {
  const files = [
    sampleFile('ledger.csv'),
    sampleFile('smoking-log.csv'),
    await workbook({ List: [['Name'], ['Toro']] }),
  ];
  const cutOff = (file, end) =>
    expectValidOrRefused({ ...file, bytes: file.bytes.subarray(0, end % file.bytes.length) });
  await fc.assert(fc.asyncProperty(fc.constantFrom(...files), fc.nat(), cutOff), {
    ...SEEDED,
    numRuns: 400,
  });
});
