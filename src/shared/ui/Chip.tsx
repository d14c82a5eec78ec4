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
  const restingInk = selected === undefined ? 'primary' : 'text';
  const paddingHorizontal = (snug ? 4 : 8) + (selected ? 0 : (MARK * textScale + MARK_GAP) / 2);
  return (
    <Touch
      aria-label={label}
      aria-checked={props.role && selected}
      {...props}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, { paddingHorizontal }, selected && styles.selected]}>
        {selected && <Icon name="check" size={MARK * textScale} color={colors.onPrimary} />}
        <Text variant="detail" ink={selected ? 'onPrimary' : restingInk} numberOfLines={1}>
          {label}
        </Text>
      </View>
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

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', paddingVertical: 4 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: MARK_GAP,
    paddingVertical: 4,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -EDGE },
  chips: { gap: 6, paddingHorizontal: EDGE },
}));
