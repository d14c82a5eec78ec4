import { useEffect, type ReactElement } from 'react';
import { useJournal, useSelect } from '../../services/journal/context';
import { Loading } from '../../shared/ui/EmptyState';
import { CrashGuard } from './CrashGuard';
import { Stack } from './Stack';
import { StorageFailure } from './StorageFailure';

/** Opens the journal, and shows the app or what stands in its way. */
export function Shell(): ReactElement {
  const { load } = useJournal();
  const status = useSelect(state => state.status);
  useEffect(() => {
    load();
  }, [load]);

  if (status === 'opening') return <Loading />;
  return (
    <CrashGuard>{status === 'ready' ? <Stack /> : <StorageFailure fault={status} />}</CrashGuard>
  );
}
