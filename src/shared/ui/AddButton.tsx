import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { EDGE, useTheme } from '../theme/theme';
import { usePress } from './taps/usePress';

/** The + in a tab's corner. Keep `onPress` stable: Paper's button is costly to draw. */
export const AddButton = memo(
  ({ label, onPress }: { label: string; onPress: () => unknown }): ReactElement => {
    const { colors } = useTheme();
    return (
      <FAB
        icon="plus"
        mode="flat"
        accessibilityLabel={label}
        color={colors.onPrimary}
        onPress={usePress(onPress)}
        style={[styles.add, { backgroundColor: colors.primary }]}
      />
    );
  },
);

const styles = StyleSheet.create({ add: { position: 'absolute', right: EDGE, bottom: EDGE } });
