import type { ReactElement } from 'react';
import { makeStyles, TOUCH, useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';

interface Props extends Pick<TouchProps, 'onPress' | 'repeats'> {
  label: string;
  icon: IconName;
  look?: 'plain' | 'ringed' | 'faint';
}

export function IconButton({ label, icon, look = 'plain', ...props }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const faint = look === 'faint';
  return (
    <Touch aria-label={label} {...props} style={[styles.button, look === 'ringed' && styles.ring]}>
      <Icon name={icon} size={faint ? 18 : 24} color={faint ? colors.muted : colors.text} />
    </Touch>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderWidth: 1, borderColor: colors.divider },
}));
