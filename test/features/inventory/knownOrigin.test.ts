import { knownOrigin } from '../../../src/features/inventory/form/knownOrigin';
import { valuesToSuggest } from '../../../src/features/inventory/form/suggestions';
import { anItem } from '../../support/records';

const BOX = { name: 'Exclusivo', brand: 'Padrón', line: 'Serie 1926' };
const ORIGIN = { factory: 'Tabacos Cubanica', country: 'Nicaragua' };
const factory = { value: 'Tabacos Cubanica', from: 'Exclusivo' };
const country = { value: 'Nicaragua', from: 'Exclusivo' };

function filled(earlier, brand = BOX.brand, line = BOX.line) {
  const items = earlier.map(fields => anItem({ ...BOX, ...ORIGIN, ...fields }));
  return knownOrigin(valuesToSuggest(items, 'brand'), brand, line);
}

test('a known brand and line give their origin, however they are typed', () => {
  expect(filled([{}], ' padron', 'SERIE  1926 ')).toEqual({ factory, country });
});

test.each([
  ['Padrón', ''],
  ['', 'Serie 1926'],
  ['', ''],
  ['Padrón', 'Serie'],
  ['Oliva', 'Serie 1926'],
])('the brand %j with the line %j gives nothing', (brand, line) => {
  const earlier = [{}, { line: null }, { brand: null }, { brand: null, line: null }];
  expect(filled(earlier, brand, line)).toEqual({});
});

test('a field on which earlier items disagree is left alone', () => {
  expect(filled([{}, { factory: 'Danlí' }])).toEqual({ country });
  expect(filled([{}, {}, {}, { country: 'Honduras' }])).toEqual({ factory });
});

test('a blank, another spelling or another line is no disagreement', () => {
  const others = [{ factory: null }, { country: 'nicaragua' }, { line: 'Dámaso', country: 'Peru' }];
  expect(filled([{}, ...others])).toEqual({ factory, country });
});
