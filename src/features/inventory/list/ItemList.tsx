import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { idOf } from '../../../shared/collections';
import type { Item } from '../../../shared/domain/records/item';
import { useStack } from '../../../shared/navigation';
import { EDGE } from '../../../shared/theme/theme';
import { ADD_BUTTON_ROOM } from '../../../shared/ui/AddButton';
import { List } from '../../../shared/ui/List';
import { ItemCard } from './ItemCard';
import { useShowSaved } from './useShowSaved';

interface Props {
  items: readonly Item[];
  due: ReadonlySet<Item>;
  /** Names the search, filter and sort. When it changes, the list starts again from the top. */
  narrowing: string;
}

export function ItemList({ items, due, narrowing }: Props): ReactElement {
  const navigation = useStack();
  const list = useRef<FlashListRef<Item>>(null);
  const open = useCallback(
    (itemId: string) => navigation.navigate('ItemDetail', { itemId }),
    [navigation],
  );
  useLayoutEffect(() => list.current?.scrollToTop({ animated: false }), [narrowing]);
  useShowSaved(list, items);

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

const styles = StyleSheet.create({
  content: { paddingHorizontal: EDGE, paddingBottom: ADD_BUTTON_ROOM },
});
