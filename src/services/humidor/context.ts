import { createContext, useContext, useRef } from 'react';
import { useStore } from 'zustand';
import type { Day, Item, Reading, Tasting } from '../../shared/domain/records';
import { useInView } from '../../shared/ui/inView';
import type { Humidor } from './humidor';
import { entriesOf, type HumidorState } from './state';

export const HumidorContext = createContext<Humidor | null>(null);

export function useHumidor(): Humidor {
  const humidor = useContext(HumidorContext);
  if (!humidor) throw new Error('useHumidor needs a HumidorContext above it');
  return humidor;
}

export function useSelect<T>(selector: (state: HumidorState) => T): T {
  return useStore(useHumidor().store, selector);
}

/** Holds its value while the screen is covered, so that a save elsewhere costs this screen nothing. */
export function useSelectInView<T>(selector: (state: HumidorState) => T): T {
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
  return useSelect(useHumidor().today);
}

export function useTastings(itemId: string): readonly Tasting[] {
  return useSelect(state => entriesOf(state.tastings, itemId));
}

export function useReadings(itemId: string): readonly Reading[] {
  return useSelect(state => entriesOf(state.readings, itemId));
}
