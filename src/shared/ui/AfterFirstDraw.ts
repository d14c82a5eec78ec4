import { useEffect, useState, type ReactNode } from 'react';

/**
 * False for a component's first frame. Not `useDeferredValue`: steady typing puts that draw off
 * again and again, and Next would then find no field to go to.
 */
export function useDrawnOnce(): boolean {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setDrawn(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return drawn;
}

/** For what starts out of sight, so that the screen opens without waiting for it. */
export function AfterFirstDraw({ children }: { children: ReactNode }): ReactNode {
  return useDrawnOnce() && children;
}
