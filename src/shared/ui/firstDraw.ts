import { useDeferredValue, type ReactNode } from 'react';

/** False only in a component's first draw. React follows it with another, at low priority. */
export function useDrawnOnce(): boolean {
  return useDeferredValue(true, false);
}

/** For what starts out of sight, so that the screen opens without waiting for it. */
export function AfterFirstDraw({ children }: { children: ReactNode }): ReactNode {
  return useDrawnOnce() && children;
}
