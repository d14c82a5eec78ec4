import { useCallback } from 'react';
import { newId } from '../../services/ids';
import { useJournal } from '../../services/journal/context';
import { draftsOf, type Draft, type FormIdentity } from '../../shared/domain/records/drafts';
import { returnToOpen, useStack, type FormStart, type StackParams } from '../../shared/navigation';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import { askHowToStart } from '../../shared/ui/form/draftQuestion';
import { tastingDraftWords } from './draftWords';

/** A null `tastingId` starts a new tasting, and a null `itemId` one of a cigar that is not owned. */
export type OpenTasting = (
  form: Omit<StackParams['TastingForm'], keyof FormStart>,
) => Promise<void>;

/** Opens the tasting form, first offering that form's draft if it has one. */
export function useOpenTasting(): OpenTasting {
  const { store } = useJournal();
  const navigation = useStack();
  const { ask } = useFeedback();

  return useCallback(
    async form => {
      const isTheForm = ({ itemId, tastingId }: FormIdentity): boolean =>
        itemId === form.itemId && tastingId === form.tastingId;
      if (returnToOpen(navigation, 'TastingForm', isTheForm)) return;
      const { drafts, items } = store.getState();
      const draft = draftsOf(drafts, form).at(0);
      const start = draft
        ? await askHowToStart(ask, draft.id, tastingDraftWords(draft, items))
        : { id: newId() };
      if (start) navigation.navigate('TastingForm', { ...form, ...start });
    },
    [store, navigation, ask],
  );
}

/** Opens the tasting form on this draft, with no question. */
export function useResumeTasting(): (draft: Draft) => void {
  const navigation = useStack();
  return useCallback(
    ({ id, itemId, tastingId }) => {
      if (returnToOpen(navigation, 'TastingForm', form => form.id === id)) return;
      navigation.navigate('TastingForm', { id, itemId, tastingId });
    },
    [navigation],
  );
}
