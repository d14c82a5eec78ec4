import { anItem, aTasting } from '../support/records';
import { JOURNAL, type Scenarios } from './user';

const RESERVA = /^Reserva 52/;
const TAKE_ONE = 'Take one from the humidor';
const box = (fields = {}) => [anItem({ id: 'item', stage: 'Opened', quantity: 5, ...fields })];
const lastTime = () =>
  aTasting({
    tastedOn: '2026-11-14',
    rating: 5,
    strength: 'Medium',
    flavorTags: ['Cocoa', 'Cream'],
    notes: 'A long, even burn.',
  });

export const tastings: Scenarios = {
  async 'all 20 tags show under their categories'(user) {
    await user.start({ items: box() });
    await user.tap(RESERVA, 'Add tasting');
    await user.seeInARow(
      ...['Cocoa & coffee', 'Cocoa', 'Coffee', 'Caramel'],
      ...['Pepper & spice', 'Pepper', 'Spice', 'Cinnamon'],
      ...['Wood & earth', 'Cedar', 'Wood', 'Earth', 'Leather', 'Tobacco', 'Hay', 'Mineral'],
      ...['Sweet & creamy', 'Cream', 'Sweet', 'Honey', 'Vanilla', 'Nuts'],
      ...['Bright', 'Floral', 'Citrus'],
    );
  },

  async 'a second tap clears a star or strength, and the date alone is enough'(user) {
    await user.start({ items: box() });
    await user.tap(RESERVA, 'Add tasting', '1 star', 'Mild');
    await user.seeChosen('1 star', 'Mild');
    await user.tap('1 star', 'Mild', 'Save');
    await user.seeList(JOURNAL, ['Jan 7, 2027']);
  },

  async 'last time is shown but not prefilled, and Same tags adds its tags to those chosen'(user) {
    const older = aTasting({ tastedOn: '2025-01-01', flavorTags: ['Hay'] });
    await user.start({ items: box(), tastings: [lastTime(), older] });
    await user.tap(RESERVA, 'Add tasting');
    await user.tap('Last time, Nov 14, 2026, 5 stars, Cocoa, Cream');
    await user.seeInARow('Same tags', 'Medium', 'A long, even burn.');
    await user.seeChosen();
    await user.tap('Cocoa', 'Hay', 'Same tags');
    await user.seeChosen('Cocoa', 'Hay', 'Cream');
    await user.seeValues({ Notes: '' });
    await user.pickDate('Date', '2026-07-04');
    await user.see('Last time, Jan 1, 2025, Hay');
  },

  async 'the stock switch follows the date until touched, and only a choice for today is remembered'(
    user,
  ) {
    await user.start({ items: box() });
    await user.tap(RESERVA, 'Add tasting', TAKE_ONE, 'Save', 'Add tasting');
    await user.pickDate('Date', '2027-01-06');
    await user.seeChosen();
    await user.pickDate('Date', '2027-01-07');
    await user.seeChosen(TAKE_ONE);
    await user.tap(TAKE_ONE);
    await user.pickDate('Date', '2027-01-05');
    await user.tap('Save', 'Add tasting');
    await user.seeChosen(TAKE_ONE);
  },

  async 'a tasting that took one can be deleted with that one put back'(user) {
    await user.start({ items: box({ brand: 'Tres Lomas' }), tastings: [lastTime()] });
    await user.tap(RESERVA, 'Add tasting', TAKE_ONE, 'Save', /^Nov 14/, 'Delete');
    await user.see('This deletes the Nov 14, 2026 tasting of Reserva 52 (Tres Lomas).');
    await user.seeNo('Delete and put one back');
    await user.tap('Cancel', 'Cancel', 'Jan 7, 2027', 'Delete', 'Delete and put one back');
    await user.see('5 on hand', '1 · average 5.0');
  },

  async 'the stock switch starts off, is remembered, and goes off for an earlier day'(user) {
    await user.start({ items: box() });
    await user.tap(RESERVA, 'Add tasting', TAKE_ONE, 'Save');
    await user.see('4 on hand', 'Jan 7, 2027');
    await user.restart();
    await user.tap(RESERVA, 'Add tasting');
    await user.seeChosen(TAKE_ONE);
    await user.pickDate('Date', '2027-01-02');
    await user.seeChosen();
    await user.tap('Save');
    await user.see('4 on hand', 'Jan 2, 2027');
    await user.tap('Add tasting');
    await user.seeChosen(TAKE_ONE);
  },

  async 'the last cigar of an Aging box brings one offer, after the save'(user) {
    await user.start({ items: box({ stage: 'Aging', quantity: 1 }) });
    await user.tap(RESERVA, 'Add tasting', TAKE_ONE, 'Save');
    await user.seeInARow('Mark Finished', 'Mark Opened', 'Not now');
    await user.tap('Not now', 'Jan 7, 2027', '2 stars', 'Save');
    await user.see('0 on hand', 'Jan 7, 2027, 2 stars');
    await user.seeChosen('Aging');
    await user.tap('Add tasting');
    await user.see('New tasting');
    await user.seeNo(TAKE_ONE);
  },

  async 'a future date is refused, and one before the purchase only warns'(user) {
    await user.start({ items: box({ purchaseDate: '2026-05-01' }) });
    await user.tap(RESERVA, 'Add tasting');
    await user.pickDate('Date', '2027-01-08');
    await user.tap('Save');
    await user.see("The date can't be in the future");
    await user.pickDate('Date', '2026-04-30');
    await user.see('This is before the purchase date, May 1, 2026');
    await user.tap('Save');
    await user.seeList(JOURNAL, ['Apr 30, 2026']);
  },

  async 'notes are counted near their limit, an emoji as one, and never cut'(user) {
    await user.start({ items: box() });
    await user.tap(RESERVA, 'Add tasting');
    await user.type({ Notes: '🍫'.repeat(1900) });
    await user.see('1,900 of 2,000 characters');
    await user.type({ Notes: '🍫'.repeat(2001) });
    await user.tap('Save');
    await user.see('Too long: 2,001 of 2,000 characters');
    await user.seeValues({ Notes: '🍫'.repeat(2001) });
  },

  async 'a failed save keeps everything, and a double tap then gives one tasting'(user) {
    await user.start({ items: box() });
    await user.tap(RESERVA, 'Add tasting');
    await user.failWrites(true);
    await user.type({ Notes: 'Half a thought' });
    await user.tap('4 stars', 'Cedar', TAKE_ONE, 'Save');
    await user.see("Couldn't save", 'Leaves 4', /^No draft could be kept/);
    await user.seeChosen('4 stars', 'Cedar', TAKE_ONE);
    await user.failWrites(false);
    await user.tapQuickly('Save', 2);
    await user.see('4 on hand');
    await user.restart();
    await user.tap(/^Reserva 52, Opened, 4 on hand/);
    await user.seeList(JOURNAL, ['Jan 7, 2027, 4 stars, Cedar, Half a thought']);
  },

  async 'editing the notes keeps the rest, and neither that nor deleting moves the count'(user) {
    await user.start({ items: box(), tastings: [lastTime()] });
    await user.tap(RESERVA, JOURNAL);
    await user.type({ Notes: 'Better now.' });
    await user.tap('Save', 'Nov 14, 2026, 5 stars, Medium, Cocoa, Cream, Better now.', 'Delete');
    await user.see(/^This deletes the Nov 14, 2026 tasting of Reserva 52/);
    await user.tap('Delete');
    await user.see('5 on hand', /^None yet/);
  },

  async 'the journal is newest first, with ages, under the average and the usual tags'(user) {
    const written = [
      aTasting({ tastedOn: '2026-02-01', rating: 5, flavorTags: ['Cocoa', 'Hay'] }),
      aTasting({ tastedOn: '2022-12-31', rating: 2 }),
      aTasting({ tastedOn: '2026-02-01', flavorTags: ['Hay'] }),
    ];
    await user.start({ items: box({ productionYear: 2022 }), tastings: written });
    await user.tap(RESERVA);
    await user.see('3 · average 3.5', 'Most often: Hay, Cocoa');
    await user.seeList(JOURNAL, [
      'Feb 1, 2026, at 4 years, Hay',
      'Feb 1, 2026, at 4 years, 5 stars, Cocoa, Hay',
      'Dec 31, 2022, in its first year, 2 stars',
    ]);
  },
};
