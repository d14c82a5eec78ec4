import type { JournalState } from '../../../services/journal/state';
import { pick } from '../../../shared/collections';
import { itemInput } from '../../../shared/domain/input/itemForm';
import { sameCigar } from '../../../shared/domain/items/itemFields';
import { ORIGIN_FIELDS, type ItemInput } from '../../../shared/domain/records/drafts';
import type { Item } from '../../../shared/domain/records/item';
import type { StackParams } from '../../../shared/navigation';
import { createOriginSupply, type OriginSupply } from './originSupply';

/** The form's starting values and its records, read once as it opens. */
interface InitialValues {
  edited: Item | undefined;
  /** The item that "Add another like this" copied. */
  like: Item | undefined;
  /** The stored items, from which suggestions and a known origin come. */
  earlier: Item[];
  /** While the form has these values, it closes without asking. */
  unchanged: ItemInput;
  start: ItemInput;
  supply: OriginSupply;
}

export function initialItemValues(
  { items, itemDraft }: JournalState,
  { id, fresh, likeId, afterId }: StackParams['ItemForm'],
): InitialValues {
  const edited = items.get(id);
  const draft = !fresh && itemDraft?.id === id ? itemDraft : undefined;
  const [like, after] = [draft ? draft.likeId : likeId, afterId].map(each => items.get(each ?? ''));
  const kept = after && pick(after, ['location', 'purchaseDate']);
  const unchanged = itemInput(edited ?? kept ?? (like && sameCigar(like)));
  const start = { ...unchanged, ...draft?.input };
  const earlier = [...items.values()].filter(item => item !== edited);
  // An edit never has an origin supplied.
  const ownOrigin = edited ? ORIGIN_FIELDS : (draft?.ownOrigin ?? []);
  const supply = createOriginSupply(start, { earlier, like, ownOrigin });
  return { edited, like, earlier, unchanged, start, supply };
}
