import { useEffect, useEffectEvent, useRef } from 'react';
import { useJournal } from '../../services/journal/context';
import type { JournalState } from '../../services/journal/state';
import { useStack } from '../../shared/navigation';
import { useFeedback } from '../../shared/ui/feedback/feedback';
import { useInViewAnd } from '../../shared/ui/inView';
import { itemDraftWords } from '../inventory/form/useOpenItemForm';
import { tastingDraftWords } from '../tastings/draftWords';
import { useResumeTasting } from '../tastings/useOpenTasting';

/** Offers the newest draft that was there at launch, once, when the tabs are on top. */
export function useDraftOffer(): void {
  const { store, discardDraft } = useJournal();
  const { ask, attempt } = useFeedback();
  const navigation = useStack();
  const resumeTasting = useResumeTasting();
  const atLaunch = useRef<JournalState | null>(store.getState());
  const inView = useInViewAnd(atLaunch.current !== null);

  const offer = useEffectEvent(async ({ drafts, itemDraft }: JournalState) => {
    const all = [...drafts.values(), ...(itemDraft ? [itemDraft] : [])];
    const [draft] = all.sort((a, b) => b.updatedAt - a.updatedAt);
    const now = store.getState();
    // A reminder may have led the collector to it first.
    if (!draft || (draft !== now.itemDraft && draft !== now.drafts.get(draft.id))) return;

    const answer = await ask({
      ...('input' in draft ? itemDraftWords(draft) : tastingDraftWords(draft, now.items)),
      choices: [
        { label: 'Resume', value: 'resume' },
        { label: 'Discard', value: 'discard', kind: 'other' },
        { label: 'Not now' },
      ],
    });
    if (answer === 'discard') await attempt(discardDraft(draft.id, { undoable: true }));
    if (answer !== 'resume') return;
    if ('input' in draft) navigation.navigate('ItemForm', { id: draft.id });
    else resumeTasting(draft);
  });

  useEffect(() => {
    if (!inView || !atLaunch.current) return;
    offer(atLaunch.current);
    atLaunch.current = null;
  }, [inView]);
}
