import { aDraft, aForm } from '../support/cellar';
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

  async 'a draft that is put off shows on its item, and counts nowhere'(user) {
    await beKilledWhileWriting(user);
    await user.see(/“The first third is · Cocoa, Hay · 4 stars”$/);
    await user.tap('Not now', 'Timeline');
    await user.see('No tastings yet');
    await user.tap('Insights');
    await user.see('No flavors to group yet');
    await user.tap('Inventory', RESERVA);
    await user.see(/^None yet/);
    await user.tap('Draft, Unsaved tasting, 4 stars · Cocoa, Hay · The first third is');
    await user.seeValues({ Notes: 'The first third is' });
  },

  async 'starting fresh keeps the old draft until the first change, and makes no second'(user) {
    await beKilledWhileWriting(user);
    await user.tap('Not now', RESERVA, 'Add tasting', 'Discard and start fresh', 'Cancel');
    await user.tap('Add tasting', 'Discard and start fresh');
    await user.seeChosen();
    await user.type({ Notes: 'Another evening' });
    await user.restart();
    await user.tap('Resume', 'Save');
    await user.seeList(JOURNAL, ['Jan 7, 2027, Another evening']);
    await seeNoDraftAtLaunch(user);
  },

  async 'an old edit is not offered over a newer one that was saved'(user) {
    await user.start({ items: items(), tastings: [aTasting({ rating: 3 })] });
    await user.tap(RESERVA, JOURNAL);
    await user.type({ Notes: 'Old words' });
    await user.restart();
    await user.tap('Not now', RESERVA, JOURNAL, 'Discard and start fresh', '5 stars', 'Save');
    await user.seeList(JOURNAL, ['Jan 15, 2025, 5 stars']);
    await seeNoDraftAtLaunch(user);
  },

  async 'of several drafts a launch offers the newest, and Discard can be undone'(user) {
    const left = ['Older', 'Newest'].map((notes, updatedAt) => ({
      ...aDraft(aForm(notes, 'item'), { notes }),
      updatedAt,
    }));
    await user.start({ items: items(), drafts: left });
    await user.see(/“Newest”$/);
    await user.tap('Discard');
    await user.see('Draft discarded', '1 item · 1 cigar');
    await user.tap(
      'Undo',
      RESERVA,
      'Add tasting',
      'Resume',
      'Save',
      'Add tasting',
      'Resume',
      'Save',
    );
    await user.seeList(/^Jan 15, 2025, (.+)$/, ['Older', 'Newest']);
  },

  async 'half a new item comes back after a kill, and its origin still follows its line'(user) {
    const origin = { brand: 'Valle Hondo', line: 'Oscura', factory: 'San Telmo', country: 'Cuba' };
    await user.start({ items: [anItem(origin)] });
    await user.tap('Add item', 'Cedar');
    await user.type({ Name: 'Toro Gra', Brand: 'Valle Hondo', Line: 'Oscura', Country: 'Peru' });
    await user.restart();
    await user.tap('Not now', 'Add item');
    await user.see('Resume your new item?', /“Toro Gra · Valle Hondo/);
    await user.tap('Resume');
    await user.seeChosen('Aging', 'Cedar');
    await user.seeValues({ Name: 'Toro Gra', Factory: 'San Telmo' });
    await user.type({ Line: 'Clara' });
    await user.seeValues({ Factory: '', Country: 'Peru' });
    await user.tap('Save');
    await seeNoDraftAtLaunch(user);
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
