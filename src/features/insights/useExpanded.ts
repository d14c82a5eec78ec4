import type { FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';

/** Which groups of a list are unfolded. */
export function useExpanded<Key, T>(
  list: RefObject<FlashListRef<T> | null>,
): [expanded: readonly Key[], toggle: (key: Key, firstRow: number) => Promise<void>] {
  const [expanded, setExpanded] = useState<readonly Key[]>([]);

  async function toggle(key: Key, firstRow: number): Promise<void> {
    if (!expanded.includes(key)) return setExpanded([...expanded, key]);
    // Folding a long group from its end would otherwise leave the reader far below it.
    await list.current?.scrollToIndex({ index: firstRow });
    setExpanded(keys => keys.filter(each => each !== key));
  }

  return [expanded, toggle];
}
