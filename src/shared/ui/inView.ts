import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';

/**
 * False while another screen or tab covers this one. Outside a navigator it is always true.
 * It is a store, so that covering a screen redraws only what is waiting on that.
 */
export const InViewContext = createContext(createStore<boolean>(() => true));

/** Whether the screen is in view and `condition` holds. */
export function useInViewAnd(condition: boolean): boolean {
  return useStore(useContext(InViewContext), inView => inView && condition);
}
