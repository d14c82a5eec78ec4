import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { denyNotifications } from '../../dev/browser/chromium';
import { databaseIdle, failWrites, watchDatabase } from '../../dev/browser/database';
import { handsOn } from '../../dev/browser/hands';
import { DAY, NOW, type Host } from '../scenarios/user';
import { lookAtPage, watchNotifications } from './look';

/** Playwright's clock, like setTimeout, overflows at 24.8 days. */
const LONGEST_JUMP = 20 * DAY;

export function browserHost(page: Page, url: string): Host {
  const context = page.context();

  async function open() {
    await page.goto(url);
    await page.getByRole('heading').first().waitFor();
  }

  return {
    async start(records) {
      await watchDatabase(context);
      await context.addInitScript(watchNotifications);
      await context.clock.install({ time: NOW });
      await open();
      if (!records) return;
      await handsOn(page).restore(records);
      await open();
    },
    async restart() {
      await databaseIdle(page);
      await page.close({ runBeforeUnload: false });
      page = await context.newPage();
      await open();
    },
    tap: (...names) => handsOn(page).tap(...names),
    tapQuickly: (name, times) =>
      handsOn(page)
        .control(name)
        .evaluate((control: HTMLElement, left) => {
          while (left--) control.click();
        }, times),
    type: values => handsOn(page).type(values),
    pickDate: (label, day) => handsOn(page).type({ [label]: day }),
    look: () => page.evaluate(lookAtPage),
    eventually: check => expect(check).toPass({ intervals: [20, 100], timeout: 20_000 }),

    async passTime(ms) {
      await databaseIdle(page);
      for (let left = ms; left > 0; left -= LONGEST_JUMP) {
        await context.clock.fastForward(Math.min(left, LONGEST_JUMP));
      }
      await expect.poll(() => page.evaluate('notificationsUnderWay')).toBe(0);
    },
    denyNotifications: () => denyNotifications(context),
    openLastNotification: () =>
      page.evaluate("void notifications.at(-1).dispatchEvent(new Event('click'))"),
    failWrites: fail => failWrites(page, fail),
    async goOffline() {
      await page.waitForLoadState('networkidle');
      await context.setOffline(true);
    },
    async saveFile(button) {
      const download = page.waitForEvent('download');
      await handsOn(page).tap(button);
      return readFile(await (await download).path(), 'utf8');
    },
    pickFile: (...file) => handsOn(page).pickFile(...file),
  };
}
