import { formatDay } from '../../../shared/domain/days';
import type { Tasting } from '../../../shared/domain/records/entries';
import type { Item } from '../../../shared/domain/records/item';
import { fullName } from '../../../shared/domain/records/labels';
import { MAX_QUANTITY } from '../../../shared/domain/records/limits';
import { useFeedback, type Choice } from '../../../shared/ui/feedback/feedback';

/** Asks about deleting a tasting. Answers whether to put a cigar back, or undefined to keep it. */
export function useDeleteQuestion(): (
  tasting: Tasting,
  item: Item,
) => Promise<{ putBack: boolean } | undefined> {
  const { ask } = useFeedback();
  return ({ tastedOn, tookOne }, item) => {
    const choices: Choice<{ putBack: boolean }>[] = [
      { label: 'Delete', value: { putBack: false }, kind: 'danger' },
    ];
    if (tookOne && item.quantity < MAX_QUANTITY) {
      choices.push({ label: 'Delete and put one back', value: { putBack: true }, kind: 'other' });
    }
    return ask({
      title: 'Delete this tasting?',
      message: `This deletes the ${formatDay(tastedOn)} tasting of ${fullName(item)}.`,
      choices: [...choices, { label: 'Cancel' }],
    });
  };
}
