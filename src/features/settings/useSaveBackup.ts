import { MAX_BACKUP_MB, tooLargeToRestore } from '../../services/backup/parseJson';
import { savedMessage } from '../../services/files/files';
import { useJournal } from '../../services/journal/context';
import { useFeedback } from '../../shared/ui/feedback/feedback';

export function useSaveBackup(): () => Promise<void> {
  const journal = useJournal();
  const { attempt, showProgress, tell, toast } = useFeedback();

  return async () => {
    const saving = showProgress('Saving a backup', journal.saveBackup);
    const file = (await attempt(saving, "Couldn't save the backup"))?.result;
    if (!file) return;
    if (!tooLargeToRestore(file.bytes)) return toast(savedMessage('Backup', file));
    await tell(
      'This backup is too large to restore',
      `It is whole, but Slowleaf restores files of up to ${MAX_BACKUP_MB} MB.`,
    );
  };
}
