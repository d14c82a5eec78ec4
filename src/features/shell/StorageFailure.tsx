import type { ReactElement } from 'react';
import { useJournal } from '../../services/journal/context';
import type { StorageFault } from '../../services/repository/repository';
import { Button } from '../../shared/ui/Button';
import { EmptyState, type Notice } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { useRestore } from '../settings/useRestore';

const NOTICES: Record<StorageFault, Notice> = {
  unavailable: {
    icon: 'database-off-outline',
    title: "Couldn't open your journal",
    message:
      'Nothing was changed or deleted. Check that this device has free space, then try again.',
  },
  damaged: {
    icon: 'database-alert-outline',
    title: 'Your journal is damaged',
    message:
      "Slowleaf can't read its file, and has left it as it is. If you restore a backup, the damaged file is kept aside.",
  },
  newer: {
    icon: 'update',
    title: 'Update Slowleaf to go on',
    message: 'A newer version saved this journal. It is untouched, and will open in that version.',
  },
  inUse: {
    icon: 'tab',
    title: 'Slowleaf is open in another tab',
    message: 'Close that one, and your journal will open here.',
  },
};

/** Shown in place of the whole app, so that a fault is never mistaken for an empty humidor. */
export function StorageFailure({ fault }: { fault: StorageFault }): ReactElement {
  const { load } = useJournal();
  const restore = useRestore();
  return (
    <Screen>
      <EmptyState {...NOTICES[fault]}>
        {fault !== 'inUse' && <Button label="Try again" onPress={load} />}
        {fault === 'damaged' && <Button label="Restore a backup" kind="other" onPress={restore} />}
      </EmptyState>
    </Screen>
  );
}
