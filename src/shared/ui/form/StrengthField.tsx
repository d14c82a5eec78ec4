import type { ReactElement } from 'react';
import { useController, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { strengthLabel } from '../../domain/records/labels';
import { STRENGTHS, type Strength } from '../../domain/records/limits';
import { Segmented } from '../Segmented';
import { FormSection } from './FormSection';
import type { FormControl } from './useCheckedForm';

interface Props<Input extends FieldValues> {
  control: FormControl<Input>;
  name: FieldPathByValue<Input, Strength | null>;
}

/** Tapping the chosen strength again clears it. */
export function StrengthField<Input extends FieldValues>(props: Props<Input>): ReactElement {
  const { value, onChange } = useController(props).field;
  return (
    <FormSection title="Strength">
      <Segmented
        label="Strength"
        options={STRENGTHS}
        labelOf={strengthLabel}
        value={value}
        onChoose={strength => onChange(strength === value ? null : strength)}
      />
    </FormSection>
  );
}
