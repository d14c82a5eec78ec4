import * as v from 'valibot';
import { readingForm } from '../../../../src/features/humidity/readingForm';
import { formatHumidity, humidityWarning } from '../../../../src/shared/domain/humidity/range';
import { itemFieldsSchema } from '../../../../src/shared/domain/records/item';
import { submit, submitItem } from './typing';

describe.each([
  ['the item form', 'humidityPct', submitItem],
  ['the humidity sheet', 'pct', typed => submit(readingForm, typed)],
])('humidity in %s', (_, field, send) => {
  test.each([
    ['69', 69],
    ['69.5', 69.5],
    ['69,5', 69.5],
    ['69%', 69],
    [' 69.5 % ', 69.5],
    ['69,5\u202f%', 69.5],
    ['69.', 69],
    ['.5', 0.5],
    ['069', 69],
    ['0', 0],
    ['100.0', 100],
    ['６９．５％', 69.5],
    ['٦٩٫٥', 69.5],
    ['۶۹٪', 69],
  ])('%j is %d', (typed, pct) => {
    expect(send({ [field]: typed }).saved?.[field]).toBe(pct);
  });

  test('every tenth from 0 to 100 is taken', () => {
    const tenths = Array.from({ length: 1001 }, (_unused, index) => index / 10);
    expect(tenths.map(pct => send({ [field]: pct.toFixed(1) }).saved?.[field])).toEqual(tenths);
  });

  test.each(['69.55', '69,55 %', '69.50'])('%j has a decimal place too many', typed => {
    expect(send({ [field]: typed }).errors).toEqual({ [field]: 'Use at most one decimal place' });
  });

  test.each(['120', '100.1', '-1', '1e1', '0x10', '6 9', '6.9.5', '68-70', '%', '.', 'dry'])(
    '%j is told the range',
    typed => {
      expect(send({ [field]: typed }).errors).toEqual({ [field]: 'Use a number from 0 to 100' });
    },
  );
});

test('a blank humidity is not set in the form and is refused in the sheet, never 0', () => {
  expect(submitItem({ humidityPct: ' ' }).saved.humidityPct).toBeNull();
  expect(submit(readingForm, { pct: ' ' }).errors).toEqual({ pct: 'Use a number from 0 to 100' });
});

test.each([
  [0, 'low', '0% low'],
  [59.9, 'low', '59.9% low'],
  [60, null, '60%'],
  [69.5, null, '69.5%'],
  [75, null, '75%'],
  [75.1, 'high', '75.1% high'],
])('a humidity of %d has the warning %p', (pct, warning, shown) => {
  expect([humidityWarning(pct), formatHumidity(pct)]).toEqual([warning, shown]);
});

test.each([
  ['quantity', '0', 0],
  ['quantity', ' 25 ', 25],
  ['quantity', '05', 5],
  ['quantity', '999', 999],
  ['productionYear', '', null],
  ['productionYear', '1900', 1900],
  ['productionYear', '\u200e2019\u200e', 2019],
  ['productionYear', '2026 ', 2026],
  ['productionYear', '٢٠١٩', 2019],
])('the %s %j is %p', (field, typed, value) => {
  expect(submitItem({ [field]: typed }).saved[field]).toBe(value);
});

test.each(['', '2.5', '2,5', '1e2', '-1', '1000', 'ten', '9'.repeat(20)])(
  'the quantity %j is told the range',
  quantity => {
    expect(submitItem({ quantity }).errors.quantity).toBe('Use a whole number from 0 to 999');
  },
);

test.each(['19', "'19", '1899', '2027', '20199', '2019.5', '2e3', '2018/19'])(
  'the year %j is told the range',
  productionYear => {
    const { errors } = submitItem({ productionYear });
    expect(errors).toEqual({ productionYear: 'Use a year from 1900 to 2026' });
  },
);

test.each([
  ['', null],
  ['12', '12.00'],
  ['0', '0.00'],
  ['$12.50', '$12.50'],
  ['$ .5', '$0.50'],
  ['12,50 €', '€12.50'],
  ['CHF 1,250.00', 'CHF 1,250.00'],
  ['1.250,5€', '€1,250.50'],
  ["chf 1'250", 'CHF 1,250.00'],
  ['1\u202f250 kr', 'kr 1,250.00'],
  ['Fr. 12.50', 'Fr. 12.50'],
  ['R$8', 'R$8.00'],
  ['$12 USD', 'USD 12.00'],
  ['1,250,000', '1,250,000.00'],
  ['9999999.99', '9,999,999.99'],
  ['＄１２．５', '$12.50'],
  ['۱۲٫۵', '12.50'],
])('the price %j is %p, which is stored and reads back the same', (priceEach, stored) => {
  const { saved } = submitItem({ priceEach });
  expect([saved?.priceEach, v.is(itemFieldsSchema, saved)]).toEqual([stored, true]);
  expect(submitItem({ priceEach: stored ?? '' }).saved.priceEach).toBe(stored);
});

test.each([
  ['1,250', '1,250 is ambiguous. Write 1250 or 1.25'],
  ['$1.250', '1.250 is ambiguous. Write 1250 or 1.25'],
  ['9.3333', 'Use at most two decimal places'],
  ['0.125', 'Use at most two decimal places'],
  ['10000000', 'Use a price under 10,000,000'],
  ...['-5', '$', '12 box', '$12 €', '1e3', '12,50,0', '1,25.00', '10-12'].map(typed => [
    typed,
    'Use a price such as 12.50 or $12.50',
  ]),
])('the price %j is refused: %s', (priceEach, message) => {
  expect(submitItem({ priceEach }).errors).toEqual({ priceEach: message });
});
