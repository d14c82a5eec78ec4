import assert from 'node:assert/strict';
import { anItem, aReading, aTasting } from '../support/records';
import { CARDS, DAY, NOW, type Scenarios } from './user';

const records = () => ({
  items: [anItem({ id: 'item', humidityPct: 69, stageChangedAt: NOW })],
  readings: [aReading()],
  tastings: [aTasting({ notes: 'Crème brûlée\n"at last" 🙂' }), aTasting({ flavorTags: ['Hay'] })],
});
const listsIn = (backup: string) => backup.slice(backup.indexOf('"items"'));

export const data: Scenarios = {
  async 'Delete all data asks twice, and also resets reminders'(user) {
    await user.start(records());
    await user.tap('Settings', '30 days', 'Aging reminders');
    await user.see('Your data stays on this device.', /^Version \d+\.\d+\.\d+$/);
    await user.tap('Delete all data');
    await user.see(/^This deletes 1 item, 2 tastings and 1 reading/);
    await user.tap('Delete', 'Keep my data');
    await user.see('Next check: Feb 6, Reserva 52');
    await user.tap('Delete all data', 'Delete', 'Delete all data');
    await user.see('All data deleted');
    await user.seeChosen('60 days');
    await user.passTime(31 * DAY);
    await user.seeNotifications();
    await user.restart();
    await user.see('Your humidor is empty');
  },

  async 'a backup brings back what was deleted, with its reminders, draft and sort'(user) {
    await user.start(records());
    await user.tap('Sort', 'Production year', /^Reserva/, 'Add tasting', 'Cocoa');
    await user.restart();
    await user.tap('Not now', 'Settings', '30 days', 'Aging reminders');
    await user.see('No backup saved yet', /^Next check/);
    const backup = await user.saveBackup();
    await user.see(/^Last backup .* Jan 7, 2027$/);
    await user.tap('Delete all data', 'Delete', 'Delete all data');
    await user.see('All data deleted');
    await user.tap('Inventory');
    await user.pickBackup(`\ufeff${backup.replace(/\n/g, '\r\n')}`);
    await user.see(
      /^backup.json, saved Jan 7, 2027.\nIt holds 1 item, 2 tastings, 1 reading and 1 draft\. Your humidor is empty/,
    );
    await user.tap('Replace');
    await user.see('Backup restored');
    await user.tap('Sort');
    await user.see(/^Sorted by production year/);
    await user.tap('Production year', 'Settings');
    await user.seeChosen('Aging reminders', '30 days');
    assert.equal(listsIn(await user.saveBackup()), listsIn(backup));
    await user.passTime(30 * DAY);
    await user.seeNotifications('Reserva 52: Due for a check.');
  },

  async 'the restore question counts newer entries, and no chip or search survives it'(user) {
    await user.start(records());
    await user.tap('Settings');
    const backup = await user.saveBackup();
    await user.tap(
      'Inventory',
      /^Reserva/,
      'Add tasting',
      'Save',
      'Not now',
      'Add tasting',
      'Save',
    );
    await user.tap('Not now', 'Back', 'Opened 0');
    await user.type({ Search: 'zz' });
    await user.tap('Settings');
    await user.pickBackup(backup);
    await user.see(/2 entries here are newer than it\.$/);
    await user.tap('Replace', 'Inventory');
    await user.seeChosen('All 1');
  },

  async 'a bad file, a change of mind or a failed write leaves the journal as it was'(user) {
    await user.start(records());
    await user.tap('Settings');
    const other = (await user.saveBackup()).replace('Reserva 52', 'Corona');
    await user.pickBackup(other.slice(0, -40));
    await user.see("Couldn't restore", /cut off.*Nothing was changed\.$/);
    await user.tap('OK');
    await user.pickBackup(other);
    await user.see(/will replace the 1 item, 2 tastings and 1 reading on this device/);
    await user.tap('Cancel');
    await user.failWrites(true);
    await user.pickBackup(other);
    await user.tap('Replace');
    await user.see("Couldn't restore the backup. Nothing was changed.");
    await user.tap('Delete all data', 'Delete', 'Delete all data');
    await user.see("Couldn't delete your data. Nothing was changed.");
    await user.restart();
    await user.seeList(CARDS, ['Reserva 52']);
  },
};
