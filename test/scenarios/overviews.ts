import { anItem, aTasting } from '../support/records';
import { TIMELINE, type Scenarios } from './user';

const items = () => [anItem({ id: 'item', stage: 'Opened', quantity: 2 })];

export const overviews: Scenarios = {
  async 'the Timeline has year and month headings, and a row opens its tasting'(user) {
    const tastings = ['2025-12-31', '2026-03-01', '2026-01-01'].map(tastedOn =>
      aTasting({ tastedOn }),
    );
    await user.start({ items: items(), tastings });
    await user.tap('Timeline');
    await user.seeInARow(
      ...['2026', 'March 2026', '1', 'Sun', 'Reserva 52'],
      ...['January 2026', '1', 'Thu', 'Reserva 52'],
      ...['2025', 'December 2025', '31', 'Wed', 'Reserva 52'],
    );
    await user.tap(/Jan 1, 2026/, 'Honey', 'Save', /Mar 1, 2026$/, 'Delete', 'Delete');
    await user.seeList(TIMELINE, ['Reserva 52, Jan 1, 2026, Honey', 'Reserva 52, Dec 31, 2025']);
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
