import type { ReactElement } from 'react';
import { useSelect } from '../../services/journal/context';
import { Loading } from '../../shared/ui/EmptyState';
import { InventoryViewProvider } from '../inventory/list/inventoryView';
import { useRescueOffer } from '../settings/useRescue';
import { useBrowserBack } from './browserBack';
import { CrashGuard } from './CrashGuard';
import { Stack } from './Stack';
import { StorageFailure } from './StorageFailure';
import { useUndoToasts } from './useUndoToasts';

/** Shows the app, or what stands in its way. */
export function Shell(): ReactElement {
  const status = useSelect(state => state.status);

  useUndoToasts();
  useRescueOffer();
  const back = useBrowserBack();

  if (status === 'opening') return <Loading />;
  if (status !== 'ready') return <StorageFailure fault={status} />;
  return (
    <CrashGuard>
      <InventoryViewProvider>
        <Stack back={back} />
      </InventoryViewProvider>
    </CrashGuard>
  );
}
