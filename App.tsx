import { useState, type ReactElement } from 'react';
import { Shell } from './src/features/shell/Shell';
import { lightTap } from './src/services/haptics';
import { HumidorContext } from './src/services/humidor/context';
import { createHumidor } from './src/services/humidor/humidor';
import type { LaunchSettings } from './src/services/humidor/launchSettings';
import { UiProvider } from './src/shared/ui/UiProvider';

export function App({ launch }: { launch: LaunchSettings }): ReactElement {
  const [humidor] = useState(() => createHumidor(launch));
  return (
    <HumidorContext value={humidor}>
      <UiProvider haptic={lightTap}>
        <Shell />
      </UiProvider>
    </HumidorContext>
  );
}
