import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { CONTROL_ROLES } from '../../dev/browser/hands';
import { takeTour } from '../../dev/screens/guide';
import { TOURS } from '../../dev/screens/tours';
import { anItem } from '../support/records';
import { test } from './fixtures';

/** Runs in the page. Names each control that is too small, and each text that leaves its box. */
function layoutFaults(roles: readonly string[]) {
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    );
  const small = shown(`input, textarea, ${roles.map(role => `[role=${role}]`)}`).filter(
    control => Math.min(control.offsetWidth, control.offsetHeight) < 44,
  );
  const spilling = shown('div[dir=auto]').filter(text => {
    const [own, parent] = [text, text.parentElement].map(each => each.getBoundingClientRect());
    const cut =
      text.scrollWidth > text.clientWidth + 1 && getComputedStyle(text).textOverflow !== 'ellipsis';
    const sideways = text.closest('[aria-label=Filter], [aria-label=Suggestions]');
    return cut || own.right > parent.right + 1 || (own.right > innerWidth && !sideways);
  });
  return [
    ...small.map(control => `Too small: ${control.ariaLabel}`),
    ...spilling.map(text => `Spills: ${text.textContent}`),
  ];
}

for (const [colorScheme, width, textScale] of [
  ['light', 390, 1],
  ['dark', 320, 2],
]) {
  test.describe(`${colorScheme}, at ${width} px and ${textScale}x text`, () => {
    test.use({ colorScheme, viewport: { width, height: 740 } });

    for (const [name, tour] of Object.entries(TOURS)) {
      test(`everyone can use the screens of the ${name} tour`, ({ page, url }) =>
        takeTour(tour, page, { url, textScale }, async stop => {
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const serious = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
          expect
            .soft([...serious, ...(await page.evaluate(layoutFaults, CONTROL_ROLES))], stop)
            .toEqual([]);
        }));
    }
  });
}

for (const opener of ['Delete', 'Log humidity']) {
  test(`the dialog behind ${opener} holds the focus, and Escape closes it`, async ({
    user,
    page,
  }) => {
    await user.start({ items: [anItem()] });
    await user.tap(/^Reserva/, opener);
    for (let press = 0; press < 5; press += 1) {
      await expect(page.getByRole('dialog').locator(':focus')).toHaveAccessibleName(/./);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Escape');
    await user.see('Reserva 52', 'No readings yet');
  });
}

test('the space bar works a tag, a star and a switch', async ({ user, hands }) => {
  await user.start({ items: [anItem()] });
  await user.tap(/^Reserva/, 'Add tasting');
  const controls = ['3 stars', 'Hay', 'Take one from the humidor'];
  for (const name of controls) await hands.control(name).press('Space');
  await user.seeChosen(...controls);
});
