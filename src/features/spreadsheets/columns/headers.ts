import { fromKeys, keysOf } from '../../../shared/collections';
import { ITEM_FIELDS } from '../../../shared/domain/items/itemFields';
import { TASTING_LABELS, type TastingFields } from '../../../shared/domain/records/entries';
import { ITEM_FIELD_NAMES, type ItemField } from '../../../shared/domain/records/item';
import type { Cell } from '../../../shared/domain/sheetTable';
import { spellingKey } from '../../../shared/domain/text/fold';

/** How far down a header is looked for, in rows that are not empty. */
export const ROWS_NEAR_TOP = 20;

export type ImportField = ItemField | keyof TastingFields;

export const FIELD_LABELS: Record<ImportField, string> = {
  ...fromKeys(ITEM_FIELD_NAMES, name => ITEM_FIELDS[name].label),
  ...TASTING_LABELS,
};

/** What else people call each field. Where two columns claim one, an earlier group wins. */
const OTHER_NAMES: Partial<Record<ImportField, string[]>> = {
  name: ['cigar, cigars, cigar name, item, item name'],
  brand: ['marca, cigar brand', 'manufacturer, maker'],
  line: ['series, blend, product line'],
  vitola: ['shape, format'],
  factory: ['fábrica'],
  country: ['origin, country of origin'],
  productionYear: ['year, vintage, box date, box year'],
  wrapper: ['wrapper leaf'],
  binder: ['binder leaf'],
  quantity: [
    'remaining, number remaining, quantity remaining, qty remaining, on hand, quantity on hand, qty on hand, in stock',
    'quantity, qty, count',
    'quantity purchased, qty purchased, number purchased',
  ],
  humidityPct: ['RH'],
  priceEach: [
    'price per cigar, price per stick, price/cigar, price/stick, cost per cigar, cost per stick, unit price, PPS',
    'price',
  ],
  location: ['humidor, storage'],
  purchaseDate: [
    'date of purchase, date purchased, date bought, purchased on, acquired, date acquired',
  ],
  stage: ['status'],
  strength: ['body'],
  flavorTags: ['flavors, flavor, flavor notes, flavours, flavour notes, tags'],
  notes: ['note, comments, comment, review, tasting notes'],
  tastedOn: ['date smoked, smoked on, smoke date, tasted on, date tasted, tasting date'],
  rating: ['my rating, user rating, my score', 'rating, score, stars'],
};

/** The same for a header whatever its case, accents, spacing or punctuation. */
export function headerKey(header: Cell): string {
  return spellingKey(String(header).slice(0, 100));
}

/** These are dates or counts, by what their cells hold. */
export const DATE_OR_COUNT = new Map<string, { dates: ImportField; counts?: ImportField }>([
  ['date', { dates: 'tastedOn' }],
  ['smoked', { dates: 'tastedOn' }],
  ['bought', { dates: 'purchaseDate', counts: 'quantity' }],
  ['purchased', { dates: 'purchaseDate', counts: 'quantity' }],
]);

export interface Claim {
  field: ImportField;
  /** The lowest wins the field. */
  rank: number;
}

const MEANINGS = new Map<string, Claim>();
for (const field of keysOf(FIELD_LABELS)) {
  [FIELD_LABELS[field], ...(OTHER_NAMES[field] ?? [])].forEach((group, rank) => {
    for (const name of group.split(',')) MEANINGS.set(headerKey(name), { field, rank });
  });
}
for (const [key, { dates }] of DATE_OR_COUNT)
  MEANINGS.set(key, { field: dates, rank: key === 'date' ? 4 : 3 });

/** The field that a header names, going by the header alone. */
export function meaningOf(header: Cell): Claim | undefined {
  return MEANINGS.get(headerKey(header));
}

/** How well a row would do as the header: by its known columns, and then by how many it has. */
export function headerFit(cells: readonly Cell[]): number {
  const filled = cells.filter(cell => cell !== '');
  return filled.filter(meaningOf).length + filled.length / (filled.length + 1);
}
