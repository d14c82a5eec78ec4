import { replaceJournal } from '../../shared/domain/changes';
import type { Journal } from '../../shared/domain/records';
import { createQueue } from '../../shared/tasks';
import { connect, fileName, fileNumbers, journalNumber } from './databaseFiles';
import { migrate, migrationSteps } from './migrations';
import { readAll, readInPages } from './reads';
import { StorageError, type Repository, type Shelf } from './repository';
import { inTransaction, runAtomically, type Connection, type Driver } from './sql';
import { DRAFT, ITEM, READING, REMINDER, SETTINGS, TASTING } from './tables';
import { statementsFor } from './writes';

// The phone's library gives no result code, only SQLite's message in a plain object.
const DAMAGE =
  /malformed|not a database|corrupt|unsupported file format|no such (table|column)|already exists/i;

function asStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  const message = String((error as { message?: string } | undefined)?.message ?? error);
  return new StorageError(DAMAGE.test(message) ? 'damaged' : 'unavailable', message);
}

async function readShelf(db: Connection): Promise<Shelf> {
  const [settings] = await readAll(db, SETTINGS);
  if (!settings) throw new StorageError('damaged', 'The settings row is missing');
  return {
    settings,
    items: await readAll(db, ITEM),
    reminders: await readAll(db, REMINDER),
    drafts: await readAll(db, DRAFT),
  };
}

async function readHistory(db: Pick<Connection, 'run'>): Promise<Omit<Journal, 'items'>> {
  return { readings: await readInPages(db, READING), tastings: await readInPages(db, TASTING) };
}

export function createSqliteRepository(driver: Driver): Repository {
  // There is one connection, so a read outside the queue would see a write that may yet roll back.
  const queue = createQueue();
  let connection: Connection | undefined;

  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    return queue(task).catch((error: unknown) => Promise.reject(asStorageError(error)));
  }

  function using<T>(task: (db: Connection) => Promise<T>): Promise<T> {
    return inTurn(() =>
      connection ? task(connection) : Promise.reject(new Error('The journal is not open')),
    );
  }

  async function disconnect(): Promise<void> {
    const db = connection;
    connection = undefined;
    await db?.close();
  }

  return {
    open: () =>
      inTurn(async () => {
        try {
          connection ??= await connect(driver, await journalNumber(driver));
          await migrate(connection);
          return await readShelf(connection);
        } catch (error) {
          await disconnect();
          throw error;
        }
      }),

    readHistory: () => readHistory({ run: statement => using(db => db.run(statement)) }),

    readJournal: () =>
      using(db =>
        inTransaction(db, async () => ({
          items: await readAll(db, ITEM),
          ...(await readHistory(db)),
        })),
      ),

    verify: () =>
      using(async db => {
        const [row] = await db.run({ sql: 'PRAGMA quick_check(1)' });
        // The column's name differs between SQLite versions.
        const [verdict] = Object.values(row);
        if (verdict !== 'ok') throw new StorageError('damaged', String(verdict));
      }),

    commit: (changes, onProgress) =>
      using(db => runAtomically(db, changes.flatMap(statementsFor), onProgress)),

    recover: (journal, onProgress) =>
      inTurn(async () => {
        await disconnect();
        const db = await connect(driver, (await journalNumber(driver)) + 1);
        const records = replaceJournal(journal).flatMap(statementsFor);
        try {
          await runAtomically(db, [...migrationSteps().flat(), ...records], onProgress);
        } finally {
          await db.close();
        }
      }),

    scrub: () =>
      using(async db => {
        const current = await journalNumber(driver);
        for (const number of await fileNumbers(driver)) {
          if (number !== current) await driver.remove(fileName(number));
        }
        await db.run({ sql: 'VACUUM' });
        // On iOS the library turns on the write-ahead log, which keeps old pages until emptied.
        await db.run({ sql: 'PRAGMA wal_checkpoint(TRUNCATE)' });
      }),
  };
}
