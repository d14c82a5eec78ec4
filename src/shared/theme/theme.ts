import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { oncePer } from '../collections';
import { PALETTES, type Palette } from './colors';
import { SYSTEM_SCALES_TEXT } from './textScale';
import { typeScale, type TextVariant } from './type';

/** The margin at the screen's edge. */
export const EDGE = 16;
/** The least height and width of anything that can be tapped. */
export const TOUCH = 44;
export const RADIUS = { card: 16, field: 10, pill: 100 };
/** On a wider window the app stays a column of this width. */
export const COLUMN = 480;

export interface Theme {
  dark: boolean;
  colors: Palette;
  type: Record<TextVariant, TextStyle>;
  textScale: number;
  /** Set where the system may not enlarge text past this. */
  largestText?: number;
  /** The column's width. */
  width: number;
  /** Labels that share a line must be smaller or fewer. */
  narrow: boolean;
  /** Text is so large for the screen that things side by side must stack. */
  crowded: boolean;
}

export function createTheme(dark: boolean, textScale: number, width: number): Theme {
  return {
    dark,
    colors: PALETTES[dark ? 'dark' : 'light'],
    type: typeScale(SYSTEM_SCALES_TEXT ? 1 : textScale),
    textScale,
    width,
    narrow: width / textScale < 360,
    crowded: width / textScale < 310,
  };
}

/** The theme, with its text enlarged no further than `largest`. */
export function withTextUpTo(theme: Theme, largest: number): Theme {
  if (theme.textScale <= largest) return theme;
  return { ...createTheme(theme.dark, largest, theme.width), largestText: largest };
}

export const ThemeContext = createContext(createTheme(false, 1, COLUMN));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** A hook for styles that depend on the theme. They are built once for each theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  define: (theme: Theme) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => T {
  const stylesFor = oncePer((theme: Theme) => StyleSheet.create(define(theme)));
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
