import { oncePer, type ById } from '../../shared/collections';
import { itemsByName } from '../../shared/domain/items/order';
import { isOnHand } from '../../shared/domain/items/stages';
import type { Tasting } from '../../shared/domain/records/entries';
import {
  FLAVOR_CATEGORIES,
  type FlavorCategory,
  type FlavorTag,
} from '../../shared/domain/records/flavors';
import type { Item } from '../../shared/domain/records/item';
import type { ByItem } from '../../shared/domain/records/records';
import { totalRatings, type RatingTotal } from '../../shared/domain/tastings/ratings';

export const RATINGS_NEEDED = 2;

export interface Match {
  item: Item;
  /** The item's tags in this category, and in all: its score is `count / total`. */
  count: number;
  total: number;
}

interface RatedCategory {
  category: FlavorCategory;
  average: number;
  /** Its items that are on hand. */
  tryNext: Match[];
}

export interface Insights {
  /** Every category in its fixed order, with the strongest match first. */
  categories: { category: FlavorCategory; matches: Match[] }[];
  /** How many items have a tag of their own or in a tasting. */
  tagged: number;
  /** How many of those reach no category. */
  unplaced: number;
  best: RatedCategory | null;
  /** If the best has nothing to try: the next best that has. */
  nextBest: RatedCategory | null;
}

/** How many of the tags fall in each category. Loaded records share their tag lists. */
const perCategory = oncePer((tags: readonly FlavorTag[]): number[] =>
  FLAVOR_CATEGORIES.map(category => category.tags.filter(tag => tags.includes(tag)).length),
);

/** What one item's tastings add to each category. */
const tasted = oncePer((tastings: readonly Tasting[]): { tags: number; ratings: RatingTotal }[] => {
  const counts = tastings.map(tasting => perCategory(tasting.flavorTags));
  return FLAVOR_CATEGORIES.map((_, at) => ({
    tags: counts.reduce((sum, count) => sum + count[at], 0),
    ratings: totalRatings(tastings.filter((_tasting, index) => counts[index][at] > 0)),
  }));
});

const UNTASTED: readonly Tasting[] = [];

export function findInsights(items: ById<Item>, tastings: ByItem<Tasting>): Insights {
  const tallies = FLAVOR_CATEGORIES.map(category => {
    const matches: Match[] = [];
    return { category, matches, sum: 0, rated: 0 };
  });
  let tagged = 0;
  let unplaced = 0;

  for (const item of itemsByName(items)) {
    const history = tasted(tastings.get(item.id) ?? UNTASTED);
    const profile = perCategory(item.flavorTags).map((own, at) => own + history[at].tags);
    const total = profile.reduce((sum, count) => sum + count);
    if (total === 0) continue;
    // In whole numbers, so that exactly 0.3 is always in.
    const reaches = (count: number): boolean => 10 * count >= 3 * total;
    tagged += 1;
    if (!profile.some(reaches)) unplaced += 1;
    tallies.forEach((tally, at) => {
      tally.sum += history[at].ratings.sum;
      tally.rated += history[at].ratings.count;
      if (reaches(profile[at])) tally.matches.push({ item, count: profile[at], total });
    });
  }

  // Both sorts are stable: ties keep the order of names, and of categories.
  for (const { matches } of tallies) matches.sort((a, b) => b.count * a.total - a.count * b.total);
  const ranked = tallies
    .filter(({ rated }) => rated >= RATINGS_NEEDED)
    .map(tally => ({
      ...tally,
      average: tally.sum / tally.rated,
      tryNext: tally.matches.filter(({ item }) => isOnHand(item)),
    }))
    .sort(
      (a, b) =>
        b.sum * a.rated - a.sum * b.rated ||
        Math.sign(b.tryNext.length) - Math.sign(a.tryNext.length) ||
        b.rated - a.rated,
    );
  const [best = null] = ranked;
  const toTry = ranked.find(({ tryNext }) => tryNext.length > 0) ?? null;

  const categories = tallies.map(({ category, matches }) => ({ category, matches }));
  return { categories, tagged, unplaced, best, nextBest: toTry === best ? null : toTry };
}
