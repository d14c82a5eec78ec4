import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EDGE, makeStyles } from '../theme/theme';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="section" ink="muted" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}

/** A section label as a row of a list. `pinned` is for the copy that stays over the rows. */
export function ListLabel({
  children,
  pinned,
}: {
  children: string;
  pinned?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden={pinned} style={[styles.row, pinned && styles.pinned]}>
      <SectionLabel>{children}</SectionLabel>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingTop: 4, paddingBottom: 8 },
  pinned: { paddingHorizontal: EDGE, backgroundColor: colors.background },
}));
