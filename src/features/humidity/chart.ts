import { dayOf, type Day } from '../../shared/domain/days';
import { humidityWarning, USUAL_HUMIDITY } from '../../shared/domain/humidity/range';
import type { Reading } from '../../shared/domain/records/entries';
import { countOf, dotted, formatCount } from '../../shared/domain/text/format';

/** Room above and below the usual range, and at each side for a dot, so that nothing is cut. */
const PERCENT_MARGIN = 3;
const SIDE_MARGIN = 4;

export interface ChartLayout {
  /** SVG paths: the line through all readings, and a dot for each that needs to stand out. */
  line: string;
  dots: string;
  /** The usual range's upper and lower edge, from the top. */
  band: { top: number; bottom: number };
  from: Day;
  to: Day;
  summary: string;
}

/** Places one or more readings by their time, in a box of this size. */
export function layOutChart(
  readings: readonly Pick<Reading, 'pct' | 'recordedAt'>[],
  width: number,
  height: number,
): ChartLayout {
  const byTime = [...readings].reverse().sort((a, b) => a.recordedAt - b.recordedAt);
  const [start, end] = [byTime[0].recordedAt, byTime[byTime.length - 1].recordedAt];
  const lowest = readings.reduce((least, { pct }) => Math.min(least, pct), Infinity);
  const highest = readings.reduce((most, { pct }) => Math.max(most, pct), -Infinity);
  const top = Math.max(highest, USUAL_HUMIDITY.high) + PERCENT_MARGIN;
  const bottom = Math.min(lowest, USUAL_HUMIDITY.low) - PERCENT_MARGIN;

  const tenths = (value: number): number => Math.round(value * 10) / 10;
  const y = (pct: number): number => tenths(((top - pct) / (top - bottom)) * height);
  const point = ({ pct, recordedAt }: (typeof readings)[number]): string => {
    const along = end > start ? (recordedAt - start) / (end - start) : 0.5;
    return `${tenths(SIDE_MARGIN + along * (width - 2 * SIDE_MARGIN))} ${y(pct)}`;
  };

  const outside = byTime.filter(({ pct }) => humidityWarning(pct));
  const span = lowest === highest ? `of ${lowest}%` : `from ${lowest}% to ${highest}%`;
  return {
    line: `M${byTime.map(point).join('L')}`,
    // A line of no length with round ends is a dot. A lone reading has no line to show it.
    dots: (end > start ? outside : byTime).map(reading => `M${point(reading)}h0`).join(''),
    band: { top: y(USUAL_HUMIDITY.high), bottom: y(USUAL_HUMIDITY.low) },
    from: dayOf(start),
    to: dayOf(end),
    summary: dotted(
      `${countOf(readings.length, 'reading')} ${span}`,
      `${outside.length > 0 ? formatCount(outside.length) : 'none'} outside the range`,
    ),
  };
}
