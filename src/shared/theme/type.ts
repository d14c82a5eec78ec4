import type { TextStyle } from 'react-native';

/** By PostScript name. A fontWeight beside one would make Android look for another file. */
export const FONTS = {
  serif: 'Fraunces-SemiBold',
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
};

export type TextVariant =
  | 'title'
  | 'headline'
  | 'name'
  | 'body'
  | 'strong'
  | 'detail'
  | 'detailStrong'
  | 'small'
  | 'smallStrong'
  | 'section';

export function typeScale(scale: number): Record<TextVariant, TextStyle> {
  const font = (fontFamily: string, size: number, line: number): TextStyle => ({
    fontFamily,
    fontSize: size * scale,
    lineHeight: line * scale,
  });
  return {
    title: font(FONTS.serif, 28, 36),
    headline: font(FONTS.serif, 22, 28),
    name: font(FONTS.serif, 18, 24),
    body: font(FONTS.regular, 15, 21),
    strong: font(FONTS.strong, 15, 21),
    detail: font(FONTS.regular, 13, 18),
    detailStrong: font(FONTS.strong, 13, 18),
    small: font(FONTS.regular, 12, 16),
    smallStrong: font(FONTS.strong, 12, 16),
    section: { ...font(FONTS.strong, 12, 16), letterSpacing: 0.7, textTransform: 'uppercase' },
  };
}
