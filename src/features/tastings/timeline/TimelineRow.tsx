import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSelect } from '../../../services/journal/context';
import { formatDay } from '../../../shared/domain/days';
import type { Tasting } from '../../../shared/domain/records/entries';
import { makeStyles } from '../../../shared/theme/theme';
import { TagBadges } from '../../../shared/ui/Badge';
import { Card } from '../../../shared/ui/Card';
import { Row } from '../../../shared/ui/Row';
import { spoken } from '../../../shared/ui/spoken';
import { Text } from '../../../shared/ui/Text';
import { Stars, starsLabel } from '../Stars';
import type { OpenTasting } from '../useOpenTasting';

interface Props {
  tasting: Tasting;
  onOpen: OpenTasting;
}

export const TimelineRow = memo(({ tasting, onOpen }: Props): ReactElement => {
  const styles = useStyles();
  const { id, itemId, tastedOn, rating, flavorTags } = tasting;
  const name = useSelect(state => state.items.get(itemId)?.name ?? null);
  return (
    <Card
      label={spoken(name, formatDay(tastedOn), rating && starsLabel(rating), ...flavorTags)}
      onPress={() => onOpen({ itemId, tastingId: id })}
      style={styles.card}
    >
      <View style={styles.day}>
        <Text variant="name">{formatDay(tastedOn, 'D')}</Text>
        <Text variant="small" ink="muted">
          {formatDay(tastedOn, 'ddd')}
        </Text>
      </View>
      <View style={styles.tasting}>
        <Row wrap spread>
          <Text variant="name" numberOfLines={2}>
            {name}
          </Text>
          <Stars rating={rating} />
        </Row>
        <TagBadges tags={flavorTags} />
      </View>
    </Card>
  );
});

const useStyles = makeStyles(({ textScale }) => ({
  card: { flexDirection: 'row', gap: 12, marginBottom: 8, paddingLeft: 12 },
  day: { width: 30 * textScale, alignItems: 'center' },
  tasting: { flex: 1, gap: 6 },
}));
