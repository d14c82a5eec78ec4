import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { EDGE, makeStyles, RADIUS, TOUCH, useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

const MARK = 14;
const MARK_GAP = 2;

interface Props extends Pick<TouchProps, 'role' | 'style'> {
  label: string;
  onPress: () => void;
  /** Left out for a chip that acts instead of being chosen. */
  selected?: boolean;
  /** For a chip whose width is set by a grid. */
  snug?: boolean;
}

/** Keeps room for its mark, so that choosing one never moves its neighbors. */
export function Chip({ label, selected, snug, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const { colors, textScale } = useTheme();
  return (
    <Touch
      aria-label={label}
      aria-checked={props.role && selected}
      {...props}
      style={[styles.target, style]}
    >
      {selected ? (
        <View style={[styles.chip, styles.selected, snug && styles.snugSelected]}>
          <Icon name="check" size={MARK * textScale} color={colors.onPrimary} />
          <Text variant="detail" ink="onPrimary" numberOfLines={1}>
            {label}
          </Text>
        </View>
      ) : (
        // One view instead of two: a form opens with twenty.
        <Text
          variant="detail"
          ink={selected === undefined ? 'primary' : 'text'}
          numberOfLines={1}
          style={[styles.chip, styles.resting, snug && styles.snugResting]}
        >
          {label}
        </Text>
      )}
    </Touch>
  );
}

interface StripProps {
  label: string;
  role: 'radiogroup' | 'group';
  children: ReactNode;
}

/** One line of chips that runs to the screen's edges and scrolls sideways. */
export function ChipStrip({ label, role, children }: StripProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const roomForMark = (textScale: number): number => (MARK * textScale + MARK_GAP) / 2;

const useStyles = makeStyles(({ colors, textScale }) => ({
  target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', paddingVertical: 4 },
  chip: {
    // It is 36 high, until its text needs more.
    paddingVertical: Math.max(4, 17 - 9 * textScale),
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  resting: {
    paddingHorizontal: 8 + roomForMark(textScale),
    overflow: 'hidden',
    textAlign: 'center',
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  snugResting: { paddingHorizontal: 4 + roomForMark(textScale) },
  selected: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: MARK_GAP,
    paddingHorizontal: 8,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  snugSelected: { paddingHorizontal: 4 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -EDGE },
  chips: { gap: 6, paddingHorizontal: EDGE },
}));
