import { suggest, valuesToSuggest } from '../../../src/features/inventory/form/suggestions';
import { anItem } from '../../support/records';

function offered(field, earlier, typed) {
  const items = earlier.map(value => anItem({ [field]: value }));
  return suggest(valuesToSuggest(items, field), typed);
}

test.each(['brand', 'line', 'factory', 'country', 'wrapper', 'binder'])(
  '%s suggests earlier values, most used first, ignoring case and accents',
  field => {
    const earlier = ['Estate', 'Estelí', null, 'Oliva', 'Estelí'];
    expect(offered(field, earlier, 'ÉST')).toEqual(['Estelí', 'Estate']);
  },
);

test('spellings of one value count together, under the most used one', () => {
  const earlier = ['Oliva', 'Oliva', 'Oliva', 'padron', 'Padrón', 'Padrón', 'PADRON'];
  expect(offered('brand', earlier, '')).toEqual(['Padrón', 'Oliva']);
});

test('a value typed in full is offered only to mend its spelling', () => {
  expect(offered('brand', ['H. Upmann'], 'H. Upmann ')).toEqual([]);
  expect(offered('brand', ['H. Upmann'], 'h upmann')).toEqual(['H. Upmann']);
});

test('only country has suggestions from the first day', () => {
  const usual = ['Nicaragua', 'Dominican Republic', 'Honduras', 'Cuba', 'Mexico', 'Costa Rica'];
  expect(offered('country', [], '')).toEqual(usual);
  expect(offered('country', [], 'dom rep')).toEqual(['Dominican Republic']);
  expect(offered('wrapper', [], '')).toEqual([]);
});

test("the collector's own countries lead, in their own spelling, and come once", () => {
  expect(offered('country', ['México'], '').slice(0, 2)).toEqual(['México', 'Nicaragua']);
  expect(offered('country', ['México'], 'mex')).toEqual(['México']);
});

test('a first letter is not crowded out by values that only contain it', () => {
  const used = ['Padrón', 'Oliva', 'Cohiba', 'Davidoff', 'Tatuaje', 'Partagás'];
  expect(offered('brand', [...used, ...used, 'Ashton'], 'a')[0]).toBe('Ashton');
  expect(offered('country', [], 'c').slice(0, 3)).toEqual(['Cuba', 'Costa Rica', 'Nicaragua']);
});

test("line suggestions start with the chosen brand's, however little used", () => {
  const others = [...'ABCDEFG'].flatMap(line => Array(2).fill({ brand: 'Oliva', line }));
  const own = ['Uno', 'Dos', 'Tres'].map(line => ({ brand: 'Padrón', line }));
  const known = valuesToSuggest([...others, ...own].map(anItem), 'line', 'padron');
  expect(suggest(known, '')).toEqual(['Dos', 'Tres', 'Uno', 'A', 'B', 'C']);
});
