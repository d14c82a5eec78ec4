import type { Day } from '../../../shared/domain/days';
import type { TastingFields } from '../../../shared/domain/records/entries';
import type { ItemFields } from '../../../shared/domain/records/item';
import type { Cell, SheetTable } from '../../../shared/domain/sheetTable';
import { cleanText } from '../../../shared/domain/text/clean';
import { inSlices } from '../../../shared/tasks';
import { couldGoEitherWay, dateParts, provenOrder, type DateOrder } from '../cells/dates';
import { decimalMarkOf, scaleOf, type RatingScale } from '../cells/numbers';
import { cellReader } from '../cells/readCell';
import type { ImportField } from '../columns/headers';
import { cellsIn, type Layout, type Target } from '../columns/layout';

/** The layout, and the collector's answers to what the file leaves open. */
export interface ImportChoices extends Layout {
  dateOrder?: DateOrder;
  scale?: RatingScale;
}

export interface RowReading {
  number: number;
  /** The fields whose cells fit. `notes` holds only the record's own. */
  values: Partial<ItemFields & TastingFields>;
  /** Its own notes and then a line for each leftover, and for the cells of the fields in `also`. */
  notes(also?: readonly ImportField[]): string | null;
}

export interface TableReading {
  rows: RowReading[];
  /** By column, how many of its cells go to the notes in whole or in part. */
  leftovers: number[];
  /** A date whose order nothing in the file settles. */
  unsettledDate: Cell | undefined;
  /** Undefined if no column is a rating. */
  scale: RatingScale | undefined;
}

const only = <T>(values: readonly T[]): T | undefined =>
  new Set(values).size === 1 ? values[0] : undefined;

export async function readRows(
  table: SheetTable,
  choices: ImportChoices,
  today: Day,
): Promise<TableReading> {
  const { targets } = choices;
  const distinct = (...fields: Target[]): Cell[][] =>
    targets.map((target, column) =>
      fields.includes(target) ? [...new Set(cellsIn(table, column))] : [],
    );

  const dates = distinct('purchaseDate', 'tastedOn');
  const proofs = distinct('purchaseDate', 'tastedOn', 'productionYear', 'noteLine').map(cells =>
    cells.flatMap(cell => (/^\d\d?\D/.test(String(cell)) && provenOrder(dateParts(cell))) || []),
  );
  const orders = proofs.map(own => only(own.length > 0 ? own : proofs.flat()));
  const unsettled = dates.flatMap((cells, column) => (orders[column] ? [] : cells));
  const scale = choices.scale ?? scaleOf(distinct('rating').flat());
  const decimalMark = decimalMarkOf(
    distinct('priceEach')
      .flat()
      .filter(cell => typeof cell === 'string'),
  );
  const readers = targets.map((target, column) => {
    const dateOrder = orders[column] ?? choices.dateOrder ?? 'monthFirst';
    return cellReader(target, { today, dateOrder, decimalMark, scale });
  });

  const rows: RowReading[] = [];
  const leftovers = targets.map(() => 0);
  await inSlices(table.rows, ({ number, cells }) => {
    const values: Record<string, unknown> = {};
    const readings = cells.map((cell, column) => (cell === '' ? {} : readers[column](cell)));
    readings.forEach(({ value, leftover }, column) => {
      if (value !== undefined && value !== null) values[targets[column]] = value;
      if (leftover) leftovers[column] += 1;
    });

    function notes(also: readonly Target[] = []): string | null {
      const lines = readings.flatMap(({ leftover }, column) => {
        const text = also.includes(targets[column]) ? String(cells[column]) : leftover;
        return text ? `${table.headers[column].replace(/:$/, '')}: ${text}` : [];
      });
      return cleanText([values.notes ?? '', ...lines].join('\n'));
    }
    rows.push({ number, values, notes });
  });

  return {
    rows,
    leftovers,
    unsettledDate: unsettled.find(cell => couldGoEitherWay(dateParts(cell))),
    scale: targets.includes('rating') ? scale : undefined,
  };
}
