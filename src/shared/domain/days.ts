import moment from 'moment';
import { countOf } from './text/format';

/** A local calendar day, `YYYY-MM-DD`. It reads the same in every time zone. */
export type Day = string;
/** Milliseconds since 1970, UTC. */
export type Instant = number;

export const MINUTE = moment.duration(1, 'minute').asMilliseconds();
export const ONE_DAY = moment.duration(1, 'day').asMilliseconds();

export const FIRST_YEAR = 1900;
export const FIRST_DAY: Day = `${FIRST_YEAR}-01-01`;

const DAY_FORMAT = 'YYYY-MM-DD';

// UTC has every day and no daylight saving, so it serves as a calendar without a zone.
const midnightUtc = (day: Day): Instant =>
  Date.UTC(yearOf(day), Number(day.slice(5, 7)) - 1, Number(day.slice(8)));
const onCalendar = (day: Day): moment.Moment => moment.utc(midnightUtc(day));

/** The local day of an instant. Runs for every aging item at each sync, where moment is too slow. */
export function dayOf(instant: Instant): Day {
  const date = new Date(instant);
  const two = (part: number): string => String(part).padStart(2, '0');
  return `${date.getFullYear()}-${two(date.getMonth() + 1)}-${two(date.getDate())}`;
}

/** Whether the text is a day that the calendar has. Runs for every stored date, so without moment. */
export function isDay(text: string): boolean {
  if (!/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  const date = Number(text.slice(8));
  return date <= 28 || new Date(midnightUtc(text)).getUTCDate() === date;
}

/** A day for a date picker. Noon, since some zones skip midnight when their clocks change. */
export function localNoon(day: Day): Date {
  return moment(`${day} 12`, `${DAY_FORMAT} HH`).toDate();
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

export function formatDay(day: Day, format: string = 'MMM D, YYYY'): string {
  return onCalendar(day).format(format);
}

/** The local time of an instant, as "6:40 PM". */
export function formatTime(instant: Instant): string {
  return moment(instant).format('h:mm A');
}

export function daysBetween(from: Day, to: Day): number {
  return (midnightUtc(to) - midnightUtc(from)) / ONE_DAY;
}

/** "Mar 8", with the year only when it is not this one. */
export function formatNearDay(day: Day, today: Day): string {
  return formatDay(day, yearOf(day) === yearOf(today) ? 'MMM D' : undefined);
}

/** A day that is known to be past, with its year only once the month alone would be in doubt. */
export function formatPastDay(day: Day, today: Day): string {
  return formatDay(day, daysBetween(day, today) < 335 ? 'MMM D' : undefined);
}

/** "2 years 4 months" or "12 days". */
export function timeBetween(from: Day, to: Day): string {
  const [start, end] = [onCalendar(from), onCalendar(to)];
  const months = end.diff(start, 'months');
  if (months < 1) {
    const days = end.diff(start, 'days');
    return days < 1 ? 'Less than a day' : countOf(days, 'day');
  }
  const years = Math.floor(months / 12);
  return [years > 0 && countOf(years, 'year'), months % 12 > 0 && countOf(months % 12, 'month')]
    .filter(Boolean)
    .join(' ');
}

/** The cigar's age at a tasting, as far as its production year tells. */
export function ageAt(tastedOn: Day, productionYear: number | null): string | null {
  if (productionYear === null) return null;
  const years = yearOf(tastedOn) - productionYear;
  if (years < 0) return null;
  return years === 0 ? 'in its first year' : `at ${countOf(years, 'year')}`;
}
