import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  icon: IconName;
  /** A line under the label. */
  note?: string;
  ink?: 'text' | 'error' | 'primary';
  onPress: () => unknown;
}

/** One action in a list of them, as in Settings. */
export function ActionRow({ label, icon, note, ink = 'text', onPress }: Props): ReactElement {
  return (
    <Touch aria-label={label} accessibilityHint={note} onPress={onPress} style={styles.row}>
      <Icon name={icon} size={22} color={useTheme().colors[ink]} />
      <View style={styles.words}>
        <Text ink={ink}>{label}</Text>
        {note !== undefined && (
          <Text variant="detail" ink="muted">
            {note}
          </Text>
        )}
      </View>
    </Touch>
  );
}

export function ActionCard({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6 },
  words: { flex: 1 },
});
