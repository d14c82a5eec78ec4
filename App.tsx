import { useState, type ReactElement } from 'react';
import { Shell } from './src/features/shell/Shell';
import { lightTap } from './src/services/haptics';
import { JournalContext } from './src/services/journal/context';
import { createJournal } from './src/services/journal/journal';
import type { LaunchSettings } from './src/services/journal/launchSettings';
import { UiProvider } from './src/shared/ui/UiProvider';

export function App({ launch }: { launch: LaunchSettings }): ReactElement {
  const [journal] = useState(() => createJournal(launch));
  return (
    <JournalContext value={journal}>
      <UiProvider haptic={lightTap}>
        <Shell />
      </UiProvider>
    </JournalContext>
  );
}
