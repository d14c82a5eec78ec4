import { compare, groupBy } from '../../../shared/collections';
import { yearOf, type Day } from '../../../shared/domain/days';
import { newestTastingFirst, type Tasting } from '../../../shared/domain/records/entries';
import type { ByItem } from '../../../shared/domain/records/records';

export interface TimelineHeading {
  id: string;
  heading: 'year' | 'month';
  /** A day in that year or month. */
  day: Day;
}

/** Every tasting, newest first, under year and month headings. */
export function timelineRows(tastings: ByItem<Tasting>): (TimelineHeading | Tasting)[] {
  const months = groupBy([...tastings.values()].flat(), tasting => tasting.tastedOn.slice(0, 7));
  const rows: (TimelineHeading | Tasting)[] = [];
  let year: number | undefined;
  for (const [month, inMonth] of [...months].sort(([a], [b]) => compare(b, a))) {
    const day = inMonth[0].tastedOn;
    if (yearOf(day) !== year) {
      year = yearOf(day);
      rows.push({ id: `year ${year}`, heading: 'year', day });
    }
    rows.push({ id: `month ${month}`, heading: 'month', day });
    for (const tasting of inMonth.sort(newestTastingFirst)) rows.push(tasting);
  }
  return rows;
}
