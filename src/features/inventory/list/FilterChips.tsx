import type { ReactElement } from 'react';
import type { Item } from '../../../shared/domain/records/item';
import { formatCount } from '../../../shared/domain/text/format';
import { Chip, ChipStrip } from '../../../shared/ui/Chip';
import { FILTERS, type Filter } from './inventoryView';

interface Props {
  found: Record<Filter, readonly Item[]>;
  anyDue: boolean;
  filter: Filter;
  onChoose: (filter: Filter) => void;
}

export function FilterChips({ found, anyDue, filter, onChoose }: Props): ReactElement {
  return (
    <ChipStrip role="radiogroup" label="Filter">
      {FILTERS.filter(each => each !== 'Due' || anyDue).map(each => (
        <Chip
          key={each}
          role="radio"
          label={`${each} ${formatCount(found[each].length)}`}
          selected={each === filter}
          onPress={() => onChoose(each)}
        />
      ))}
    </ChipStrip>
  );
}
