import { Dirs, FileSystem } from 'react-native-file-access';
import SQLite, { type ResultSet, type SQLiteDatabase } from 'react-native-sqlite-storage';
import type { Driver } from './sql';

// Keeps the file out of iCloud.
const location = 'default';

/** Uses the library's callbacks: with its own promises, a failed open looks like a success. */
export function createDriver(): Driver {
  // Where the library puts that location. Only Android has a DatabaseDir.
  const folder = Dirs.DatabaseDir ?? `${Dirs.LibraryDir}/LocalDatabase`;
  const list = async (): Promise<string[]> =>
    (await FileSystem.exists(folder)) ? FileSystem.ls(folder) : [];

  return {
    list,

    async open(name) {
      const db = await new Promise<SQLiteDatabase>((resolve, reject) => {
        SQLite.openDatabase({ name, location }, resolve, reject);
      });
      return {
        async run({ sql, params = [] }) {
          // The typings give both callbacks a transaction first, but the library passes none.
          const result = await new Promise((resolve, reject) =>
            db.executeSql(sql, params, resolve, reject),
          );
          return (result as ResultSet).rows.raw();
        },
        close: () => new Promise((resolve, reject) => db.close(resolve, reject)),
      };
    },

    async remove(name) {
      await new Promise<void>((resolve, reject) =>
        SQLite.deleteDatabase({ name, location }, resolve, reject),
      );
      // On iOS the library leaves the write-ahead log behind, and it holds text too.
      for (const file of await list()) {
        if (file.startsWith(`${name}-`)) await FileSystem.unlink(`${folder}/${file}`);
      }
    },
  };
}
