import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import { EDGE, makeStyles, RADIUS } from '../theme/theme';
import { Touch } from './Touch';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Makes the whole card one button, which a screen reader calls `label`. */
  onPress?: () => void;
  label?: string;
}

export function Card({ children, style, onPress, label }: Props): ReactElement {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touch aria-label={label} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touch>
  );
}

export function Divider(): ReactElement {
  return <PaperDivider bold />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: 8,
    marginBottom: 12,
    paddingHorizontal: EDGE,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
