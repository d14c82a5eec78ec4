import { oncePer } from '../../collections';
import type { Tasting } from '../records/entries';

export interface RatingTotal {
  sum: number;
  count: number;
}

export function totalRatings(tastings: readonly Tasting[]): RatingTotal {
  const total = { sum: 0, count: 0 };
  for (const { rating } of tastings) {
    if (rating === null) continue;
    total.sum += rating;
    total.count += 1;
  }
  return total;
}

/** The mean of the tastings that are rated, or null if none is. */
export const averageRating = oncePer((tastings: readonly Tasting[]): number | null => {
  const { sum, count } = totalRatings(tastings);
  return count === 0 ? null : sum / count;
});
