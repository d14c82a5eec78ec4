import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import { newId } from '../ids';
import { refuseIfTooLarge, type BackupFiles } from './backupFiles';

/** Each copy in the cache, the picker's or ours, has a folder of its own, named by a UUID. */
const COPY_FOLDER = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** Backing out of a dialog, or tapping twice before it opens, is not an error. */
function nullIfDeclined(error: unknown): null {
  const declined: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
  if (isErrorWithCode(error) && declined.includes(error.code)) return null;
  throw error;
}

async function withTemporary<T>(path: string, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } finally {
    // The work may have failed before there was anything to remove.
    await FileSystem.unlink(path).catch(() => undefined);
  }
}

function save(name: string, text: string): Promise<{ bytes: number }> {
  const folder = `${Dirs.CacheDir}/${newId()}`;
  // iOS takes the saved file's name from this one.
  const path = `${folder}/${name}`;
  return withTemporary(folder, async () => {
    await FileSystem.mkdir(folder);
    await FileSystem.writeFile(path, text, 'utf8');
    const { size } = await FileSystem.stat(path);
    const [saved] = await saveDocuments({
      sourceUris: [encodeURI(`file://${path}`)],
      fileName: name,
      mimeType: 'application/json',
      copy: true,
    });
    if (saved.error) throw new Error(saved.error);
    return { bytes: size };
  });
}

async function pickText(): Promise<string> {
  // Any type may be picked: storage providers disagree on that of a .json file.
  const [picked] = await pick();
  if (picked.error) throw new Error(picked.error);
  // Android fails to copy an empty file.
  if (picked.size === 0) return '';
  refuseIfTooLarge(picked.size ?? 0);
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'restoring.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/*/, '/'));
  return withTemporary(path, async () => {
    refuseIfTooLarge((await FileSystem.stat(path)).size);
    return FileSystem.readFile(path, 'utf8');
  });
}

async function scrub(): Promise<void> {
  for (const name of await FileSystem.ls(Dirs.CacheDir)) {
    if (COPY_FOLDER.test(name)) await FileSystem.unlink(`${Dirs.CacheDir}/${name}`);
  }
}

export function createBackupFiles(): BackupFiles {
  return {
    save: (name, text) => save(name, text).catch(nullIfDeclined),
    pick: () => pickText().catch(nullIfDeclined),
    scrub,
  };
}
