import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH, useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

interface Props extends Pick<TouchProps, 'aria-label' | 'aria-expanded' | 'accessibilityHint'> {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** An action that sits in a line of text, flush with its margin. */
export function TextButton({ label, onPress, icon, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touch aria-label={label} {...props} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={18} color={colors.primary} />}
      <Text variant="strong" ink="primary">
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
