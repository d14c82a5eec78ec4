import { anItem, aReading } from '../support/records';
import { DAY, NOW, type Scenarios } from './user';

const box = (name, location, fields = {}) => anItem({ id: name, name, location, ...fields });

export const humidityScenarios: Scenarios = {
  async 'a round reaches one location, checks its due items, and can be undone'(user) {
    const items = [box('A', 'Cabinet'), box('B', 'Cabinet'), box('C', 'Desktop')];
    await user.start({ items });
    await user.tap('Settings', 'Aging reminders', 'Inventory', 'Log humidity', 'Cabinet');
    await user.seeChosen('Cabinet', 'Mark 2 due items checked');
    await user.type({ 'Humidity %': '96' });
    await user.see('96% is high. The usual range is 60 to 75');
    await user.type({ 'Humidity %': '69' });
    await user.tap('Save');
    await user.see('Logged 69% for 2 items', 'Due 1');
    await user.seeList(/^(.), .*humidity 69%$/, ['A', 'B']);
    await user.tap('Log humidity');
    await user.see('For the 2 items in Cabinet. Last time: 69%, Jan 7.');
    await user.tap('Cancel', 'Undo');
    await user.see('Due 3');
    await user.seeNo('69%');
  },

  async 'with no locations a round asks for none, and it is deleted for one item or for all'(user) {
    await user.start({ items: ['A', 'B', 'C'].map(name => box(name, null)) });
    await user.tap('Log humidity');
    await user.seeNo('Everywhere');
    await user.type({ 'Humidity %': '68' });
    await user.tap('Save', /^A,/, 'All readings', /^Delete the 68%/, 'Delete for this item');
    await user.see('No readings yet');
    await user.tap(
      'Back',
      /^B,.*68%$/,
      'All readings',
      /^Delete the 68%/,
      'Delete for all 2 items',
    );
    await user.see('No readings yet');
    await user.tap('Back');
    await user.see('C, Aging, 1 on hand');
  },

  async 'an old reading shows its age, and readings of one day their time'(user) {
    const readings = [aReading({ recordedAt: NOW - 548 * DAY })];
    await user.start({ items: [anItem({ id: 'item', humidityPct: 69 })], readings });
    await user.tap(
      'Settings',
      'Aging reminders',
      'Inventory',
      /18 months ago, humidity 69%, Check due$/,
    );
    await user.see('the latest 18 months ago');
    await user.tap('Log humidity', 'Mark checked');
    await user.type({ 'Humidity %': '80' });
    await user.tap('Save');
    await user.see('80% high', 'Check due');
    await user.tap('Log humidity');
    await user.type({ 'Humidity %': '70' });
    await user.tap('Save');
    await user.see('Last checked today');
    await user.tap('All readings');
    await user.seeList(/^Delete the (.+) reading of Jan 7, 2027, 12:0\d PM$/, ['70%', '80%']);
  },
};
