import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useItem, useSelect, useTastings } from '../../services/journal/context';
import { idOf } from '../../shared/collections';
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
import { useExpanded } from './useExpanded';
import { compareYears, type TagAcrossYears, type YearSummary } from './yearComparison';
import { notesRows, YearNotesRow, type NotesRow } from './YearNotes';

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

type ComparisonRow = NotesRow | (TagAcrossYears & { id: string; kind: 'tag' });

function Chart({ itemId }: { itemId: string }): ReactElement {
  const tastings = useTastings(itemId);
  const { years, tags } = useMemo(() => compareYears(tastings), [tastings]);
  const list = useRef<FlashListRef<ComparisonRow>>(null);
  const [expanded, toggleYear] = useExpanded<number, ComparisonRow>(list);
  const rows: ComparisonRow[] = [
    ...tags.map(tag => ({ ...tag, id: tag.tag, kind: 'tag' as const })),
    ...notesRows(years, expanded),
  ];
  const toggle = (year: number): Promise<void> =>
    toggleYear(
      year,
      rows.findIndex(row => row.kind === 'year' && row.year === year),
    );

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
      ref={list}
      // The chart takes no focus, so a keyboard needs the list itself in order to scroll.
      tabIndex={0}
      tallRows
      data={rows}
      keyExtractor={idOf}
      getItemType={row => row.kind}
      renderItem={({ item: row }) =>
        row.kind === 'tag' ? (
          <TagBars {...row} years={years} />
        ) : (
          <YearNotesRow row={row} onToggle={toggle} />
        )
      }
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
