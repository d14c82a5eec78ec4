import { createContext, useCallback, useContext, useRef, useSyncExternalStore } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

/**
 * False while another screen or tab covers this one. Outside a navigator it is always true.
 * It is a store, so that covering a screen redraws only what is waiting on that.
 */
export const InViewContext = createContext(createStore<boolean>(() => true));

/** Holds its value while the screen is covered, so that a change elsewhere costs this screen nothing. */
export function useStoreInView<State, T>(store: StoreApi<State>, selector: (state: State) => T): T {
  const inView = useContext(InViewContext);
  const shown = useRef<{ value: T }>(undefined);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [store.subscribe(onChange), inView.subscribe(onChange)];
      return () => stops.forEach(stop => stop());
    },
    [store, inView],
  );
  const value = useSyncExternalStore(subscribe, () =>
    inView.getState() || !shown.current ? selector(store.getState()) : shown.current.value,
  );
  shown.current = { value };
  return value;
}

/** Whether the screen is in view and `condition` holds. */
export function useInViewAnd(condition: boolean): boolean {
  return useStore(useContext(InViewContext), inView => inView && condition);
}
