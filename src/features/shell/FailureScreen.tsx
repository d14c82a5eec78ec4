import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { detailsOf } from '../../shared/errors';
import { EmptyState, type Notice } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { useShieldOnChange } from '../../shared/ui/taps/tapGuard';
import { Text } from '../../shared/ui/Text';

interface Props extends Notice {
  error: unknown;
  /** The ways on. */
  children: ReactNode;
}

/** Takes the place of the whole app, so that a fault is never mistaken for an empty humidor. */
export function FailureScreen({ error, children, ...notice }: Props): ReactElement {
  useShieldOnChange();
  const details = error !== null && (
    <View style={styles.details}>
      <SectionLabel>Details</SectionLabel>
      <Text selectable variant="small" ink="muted" style={styles.cause}>
        {detailsOf(error)}
      </Text>
    </View>
  );
  return (
    <Screen>
      <EmptyState {...notice} below={details}>
        {children}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { width: '100%', alignItems: 'center', gap: 4 },
  cause: { maxWidth: '100%', textAlign: 'center' },
});
