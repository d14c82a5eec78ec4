import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSelectInView } from '../../../services/journal/context';
import { idOf } from '../../../shared/collections';
import { formatDay } from '../../../shared/domain/days';
import type { Tasting } from '../../../shared/domain/records/entries';
import type { ByItem } from '../../../shared/domain/records/records';
import { EmptyState, Loading } from '../../../shared/ui/EmptyState';
import { TabTitle } from '../../../shared/ui/headers';
import { List } from '../../../shared/ui/List';
import { Screen } from '../../../shared/ui/Screen';
import { Text } from '../../../shared/ui/Text';
import { useOpenTasting } from '../useOpenTasting';
import { TimelineRow } from './TimelineRow';
import { timelineRows, type TimelineHeading } from './timelineRows';

function Heading({ heading, day }: TimelineHeading): ReactElement {
  return heading === 'year' ? (
    <Text variant="headline" ink="primary" role="heading" aria-level={2} style={styles.year}>
      {formatDay(day, 'YYYY')}
    </Text>
  ) : (
    <Text variant="section" ink="muted" role="heading" aria-level={3} style={styles.month}>
      {formatDay(day, 'MMMM YYYY')}
    </Text>
  );
}

const typeOf = (row: TimelineHeading | Tasting): string =>
  'heading' in row ? row.heading : 'tasting';

function Timeline({ tastings }: { tastings: ByItem<Tasting> }): ReactElement {
  const open = useOpenTasting();
  const rows = useMemo(() => timelineRows(tastings), [tastings]);
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="notebook-outline"
        title="No tastings yet"
        message="Open an item and add a tasting to start your journal."
      />
    );
  }
  return (
    <List
      data={rows}
      keyExtractor={idOf}
      getItemType={typeOf}
      renderItem={({ item: row }) =>
        'heading' in row ? <Heading {...row} /> : <TimelineRow tasting={row} onOpen={open} />
      }
    />
  );
}

export function TimelineScreen(): ReactElement {
  const tastings = useSelectInView(state => state.historyLoaded && state.tastings);
  return (
    <Screen aboveTabs>
      <TabTitle title="Timeline" />
      {tastings ? <Timeline tastings={tastings} /> : <Loading />}
    </Screen>
  );
}

const styles = StyleSheet.create({ year: { paddingTop: 8 }, month: { paddingVertical: 8 } });
