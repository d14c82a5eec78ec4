import { createContext, useContext, useRef } from 'react';
import { useStore } from 'zustand';
import type { Day, Item, Reading, Tasting } from '../../shared/domain/records/records';
import { useInView } from '../../shared/ui/inView';
import type { Journal } from './journal';
import { entriesOf, type JournalState } from './state';

export const JournalContext = createContext<Journal | null>(null);

export function useJournal(): Journal {
  const journal = useContext(JournalContext);
  if (!journal) throw new Error('useJournal needs a JournalContext above it');
  return journal;
}

export function useSelect<T>(selector: (state: JournalState) => T): T {
  return useStore(useJournal().store, selector);
}

/** Holds its value while the screen is covered, so that a save elsewhere costs this screen nothing. */
export function useSelectInView<T>(selector: (state: JournalState) => T): T {
  const inView = useInView();
  const shown = useRef<{ value: T }>(undefined);
  const value = useSelect(state =>
    inView || !shown.current ? selector(state) : shown.current.value,
  );
  shown.current = { value };
  return value;
}

/** A deleted item stays as it last was, so that its screen is whole while it slides away. */
export function useItem(id: string): Item | undefined {
  const last = useRef<Item>(undefined);
  last.current = useSelect(state => state.items.get(id)) ?? last.current;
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
  return useSelect(state => entriesOf(state.tastings, itemId));
}

export function useReadings(itemId: string): readonly Reading[] {
  return useSelect(state => entriesOf(state.readings, itemId));
}
