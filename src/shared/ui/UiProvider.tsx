import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { paperTheme } from '../theme/libraryThemes';
import { useTextScale } from '../theme/textScale';
import { COLUMN, createTheme, makeStyles, ThemeContext } from '../theme/theme';
import { createFeedback, FeedbackContext, useFeedbackState } from './feedback/feedback';
import { FeedbackSheets } from './feedback/FeedbackSheets';
import { Icon, type IconName } from './Icon';
import { createTapGuard, TapGuardContext } from './taps/tapGuard';
import { TapShield } from './taps/TapShield';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }): ReactElement => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

/** Screen readers are kept out of it while a sheet lies on top. */
function Column({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const covered = useFeedbackState(state => state.openSheets.length > 0);
  return (
    <View style={styles.window}>
      <View role="main" aria-hidden={covered} collapsable={false} style={styles.column}>
        {children}
      </View>
    </View>
  );
}

interface Props {
  /** Gives a light touch of feedback. */
  haptic: () => void;
  children: ReactNode;
}

/** The theme, the safe area, the tap guard, and the questions and toasts that every screen shares. */
export function UiProvider({ haptic, children }: Props): ReactElement {
  const dark = useColorScheme() === 'dark';
  const textScale = useTextScale();
  const width = Math.min(useWindowDimensions().width, COLUMN);
  const theme = useMemo(() => createTheme(dark, textScale, width), [dark, textScale, width]);
  const forPaper = useMemo(() => paperTheme(theme), [theme]);
  const [feedback] = useState(() => createFeedback(haptic));
  const [tapGuard] = useState(createTapGuard);

  // Paper draws sheets at its own provider, so whatever they need must be above that.
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeContext value={theme}>
        <FeedbackContext value={feedback}>
          <TapGuardContext value={tapGuard}>
            <TapShield>
              <PaperProvider theme={forPaper} settings={PAPER_SETTINGS}>
                <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
                <Column>{children}</Column>
                <FeedbackSheets />
              </PaperProvider>
            </TapShield>
          </TapGuardContext>
        </FeedbackContext>
      </ThemeContext>
    </SafeAreaProvider>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.divider },
  column: { flex: 1, width: '100%', maxWidth: COLUMN, backgroundColor: colors.background },
}));
