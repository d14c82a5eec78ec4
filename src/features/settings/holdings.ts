import type { HumidorState } from '../../services/humidor/state';
import type { ByItem, Entry, Journal } from '../../shared/domain/records';
import { listCounts } from '../../shared/domain/words';

// "3 items, 12 tastings and 1 reading", or an empty string if there is nothing.

export function journalHoldings({ items, tastings, readings }: Journal): string {
  return listCounts({ item: items.length, tasting: tastings.length, reading: readings.length });
}

export function deviceHoldings({ items, tastings, readings, drafts }: HumidorState): string {
  const total = (entries: ByItem<Entry>): number =>
    [...entries.values()].reduce((sum, ofItem) => sum + ofItem.length, 0);
  return listCounts({
    item: items.size,
    tasting: total(tastings),
    reading: total(readings),
    'unsaved tasting': drafts.size,
  });
}
