import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatDay } from '../domain/days';
import { formatHumidity } from '../domain/humidity/range';
import type { NewItem } from '../domain/items/itemChanges';
import type { ItemFields } from '../domain/records/item';
import { brandAndLine } from '../domain/records/labels';
import { dotted, formatAverage } from '../domain/text/format';
import { makeStyles, useTheme } from '../theme/theme';
import { Badge, CHECK_DUE, DueBadge } from './Badge';
import { Card } from './Card';
import { Humidity } from './Humidity';
import { Icon } from './Icon';
import { Rating } from './Rating';
import { Row } from './Row';
import { spoken } from './spoken';
import { Text } from './Text';

/** A long factory moves to its own line and is cut there. The country and year never are. */
function Origin({ item }: { item: ItemFields }): ReactElement | null {
  const styles = useStyles();
  const { colors, textScale } = useTheme();
  const place = dotted(item.country, item.productionYear);
  if (place === '' && item.factory === null) return null;
  return (
    <Row wrap gap={12} style={styles.origin}>
      {place !== '' && (
        <Row gap={4}>
          <Icon name="map-marker-outline" size={16 * textScale} color={colors.primary} />
          <Text variant="detailStrong">{place}</Text>
        </Row>
      )}
      {item.factory !== null && (
        <Row gap={4}>
          <Icon name="factory" size={16 * textScale} color={colors.muted} />
          <Text variant="detail" numberOfLines={1}>
            {item.factory}
          </Text>
        </Row>
      )}
    </Row>
  );
}

/** Keeps its width while there is no age to show. */
function ReadingAge({ age, short }: { age: string | null; short: boolean }): ReactElement {
  const styles = useStyles();
  const words = short ? age?.replace(/months/, 'mo').replace(/years/, 'yr') : age;
  return (
    <Text
      variant="detail"
      ink="muted"
      numberOfLines={1}
      style={[styles.age, short && styles.shortAge]}
    >
      {words && `· ${words}`}
    </Text>
  );
}

interface Props {
  item: NewItem;
  due?: boolean;
  /** These two come with history, after the card is drawn, so their room is kept for them. */
  rating?: number | null;
  readingAge?: string | null;
  showPurchase: boolean;
  /** Lines for the end of the card. */
  more?: string;
  onOpen?: (itemId: string) => void;
}

export const ItemCard = memo(
  ({
    item,
    due = false,
    rating = null,
    readingAge = null,
    showPurchase,
    more,
    onOpen,
  }: Props): ReactElement => {
    const styles = useStyles();
    const { narrow, crowded } = useTheme();
    const maker = dotted(brandAndLine(item), item.vitola);
    const bought = showPurchase && item.purchaseDate !== null && formatDay(item.purchaseDate);
    const stars = rating !== null && <Rating text={formatAverage(rating)} />;
    const tight = narrow || due || !!bought || maker === '';
    const label = spoken(
      ...[
        item.name,
        item.brand,
        item.line,
        item.vitola,
        item.country,
        item.productionYear,
        item.factory,
      ],
      item.stage,
      `${item.quantity} on hand`,
      item.location && `in ${item.location}`,
      rating !== null && `rated ${formatAverage(rating)}`,
      bought && `bought ${bought}`,
      readingAge && `last reading ${readingAge}`,
      item.humidityPct !== null && `humidity ${formatHumidity(item.humidityPct)}`,
      due && CHECK_DUE,
    );
    return (
      <Card label={label} onPress={onOpen && (() => onOpen(item.id))}>
        <View>
          <View style={styles.top}>
            <Text variant="name" numberOfLines={2} style={styles.name}>
              {item.name}
            </Text>
            <Badge label={item.stage} tone={item.stage} />
          </View>
          {maker !== '' && (
            <Row spread>
              <Text variant="detail" ink="muted" numberOfLines={1}>
                {maker}
              </Text>
              {stars}
            </Row>
          )}
          <Origin item={item} />
        </View>
        <Row wrap gap={2} style={styles.foot}>
          <Row gap={6} wrap={crowded} style={styles.storage}>
            <Text variant="detail" ink="muted" numberOfLines={1}>
              <Text variant="detailStrong">{item.quantity}</Text>
              {item.location ? ` in ${item.location}` : ' on hand'}
            </Text>
            {item.humidityPct !== null && (
              <>
                <Humidity pct={item.humidityPct} />
                <ReadingAge age={readingAge} short={tight} />
              </>
            )}
            {maker === '' && <View style={styles.rating}>{stars}</View>}
          </Row>
          {bought && (
            <Text variant="detail" ink="muted">
              {bought}
            </Text>
          )}
          {due && <DueBadge />}
        </Row>
        {!!more && (
          <Text variant="detail" ink="muted" numberOfLines={8}>
            {more}
          </Text>
        )}
      </Card>
    );
  },
);

const useStyles = makeStyles(({ colors, crowded, textScale }) => ({
  top: {
    flexDirection: crowded ? 'column-reverse' : 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 8,
  },
  name: { maxWidth: '100%' },
  origin: { marginTop: 6 },
  foot: { paddingTop: 8, borderTopWidth: 1, borderColor: colors.divider },
  storage: { flexGrow: 1 },
  age: { flexShrink: 0, width: 104 * textScale, marginLeft: -2 },
  shortAge: { width: 76 * textScale },
  rating: { width: 38 * textScale, marginLeft: 'auto', alignItems: 'flex-end' },
}));
