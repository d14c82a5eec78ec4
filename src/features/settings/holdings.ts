import type { JournalState } from '../../services/journal/state';
import type { ByItem, Entry, Records } from '../../shared/domain/records/records';
import { listCounts } from '../../shared/domain/text/format';

// "3 items, 12 tastings and 1 reading", or an empty string if there is nothing.

export function journalHoldings({ items, tastings, readings }: Records): string {
  return listCounts({ item: items.length, tasting: tastings.length, reading: readings.length });
}

export function deviceHoldings({ items, tastings, readings, drafts }: JournalState): string {
  const total = (entries: ByItem<Entry>): number =>
    [...entries.values()].reduce((sum, ofItem) => sum + ofItem.length, 0);
  return listCounts({
    item: items.size,
    tasting: total(tastings),
    reading: total(readings),
    'unsaved tasting': drafts.size,
  });
}
