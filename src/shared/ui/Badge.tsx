import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fromKeys, keysOf } from '../collections';
import type { FlavorTag } from '../domain/records/flavors';
import type { Palette } from '../theme/colors';
import { makeStyles, RADIUS, useTheme } from '../theme/theme';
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
  const toned = useTones()[tone];
  // One view instead of two: a list draws several badges for each row.
  if (!icon)
    return (
      <Text variant="smallStrong" style={[styles.pill, toned]}>
        {label}
      </Text>
    );
  const { fill, ink } = colors.tones[tone];
  return (
    <Row gap={4} style={[styles.pill, { backgroundColor: fill }]}>
      <Icon name={icon} size={14 * textScale} color={ink} />
      <Text variant="smallStrong" style={toned}>
        {label}
      </Text>
    </Row>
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

const useTones = makeStyles(({ colors: { tones } }) =>
  fromKeys(keysOf(tones), tone => ({ color: tones[tone].ink, backgroundColor: tones[tone].fill })),
);

const styles = StyleSheet.create({
  pill: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});
