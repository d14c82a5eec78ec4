import React from 'react';
import { FAVORITE, sampleJournal } from '../../dev/sample/collection';
import * as timeline from '../../src/features/tastings/timeline/timelineRows';
import * as textModule from '../../src/shared/ui/Text';
import { CARDS, fits, JOURNAL, NOW } from '../scenarios/user';
import { standIns } from './devices';
import { userOn } from './host';
import { viewsShown } from './look';

// Speed is guarded by counts. Nearly everything that draws has a Text in it, so those are counted.
const drawText = jest.spyOn(textModule, 'Text');

async function textsDrawnBy(action: () => Promise<void>) {
  drawText.mockClear();
  await action();
  return drawText.mock.calls.length;
}

const OPEN_FAVORITE = new RegExp(`^${FAVORITE}`);
let user;

beforeEach(async () => {
  user = userOn(await standIns());
  await user.start(sampleJournal('large', 1, NOW));
});

test.each([
  ['500 items', [], CARDS],
  ['5,000 tastings', ['Timeline'], /, [A-Z][a-z]{2} \d+, \d{4}/],
  ["an item's 500 tastings", [OPEN_FAVORITE], JOURNAL],
  ['1,000 readings', [OPEN_FAVORITE, 'All readings'], /^Delete the /],
  ['an expanded category', ['Insights', /^Show all/], /match$/],
])('of %s, only a screenful is drawn', async (_, taps, row) => {
  await user.tap(...taps);
  const rows = (await user.look()).labels.filter(fits(row));
  expect(rows.length).toBeGreaterThan(3);
  expect(rows.length).toBeLessThan(20);
});

test.each([
  ['a letter of a name', ['Add item'], { Name: 'T' }, { Name: 'To' }, 1],
  ['a letter of a note', [OPEN_FAVORITE, 'Add tasting'], { Notes: 'E' }, { Notes: 'Es' }, 1],
  ['a letter of a search that finds the same', [], { Search: 'robu' }, { Search: 'robus' }, 6],
])('%s draws little again', async (_, taps, before, after, most) => {
  await user.tap(...taps);
  await user.type(before);
  const drawn = await textsDrawnBy(() => user.type(after));
  expect(drawn).toBeGreaterThan(0);
  expect(drawn).toBeLessThanOrEqual(most);
});

test.each([
  ['the item form', ['Add item'], 206],
  ['the tasting form', [OPEN_FAVORITE, 'Add tasting'], 135],
  ['Compare years', [OPEN_FAVORITE, 'Compare years'], 527],
])('%s is made of few views', async (_, taps, most) => {
  await user.tap(...taps);
  expect(viewsShown().length).toBeLessThanOrEqual(most);
});

describe('while React has no time for draws of low priority', () => {
  let deferring;
  beforeEach(() => {
    deferring = jest.spyOn(React, 'useDeferredValue').mockImplementation((_, first) => first);
  });
  afterEach(() => deferring.mockRestore());

  test.each([
    ['the item form', ['Add item'], 'Production year', 'Wrapper'],
    ['the detail', [OPEN_FAVORITE], 'Compare years', JOURNAL],
    ['the tasting form', [OPEN_FAVORITE, 'Add tasting'], 'Citrus', 'Notes'],
    ['Timeline', ['Timeline'], '5,000 tastings', /^16 (of|tastings)/],
  ])('%s leaves its lower part out of the first frame', async (_, taps, shown, notShown) => {
    const nextFrame = jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
    await user.tap(...taps);
    nextFrame.mockRestore();
    await user.see(shown);
    await user.seeNo(notShown);
  });

  test.each([
    ['the item form', ['Add item'], 'Wrapper'],
    ['the tasting form', [OPEN_FAVORITE, 'Add tasting'], 'Notes'],
  ])('%s has all of its fields a frame later', async (_, taps, field) => {
    await user.tap(...taps);
    await user.see(field);
  });
});

test('Timeline draws its newest tastings before it has sorted the rest', async () => {
  const rowsFor = jest.spyOn(timeline, 'timelineRows');
  await user.tap('Timeline');
  expect(rowsFor.mock.calls.map(([tastings]) => tastings.length)).toEqual([16, 5000]);
});

test('the stepper draws neither the tastings nor a covered screen again', async () => {
  await user.tap('Timeline', 'Insights', 'Inventory', OPEN_FAVORITE);
  expect(await textsDrawnBy(() => user.tap('Increase quantity'))).toBeLessThanOrEqual(5);
  await user.see('49 on hand');
});

test('going back draws nothing of an unchanged screen again', async () => {
  await user.tap(OPEN_FAVORITE, 'Add tasting');
  expect(await textsDrawnBy(() => user.tap('Cancel', 'Back'))).toBe(0);
});

test('moving to the next field draws only that field again', async () => {
  await user.tap('Add item');
  expect(await textsDrawnBy(() => user.type({ Quantity: '2' }))).toBeLessThanOrEqual(2);
});

test.each([
  ['a tasting', [OPEN_FAVORITE, 'Add tasting', 'Cocoa'], { Notes: 'Even' }, 8],
  ['an item', ['Add item'], { Name: 'Toro' }, 15],
])('saving %s draws neither its form nor a covered screen again', async (_, taps, typed, most) => {
  await user.tap(...taps);
  await user.type(typed);
  expect(await textsDrawnBy(() => user.tap('Save'))).toBeLessThanOrEqual(most);
  await user.see('Compare years');
});
