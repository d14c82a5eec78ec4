import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { EDGE, makeStyles, RADIUS } from '../theme/theme';

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  first?: boolean;
  last?: boolean;
}

/** One row of a card that is too long to draw whole. */
export function CardSlice({ first, last, style, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last, style]}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  slice: {
    paddingHorizontal: EDGE,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    minHeight: RADIUS.card,
    marginBottom: 12,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
