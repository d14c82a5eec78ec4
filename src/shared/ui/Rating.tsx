import type { ReactElement } from 'react';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A star and a figure, where five stars would take too much room. */
export function Rating({ text }: { text: string }): ReactElement {
  const { colors, textScale } = useTheme();
  return (
    <Row gap={2}>
      <Icon name="star" size={14 * textScale} color={colors.stars} />
      <Text variant="detailStrong">{text}</Text>
    </Row>
  );
}
