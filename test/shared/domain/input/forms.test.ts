import { itemInput } from '../../../../src/shared/domain/input/itemForm';
import { tastingInput } from '../../../../src/shared/domain/input/tastingForm';
import { sameCigar } from '../../../../src/shared/domain/items/itemFields';
import { itemFields, tastingFields } from '../../../support/records';
import { submitItem, submitTasting } from './typing';

const CIGAR = {
  name: 'Exclusivo',
  brand: 'Padrón',
  line: '1964 Anniversary',
  factory: 'Tabacos Cubanica',
  country: 'Nicaragua',
  vitola: 'Robusto',
  location: 'Cabinet',
  wrapper: 'Maduro',
  binder: 'Habano',
  strength: 'Medium',
  flavorTags: ['Cocoa', 'Pepper'],
};

const BOX = {
  ...CIGAR,
  productionYear: 2019,
  priceEach: 'CHF 1,250.00',
  notes: 'Keep two',
  humidityPct: 0,
  quantity: 0,
  purchaseDate: '2020-05-01',
  stage: 'Finished',
};

test('a new item needs only a name, and starts Aging with one on hand', () => {
  expect(submitItem({}).saved).toEqual(itemFields({ stage: 'Aging', quantity: 1 }));
});

test('an item saved untouched is as it was, zeros included', () => {
  expect(submitItem({}, undefined, BOX).saved).toEqual(BOX);
});

test('another like this has a fresh year, storage and stage', () => {
  expect(submitItem(itemInput(sameCigar(BOX))).saved).toEqual(itemFields(CIGAR));
});

test("a blocked save has every field's error at once", () => {
  const typed = {
    name: '',
    brand: 'x'.repeat(81),
    productionYear: '19',
    humidityPct: '120',
    quantity: '2.5',
    purchaseDate: '2030-01-01',
  };
  expect(Object.keys(submitItem(typed).errors).sort()).toEqual(Object.keys(typed).sort());
});

test('a tasting needs only its date, and nothing is prefilled', () => {
  const empty = { tastedOn: '2026-03-10', rating: null, strength: null, flavorTags: [] };
  expect(tastingInput({ tastedOn: '2026-03-10' })).toEqual({
    ...empty,
    name: '',
    notes: '',
    takeOne: null,
  });
  expect(submitTasting({}).saved).toEqual({ ...empty, notes: null });
});

test('editing only the notes keeps the rest of a tasting', () => {
  const before = tastingFields({ rating: 4, strength: 'MildMedium', flavorTags: ['Hay'] });
  const { saved } = submitTasting({ notes: 'Even burn' }, undefined, before);
  expect(saved).toEqual({ ...before, notes: 'Even burn' });
});

test('a rating is 1 to 5 whole stars', () => {
  const taken = [0, 1, 2.5, 5, 6].filter(rating => submitTasting({ rating }).saved);
  expect(taken).toEqual([1, 5]);
});

test("tags are stored once each, in the picker's order", () => {
  const { saved } = submitTasting({ flavorTags: ['Citrus', 'Cocoa', 'Citrus', 'Cedar'] });
  expect(saved.flavorTags).toEqual(['Cocoa', 'Cedar', 'Citrus']);
});

test('a stage, strength or tag outside the fixed sets is refused', () => {
  const { errors } = submitItem({ stage: 'Resting', strength: 'Full', flavorTags: ['Oak'] });
  expect(Object.keys(errors)).toEqual(['stage', 'strength', 'flavorTags']);
});
