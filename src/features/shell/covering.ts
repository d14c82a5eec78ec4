import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ViewStyle } from 'react-native';

/** How one screen covers another. */
export interface Covering {
  presentation: NativeStackNavigationOptions['presentation'];
  /** For the screen underneath. */
  covered: ViewStyle;
}

export const COVERING: Covering = { presentation: 'card', covered: {} };
