import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_RATING } from '../domain/records/limits';
import { countOf } from '../domain/text/format';
import { TOUCH, useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touch } from './Touch';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export const starsLabel = (rating: number): string => countOf(rating, 'star');

const star = (lit: boolean): IconName => (lit ? 'star' : 'star-outline');

export const Stars = memo(({ rating }: { rating: number | null }): ReactElement | null => {
  const { colors, textScale } = useTheme();
  if (rating === null) return null;
  return (
    <View accessible role="img" aria-label={starsLabel(rating)}>
      <Icon
        name={RATINGS.map(each => star(each <= rating))}
        size={16 * textScale}
        color={colors.stars}
      />
    </View>
  );
});

interface PickerProps {
  value: number | null;
  onChange: (rating: number | null) => void;
}

/** Tapping the chosen star again clears the rating. */
export function StarPicker({ value, onChange }: PickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap={0} role="radiogroup" aria-label="Rating">
      {RATINGS.map(rating => (
        <Touch
          key={rating}
          role="radio"
          aria-label={starsLabel(rating)}
          aria-checked={rating === value}
          onPress={() => onChange(rating === value ? null : rating)}
          style={styles.star}
        >
          <Icon name={star(rating <= (value ?? 0))} size={36} color={colors.stars} />
        </Touch>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
