import { useEffect, type ReactNode } from 'react';
import { SPOT_SIZE, useTapGuard, type TapGuard } from './tapGuard';

/** Above react-native-web's modals, which stand at 9999. */
const Z_INDEX = 10_000;

/** A plain element rather than a component, so that it is in place before the next event. */
function installShield({ store, touched }: TapGuard): () => void {
  const shield = document.createElement('div');
  shield.style.cssText = `position: fixed; z-index: ${Z_INDEX}; width: ${SPOT_SIZE}px; height: ${SPOT_SIZE}px; translate: -50% -50%; -webkit-tap-highlight-color: transparent`;
  // Leaves the focus where it is.
  shield.onmousedown = event => event.preventDefault();

  const onPointerDown = (event: PointerEvent): unknown =>
    touched({ x: event.clientX, y: event.clientY });
  window.addEventListener('pointerdown', onPointerDown, true);
  const unsubscribe = store.subscribe(({ shielded }) => {
    if (!shielded) return shield.remove();
    Object.assign(shield.style, { left: `${shielded.x}px`, top: `${shielded.y}px` });
    if (!shield.isConnected) document.body.append(shield);
  });

  return () => {
    window.removeEventListener('pointerdown', onPointerDown, true);
    unsubscribe();
    shield.remove();
  };
}

export function TapShield({ children }: { children: ReactNode }): ReactNode {
  const guard = useTapGuard();
  useEffect(() => installShield(guard), [guard]);
  return children;
}
