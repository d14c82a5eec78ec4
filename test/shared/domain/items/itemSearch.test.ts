import fc from 'fast-check';
import { idOf } from '../../../../src/shared/collections';
import { searchItems } from '../../../../src/shared/domain/items/itemSearch';
import * as text from '../../../../src/shared/domain/text/fold';
import { anItem } from '../../../support/records';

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
  romeo: { name: 'Romeo y Julieta', notes: 'A short rest', flavorTags: ['Honey'] },
  rock: { name: 'Rock & Roll #4', vitola: '5×50', location: 'Hawaiʻi' },
  cyrillic: { name: 'Погар 葉巻 🔥' },
}).map(([id, fields]) => anItem({ id, ...fields }));

const found = query => Object.values(searchItems(ITEMS, query)).flat().map(idOf);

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
  ['rj', 'markup'],
  ['romeo & julieta', 'romeo'],
  ['padron - 1964', 'padron'],
  ['rock and roll', 'rock'],
  ['5x50', 'rock'],
  ['5 x 50', 'rock'],
  ['rock no. 4', 'rock'],
  ['hawaii', 'rock'],
  ['corojo', 'upmann'],
  ['jalapa', 'oliva'],
  ['honey', 'romeo'],
  ['short rest', 'romeo'],
  ['۲۰۱۹', 'padron'],
  ['२०१९', 'padron'],
  ['\u200edamaso\u200b', 'younger'],
  ['🔥', 'cyrillic'],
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

test.each(['  ', '%', '_', "'", '.*', '(', '\\', '[', '&', '#', '— ·'])(
  '%j alone keeps everything',
  query => {
    expect(searchItems(ITEMS, query).whole).toBe(ITEMS);
  },
);

test.each(['p%n', 'padr_n', 'padr.n', 'null', 'upmanncuba', 'ash', 'x'.repeat(50_000)])(
  '%# finds nothing',
  query => {
    expect(found(query)).toEqual([]);
  },
);

test.each([
  ['no. 2', { name: 'Corona No.2' }, { name: 'No. 4', productionYear: 2019 }],
  ['serie v', { line: 'Serie-V' }, { brand: 'Oliva', line: 'Serie G' }],
  ['cuba', { country: 'Cuba' }, { factory: 'Cubanica' }],
  ['r & j', { name: 'R&J' }, { name: 'Romeo y Julieta' }],
])('%j matches %j whole, and %j in part', (query, ...fields) => {
  const [whole, partial] = fields.map(anItem);
  expect(searchItems([partial, whole], query)).toEqual({ whole: [whole], partial: [partial] });
});

test('any text is found by itself, and no search throws', () => {
  const anyScript = fc.string({ unit: 'binary', maxLength: 12 });
  const finds = name => searchItems([anItem({ name })], name).whole.length === 1;
  fc.assert(fc.property(fc.oneof(anyScript, fc.string()), finds), { seed: 15, numRuns: 1000 });
});

test('a value that items share is folded once, and a second search folds only what was typed', () => {
  const fold = jest.spyOn(text, 'fold');
  const boxes = ['Uno', 'Dos', 'Tres'].map(name => anItem({ name, factory: 'Los Jícaros' }));
  expect(searchItems(boxes, 'jic').partial).toEqual(boxes);
  expect(fold.mock.calls.filter(([value]) => value === 'Los Jícaros')).toHaveLength(1);
  fold.mockClear();
  searchItems(boxes, 'jica');
  expect(new Set(fold.mock.calls.flat())).toEqual(new Set(['jica']));
});
