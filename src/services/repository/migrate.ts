import { refuseIfDamaged } from './damage';
import { MIGRATIONS } from './migrations';
import { StorageError } from './repository';
import { formatOf } from './schema';
import { runAtomically, SAFE_WRITING, setPragmas, type Connection, type Statement } from './sql';

/** Each migration's statements, ending with the one that records its version. */
export function migrationSteps(): Statement[][] {
  return MIGRATIONS.map((statements, index) =>
    [...statements, `PRAGMA user_version = ${index + 1}`].map(sql => ({ sql })),
  );
}

export async function migrate(db: Connection, wasKept?: () => Promise<boolean>): Promise<void> {
  const format = await formatOf(db);
  if (format === MIGRATIONS.length) return;
  if (format < 0) throw new StorageError('damaged', `Database format ${format}`);
  if (format > MIGRATIONS.length) throw new StorageError('newer', `Database format ${format}`);
  await refuseIfDamaged(db);
  if (format === 0 && (await wasKept?.())) {
    throw new StorageError('damaged', 'The file is empty, though a journal was kept here.');
  }
  // Foreign keys stay off: a row that has lost its item is for Rescue, and must not stop the upgrade.
  await setPragmas(db, ...SAFE_WRITING);
  for (const step of migrationSteps().slice(format)) await runAtomically(db, step);
}
