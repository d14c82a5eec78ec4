import { memo, type ReactElement } from 'react';
import Glyph from 'react-native-vector-icons/MaterialCommunityIcons';
import glyphs from 'react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

export type IconName = keyof typeof glyphs;

interface Props {
  /** Several stand side by side, at the cost of one. */
  name: IconName | IconName[];
  size: number;
  color?: string;
}

/** Decoration only: a screen reader would read the glyph as a stray letter. */
export const Icon = memo(({ name, size, color }: Props): ReactElement => {
  const [first, ...others] = [name].flat();
  return (
    <Glyph name={first} size={size} color={color} aria-hidden>
      {String.fromCodePoint(...others.map(other => glyphs[other]))}
    </Glyph>
  );
});
