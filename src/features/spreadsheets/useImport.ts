import { unreadableFile } from '../../services/files/files';
import { useJournal } from '../../services/journal/context';
import { reportError } from '../../shared/errors';
import { useStack } from '../../shared/navigation';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import { MAX_WORKBOOK_MB, refuseIfOver } from './limits';
import { loadSpreadsheets } from './load';

/** Picks a spreadsheet, reads it, and opens its preview. */
export function useImport(): () => Promise<void> {
  const journal = useJournal();
  const navigation = useStack();
  const { showProgress, tell } = useFeedback();

  return async () => {
    try {
      // The reader loads while the collector is choosing.
      const [file, { readSpreadsheet }] = await Promise.all([
        journal.files.pick(bytes => refuseIfOver(MAX_WORKBOOK_MB, bytes)),
        loadSpreadsheets(),
      ]);
      if (!file) return;
      const tables = await showProgress('Reading the spreadsheet', () => readSpreadsheet(file));
      navigation.navigate('Import', { fileName: file.name, tables });
    } catch (error) {
      reportError('reading a spreadsheet', error);
      await tell("Couldn't import", unreadableFile(error));
    }
  };
}
