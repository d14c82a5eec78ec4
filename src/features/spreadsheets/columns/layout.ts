import { keysOf } from '../../../shared/collections';
import { TASTING_LABELS } from '../../../shared/domain/records/entries';
import { ITEM_FIELD_NAMES } from '../../../shared/domain/records/item';
import type { Cell, SheetTable } from '../../../shared/domain/sheetTable';
import { dateParts } from '../cells/dates';
import { withoutZeroDecimals } from '../cells/numbers';
import { DATE_OR_COUNT, headerKey, meaningOf, type Claim, type ImportField } from './headers';

export const KINDS = ['Items', 'Tastings'] as const;
export type Kind = (typeof KINDS)[number];

/** Where a column goes. `noteLine` puts each cell in the notes as "Header: value". */
export type Target = ImportField | 'noteLine' | 'skip';

export interface Layout {
  kind: Kind;
  /** One for each column. */
  targets: Target[];
}

/** A tasting says nothing of what is left in the box. */
const OF_THE_BOX: ImportField[] = ['quantity', 'humidityPct', 'stage'];

export const FIELDS_OF: Record<Kind, ImportField[]> = {
  Items: ITEM_FIELD_NAMES,
  Tastings: [...new Set([...keysOf(TASTING_LABELS), ...ITEM_FIELD_NAMES])].filter(
    field => !OF_THE_BOX.includes(field),
  ),
};

export function cellsIn({ rows }: SheetTable, column: number): Cell[] {
  return rows.map(row => row.cells[column] ?? '').filter(cell => cell !== '');
}

interface ColumnClaim extends Claim {
  column: number;
  empty: boolean;
}

function claimOf(table: SheetTable, column: number): ColumnClaim[] {
  const meaning = meaningOf(table.headers[column]);
  if (!meaning) return [];
  const cells = cellsIn(table, column);
  const either = DATE_OR_COUNT.get(headerKey(table.headers[column]));
  const holdsCounts = (): boolean =>
    cells.filter(cell => /^\d{1,3}$/.test(withoutZeroDecimals(cell))).length >
    cells.filter(dateParts).length;
  const field = either && holdsCounts() ? either.counts : meaning.field;
  return field ? [{ ...meaning, field, column, empty: cells.length === 0 }] : [];
}

/** Which column is which. The kind is worked out too, unless it is given. */
export function guessLayout(table: SheetTable, chosen?: Kind): Layout {
  const claims = table.headers.flatMap((_, column) => claimOf(table, column));
  const has = (...fields: ImportField[]): boolean =>
    claims.some(({ field }) => fields.includes(field));

  const ofItems = chosen ? chosen === 'Items' : has('quantity', 'priceEach', 'stage');
  const plainDate = claims.find(({ column }) => headerKey(table.headers[column]) === 'date');
  if (plainDate && ofItems && !has('purchaseDate')) plainDate.field = 'purchaseDate';
  const dated = claims.some(({ field, empty }) => field === 'tastedOn' && !empty);
  const kind = chosen ?? (dated ? 'Tastings' : 'Items');

  const targets = table.headers.map((): Target => 'noteLine');
  claims.sort((a, b) => Number(a.empty) - Number(b.empty) || a.rank - b.rank);
  for (const { field, column } of claims) {
    if (FIELDS_OF[kind].includes(field) && !targets.includes(field)) targets[column] = field;
  }
  return { kind, targets };
}

/** Sends a column to a target. A column that had that field goes to the notes. */
export function withTarget({ kind, targets }: Layout, column: number, target: Target): Layout {
  const displaced = (old: Target): Target => (old === target && old !== 'skip' ? 'noteLine' : old);
  return { kind, targets: targets.map((old, at) => (at === column ? target : displaced(old))) };
}
