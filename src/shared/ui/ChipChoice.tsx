import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { Row } from './Row';

export interface ChipChoiceProps<T> {
  label: string;
  options: readonly T[];
  value: T | undefined;
  labelOf: (option: T) => string;
  onChoose: (option: T) => void;
}

/** One choice among more options than fit in a `Segmented`. */
export function ChipChoice<T>({
  label,
  options,
  value,
  labelOf,
  onChoose,
}: ChipChoiceProps<T>): ReactElement {
  return (
    <Row wrap gap={6} role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <Chip
          key={index}
          role="radio"
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChoose(option)}
        />
      ))}
    </Row>
  );
}
