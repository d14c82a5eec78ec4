import { anItem, aReading, aTasting } from '../support/records';
import { DAY, MINUTE, NOW, TIMELINE, type Scenarios, type User } from './user';

const RESERVA = /^Reserva 52/;
const reserva = (fields = {}) => anItem({ id: 'item', ...fields });

async function tasteCocoaAndCoffee(user: User) {
  await user.start({ items: [reserva()], tastings: [aTasting({ tastedOn: '2026-03-02' })] });
  await user.tap(RESERVA, 'Add tasting', 'Cocoa', 'Coffee', '4 stars', 'Save');
  await user.see('Is this box open now?', 'Mark Opened');
  await user.tap('Not now', 'Back');
}

export const acceptance: Scenarios = {
  async '1. Empty start'(user) {
    await user.start();
    await user.see('Your humidor is empty', 'Add item');
    await user.tap('Timeline');
    await user.see('No tastings yet');
    await user.tap('Insights');
    await user.see('No flavors to group yet');
  },

  async '2. Create an item'(user) {
    await user.start();
    await user.tap('Add item');
    await user.type({ Name: 'Reserva 52', Quantity: '5', 'Humidity %': '69' });
    await user.tap('Aging', 'Save', 'Back');
    await user.see('Reserva 52, Aging, 5 on hand, humidity 69%', 'Aging', '5 on hand', '69%');
  },

  async '3. Validation'(user) {
    await user.start();
    await user.tap('Add item');
    await user.type({ 'Humidity %': '120' });
    await user.tap('Save');
    await user.see('New item', 'Enter a name', 'Use a number from 0 to 100');
    await user.tap('Cancel', 'Discard');
    await user.see('Your humidor is empty');
  },

  async '4. Humidity history'(user) {
    await user.start({ items: [reserva({ humidityPct: 69 })], readings: [aReading()] });
    await user.tap(/humidity 69%$/, 'Log humidity');
    await user.type({ 'Humidity %': '72' });
    await user.tap('Save');
    await user.see('2 readings', '72% Jan 7 · 69% Jan 15, 2025');
    await user.tap('All readings');
    await user.seeList(/^Delete the (.+) reading/, ['72%', '69%']);
    await user.tap('Back', 'Back');
    await user.see(/^Reserva 52.*humidity 72%$/, '72%');
  },

  async '5. Quantity to zero'(user) {
    await user.start({ items: [reserva({ quantity: 1 })] });
    await user.tap(RESERVA, 'Decrease quantity', 'Mark Finished');
    await user.see('0 on hand');
    await user.seeChosen('Finished');
  },

  async '6. Tasting on an Aging item'(user) {
    await tasteCocoaAndCoffee(user);
    await user.tap('Timeline');
    await user.seeList(TIMELINE, [
      'Reserva 52, Jan 7, 2027, 4 stars, Cocoa, Coffee',
      'Reserva 52, Mar 2, 2026',
    ]);
  },

  async '7. Insights grouping'(user) {
    await tasteCocoaAndCoffee(user);
    await user.tap('Insights');
    await user.seeInARow('Cocoa & coffee', '1 item', 'Reserva 52');
    await user.seeList(/match$/, ['Reserva 52, 1 on hand, 100% match']);
  },

  async '8. Year comparison'(user) {
    const tastings = [
      aTasting({ tastedOn: '2024-06-01', flavorTags: ['Pepper'] }),
      aTasting({ tastedOn: '2025-06-01', flavorTags: ['Cocoa'] }),
    ];
    await user.start({ items: [reserva()], tastings });
    await user.tap(RESERVA, 'Compare years');
    await user.see('Pepper: 100% in 2024, 0% in 2025', 'Cocoa: 0% in 2024, 100% in 2025');
  },

  async '9. Reminder scheduling'(user) {
    await user.start({ items: [reserva({ stageChangedAt: NOW })] });
    await user.tap('Settings', '30 days', 'Aging reminders');
    await user.see('Next check: Feb 6, Reserva 52');
    await user.passTime(30 * DAY - 5 * MINUTE);
    await user.seeNotifications();
    await user.passTime(5 * MINUTE);
    await user.seeNotifications('Reserva 52: Due for a check.');

    await user.tap('Inventory', RESERVA, 'Mark checked', 'Back', 'Settings');
    await user.see('Next check: Mar 8, Reserva 52');
    await user.tap('Aging reminders');
    await user.see('Reminders are off.');
    await user.passTime(40 * DAY);
    await user.seeNotifications('Reserva 52: Due for a check.');
  },

  async '10. Permission denied'(user) {
    await user.start();
    await user.denyNotifications();
    await user.tap('Settings', 'Aging reminders');
    await user.see("Slowleaf can't send reminders", /in your system settings/, 'Open settings');
    await user.tap('Not now');
    await user.seeChosen('60 days');
  },

  async '11. Cascade delete'(user) {
    const tastings = [aTasting({ flavorTags: ['Cocoa'] }), aTasting({ flavorTags: ['Cedar'] })];
    await user.start({ items: [reserva()], tastings });
    await user.tap('Timeline', 'Insights', RESERVA, 'Delete');
    await user.see(/^This deletes Reserva 52 and its 2 tastings\./);
    await user.tap('Delete');
    await user.see('No flavors to group yet');
    await user.tap('Timeline');
    await user.see('No tastings yet');
    await user.tap('Inventory');
    await user.see('Your humidor is empty');
  },

  async '12. Offline'(user) {
    await user.start();
    await user.goOffline();
    await user.tap('Add item');
    await user.type({ Name: 'Reserva 52' });
    await user.tap('Opened', 'Save', 'Edit');
    await user.type({ Name: 'Reserva 54' });
    await user.tap('Save', 'Add tasting', '3 stars', 'Save');
    await user.tap('Jan 7, 2027, 3 stars', '5 stars', 'Save');
    await user.tap('Jan 7, 2027, 5 stars', 'Delete', 'Delete');
    await user.see('Reserva 54', /^None yet/);
    await user.tap('Delete', 'Delete');
    await user.see('Your humidor is empty');
    await user.seeNo("Couldn't save");
  },
};
