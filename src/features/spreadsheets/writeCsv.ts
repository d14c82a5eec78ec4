import Papa from 'papaparse';
import type { StoredState } from '../../services/journal/state';
import { keysOf, pick, valuesAt } from '../../shared/collections';
import { itemsByName } from '../../shared/domain/items/order';
import { newestTastingFirst, TASTING_LABELS } from '../../shared/domain/records/entries';
import { ITEM_FIELD_NAMES } from '../../shared/domain/records/item';
import { strengthLabel } from '../../shared/domain/records/labels';
import type { Strength } from '../../shared/domain/records/limits';
import { allEntries } from '../../shared/domain/records/records';
import { FIELD_LABELS, type ImportField } from './columns/headers';
import { FORMULA } from './formulas';
import { IDENTITY } from './plan/identity';

function cellOf(field: ImportField, value: unknown): unknown {
  if (field === 'strength' && value) return strengthLabel(value as Strength);
  return Array.isArray(value) ? value.join(', ') : value;
}

function writeCsv<Field extends ImportField>(
  fields: readonly Field[],
  records: readonly Record<Field, unknown>[],
): string {
  const table = [
    fields.map(field => FIELD_LABELS[field]),
    ...records.map(record => fields.map(field => cellOf(field, record[field]))),
  ];
  // Without the byte-order mark, Excel reads the file in the system's old encoding.
  return `\ufeff${Papa.unparse(table, { escapeFormulae: FORMULA })}\r\n`;
}

export function itemsCsv({ items }: Pick<StoredState, 'items'>): string {
  return writeCsv(ITEM_FIELD_NAMES, itemsByName(items));
}

/** Oldest first, so that importing them enters one day's tastings in their order. */
export function tastingsCsv({ items, tastings }: Pick<StoredState, 'items' | 'tastings'>): string {
  const named = allEntries(tastings)
    .sort((a, b) => newestTastingFirst(b, a))
    .flatMap(tasting =>
      valuesAt(items, [tasting.itemId]).map(item => ({ ...pick(item, IDENTITY), ...tasting })),
    );
  return writeCsv([...IDENTITY, ...keysOf(TASTING_LABELS)], named);
}
