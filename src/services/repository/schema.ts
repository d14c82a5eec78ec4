import { MIGRATIONS } from './migrations';
import type { Reader } from './sql';

/** 0 for a file in which nothing was ever committed. */
export async function formatOf(db: Reader): Promise<number> {
  const [row] = await db.run({ sql: 'PRAGMA user_version' });
  return Number(row.user_version);
}

/** The SQL that defines each of the file's tables, by name. Android adds one of its own. */
export async function tablesIn(db: Reader): Promise<Map<string, string>> {
  const rows = await db.run({
    sql: "SELECT name, sql FROM sqlite_master WHERE type = 'table' AND name <> 'android_metadata'",
  });
  return new Map(rows.map(({ name, sql }) => [String(name), String(sql)]));
}

/** The same for a format, worked out from the migrations that lead to it. */
function tablesOfFormat(format: number): Map<string, string> {
  const tables = new Map<string, string>();
  for (const sql of MIGRATIONS.slice(0, format).flat()) {
    const [, verb, name, column] = /^(\w+) TABLE (\w+)(?: ADD COLUMN (.*))?/.exec(sql) ?? [];
    if (verb === 'CREATE') tables.set(name, sql);
    if (verb === 'ALTER') tables.set(name, `${tables.get(name)} ${column}`);
    if (verb === 'DROP') tables.delete(name);
  }
  return tables;
}

/** SQLite splices an added column into a table's SQL, so the words are compared in any order. */
const wordsIn = (sql = ''): string => (sql.match(/[^ \n,()]+/g) ?? []).sort().join();

/** The name of a table that is not as the file's format has it, if there is one. */
export async function tableUnlikeFormat(db: Reader): Promise<string | undefined> {
  const [expected, found] = [tablesOfFormat(await formatOf(db)), await tablesIn(db)];
  const names = [...(expected.size > 0 ? expected : found).keys()];
  return names.find(name => wordsIn(expected.get(name)) !== wordsIn(found.get(name)));
}
