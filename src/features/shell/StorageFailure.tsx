import type { ReactElement } from 'react';
import { useJournal, useSelect } from '../../services/journal/context';
import type { StorageFault } from '../../services/repository/repository';
import { Button } from '../../shared/ui/Button';
import type { Notice } from '../../shared/ui/EmptyState';
import { useRescue } from '../settings/useRescue';
import { useRestore } from '../settings/useRestore';
import { useStartOver } from '../settings/useStartOver';
import { FailureScreen } from './FailureScreen';

type Fault = StorageFault | 'crashed';

const NOTICES: Record<Fault, Notice> = {
  crashed: {
    icon: 'alert-circle-outline',
    title: 'Something went wrong',
    message: 'A fault in Slowleaf kept your journal from opening. Nothing was changed or deleted.',
  },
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
      'Rescue copies all that can still be read into a new file. Whatever you choose, the damaged file is kept aside.',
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

export function StorageFailure({ fault }: { fault: Fault }): ReactElement {
  const { load } = useJournal();
  const failure = useSelect(state => state.failure);
  const [rescue, restore, startOver] = [useRescue(), useRestore(), useStartOver()];
  const damaged = fault === 'damaged';
  return (
    <FailureScreen {...NOTICES[fault]} error={failure}>
      {damaged && (
        <>
          <Button label="Rescue" onPress={rescue} />
          <Button label="Restore a backup" kind="other" onPress={restore} />
          <Button label="Start over" kind="quiet" onPress={startOver} />
        </>
      )}
      {fault !== 'inUse' && (
        <Button label="Try again" kind={damaged ? 'quiet' : 'main'} onPress={load} />
      )}
    </FailureScreen>
  );
}
