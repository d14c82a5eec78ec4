import type { PickedFile } from '../../../services/files/files';
import type { Cell, SheetRow, SheetTable } from '../../../shared/domain/sheetTable';
import { cleanLine } from '../../../shared/domain/text/clean';
import { Refusal } from '../../../shared/errors';
import { dateParts } from '../cells/dates';
import { headerFit, headerKey, meaningOf, ROWS_NEAR_TOP } from '../columns/headers';
import { readText } from './readText';
import { readWorkbook } from './readWorkbook';
import { SAVE_AS, type RawSheet } from './sheet';

const READABLE = ['csv', 'tsv', 'txt', 'xlsx'];

const TOTAL = /^(grand|sub)?totals?(cigars|sticks|count|cost|value|spent)?$/;

/** "Total" or "Padrón Total", and then only figures. A cigar of such a name has more to say. */
function isTotal({ cells }: SheetRow, nameColumn: number): boolean {
  const at = cells.findIndex(cell => cell !== '');
  const label = String(cells[at]);
  if (!/total/i.test(label)) return false;
  const isFigure = (cell: Cell): boolean =>
    cell === '' || (/\d/.test(String(cell)) && !dateParts(cell));
  const named =
    TOTAL.test(headerKey(label)) || (at !== nameColumn && / (sub)?total:?$/i.test(label));
  return named && cells.slice(at + 1).every(isFigure);
}

function columnLetters(index: number): string {
  return (
    (index < 26 ? '' : columnLetters(Math.floor(index / 26) - 1)) +
    String.fromCharCode(65 + (index % 26))
  );
}

function toTable({ name, rows }: RawSheet): SheetTable {
  const fits = rows.slice(0, ROWS_NEAR_TOP).map(row => headerFit(row.cells));
  const [header, ...below] = rows.slice(fits.indexOf(Math.max(...fits)));
  const keys = header.cells.map(headerKey);
  const repeatsHeader = ({ cells }: SheetRow): boolean =>
    cells.length === keys.length && cells.every((cell, at) => headerKey(cell) === keys[at]);
  const nameColumn = header.cells.findIndex(cell => meaningOf(cell)?.field === 'name');
  const records = below.filter(row => !repeatsHeader(row) && !isTotal(row, nameColumn));
  const width = records.reduce((most, row) => Math.max(most, row.cells.length), keys.length);
  const headers = Array.from(
    { length: width },
    (_, at) => cleanLine(String(header.cells[at] ?? '')) ?? `Column ${columnLetters(at)}`,
  );
  return { name, headers, rows: records };
}

/** The file's sheets that have records. Throws a Refusal that names the cause if there are none. */
export async function readSpreadsheet({ name, bytes }: PickedFile): Promise<SheetTable[]> {
  // Some storage providers hand a file over with no extension.
  const extension = /\.([a-z]+)$/.exec(name.toLowerCase())?.[1] ?? 'csv';
  if (!READABLE.includes(extension)) {
    throw new Refusal(`Slowleaf can't read .${extension} files. ${SAVE_AS}`);
  }
  const sheets = extension === 'xlsx' ? await readWorkbook(bytes) : [await readText(bytes)];
  const tables = sheets
    .filter(sheet => sheet.rows.length > 0)
    .map(toTable)
    .filter(table => table.rows.length > 0);
  if (tables.length > 0) return tables;
  throw new Refusal(
    'This file has no list in it. Put a row of column names above a row for each cigar.',
  );
}
