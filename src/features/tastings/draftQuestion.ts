import type { JournalState } from '../../services/journal/state';
import { formatDay } from '../../shared/domain/days';
import type { Draft } from '../../shared/domain/records/records';
import type { Choice, Question } from '../../shared/ui/feedback/feedback';

/** Offers to resume a draft, or else one of `otherwise`. */
export function draftQuestion<T>(
  draft: Draft,
  { items }: JournalState,
  otherwise: Choice<T>[],
): Question<T | 'resume'> {
  const what = draft.tastingId === null ? 'writing' : 'editing';
  const dated = draft.tastedOn && `, dated ${formatDay(draft.tastedOn)}`;
  return {
    title: 'Resume your tasting?',
    message: `You were ${what} a tasting of ${items.get(draft.itemId)?.name}${dated}.`,
    choices: [{ label: 'Resume', value: 'resume' }, ...otherwise],
  };
}
