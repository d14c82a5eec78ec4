import { Platform } from 'react-native';
import { createNotifier } from '../../src/services/notifications/notifier';
import { notificationCenter as center } from '../native/notifee';
import { installPhoneStorage } from '../native/sqlite';
import { createMemoryNotifier } from '../standIns/memoryNotifier';
import { createMemoryRepository } from '../standIns/memoryRepository';

// What lies under the screens in Jest. `launch` gives the services for one start of the app.

export async function standIns() {
  const repository = createMemoryRepository();
  const notifier = createMemoryNotifier(() => Date.now());
  return {
    repository,
    notifier,
    launch: () => ({ repository, notifier }),
    failWrites: (fail: boolean) => (repository.failWrites = fail),
    denyNotifications: () => (notifier.permission = 'denied'),
    deliverDue: () => notifier.deliverDue(),
    open: notifier.open,
  };
}

const ENTITIES = { '&lt;': '<', '&gt;': '>', '&amp;': '&' };

/** Android reads a notification's text as HTML. */
const asShown = (text: string) =>
  Platform.OS === 'android' ? text.replace(/<.*?>|&\w+;/g, markup => ENTITIES[markup] ?? '') : text;

/** The shipped repository and notifier, down to their libraries' native modules. */
export async function phone() {
  const storage = await installPhoneStorage();
  center.reset();
  return {
    storage,
    center,
    launch() {
      storage.restart();
      return { repository: storage.createRepository(), notifier: createNotifier() };
    },
    failWrites: (fail: boolean) => storage.query(`PRAGMA query_only = ${Number(fail)}`),
    denyNotifications: () => (center.authorization = 0),
    deliverDue: () => center.deliverDue().map(held => ({ ...held, title: asShown(held.title) })),
    open: center.press,
  };
}
