import {
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { useSelect, useSelectInView } from '../../../services/journal/context';
import { idOf, type ById } from '../../../shared/collections';
import { formatDay } from '../../../shared/domain/days';
import type { Tasting } from '../../../shared/domain/records/entries';
import type { Item } from '../../../shared/domain/records/item';
import { allEntries } from '../../../shared/domain/records/records';
import { countOf, partOf } from '../../../shared/domain/text/format';
import { searchWords, type SearchWord } from '../../../shared/domain/text/search';
import { reported } from '../../../shared/errors';
import { useStack } from '../../../shared/navigation';
import { EDGE } from '../../../shared/theme/theme';
import { AddButton } from '../../../shared/ui/AddButton';
import { useDrawnOnce } from '../../../shared/ui/AfterFirstDraw';
import { Button } from '../../../shared/ui/Button';
import { EmptyState, Loading } from '../../../shared/ui/EmptyState';
import { TabTitle } from '../../../shared/ui/headers';
import { List, useListRef } from '../../../shared/ui/List';
import { Row } from '../../../shared/ui/Row';
import { Screen } from '../../../shared/ui/Screen';
import { SearchBox } from '../../../shared/ui/SearchBox';
import { ListLabel } from '../../../shared/ui/SectionLabel';
import { useOpenTasting } from '../useOpenTasting';
import { prepareSearch, searchTastings } from './tastingSearch';
import { TimelineRow } from './TimelineRow';
import { newestFew, newestFirst, timelineRows, type TimelineEntry } from './timelineRows';

/** Lets the list appear before its notes are prepared. */
const TIME_TO_DRAW = 100;
/** More tastings than a screen holds. The list opens with these, and sorts the rest after. */
const FIRST_DRAWN = 16;

const typeOf = (row: TimelineEntry): string => ('day' in row ? 'month' : 'tasting');

/** Answers whether the notes are ready to be searched. Later changes are folded as they come. */
function useSearchReady(tastings: readonly Tasting[], items: ById<Item>): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      prepareSearch(tastings, items).then(() => setReady(true), reported('preparing the search'));
    }, TIME_TO_DRAW);
    return () => clearTimeout(timer);
  }, [tastings, items]);
  return ready;
}

interface ListProps {
  tastings: readonly Tasting[];
  items: ById<Item>;
  words: readonly SearchWord[];
  /** When it changes, the list starts again from the top. */
  narrowing: string;
}

function TastingList({ tastings, items, words, narrowing }: ListProps): ReactElement {
  const open = useOpenTasting();
  const { rows, headings } = useMemo(() => timelineRows(tastings), [tastings]);
  const renderItem = useCallback(
    ({ item: row, target }: { item: TimelineEntry; target: string }) => {
      if ('day' in row) {
        return (
          <ListLabel pinned={target === 'StickyHeader'}>
            {formatDay(row.day, 'MMMM YYYY')}
          </ListLabel>
        );
      }
      const item = items.get(row.itemId);
      return item ? <TimelineRow tasting={row} item={item} words={words} onOpen={open} /> : null;
    },
    [items, words, open],
  );
  return (
    <List
      ref={useListRef<TimelineEntry>(narrowing)}
      underAddButton
      data={rows}
      stickyHeaderIndices={headings}
      keyExtractor={idOf}
      getItemType={typeOf}
      renderItem={renderItem}
    />
  );
}

function Timeline(): ReactElement {
  const navigation = useStack();
  const items = useSelectInView(state => state.items);
  const tastings = useSelectInView(state => state.tastings);
  const [query, setQuery] = useState('');
  const [timesAdded, setTimesAdded] = useState(0);
  const drawn = useDrawnOnce();
  const all = useMemo(
    () => (drawn ? newestFirst(tastings) : newestFew(tastings, FIRST_DRAWN)),
    [drawn, tastings],
  );
  const words = useMemo(() => searchWords(query), [query]);
  const ready = useSearchReady(all, items) || words.length === 0;
  const found = useMemo(
    () => (ready ? searchTastings(all, items, words) : all),
    [ready, all, items, words],
  );

  const addTasting = useCallback(() => {
    // So that the new tasting is in sight when the form comes back. The next screen need not wait.
    startTransition(() => {
      setQuery('');
      setTimesAdded(times => times + 1);
    });
    navigation.navigate('ChooseCigar');
  }, [navigation]);

  const count = drawn
    ? partOf(found.length, all.length, 'tasting')
    : countOf(allEntries(tastings).length, 'tasting');

  if (all.length === 0) {
    return (
      <>
        <TabTitle title="Timeline" />
        <EmptyState
          icon="notebook-outline"
          title="No tastings yet"
          message="Add a tasting to start your journal."
        >
          <Button label="Add tasting" icon="plus" onPress={addTasting} />
        </EmptyState>
      </>
    );
  }
  return (
    <>
      <TabTitle title="Timeline" subtitle={count} />
      <Row style={styles.search}>
        <SearchBox query={query} onChange={setQuery} />
      </Row>
      {!ready && <Loading />}
      {ready && found.length > 0 && (
        <TastingList
          tastings={found}
          items={items}
          words={words}
          narrowing={`${timesAdded} ${query}`}
        />
      )}
      {found.length === 0 && (
        <EmptyState icon="magnify" title="No match" message="No tasting has all of these words." />
      )}
      <AddButton label="Add tasting" onPress={addTasting} />
    </>
  );
}

export function TimelineScreen(): ReactElement {
  const loaded = useSelect(state => state.historyLoaded);
  // A search does not outlive the records that it was made in.
  const generation = useSelectInView(state => state.generation);
  return (
    <Screen aboveTabs>
      {loaded ? (
        <Timeline key={generation} />
      ) : (
        <>
          <TabTitle title="Timeline" />
          <Loading />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: EDGE, paddingBottom: 8 } });
