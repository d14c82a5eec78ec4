import { refuseIfTooLarge, type BackupFiles } from '../../src/services/backup/backupFiles';

interface MemoryFiles extends BackupFiles {
  saved: { name: string; text: string }[];
  /** The text of the file that the user picks, or null if they back out. */
  toPick: string | null;
}

export function createMemoryFiles(): MemoryFiles {
  const files: MemoryFiles = {
    saved: [],
    toPick: null,
    async save(name, text) {
      files.saved.push({ name, text });
      return { bytes: Buffer.byteLength(text) };
    },
    async pick() {
      refuseIfTooLarge(Buffer.byteLength(files.toPick ?? ''));
      return files.toPick;
    },
  };
  return files;
}
