import { useRef } from 'react';
import { reportError } from '../../errors';
import { useTapGuard } from './tapGuard';

/**
 * A button's press handler. It shields the spot from a second tap, and does not start `action`
 * again while the promise that it returned is pending.
 */
export function usePress(action: () => unknown): () => Promise<void> {
  const { shieldLastTap } = useTapGuard();
  const running = useRef(false);
  return async () => {
    shieldLastTap();
    if (running.current) return;
    running.current = true;
    try {
      await action();
    } catch (error) {
      reportError('answering a tap', error);
    }
    running.current = false;
  };
}
