import { createContext, useContext, useLayoutEffect } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The side of the square around a tap that counts as the same spot, in points. */
export const SPOT_SIZE = 56;
const SHIELD_TIME = 400;
/** A change on the screen within this time of a tap is taken to be that tap's doing. */
const CAUSE_TIME = 1000;

interface Spot {
  x: number;
  y: number;
}

/** Keeps the second half of a double tap off whatever the first half brought under the finger. */
export interface TapGuard {
  store: StoreApi<{ shielded: Spot | null }>;
  /** Told of each finger that comes down. Answers whether it is a stray tap. */
  touched(spot: Spot): boolean;
  /** Told that what lies under the last tap has changed, or is about to. */
  shieldLastTap(): void;
}

function isSameSpot(a: Spot, b: Spot): boolean {
  return Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) <= SPOT_SIZE / 2;
}

export function createTapGuard(): TapGuard {
  const store: TapGuard['store'] = createStore(() => ({ shielded: null as Spot | null }));
  let lastTap: Spot | null = null;
  let forgetTimer: ReturnType<typeof setTimeout> | undefined;
  let liftTimer: ReturnType<typeof setTimeout> | undefined;

  function lift(): void {
    if (store.getState().shielded) store.setState({ shielded: null });
  }

  function shieldLastTap(): void {
    if (!lastTap) return;
    store.setState({ shielded: lastTap });
    clearTimeout(liftTimer);
    liftTimer = setTimeout(lift, SHIELD_TIME);
  }

  function touched(spot: Spot): boolean {
    const { shielded } = store.getState();
    const stray = shielded !== null && isSameSpot(shielded, spot);
    lastTap = spot;
    clearTimeout(forgetTimer);
    forgetTimer = setTimeout(() => (lastTap = null), CAUSE_TIME);
    // A stray tap renews the shield, so that a whole burst does nothing. A tap elsewhere ends it.
    if (stray) shieldLastTap();
    else lift();
    return stray;
  }

  return { store, touched, shieldLastTap };
}

export const TapGuardContext = createContext(createTapGuard());

export function useTapGuard(): TapGuard {
  return useContext(TapGuardContext);
}

/** Shields the last tap as this component comes and goes, and whenever `content` changes. */
export function useShieldOnChange(content?: unknown): void {
  const { shieldLastTap } = useTapGuard();
  useLayoutEffect(() => {
    shieldLastTap();
    return shieldLastTap;
  }, [shieldLastTap, content]);
}
