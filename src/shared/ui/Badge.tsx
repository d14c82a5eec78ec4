import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlavorTag } from '../domain/records/flavors';
import type { Palette } from '../theme/colors';
import { RADIUS, useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  tone: keyof Palette['tones'];
  icon?: IconName;
}

export const Badge = memo(({ label, tone, icon }: Props): ReactElement => {
  const { colors, textScale } = useTheme();
  const { fill, ink } = colors.tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14 * textScale} color={ink} />}
      <Text variant="smallStrong" style={{ color: ink }}>
        {label}
      </Text>
    </View>
  );
});

export const CHECK_DUE = 'Check due';

export function DueBadge(): ReactElement {
  return <Badge label={CHECK_DUE} tone="warning" icon="bell-outline" />;
}

interface TagsProps {
  tags: readonly FlavorTag[];
  /** Follows the last tag. */
  children?: ReactNode;
}

export function TagBadges({ tags, children }: TagsProps): ReactElement | null {
  if (tags.length === 0 && !children) return null;
  return (
    <Row wrap gap={4}>
      {/* Keyed by place, so that a recycled list row reuses its badges. */}
      {tags.map((tag, index) => (
        <Badge key={index} label={tag} tone="tag" />
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});
