import type { Notifier, OpenedReminder } from './notifications';

interface OpenedQueue {
  report(opened: OpenedReminder): void;
  listen: Notifier['onOpen'];
}

/** Holds opened reminders until a screen listens, and passes on each notification once. */
export function createOpenedQueue(): OpenedQueue {
  const seen = new Set<string>();
  const held: OpenedReminder[] = [];
  let listener: ((opened: OpenedReminder) => void) | undefined;
  return {
    report(opened) {
      if (seen.has(opened.notificationId)) return;
      seen.add(opened.notificationId);
      if (listener) listener(opened);
      else held.push(opened);
    },
    listen(next) {
      listener = next;
      held.splice(0).forEach(opened => next(opened));
      return () => {
        if (listener === next) listener = undefined;
      };
    },
  };
}
