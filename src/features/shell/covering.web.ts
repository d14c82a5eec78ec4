import type { ViewStyle } from 'react-native';
import type { Covering } from './covering';

// Under an opaque screen the stack sets `display: none`, and a list then forgets its place.
// So screens count as see-through, and the covered one is hidden in a way that keeps its layout.
export const COVERING: Covering = {
  presentation: 'transparentModal',
  covered: { visibility: 'hidden' } as ViewStyle,
};
