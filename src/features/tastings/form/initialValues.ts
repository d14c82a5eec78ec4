import { findTasting, type JournalState } from '../../../services/journal/state';
import type { Day } from '../../../shared/domain/days';
import { tastingInput } from '../../../shared/domain/input/tastingForm';
import type { TastingInput } from '../../../shared/domain/records/drafts';
import type { Tasting } from '../../../shared/domain/records/entries';
import type { StackParams } from '../../../shared/navigation';

/** The form's starting values and its records, read once as it opens. */
interface InitialValues {
  edited: Tasting | undefined;
  /** While the form has these values it closes unasked. The Take one switch does not count. */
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
