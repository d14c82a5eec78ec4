import type { ReactElement } from 'react';
import { Button as PaperButton } from 'react-native-paper';
import { EDGE, makeStyles, RADIUS, useTheme, withTextUpTo, type Theme } from '../theme/theme';
import type { IconName } from './Icon';
import { usePress } from './taps/usePress';

const MODES = { main: 'contained', danger: 'contained', other: 'outlined', quiet: 'text' } as const;
/** The screen width that the longest label needs at the usual text size. */
const WIDTH_FOR_LABEL = 236;

/** A label has one line, so it grows no further than fits. */
const forLabel = (theme: Theme): Theme => withTextUpTo(theme, theme.width / WIDTH_FOR_LABEL);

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
  const theme = useTheme();
  return (
    <PaperButton
      mode={MODES[kind]}
      icon={icon}
      disabled={disabled}
      onPress={usePress(onPress)}
      accessibilityLabel={label}
      buttonColor={kind === 'danger' ? theme.colors.error : undefined}
      maxFontSizeMultiplier={forLabel(theme).largestText}
      style={[styles.button, grow && styles.grow]}
      contentStyle={styles.content}
      labelStyle={[styles.label, !icon && styles.alone]}
    >
      {label}
    </PaperButton>
  );
}

const useStyles = makeStyles(theme => ({
  button: { borderRadius: RADIUS.pill },
  grow: { flexGrow: 1 },
  content: { minHeight: 48 },
  label: forLabel(theme).type.strong,
  alone: { marginHorizontal: theme.crowded ? 8 : EDGE },
}));
