import { useMemo } from 'react';
import { useDueItems, useSelect, useSelectInView } from '../../../services/journal/context';
import { sortItems } from '../../../shared/domain/items/order';
import type { Item } from '../../../shared/domain/records/item';
import { searchItems } from '../../../shared/domain/text/search';
import type { Filter } from './inventoryView';

interface Inventory {
  total: number;
  /** What each chip would show of the items that the search finds, in the chosen order. */
  found: Record<Filter, readonly Item[]>;
  /** Every due item, found or not. */
  due: ReadonlySet<Item>;
}

export function useInventory(query: string): Inventory {
  const items = useSelectInView(state => state.items);
  const due = useDueItems();
  const sort = useSelect(state => state.flags.sort);

  const sorted = useMemo(() => sortItems(items, sort), [items, sort]);
  const found = useMemo(() => {
    const all = searchItems(sorted, query);
    const inStage = (stage: Item['stage']): Item[] => all.filter(item => item.stage === stage);
    return {
      All: all,
      Due: all.filter(item => due.has(item)),
      Aging: inStage('Aging'),
      Opened: inStage('Opened'),
      Finished: inStage('Finished'),
    };
  }, [sorted, query, due]);

  return { total: items.size, found, due };
}
