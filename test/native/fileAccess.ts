import { dirname } from 'node:path/posix';
import { NativeModules, Platform } from 'react-native';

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

/** The heap of a modest Android phone. A call holds the bytes, and a string of twice their size. */
const JAVA_HEAP = 128_000_000;

function inJavaHeap(bytes: Buffer) {
  if (Platform.OS === 'android' && 3 * bytes.length > JAVA_HEAP)
    throw new Error('OutOfMemoryError');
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
  readFile: async (path: string, encoding: BufferEncoding) =>
    inJavaHeap(bytesAt(path)).toString(encoding),
  async readFileChunk(path: string, offset: number, length: number, encoding: BufferEncoding) {
    const piece = bytesAt(path).subarray(offset, offset + length);
    // Android pads the piece with zeros.
    const given = Platform.OS === 'android' ? Buffer.concat([piece], length) : piece;
    return inJavaHeap(given).toString(encoding);
  },
  async writeFile(path: string, text: string, encoding: BufferEncoding) {
    if (!folders.has(dirname(path))) throw new Error(`${path}: No such file or directory`);
    disk.set(path, inJavaHeap(Buffer.from(text, encoding)));
  },
  async appendFile(path: string, text: string, encoding: BufferEncoding) {
    disk.set(path, Buffer.concat([bytesAt(path), inJavaHeap(Buffer.from(text, encoding))]));
  },
  /** On both platforms a folder goes with all that is in it. */
  async unlink(path: string) {
    const files = [path, ...filesIn(path).map(file => `${path}/${file}`)];
    const removed = [folders.delete(path), ...files.map(file => disk.delete(file))];
    if (!removed.includes(true)) throw new Error(`Failed to unlink '${path}'`);
  },
};
