import type { Instant } from '../../shared/domain/days';

export type Permission = 'granted' | 'denied';

export interface NotificationContent {
  /** Scheduling under an id that is pending replaces that notification. */
  notificationId: string;
  /** Plain text, shown as it is. */
  title: string;
  body: string;
}

export interface OpenedReminder {
  notificationId: string;
  /** Null for a notification that several items share. */
  itemId: string | null;
}

export interface Notifier {
  requestPermission(): Promise<Permission>;
  /** Answers with the notification's id. Throws if `fireAt` has passed. */
  schedule(itemId: string | null, fireAt: Instant, content: NotificationContent): Promise<string>;
  cancel(notificationId: string): Promise<void>;
  /** Also takes down those that are showing. */
  cancelAll(): Promise<void>;

  /** Never asks the user. */
  currentPermission(): Promise<Permission>;
  /** What the device itself still has waiting. */
  pendingIds(): Promise<string[]>;
  /** What has been delivered, and neither opened nor swiped away. */
  showingIds(): Promise<string[]>;
  takeDown(notificationId: string): Promise<void>;
  /** Tells of each opened reminder, the one that launched the app included. Returns a way to stop. */
  onOpen(listener: (opened: OpenedReminder) => void): () => void;
  /** Throws where an app has no way to open them. */
  openSettings(): Promise<void>;
}
