import { useCallback, type ReactElement } from 'react';
import { useSelect, useSelectInView, useToday } from '../../../services/journal/context';
import { idOf } from '../../../shared/collections';
import { ageIfOld } from '../../../shared/domain/humidity/range';
import { latestReading } from '../../../shared/domain/humidity/readings';
import type { Item } from '../../../shared/domain/records/item';
import { entriesOf } from '../../../shared/domain/records/records';
import { averageRating } from '../../../shared/domain/tastings/ratings';
import { useStack } from '../../../shared/navigation';
import { ItemCard } from '../../../shared/ui/ItemCard';
import { List, useListRef } from '../../../shared/ui/List';
import { ListLabel } from '../../../shared/ui/SectionLabel';
import type { InventoryRow } from './useInventory';
import { useShowSaved } from './useShowSaved';

interface Props {
  rows: readonly InventoryRow[];
  due: ReadonlySet<Item>;
  /** Names the search, filter and sort. When it changes, the list starts again from the top. */
  narrowing: string;
}

const typeOf = (row: InventoryRow): string => ('heading' in row ? 'heading' : 'item');

export function ItemList({ rows, due, narrowing }: Props): ReactElement {
  const navigation = useStack();
  const list = useListRef<InventoryRow>(narrowing);
  const open = useCallback(
    (itemId: string) => navigation.navigate('ItemDetail', { itemId }),
    [navigation],
  );
  useShowSaved(list, rows);

  const showPurchase = useSelect(state => state.flags.sort === 'purchaseDate');
  const tastings = useSelectInView(state => state.tastings);
  const readings = useSelectInView(state => state.readings);
  const rounds = useSelectInView(state => state.rounds);
  const today = useToday();

  const renderItem = useCallback(
    ({ item: row }: { item: InventoryRow }) =>
      'heading' in row ? (
        <ListLabel>{row.heading}</ListLabel>
      ) : (
        <ItemCard
          item={row}
          due={due.has(row)}
          rating={averageRating(entriesOf(tastings, row.id))}
          readingAge={ageIfOld(latestReading({ readings, rounds }, row.id), today)}
          showPurchase={showPurchase}
          onOpen={open}
        />
      ),
    [due, tastings, readings, rounds, today, showPurchase, open],
  );

  return (
    <List
      ref={list}
      underAddButton
      data={rows}
      keyExtractor={idOf}
      getItemType={typeOf}
      renderItem={renderItem}
    />
  );
}
