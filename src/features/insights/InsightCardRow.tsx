import type { ReactElement } from 'react';
import { View } from 'react-native';
import { dotted, formatCount } from '../../shared/domain/text/format';
import { useStack } from '../../shared/navigation';
import { EDGE, makeStyles, RADIUS, TOUCH } from '../../shared/theme/theme';
import { Divider } from '../../shared/ui/Card';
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
  if (row.kind === 'bottom') return <View style={[styles.slice, styles.bottom]} />;
  if (row.kind === 'top') {
    return (
      <View style={[styles.slice, styles.top]}>
        <Text variant="name" role="heading" aria-level={2}>
          {row.title}
        </Text>
        <Text variant="detail" ink="muted">
          {row.note}
        </Text>
        {row.subtitle !== undefined && <Text variant="detailStrong">{row.subtitle}</Text>}
      </View>
    );
  }
  const more =
    row.kind === 'more' && (row.expanded ? 'Show fewer' : `Show all ${formatCount(row.count)}`);
  return (
    <View style={styles.slice}>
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
    </View>
  );
}

const useStyles = makeStyles(({ colors, crowded }) => ({
  slice: {
    paddingHorizontal: EDGE,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  top: {
    paddingTop: 16,
    paddingBottom: 4,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  bottom: {
    height: RADIUS.card,
    marginBottom: 12,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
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
