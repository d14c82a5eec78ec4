import { BackupError } from '../../services/backup/backupFiles';
import { readBackup } from '../../services/backup/readBackup';
import { useJournal } from '../../services/journal/context';
import type { Records } from '../../shared/domain/records/records';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import { deviceHoldings, journalHoldings } from './holdings';

/** Picks a backup, checks all of it, asks, and only then replaces the journal. */
export function useRestore(): () => Promise<void> {
  const journal = useJournal();
  const { attempt, confirm, showProgress, tell, toast } = useFeedback();

  async function pickJournal(): Promise<Records | null> {
    try {
      const text = await journal.pickBackup();
      if (text === null) return null;
      return await showProgress('Checking the backup', onProgress => readBackup(text, onProgress));
    } catch (error) {
      const cause = error instanceof BackupError ? error.message : "This file couldn't be read.";
      await tell("Couldn't restore", `${cause} Nothing was changed.`);
      return null;
    }
  }

  async function consequence(): Promise<string> {
    if (journal.store.getState().status === 'damaged') {
      return 'It will replace the damaged journal, whose file is kept aside.';
    }
    const held = deviceHoldings(await journal.wholeState());
    return held
      ? `It will replace the ${held} on this device. That can't be undone.`
      : 'Your humidor is empty, so nothing will be lost.';
  }

  return async () => {
    const records = await pickJournal();
    if (!records) return;
    const sure = await confirm({
      title: 'Restore this backup?',
      message: `It holds ${journalHoldings(records) || 'no items'}. ${await consequence()}`,
      yes: 'Replace',
    });
    if (!sure) return;
    const restoring = showProgress('Restoring', onProgress => journal.restore(records, onProgress));
    if (await attempt(restoring)) toast('Backup restored');
  };
}
