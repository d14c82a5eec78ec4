import { entriesOf, findTasting, type JournalState } from '../../../services/journal/state';
import type { FormIdentity } from '../../../services/journal/tastingCommands';
import { tastingInput } from '../../../shared/domain/items/itemForm';
import type { Day, Tasting, TastingInput } from '../../../shared/domain/records/records';

/** How things stood when the form opened. */
export interface InitialValues {
  edited: Tasting | undefined;
  /** The values at which there is nothing to lose. The stock switch alone is no entry. */
  unchanged: Omit<TastingInput, 'takeOne'>;
  start: TastingInput;
}

export function initialValues(
  state: JournalState,
  { id, itemId, tastingId }: FormIdentity,
  today: Day,
): InitialValues {
  const edited = findTasting(state, itemId, tastingId);
  const { takeOne, ...unchanged } = tastingInput(
    edited ?? { tastedOn: today, takeOne: state.flags.takeOne },
  );
  const draft = state.drafts.get(id);
  return { edited, unchanged, start: draft ? tastingInput(draft) : { ...unchanged, takeOne } };
}

/** The tasting before the one being edited, or the latest for a new one. */
export function previousTasting(
  state: JournalState,
  { itemId, tastingId }: FormIdentity,
): Tasting | undefined {
  const newestFirst = entriesOf(state.tastings, itemId);
  return newestFirst.at(tastingId ? newestFirst.findIndex(({ id }) => id === tastingId) + 1 : 0);
}
