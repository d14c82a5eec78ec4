import { NativeModules } from 'react-native';

// The native side of react-native-file-access. The library looks it up as it loads, so this file
// must be imported first.

export const CACHE_DIR = '/data/app slowleaf/cache';
export const DATABASE_DIR = '/data/app slowleaf/databases';

/** Every file on the phone, by path. */
export const disk = new Map<string, Buffer>();

export function filesIn(folder: string) {
  return [...disk.keys()]
    .filter(path => path.startsWith(`${folder}/`))
    .map(path => path.slice(folder.length + 1))
    .sort();
}

export function bytesAt(path: string) {
  const bytes = disk.get(path);
  if (!bytes) throw new Error(`${path}: No such file or directory`);
  return bytes;
}

NativeModules.FileAccess = {
  getConstants: () => ({ CacheDir: CACHE_DIR, DatabaseDir: DATABASE_DIR }),
  exists: async (path: string) => disk.has(path) || filesIn(path).length > 0,
  async ls(path: string) {
    const names = filesIn(path);
    if (names.length === 0) throw new Error(`${path}: No such directory`);
    return names;
  },
  stat: async (path: string) => ({ path, type: 'file', size: bytesAt(path).length }),
  readFile: async (path: string, encoding: BufferEncoding) => bytesAt(path).toString(encoding),
  async writeFile(path: string, text: string, encoding: BufferEncoding) {
    disk.set(path, Buffer.from(text, encoding));
  },
  async unlink(path: string) {
    if (!disk.delete(path)) throw new Error(`Failed to unlink '${path}'`);
  },
};
