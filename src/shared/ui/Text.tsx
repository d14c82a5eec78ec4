import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme';
import type { TextVariant } from '../theme/type';

export type Ink = 'text' | 'muted' | 'primary' | 'onPrimary' | 'error' | 'warning';

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  ref?: Ref<NativeText>;
}

export function Text({ variant = 'body', ink = 'text', style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={useTheme().largestText}
      {...props}
      style={[styles.base, styles[variant], styles[ink], style]}
    />
  );
}

const useStyles = makeStyles(({ colors, type }) => ({
  ...type,
  // In a row, text wraps instead of pushing its neighbors out.
  base: { flexShrink: 1, minWidth: 0 },
  text: { color: colors.text },
  muted: { color: colors.muted },
  primary: { color: colors.primary },
  onPrimary: { color: colors.onPrimary },
  error: { color: colors.error },
  warning: { color: colors.tones.warning.ink },
}));
