import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import { ExpectedError, messageOf, reported } from '../../shared/errors';
import { newId } from '../ids';
import type { Files, FileType, PickedFile, SavedFile, SizeCheck } from './files';

/** Each copy in the cache, the picker's or ours, has a folder of its own, named by a UUID. */
const COPY_FOLDER = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** Files cross to native code in pieces, since a whole one can outgrow Android's Java heap. */
const PIECE_SIZE = 4_000_000;

/** Backing out of a dialog, or tapping twice before it opens, is not an error. */
function nullIfDeclined(error: unknown): null {
  const declined: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
  if (isErrorWithCode(error) && declined.includes(error.code)) return null;
  throw error instanceof ExpectedError
    ? error
    : new ExpectedError(messageOf(error), { cause: error });
}

async function withTemporary<T>(path: string, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } finally {
    await FileSystem.unlink(path).catch(reported('removing a temporary file'));
  }
}

async function writeInPieces(path: string, text: string): Promise<void> {
  for (let start = 0, end; start < text.length; start = end) {
    // Each piece ends with a line, so none ends inside an emoji.
    end = text.indexOf('\n', start + PIECE_SIZE) + 1 || text.length;
    await FileSystem[start === 0 ? 'writeFile' : 'appendFile'](path, text.slice(start, end));
  }
}

async function readInPieces(path: string, size: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(size);
  for (let start = 0; start < size; start += PIECE_SIZE) {
    // Android pads a piece that reaches past the file's end.
    const length = Math.min(PIECE_SIZE, size - start);
    bytes.set(fromBase64(await FileSystem.readFileChunk(path, start, length, 'base64')), start);
  }
  return bytes;
}

async function save(name: string, text: string, mimeType: FileType): Promise<SavedFile> {
  const folder = `${Dirs.CacheDir}/${newId()}`;
  // iOS takes the saved file's name from this one.
  const path = `${folder}/${name}`;
  await FileSystem.mkdir(folder);
  return withTemporary(folder, async () => {
    await writeInPieces(path, text);
    const { size } = await FileSystem.stat(path);
    const sourceUris = [encodeURI(`file://${path}`)];
    const [saved] = await saveDocuments({ sourceUris, fileName: name, mimeType, copy: true });
    if (saved.error) throw new Error(saved.error);
    return { bytes: size, confirmed: true };
  });
}

async function pickFile(checkSize: SizeCheck): Promise<PickedFile> {
  // Any type may be picked: storage providers disagree on those of .json and .csv files.
  const [picked] = await pick();
  if (picked.error) throw new Error(picked.error);
  const name = picked.name ?? 'This file';
  // Android fails to copy an empty file.
  if (picked.size === 0) return { name, bytes: new Uint8Array() };
  checkSize(picked.size ?? 0);
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/*/, '/'));
  return withTemporary(path, async () => {
    const { size } = await FileSystem.stat(path);
    checkSize(size);
    return { name, bytes: await readInPieces(path, size) };
  });
}

async function scrub(): Promise<void> {
  for (const name of await FileSystem.ls(Dirs.CacheDir)) {
    if (COPY_FOLDER.test(name)) await FileSystem.unlink(`${Dirs.CacheDir}/${name}`);
  }
}

export function createFiles(): Files {
  return {
    save: (name, text, type) => save(name, text, type).catch(nullIfDeclined),
    pick: checkSize => pickFile(checkSize).catch(nullIfDeclined),
    scrub,
  };
}
