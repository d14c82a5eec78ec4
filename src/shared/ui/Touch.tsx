import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePress } from './taps/usePress';

export interface TouchProps extends PressableProps {
  onPress: () => unknown;
  /** Every tap counts, as on a stepper. Choices and switches are so without asking. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Dims while pressed. Far lighter than Paper's ripple, which matters in long lists. */
export function Touch({
  role = 'button',
  repeats = role !== 'button',
  onPress,
  style,
  ...props
}: TouchProps): ReactElement {
  const pressOnce = usePress(onPress);
  return (
    <Pressable
      {...props}
      role={role}
      onPress={repeats ? () => onPress() : pressOnce}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
