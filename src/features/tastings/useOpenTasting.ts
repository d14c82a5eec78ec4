import { useCallback } from 'react';
import { newId } from '../../services/ids';
import { useJournal } from '../../services/journal/context';
import { useStack } from '../../shared/navigation';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import { draftQuestion } from './draftQuestion';

/** A null `tastingId` starts a new tasting. */
export type OpenTasting = (itemId: string, tastingId: string | null) => Promise<void>;

/** Opens the tasting form, first offering any draft of the same thing that was put off. */
export function useOpenTasting(): OpenTasting {
  const { store } = useJournal();
  const navigation = useStack();
  const { ask } = useFeedback();

  return useCallback(
    async (itemId, tastingId) => {
      const open = (id: string): void =>
        navigation.navigate('TastingForm', { id, itemId, tastingId });
      // A reminder can open a detail screen on top of a form that is still being written.
      const isOpen = (id: string): boolean =>
        navigation
          .getState()
          .routes.some(({ params }) => params && 'id' in params && params.id === id);
      const draft = [...store.getState().drafts.values()].find(
        each => each.itemId === itemId && each.tastingId === tastingId && !isOpen(each.id),
      );
      if (!draft) return open(newId());

      const answer = await ask(
        draftQuestion(draft, store.getState(), [
          { label: 'Start fresh', value: 'fresh', kind: 'other' },
          { label: 'Cancel' },
        ]),
      );
      if (answer) open(answer === 'resume' ? draft.id : newId());
    },
    [store, navigation, ask],
  );
}
