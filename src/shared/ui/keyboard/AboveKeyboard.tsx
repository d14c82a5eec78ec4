import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useKeyboardTop } from './keyboardTop';

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  /** How much of its bottom the keyboard may cover. */
  overlap?: number;
}

/**
 * Fills the screen and keeps its children above the keyboard. React Native's KeyboardAvoidingView
 * misses a keyboard that is already up when it mounts.
 */
export function AboveKeyboard({ overlap = 0, style, children }: Props): ReactElement {
  const [height, setHeight] = useState(0);
  const paddingBottom = Math.max(0, height - overlap - useKeyboardTop());
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    >
      {children}
    </View>
  );
}
