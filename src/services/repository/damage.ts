import { StorageError } from './repository';
import type { Connection } from './sql';

// The phone's library gives no result code, only SQLite's message in a plain object.
const DAMAGE =
  /malformed|not a database|corrupt|unsupported file format|no such (table|column)|already exists/i;

export function asStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  const message = String((error as { message?: string } | undefined)?.message ?? error);
  return new StorageError(DAMAGE.test(message) ? 'damaged' : 'unavailable', message);
}

/** Reads the whole file. */
export async function refuseIfDamaged(db: Connection): Promise<void> {
  const [row] = await db.run({ sql: 'PRAGMA quick_check(1)' });
  // The column's name differs between SQLite versions.
  const [verdict] = Object.values(row);
  if (verdict !== 'ok') throw new StorageError('damaged', String(verdict));
}
