import type { ReactElement } from 'react';
import Glyph from 'react-native-vector-icons/MaterialCommunityIcons';
import type glyphs from 'react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size: number;
  color?: string;
}

/** Decoration only: a screen reader would read the glyph as a stray letter. */
export function Icon({ name, size, color }: Props): ReactElement {
  return <Glyph name={name} size={size} color={color} aria-hidden />;
}
