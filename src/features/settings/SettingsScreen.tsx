import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { useSelect } from '../../services/journal/context';
import type { JournalState } from '../../services/journal/state';
import { useUndo } from '../../services/journal/useUndo';
import { askForLastingStorage } from '../../services/lastingStorage';
import { dayOf, formatDay } from '../../shared/domain/days';
import { EDGE } from '../../shared/theme/theme';
import { ActionCard, ActionRow } from '../../shared/ui/ActionRow';
import { Divider } from '../../shared/ui/Card';
import { TabTitle } from '../../shared/ui/headers';
import { Screen } from '../../shared/ui/Screen';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { Text } from '../../shared/ui/Text';
import { useDeleteAll } from './useDeleteAll';
import { useRestore } from './useRestore';
import { useSaveBackup } from './useSaveBackup';

function lastBackupNote({ flags: { lastBackup } }: JournalState): string {
  if (!lastBackup) return 'No backup saved yet';
  const day = formatDay(dayOf(lastBackup.at));
  return lastBackup.confirmed ? `Last backup saved ${day}` : `Last backup download started ${day}`;
}

function StorageWarning(): ReactElement | null {
  const [lasting, setLasting] = useState(true);
  useEffect(() => {
    askForLastingStorage().then(setLasting);
  }, []);
  if (lasting) return null;
  return (
    <Text variant="detail" ink="warning">
      This browser refused lasting storage, and may clear your journal when space runs low. Save a
      backup often.
    </Text>
  );
}

function BulkUndo(): ReactElement | null {
  const offer = useSelect(({ undoOffer }) => (undoOffer?.bulk ? undoOffer : null));
  const undo = useUndo();
  return (
    offer && (
      <ActionCard>
        <ActionRow label={`Undo ${offer.bulk}`} icon="undo" ink="primary" onPress={undo} />
      </ActionCard>
    )
  );
}

interface Props {
  /** The parts that other features draw. */
  reminders: ReactNode;
  spreadsheets: ReactNode;
}

export function SettingsScreen({ reminders, spreadsheets }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  useScrollToTop(scroll);
  return (
    <Screen aboveTabs>
      <TabTitle title="Settings" />
      <ScrollView ref={scroll} contentContainerStyle={styles.content}>
        <SectionLabel>Reminders</SectionLabel>
        {reminders}
        <SectionLabel>Your data</SectionLabel>
        <StorageWarning />
        <BulkUndo />
        <ActionCard>
          <ActionRow
            label="Save a backup"
            note={useSelect(lastBackupNote)}
            icon="tray-arrow-down"
            onPress={useSaveBackup()}
          />
          <Divider />
          <ActionRow label="Restore a backup" icon="backup-restore" onPress={useRestore()} />
        </ActionCard>
        {spreadsheets}
        <ActionCard>
          <ActionRow
            label="Delete all data"
            icon="trash-can-outline"
            ink="error"
            onPress={useDeleteAll()}
          />
        </ActionCard>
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
  about: { textAlign: 'center' },
});
