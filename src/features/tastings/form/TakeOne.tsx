import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useSelect } from '../../../services/journal/context';
import type { JournalState } from '../../../services/journal/state';
import { dayOf } from '../../../shared/domain/days';
import type { TastingInput } from '../../../shared/domain/records/drafts';
import type { FormControl } from '../../../shared/ui/form/useCheckedForm';
import { SwitchRow } from '../../../shared/ui/SwitchRow';

/** Until the switch is touched it follows the date: an earlier day's cigar is likely counted off. */
export function takesOne(
  { takeOne, tastedOn }: Pick<TastingInput, 'takeOne' | 'tastedOn'>,
  { flags, now }: JournalState,
): boolean {
  return takeOne ?? (flags.takeOne && tastedOn >= dayOf(now));
}

interface Props {
  control: FormControl<TastingInput>;
  quantity: number;
}

export function TakeOne({ control, quantity }: Props): ReactElement {
  const { field } = useController({ control, name: 'takeOne' });
  const tastedOn = useWatch({ control, name: 'tastedOn' });
  const on = useSelect(state => takesOne({ takeOne: field.value, tastedOn }, state));
  return (
    <SwitchRow
      label="Take one from the humidor"
      note={on ? `Leaves ${quantity - 1}` : `${quantity} on hand`}
      on={on}
      onChange={field.onChange}
    />
  );
}
