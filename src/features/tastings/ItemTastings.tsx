import { memo, useCallback, useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSelect, useTastings } from '../../services/journal/context';
import { idOf } from '../../shared/collections';
import type { Tasting } from '../../shared/domain/records/entries';
import { countTags, rankTags } from '../../shared/domain/records/flavors';
import { NO_RECORDS } from '../../shared/domain/records/records';
import { averageRating } from '../../shared/domain/tastings/ratings';
import { dotted, formatAverage, formatCount } from '../../shared/domain/text/format';
import { useStack } from '../../shared/navigation';
import { makeStyles } from '../../shared/theme/theme';
import { Loading } from '../../shared/ui/EmptyState';
import { List } from '../../shared/ui/List';
import { Row } from '../../shared/ui/Row';
import { Text } from '../../shared/ui/Text';
import { TextButton } from '../../shared/ui/TextButton';
import { ItemDrafts } from './ItemDrafts';
import { TastingCard } from './TastingCard';
import { useOpenTasting } from './useOpenTasting';

const USUAL_TAGS = 4;

interface SummaryProps {
  itemId: string;
  tastings: readonly Tasting[];
}

function Summary({ itemId, tastings }: SummaryProps): ReactElement {
  const navigation = useStack();
  const styles = useStyles();
  const average = averageRating(tastings);
  const usual = rankTags(countTags(tastings)).slice(0, USUAL_TAGS);
  return (
    <View style={styles.summary}>
      <Row wrap spread>
        <Row wrap baseline style={styles.heading}>
          <Text variant="name" role="heading" aria-level={2}>
            Tastings
          </Text>
          {tastings.length > 0 && (
            <Text variant="detail" ink="muted">
              {dotted(formatCount(tastings.length), average && `average ${formatAverage(average)}`)}
            </Text>
          )}
        </Row>
        <TextButton
          label="Compare years"
          onPress={() => navigation.navigate('YearComparison', { itemId })}
        />
      </Row>
      {tastings.length === 0 && (
        <Text ink="muted">None yet. Add one when you light the first.</Text>
      )}
      {usual.length > 0 && (
        <Text variant="detail" ink="muted">
          Most often: {usual.join(', ')}
        </Text>
      )}
    </View>
  );
}

interface Props {
  itemId: string;
  header: ReactElement;
  onScroll: (top: number) => void;
}

/** An item's journal, newest first. */
export const ItemTastings = memo(({ itemId, header, onScroll }: Props): ReactElement => {
  const open = useOpenTasting();
  const tastings = useTastings(itemId);
  // The cards start low on the screen, so it opens, and a form returns to it, without waiting for them.
  const cards = useDeferredValue(tastings, NO_RECORDS.tastings);
  const loaded = useSelect(state => state.historyLoaded);
  const year = useSelect(state => state.items.get(itemId)?.productionYear ?? null);
  const top = useMemo(
    () => (
      <>
        {header}
        {loaded ? <Summary itemId={itemId} tastings={tastings} /> : <Loading />}
        <ItemDrafts itemId={itemId} />
      </>
    ),
    [header, loaded, itemId, tastings],
  );
  const renderItem = useCallback(
    ({ item }: { item: Tasting }) => (
      <TastingCard tasting={item} productionYear={year} onOpen={open} />
    ),
    [year, open],
  );
  return (
    <List
      data={cards}
      keyExtractor={idOf}
      renderItem={renderItem}
      ListHeaderComponent={top}
      onScroll={event => onScroll(event.nativeEvent.contentOffset.y)}
    />
  );
});

const useStyles = makeStyles(({ textScale }) => ({
  summary: { marginBottom: 12 },
  heading: { flexGrow: 1, flexBasis: 120 * textScale },
}));
