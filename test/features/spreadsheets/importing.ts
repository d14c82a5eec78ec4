import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import writeXlsxFile from 'write-excel-file/universal-single-thread';
import { guessLayout } from '../../../src/features/spreadsheets/columns/layout';
import { planImport } from '../../../src/features/spreadsheets/plan/planImport';
import { readSpreadsheet } from '../../../src/features/spreadsheets/read/readSpreadsheet';
import { NOTHING_STORED } from '../../../src/services/journal/state';

export const TODAY = '2027-01-07';

export const sampleFile = (name: string) => ({
  name,
  bytes: readFileSync(join(__dirname, 'samples', name)),
});

export const csv = (...lines: string[]) => ({
  name: 'list.csv',
  bytes: Buffer.from(lines.join('\n')),
});

/** Each sheet is a list of rows. */
export async function workbook(sheets) {
  const all = Object.entries(sheets).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'm/d/yy',
  }));
  const blob = await writeXlsxFile(all).toBlob();
  return { name: 'My cigars.XLSX', bytes: new Uint8Array(await blob.arrayBuffer()) };
}

/** The plan for a file's first sheet, as the preview first shows it unless `choices` say more. */
export async function planOf(file, choices = {}, stored = NOTHING_STORED) {
  const [table] = await readSpreadsheet(file);
  return planImport(table, { ...guessLayout(table, choices.kind), ...choices }, stored, TODAY);
}

export const itemsOf = async (...args) => (await planOf(...args)).additions.items;

export async function importInto({ journal, state }, file, choices?) {
  const plan = await planOf(file, choices, state());
  await journal.importRecords(plan.additions);
  return plan;
}
