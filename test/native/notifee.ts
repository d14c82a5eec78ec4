import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Notifee's native module, under its real JavaScript.

const EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const DISMISSED = 0;
const PRESS = 1;
const DELIVERED = 3;
const DISPLAYED_ONLY = 1;
const TRIGGERS_ONLY = 2;
/** What Android itself puts over an app's notifications once there are a few. */
const GROUP_SUMMARY = { id: '2147483647', notification: { android: { tag: 'ranker_group' } } };

/** Where the app is when the user acts. */
type AppPlace = 'foreground' | 'background' | 'closed';

interface Held {
  notificationId: string;
  itemId: string | null;
  fireAt: number;
  title: string;
  body: string;
  /** As Notifee's validators passed them on. */
  notification: Record<string, any>;
  trigger: Record<string, any>;
}

const onAndroid = () => Platform.OS === 'android';
const allBut = (list: Held[], id: string) => list.filter(held => held.notificationId !== id);

function emit(type: number, { notification }: Held, place: AppPlace) {
  const event = { type, detail: { notification } };
  if (place === 'foreground') DeviceEventEmitter.emit(EVENT, event);
  else if (onAndroid()) AppRegistry.startHeadlessTask(1, EVENT, event);
  else DeviceEventEmitter.emit(place === 'closed' ? EVENT : BACKGROUND_EVENT, event);
}

const asInstalled = () => ({
  /** Soonest first. */
  pending: [] as Held[],
  showing: [] as Held[],
  channels: [] as Record<string, any>[],
  /** -1 never asked, 0 denied, 1 allowed, 2 provisional. */
  authorization: -1,
  /** What the user says to the system's question, which comes only once. */
  answer: 1,
  timesAsked: 0,
  channelBlocked: false,
  failScheduling: false,
  /** Android only: iOS opens its settings through `Linking`. */
  timesSettingsOpened: 0,
  launchedBy: null as Held | null,
});

export const notificationCenter = {
  ...asInstalled(),

  reset() {
    Object.assign(center, asInstalled());
  },

  /** Shows whatever is due by `Date.now()`, and answers with it. */
  deliverDue() {
    const due = center.pending.filter(held => held.fireAt <= Date.now());
    center.pending = center.pending.slice(due.length);
    center.showing = [...center.showing, ...due];
    due.forEach(held => emit(DELIVERED, held, 'foreground'));
    return due;
  },

  /** For a closed app, call it after `createNotifier()` and before the first screen mounts. */
  press(held: Held, place: AppPlace = 'foreground') {
    center.showing = allBut(center.showing, held.notificationId);
    if (place === 'closed') center.launchedBy = held;
    emit(PRESS, held, place);
  },

  /** On Android the channel decides, with the sound that it was first made with. */
  soundOf: ({ notification: { android, ios } }: Held) =>
    (onAndroid() ? center.channels.find(({ id }) => id === android.channelId) : ios).sound,

  swipeAway(held: Held, place: AppPlace = 'foreground') {
    center.showing = allBut(center.showing, held.notificationId);
    emit(DISMISSED, held, place);
  },
};

const center = notificationCenter;

async function getNotificationSettings() {
  // Android has no "never asked".
  const authorizationStatus = Math.max(center.authorization, onAndroid() ? 0 : -1);
  return { authorizationStatus, android: {}, ios: {} };
}

async function cancelTriggerNotification(id: string) {
  center.pending = allBut(center.pending, id);
}

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener() {},
  removeListeners() {},

  getNotificationSettings,
  requestPermission() {
    center.timesAsked += 1;
    if (center.authorization === -1) center.authorization = center.answer;
    return getNotificationSettings();
  },
  async openNotificationSettings() {
    center.timesSettingsOpened += 1;
  },

  async createChannel(channel) {
    if (!center.channels.some(({ id }) => id === channel.id)) center.channels.push(channel);
  },
  async deleteChannel(channelId) {
    center.channels = center.channels.filter(({ id }) => id !== channelId);
  },
  isChannelBlocked: async channelId =>
    center.channelBlocked && center.channels.some(({ id }) => id === channelId),

  async createTriggerNotification(notification, trigger) {
    const { id: notificationId, title, body, data, android } = notification;
    const others = allBut(center.pending, notificationId);
    if (center.failScheduling) throw new Error('Scheduling failed');
    if (others.length >= (onAndroid() ? 50 : 64)) throw new Error('Too many are pending');
    if (onAndroid() && !center.channels.some(({ id }) => id === android.channelId)) {
      throw new Error('The channel does not exist');
    }
    const [itemId, fireAt] = [data.itemId ?? null, trigger.timestamp];
    others.push({ notificationId, itemId, fireAt, title, body, notification, trigger });
    center.pending = others.sort((a, b) => a.fireAt - b.fireAt);
  },
  getTriggerNotificationIds: async () => center.pending.map(held => held.notificationId),

  async getDisplayedNotifications() {
    const own = center.showing.map(({ notification }) => ({ id: notification.id, notification }));
    return onAndroid() && own.length > 1 ? [GROUP_SUMMARY, ...own] : own;
  },
  async cancelDisplayedNotification(id: string) {
    center.showing = allBut(center.showing, id);
  },
  cancelTriggerNotification,
  async cancelAllNotificationsWithIds(ids: string[], type: number) {
    if (type !== DISPLAYED_ONLY) await Promise.all(ids.map(cancelTriggerNotification));
    if (type !== TRIGGERS_ONLY) center.showing = ids.reduce(allBut, center.showing);
  },
  async cancelAllNotifications() {
    Object.assign(center, { pending: [], showing: [] });
  },

  async getInitialNotification() {
    const notification = center.launchedBy?.notification;
    center.launchedBy = null;
    return notification ? { notification, pressAction: { id: 'default' } } : null;
  },
};
