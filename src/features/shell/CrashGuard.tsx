import { Component, type ReactElement, type ReactNode } from 'react';
import { useSelect } from '../../services/journal/context';
import { reportError } from '../../shared/errors';
import { Button } from '../../shared/ui/Button';
import { Loading } from '../../shared/ui/EmptyState';
import { useRestore } from '../settings/useRestore';
import { useSaveBackup } from '../settings/useSaveBackup';
import { FailureScreen } from './FailureScreen';

interface Crash {
  error: unknown;
}

function CrashScreen({ error, onRetry }: Crash & { onRetry: () => void }): ReactElement {
  const [saveBackup, restore] = [useSaveBackup(), useRestore()];
  // The cause may be a damaged row. Once the rows are checked, the shell says so instead.
  const checked = useSelect(state => state.historyLoaded);
  if (!checked) return <Loading />;
  return (
    <FailureScreen
      icon="alert-circle-outline"
      title="Something went wrong"
      message="Slowleaf couldn't show this screen. Nothing was changed or deleted."
      error={error}
    >
      <Button label="Try again" onPress={onRetry} />
      <Button label="Save a backup" kind="other" onPress={saveBackup} />
      <Button label="Restore a backup" kind="other" onPress={() => restore().then(onRetry)} />
    </FailureScreen>
  );
}

/** Catches a failure while drawing. Trying again starts from Inventory. */
export class CrashGuard extends Component<{ children: ReactNode }, { crash: Crash | null }> {
  state: { crash: Crash | null } = { crash: null };

  static getDerivedStateFromError(error: unknown): { crash: Crash } {
    return { crash: { error } };
  }

  componentDidCatch(error: unknown): void {
    reportError('drawing a screen', error);
  }

  render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return <CrashScreen {...crash} onRetry={() => this.setState({ crash: null })} />;
  }
}
