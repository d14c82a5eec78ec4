import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';
import { FONTS } from './type';

/** Every color is given, so that none of Paper's purple can show. */
export function paperTheme({ dark, colors }: Theme): MD3Theme {
  const { primary, onPrimary, primaryContainer, surface, text } = colors;
  return {
    ...(dark ? MD3DarkTheme : MD3LightTheme),
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      primary,
      onPrimary,
      primaryContainer,
      onPrimaryContainer: text,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: text,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: text,
      background: colors.background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: colors.divider,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.divider,
      onSurfaceDisabled: colors.outline,
      inverseSurface: text,
      inverseOnSurface: colors.background,
      inversePrimary: primaryContainer,
      error: colors.error,
      onError: onPrimary,
      errorContainer: colors.tones.warning.fill,
      onErrorContainer: colors.tones.warning.ink,
      outline: colors.outline,
      outlineVariant: colors.divider,
      shadow: colors.scrim,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function navigationTheme({ dark, colors }: Theme): NavigationTheme {
  const regular = { fontFamily: FONTS.regular, fontWeight: 'normal' } as const;
  const strong = { fontFamily: FONTS.strong, fontWeight: 'normal' } as const;
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
    fonts: { regular, medium: regular, bold: strong, heavy: strong },
  };
}
