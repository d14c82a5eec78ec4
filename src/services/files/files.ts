import { Refusal } from '../../shared/errors';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface SavedFile {
  bytes: number;
  /** False for a browser's download, of which a page is never told whether it arrived. */
  confirmed: boolean;
}

export type FileType = 'application/json' | 'text/csv';

/** Throws a Refusal for a file of this many bytes, if that is too large to read. */
export type SizeCheck = (bytes: number) => void;

/** The system's own file dialogs. Both calls answer null when the collector backs out. */
export interface Files {
  save(name: string, text: string, type: FileType): Promise<SavedFile | null>;
  pick(checkSize: SizeCheck): Promise<PickedFile | null>;
  /** Removes any temporary copy that was left because the app was killed in one of those. */
  scrub?(): Promise<void>;
}

/** Claims only what is known. */
export function savedMessage(what: string, { confirmed }: SavedFile): string {
  return confirmed ? `${what} saved` : `${what} download started. Check that it arrived.`;
}

/** What to tell the collector of a picked file that could not be used. */
export function unreadableFile(error: unknown): string {
  const cause = error instanceof Refusal ? error.message : "This file couldn't be read.";
  return `${cause} Nothing was changed.`;
}
