import loadSqlite, {
  type Database,
  type SAHPoolUtil,
  type Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import { reported } from '../../shared/errors';
import { execute } from './execute.worker';
import { mendPoolHeaders } from './poolHeaders.worker';
import type { Row, Statement } from './sql';

export interface WorkerCalls {
  list(): string[];
  open(file: string): Promise<void>;
  run(file: string, statement: Statement): Row[];
  close(file: string): void;
  remove(file: string): void;
}

export interface WorkerRequest {
  id: number;
  call: keyof WorkerCalls;
  args: unknown[];
}

export type WorkerAnswer = { id: number; result: unknown } | { id: number; error: string };

/** Room in the pool for a database, its rollback journal and SQLite's temporary files. */
const SPARE_FILES = 4;

// The library reads its settings from this global. These file systems are unused, and slow to set up.
Object.assign(globalThis, {
  sqlite3ApiConfig: { disable: { vfs: { kvvfs: true, opfs: true, 'opfs-wl': true } } },
});

const sqlite = loadSqlite();
const databases = new Map<string, Database>();

let opening: Promise<SAHPoolUtil> | undefined;

async function openPool(): Promise<SAHPoolUtil> {
  const options = {
    name: 'slowleaf',
    forceReinitIfPreviouslyFailed: true,
    // Without this the library deletes every file in the pool when one of them will not open.
    preserveOnInitFailure: true,
  };
  await mendPoolHeaders(options.name);
  return (await sqlite).installOpfsSAHPoolVfs(options);
}

function callsOn(pool: SAHPoolUtil, library: Sqlite3Static): WorkerCalls {
  return {
    list: () => pool.getFileNames().map(path => path.slice(1)),
    async open(file) {
      // With storage full there is no room to add, and reading needs none.
      await pool
        .reserveMinimumCapacity(pool.getFileCount() + SPARE_FILES)
        .catch(reported('making room for the database'));
      databases.set(file, new pool.OpfsSAHPoolDb(`/${file}`));
    },
    run(file, statement) {
      const db = databases.get(file);
      if (!db) throw new Error(`${file} is not open`);
      return execute(library, db, statement);
    },
    close(file) {
      databases.get(file)?.close();
      databases.delete(file);
    },
    remove(file) {
      pool.unlink(`/${file}-journal`);
      pool.unlink(`/${file}`);
    },
  };
}

async function answer({ id, call, args }: WorkerRequest): Promise<WorkerAnswer> {
  try {
    opening = opening?.catch(openPool) ?? openPool();
    const calls = callsOn(await opening, await sqlite);
    return { id, result: await Reflect.apply(calls[call], calls, args) };
  } catch (error) {
    return { id, error: String(error) };
  }
}

onmessage = async ({ data }: MessageEvent<WorkerRequest>) => postMessage(await answer(data));
