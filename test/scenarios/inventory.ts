import { anItem, aReading, aTasting } from '../support/records';
import { CARDS, type Scenarios } from './user';

const PADRON = 'Padrón 1964 Anniversary';
const boxes = () => [
  anItem({ name: 'No. 10', stage: 'Opened', quantity: 4, purchaseDate: '2026-01-01' }),
  anItem({ name: 'No. 2', brand: 'H. Upmann', productionYear: 2021, purchaseDate: '2024-01-01' }),
  anItem({ name: PADRON, country: 'Nicaragua', productionYear: 2019, quantity: 20 }),
  anItem({ name: '100% Ligero', factory: 'El Roble', stage: 'Finished', quantity: 0 }),
];

export const inventory: Scenarios = {
  async 'a missing part of the origin leaves no separator'(user) {
    await user.start({ items: boxes() });
    await user.seeInARow('100% Ligero', 'Finished', 'El Roble', '0 on hand');
    await user.seeInARow('No. 2', 'Aging', 'H. Upmann', '2021', '1 on hand');
    await user.seeInARow('No. 10', 'Opened', '4 on hand');
  },

  async 'search takes words as people type them, and has no wildcards'(user) {
    await user.start({ items: boxes() });
    const searches = {
      'padron 2019 nicaragua': PADRON,
      'h upmann': 'No. 2',
      '100%': '100% Ligero',
    };
    for (const [Search, found] of Object.entries(searches)) {
      await user.type({ Search });
      await user.seeList(CARDS, [found]);
    }
    await user.type({ Search: '10' });
    await user.seeInARow('No. 10', 'Opened', '4 on hand', 'Partial matches', '100% Ligero');
    await user.type({ Search: 'lig' });
    await user.seeNo('Partial matches');
    await user.type({ Search: 'p_dron' });
    await user.see('No match');
    await user.tap('Show all items');
    await user.see('4 items · 25 cigars');
  },

  async 'the chips count and filter by stage'(user) {
    await user.start({ items: boxes() });
    await user.seeInARow('All 4', 'Aging 2', 'Opened 1', 'Finished 1');
    await user.tap('Aging 2');
    await user.seeList(CARDS, ['No. 2', PADRON]);
    await user.see('2 of 4 items · 21 cigars');
  },

  async 'the sort is remembered'(user) {
    await user.start({ items: boxes() });
    await user.seeList(CARDS, ['No. 2', 'No. 10', PADRON, '100% Ligero']);
    await user.seeInARow('Finished', '100% Ligero');
    await user.tap('Sort', 'Purchase date');
    await user.seeList(CARDS, ['No. 10', 'No. 2', PADRON, '100% Ligero']);
    await user.seeInARow('4 on hand', 'Jan 1, 2026');
    await user.tap('Sort', 'Production year');
    await user.restart();
    await user.seeList(CARDS, [PADRON, 'No. 2', 'No. 10', '100% Ligero']);
  },

  async 'the Rating sort puts the best average first'(user) {
    const items = ['A', 'B', 'C'].map(name => anItem({ name, id: name }));
    const tastings = [
      ['B', 3],
      ['C', 5],
      ['C', 4],
    ].map(([itemId, rating]) => aTasting({ itemId, rating }));
    await user.start({ items, tastings });
    await user.tap('Sort', 'Rating');
    await user.restart();
    await user.seeList(CARDS, ['C', 'B', 'A']);
    await user.see('4.5', '3.0');
  },

  async 'twenty quick taps move the count by twenty, and never past 999'(user) {
    await user.start({ items: [anItem({ quantity: 970 })] });
    await user.tap(/^Reserva/);
    await user.tapQuickly('Increase quantity', 20);
    await user.see('990 on hand');
    await user.tapQuickly('Increase quantity', 20);
    await user.tap('Decrease quantity');
    await user.see('998 on hand');
  },

  async 'Finished cigars are not counted, and refilling an empty box offers to reopen it'(user) {
    const items = [
      ['Finished', 20],
      ['Opened', 10],
      ['Finished', 0],
    ].map(([stage, quantity]) => anItem({ stage, quantity }));
    await user.start({ items });
    await user.see('3 items · 10 cigars');
    await user.tap(/ 0 on hand/, 'Increase quantity', 'Mark Opened', 'Back');
    await user.see('3 items · 11 cigars');
  },

  async 'a box that was just saved is not hidden by an earlier search or chip'(user) {
    await user.start({ items: boxes() });
    await user.type({ Search: 'no' });
    await user.tap(/^Opened \d/, 'Add item');
    await user.type({ Name: 'Alma' });
    await user.tap('Save', 'Back');
    await user.see(/^Alma, Aging/);
    await user.seeChosen('All 5');
  },

  async 'only a move backward asks first'(user) {
    await user.start({ items: [anItem()] });
    await user.tap(/^Reserva/, 'Finished');
    await user.seeChosen('Finished');
    await user.tap('Finished', 'Opened', 'Keep Finished');
    await user.seeChosen('Finished');
    await user.tap('Opened', 'Mark Opened');
    await user.seeChosen('Opened');
  },

  async 'deleting a mistyped reading brings back the one before'(user) {
    const readings = [65, 66, 75, 96].map(pct => aReading({ pct }));
    await user.start({ items: [anItem({ id: 'item', humidityPct: 96 })], readings });
    await user.tap(/humidity 96% high$/, 'All readings', /^Delete the 96%/, 'Delete');
    await user.seeList(/^Delete the (.+) reading/, ['75%', '66%', '65%']);
    await user.see('Deleted 96%', /^Humidity from .* 3 readings from 65% to 75% · none outside/);
    await user.tap('Back', 'Back');
    await user.see(/humidity 75%$/);
  },

  async 'on the detail screen, a failed write says so and changes nothing'(user) {
    await user.start({ items: [anItem({ quantity: 3 })] });
    await user.tap(/^Reserva/);
    await user.failWrites(true);
    for (const taps of [
      ['Decrease quantity'],
      ['Opened'],
      ['Mark checked'],
      ['Delete', 'Delete'],
    ]) {
      await user.passTime(5000);
      await user.seeNo("Couldn't save");
      await user.tap(...taps);
      await user.see("Couldn't save", '3 on hand', 'Not checked yet');
      await user.seeChosen('Aging');
    }
    await user.tap('Log humidity');
    await user.type({ 'Humidity %': '70' });
    await user.passTime(5000);
    await user.tap('Save');
    await user.see("Couldn't save");
    await user.failWrites(false);
    await user.tapQuickly('Save', 2);
    await user.seeInARow('70%', '1 reading');
  },
};
