import moment from 'moment';
import { yearOf, type Day } from '../../../shared/domain/days';
import { plainFigures } from '../../../shared/domain/input/typed';
import type { Cell } from '../../../shared/domain/sheetTable';

export type DateOrder = 'monthFirst' | 'dayFirst';

interface DateParts {
  /** Two or four digits. */
  year: string;
  /** The month and day, in that order if `settled`, and else in the order written. */
  first: number;
  second: number;
  settled: boolean;
}

const MONTHS = moment.months().map(name => name.toLowerCase());
const TIME = /(t|,? (at )?)\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]\.?m\.?)? ?(z|utc|[+-]\d\d:?\d\d)?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;

function monthNamed(word: string): number {
  return word.length < 3 ? 0 : MONTHS.findIndex(name => name.startsWith(word)) + 1;
}

/** A date's words and numbers, without its weekday and time. */
function piecesOf(cell: Cell): string[] {
  const text = plainFigures(String(cell).slice(0, 60)).toLowerCase();
  const date = text
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(/(\d)(st|nd|rd|th)( of)?\b/, '$1');
  return date
    .replace(/[a-z]+/g, ' $& ')
    .split(/[ ,./-]+/)
    .filter(Boolean);
}

/** Null for a cell that is not shaped like a date. */
export function dateParts(cell: Cell): DateParts | null {
  const pieces = piecesOf(cell);
  const month = Math.max(...pieces.map(monthNamed));
  const shape = pieces
    .map(piece => (monthNamed(piece) ? 'M' : piece.replace(/^\d{4}$/, 'Y').replace(/^\d\d?$/, 'N')))
    .join('');
  const [a, b, c] = pieces.map(Number);
  if (/^Y[MN]N$/.test(shape))
    return { year: pieces[0], first: month || b, second: c, settled: true };
  if (!/^(MN|NM|NN)[YN]$/.test(shape) || pieces[2].length === 1) return null;
  if (month) return { year: pieces[2], first: month, second: a || b, settled: true };
  return { year: pieces[2], first: a, second: b, settled: false };
}

/** The order that a numeric date itself proves, by a day above 12. */
export function provenOrder(parts: DateParts | null): DateOrder | null {
  if (!parts || parts.settled || parts.first > 12 === parts.second > 12) return null;
  return parts.first > 12 ? 'dayFirst' : 'monthFirst';
}

export function couldGoEitherWay(parts: DateParts | null): boolean {
  if (!parts || parts.settled || parts.first === parts.second) return false;
  return [parts.first, parts.second].every(number => number >= 1 && number <= 12);
}

/** The cell as `YYYY-MM-DD`, for the form's rule to check, or as it is if it is no date. */
export function dayIn(cell: Cell, order: DateOrder, today: Day): string {
  const parts = dateParts(cell);
  if (!parts) return String(cell);
  const { year, first, second, settled } = parts;
  const dayFirst = !settled && (provenOrder(parts) ?? order) === 'dayFirst';
  const monthAndDay = (dayFirst ? [second, first] : [first, second]).map(part =>
    String(part).padStart(2, '0'),
  );
  const day = [year, ...monthAndDay].join('-');
  if (year.length === 4) return day;
  const century = Math.floor(yearOf(today) / 100);
  return `${century}${day}` > today ? `${century - 1}${day}` : `${century}${day}`;
}

/** The year of a box date such as "Nov 2022" or "11/14/22", or else the cell as it is. */
export function yearIn(cell: Cell, today: Day): Cell {
  if (dateParts(cell)) return dayIn(cell, 'monthFirst', today).slice(0, 4);
  const pieces = typeof cell === 'string' && !/^\d{4}[.,]/.test(cell) ? piecesOf(cell) : [];
  const isMonth = (piece: string): boolean =>
    monthNamed(piece) > 0 || /^(0?[1-9]|1[0-2])$/.test(piece);
  const year = pieces.find(piece => /^\d{4}$/.test(piece));
  return pieces.length === 2 && year && pieces.some(isMonth) ? year : cell;
}
