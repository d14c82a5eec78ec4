import { useEffect, useState } from 'react';
import { useJournal } from '../../services/journal/context';
import { useStack } from '../../shared/navigation';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import { useInView } from '../../shared/ui/inView';
import { draftQuestion } from './draftQuestion';

/** Offers each draft that was there at launch, latest first, whenever this screen is on top. */
export function useDraftOffers(): void {
  const { store, discardDraft } = useJournal();
  const navigation = useStack();
  const { ask, attempt } = useFeedback();
  const inView = useInView();
  const [offers] = useState(() => ({
    waiting: [...store.getState().drafts.values()].sort((a, b) => a.updatedAt - b.updatedAt),
    asking: false,
  }));

  useEffect(() => {
    async function offer(draftId: string): Promise<void> {
      const draft = store.getState().drafts.get(draftId);
      if (!draft) return offerNext();
      offers.asking = true;
      const answer = await ask(
        draftQuestion(draft, store.getState(), [
          { label: 'Discard', value: 'discard', kind: 'other' },
          { label: 'Not now' },
        ]),
      );
      offers.asking = false;
      const { id, itemId, tastingId } = draft;
      if (answer === 'resume') return navigation.push('TastingForm', { id, itemId, tastingId });
      if (answer === 'discard') await attempt(discardDraft(id));
      offerNext();
    }

    function offerNext(): void {
      const next = !offers.asking && navigation.isFocused() && offers.waiting.pop();
      if (next) offer(next.id);
    }

    if (inView) offerNext();
  }, [inView, offers, store, navigation, ask, attempt, discardDraft]);
}
