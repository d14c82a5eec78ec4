import { MAX_BACKUP_MB, tooLargeToRestore } from '../../services/backup/backupFiles';
import { useJournal } from '../../services/journal/context';
import { useFeedback } from '../../shared/ui/feedback/feedback';

export function useSaveBackup(): () => Promise<void> {
  const journal = useJournal();
  const { attempt, showProgress, tell, toast } = useFeedback();

  return async () => {
    const file = (await attempt(showProgress('Saving a backup', journal.saveBackup)))?.result;
    if (!file) return;
    if (!tooLargeToRestore(file.bytes)) return toast('Backup saved');
    await tell(
      'This backup is too large to restore',
      `It was saved whole, but Slowleaf restores files of up to ${MAX_BACKUP_MB} MB.`,
    );
  };
}
