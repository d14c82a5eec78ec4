import * as v from 'valibot';
import { oncePerValue } from '../../../shared/collections';
import type { Day } from '../../../shared/domain/days';
import { itemRules } from '../../../shared/domain/input/itemForm';
import { tastingRules } from '../../../shared/domain/input/tastingForm';
import { FLAVOR_TAGS, inTagOrder } from '../../../shared/domain/records/flavors';
import { STAGES } from '../../../shared/domain/records/item';
import { MAX_RATING, STRENGTHS } from '../../../shared/domain/records/limits';
import type { Cell } from '../../../shared/domain/sheetTable';
import { cleanLine } from '../../../shared/domain/text/clean';
import { spellingKey } from '../../../shared/domain/text/fold';
import type { ImportField } from '../columns/headers';
import type { Target } from '../columns/layout';
import { dayIn, yearIn, type DateOrder } from './dates';
import { priceIn, scoreIn, withoutZeroDecimals, type RatingScale } from './numbers';

/** What a cell gives: a value for its field, text for the notes, or some of each. */
export interface CellReading {
  value?: unknown;
  leftover?: string;
}

/** What a column's other cells, or the collector, have settled. */
export interface ColumnFacts {
  today: Day;
  dateOrder: DateOrder;
  decimalMark: string | null;
  scale: RatingScale;
}

/** Finds the option that a cell names, whatever its case or punctuation. */
function optionFinder<T extends string>(options: readonly T[]): (cell: Cell) => T | undefined {
  const byKey = new Map(options.map(option => [spellingKey(option), option]));
  return cell => byKey.get(spellingKey(String(cell).replace(/\bto\b/i, '')));
}

const [stageNamed, strengthNamed] = [optionFinder(STAGES), optionFinder(STRENGTHS)];
const tagNamed = optionFinder(FLAVOR_TAGS);

function readTags(cell: Cell): CellReading {
  const named = String(cell)
    .split(/[,;/\n]/)
    .flatMap(part => cleanLine(part) ?? []);
  return {
    value: inTagOrder(named.flatMap(name => tagNamed(name) ?? [])),
    leftover: named.filter(name => !tagNamed(name)).join(', '),
  };
}

function readRating(cell: Cell, scale: RatingScale): CellReading {
  const exact = (scoreIn(cell) * MAX_RATING) / scale;
  const stars = exact <= MAX_RATING ? Math.max(1, Math.round(exact)) : undefined;
  return { value: stars, leftover: stars === exact ? undefined : String(cell) };
}

/** The cell as it would be typed into the form. */
function asTyped(field: ImportField, cell: Cell, facts: ColumnFacts): unknown {
  switch (field) {
    case 'productionYear':
      return withoutZeroDecimals(yearIn(cell, facts.today));
    case 'quantity':
      return withoutZeroDecimals(cell);
    case 'humidityPct':
      // A workbook holds 69% as 0.69.
      return withoutZeroDecimals(
        typeof cell === 'number' && cell <= 1 ? (cell * 100).toFixed(6) : cell,
      );
    case 'priceEach':
      return priceIn(cell, facts.decimalMark);
    case 'purchaseDate':
    case 'tastedOn':
      return dayIn(cell, facts.dateOrder, facts.today);
    case 'stage':
      return stageNamed(cell);
    case 'strength':
      return strengthNamed(cell);
    default:
      return String(cell);
  }
}

/** Reads a column's filled cells by the form's own rule for its field. */
export function cellReader(target: Target, facts: ColumnFacts): (cell: Cell) => CellReading {
  if (target === 'skip') return () => ({});
  if (target === 'noteLine') return cell => ({ leftover: String(cell) });
  // Notes are checked once every line has been added to them.
  if (target === 'notes') return cell => ({ value: String(cell) });

  const rule = { ...itemRules(facts.today), ...tastingRules(facts.today) }[target];
  // A column repeats a few values many times.
  return oncePerValue((filled): CellReading => {
    const cell = filled ?? '';
    if (target === 'flavorTags') return readTags(cell);
    if (target === 'rating') return readRating(cell, facts.scale);
    const { success, output } = v.safeParse(rule, asTyped(target, cell, facts));
    return success ? { value: output } : { leftover: String(cell) };
  });
}
