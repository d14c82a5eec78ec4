/** Loads Notifee and the shipped notifier afresh, since Notifee reads the platform as it loads. */
export function launchNotifierOn(platform: 'android' | 'ios') {
  jest.resetModules();
  const { Linking, Platform } = require('react-native');
  Platform.OS = platform;
  const { notificationCenter } = require('./notifee');
  const { createNotifier } = require('../../src/services/notifications/notifier');
  return { center: notificationCenter, notifier: createNotifier(), Linking };
}
