import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_RATING } from '../../shared/domain/limits';
import { countOf } from '../../shared/domain/words';
import { TOUCH, useTheme } from '../../shared/theme/theme';
import { Icon } from '../../shared/ui/Icon';
import { Row } from '../../shared/ui/Row';
import { Touch } from '../../shared/ui/Touch';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export const starsLabel = (rating: number): string => countOf(rating, 'star');

function Star({ lit, size }: { lit: boolean; size: number }): ReactElement {
  return <Icon name={lit ? 'star' : 'star-outline'} size={size} color={useTheme().colors.stars} />;
}

export function Stars({ rating }: { rating: number | null }): ReactElement | null {
  const { textScale } = useTheme();
  if (rating === null) return null;
  return (
    <Row gap={0} accessible role="img" aria-label={starsLabel(rating)}>
      {RATINGS.map(each => (
        <Star key={each} lit={each <= rating} size={16 * textScale} />
      ))}
    </Row>
  );
}

interface PickerProps {
  value: number | null;
  onChange: (rating: number | null) => void;
}

/** Tapping the chosen star again clears the rating. */
export function StarPicker({ value, onChange }: PickerProps): ReactElement {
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
          <Star lit={rating <= (value ?? 0)} size={36} />
        </Touch>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
