import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ageAt, formatDay } from '../../shared/domain/days';
import type { Tasting } from '../../shared/domain/records/entries';
import { strengthLabel } from '../../shared/domain/records/labels';
import { TagBadges } from '../../shared/ui/Badge';
import { Card } from '../../shared/ui/Card';
import { Row } from '../../shared/ui/Row';
import { spoken } from '../../shared/ui/spoken';
import { Stars, starsLabel } from '../../shared/ui/Stars';
import { Text } from '../../shared/ui/Text';
import type { OpenTasting } from './useOpenTasting';

interface Props {
  tasting: Tasting;
  productionYear: number | null;
  onOpen: OpenTasting;
}

export const TastingCard = memo(({ tasting, productionYear, onOpen }: Props): ReactElement => {
  const { id, itemId, rating, flavorTags, notes } = tasting;
  const day = formatDay(tasting.tastedOn);
  const age = ageAt(tasting.tastedOn, productionYear);
  const strength = tasting.strength && strengthLabel(tasting.strength);
  return (
    <Card
      label={spoken(day, age, rating && starsLabel(rating), strength, ...flavorTags, notes)}
      onPress={() => onOpen({ itemId, tastingId: id })}
    >
      <Row wrap spread>
        <Row wrap baseline>
          <Text variant="strong">{day}</Text>
          {age !== null && (
            <Text variant="detail" ink="muted">
              {age}
            </Text>
          )}
        </Row>
        <Stars rating={rating} />
      </Row>
      <TagBadges tags={flavorTags}>
        {strength !== null && (
          <Text variant="detail" ink="muted" style={flavorTags.length > 0 && styles.afterTags}>
            {strength}
          </Text>
        )}
      </TagBadges>
      {notes !== null && <Text>{notes}</Text>}
    </Card>
  );
});

const styles = StyleSheet.create({ afterTags: { marginLeft: 4 } });
