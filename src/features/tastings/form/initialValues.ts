import { findTasting, type JournalState } from '../../../services/journal/state';
import type { Day } from '../../../shared/domain/days';
import { tastingInput } from '../../../shared/domain/input/tastingForm';
import type { TastingInput } from '../../../shared/domain/records/drafts';
import type { Tasting } from '../../../shared/domain/records/entries';
import type { StackParams } from '../../../shared/navigation';

/** How things stood when the form opened. */
interface InitialValues {
  edited: Tasting | undefined;
  /** The values at which there is nothing to lose. The stock switch alone is no entry. */
  unchanged: Omit<TastingInput, 'takeOne'>;
  start: TastingInput;
}

export function initialValues(
  state: JournalState,
  { id, itemId, tastingId, fresh, name }: StackParams['TastingForm'],
  today: Day,
): InitialValues {
  const edited = findTasting(state, itemId, tastingId);
  const { takeOne, ...unchanged } = tastingInput(edited ?? { tastedOn: today, name });
  const draft = fresh ? undefined : state.drafts.get(id);
  return { edited, unchanged, start: draft ? tastingInput(draft) : { ...unchanged, takeOne } };
}
