import type { Cell, SheetRow } from '../../../shared/domain/sheetTable';
import { Refusal } from '../../../shared/errors';

/** Only its rows that have something in them. */
export interface RawSheet {
  name: string;
  rows: SheetRow[];
}

const MAX_COLUMNS = 200;

export const SAVE_AS = 'Save it as .xlsx or CSV UTF-8.';

export function refuseIfTooWide(columns: number): void {
  if (columns > MAX_COLUMNS) {
    throw new Refusal(
      `This file has more than ${MAX_COLUMNS} columns. Delete those you don't need.`,
    );
  }
}

/** The cells, without the blanks at their end. */
export function filledCells(cells: Cell[]): Cell[] {
  let end = cells.length;
  while (end > 0 && cells[end - 1] === '') end -= 1;
  return cells.slice(0, end);
}
