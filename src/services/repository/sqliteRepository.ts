import { replaceRecords } from '../../shared/domain/records/changes';
import type { Records } from '../../shared/domain/records/records';
import { createQueue } from '../../shared/tasks';
import { asStorageError, refuseIfDamaged } from './damage';
import { connect, journalNumber, removeAllBut } from './databaseFiles';
import { migrate, migrationSteps } from './migrations';
import { readAll, readInPages, type Reader } from './reads';
import { StorageError, type Repository, type Snapshot } from './repository';
import { inTransaction, runAtomically, type Connection, type Driver } from './sql';
import { DRAFT, ITEM, READING, REMINDER, SETTINGS, TASTING } from './tables';
import { statementsFor } from './writes';

interface OpenFile {
  db: Connection;
  number: number;
  verified: boolean;
}

async function verifyOnce(file: OpenFile): Promise<void> {
  if (!file.verified) await refuseIfDamaged(file.db);
  file.verified = true;
}

async function readSnapshot(db: Connection): Promise<Snapshot> {
  const [settings] = await readAll(db, SETTINGS);
  if (!settings) throw new StorageError('damaged', 'The settings row is missing');
  return {
    settings,
    items: await readAll(db, ITEM),
    reminders: await readAll(db, REMINDER),
    drafts: await readAll(db, DRAFT),
  };
}

async function readHistory(db: Reader): Promise<Omit<Records, 'items'>> {
  return { readings: await readInPages(db, READING), tastings: await readInPages(db, TASTING) };
}

export function createSqliteRepository(driver: Driver): Repository {
  // There is one connection, so a read outside the queue would see a write that may yet roll back.
  const queue = createQueue();
  let file: OpenFile | undefined;

  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    return queue(task).catch((error: unknown) => Promise.reject(asStorageError(error)));
  }

  function using<T>(task: (file: OpenFile) => Promise<T>): Promise<T> {
    return inTurn(() => (file ? task(file) : Promise.reject(new Error('The journal is not open'))));
  }

  const run: Connection['run'] = statement => using(({ db }) => db.run(statement));

  async function disconnect(): Promise<void> {
    const db = file?.db;
    file = undefined;
    await db?.close();
  }

  return {
    open: () =>
      inTurn(async () => {
        // A second try starts afresh: the old connection would answer from the pages it has cached.
        await disconnect();
        const number = await journalNumber(driver);
        file = { db: await connect(driver, number), number, verified: false };
        try {
          await migrate(file.db);
          return await readSnapshot(file.db);
        } catch (error) {
          await disconnect();
          throw error;
        }
      }),

    readHistory: () => readHistory({ run }),

    readRecords: () =>
      using(({ db }) =>
        inTransaction(db, async () => ({
          items: await readAll(db, ITEM),
          ...(await readHistory(db)),
        })),
      ),

    verify: () => using(verifyOnce),

    commit: (changes, onProgress) =>
      using(async open => {
        // A write can come before the launch has got to its check, and would spread any damage.
        await verifyOnce(open);
        await runAtomically(open.db, changes.flatMap(statementsFor), onProgress);
      }),

    recover: (records, onProgress) =>
      inTurn(async () => {
        await disconnect();
        const db = await connect(driver, (await journalNumber(driver)) + 1);
        const statements = replaceRecords(records).flatMap(statementsFor);
        try {
          await runAtomically(db, [...migrationSteps().flat(), ...statements], onProgress);
        } finally {
          await db.close();
        }
      }),

    async scrub() {
      // Each takes its own turn, so one that fails, as VACUUM does on a full disk, stops no other.
      await Promise.allSettled([
        using(({ number }) => removeAllBut(driver, number)),
        run({ sql: 'VACUUM' }),
        // On iOS the library turns on the write-ahead log, which keeps old pages until emptied.
        run({ sql: 'PRAGMA wal_checkpoint(TRUNCATE)' }),
      ]);
    },
  };
}
