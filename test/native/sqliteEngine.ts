import initSqlJs from 'sql.js';
import { bytesAt, DATABASE_DIR, disk } from './fileAccess';

let engine;

export async function loadEngine() {
  engine ??= await initSqlJs();
}

export const pathOf = (name: string) => `${DATABASE_DIR}/${name}`;

function attempt<T>(work: () => T) {
  try {
    return work();
  } catch {
    return undefined;
  }
}

/** Real SQLite on a file of the disk, which sees the changes at each `flush`. */
export function openFile(name: string) {
  const path = pathOf(name);
  if (!disk.has(path)) disk.set(path, Buffer.alloc(0));
  const db = new engine.Database(new Uint8Array(bytesAt(path)));

  function run(sql: string, params: unknown[] = []) {
    const statement = db.prepare(sql);
    try {
      statement.bind(params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  /** sql.js gives out a file only as a copy of its pages, and none if SQLite cannot use it. */
  const pages = () => attempt(() => Buffer.from(db.export()));
  let flushed = pages();

  function flush() {
    const now = pages();
    if (!now || flushed?.equals(now)) return;
    disk.set(path, now);
    flushed = now;
  }

  return {
    run,
    flush,
    close() {
      attempt(() => run('ROLLBACK'));
      flush();
      db.close();
    },
  };
}
