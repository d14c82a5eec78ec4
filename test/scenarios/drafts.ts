import { anItem, aTasting } from '../support/records';
import { DAY, JOURNAL, type Scenarios, type User } from './user';

const RESERVA = /^Reserva 52/;
const items = () => [anItem({ id: 'item', stage: 'Opened' })];

async function beKilledWhileWriting(user: User) {
  await user.start({ items: items() });
  await user.tap(RESERVA, 'Add tasting', '4 stars', 'Cocoa', 'Hay');
  await user.type({ Notes: 'The first third is' });
  await user.restart();
}

async function seeNoDraftAtLaunch(user: User) {
  await user.restart();
  await user.tap('Settings');
  await user.see('Aging reminders');
}

export const drafts: Scenarios = {
  async 'half a note comes back after the app is killed, under its own date'(user) {
    await beKilledWhileWriting(user);
    await user.passTime(DAY);
    await user.tap('Resume');
    await user.seeValues({ Notes: 'The first third is' });
    await user.seeChosen('4 stars', 'Cocoa', 'Hay');
    await user.tap('Save');
    await user.seeList(JOURNAL, ['Jan 7, 2027, 4 stars, Cocoa, Hay, The first third is']);
    await seeNoDraftAtLaunch(user);
  },

  async 'a draft that is put off counts nowhere, and a second does not overwrite it'(user) {
    await beKilledWhileWriting(user);
    await user.tap('Not now', 'Timeline');
    await user.see('No tastings yet');
    await user.tap('Insights');
    await user.see('No flavors to group yet');
    await user.tap('Inventory', RESERVA, 'Add tasting', 'Start fresh');
    await user.type({ Notes: 'Another evening' });
    await user.restart();
    await user.tap('Resume', 'Save', 'Back', 'Resume', 'Save');
    await user.seeList(/^Jan 7.*, (.+)$/, ['The first third is', 'Another evening']);
  },

  async 'leaving asks first, and Discard removes the draft'(user) {
    await beKilledWhileWriting(user);
    await user.tap('Resume', 'Cancel', 'Keep editing', 'Cancel', 'Discard');
    await user.see('1 item · 1 cigar');
    await seeNoDraftAtLaunch(user);
  },

  async 'deleting the item removes its draft'(user) {
    await beKilledWhileWriting(user);
    await user.tap('Not now', RESERVA, 'Delete', 'Delete');
    await user.see('Your humidor is empty');
    await seeNoDraftAtLaunch(user);
  },

  async 'an edit that was cut off resumes as an edit'(user) {
    await user.start({ items: items(), tastings: [aTasting({ rating: 3 })] });
    await user.tap(RESERVA, JOURNAL);
    await user.type({ Notes: 'On second thought' });
    await user.restart();
    await user.tap('Resume', 'Save', /^Reserva 52, Opened/);
    await user.seeList(JOURNAL, ['Jan 15, 2025, 3 stars, On second thought']);
  },
};
