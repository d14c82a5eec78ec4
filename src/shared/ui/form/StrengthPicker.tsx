import type { ReactElement } from 'react';
import { STRENGTHS, type Strength } from '../../domain/records';
import { strengthLabel } from '../../domain/words';
import { Segmented } from '../Segmented';

interface Props {
  value: Strength | null;
  onChange: (strength: Strength | null) => void;
}

/** Tapping the chosen strength again clears it. */
export function StrengthPicker({ value, onChange }: Props): ReactElement {
  return (
    <Segmented
      label="Strength"
      options={STRENGTHS}
      labelOf={strengthLabel}
      value={value}
      onChoose={strength => onChange(strength === value ? null : strength)}
    />
  );
}
