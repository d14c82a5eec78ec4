import { NativeModules } from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import { createDriver } from '../../src/services/repository/driver';
import { createSqliteRepository } from '../../src/services/repository/sqliteRepository';
import { bytesAt, DATABASE_DIR, disk, filesIn } from './fileAccess';
import { boundOnAndroid7 } from './sqliteDialect';
import { loadEngine, openFile, pathOf } from './sqliteEngine';

// The native side of react-native-sqlite-storage, so that its own JavaScript and the app's driver
// run over real SQLite.

const FIRST_FILE = 'slowleaf-1.db';

const connections = new Map<string, ReturnType<typeof openFile>>();

/** The library's database objects that the running app holds. */
const handles = [];
const { openDatabase } = SQLite;
SQLite.openDatabase = (...args) => {
  handles.push(openDatabase.apply(SQLite, args));
  return handles.at(-1);
};

function disconnect(name: string) {
  connections.get(name)?.close();
  connections.delete(name);
}

let restarts = 0;

/** Kills the app: what it had not committed is lost, and it is never answered again. */
function restart() {
  restarts += 1;
  for (const handle of handles.splice(0)) {
    handle.abortAllPendingTransactions();
    handle.executeSql = handle.close = () => undefined;
    delete handle.openDBs[handle.dbname];
  }
  [...connections.keys()].forEach(disconnect);
}

/** Gives the app an empty disk, and answers with the means to watch it and to break it. */
export async function installPhoneStorage() {
  await loadEngine();
  restart();
  disk.clear();

  let count = 0;
  const failures = new Map<number, string>();
  const kills = new Map<number, () => void>();

  function execute(name: string, { qid, sql, params }) {
    try {
      // The library sends this ahead of each of the app's statements.
      if (sql !== 'SELECT 1') {
        phone.statements.push({ sql, params });
        if (failures.has(++count)) throw new Error(failures.get(count));
      }
      const rows = connections.get(name).run(sql, boundOnAndroid7(sql, params));
      return { qid, type: 'success', result: rows.length > 0 ? { rows } : {} };
    } catch ({ message }) {
      return { qid, type: 'error', result: { message } };
    }
  }

  NativeModules.SQLite = {
    open({ name }, succeed, fail) {
      try {
        if (!phone.canOpen(name)) throw new Error('unable to open database file');
        if (!connections.has(name)) connections.set(name, openFile(name));
        // Android does this as it opens a file, so a file that it has opened is never empty.
        connections.get(name).run('CREATE TABLE IF NOT EXISTS android_metadata (locale TEXT)');
      } catch ({ message }) {
        disconnect(name);
        return fail(`Can't open database. ${message}`);
      }
      succeed('Database opened');
    },
    close({ path }, succeed) {
      disconnect(path);
      succeed('database closed');
    },
    delete({ path }, succeed, fail) {
      disconnect(path);
      if (disk.delete(pathOf(path))) succeed('database deleted');
      else fail("couldn't delete database");
    },
    backgroundExecuteSqlBatch({ dbargs, executes }, succeed) {
      succeed(executes.map(statement => execute(dbargs.dbname, statement)));
      kills.get(count)?.();
    },
  };

  const phone = {
    /** The app's statements so far, failed ones included. A test may empty the list. */
    statements: [] as { sql: string; params: unknown[] }[],
    /** Replace it to have files refuse to open. */
    canOpen: (_name: string) => true,
    /** The shipped repository on the shipped driver. Each start of the app needs a new one. */
    createRepository() {
      const [driver, born] = [createDriver(), restarts];
      const open = name => (restarts === born ? driver.open(name) : new Promise(() => {}));
      return createSqliteRepository({ ...driver, open });
    },
    restart,

    /** Fails the nth statement from now, counting from 1, without running it. */
    failStatement(nth: number, message = 'disk I/O error') {
      failures.set(count + nth, message);
    },
    /** Kills the app once the nth statement from now has run, and resolves then. */
    killAfterStatement: (nth: number) =>
      new Promise<void>(resolve => kills.set(count + nth, () => resolve(restart()))),
    /** Lets the open file grow no more. Answers with a function that makes room again. */
    fillDisk(name = FIRST_FILE) {
      // SQLite raises a limit that is too low to the file's present size.
      phone.query('PRAGMA max_page_count = 1', name);
      return () => phone.query('PRAGMA max_page_count = 1000000', name);
    },

    files: () => filesIn(DATABASE_DIR),
    /** Not for use in the middle of a write. */
    readFile(name = FIRST_FILE) {
      connections.get(name)?.flush();
      return Buffer.from(bytesAt(pathOf(name)));
    },
    /** A connection to the file that this replaces is of no more use. */
    putFile(bytes: Uint8Array, name = FIRST_FILE) {
      disconnect(name);
      disk.set(pathOf(name), Buffer.from(bytes));
    },
    /** Runs SQL uncounted: on the app's connection if it has one, so half a write would show. */
    query(sql: string, name = FIRST_FILE) {
      if (connections.has(name)) return connections.get(name).run(sql);
      const file = openFile(name);
      try {
        return file.run(sql);
      } finally {
        file.close();
      }
    },
  };
  return phone;
}
