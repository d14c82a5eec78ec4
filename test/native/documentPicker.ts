import { randomUUID } from 'node:crypto';
import { basename } from 'node:path/posix';
import { NativeModules, Platform } from 'react-native';
import { bytesAt, CACHE_DIR, disk } from './fileAccess';

// The native side of @react-native-documents/picker, after its Kotlin and Swift sources. It acts as
// the platform in `Platform.OS`.

/** The collector's own files, outside the app. */
export const DOCUMENTS = '/documents';
const PROVIDER = 'content://provider';

interface Answer {
  /** The file to pick, or a name to save under instead of the suggested one. */
  name?: string;
  /** What the storage provider reports in place of the truth, such as `{ size: null }`. */
  reports?: object;
}

/** Answers each dialog. Null backs out. */
export const collector = jest.fn<Promise<Answer | null>, []>();

const failure = (code: string) => Object.assign(new Error(code), { code });
const uriOf = (path: string) => encodeURI(`file://${path}`);

function pathOf(uri: string) {
  if (/\s/.test(uri)) throw new Error(`Invalid URI: ${uri}`);
  return decodeURIComponent(new URL(uri).pathname);
}

let dialogOpen = false;

async function showDialog() {
  if (dialogOpen) throw failure('ASYNC_OP_IN_PROGRESS');
  dialogOpen = true;
  const answer = await collector().finally(() => (dialogOpen = false));
  if (!answer) throw failure('OPERATION_CANCELED');
  return answer;
}

function writeDocument(sourceUri: string, { name, reports }: Answer) {
  const path = `${DOCUMENTS}/${name}`;
  disk.set(path, bytesAt(pathOf(sourceUri)));
  return [{ uri: uriOf(path), name, error: null, ...reports }];
}

let exporting: [string, Answer];

const android = {
  /** Gives out the collector's original. */
  picked: (path: string) => encodeURI(PROVIDER + path),
  keep(from: string, fileName: string) {
    const to = `${CACHE_DIR}/${randomUUID()}/${fileName}`;
    disk.set(to, bytesAt(from));
    if (bytesAt(to).length === 0) throw new Error('No data was copied to the destination file');
    return to;
  },
  async saveDocument({ sourceUris, fileName }) {
    exporting = [sourceUris[0], { name: fileName, ...(await showDialog()) }];
    return { uri: android.picked(`${DOCUMENTS}/${exporting[1].name}`) };
  },
  writeDocuments: async () => writeDocument(...exporting),
};

const ios = {
  /** Gives out a copy in the temporary folder, which the system clears. */
  picked(path: string) {
    const copy = `/tmp/Inbox/${basename(path)}`;
    disk.set(copy, bytesAt(path));
    return uriOf(copy);
  },
  keep(from: string, fileName: string) {
    const to = `${CACHE_DIR}/${randomUUID().toUpperCase()}/${fileName}`;
    disk.set(to, bytesAt(from)).delete(from);
    return to;
  },
  writeDocuments: async ({ sourceUris: [uri] }) =>
    writeDocument(uri, { name: basename(pathOf(uri)), ...(await showDialog()) }),
};

const system = () => ({ android, ios })[Platform.OS];

NativeModules.RNDocumentPicker = {
  saveDocument: options => system().saveDocument(options),
  writeDocuments: options => system().writeDocuments(options),
  async pick() {
    const { name, reports } = await showDialog();
    const path = `${DOCUMENTS}/${name}`;
    return [
      {
        uri: system().picked(path),
        name,
        size: bytesAt(path).length,
        type: null,
        error: null,
        ...reports,
      },
    ];
  },
  keepLocalCopy: async ({ files }) =>
    files.map(({ uri: sourceUri, fileName }) => {
      try {
        const localUri = uriOf(system().keep(pathOf(sourceUri), fileName));
        return { status: 'success', sourceUri, localUri };
      } catch ({ message }) {
        return { status: 'error', sourceUri, copyError: message };
      }
    }),
};
