import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { EDGE, makeStyles, RADIUS, useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Notice {
  icon: IconName;
  title: string;
  message: string;
}

interface Props extends Notice {
  /** What to do next. */
  children?: ReactNode;
  below?: ReactNode;
}

export function EmptyState({ icon, title, message, children, below }: Props): ReactElement {
  const styles = useStyles();
  const { colors, crowded } = useTheme();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.middle}>
      {!crowded && (
        <View style={styles.disc}>
          <Icon name={icon} size={52} color={colors.primary} />
        </View>
      )}
      <Text variant="headline" role="heading" aria-level={2} style={styles.words}>
        {title}
      </Text>
      <Text ink="muted" style={styles.words}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
      {below}
    </ScrollView>
  );
}

/** A spinner in the place of something that is still being read. */
export function Loading(): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label="Loading" color={colors.primary} style={useStyles().middle} />
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: EDGE },
  disc: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  words: { flexShrink: 0, width: '100%', maxWidth: 320 * textScale, textAlign: 'center' },
  actions: { gap: 8, marginTop: 8, maxWidth: '100%' },
}));
