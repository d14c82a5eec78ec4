import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { idOf } from '../../../shared/collections';
import type { Item } from '../../../shared/domain/records/records';
import { useStack } from '../../../shared/navigation';
import { EDGE } from '../../../shared/theme/theme';
import { List } from '../../../shared/ui/List';
import { ItemCard } from './ItemCard';

interface Props {
  items: readonly Item[];
  due: ReadonlySet<Item>;
  /** Names the search, filter and sort. When it changes, the list starts again from the top. */
  view: string;
}

export function ItemList({ items, due, view }: Props): ReactElement {
  const navigation = useStack();
  const list = useRef<FlashListRef<Item>>(null);
  const open = useCallback(
    (itemId: string) => navigation.navigate('ItemDetail', { itemId }),
    [navigation],
  );
  useLayoutEffect(() => list.current?.scrollToTop({ animated: false }), [view]);

  return (
    <List
      ref={list}
      data={items}
      keyExtractor={idOf}
      renderItem={({ item }) => <ItemCard item={item} due={due.has(item)} onOpen={open} />}
      contentContainerStyle={styles.content}
    />
  );
}

// The last card scrolls clear of the + button.
const styles = StyleSheet.create({ content: { paddingHorizontal: EDGE, paddingBottom: 76 } });
