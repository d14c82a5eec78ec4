import { dirname } from 'node:path/posix';
import { NativeModules } from 'react-native';

// The native side of react-native-file-access.

export const CACHE_DIR = '/data/app slowleaf/cache';
export const DATABASE_DIR = '/data/app slowleaf/databases';

/** Every file on the phone, by path. */
export const disk = new Map<string, Buffer>();

/** The folders that can be written to. */
const folders = new Set([CACHE_DIR]);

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
    const names = filesIn(path).map(file => file.split('/')[0]);
    if (names.length === 0 && !folders.has(path)) throw new Error(`${path}: No such directory`);
    return [...new Set(names)];
  },
  async mkdir(path: string) {
    if (folders.has(path)) throw new Error(`'${path}' already exists.`);
    folders.add(path);
    return path;
  },
  stat: async (path: string) => ({ path, type: 'file', size: bytesAt(path).length }),
  readFile: async (path: string, encoding: BufferEncoding) => bytesAt(path).toString(encoding),
  async writeFile(path: string, text: string, encoding: BufferEncoding) {
    if (!folders.has(dirname(path))) throw new Error(`${path}: No such file or directory`);
    disk.set(path, Buffer.from(text, encoding));
  },
  /** On both platforms a folder goes with all that is in it. */
  async unlink(path: string) {
    const files = [path, ...filesIn(path).map(file => `${path}/${file}`)];
    const removed = [folders.delete(path), ...files.map(file => disk.delete(file))];
    if (!removed.includes(true)) throw new Error(`Failed to unlink '${path}'`);
  },
};
