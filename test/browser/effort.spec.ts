import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { sql } from '../../dev/browser/database';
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

test('ten boxes of three lines take at most 2 taps each, and are stored as meant', async ({
  user,
  hands,
  page,
}) => {
  const lines = [
    ['Valle Hondo', 'Serie Oscura', 'Fábrica San Telmo', 'Nicaragua'],
    ['Valle Hondo', 'Clásico', 'Taller del Norte', 'Honduras'],
    ['Casa Almendro', 'Serie Oscura', 'La Ceiba', 'Dominican Republic'],
  ];
  const boxes = [0, 0, 1, 2, 1, 0, 2, 2, 1, 0].map((line, n) => [
    `Box ${n}`,
    ...lines[line],
    2015 + n,
    10 + n,
  ]);
  const typeEach = (...values) => page.keyboard.type(values.map(value => `${value}\n`).join(''));
  const seen = new Set();
  await user.start();
  await user.tap('Add item');
  const effort = await countEffort(page);

  for (const [n, [name, brand, line, factory, country, year, quantity]] of boxes.entries()) {
    const { taps } = await effort();
    await expect(hands.field('Name')).toBeFocused();
    await typeEach(name, brand);
    if (seen.has(factory) && n % 2 === 0) {
      await user.tap(line);
      await typeEach('Toro', '', '');
    } else {
      // Straight through, over whatever the app has filled in.
      await typeEach(line, 'Toro', factory, country);
    }
    await typeEach(year, '', '', quantity, '', '', n === 0 ? 'Cabinet' : '');
    await user.tap('Save and add another');
    await user.see(`Saved ${name}`);
    expect((await effort()).taps - taps).toBeLessThanOrEqual(2);
    seen.add(factory);
  }

  const columns = 'name, brand, line, factory, country, productionYear, quantity, vitola, location';
  const stored = await sql(page, `SELECT ${columns} FROM item ORDER BY name`);
  expect(stored.map(Object.values)).toEqual(boxes.map(box => [...box, 'Toro', 'Cabinet']));
});

test('a round of 30 boxes takes 3 taps, and each lists it after a restart', async ({
  user,
  page,
}) => {
  const names = Array.from({ length: 30 }, (_, n) => `Box ${n + 10}`);
  const boxes = names.map(name => anItem({ name, location: 'Cabinet' }));
  await user.start({ items: [...boxes, anItem({ location: 'Desk' })] });
  const effort = await countEffort(page);
  await user.tap('Log humidity', 'Cabinet');
  await page.keyboard.type('68.5');
  await user.tap('Save');
  await user.see('Undo');
  expect(await effort()).toEqual({ fields: 1, taps: 3, scrolls: 0 });

  await user.restart();
  for (const name of names) {
    await user.type({ Search: name });
    await user.tap(new RegExp(`^${name}.*68.5%`), 'All readings');
    await user.see(/^Delete the 68.5%/);
    // With no pointer, so that there is no tap guard to wait for.
    await user.tapQuickly('Back', 1);
    await user.tapQuickly('Back', 1);
  }
  await user.type({ Search: 'Reserva' });
  await user.tap(/^Reserva/);
  await user.see('No readings yet');
});

test('a cigar at a lounge, with two tags and a rating, takes 7 taps', async ({ user, page }) => {
  await user.start({ items: [known()] });
  const effort = await countEffort(page);
  await user.tap('Timeline', 'Add tasting');
  await page.keyboard.type('House Corona');
  await user.tap('Not in the humidor', 'Cocoa', 'Citrus', '4 stars', 'Save');
  await user.see(/^House Corona, Jan 7, 2027.*4 stars, Cocoa, Citrus/);
  expect(await effort()).toEqual({ fields: 1, taps: 7, scrolls: 0 });
});

for (const name of ['ledger.csv', 'no-name.tsv', 'smoking-log.csv']) {
  test(`${name} comes in with 2 taps besides the file dialog, and its code loads only then`, async ({
    user,
    page,
  }) => {
    const scripts = [];
    page.on('request', request => scripts.push(request.url()));
    await user.start();
    await page.waitForLoadState('networkidle');
    expect(scripts.join()).not.toContain('onDemand');
    const effort = await countEffort(page);
    await user.pickFile(
      'Import a spreadsheet',
      name,
      readFileSync(`test/features/spreadsheets/samples/${name}`),
    );
    await user.tap('Import');
    await user.see('Undo');
    expect(await effort()).toMatchObject({ taps: 2, scrolls: 0 });
    expect(scripts.join()).toContain('onDemand');
  });
}
