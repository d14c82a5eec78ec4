import { messageOf } from '../../shared/errors';
import { StorageError } from './repository';
import { tableUnlikeFormat } from './schema';
import type { Connection } from './sql';

// The phone's SQLite library gives no result code, only SQLite's message in a plain object.
const CORRUPT = /malformed|not a database|corrupt|unsupported file format/i;
/** Either the file's tables or the app's SQL is wrong. */
const NO_SUCH_NAME = /no such (table|column)|has no column|already exists|duplicate column/i;
const BAD_SQL = /syntax error/i;

/** Sorts a driver's error by its message alone. One that may be the app's own fault stays a bug. */
export function asStorageError(cause: unknown): Error {
  const message = messageOf(cause);
  if (cause instanceof StorageError || cause instanceof TypeError) return cause;
  if (CORRUPT.test(message)) return new StorageError('damaged', message, { cause });
  if (NO_SUCH_NAME.test(message) || BAD_SQL.test(message)) return new Error(message, { cause });
  return new StorageError('unavailable', message, { cause });
}

/** Like `asStorageError`, but a missing table or column is damage if the file is to blame. */
export async function diagnose(db: Connection, cause: unknown): Promise<Error> {
  const table = NO_SUCH_NAME.test(messageOf(cause)) && (await tableUnlikeFormat(db));
  return table ? unlikeFormat(table, cause) : asStorageError(cause);
}

function unlikeFormat(table: string, cause?: unknown): StorageError {
  return new StorageError('damaged', `The table ${table} differs from its format.`, { cause });
}

/** Reads the whole file. */
export async function refuseIfDamaged(db: Connection): Promise<void> {
  const [row] = await db.run({ sql: 'PRAGMA quick_check(1)' });
  // The column's name differs between SQLite versions.
  const [verdict] = Object.values(row);
  if (verdict !== 'ok') throw new StorageError('damaged', String(verdict));
  const table = await tableUnlikeFormat(db);
  if (table) throw unlikeFormat(table);
}
