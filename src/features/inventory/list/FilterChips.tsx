import type { ReactElement } from 'react';
import { useJournal, useSelect } from '../../../services/journal/context';
import type { Item } from '../../../shared/domain/records/records';
import { formatCount } from '../../../shared/domain/text/format';
import { Chip, ChipStrip } from '../../../shared/ui/Chip';
import { FILTERS, type Filter } from './useInventory';

interface Props {
  found: Record<Filter, readonly Item[]>;
  anyDue: boolean;
  filter: Filter;
  onChoose: (filter: Filter) => void;
}

export function FilterChips({ found, anyDue, filter, onChoose }: Props): ReactElement {
  const journal = useJournal();
  const reminded = useSelect(state => state.reminded !== null);
  return (
    <ChipStrip role="radiogroup" label="Filter">
      {reminded && (
        <Chip
          label="From reminder"
          aria-label="From reminder, clear"
          mark="close"
          selected
          onPress={journal.clearReminded}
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
