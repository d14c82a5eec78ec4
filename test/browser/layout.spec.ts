import { expect } from '@playwright/test';
import { enlargeText } from '../../dev/browser/chromium';
import { sampleJournal } from '../../dev/sample/collection';
import { extremeJournal } from '../../dev/sample/extremes';
import { CARDS, NOW, TIMELINE } from '../scenarios/user';
import { anItem, aTasting } from '../support/records';
import { test } from './fixtures';

const SMALL = { width: 320, height: 568 };
const WHOLE = { ratio: 0.99 };

for (const [width, textScale] of [
  [320, 1],
  [390, 1],
  [320, 2],
]) {
  test.describe(`at ${width} px and ${textScale}x text`, () => {
    test.use({ viewport: { width, height: 1600 } });
    test.beforeEach(({ page }) => enlargeText(page, textScale));

    test('80 characters of name and factory push nothing off the card', async ({ user, hands }) => {
      await user.start(extremeJournal(NOW));
      const card = hands.control(/^Doble Corona/);
      await expect(card.getByText(/^999 in /)).toBeInViewport(WHOLE);
      for (const words of ['Dominican Republic · 2015', '79.5% high', / ago$/]) {
        const text = card.getByText(words, { exact: true });
        await expect(text).toBeInViewport(WHOLE);
        expect(await text.evaluate(own => own.scrollWidth - own.clientWidth)).toBe(0);
      }
    });

    test('the longest label fits its button', async ({ user, hands }) => {
      await user.start({ items: [anItem()] });
      await user.tap('Sort');
      const overflow = await hands.text('Rating').evaluate(label => {
        label.textContent = 'Delete for all 5,000 items';
        return label.scrollWidth - label.clientWidth;
      });
      expect(overflow).toBe(0);
    });

    test("Inventory's header leaves a small phone room for the list", async ({ user, hands }) => {
      await user.start({ items: [anItem()] });
      expect((await hands.control(/^Reserva/).boundingBox()).y).toBeLessThan(0.45 * SMALL.height);
    });

    test('choosing tags moves none of them', async ({ user, page }) => {
      await user.start({ items: [anItem()] });
      await user.tap(/^Reserva/, 'Add tasting');
      const tags = page.getByRole('checkbox');
      const places = () =>
        tags.evaluateAll(all => all.map(tag => tag.getBoundingClientRect().toJSON()));
      const before = await places();
      for (const tag of await tags.all()) await tag.dispatchEvent('click');
      await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(20);
      expect(await places()).toEqual(before);
    });
  });
}

test('Next visits every field, each in view with Save above the keyboard', async ({
  user,
  hands,
  page,
}) => {
  await page.setViewportSize(SMALL);
  await user.start();
  await user.tap('Add item');
  await page.setViewportSize({ ...SMALL, height: 300 });
  const fields =
    'Name,Brand,Line,Vitola,Factory,Country,Production year,Wrapper,Binder,Quantity,Humidity %,Price each,Location';
  for (const label of fields.split(',')) {
    await expect(hands.field(label)).toBeFocused();
    await expect(hands.field(label)).toBeInViewport(WHOLE);
    await expect(hands.control('Save')).toBeInViewport(WHOLE);
    await page.keyboard.press('Enter');
  }
  await user.tap('Save');
  await expect(hands.field('Name')).toBeFocused();
  await expect(hands.text('Enter a name')).toBeInViewport(WHOLE);
});

test('the notes stay in view as the keyboard comes', async ({ user, hands, page }) => {
  await page.setViewportSize(SMALL);
  await user.start({ items: [anItem()] });
  await user.tap(/^Reserva/, 'Add tasting');
  await hands.field('Notes').click();
  await page.setViewportSize({ ...SMALL, height: 320 });
  await expect(hands.field('Notes')).toBeInViewport(WHOLE);
  await expect(hands.control('Take one from the humidor')).toBeInViewport(WHOLE);
});

test('on a small phone, one control in view leads to the notes', async ({ user, hands, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const item = anItem();
  await user.start({
    items: [item],
    tastings: [aTasting({ itemId: item.id, flavorTags: ['Hay'] })],
  });
  await user.tap(/^Reserva/, 'Add tasting');
  for (const name of ['Add notes', 'Same tags', /^Last time/]) {
    await expect(hands.control(name)).toBeInViewport(WHOLE);
  }
  await user.tap('Add notes');
  await expect(hands.field('Notes')).toBeFocused();
  await expect(hands.field('Notes')).toBeInViewport(WHOLE);
});

test('on its side with the keyboard up, a form still shows its field and can be saved', async ({
  user,
  hands,
  page,
}) => {
  await user.start();
  await user.tap('Add item');
  await page.setViewportSize({ width: 844, height: 150 });
  await page.keyboard.type('Toro');
  await expect(hands.field('Name')).toBeInViewport(WHOLE);
  await user.tap('Save');
  await user.see('Toro', 'On hand');
});

test("a box that was just saved is brought into view, and its name stays in its detail's header", async ({
  user,
  hands,
  page,
}) => {
  await page.setViewportSize(SMALL);
  await user.start(sampleJournal('small', 1, NOW));
  await user.tap('Add item');
  await user.type({ Name: 'Zafiro', Notes: 'A line\n'.repeat(30) });
  await user.tap('Save');
  await user.see('On hand');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await expect(hands.text('Zafiro').last()).not.toBeInViewport();
  await expect(hands.text('Zafiro').first()).toBeInViewport(WHOLE);
  await user.tap('Back');
  await expect(hands.control(/^Zafiro/)).toBeInViewport(WHOLE);
});

test("Timeline's month stays pinned, and a tap on the tab goes to the top", async ({
  user,
  hands,
  page,
}) => {
  const item = anItem();
  const tastings = Array.from({ length: 40 }, (_, n) =>
    aTasting({ itemId: item.id, notes: `Note ${n}` }),
  );
  await user.start({ items: [item], tastings });
  await user.tap('Timeline');
  await hands.text('Note 38').hover();
  await page.mouse.wheel(0, 1500);
  await expect(hands.text('Note 39')).not.toBeInViewport();
  await expect(hands.text('January 2025').last()).toBeInViewport(WHOLE);
  await user.tap('Timeline');
  await expect(hands.text('Note 39')).toBeInViewport(WHOLE);
});

for (const [tab, row, way] of [
  ['Inventory', CARDS, ['Increase quantity', 'Decrease quantity', 'Back']],
  ['Timeline', TIMELINE, ['Mild', 'Save']],
]) {
  test(`${tab} keeps its place after a change`, async ({ user, hands, page }) => {
    await user.start(sampleJournal('large', 1, NOW));
    await user.tap(/^Aging \d/, tab);
    const [first] = (await user.look()).labels.filter(label => row.test(label));
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 5000);
    await user.seeNo(first);
    const middle = hands.control((await user.look()).labels.filter(label => row.test(label))[4]);
    await middle.hover();
    const place = await middle.boundingBox();
    // Not `click`, which would first scroll a row at the list's edge fully into view.
    await page.mouse.down();
    await page.mouse.up();
    await user.tap(...way);
    await expect.poll(() => middle.boundingBox()).toEqual(place);
  });
}

test('on a wide window the app is a phone-width column', async ({ user, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await user.start();
  expect(await page.getByRole('main').boundingBox()).toMatchObject({ x: 400, width: 480 });
});

test('in dark mode the page is dark before any script has come', async ({ page, url }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.route('**/*.js', route => route.abort());
  await page.goto(url);
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(23, 18, 14)');
});
