import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { EDGE, useTheme } from '../../shared/theme/theme';
import { Card, Divider } from '../../shared/ui/Card';
import { TabTitle } from '../../shared/ui/headers';
import { Icon, type IconName } from '../../shared/ui/Icon';
import { Screen } from '../../shared/ui/Screen';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { Text } from '../../shared/ui/Text';
import { Touch } from '../../shared/ui/Touch';
import { useDeleteAll } from './useDeleteAll';
import { useRestore } from './useRestore';
import { useSaveBackup } from './useSaveBackup';

interface ActionProps {
  label: string;
  icon: IconName;
  ink?: 'text' | 'error';
  onPress: () => void;
}

function Action({ label, icon, ink = 'text', onPress }: ActionProps): ReactElement {
  return (
    <Touch aria-label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={22} color={useTheme().colors[ink]} />
      <Text ink={ink}>{label}</Text>
    </Touch>
  );
}

/** `reminders` is the section that that feature draws. */
export function SettingsScreen({ reminders }: { reminders: ReactNode }): ReactElement {
  return (
    <Screen aboveTabs>
      <TabTitle title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        <SectionLabel>Reminders</SectionLabel>
        {reminders}
        <SectionLabel>Your data</SectionLabel>
        <Card style={styles.actions}>
          <Action label="Save a backup" icon="tray-arrow-down" onPress={useSaveBackup()} />
          <Divider />
          <Action label="Restore a backup" icon="backup-restore" onPress={useRestore()} />
          <Divider />
          <Action
            label="Delete all data"
            icon="trash-can-outline"
            ink="error"
            onPress={useDeleteAll()}
          />
        </Card>
        <View accessible>
          <Text variant="name" style={styles.about}>
            Slowleaf
          </Text>
          <Text variant="detail" ink="muted" style={styles.about}>
            Version {version}
          </Text>
          <Text variant="detail" ink="muted" style={styles.about}>
            Your data stays on this device.
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, padding: EDGE, paddingTop: 4 },
  actions: { gap: 0, paddingVertical: 4 },
  action: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12 },
  about: { textAlign: 'center' },
});
