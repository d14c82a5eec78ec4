import { useWindowDimensions } from 'react-native';

/** A phone enlarges text by itself. */
export const SYSTEM_SCALES_TEXT: boolean = true;

/** How much larger than usual the reader wants text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
