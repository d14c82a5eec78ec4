import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { useJournal, useSelect } from '../../../services/journal/context';
import type { Item } from '../../../shared/domain/records/records';
import { countOf, dotted, formatCount } from '../../../shared/domain/text/format';
import { useStack } from '../../../shared/navigation';
import { EDGE, useTheme } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import { TabTitle } from '../../../shared/ui/headers';
import { Row } from '../../../shared/ui/Row';
import { Screen } from '../../../shared/ui/Screen';
import { TextButton } from '../../../shared/ui/TextButton';
import { FilterChips } from './FilterChips';
import { ItemList } from './ItemList';
import { SearchBox } from './SearchBox';
import { SortButton } from './SortButton';
import { useInventory, type Filter } from './useInventory';

function totals(shown: readonly Item[], total: number): string {
  const part = shown.length < total ? `${formatCount(shown.length)} of ` : '';
  const cigars = shown.reduce((sum, item) => sum + item.quantity, 0);
  return dotted(part + countOf(total, 'item'), countOf(cigars, 'cigar'));
}

export function InventoryScreen(): ReactElement {
  const journal = useJournal();
  const navigation = useStack();
  const { colors } = useTheme();
  const { attempt, toast } = useFeedback();
  const sort = useSelect(state => state.flags.sort);
  const reminded = useSelect(state => state.reminded);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('All');
  const [lastReminded, setLastReminded] = useState(reminded);
  const { total, found, due } = useInventory(query);
  const shown = found[filter];

  function showAll(): void {
    setQuery('');
    setFilter('All');
  }

  // A search or chip left from before must not hide a reminder's items, or the first new one.
  if (reminded !== lastReminded || (total === 0 && (query !== '' || filter !== 'All'))) {
    setLastReminded(reminded);
    showAll();
  }
  if (filter === 'Due' && due.size === 0) setFilter('All');

  async function markAllChecked(): Promise<void> {
    if (await attempt(journal.markChecked(shown.map(item => item.id)))) {
      toast(`${countOf(shown.length, 'item')} marked checked`);
    }
  }

  const addItem = useCallback(() => navigation.navigate('ItemForm', {}), [navigation]);
  // Paper's button is costly to draw, and would be at each letter of a search.
  const addButton = useMemo(
    () => (
      <FAB
        icon="plus"
        mode="flat"
        accessibilityLabel="Add item"
        color={colors.onPrimary}
        onPress={addItem}
        style={[styles.add, { backgroundColor: colors.primary }]}
      />
    ),
    [addItem, colors],
  );

  if (total === 0) {
    return (
      <Screen aboveTabs>
        <TabTitle title="Inventory" />
        <EmptyState
          icon="leaf"
          title="Your humidor is empty"
          message="Add your first box to follow it as it ages."
        >
          <Button label="Add item" icon="plus" onPress={addItem} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen aboveTabs>
      <TabTitle title="Inventory" subtitle={totals(shown, total)} />
      <View style={styles.controls}>
        <Row>
          <SearchBox query={query} onChange={setQuery} />
          <SortButton />
        </Row>
        <FilterChips found={found} anyDue={due.size > 0} filter={filter} onChoose={setFilter} />
        {filter === 'Due' && shown.length > 0 && (
          <TextButton label="Mark all checked" icon="check-all" onPress={markAllChecked} />
        )}
      </View>
      {shown.length > 0 ? (
        <ItemList items={shown} due={due} view={[query, filter, sort, reminded?.size].join()} />
      ) : (
        <EmptyState icon="magnify" title="No match" message="Nothing fits this search and filter.">
          <Button
            label="Show all items"
            kind="other"
            onPress={() => {
              showAll();
              journal.clearReminded();
            }}
          />
          <Button label="Add item" kind="quiet" onPress={addItem} />
        </EmptyState>
      )}
      {shown.length > 0 && addButton}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 4, paddingHorizontal: EDGE, paddingBottom: 8 },
  add: { position: 'absolute', right: EDGE, bottom: EDGE },
});
