import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useItem, useSelect, useTastings } from '../../services/journal/context';
import { countOf, dotted, formatAverage } from '../../shared/domain/text/format';
import type { ScreenProps } from '../../shared/navigation';
import { Card } from '../../shared/ui/Card';
import { EmptyState, Loading } from '../../shared/ui/EmptyState';
import { TopBar } from '../../shared/ui/headers';
import { List } from '../../shared/ui/List';
import { Row } from '../../shared/ui/Row';
import { Screen } from '../../shared/ui/Screen';
import { Text } from '../../shared/ui/Text';
import { TagBars, useYearColor } from './TagBars';
import { compareYears, type YearSummary } from './yearComparison';

/** The chart's legend, with each year's figures. */
function Years({ years }: { years: readonly YearSummary[] }): ReactElement {
  const colorOf = useYearColor();
  return (
    <Card>
      {years.map(({ year, tastings, averageRating }, index) => (
        <Row key={year} accessible wrap spread>
          <Row>
            <View style={[styles.swatch, { backgroundColor: colorOf(index) }]} />
            <Text variant="strong">{year}</Text>
          </Row>
          <Text variant="detail" ink="muted" style={styles.figures}>
            {dotted(
              countOf(tastings, 'tasting'),
              `average ${averageRating === null ? '–' : formatAverage(averageRating)}`,
            )}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

function Chart({ itemId }: { itemId: string }): ReactElement {
  const tastings = useTastings(itemId);
  const { years, tags } = useMemo(() => compareYears(tastings), [tastings]);
  if (years.length < 2) {
    return (
      <EmptyState
        icon="chart-bar"
        title="Nothing to compare yet"
        message="Log tastings in at least two years to compare."
      />
    );
  }
  return (
    <List
      // Nothing inside takes the focus, so a keyboard needs the list itself in order to scroll.
      tabIndex={0}
      data={tags}
      keyExtractor={({ tag }) => tag}
      renderItem={({ item }) => <TagBars {...item} years={years} />}
      ListHeaderComponent={
        <>
          <Years years={years} />
          <Text variant="detail" ink="muted" style={styles.caption}>
            {tags.length > 0
              ? "The share of each year's tastings that had the flavor."
              : 'Add flavor tags to these tastings to see how the taste changes.'}
          </Text>
        </>
      }
    />
  );
}

export function YearComparisonScreen({ route }: ScreenProps<'YearComparison'>): ReactElement {
  const { itemId } = route.params;
  const loaded = useSelect(state => state.historyLoaded);
  return (
    <Screen>
      <TopBar title="Compare years" subtitle={useItem(itemId)?.name} />
      {loaded ? <Chart itemId={itemId} /> : <Loading />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 3 },
  figures: { fontVariant: ['tabular-nums'] },
  caption: { marginTop: 4, marginBottom: 8 },
});
