import type { ReactElement } from 'react';
import { Shell } from './src/features/shell/Shell';
import { lightTap } from './src/services/haptics';
import { JournalContext } from './src/services/journal/context';
import type { Journal } from './src/services/journal/journal';
import { UiProvider } from './src/shared/ui/UiProvider';

export function App({ journal }: { journal: Journal }): ReactElement {
  return (
    <JournalContext value={journal}>
      <UiProvider haptic={lightTap}>
        <Shell />
      </UiProvider>
    </JournalContext>
  );
}
