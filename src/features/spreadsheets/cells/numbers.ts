import { priceParts, type PriceParts } from '../../../shared/domain/input/price';
import { plainFigures } from '../../../shared/domain/input/typed';
import type { Cell } from '../../../shared/domain/sheetTable';

export const RATING_SCALES = [5, 10, 100] as const;
export type RatingScale = (typeof RATING_SCALES)[number];

/** "10.0" as "10", and "69.50%" as "69.5%". "1.000" stays, since it may be a thousand. */
export function withoutZeroDecimals(cell: Cell): string {
  const text = plainFigures(String(cell));
  return /^\d[.,]000$/.test(text)
    ? text
    : text.replace(/^(\d+)(?:[.,]0+|([.,]\d)0+)( ?%)?$/, '$1$2$3');
}

const partsIn = (cell: Cell): PriceParts | null =>
  priceParts(plainFigures(String(cell).slice(0, 40)));

/** The decimal mark on which a column's clear prices agree, or null. */
export function decimalMarkOf(cells: readonly Cell[]): string | null {
  const marks = new Set<string>();
  for (const parts of cells.map(partsIn)) {
    if (parts?.decimals && !parts.ambiguous) marks.add(parts.mark);
  }
  return marks.size === 1 ? [...marks][0] : null;
}

/** The price rounded to two decimals, for the form's rule to check, or the cell as it is. */
export function priceIn(cell: Cell, decimalMark: string | null): string {
  const parts = partsIn(cell);
  const mark = typeof cell === 'number' ? '.' : decimalMark;
  if (!parts || (parts.ambiguous && mark === null)) return String(cell);
  const { sign, units, decimals } = parts;
  if (parts.ambiguous && parts.mark !== mark) return `${sign} ${units}${decimals}`;
  // In whole numbers, so that a half always goes up.
  const cents = Math.round(Number(units + decimals.padEnd(3, '0').slice(0, 3)) / 10);
  return `${sign} ${(cents / 100).toFixed(2)}`;
}

/** NaN for a cell that is no plain number. */
export function scoreIn(cell: Cell): number {
  const text = plainFigures(String(cell)).replace(',', '.');
  return /^\d+(\.\d+)?$/.test(text) ? Number(text) : NaN;
}

/** The smallest scale that holds the column's largest score. One above 100 fits none. */
export function scaleOf(cells: readonly Cell[]): RatingScale {
  const scores = cells.map(scoreIn).filter(score => score <= 100);
  return RATING_SCALES.find(scale => scores.every(score => score <= scale)) ?? 100;
}
