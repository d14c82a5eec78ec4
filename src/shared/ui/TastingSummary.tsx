import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { TastingFields } from '../domain/records/entries';
import type { ItemFields } from '../domain/records/item';
import { brandAndLine } from '../domain/records/labels';
import { makeStyles } from '../theme/theme';
import { TagBadges } from './Badge';
import { Card } from './Card';
import { Row } from './Row';
import { Stars } from './Stars';
import { Text } from './Text';

interface Props {
  item: ItemFields;
  tasting: TastingFields;
  day: string;
  /** Two, unless given. */
  noteLines?: number;
  label?: string;
  onPress?: () => unknown;
  /** The notes, as they should show. */
  children: ReactNode;
}

/** A tasting among those of other items, so it says which cigar it was. */
export function TastingSummary({
  item,
  tasting,
  day,
  noteLines = 2,
  children,
  ...card
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card {...card} style={styles.card}>
      <View style={styles.top}>
        <Text variant="name" numberOfLines={2} style={styles.name}>
          {item.name}
        </Text>
        <Stars rating={tasting.rating} />
      </View>
      <Row spread style={styles.maker}>
        <Text variant="detail" ink="muted" numberOfLines={1}>
          {brandAndLine(item)}
        </Text>
        <Text variant="detail" ink="muted" style={styles.day}>
          {day}
        </Text>
      </Row>
      <TagBadges tags={tasting.flavorTags} />
      {!!tasting.notes && (
        <Text variant="detail" numberOfLines={noteLines}>
          {children}
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ crowded }) => ({
  card: { gap: 6, marginBottom: 8 },
  top: {
    flexDirection: crowded ? 'column' : 'row',
    alignItems: crowded ? 'flex-start' : 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: { maxWidth: '100%' },
  maker: { marginTop: -4 },
  day: { flexShrink: 0 },
}));
