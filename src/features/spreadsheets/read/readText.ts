import { utf8toString } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import type { SheetRow } from '../../../shared/domain/sheetTable';
import { countOf, formatCount } from '../../../shared/domain/text/format';
import { Refusal } from '../../../shared/errors';
import { yieldToScreen } from '../../../shared/tasks';
import { headerFit, ROWS_NEAR_TOP } from '../columns/headers';
import { withoutFormulaGuard } from '../formulas';
import { MAX_TEXT_MB, MAX_TEXT_ROWS, refuseIfOver } from '../limits';
import { filledCells, refuseIfTooWide, SAVE_AS, type RawSheet } from './sheet';

const DELIMITERS = [',', ';', '\t'];
const CHUNK_SIZE = 100_000;
/** Far more than 200 full cells hold. */
const LONGEST_ROW = 1_000_000;

function decode(bytes: Uint8Array): string {
  try {
    // UTF-16 with no byte-order mark can be valid UTF-8, with a NUL after each letter.
    if (bytes[0] === 0 || bytes[1] === 0) throw new Error('It starts with a NUL');
    // Papa Parse expects one kind of line end in a file.
    return utf8toString(bytes).replace(/\r\n?/g, '\n');
  } catch (cause) {
    throw new Refusal(`This file isn't UTF-8 text. ${SAVE_AS}`, { cause });
  }
}

/** The delimiter that gives the best header. A title above it misleads Papa Parse's own guess. */
function delimiterOf(text: string): string {
  const fits = DELIMITERS.map(delimiter => {
    const options = { delimiter, preview: ROWS_NEAR_TOP, skipEmptyLines: 'greedy' } as const;
    return Math.max(
      ...Papa.parse<string[]>(text.slice(0, CHUNK_SIZE), options).data.map(headerFit),
    );
  });
  return DELIMITERS[fits.indexOf(Math.max(...fits))];
}

function badQuote(rowNumber: number): Refusal {
  return new Refusal(
    `Row ${formatCount(rowNumber)} has a quote mark that is never closed, or the file is cut off. Correct it, or save the file as .xlsx.`,
  );
}

export async function readText(bytes: Uint8Array): Promise<RawSheet> {
  refuseIfOver(MAX_TEXT_MB, bytes.length);
  const text = decode(bytes);
  const rows: SheetRow[] = [];
  let [rowsSeen, charactersSeen] = [0, 0];

  function take({ data, errors, meta }: Papa.ParseResult<string[]>): void {
    // An error past the last row is about one that the next chunk completes.
    const broken = errors.find(({ row = Infinity }) => row < data.length)?.row;
    if (broken !== undefined) throw badQuote(rowsSeen + broken + 1);
    for (const values of data) {
      rowsSeen += 1;
      const cells = filledCells(values.map(value => withoutFormulaGuard(value.trim())));
      refuseIfTooWide(cells.length);
      if (cells.length > 0) rows.push({ number: rowsSeen, cells });
    }
    if (rows.length > MAX_TEXT_ROWS + 1) {
      throw new Refusal(
        `This file has more than ${countOf(MAX_TEXT_ROWS, 'row')}. Split it in parts.`,
      );
    }
    charactersSeen += CHUNK_SIZE;
    if (charactersSeen - meta.cursor > LONGEST_ROW) {
      throw new Refusal(
        `Row ${formatCount(rowsSeen + 1)} is too long to be a row of a list. ${SAVE_AS}`,
      );
    }
  }

  await new Promise((resolve, reject) => {
    const config: Papa.ParseConfig<string[]> & Pick<Papa.ParseLocalConfig, 'chunk' | 'chunkSize'> =
      {
        delimiter: delimiterOf(text),
        newline: '\n',
        chunkSize: CHUNK_SIZE,
        chunk(results, parser) {
          parser.pause();
          yieldToScreen()
            .then(() => take(results as Papa.ParseResult<string[]>))
            .then(parser.resume)
            .catch(reject);
        },
        complete: resolve,
      };
    Papa.parse(text, config);
  });
  return { name: '', rows };
}
