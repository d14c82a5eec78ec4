import { asStorageError } from './damage';
import { fileName, fileNumber } from './fileNames';
import { isDamage } from './repository';
import { formatOf, tablesIn } from './schema';
import type { Connection, Driver } from './sql';

// A damaged file is never moved or rewritten. Recovery fills the file with the next number in one
// transaction, and the journal is always the highest-numbered file in which something committed.

/** Highest first. A fresh install has only the first, which opening will create. */
async function fileNumbers(driver: Driver): Promise<number[]> {
  const numbers = (await driver.list()).flatMap(file => fileNumber(file) ?? []);
  return numbers.length > 0 ? numbers.sort((a, b) => b - a) : [1];
}

/** Whether the file is what an interrupted recovery left. A damaged one is not. */
async function isBlank(driver: Driver, number: number): Promise<boolean> {
  let db: Connection | undefined;
  try {
    db = await driver.open(fileName(number));
    return (await tablesIn(db)).size === 0 && (await formatOf(db)) === 0;
  } catch (error) {
    if (isDamage(asStorageError(error))) return false;
    // Any other failure says nothing of the file, and guessing could show an empty humidor.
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
