import type { ReactElement } from 'react';
import { useHumidor, useSelect } from '../../../services/humidor/context';
import type { Item } from '../../../shared/domain/records';
import { formatCount } from '../../../shared/domain/words';
import { Chip, ChipStrip } from '../../../shared/ui/Chip';
import { FILTERS, type Filter } from './useInventory';

interface Props {
  found: Record<Filter, readonly Item[]>;
  anyDue: boolean;
  filter: Filter;
  onChoose: (filter: Filter) => void;
}

export function FilterChips({ found, anyDue, filter, onChoose }: Props): ReactElement {
  const humidor = useHumidor();
  const reminded = useSelect(state => state.reminded !== null);
  return (
    <ChipStrip role="radiogroup" label="Filter">
      {reminded && (
        <Chip
          label="From reminder"
          aria-label="From reminder, clear"
          mark="close"
          selected
          onPress={humidor.clearReminded}
        />
      )}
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
