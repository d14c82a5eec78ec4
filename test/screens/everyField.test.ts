import { fromKeys } from '../../src/shared/collections';
import { ITEM_FIELDS } from '../../src/shared/domain/items/itemFields';
import { ITEM_FIELD_NAMES } from '../../src/shared/domain/records/item';
import { anItem } from '../support/records';
import { standIns } from './devices';
import { userOn } from './host';

// Screens lay their fields out by hand, so these name any field that a screen has forgotten.

const CHOSEN = { strength: 'Mild', flavorTags: ['Hay'], stage: 'Opened' };
const FIGURES = {
  productionYear: 2019,
  quantity: 17,
  humidityPct: 68.5,
  priceEach: '$9.50',
  purchaseDate: '2024-09-02',
};

/** Any other field is taken to be text, and holds its own name. */
const ITEM = anItem({
  ...fromKeys(ITEM_FIELD_NAMES, name => `Its ${name}`),
  ...CHOSEN,
  ...FIGURES,
});

async function lookAt(...taps) {
  const user = userOn(await standIns());
  await user.start({ items: [ITEM] });
  await user.tap(/^Its name/, ...taps);
  return user.look();
}

test('the detail shows every field of an item', async () => {
  const shown = (await lookAt()).texts.join('|');
  const asShown = name => (name === 'purchaseDate' ? 'Sep 2, 2024' : String(ITEM[name]));
  expect(ITEM_FIELD_NAMES.filter(name => !shown.includes(asShown(name)))).toEqual([]);
});

test("the form has every field, in the schema's order", async () => {
  const labels = ITEM_FIELD_NAMES.map(name => ITEM_FIELDS[name].label);
  // The tags have no control of that name: one of them stands for all.
  const shown = (await lookAt('Edit')).labels.map(label =>
    label === 'Hay' ? 'Flavor tags' : label,
  );
  expect(shown.filter(label => labels.includes(label))).toEqual(labels);
});
