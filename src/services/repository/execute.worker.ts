import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Row, SqlValue, Statement } from './sql';

const [encoder, decoder] = [new TextEncoder(), new TextDecoder()];

/**
 * Runs one statement. Values go through SQLite's C functions directly: the library's `bind` and
 * `get` spend longer on each value than SQLite does, and a start or an Undo moves thousands.
 */
export function execute(
  { capi, wasm }: Sqlite3Static,
  db: Database,
  { sql, params = [] }: Statement,
): Row[] {
  const c = wasm.exports;
  const statement = db.prepare(sql);
  const { pointer } = statement;

  function bind(place: number, value: SqlValue): number {
    if (value === null) return c.sqlite3_bind_null(pointer, place);
    if (Number.isSafeInteger(value)) return c.sqlite3_bind_int64(pointer, place, BigInt(value));
    if (typeof value === 'number') return c.sqlite3_bind_double(pointer, place, value);
    // UTF-8 takes at most three bytes for each unit of a string, and no allocation may be empty.
    const room = 3 * value.length + 1;
    const start = wasm.alloc(room);
    const { written } = encoder.encodeInto(value, wasm.heap8u().subarray(start, start + room));
    return c.sqlite3_bind_text(pointer, place, start, written, capi.SQLITE_WASM_DEALLOC);
  }

  function valueIn(column: number): SqlValue {
    switch (c.sqlite3_column_type(pointer, column)) {
      case capi.SQLITE_NULL:
        return null;
      case capi.SQLITE_TEXT: {
        const start = c.sqlite3_column_text(pointer, column);
        const end = start + c.sqlite3_column_bytes(pointer, column);
        return decoder.decode(wasm.heap8u().subarray(start, end));
      }
      case capi.SQLITE_BLOB:
        // Only damage makes one. It passes as it is, for the checks to find.
        return statement.get(column) as SqlValue;
      default:
        return c.sqlite3_column_double(pointer, column);
    }
  }

  try {
    params.forEach((value, index) => db.checkRc(bind(index + 1, value)));
    const names = statement.columnCount > 0 ? statement.getColumnNames() : [];
    const rows: Row[] = [];
    while (statement.step()) {
      const row: Row = {};
      names.forEach((name, column) => (row[name] = valueIn(column)));
      rows.push(row);
    }
    return rows;
  } finally {
    statement.finalize();
  }
}
