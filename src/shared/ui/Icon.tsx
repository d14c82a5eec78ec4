import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { oncePerValue } from '../collections';
import iconSet, { GLYPHS } from './iconSet';

export type IconName = keyof typeof GLYPHS;

interface Props {
  /** A list of names is drawn side by side, in one view. */
  name: IconName | IconName[];
  size: number;
  color?: string;
}

const styleFor = oncePerValue((fontSize: number) =>
  oncePerValue(
    (color: string | undefined) =>
      StyleSheet.create({ icon: { fontFamily: iconSet.getFontFamily(), fontSize, color } }).icon,
  ),
);

/** Decoration only: a screen reader would read the glyph as a stray letter. */
export const Icon = memo(({ name, size, color }: Props): ReactElement => (
  <Text aria-hidden allowFontScaling={false} selectable={false} style={styleFor(size)(color)}>
    {String.fromCodePoint(...[name].flat().map(each => GLYPHS[each]))}
  </Text>
));
