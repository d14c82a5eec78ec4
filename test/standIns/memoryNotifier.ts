import type {
  NotificationContent,
  Notifier,
  OpenedReminder,
  Permission,
} from '../../src/services/notifications/notifications';
import { createOpenedQueue } from '../../src/services/notifications/openedQueue';

const CAP = 50;

type Held = NotificationContent & OpenedReminder & { fireAt: number };

interface MemoryNotifier extends Notifier {
  /** Pending, soonest first. Take one out to have the phone lose it. */
  scheduled: Held[];
  /** Delivered, and neither opened nor taken down. */
  showing: Held[];
  calls: { method: keyof Notifier; args: unknown[] }[];
  permission: Permission;
  failScheduling: boolean;
  /** Shows whatever is due by the clock, and answers with it. */
  deliverDue(): Held[];
  /** A tap. With no listener yet it waits for one, as at a cold start. */
  open(notification: OpenedReminder): void;
}

export function createMemoryNotifier(clock: () => number): MemoryNotifier {
  const openedQueue = createOpenedQueue();
  const allBut = (list: Held[], id: string) => list.filter(held => held.notificationId !== id);

  function recorded<A extends unknown[], R>(method: keyof Notifier, answer: (...args: A) => R) {
    return async (...args: A) => {
      notifier.calls.push({ method, args });
      return answer(...args);
    };
  }

  const notifier: MemoryNotifier = {
    scheduled: [],
    showing: [],
    calls: [],
    permission: 'granted',
    failScheduling: false,

    requestPermission: recorded('requestPermission', () => notifier.permission),
    currentPermission: recorded('currentPermission', () => notifier.permission),
    schedule: recorded('schedule', (itemId, fireAt, content) => {
      const others = allBut(notifier.scheduled, content.notificationId);
      if (notifier.failScheduling) throw new Error('Scheduling failed');
      if (!(fireAt > clock())) throw new Error('The date must be in the future');
      if (others.length >= CAP) throw new Error(`No more than ${CAP} can be pending`);
      others.push({ itemId, fireAt, ...content });
      notifier.scheduled = others.sort((a, b) => a.fireAt - b.fireAt);
      return content.notificationId;
    }),
    cancel: recorded('cancel', notificationId => {
      notifier.scheduled = allBut(notifier.scheduled, notificationId);
    }),
    cancelAll: recorded('cancelAll', () => {
      notifier.scheduled = [];
      notifier.showing = [];
    }),
    pendingIds: recorded('pendingIds', () => notifier.scheduled.map(held => held.notificationId)),
    showingIds: recorded('showingIds', () => notifier.showing.map(held => held.notificationId)),
    takeDown: recorded('takeDown', notificationId => {
      notifier.showing = allBut(notifier.showing, notificationId);
    }),
    openSettings: recorded('openSettings', () => undefined),
    onOpen: openedQueue.listen,

    deliverDue() {
      const due = notifier.scheduled.filter(held => held.fireAt <= clock());
      notifier.scheduled = notifier.scheduled.filter(held => !due.includes(held));
      if (notifier.permission === 'denied') return [];
      notifier.showing = [...notifier.showing, ...due];
      return due;
    },
    open({ notificationId, itemId }) {
      notifier.showing = allBut(notifier.showing, notificationId);
      openedQueue.report({ notificationId, itemId });
    },
  };
  return notifier;
}
