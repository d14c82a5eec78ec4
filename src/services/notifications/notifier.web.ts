import type { Notifier, Permission } from './notifications';
import { createOpenedQueue } from './openedQueue';

// setTimeout overflows at 24.8 days and stands still while the computer sleeps.
const LONGEST_WAIT = 60 * 60 * 1000;

function permission(): Permission {
  return 'Notification' in window && Notification.permission === 'granted' ? 'granted' : 'denied';
}

/** Browser notifications, which fire only while the page is open. */
export function createNotifier(): Notifier {
  const openedQueue = createOpenedQueue();
  const timers = new Map<string, number>();
  const showing = new Map<string, Notification>();

  function takeDown(notificationId: string): void {
    showing.get(notificationId)?.close();
    showing.delete(notificationId);
  }

  function cancel(notificationId: string): void {
    window.clearTimeout(timers.get(notificationId));
    timers.delete(notificationId);
  }

  return {
    async requestPermission() {
      if ('Notification' in window) await Notification.requestPermission();
      return permission();
    },
    currentPermission: async () => permission(),

    async schedule(itemId, fireAt, { notificationId, title, body }) {
      function showWhenDue(): void {
        const wait = Math.min(fireAt - Date.now(), LONGEST_WAIT);
        if (wait > 0) {
          timers.set(notificationId, window.setTimeout(showWhenDue, wait));
          return;
        }
        timers.delete(notificationId);
        if (permission() === 'denied') return;
        const notification = new Notification(title, { body, tag: notificationId });
        notification.onclick = () => {
          window.focus();
          takeDown(notificationId);
          openedQueue.report({ notificationId, itemId });
        };
        showing.set(notificationId, notification);
      }
      cancel(notificationId);
      showWhenDue();
      return notificationId;
    },

    cancel: async notificationId => cancel(notificationId),
    async cancelAll() {
      [...timers.keys()].forEach(cancel);
      [...showing.keys()].forEach(takeDown);
    },
    pendingIds: async () => [...timers.keys()],
    showingIds: async () => [...showing.keys()],
    takeDown: async notificationId => takeDown(notificationId),
    onOpen: openedQueue.listen,
    openSettings: () => Promise.reject(new Error("A page cannot open the browser's settings")),
  };
}
