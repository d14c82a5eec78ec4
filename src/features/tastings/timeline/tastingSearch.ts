import { idOf, oncePer, type ById } from '../../../shared/collections';
import { yearOf } from '../../../shared/domain/days';
import type { Tasting } from '../../../shared/domain/records/entries';
import type { Item } from '../../../shared/domain/records/item';
import { searchText, type SearchWord } from '../../../shared/domain/text/search';
import { inSlices } from '../../../shared/tasks';

const tastingText = oncePer(({ notes, flavorTags, tastedOn }: Tasting): string =>
  [searchText(notes ?? ''), flavorTags.join('\n').toLowerCase(), yearOf(tastedOn)].join('\n'),
);

const cigarText = oncePer(({ name, brand, line, vitola }: Item): string =>
  [name, brand, line, vitola].map(text => searchText(text ?? '')).join('\n'),
);

/** In the order of their tastings, which is far quicker to scan than a lookup for each. */
const textsOf = oncePer((tastings: readonly Tasting[]) => tastings.map(tastingText));

/** Folds every note ahead of the first keystroke, a slice at a time. */
export async function prepareSearch(
  tastings: readonly Tasting[],
  items: ById<Item>,
): Promise<void> {
  await inSlices([...items.values()], cigarText);
  await inSlices(tastings, tastingText);
  textsOf(tastings);
}

/** The tastings that have every word, in their own text or their item's. */
export function searchTastings(
  tastings: readonly Tasting[],
  items: ById<Item>,
  words: readonly SearchWord[],
): readonly Tasting[] {
  if (words.length === 0) return tastings;
  const texts = textsOf(tastings);
  const tests = words.map(({ anywhere }) => {
    const named = new Set(
      [...items.values()].filter(item => anywhere.test(cigarText(item))).map(idOf),
    );
    return (at: number) =>
      anywhere.test(texts[at]) || (named.size > 0 && named.has(tastings[at].itemId));
  });
  return tastings.filter((_, at) => tests.every(hasWord => hasWord(at)));
}
