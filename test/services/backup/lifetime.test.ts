import { isDeepStrictEqual } from 'node:util';
import { backupOf } from '../../../dev/sample/backup';
import { sampleJournal } from '../../../dev/sample/collection';
import { tooLargeToRestore } from '../../../src/services/backup/parseJson';
import { readBackup } from '../../../src/services/backup/readBackup';
import { writeBackup } from '../../../src/services/backup/writeBackup';
import { CELLAR, NOW } from '../../support/cellar';
import { launchOnPhone, storedIn, transactionOf } from '../../support/launch';

async function restoreSample(size) {
  const records = sampleJournal(size, 1, NOW);
  const text = writeBackup(backupOf(records, NOW));
  const { phone, journal, repository } = await launchOnPhone(CELLAR);
  const progress = { checking: [], storing: [] };
  const checked = await readBackup(Buffer.from(text), fraction => progress.checking.push(fraction));
  const { length: statements } = await transactionOf(phone, () =>
    journal.restore(checked, fraction => progress.storing.push(fraction)),
  );
  return { records, text, progress, statements, stored: await storedIn(repository) };
}

describe('5,000 items with 50,000 tastings', () => {
  let tenth, whole;

  beforeAll(async () => {
    tenth = await restoreSample('large');
    whole = await restoreSample('tenfold');
  });

  test('fit in a file that can be restored', () => {
    expect(tooLargeToRestore(Buffer.byteLength(whole.text))).toBe(false);
  });

  test('restore whole and in order', () => {
    const { records, stored } = whole;
    expect([stored.items.length, stored.tastings.length]).toEqual([5000, 50_000]);
    // Names one record that differs: Jest would take minutes to print the difference of all.
    for (const [list, expected] of Object.entries(records)) {
      expect(
        expected?.find((record, n) => !isDeepStrictEqual(record, stored[list][n])),
      ).toBeUndefined();
    }
  });

  test.each(['checking', 'storing'])('show progress in small steps up to 1 while %s', phase => {
    const fractions = whole.progress[phase];
    const steps = fractions.map((fraction, n) => fraction - (fractions[n - 1] ?? 0));
    expect(Math.min(...steps)).toBeGreaterThan(0);
    expect(Math.max(...steps)).toBeLessThan(0.05);
    expect(fractions.at(-1)).toBe(1);
  });

  test('take at most ten times the statements of a tenth as many, at over 50 records each', () => {
    expect(whole.statements / tenth.statements).toBeLessThanOrEqual(10);
    expect(Object.values(whole.records).flat().length / whole.statements).toBeGreaterThan(50);
  });
});
