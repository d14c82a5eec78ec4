import type { Files, PickedFile } from '../../src/services/files/files';

interface MemoryFiles extends Files {
  saved: { name: string; text: string }[];
  /** The file that the collector picks, or null if they back out. */
  toPick: PickedFile | null;
}

export function createMemoryFiles(): MemoryFiles {
  const files: MemoryFiles = {
    saved: [],
    toPick: null,
    async save(name, text) {
      files.saved.push({ name, text });
      return { bytes: Buffer.byteLength(text), confirmed: true };
    },
    async pick(checkSize) {
      checkSize(files.toPick?.bytes.length ?? 0);
      return files.toPick;
    },
  };
  return files;
}
