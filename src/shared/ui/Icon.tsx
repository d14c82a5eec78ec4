import { memo, type ReactElement } from 'react';
import Glyph, { GLYPHS } from './iconSet';

export type IconName = keyof typeof GLYPHS;

interface Props {
  /** A list of names is drawn side by side, in one view. */
  name: IconName | IconName[];
  size: number;
  color?: string;
}

/** Decoration only: a screen reader would read the glyph as a stray letter. */
export const Icon = memo(({ name, size, color }: Props): ReactElement => {
  const [first, ...others] = [name].flat();
  return (
    <Glyph name={first} size={size} color={color} aria-hidden>
      {String.fromCodePoint(...others.map(other => GLYPHS[other]))}
    </Glyph>
  );
});
