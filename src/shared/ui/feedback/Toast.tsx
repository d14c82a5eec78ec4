import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { PALETTES } from '../../theme/colors';
import { EDGE, makeStyles, RADIUS, TOUCH, useTheme } from '../../theme/theme';
import { Icon } from '../Icon';
import { useInViewAnd } from '../inView';
import { Row } from '../Row';
import { useScreenReader } from '../screenReader';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { useFeedback, useFeedbackState, type ToastContent } from './feedback';

const PLAIN_TIME = 4000;
const TIME_TO_ACT = 10_000;

/** Takes room of its own instead of floating, so that it never covers a button. */
function Toast({ message, failed, action }: ToastContent): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { dismissToast } = useFeedback();
  const staysUp = useScreenReader() && action;
  const buttons = staysUp ? [action, { label: 'Dismiss', run: dismissToast }] : action && [action];
  return (
    <Row gap={0} style={styles.toast}>
      <Row role="alert" style={styles.words}>
        <Icon
          name={failed ? 'alert-circle-outline' : 'check'}
          size={20}
          color={colors.background}
        />
        <Text style={styles.message}>{message}</Text>
      </Row>
      {buttons?.map(({ label, run }) => (
        <Touch key={label} aria-label={label} onPress={run} style={styles.button}>
          <Text variant="strong" style={styles.label}>
            {label}
          </Text>
        </Touch>
      ))}
    </Row>
  );
}

/** A form shows only its own failures: whatever was showing goes as it opens. */
export function ScreenToast({ inForm }: { inForm?: boolean }): ReactElement | null {
  const styles = useStyles();
  const { dismissToast } = useFeedback();
  const shown = useFeedbackState(({ toast, openSheets }) =>
    (toast?.failed ? openSheets.length === 0 : !inForm) ? toast : null,
  );
  const inView = useInViewAnd(shown !== null);
  useEffect(() => {
    if (inForm) dismissToast();
  }, [inForm, dismissToast]);
  if (!shown || !inView) return null;
  return (
    <View style={styles.margin}>
      <Toast {...shown} />
    </View>
  );
}

/** A failure shows in the open sheet, which would otherwise hide it. */
export function SheetToast(): ReactElement | null {
  const toast = useFeedbackState(state => state.toast);
  return toast?.failed ? <Toast {...toast} /> : null;
}

/** Ends each toast in time. With a screen reader on, one that has a button stays until dismissed. */
export function ToastTimer(): null {
  const { dismissToast } = useFeedback();
  const toast = useFeedbackState(state => state.toast);
  const screenReader = useScreenReader();
  useEffect(() => {
    if (!toast || (toast.action && screenReader)) return undefined;
    const timer = setTimeout(dismissToast, toast.action ? TIME_TO_ACT : PLAIN_TIME);
    return () => clearTimeout(timer);
  }, [toast, screenReader, dismissToast]);
  return null;
}

const useStyles = makeStyles(({ colors, dark }) => ({
  margin: { paddingHorizontal: EDGE, paddingVertical: 8 },
  toast: { borderRadius: RADIUS.field, backgroundColor: colors.text },
  words: { flex: 1, padding: 12 },
  message: { color: colors.background },
  button: { minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: EDGE },
  label: { color: PALETTES[dark ? 'light' : 'dark'].primary },
}));
