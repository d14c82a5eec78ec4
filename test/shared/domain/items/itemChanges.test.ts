import { deleteReading } from '../../../../src/shared/domain/humidity/readingChanges';
import * as rules from '../../../../src/shared/domain/items/itemChanges';
import { byItem } from '../../../support/maps';
import { anItem, aReading, itemFields } from '../../../support/records';

const now = Date.UTC(2026, 2, 10);
const stamp = { now, newEntry: () => ({ id: 'new', entryOrder: 7 }) };
const fields = itemFields({ humidityPct: 69, quantity: 5, flavorTags: ['Cocoa'] });
const item = anItem({ ...fields, id: 'box' });

const updated = patch => ({
  kind: 'updateItems',
  patches: [{ id: 'box', ...patch, updatedAt: now }],
});
const read = pct => ({
  kind: 'addReadings',
  readings: [{ id: 'new', itemId: 'box', entryOrder: 7, pct, recordedAt: now }],
});

test('a new item counts its stage from now, and has never been checked', () => {
  expect(rules.addItems([itemFields({ id: 'box' })], stamp)).toMatchObject([
    { items: [{ id: 'box', stageChangedAt: now, createdAt: now, lastCheckedAt: null }] },
  ]);
});

test.each([0, 72])('a humidity of %d that is new or changed adds a reading', humidityPct => {
  expect(rules.addItems([itemFields({ id: 'box', humidityPct })], stamp)[1]).toEqual(
    read(humidityPct),
  );
  for (const before of [item, { ...item, humidityPct: null }]) {
    const changes = rules.editItem(before, { humidityPct }, stamp);
    expect(changes).toEqual([updated({ humidityPct }), read(humidityPct)]);
  }
});

test.each([
  ['saving the form untouched', { ...fields, flavorTags: ['Cocoa'] }],
  ['blanking the humidity', { humidityPct: null }],
  ['choosing the current stage', { stage: 'Aging' }],
])('%s changes nothing', (_, edit) => {
  expect(rules.editItem(item, edit, stamp)).toEqual([]);
});

test('editing one field touches no other', () => {
  const changes = rules.editItem(item, { ...fields, brand: 'Oliva' }, stamp);
  expect(changes).toEqual([updated({ brand: 'Oliva' })]);
});

test.each([
  ['Aging', 'Opened'],
  ['Aging', 'Finished'],
  ['Finished', 'Aging'],
])('a move from %s to %s is timed', (from, stage) => {
  const changes = rules.editItem({ ...item, stage: from }, { stage }, stamp);
  expect(changes).toEqual([updated({ stage, stageChangedAt: now })]);
});

test('steps are relative, and stop at 0 and 999', () => {
  expect(rules.stepQuantity(item, -1, stamp)).toEqual([updated({ quantity: 4 })]);
  expect(rules.stepQuantity({ ...item, quantity: 0 }, -1, stamp)).toEqual([]);
  expect(rules.stepQuantity({ ...item, quantity: 999 }, 1, stamp)).toEqual([]);
});

test('logging the same humidity again is a reading too', () => {
  expect(rules.updateWithReading({ id: 'box', humidityPct: 69 }, stamp)).toEqual([
    updated({ humidityPct: 69 }),
    read(69),
  ]);
});

test.each([
  ['the latest', [96, 0, 70], 0, 0],
  ['an earlier', [69, 96], 1, 69],
  ['the only', [96], 0, null],
])('after deleting %s reading, the item mirrors what is left', (_, pcts, at, humidityPct) => {
  const readings = pcts.map((pct, age) => aReading({ pct, itemId: 'box', entryOrder: 9 - age }));
  const history = { readings: byItem(readings), rounds: new Map() };
  expect(deleteReading(readings[at], 'box', history, now)).toEqual([
    { kind: 'deleteReadings', readings: [readings[at]] },
    updated({ humidityPct }),
  ]);
});

test('only Aging items are marked checked', () => {
  const opened = anItem({ stage: 'Opened' });
  expect(rules.markChecked([item, opened], now)).toEqual([updated({ lastCheckedAt: now })]);
  expect(rules.markChecked([opened], now)).toEqual([]);
});
