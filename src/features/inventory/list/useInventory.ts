import { useMemo } from 'react';
import { useDueItems, useSelect, useSelectInView } from '../../../services/journal/context';
import { NOTHING_STORED } from '../../../services/journal/state';
import { fromKeys } from '../../../shared/collections';
import { searchItems } from '../../../shared/domain/items/itemSearch';
import { sortItems } from '../../../shared/domain/items/order';
import type { Item } from '../../../shared/domain/records/item';
import { FILTERS, type Filter } from './inventoryView';

interface ListHeading {
  id: string;
  heading: string;
}

export type InventoryRow = Item | ListHeading;

interface Inventory {
  total: number;
  /** What each chip would show of the items that the search finds, in the chosen order. */
  found: Record<Filter, readonly Item[]>;
  /** The chosen chip's items, with their headings. */
  rows: readonly InventoryRow[];
  /** Every due item, found or not. */
  due: ReadonlySet<Item>;
}

function withHeading(heading: string, items: readonly Item[]): InventoryRow[] {
  // No item's id has a space.
  return items.length > 0 ? [{ id: `heading ${heading}`, heading }, ...items] : [];
}

export function useInventory(query: string, filter: Filter): Inventory {
  const items = useSelectInView(state => state.items);
  const due = useDueItems();
  const sort = useSelect(state => state.flags.sort);
  const tastings = useSelectInView(state => (sort === 'rating' ? state : NOTHING_STORED).tastings);

  const sorted = useMemo(() => sortItems(items, sort, tastings), [items, sort, tastings]);
  const { whole, partial } = useMemo(() => searchItems(sorted, query), [sorted, query]);

  return useMemo(() => {
    const only = (chip: Filter, some: readonly Item[]): Item[] =>
      some.filter(item => chip === 'All' || (chip === 'Due' ? due.has(item) : item.stage === chip));
    const all = whole.concat(partial);
    const found = fromKeys(FILTERS, chip => only(chip, all));
    const rows =
      filter === 'All' && whole === sorted
        ? [
            ...all.filter(item => item.stage !== 'Finished'),
            ...withHeading('Finished', found.Finished),
          ]
        : [...only(filter, whole), ...withHeading('Partial matches', only(filter, partial))];
    // A heading only parts two kinds of result.
    const lonePartial = whole !== sorted && rows.length > 0 && 'heading' in rows[0];
    return { total: sorted.length, found, due, rows: lonePartial ? rows.slice(1) : rows };
  }, [sorted, whole, partial, filter, due]);
}
