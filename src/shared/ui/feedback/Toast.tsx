import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EDGE, makeStyles, RADIUS, useTheme } from '../../theme/theme';
import { Icon } from '../Icon';
import { useInView } from '../inView';
import { Row } from '../Row';
import { Text } from '../Text';
import { useFeedbackState } from './feedback';

/** Takes room of its own instead of floating, so that it never covers a button. */
function Toast({ message, failed }: { message: string; failed: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row role="alert" style={styles.toast}>
      <Icon name={failed ? 'alert-circle-outline' : 'check'} size={20} color={colors.background} />
      <Text style={styles.message}>{message}</Text>
    </Row>
  );
}

export function ScreenToast(): ReactElement | null {
  const styles = useStyles();
  const inView = useInView();
  const toast = useFeedbackState(state =>
    inView && !(state.toast?.failed && state.openSheets > 0) ? state.toast : null,
  );
  return (
    toast && (
      <View style={styles.margin}>
        <Toast {...toast} />
      </View>
    )
  );
}

/** A failure shows in the open sheet, which would otherwise hide it. */
export function SheetToast(): ReactElement | null {
  const toast = useFeedbackState(state => state.toast);
  return toast?.failed ? <Toast {...toast} /> : null;
}

const useStyles = makeStyles(({ colors }) => ({
  margin: { paddingHorizontal: EDGE, paddingVertical: 8 },
  toast: { padding: 12, borderRadius: RADIUS.field, backgroundColor: colors.text },
  message: { color: colors.background },
}));
