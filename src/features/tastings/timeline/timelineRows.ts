import { compare, groupBy } from '../../../shared/collections';
import type { Day } from '../../../shared/domain/days';
import { newestTastingFirst, type Tasting } from '../../../shared/domain/records/entries';
import { allEntries, type ByItem } from '../../../shared/domain/records/records';

export interface MonthHeading {
  id: string;
  /** A day in that month. */
  day: Day;
}

export type TimelineEntry = MonthHeading | Tasting;

/** The tastings of all items, newest first. Sorting by month first is several times faster. */
export function newestFirst(tastings: ByItem<Tasting>): Tasting[] {
  const months = groupBy(allEntries(tastings), tasting => tasting.tastedOn.slice(0, 7));
  const sorted = [...months].sort(([a], [b]) => compare(b, a));
  return ([] as Tasting[]).concat(...sorted.map(([, inMonth]) => inMonth.sort(newestTastingFirst)));
}

/** The first `count` of `newestFirst`, without sorting the rest. */
export function newestFew(tastings: ByItem<Tasting>, count: number): Tasting[] {
  return [...tastings.values()]
    .sort((a, b) => newestTastingFirst(a[0], b[0]))
    .slice(0, count)
    .flatMap(ofItem => ofItem.slice(0, count))
    .sort(newestTastingFirst)
    .slice(0, count);
}

/** Puts a heading over each month of sorted tastings, and tells where the headings are. */
export function timelineRows(tastings: readonly Tasting[]): {
  rows: TimelineEntry[];
  headings: number[];
} {
  const rows: TimelineEntry[] = [];
  const headings: number[] = [];
  let month: string | undefined;
  for (const tasting of tastings) {
    if (month === undefined || tasting.tastedOn < month) {
      month = tasting.tastedOn.slice(0, 7);
      headings.push(rows.length);
      rows.push({ id: `month ${month}`, day: tasting.tastedOn });
    }
    rows.push(tasting);
  }
  return { rows, headings };
}
