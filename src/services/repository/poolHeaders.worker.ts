import { fileName, fileNumber } from './fileNames';

// The browser's pool keeps each database in a file with a random name, after a header that holds
// its real one. It empties any file whose header is bad as it starts, so this runs first.

const HEADER_SIZE = 4096;
const FLAGS_AT = 512;
const MAIN_DATABASE = 0x100;
const DELETE_ON_CLOSE = 0x8;
const SIGNATURE = 'SQLite format 3';

interface PooledDatabase {
  handle: FileSystemFileHandle;
  changedAt: number;
  /** Null where the header has lost the name. */
  number: number | null;
  sound: boolean;
}

async function databaseIn(handle: FileSystemFileHandle): Promise<PooledDatabase[]> {
  const file = await handle.getFile();
  const start = await file.slice(0, HEADER_SIZE + SIGNATURE.length).arrayBuffer();
  const text = (from: number, to?: number): string =>
    new TextDecoder().decode(start.slice(from, to));
  if (text(HEADER_SIZE) !== SIGNATURE) return [];
  const [path] = text(0, FLAGS_AT).split('\0');
  const number = path.startsWith('/') ? fileNumber(path.slice(1)) : null;
  // eslint-disable-next-line no-bitwise
  const sound = number !== null && !(new DataView(start).getUint32(FLAGS_AT) & DELETE_ON_CLOSE);
  return [{ handle, changedAt: file.lastModified, number, sound }];
}

/** The journal is the file changed last, and must have the highest number. */
function numberFor(lost: PooledDatabase, all: readonly PooledDatabase[]): number {
  const taken = all.map(({ number }) => number ?? 0);
  if (lost === all.at(-1)) return Math.max(...taken) + 1;
  let free = 1;
  while (taken.includes(free)) free += 1;
  return free;
}

async function writeHeader(handle: FileSystemFileHandle, number: number): Promise<void> {
  const header = new Uint8Array(HEADER_SIZE);
  new TextEncoder().encodeInto(`/${fileName(number)}`, header);
  new DataView(header.buffer).setUint32(FLAGS_AT, MAIN_DATABASE);
  const writable = await handle.createWritable({ keepExistingData: true });
  await writable.write(header);
  await writable.close();
}

export async function mendPoolHeaders(poolName: string): Promise<void> {
  let folder = await navigator.storage.getDirectory();
  for (const name of [`.${poolName}`, '.opaque']) {
    folder = await folder.getDirectoryHandle(name, { create: true });
  }
  const reading: Promise<PooledDatabase[]>[] = [];
  for await (const handle of folder.values())
    reading.push(databaseIn(handle as FileSystemFileHandle));
  const all = (await Promise.all(reading)).flat().sort((a, b) => a.changedAt - b.changedAt);
  for (const database of all.filter(({ sound }) => !sound)) {
    database.number ??= numberFor(database, all);
    await writeHeader(database.handle, database.number);
  }
}
