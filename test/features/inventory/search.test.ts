import * as text from '../../../src/shared/domain/text/fold';
import { searchItems } from '../../../src/shared/domain/text/search';
import { anItem } from '../../support/records';

const ITEMS = Object.entries({
  padron: { name: 'Padrón 1964 Anniversary', productionYear: 2019, country: 'Nicaragua' },
  younger: { name: 'Padrón Dámaso', productionYear: 2021, country: 'Nicaragua' },
  upmann: { name: 'No. 2', brand: 'H. Upmann', country: 'Cuba', wrapper: 'Corojo' },
  oliva: { name: 'Melanio', line: 'Serie V', factory: 'Tabolisa, Estelí', binder: 'Jalapa' },
  percent: { name: '100% Puro' },
  underscore: { name: 'lot_7' },
  straight: { name: "Quai d'Orsay" },
  curled: { name: 'Nat’s Blend' },
  markup: { name: '<b>R&J</b> (tubo)' },
  nordic: { name: 'Sønder Großformat' },
  cyrillic: { name: 'Погар 葉巻 🔥' },
}).map(([id, fields]) => anItem({ id, ...fields }));

const found = query => searchItems(ITEMS, query).map(item => item.id);

test.each([
  ['padron 2019 nicaragua', 'padron'],
  ['  NICARAGUA   2019, Padrón ', 'padron'],
  ['padro\u0301n anniv', 'padron'],
  ['damaso', 'younger'],
  ['h upmann', 'upmann'],
  ['H. Upmann', 'upmann'],
  ['h.upmann', 'upmann'],
  ['hupmann', 'upmann'],
  ['upmann no2', 'upmann'],
  ['upmann #2', 'upmann'],
  ['upmann Nº 2', 'upmann'],
  ['serie-v', 'oliva'],
  ['esteli', 'oliva'],
  ['dorsay', 'straight'],
  ['d orsay', 'straight'],
  ['d’orsay', 'straight'],
  ["nat's", 'curled'],
  ['r&j', 'markup'],
  ['r & j', 'markup'],
  ['(tubo', 'markup'],
  ['sonder grossformat', 'nordic'],
  ['ПОГАР', 'cyrillic'],
  ['葉', 'cyrillic'],
])('%j finds one item', (query, id) => {
  expect(found(query)).toEqual([id]);
});

test('every word must match', () => {
  expect(found('padron nicaragua')).toEqual(['padron', 'younger']);
  expect(found('padron cuba')).toEqual([]);
});

test.each([
  ['%', ['percent']],
  ['_', ['underscore']],
  ["'", ['straight', 'curled']],
  ['.', ['upmann']],
  ['(', ['markup']],
  ['🔥', ['cyrillic']],
])('%j alone is matched as it is', (query, ids) => {
  expect(found(query)).toEqual(ids);
});

test.each(['p%n', 'padr_n', 'padr.n', '.*', '%%', '\\', '['])('%j is no wildcard', query => {
  expect(found(query)).toEqual([]);
});

test.each(['corojo', 'jalapa', 'null', 'upmanncuba'])('%j is in no searched field', query => {
  expect(found(query)).toEqual([]);
});

test('a blank search keeps everything', () => {
  expect(searchItems(ITEMS, '  ')).toBe(ITEMS);
});

test('a value that items share is folded once, and a second search folds only what was typed', () => {
  const fold = jest.spyOn(text, 'fold');
  const boxes = ['Uno', 'Dos', 'Tres'].map(name => anItem({ name, factory: 'Los Jícaros' }));
  expect(searchItems(boxes, 'jic')).toEqual(boxes);
  expect(fold.mock.calls.filter(([value]) => value === 'Los Jícaros')).toHaveLength(1);
  fold.mockClear();
  searchItems(boxes, 'jica');
  expect(fold.mock.calls).toEqual([['jica']]);
});
