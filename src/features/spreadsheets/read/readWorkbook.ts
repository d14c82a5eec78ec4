import { Unzip, UnzipInflate, Zip, ZipPassThrough } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import type { Cell } from '../../../shared/domain/sheetTable';
import { countOf } from '../../../shared/domain/text/format';
import { Refusal } from '../../../shared/errors';
import { inSlices } from '../../../shared/tasks';
import { withoutFormulaGuard } from '../formulas';
import { MAX_WORKBOOK_MB, MAX_WORKBOOK_ROWS, refuseIfOver } from '../limits';
import { filledCells, refuseIfTooWide, SAVE_AS, type RawSheet } from './sheet';

/** Deflate packs about a thousand to one at most, so one slice never unpacks to more than 16 MB. */
const SLICE_SIZE = 16_000;

/**
 * The workbook's XML in an archive with no compression. Unpacking it here counts the true size as
 * it grows, and spares the reader a Worker, which phones do not have.
 */
async function unpacked(bytes: Uint8Array): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  let size = 0;
  const stored = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
    size += piece.length;
  });
  const packed = new Unzip(file => {
    if (!/\.xml(\.rels)?$/.test(file.name)) return;
    const copy = new ZipPassThrough(file.name);
    // Otherwise it takes the clock's time, which an archive cannot hold if that is before 1980.
    copy.mtime = '2000-01-01';
    stored.add(copy);
    file.ondata = (error, piece, last) => {
      if (error) throw error;
      copy.push(piece, last);
    };
    file.start();
  });
  packed.register(UnzipInflate);

  const starts = Array.from(
    { length: Math.ceil(bytes.length / SLICE_SIZE) },
    (_, n) => n * SLICE_SIZE,
  );
  await inSlices(starts, start => {
    packed.push(bytes.subarray(start, start + SLICE_SIZE), start + SLICE_SIZE >= bytes.length);
    refuseIfOver(MAX_WORKBOOK_MB, size);
  });
  stored.end();

  const whole = new Uint8Array(size);
  pieces.reduce((at, piece) => {
    whole.set(piece, at);
    return at + piece.length;
  }, 0);
  return whole;
}

function checkCell(row: number, column: number): void {
  refuseIfTooWide(column);
  if (row > MAX_WORKBOOK_ROWS + 1) {
    throw new Refusal(
      `This workbook has more than ${countOf(MAX_WORKBOOK_ROWS, 'row')}. Save it as CSV UTF-8.`,
    );
  }
}

/** The reader gives a workbook's wall-clock time as if it were UTC, up to a millisecond short. */
function dateText(date: Date): string {
  const iso: string | null = new Date(date.getTime() + 1).toJSON();
  return iso?.replace(/T00:00:00.*|:\d\d\..*/, '').replace('T', ' ') ?? '';
}

function toCell(value: unknown): Cell {
  // A spreadsheet shows 15 digits, which hides sums such as 0.30000000000000004.
  if (typeof value === 'number') return Number(value.toPrecision(15));
  if (value instanceof Date) return dateText(value);
  return withoutFormulaGuard(String(value ?? '').trim());
}

export async function readWorkbook(bytes: Uint8Array): Promise<RawSheet[]> {
  try {
    const sheets = await readXlsxFile(await unpacked(bytes), { checkCell });
    return sheets.map(({ sheet: name, data }) => ({
      name,
      rows: data
        .map((values, index) => ({ number: index + 1, cells: filledCells(values.map(toCell)) }))
        .filter(row => row.cells.length > 0),
    }));
  } catch (cause) {
    const refusal = [cause, Object(cause).cause].find(error => error instanceof Refusal);
    throw (
      refusal ??
      new Refusal(`This file is cut off, or isn't an .xlsx workbook. ${SAVE_AS}`, { cause })
    );
  }
}
