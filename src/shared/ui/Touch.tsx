import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Dims while pressed. Far lighter than Paper's ripple, which matters in long lists. */
export function Touch({ style, ...props }: TouchProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
