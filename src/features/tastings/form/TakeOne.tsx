import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { TastingInput } from '../../../shared/domain/records/records';
import type { FormControl } from '../../../shared/ui/form/useCheckedForm';
import { SwitchRow } from '../../../shared/ui/SwitchRow';

interface Props {
  control: FormControl<TastingInput>;
  quantity: number;
}

export function TakeOne({ control, quantity }: Props): ReactElement {
  const { field } = useController({ control, name: 'takeOne' });
  return (
    <SwitchRow
      label="Take one from the humidor"
      note={field.value ? `Leaves ${quantity - 1}` : `${quantity} on hand`}
      on={field.value}
      onChange={field.onChange}
    />
  );
}
