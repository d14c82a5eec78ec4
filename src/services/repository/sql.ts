import { reported } from '../../shared/errors';
import type { OnProgress } from '../../shared/tasks';

export type SqlValue = string | number | null;
export type Row = Record<string, SqlValue>;

export interface Statement {
  sql: string;
  params?: SqlValue[];
}

export interface Connection {
  run(statement: Statement): Promise<Row[]>;
  close(): Promise<void>;
}

export type Reader = Pick<Connection, 'run'>;

/** All that differs between the phone's SQLite and the browser's. */
export interface Driver {
  /** The names of the files in the folder that holds the databases. */
  list(): Promise<string[]>;
  /** Creates the file if it is not there. */
  open(file: string): Promise<Connection>;
  remove(file: string): Promise<void>;
}

/**
 * react-native-sqlite-storage's own `transaction` and `sqlBatch` can commit half of a write, so
 * transactions are spelled out. No semicolons: Android picks its code path by the first word.
 */
export async function inTransaction<T>(db: Connection, work: () => Promise<T>): Promise<T> {
  try {
    await db.run({ sql: 'BEGIN' });
    const result = await work();
    await db.run({ sql: 'COMMIT' });
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back by itself, and this one fails.
    await db.run({ sql: 'ROLLBACK' }).catch(reported('rolling back'));
    throw error;
  }
}

/** A lone statement gets its BEGIN too, or it could join a transaction whose rollback had failed. */
export function runAtomically(
  db: Connection,
  statements: readonly Statement[],
  onProgress?: OnProgress,
): Promise<void> {
  return inTransaction(db, async () => {
    for (const [index, statement] of statements.entries()) {
      await db.run(statement);
      onProgress?.((index + 1) / statements.length);
    }
  });
}

/** These hold for one connection, write nothing, and cannot be set inside a transaction. */
export async function setPragmas(db: Reader, ...settings: string[]): Promise<void> {
  for (const setting of settings) await db.run({ sql: `PRAGMA ${setting}` });
}

/** Deleted text is overwritten, and a commit waits for the disk. */
export const SAFE_WRITING = ['secure_delete = ON', 'synchronous = FULL'];
