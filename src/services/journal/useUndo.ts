import { useCallback } from 'react';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import { useJournal } from './context';

/** Takes back the action on offer, and says how that went. */
export function useUndo(): () => Promise<void> {
  const journal = useJournal();
  const { attempt, showProgress, toast } = useFeedback();
  return useCallback(
    async function run(): Promise<void> {
      const bulk = journal.store.getState().undoOffer?.bulk;
      const undoing = bulk ? showProgress(`Undoing the ${bulk}`, journal.undo) : journal.undo();
      const undone = await attempt(undoing, "Couldn't undo", { label: 'Undo', run });
      if (undone) toast(undone.result ? 'Undone' : 'Too late to undo: something else has changed');
    },
    [journal, attempt, showProgress, toast],
  );
}
