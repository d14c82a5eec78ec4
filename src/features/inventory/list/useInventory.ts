import { useMemo } from 'react';
import { useSelect, useSelectInView } from '../../../services/journal/context';
import { sortItems } from '../../../shared/domain/items/order';
import { STAGES, type Item } from '../../../shared/domain/records/records';
import { isDue } from '../../../shared/domain/reminders/due';
import { searchItems } from '../../../shared/domain/text/search';

export const FILTERS = ['All', 'Due', ...STAGES] as const;
export type Filter = (typeof FILTERS)[number];

interface Inventory {
  total: number;
  /** What each chip would show of the items that the search finds, in the chosen order. */
  found: Record<Filter, readonly Item[]>;
  /** Every due item, found or not. */
  due: ReadonlySet<Item>;
}

export function useInventory(query: string): Inventory {
  const items = useSelectInView(state => state.items);
  const settings = useSelectInView(state => state.settings);
  // With reminders off nothing is due, so the minutes can pass unnoticed.
  const now = useSelectInView(state => (state.settings.agingReminders ? state.now : 0));
  const sort = useSelect(state => state.flags.sort);
  const reminded = useSelect(state => state.reminded);

  const sorted = useMemo(() => sortItems(items, sort), [items, sort]);
  const due = useMemo(
    () => new Set(sorted.filter(item => isDue(item, settings, now))),
    [sorted, settings, now],
  );
  const found = useMemo(() => {
    const all = searchItems(reminded ? sorted.filter(({ id }) => reminded.has(id)) : sorted, query);
    const inStage = (stage: Item['stage']): Item[] => all.filter(item => item.stage === stage);
    return {
      All: all,
      Due: all.filter(item => due.has(item)),
      Aging: inStage('Aging'),
      Opened: inStage('Opened'),
      Finished: inStage('Finished'),
    };
  }, [sorted, reminded, query, due]);

  return { total: items.size, found, due };
}
