import { useDeferredValue, type ReactNode } from 'react';

/** For what starts out of sight, so that the screen opens without waiting for it. */
export function AfterFirstDraw({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
