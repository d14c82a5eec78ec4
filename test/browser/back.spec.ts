import { expect } from '@playwright/test';
import { anItem } from '../support/records';
import { test } from './fixtures';

test("the browser's Back closes a sheet, asks about changes, and leaves only from Inventory", async ({
  user,
  page,
  url,
}) => {
  await user.start({ items: [anItem()] });
  await user.tap(/^Reserva/, 'Delete');
  await page.goBack();
  await user.see('Reserva 52', 'On hand');

  await user.tap('Add tasting', 'Cocoa');
  for (let time = 0; time < 4; time += 1) {
    await page.goBack();
    await user.see('Discard your changes?');
    await page.goBack();
    await user.seeChosen('Cocoa');
  }
  await page.goBack();
  await user.tap('Discard');
  await user.see('On hand');
  await page.goBack();
  await user.tap('Settings');
  await page.goBack();
  await user.see('Add item');

  expect(page.url()).toBe(url);
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});
