import { excerpt } from '../../../src/features/tastings/timeline/excerpt';
import {
  prepareSearch,
  searchTastings,
} from '../../../src/features/tastings/timeline/tastingSearch';
import { idOf } from '../../../src/shared/collections';
import * as folding from '../../../src/shared/domain/text/fold';
import { searchWords } from '../../../src/shared/domain/text/search';
import { byId } from '../../support/maps';
import { anItem, aTasting } from '../../support/records';

const ITEMS = byId([
  anItem({
    id: 'a',
    name: 'Robusto',
    brand: 'Tres Lomas',
    line: 'Añejado',
    vitola: 'Toro',
    country: 'Peru',
  }),
  anItem({ id: 'b', name: 'Corona' }),
]);
const TASTINGS = [
  aTasting({
    id: 'first',
    itemId: 'a',
    tastedOn: '2026-11-02',
    notes: 'Like Marzipan.',
    flavorTags: ['Nuts'],
  }),
  aTasting({
    id: 'second',
    itemId: 'b',
    tastedOn: '2025-06-07',
    notes: 'No marzipan, a short one',
  }),
];

test.each([
  ['marzipan', ['first', 'second']],
  ['2025 MARZI', ['second']],
  ['nuts anejado lomas toro robusto', ['first']],
  ['corona nuts', []],
  ['peru', []],
  ['ash', []],
])('%j finds %j', (query, ids) => {
  expect(searchTastings(TASTINGS, ITEMS, searchWords(query)).map(idOf)).toEqual(ids);
});

test('once prepared, a search folds no notes', async () => {
  const tastings = TASTINGS.map(tasting => ({ ...tasting }));
  const words = searchWords('marzipan');
  await prepareSearch(tastings, ITEMS);
  const fold = jest.spyOn(folding, 'fold');
  expect(searchTastings(tastings, ITEMS, words)).toHaveLength(2);
  expect(fold).not.toHaveBeenCalled();
});

test.each([
  ['Crème brûlée,\nthen Pepper.', 'creme pep', '[Crème] brûlée, then [Pepper].'],
  ['Like the H. Upmann', 'hupmann', 'Like the [H. Upmann]'],
  [`${'Even burn. '.repeat(180)}Then marzipan`, 'marzipan', '… burn. Even burn. Then [marzipan]'],
  ['Only a tag matched', 'nuts', 'Only a tag matched'],
])('excerpt %# marks the words that matched', (notes, query, shown) => {
  const parts = excerpt(notes, searchWords(query));
  expect(parts.map(({ text, marked }) => (marked ? `[${text}]` : text)).join('')).toBe(shown);
});
