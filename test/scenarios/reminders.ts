import { anItem } from '../support/records';
import { CARDS, DAY, MINUTE, NOW, type Scenarios, type User } from './user';

const fresh = (name: string) => anItem({ name, stageChangedAt: NOW });
const overdue = (count: number) =>
  Array.from({ length: count }, (_, index) => anItem({ name: `Box ${index + 1}` }));

async function startWithReminders(user: User, items) {
  await user.start({ items });
  await user.tap('Settings', 'Aging reminders');
  await user.seeChosen('Aging reminders', '60 days');
  await user.tap('Inventory');
}

export const reminders: Scenarios = {
  async 'Settings says what happens next'(user) {
    await startWithReminders(user, [fresh('Corona')]);
    await user.tap('Settings', '90 days');
    await user.see('Next check: Apr 7, Corona');
    await user.tap('Inventory', /^Corona/, 'Opened', 'Back', 'Settings');
    await user.see('Nothing is aging right now.');
    await user.passTime(91 * DAY);
    await user.seeNotifications();
  },

  async '200 overdue items give one notification, and are all due until checked'(user) {
    await startWithReminders(user, overdue(200));
    await user.passTime(2 * MINUTE);
    await user.seeNotifications('200 items are due for a check: Box 1, Box 2, Box 3 and 197 more.');
    await user.see('Box 1, Aging, 1 on hand, Check due');
    await user.tap('Due 200', 'Mark all checked');
    await user.see('200 items marked checked');
    await user.seeNo(/Check due/, /^Due \d/);
    await user.seeChosen('All 200');
    await user.tap('Undo');
    await user.see('Due 200');
  },

  async 'a reminder follows a rename, and opening it checks the item'(user) {
    await startWithReminders(user, [fresh('Corona')]);
    await user.tap(/^Corona/);
    await user.seeInARow('Not checked yet', 'Next check: Mar 8');
    await user.tap('Edit');
    await user.type({ Name: '<b>R&J</b>' });
    await user.tap('Save', 'Back');
    await user.passTime(60 * DAY);
    await user.seeNotifications('<b>R&J</b>: Due for a check.');
    await user.see('Check due');
    await user.openLastNotification();
    await user.see('<b>R&J</b>', 'Last checked today', 'Next check: May 7');
  },

  async 'opening a shared reminder shows the Due list, and marks nothing'(user) {
    await startWithReminders(user, [...overdue(4), fresh('Corona')]);
    await user.type({ Search: 'corona' });
    await user.tap('Settings');
    await user.passTime(2 * MINUTE);
    await user.openLastNotification();
    await user.seeList(CARDS, ['Box 1', 'Box 2', 'Box 3', 'Box 4']);
    await user.seeChosen('Due 4');
    await user.see('Check due', 'Mark all checked');
  },

  async 'the reminder of a deleted item opens Inventory'(user) {
    await startWithReminders(user, [...overdue(1), fresh('Corona')]);
    await user.passTime(2 * MINUTE);
    await user.tap(/^Box 1/, 'Delete', 'Delete', /^Corona/);
    await user.openLastNotification();
    await user.seeList(CARDS, ['Corona']);
  },

  async 'a reminder opened over a form leaves what was typed'(user) {
    await startWithReminders(user, overdue(1));
    await user.tap('Add item');
    await user.type({ Name: 'Half a na' });
    await user.passTime(2 * MINUTE);
    await user.openLastNotification();
    await user.see('Box 1', 'Last checked today');
    await user.tap('Edit');
    await user.type({ Quantity: '9' });
    await user.tap('Save', 'Back');
    await user.seeValues({ Name: 'Half a na' });
  },

  async 'a reminder opened over a tasting form leads back to that form, not to a second'(user) {
    await startWithReminders(user, overdue(1));
    await user.tap(/^Box 1/, 'Add tasting', 'Cocoa');
    await user.passTime(2 * MINUTE);
    await user.openLastNotification();
    await user.see('Last checked today');
    await user.tap('Add tasting');
    await user.seeChosen('Cocoa');
    await user.tap('Save', 'Not now', 'Back');
    await user.seeList(CARDS, ['Box 1']);
  },

  async 'a shared reminder opened over a form asks before leaving it'(user) {
    await startWithReminders(user, overdue(4));
    await user.tap('Add item');
    await user.type({ Name: 'Half a na' });
    await user.passTime(2 * MINUTE);
    await user.openLastNotification();
    await user.tap('Keep editing');
    await user.seeValues({ Name: 'Half a na' });
  },

  async 'permission withdrawn later turns reminders off, and the save stands'(user) {
    await startWithReminders(user, [fresh('Corona')]);
    await user.tap(/^Corona/);
    await user.denyNotifications();
    await user.tap('Mark checked');
    await user.see("Slowleaf can't send reminders");
    await user.tap('Not now');
    await user.see('Last checked today', 'Reminders are off');
  },
};
