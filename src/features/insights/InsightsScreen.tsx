import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSelectInView } from '../../services/journal/context';
import { idOf } from '../../shared/collections';
import { countOf } from '../../shared/domain/text/format';
import { EmptyState, Loading } from '../../shared/ui/EmptyState';
import { TabTitle } from '../../shared/ui/headers';
import { List, useListRef } from '../../shared/ui/List';
import { Screen } from '../../shared/ui/Screen';
import { Text } from '../../shared/ui/Text';
import { InsightCardRow } from './InsightCardRow';
import { insightRows, type InsightRow } from './insightRows';
import { findInsights, type Insights } from './insights';
import { useExpanded } from './useExpanded';

function Unplaced({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <Text variant="detail" ink="muted" style={styles.unplaced}>
      {countOf(count, 'tagged item')} {count === 1 ? 'is' : 'are'} too mixed for any one category.
    </Text>
  );
}

function Cards({ insights }: { insights: Insights }): ReactElement {
  const list = useListRef<InsightRow>();
  const [expanded, toggleCard] = useExpanded<string, InsightRow>(list);
  const rows = useMemo(() => insightRows(insights, expanded), [insights, expanded]);

  const toggle = (cardId: string): Promise<void> =>
    toggleCard(
      cardId,
      rows.findIndex(row => row.id === cardId),
    );

  if (insights.tagged === 0) {
    return (
      <EmptyState
        icon="chart-donut"
        title="No flavors to group yet"
        message="Add flavor tags to an item or a tasting to see your cigars by taste."
      />
    );
  }
  return (
    <List
      ref={list}
      data={rows}
      keyExtractor={idOf}
      getItemType={row => row.kind}
      renderItem={({ item }) => <InsightCardRow row={item} onToggle={toggle} />}
      ListFooterComponent={<Unplaced count={insights.unplaced} />}
    />
  );
}

export function InsightsScreen(): ReactElement {
  const items = useSelectInView(state => state.items);
  const tastings = useSelectInView(state => state.historyLoaded && state.tastings);
  const insights = useMemo(() => tastings && findInsights(items, tastings), [items, tastings]);
  return (
    <Screen aboveTabs>
      <TabTitle title="Insights" />
      {insights ? <Cards insights={insights} /> : <Loading />}
    </Screen>
  );
}

const styles = StyleSheet.create({ unplaced: { paddingBottom: 12, textAlign: 'center' } });
