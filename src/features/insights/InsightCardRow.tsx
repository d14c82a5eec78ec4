import type { ReactElement } from 'react';
import { View } from 'react-native';
import { dotted, formatCount } from '../../shared/domain/text/format';
import { useStack } from '../../shared/navigation';
import { makeStyles, TOUCH } from '../../shared/theme/theme';
import { Divider } from '../../shared/ui/Card';
import { CardSlice } from '../../shared/ui/CardSlice';
import { spoken } from '../../shared/ui/spoken';
import { Text } from '../../shared/ui/Text';
import { TextButton } from '../../shared/ui/TextButton';
import { Touch } from '../../shared/ui/Touch';
import type { InsightRow } from './insightRows';
import type { Match } from './insights';
import { percentOf } from './yearComparison';

function MatchedItem({ item, count, total }: Match): ReactElement {
  const styles = useStyles();
  const navigation = useStack();
  const stock = item.stage === 'Finished' ? item.stage : `${item.quantity} on hand`;
  const score = `${percentOf(count, total)}% match`;
  return (
    <Touch
      aria-label={spoken(item.name, item.brand, item.productionYear, stock, score)}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      style={styles.match}
    >
      <View style={styles.item}>
        <Text variant="strong" numberOfLines={2}>
          {item.name}
        </Text>
        <Text variant="detail" ink="muted" numberOfLines={2}>
          {dotted(item.brand, item.productionYear, stock)}
        </Text>
      </View>
      <Text variant="detailStrong" ink="primary" style={styles.score}>
        {score}
      </Text>
    </Touch>
  );
}

interface Props {
  row: InsightRow;
  onToggle: (cardId: string) => void;
}

export function InsightCardRow({ row, onToggle }: Props): ReactElement {
  const styles = useStyles();
  if (row.kind === 'bottom') return <CardSlice last />;
  if (row.kind === 'top') {
    return (
      <CardSlice first style={styles.top}>
        <Text variant="name" role="heading" aria-level={2}>
          {row.title}
        </Text>
        <Text variant="detail" ink="muted">
          {row.note}
        </Text>
        {row.subtitle !== undefined && <Text variant="detailStrong">{row.subtitle}</Text>}
      </CardSlice>
    );
  }
  const more =
    row.kind === 'more' && (row.expanded ? 'Show fewer' : `Show all ${formatCount(row.count)}`);
  return (
    <CardSlice>
      <Divider />
      {row.kind === 'match' && <MatchedItem {...row.match} />}
      {more && (
        <TextButton
          label={more}
          aria-label={`${more} in ${row.title}`}
          aria-expanded={row.expanded}
          onPress={() => onToggle(row.cardId)}
        />
      )}
    </CardSlice>
  );
}

const useStyles = makeStyles(({ crowded }) => ({
  top: { paddingTop: 16, paddingBottom: 4 },
  match: {
    minHeight: TOUCH,
    flexDirection: crowded ? 'column' : 'row',
    alignItems: crowded ? 'stretch' : 'center',
    columnGap: 12,
    paddingVertical: 8,
  },
  item: { flex: crowded ? undefined : 1 },
  score: { flexShrink: 0 },
}));
