import type { ReactElement } from 'react';
import { formatHumidity, humidityWarning } from '../domain/humidity/range';
import { useTheme } from '../theme/theme';
import type { TextVariant } from '../theme/type';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A reading, as a warning badge when it is outside the usual range. */
export function Humidity({
  pct,
  variant = 'detailStrong',
}: {
  pct: number;
  variant?: TextVariant;
}): ReactElement {
  const { colors, textScale } = useTheme();
  const label = formatHumidity(pct);
  if (humidityWarning(pct)) return <Badge label={label} tone="warning" icon="alert-outline" />;
  return (
    <Row gap={2}>
      <Icon name="water-outline" size={16 * textScale} color={colors.muted} />
      <Text variant={variant}>{label}</Text>
    </Row>
  );
}
