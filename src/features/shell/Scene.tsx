import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InViewContext } from '../../shared/ui/inView';
import { COVERING } from './covering';

function Scene({ children }: { children: ReactNode }): ReactElement {
  const inView = useIsFocused();
  return (
    <View style={[styles.scene, !inView && styles.covered]}>
      <InViewContext value={inView}>{children}</InViewContext>
    </View>
  );
}

/** A navigator's `screenLayout`. It tells each screen whether it is in view. */
export function inScene({ children }: { children: ReactNode }): ReactElement {
  return <Scene>{children}</Scene>;
}

const styles = StyleSheet.create({ scene: { flex: 1 }, covered: COVERING.covered });
