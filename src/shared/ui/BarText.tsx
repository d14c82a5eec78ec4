import type { ReactElement, ReactNode } from 'react';
import { oncePer } from '../collections';
import { ThemeContext, useTheme, withTextUpTo, type Theme } from '../theme/theme';

/** Bars do not scroll. With larger text, they would leave a list or a form no room. */
const LARGEST = 1.3;

const capped = oncePer((theme: Theme) => withTextUpTo(theme, LARGEST));

/** Limits how far the text in a header or footer grows with the system's text size. */
export function BarText({ children }: { children: ReactNode }): ReactElement {
  return <ThemeContext value={capped(useTheme())}>{children}</ThemeContext>;
}
