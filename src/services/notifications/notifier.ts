import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { reported } from '../../shared/errors';
import { PALETTES } from '../../shared/theme/colors';
import type { Notifier, Permission } from './notifications';
import { createOpenedQueue } from './openedQueue';

/** Notifee is silent unless a sound is named. */
const SOUND = 'default';
const CHANNEL = { id: 'aging-reminders-sound', name: 'Aging reminders', sound: SOUND };
/** Release 1.0.0 made this one. It is silent, and a channel's sound cannot be changed. */
const SILENT_CHANNEL = 'aging-reminders';

/** Android reads a notification's title and body as HTML; iOS shows them as they are. */
function asTyped(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

async function permissionIn(settings: NotificationSettings): Promise<Permission> {
  const allowed = settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return allowed && !(await notifee.isChannelBlocked(CHANNEL.id)) ? 'granted' : 'denied';
}

/** Registers Notifee's event handlers, so call it once, as the entry file loads. */
export function createNotifier(): Notifier {
  const openedQueue = createOpenedQueue();
  let hasChannel = false;

  function report(notification: Notification | undefined): void {
    if (!notification?.id) return;
    const itemId = notification.data?.itemId;
    openedQueue.report({
      notificationId: notification.id,
      itemId: typeof itemId === 'string' ? itemId : null,
    });
  }

  async function onEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) report(detail.notification);
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return {
    requestPermission: async () => permissionIn(await notifee.requestPermission()),
    currentPermission: async () => permissionIn(await notifee.getNotificationSettings()),

    async schedule(itemId, fireAt, { notificationId, title, body }) {
      if (!hasChannel) {
        await Promise.all([notifee.createChannel(CHANNEL), notifee.deleteChannel(SILENT_CHANNEL)]);
        hasChannel = true;
      }
      return notifee.createTriggerNotification(
        {
          id: notificationId,
          title: asTyped(title),
          body: asTyped(body),
          data: itemId === null ? {} : { itemId },
          ios: { sound: SOUND },
          android: {
            channelId: CHANNEL.id,
            // For Android 7, which has no channels.
            sound: SOUND,
            smallIcon: 'ic_notification',
            color: PALETTES.light.primary,
            pressAction: { id: 'default' },
          },
        },
        // With no alarmManager, Android uses WorkManager, which needs no exact-alarm permission.
        { type: TriggerType.TIMESTAMP, timestamp: fireAt },
      );
    },

    cancel: notificationId => notifee.cancelTriggerNotification(notificationId),
    cancelAll: () => notifee.cancelAllNotifications(),
    pendingIds: () => notifee.getTriggerNotificationIds(),
    // Android also lists the summary that it puts over a group, which has no press action.
    showingIds: async () =>
      (await notifee.getDisplayedNotifications())
        .filter(({ notification: { android } }) => !android || android.pressAction)
        .flatMap(shown => shown.id ?? []),
    takeDown: notificationId => notifee.cancelDisplayedNotification(notificationId),

    onOpen(listener) {
      // iOS reports a cold start as a press. Android may report it in both ways.
      if (Platform.OS === 'android') {
        notifee
          .getInitialNotification()
          .then(
            initial => report(initial?.notification),
            reported('looking for the reminder that opened the app'),
          );
      }
      return openedQueue.listen(listener);
    },

    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  };
}
