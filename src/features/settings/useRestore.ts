import type { Backup } from '../../services/backup/format';
import { refuseIfTooLarge } from '../../services/backup/parseJson';
import { readBackup } from '../../services/backup/readBackup';
import { unreadableFile } from '../../services/files/files';
import { useJournal } from '../../services/journal/context';
import { recordsIn } from '../../services/journal/state';
import { reportError } from '../../shared/errors';
import type { OnProgress } from '../../shared/tasks';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import { restoreMessage } from './restoreQuestion';

/** Picks a backup, checks all of it, asks, and only then replaces the journal. */
export function useRestore(): () => Promise<void> {
  const journal = useJournal();
  const { attempt, confirm, showProgress, tell, toast } = useFeedback();

  async function pickBackup(): Promise<{ name: string; backup: Backup } | null> {
    try {
      const file = await journal.files.pick(refuseIfTooLarge);
      if (!file) return null;
      const check = (onProgress: OnProgress): Promise<Backup> => readBackup(file.bytes, onProgress);
      return { name: file.name, backup: await showProgress('Checking the backup', check) };
    } catch (error) {
      reportError('reading a backup', error);
      await tell("Couldn't restore", unreadableFile(error));
      return null;
    }
  }

  return async () => {
    const picked = await pickBackup();
    if (!picked) return;
    const { name, backup } = picked;
    const damaged = journal.store.getState().status === 'damaged';
    const here = damaged ? 'damaged' : recordsIn(await journal.wholeState());
    const message = restoreMessage(name, backup, here);
    if (!(await confirm({ title: 'Restore this backup?', message, yes: 'Replace' }))) return;

    const restoring = showProgress('Restoring', onProgress => journal.restore(backup, onProgress));
    const restored = await attempt(restoring, "Couldn't restore the backup. Nothing was changed.");
    // Any other restore has the toast that offers Undo.
    if (restored && damaged) toast('Backup restored');
  };
}
