import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStack } from '../navigation';
import { EDGE } from '../theme/theme';
import { BarText } from './BarText';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';
import { Row } from './Row';
import { Text } from './Text';

interface TitleProps {
  title?: string;
  subtitle?: string;
  /** Actions at the far end. */
  children?: ReactNode;
}

/** The large title at the top of a tab. */
export function TabTitle({ title, subtitle, children }: TitleProps): ReactElement {
  return (
    <Row wrap spread style={styles.tabTitle}>
      <View style={styles.tabWords}>
        <BarText>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {subtitle !== undefined && <LiveText text={subtitle} />}
        </BarText>
      </View>
      {children}
    </Row>
  );
}

interface BarProps extends TitleProps {
  exit?: 'Back' | 'Cancel';
}

/** The bar at the top of a screen that covers the tabs. */
export function TopBar({ exit = 'Back', title, subtitle, children }: BarProps): ReactElement {
  const navigation = useStack();
  return (
    <BarText>
      <Row gap={4} style={styles.bar}>
        <IconButton
          label={exit}
          icon={exit === 'Back' ? 'arrow-left' : 'close'}
          onPress={navigation.goBack}
        />
        <View style={styles.barTitle}>
          {title !== undefined && (
            <Text variant="name" role="heading" numberOfLines={1}>
              {title}
            </Text>
          )}
          {subtitle !== undefined && (
            <Text variant="detail" ink="muted" numberOfLines={1} style={styles.subtitle}>
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </Row>
    </BarText>
  );
}

const styles = StyleSheet.create({
  tabTitle: { paddingHorizontal: EDGE, paddingTop: 16, paddingBottom: 8 },
  tabWords: { flexGrow: 1, flexBasis: 150 },
  bar: { minHeight: 56, paddingHorizontal: 4, paddingTop: 8, paddingBottom: 4 },
  barTitle: { flex: 1 },
  subtitle: { marginRight: 12 },
});
