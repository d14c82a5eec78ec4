import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';
import { useInViewAnd, useStoreInView } from '../../../shared/ui/inView';
import { useInventoryView } from './inventoryView';

/** Scrolls to the card of the item that was just saved, once the list is in view and has it. */
export function useShowSaved<T extends { id: string }>(
  list: RefObject<FlashListRef<T> | null>,
  rows: readonly T[],
): void {
  const view = useInventoryView();
  const savedId = useStoreInView(view, state => state.savedId);
  const inView = useInViewAnd(savedId !== null);

  useEffect(() => {
    const index = inView ? rows.findIndex(row => row.id === savedId) : -1;
    if (index < 0) return undefined;
    // A frame later, so that a list whose search was just cleared has laid out its rows.
    const frame = requestAnimationFrame(() => {
      view.setState({ savedId: null });
      const { startIndex = 0, endIndex = 0 } = list.current?.computeVisibleIndices() ?? {};
      if (index > startIndex && index < endIndex) return;
      list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [view, list, rows, savedId, inView]);
}
