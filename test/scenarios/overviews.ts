import assert from 'node:assert/strict';
import { anItem, aTasting } from '../support/records';
import { TIMELINE, type Scenarios } from './user';

const items = () => [anItem({ id: 'item', stage: 'Opened', quantity: 2 })];

export const overviews: Scenarios = {
  async 'the Timeline has a heading for each month, and a row opens its tasting'(user) {
    const tastings = ['2025-12-31', '2026-03-01', '2026-01-01'].map(tastedOn =>
      aTasting({ tastedOn }),
    );
    await user.start({ items: items(), tastings });
    await user.tap('Timeline');
    await user.seeInARow(
      ...['March 2026', 'Reserva 52', '', 'Mar 1'],
      ...['January 2026', 'Reserva 52', '', 'Jan 1'],
      ...['December 2025', 'Reserva 52', '', 'Dec 31'],
    );
    await user.tap(/Jan 1, 2026/, 'Honey', 'Save', /Mar 1, 2026$/, 'Delete', 'Delete');
    await user.seeList(TIMELINE, ['Reserva 52, Jan 1, 2026, Honey', 'Reserva 52, Dec 31, 2025']);
  },

  async 'a search finds a word at the end of a long note, and the edit form leads to its item'(
    user,
  ) {
    const notes = `${'Even burn. '.repeat(181)}Marzipan.`;
    const boxes = ['Tres Lomas', 'Casa Almendro'].map(brand => anItem({ name: 'Robusto', brand }));
    const tastings = [aTasting({ itemId: boxes[0].id, notes }), aTasting({ itemId: boxes[1].id })];
    assert.equal(notes.length, 2000);
    await user.start({ items: boxes, tastings });
    await user.tap('Timeline');
    await user.type({ Search: 'marzipan' });
    await user.see('1 of 2 tastings', 'Tres Lomas', /^….{1,24}Marzipan\.$/);
    await user.tap(/^Robusto, Tres Lomas/);
    await user.see('Robusto · Tres Lomas');
    await user.tap('Open Robusto (Tres Lomas)');
    await user.see('On hand', 'Tres Lomas');
  },

  async 'Add tasting in Timeline lists the boxes on hand, last tasted first'(user) {
    const boxes = [
      { id: 'A' },
      { id: 'B' },
      { id: 'C' },
      { id: 'D', quantity: 0 },
      { id: 'E', stage: 'Finished' },
    ];
    const tastings = ['B', 'C', 'D'].map(itemId => aTasting({ itemId }));
    await user.start({ items: boxes.map(box => anItem({ ...box, name: box.id })), tastings });
    await user.tap('Timeline', 'Add tasting');
    await user.seeList(/^(.), 1 on hand$/, ['C', 'B', 'A']);
    await user.tap('A, 1 on hand', '3 stars', 'Save', 'Mark Opened');
    await user.see('4 tastings', 'A, Jan 7, 2027, 3 stars');
  },

  async 'a cigar that is not in the humidor leaves nothing until it is saved, and survives a kill'(
    user,
  ) {
    await user.start();
    await user.tap('Timeline', 'Add tasting', 'Not in the humidor', 'Hay', 'Save');
    await user.see('Enter a name');
    await user.type({ Name: 'A gift' });
    await user.restart();
    await user.tap('Not now');
    await user.see('Your humidor is empty');
    await user.tap('Timeline', 'Add tasting', 'Not in the humidor', 'Resume', 'Save');
    await user.seeList(TIMELINE, ['A gift, Jan 7, 2027, Hay']);
    await user.tap('Inventory');
    await user.see('A gift, Finished, 0 on hand');
  },

  async "Compare years has each year's latest notes, with the rest a tap away"(user) {
    const written = {
      '2024-01-01': 'Young',
      '2025-01-01': 'Settling',
      '2025-06-01': 'Round',
      '2025-07-01': null,
    };
    const tastings = Object.entries(written).map(([tastedOn, notes]) =>
      aTasting({ tastedOn, notes }),
    );
    await user.start({ items: items(), tastings });
    await user.tap(/^Reserva/, 'Compare years');
    await user.seeInARow('Notes from 2024', 'Jan 1', 'Young', 'Notes from 2025', 'Jun 1', 'Round');
    await user.seeNo('Settling');
    await user.tap('Show all 2 from 2025');
    await user.see('Settling');
  },

  async 'Try next answers in a tie, and falls back on the next best category'(user) {
    const flavorTags = ['Coffee', 'Cedar', 'Earth', 'Leather'];
    const tastings = [5, 4].map(rating => aTasting({ rating, flavorTags }));
    const gone = anItem({ id: 'gone', name: 'Gone', quantity: 0 });
    const loved = [5, 5].map(rating =>
      aTasting({ itemId: 'gone', rating, flavorTags: ['Citrus'] }),
    );
    await user.start({ items: [...items(), gone], tastings: [...tastings, ...loved] });
    await user.tap('Insights');
    await user.seeInARow(
      'You rate Bright highest: 5.0. You have none of those on hand.',
      'Next best: Wood & earth, 4.5',
      'Reserva 52',
    );
    await user.tap('Inventory', /^Gone/, 'Delete', 'Delete', 'Insights');
    await user.seeInARow('You rate Wood & earth highest: 4.5', 'Reserva 52');
  },

  async 'Compare years gives each year its figures, and needs two years'(user) {
    const tastings = [
      aTasting({ tastedOn: '2024-01-01' }),
      aTasting({ tastedOn: '2025-01-01', rating: 4, flavorTags: ['Hay'] }),
      aTasting({ tastedOn: '2025-02-01', rating: 5 }),
      aTasting({ tastedOn: '2025-03-01' }),
    ];
    await user.start({ items: items(), tastings });
    await user.tap(/^Reserva/, 'Compare years');
    await user.seeInARow('2024', '1 tasting · average –', '2025', '3 tastings · average 4.5');
    await user.see('Hay: 0% in 2024, 33% in 2025');
    await user.tap('Back', 'Jan 1, 2024', 'Delete', 'Delete', 'Compare years');
    await user.see('Log tastings in at least two years to compare.');
  },

  async 'Try next gives its reason, and follows a deleted tasting at once'(user) {
    const tastings = [4, 5].map(rating => aTasting({ rating, flavorTags: ['Coffee'] }));
    await user.start({ items: items(), tastings });
    await user.tap('Insights');
    await user.seeInARow('Try next', 'You rate Cocoa & coffee highest: 4.5', 'Reserva 52');
    await user.tap(/match$/, /^Jan 15, 2025, 5 stars/, 'Delete', 'Delete', 'Back');
    await user.see(/^Rate 2 tastings with tags/);
  },

  async 'a long category expands, and items in none are counted'(user) {
    const cocoa = ['A', 'B', 'C', 'D'].map(name => anItem({ name, flavorTags: ['Cocoa'] }));
    const mixed = anItem({ flavorTags: ['Cocoa', 'Pepper', 'Cedar', 'Cream'] });
    await user.start({ items: [...cocoa, mixed] });
    await user.tap('Insights');
    await user.see('1 tagged item is too mixed for any one category.');
    await user.seeList(/^(.), .* match$/, ['A', 'B', 'C']);
    await user.tap('Show all 4 in Cocoa & coffee');
    await user.seeList(/^(.), .* match$/, ['A', 'B', 'C', 'D']);
    await user.tap('Show fewer in Cocoa & coffee');
    await user.seeList(/^(.), .* match$/, ['A', 'B', 'C']);
  },
};
