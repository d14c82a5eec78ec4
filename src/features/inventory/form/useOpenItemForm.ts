import { useCallback } from 'react';
import { newId } from '../../../services/ids';
import { useJournal } from '../../../services/journal/context';
import { TYPED_FIELDS, type ItemDraft } from '../../../shared/domain/records/drafts';
import { returnToOpen, useStack } from '../../../shared/navigation';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import {
  askHowToStart,
  draftExcerpt,
  type DraftWords,
} from '../../../shared/ui/form/draftQuestion';

export function itemDraftWords({ input }: ItemDraft): DraftWords {
  const typed = TYPED_FIELDS.filter(field => field !== 'quantity').map(field => input[field]);
  return {
    title: 'Resume your new item?',
    message: `You were adding an item.${draftExcerpt(...typed)}`,
  };
}

/** Opens the form for a new item, first offering its draft if it has one. */
export function useOpenItemForm(): (likeId?: string) => Promise<void> {
  const { store } = useJournal();
  const navigation = useStack();
  const { ask } = useFeedback();

  return useCallback(
    async likeId => {
      const { items, itemDraft } = store.getState();
      if (returnToOpen(navigation, 'ItemForm', ({ id }) => !items.has(id))) return;
      const start = itemDraft
        ? await askHowToStart(ask, itemDraft.id, itemDraftWords(itemDraft))
        : { id: newId() };
      if (start) navigation.navigate('ItemForm', { ...start, likeId });
    },
    [store, navigation, ask],
  );
}
