import { useDeferredValue, type ReactNode } from 'react';

/** False for a component's first draw. The next follows at once, but does not hold that one up. */
export function useDrawnOnce(): boolean {
  return useDeferredValue(true, false);
}

/** For what starts out of sight, so that the screen opens without waiting for it. */
export function AfterFirstDraw({ children }: { children: ReactNode }): ReactNode {
  return useDrawnOnce() && children;
}
