import { useEffect } from 'react';
import { useJournal } from '../../services/journal/context';
import { useUndo } from '../../services/journal/useUndo';
import { useFeedback } from '../../shared/ui/feedback/feedback';

/** Shows a toast for each offer of Undo, and takes it away when the offer ends. */
export function useUndoToasts(): void {
  const { store } = useJournal();
  const feedback = useFeedback();
  const run = useUndo();
  useEffect(
    () =>
      store.subscribe(({ undoOffer }, before) => {
        if (undoOffer === before.undoOffer) return;
        if (undoOffer) feedback.toast(undoOffer.message, { label: 'Undo', run });
        else if (feedback.store.getState().toast?.action) feedback.dismissToast();
      }),
    [store, feedback, run],
  );
}
