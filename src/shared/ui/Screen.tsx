import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EDGE, makeStyles } from '../theme/theme';
import { BarText } from './BarText';
import { ScreenToast } from './feedback/Toast';
import { AboveKeyboard } from './keyboard/AboveKeyboard';

interface Props {
  children: ReactNode;
  /** Stays at the bottom, in reach of a thumb and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  aboveTabs?: boolean;
  isForm?: boolean;
}

/** Keeps a screen clear of the status bar, the home bar and the keyboard. */
export function Screen({ children, footer, aboveTabs, isForm }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const homeBar = aboveTabs ? 0 : bottom;
  return (
    <AboveKeyboard overlap={homeBar} style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.body}>{children}</View>
      <BarText>
        <ScreenToast inForm={isForm} />
        <View style={[!!footer && styles.dock, { paddingBottom: homeBar }]}>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </BarText>
    </AboveKeyboard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  dock: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  footer: { paddingHorizontal: EDGE, paddingTop: 8, paddingBottom: 12, gap: 4 },
}));
