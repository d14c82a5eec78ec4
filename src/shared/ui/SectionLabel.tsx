import type { ReactElement } from 'react';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="section" ink="muted" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}
