/** A workbook's numbers stay numbers, so no mark in them is ambiguous. A blank is an empty string. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet shows it, from 1. */
  number: number;
  cells: Cell[];
}

/** A sheet's header, and the rows under it that are records. */
export interface SheetTable {
  name: string;
  /** One for each column. A column with no header is named by its letter. */
  headers: string[];
  rows: SheetRow[];
}
