import { asStorageError } from './damage';
import { formatOf } from './migrations';
import type { Connection, Driver } from './sql';

// A damaged file is never moved or rewritten. Recovery fills the file with the next number in one
// transaction, and the journal is always the highest-numbered file in which something committed.

function fileName(number: number): string {
  return `slowleaf-${number}.db`;
}

/** Highest first. A fresh install has only the first, which opening will create. */
async function fileNumbers(driver: Driver): Promise<number[]> {
  const numbers = (await driver.list())
    .flatMap(file => /^slowleaf-(\d+)\.db$/.exec(file)?.[1] ?? [])
    .map(Number);
  return numbers.length > 0 ? numbers.sort((a, b) => b - a) : [1];
}

export async function connect(driver: Driver, number: number): Promise<Connection> {
  const db = await driver.open(fileName(number));
  try {
    // These hold for one connection, write nothing, and cannot be set inside a transaction.
    for (const setting of ['foreign_keys = ON', 'secure_delete = ON', 'synchronous = FULL']) {
      await db.run({ sql: `PRAGMA ${setting}` });
    }
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}

/** Whether the file is what an interrupted recovery left. A damaged one is not. */
async function isBlank(driver: Driver, number: number): Promise<boolean> {
  let db: Connection | undefined;
  try {
    db = await driver.open(fileName(number));
    const tables = await db.run({ sql: "SELECT name FROM sqlite_master WHERE name = 'item'" });
    return tables.length === 0 && (await formatOf(db)) === 0;
  } catch (error) {
    if (asStorageError(error).fault === 'damaged') return false;
    // A guess could make a blank file the journal, and show it as an empty humidor.
    throw error;
  } finally {
    await db?.close();
  }
}

export async function journalNumber(driver: Driver): Promise<number> {
  const [highest, ...lower] = await fileNumbers(driver);
  return lower.length > 0 && (await isBlank(driver, highest)) ? lower[0] : highest;
}

/** Removes the damaged files that recoveries kept. */
export async function removeAllBut(driver: Driver, kept: number): Promise<void> {
  for (const number of await fileNumbers(driver)) {
    if (number !== kept) await driver.remove(fileName(number));
  }
}
