import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { InViewContext } from '../../shared/ui/inView';
import { useShieldOnChange } from '../../shared/ui/taps/tapGuard';
import { COVERING } from './covering';

function Scene({ children }: { children: ReactNode }): ReactElement {
  const inView = useIsFocused();
  const [store] = useState(() => createStore(() => inView));
  useLayoutEffect(() => store.setState(inView), [store, inView]);
  useShieldOnChange(inView);
  return (
    <View style={[styles.scene, !inView && styles.covered]}>
      <InViewContext value={store}>{children}</InViewContext>
    </View>
  );
}

/** A navigator's `screenLayout`. It tells each screen whether it is in view, and guards it from stray taps. */
export function inScene({ children }: { children: ReactNode }): ReactElement {
  return <Scene>{children}</Scene>;
}

const styles = StyleSheet.create({ scene: { flex: 1 }, covered: COVERING.covered });
