import { createContext, useContext, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import type { Day } from '../../shared/domain/days';
import { readingsOf, type AnyReading } from '../../shared/domain/humidity/readings';
import type { Tasting } from '../../shared/domain/records/entries';
import type { Item } from '../../shared/domain/records/item';
import { entriesOf } from '../../shared/domain/records/records';
import { isDue } from '../../shared/domain/reminders/due';
import { useStoreInView } from '../../shared/ui/inView';
import type { Journal } from './journal';
import type { JournalState } from './state';

export const JournalContext = createContext<Journal | null>(null);

export function useJournal(): Journal {
  const journal = useContext(JournalContext);
  if (!journal) throw new Error('useJournal needs a JournalContext above it');
  return journal;
}

export function useSelect<T>(selector: (state: JournalState) => T): T {
  return useStore(useJournal().store, selector);
}

export function useSelectInView<T>(selector: (state: JournalState) => T): T {
  return useStoreInView(useJournal().store, selector);
}

/** A deleted item stays as it last was, so that its screen is whole while it slides away. */
export function useItem(id: string | null): Item | undefined {
  const last = useRef<Item>(undefined);
  last.current =
    useSelect(state => (id === null ? undefined : state.items.get(id))) ?? last.current;
  return last.current;
}

export function useIsGone(itemId: string): boolean {
  return useSelect(state => !state.items.has(itemId));
}

/** Draws again when the day turns. */
export function useToday(): Day {
  return useSelect(useJournal().today);
}

export function useTastings(itemId: string): readonly Tasting[] {
  return useSelectInView(state => entriesOf(state.tastings, itemId));
}

export function useReadings(itemId: string): readonly AnyReading[] {
  const readings = useSelect(state => state.readings);
  const rounds = useSelect(state => state.rounds);
  return useMemo(() => readingsOf({ readings, rounds }, itemId), [readings, rounds, itemId]);
}

/** The items that are due for a check. */
export function useDueItems(): ReadonlySet<Item> {
  const items = useSelectInView(state => state.items);
  const settings = useSelectInView(state => state.settings);
  const reminders = useSelectInView(state => state.reminders);
  // With reminders off nothing is due, so the clock need not cause a redraw.
  const now = useSelectInView(state => (state.settings.agingReminders ? state.now : 0));
  return useMemo(
    () => new Set([...items.values()].filter(item => isDue(item, { settings, reminders }, now))),
    [items, settings, reminders, now],
  );
}
