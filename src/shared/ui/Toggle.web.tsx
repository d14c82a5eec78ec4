import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS } from '../theme/theme';

/** Drawn, since the browser's Switch would put a second control inside the row's own. */
export function Toggle({ on }: { on: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 16,
    height: 16,
    marginLeft: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  thumbOn: { width: 22, height: 22, marginLeft: 21, backgroundColor: colors.onPrimary },
}));
