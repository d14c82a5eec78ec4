export const MAX_BACKUP_MB = 100;

export function tooLargeToRestore(bytes: number): boolean {
  return bytes > MAX_BACKUP_MB * 1_000_000;
}

/** A file that cannot be restored. Its message names the cause, in words for the collector. */
export class BackupError extends Error {}

export function refuseIfTooLarge(bytes: number): void {
  if (tooLargeToRestore(bytes)) {
    throw new BackupError(
      `This file is over ${MAX_BACKUP_MB} MB, the most that Slowleaf restores.`,
    );
  }
}

/** The system's own file dialogs. Both calls answer null when the user backs out. */
export interface BackupFiles {
  /** Answers with the size of the saved file. */
  save(name: string, text: string): Promise<{ bytes: number } | null>;
  /** Answers with the chosen file's text. One that is too large is refused unread. */
  pick(): Promise<string | null>;
  /** Where those two go through a copy, removes any that was left because the app was killed. */
  scrub?(): Promise<void>;
}
