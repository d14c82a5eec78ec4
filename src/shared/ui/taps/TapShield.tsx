import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useScreenReader } from '../screenReader';
import { SPOT_SIZE, useTapGuard } from './tapGuard';

/** Text fields take their taps natively, so only a view on top keeps a tap from them. */
function Shield(): ReactElement | null {
  const spot = useStore(useTapGuard().store, state => state.shielded);
  if (!spot) return null;
  const place = { left: spot.x - SPOT_SIZE / 2, top: spot.y - SPOT_SIZE / 2 };
  return <View aria-hidden collapsable={false} style={[styles.shield, place]} />;
}

/** Wraps the whole app, and swallows the taps that the guard calls stray. */
export function TapShield({ children }: { children: ReactNode }): ReactElement {
  const { touched } = useTapGuard();
  // VoiceOver presses a control by faking a touch on it, which must never be held up.
  const screenReader = useScreenReader();
  return (
    <View
      style={styles.app}
      // Claiming the touch also stops a second tap that landed before the shield was drawn.
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) =>
        !screenReader && touched({ x: pageX, y: pageY })
      }
    >
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  shield: { position: 'absolute', width: SPOT_SIZE, height: SPOT_SIZE },
});
