import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { useTheme } from '../theme/theme';

/** The look of a switch. The row around it takes the touch. */
export function Toggle({ on }: { on: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Switch
      value={on}
      trackColor={{ false: colors.divider, true: colors.primary }}
      thumbColor={on ? colors.onPrimary : colors.outline}
    />
  );
}
