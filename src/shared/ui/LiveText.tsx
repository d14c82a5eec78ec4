import type { ReactElement } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A quiet line that a screen reader says again when it changes. */
export function LiveText({ text }: { text: string }): ReactElement {
  useAnnouncement(text, text);
  return (
    <Text variant="detail" ink="muted" aria-live="polite">
      {text}
    </Text>
  );
}
