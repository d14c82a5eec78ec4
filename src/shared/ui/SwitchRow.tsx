import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH } from '../theme/theme';
import { Row } from './Row';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touch } from './Touch';

interface Props {
  label: string;
  /** Beside the label if it fits, else under it. */
  note?: string;
  strong?: boolean;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function SwitchRow({ label, note, strong, on, onChange }: Props): ReactElement {
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={on}
      accessibilityHint={note}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <Row wrap baseline style={styles.words}>
        <Text variant={strong ? 'strong' : 'body'}>{label}</Text>
        {note !== undefined && (
          <Text variant="detail" ink="muted">
            {note}
          </Text>
        )}
      </Row>
      <View aria-hidden style={styles.toggle}>
        <Toggle on={on} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1 },
  toggle: { pointerEvents: 'none' },
});
