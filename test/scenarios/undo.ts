import { anItem, aReading, aTasting } from '../support/records';
import { CARDS, JOURNAL, MINUTE, type Scenarios } from './user';

const RESERVA = /^Reserva 52/;
const box = () => ({
  items: [anItem({ id: 'item', quantity: 5, humidityPct: 96 })],
  readings: [aReading(), aReading({ pct: 96 })],
  tastings: [aTasting({ rating: 4, notes: 'Marzipan' })],
});

export const undoScenarios: Scenarios = {
  async 'a deleted item comes back with its history, and stays after a restart'(user) {
    await user.start(box());
    await user.tap(RESERVA, 'Delete', 'Delete');
    await user.see('Deleted Reserva 52', 'Your humidor is empty');
    await user.tap('Undo');
    await user.restart();
    await user.tap(RESERVA);
    await user.see('2 readings', 'Marzipan');
  },

  async 'a deleted tasting and a stage change are each taken back'(user) {
    await user.start(box());
    await user.tap(RESERVA, JOURNAL, 'Delete', 'Delete');
    await user.see('Deleted the tasting', /^None yet/);
    await user.tap('Undo', 'Finished');
    await user.see('Marzipan', 'Marked Finished');
    await user.tap('Undo');
    await user.seeChosen('Aging');
  },

  async 'the offer lasts ten seconds, ends at the next write, and stays out of forms'(user) {
    await user.start(box());
    await user.tap(RESERVA, 'Opened');
    await user.passTime(5000);
    await user.see('Undo');
    await user.passTime(5000);
    await user.seeNo('Undo');
    await user.tap('Finished');
    await user.see('Undo');
    await user.tap('Increase quantity');
    await user.seeNo('Undo');
    await user.tap('Opened', 'Mark Opened');
    await user.see('Marked Opened');
    await user.tap('Add tasting');
    await user.see('New tasting');
    await user.seeNo('Marked Opened');
  },

  async 'a failed Undo says so and can be tried again'(user) {
    await user.start(box());
    await user.tap(RESERVA, 'Delete', 'Delete');
    await user.failWrites(true);
    await user.tap('Undo');
    await user.see("Couldn't undo", 'Your humidor is empty');
    await user.failWrites(false);
    await user.tap('Undo');
    await user.seeList(CARDS, ['Reserva 52']);
  },

  async 'Undo restore stays in Settings until the next change'(user) {
    await user.start(box());
    await user.tap('Settings');
    const other = (await user.saveBackup()).replace('Reserva 52', 'Corona');
    await user.tap('90 days');
    await user.pickBackup(other);
    await user.tap('Replace');
    await user.seeChosen('60 days');
    await user.passTime(MINUTE);
    await user.tap('Undo restore');
    await user.seeChosen('90 days');
    await user.tap('Inventory');
    await user.seeList(CARDS, ['Reserva 52']);
    await user.tap('Settings');
    await user.pickBackup(other);
    await user.tap('Replace');
    await user.see('Undo restore');
    await user.tap('30 days');
    await user.seeNo('Undo restore');
  },
};
