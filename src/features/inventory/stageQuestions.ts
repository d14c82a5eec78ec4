import { useJournal } from '../../services/journal/context';
import { movesBackward } from '../../shared/domain/items/stages';
import type { Item, Stage } from '../../shared/domain/records/item';
import { useFeedback, type Choice, type Question } from '../../shared/ui/feedback/feedback';

function offerWords(
  { name, stage }: Item,
  stages: readonly Stage[],
): Omit<Question<Stage>, 'choices'> {
  if (stages.includes('Finished')) {
    return { title: 'That was the last one', message: `${name} has none left on hand.` };
  }
  return stage === 'Finished'
    ? { title: 'Is this box open again?', message: `${name} is Finished, but no longer empty.` }
    : { title: 'Is this box open now?', message: `Tasting saved. ${name} is still Aging.` };
}

interface StageQuestions {
  /** Asks first if the move is backward. */
  mayMove(item: Item, to: Stage): Promise<boolean>;
  /** Offers the stages in one question, and moves the item to the one that is chosen. */
  offer(itemId: string, stages: readonly Stage[]): Promise<void>;
}

export function useStageQuestions(): StageQuestions {
  const journal = useJournal();
  const { ask, confirm, attempt } = useFeedback();
  return {
    mayMove: async (item, to) =>
      !movesBackward(item.stage, to) ||
      confirm({
        title: `Move back to ${to}?`,
        message: `${item.name} is ${item.stage} now.`,
        yes: `Mark ${to}`,
        no: `Keep ${item.stage}`,
        kind: 'main',
      }),

    async offer(id, stages) {
      const item = journal.store.getState().items.get(id);
      if (!item || stages.length === 0) return;
      const choices = stages.map((value, index): Choice<Stage> => ({
        label: `Mark ${value}`,
        value,
        kind: index === 0 ? 'main' : 'other',
      }));
      const words = offerWords(item, stages);
      const stage = await ask({ ...words, choices: [...choices, { label: 'Not now' }] });
      if (stage) await attempt(journal.editItem(id, { stage }));
    },
  };
}
