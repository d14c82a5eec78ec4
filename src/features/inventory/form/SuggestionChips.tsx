import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { ItemInput, TypedField } from '../../../shared/domain/records/drafts';
import type { Item } from '../../../shared/domain/records/item';
import { Chip, ChipStrip } from '../../../shared/ui/Chip';
import type { FormControl } from '../../../shared/ui/form/useCheckedForm';
import { useShieldOnChange } from '../../../shared/ui/taps/tapGuard';
import { suggest, valuesToSuggest } from './suggestions';

interface Props {
  control: FormControl<ItemInput>;
  field: TypedField;
  earlier: readonly Item[];
  onChoose: (value: string) => void;
}

export function SuggestionChips({ control, field, earlier, onChoose }: Props): ReactElement | null {
  const brand = useWatch({
    control,
    name: 'brand',
    compute: typed => (field === 'line' ? typed : ''),
  });
  const known = useMemo(() => valuesToSuggest(earlier, field, brand), [earlier, field, brand]);
  const values = suggest(known, useWatch({ control, name: field }));
  useShieldOnChange(values.join());
  if (values.length === 0) return null;
  return (
    <ChipStrip role="group" label="Suggestions">
      {values.map(value => (
        <Chip key={value} label={value} onPress={() => onChoose(value)} />
      ))}
    </ChipStrip>
  );
}
