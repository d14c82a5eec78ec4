import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatHumidity } from '../../../shared/domain/humidity/range';
import type { Item } from '../../../shared/domain/records/item';
import { brandAndLine, dotted } from '../../../shared/domain/text/format';
import { makeStyles, useTheme } from '../../../shared/theme/theme';
import { Badge, CHECK_DUE, DueBadge } from '../../../shared/ui/Badge';
import { Card, Divider } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Row';
import { spoken } from '../../../shared/ui/spoken';
import { Text } from '../../../shared/ui/Text';
import { Humidity } from '../Humidity';

/** A long factory moves to its own line and is cut there. The country and year never are. */
function Origin({ item }: { item: Item }): ReactElement | null {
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

interface Props {
  item: Item;
  due: boolean;
  onOpen: (itemId: string) => void;
}

export const ItemCard = memo(({ item, due, onOpen }: Props): ReactElement => {
  const styles = useStyles();
  const maker = brandAndLine(item);
  const label = spoken(
    ...[item.name, item.brand, item.line, item.country, item.productionYear, item.factory],
    item.stage,
    `${item.quantity} on hand`,
    item.humidityPct !== null && `humidity ${formatHumidity(item.humidityPct)}`,
    due && CHECK_DUE,
  );
  return (
    <Card label={label} onPress={() => onOpen(item.id)}>
      <View>
        <View style={styles.top}>
          <Text variant="name" numberOfLines={2} style={styles.name}>
            {item.name}
          </Text>
          <Badge label={item.stage} tone={item.stage} />
        </View>
        {maker !== '' && (
          <Text variant="detail" ink="muted" numberOfLines={1}>
            {maker}
          </Text>
        )}
        <Origin item={item} />
      </View>
      <Divider />
      <Row wrap spread>
        <Row wrap gap={12}>
          <Text variant="detail" ink="muted">
            <Text variant="detailStrong">{item.quantity}</Text> on hand
          </Text>
          {item.humidityPct !== null && <Humidity pct={item.humidityPct} />}
        </Row>
        {due && <DueBadge />}
      </Row>
    </Card>
  );
});

const useStyles = makeStyles(({ crowded }) => ({
  top: {
    flexDirection: crowded ? 'column-reverse' : 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 8,
  },
  name: { maxWidth: '100%' },
  origin: { marginTop: 6 },
}));
