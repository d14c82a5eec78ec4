import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJournal, useSelect } from '../../../services/journal/context';
import { idOf } from '../../../shared/collections';
import { isOnHand } from '../../../shared/domain/items/stages';
import type { Item } from '../../../shared/domain/records/item';
import { countOf, dotted, partOf } from '../../../shared/domain/text/format';
import { EDGE } from '../../../shared/theme/theme';
import { AddButton } from '../../../shared/ui/AddButton';
import { BarText } from '../../../shared/ui/BarText';
import { Button } from '../../../shared/ui/Button';
import { EmptyState, Loading } from '../../../shared/ui/EmptyState';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import { TabTitle } from '../../../shared/ui/headers';
import { useInViewAnd, useStoreInView } from '../../../shared/ui/inView';
import { Row } from '../../../shared/ui/Row';
import { Screen } from '../../../shared/ui/Screen';
import { SearchBox } from '../../../shared/ui/SearchBox';
import { TextButton } from '../../../shared/ui/TextButton';
import { useOpenItemForm } from '../form/useOpenItemForm';
import { FilterChips } from './FilterChips';
import { useInventoryView, WHOLE_INVENTORY } from './inventoryView';
import { ItemList } from './ItemList';
import { SortButton } from './SortButton';
import { useInventory } from './useInventory';

function totals(shown: readonly Item[], total: number): string {
  const cigars = shown.filter(isOnHand).reduce((sum, item) => sum + item.quantity, 0);
  return dotted(partOf(shown.length, total, 'item'), countOf(cigars, 'cigar'));
}

interface Props {
  /** Other features' ways to fill an empty humidor. */
  waysIn: ReactNode;
  /** The button for a round, drawn by that feature. */
  logHumidity: ReactNode;
}

export function InventoryScreen({ waysIn, logHumidity }: Props): ReactElement {
  const journal = useJournal();
  const { attempt } = useFeedback();
  const view = useInventoryView();
  const { query, filter, savedId } = useStoreInView(view, state => state);
  const sort = useSelect(state => state.flags.sort);
  const { total, found, rows, due } = useInventory(query, filter);
  const waiting = useSelect(state => sort === 'rating' && !state.historyLoaded);
  const shown = found[filter];
  const addItem = useOpenItemForm();

  const hidesSaved = savedId !== null && !shown.some(item => item.id === savedId);
  const mustWiden = useInViewAnd(hidesSaved || total === 0);
  const noneDue = useInViewAnd(filter === 'Due' && due.size === 0);
  useLayoutEffect(() => {
    if (mustWiden) view.setState({ query: '', filter: 'All' });
    else if (noneDue) view.setState({ filter: 'All' });
  }, [view, mustWiden, noneDue]);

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
          {waysIn}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen aboveTabs>
      <TabTitle title="Inventory" subtitle={totals(shown, total)}>
        {logHumidity}
      </TabTitle>
      <View style={styles.controls}>
        <Row>
          <SearchBox query={query} onChange={typed => view.setState({ query: typed })} />
          <SortButton />
        </Row>
        <BarText>
          <FilterChips
            found={found}
            anyDue={due.size > 0}
            filter={filter}
            onChoose={chosen => view.setState({ filter: chosen })}
          />
          {filter === 'Due' && shown.length > 0 && (
            <TextButton
              label="Mark all checked"
              icon="check-all"
              onPress={() => attempt(journal.markChecked(shown.map(idOf), { undoable: true }))}
            />
          )}
        </BarText>
      </View>
      {shown.length > 0 ? (
        <>
          {waiting ? (
            <Loading />
          ) : (
            <ItemList rows={rows} due={due} narrowing={[query, filter, sort].join()} />
          )}
          <AddButton label="Add item" onPress={addItem} />
        </>
      ) : (
        <EmptyState icon="magnify" title="No match" message="Nothing fits this search and filter.">
          <Button
            label="Show all items"
            kind="other"
            onPress={() => view.setState(WHOLE_INVENTORY)}
          />
          <Button label="Add item" kind="quiet" onPress={addItem} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 4, paddingHorizontal: EDGE, paddingBottom: 8 },
});
