import { expect, type Page } from '@playwright/test';
import { anItem } from '../support/records';
import { test } from './fixtures';

/** Counts in the page itself, from now on. */
async function countEffort(page: Page) {
  const effort = await page.evaluateHandle(() => {
    const count = { taps: 0, scrolls: 0, fields: new Set() };
    addEventListener('pointerdown', () => (count.taps += 1), true);
    addEventListener('scroll', () => (count.scrolls += 1), true);
    addEventListener('input', ({ target }) => count.fields.add(target), true);
    return count;
  });
  return () => effort.evaluate(count => ({ ...count, fields: count.fields.size }));
}

const known = () =>
  anItem({
    brand: 'Valle Hondo',
    line: 'Serie Oscura',
    factory: 'Fábrica San Telmo',
    country: 'Nicaragua',
    productionYear: 2019,
    stage: 'Opened',
    quantity: 6,
  });

test('another box of a known cigar takes 2 typed fields and 4 taps', async ({
  user,
  hands,
  page,
}) => {
  await user.start({ items: [known()] });
  const effort = await countEffort(page);
  await user.tap(/^Reserva 52/, 'Add another like this');
  await page.keyboard.type('2024');
  await hands.field('Quantity').click({ delay: 100 });
  await page.keyboard.type('20');
  await user.tap('Save');
  await user.see('20 on hand');
  expect(await effort()).toEqual({ fields: 2, taps: 4, scrolls: 0 });
  await user.tap('Back');
  await user.see(
    'Reserva 52, Valle Hondo, Serie Oscura, Nicaragua, 2024, Fábrica San Telmo, Aging, 20 on hand',
  );
});

test('a tasting with two tags, a rating and one off the stock takes 6 taps', async ({
  user,
  page,
}) => {
  await user.start({ items: [known()] });
  await user.tap(/^Reserva 52/, 'Add tasting', 'Take one from the humidor', 'Save', 'Back');
  const effort = await countEffort(page);
  await user.tap(/5 on hand/, 'Add tasting', 'Cocoa', 'Citrus', '4 stars', 'Save');
  await user.see('4 on hand', 'Jan 7, 2027, at 8 years, 4 stars, Cocoa, Citrus');
  expect(await effort()).toEqual({ fields: 0, taps: 6, scrolls: 0 });
});
