import type { ReactElement } from 'react';
import { Button as PaperButton } from 'react-native-paper';
import { EDGE, makeStyles, RADIUS, useTheme } from '../theme/theme';
import type { IconName } from './Icon';
import { usePress } from './taps/usePress';

const MODES = { main: 'contained', danger: 'contained', other: 'outlined', quiet: 'text' } as const;
export type ButtonKind = keyof typeof MODES;

interface Props {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  /** Takes the rest of its row. */
  grow?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  grow,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, largestText } = useTheme();
  return (
    <PaperButton
      mode={MODES[kind]}
      icon={icon}
      disabled={disabled}
      onPress={usePress(onPress)}
      accessibilityLabel={label}
      buttonColor={kind === 'danger' ? colors.error : undefined}
      // The label has one line, and past this it would be cut.
      maxFontSizeMultiplier={largestText ?? 2}
      style={[styles.button, grow && styles.grow]}
      contentStyle={styles.content}
      labelStyle={[styles.label, !icon && styles.alone]}
    >
      {label}
    </PaperButton>
  );
}

const useStyles = makeStyles(({ type, crowded }) => ({
  button: { borderRadius: RADIUS.pill },
  grow: { flexGrow: 1 },
  content: { minHeight: 48 },
  label: type.strong,
  alone: { marginHorizontal: crowded ? 8 : EDGE },
}));
