import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { chromium, expect } from '@playwright/test';
import { launchOptions, PHONE } from '../../dev/browser/chromium';
import { sql, watchDatabase } from '../../dev/browser/database';
import { handsOn } from '../../dev/browser/hands';
import { backupOf } from '../../dev/sample/backup';
import { sampleJournal } from '../../dev/sample/collection';
import { writeBackup } from '../../src/services/backup/writeBackup';
import { NOW } from '../scenarios/user';
import { anItem } from '../support/records';
import { test } from './fixtures';

const KILLS = 20;
const STOCK = 999;

/** A browser of its own on a lasting profile, which `kill` ends with no warning. */
async function launch(profile: string, url: string) {
  const children = [];
  const onSpawn = ({ process: child }) => children.push(child);
  subscribe('child_process', onSpawn);
  const context = await chromium.launchPersistentContext(profile, { ...launchOptions(), ...PHONE });
  unsubscribe('child_process', onSpawn);
  // Not the id that Chromium reports: from inside a container, that names some other process.
  const group = -children.find(child => child.spawnargs.includes(`--user-data-dir=${profile}`)).pid;
  await watchDatabase(context);
  const page = await context.newPage();
  await page.goto(url);
  await handsOn(page).see('Timeline');
  return { page, hands: handsOn(page), context, kill: () => process.kill(group, 'SIGKILL') };
}

/** Runs in the page. Saves tasting after tasting, and reports each count that the screen shows. */
async function tasteForever() {
  async function shown(selector: string) {
    for (;;) {
      const found = document.querySelector(selector);
      if (found?.checkVisibility({ visibilityProperty: true })) return found;
      await new Promise(resolve => setTimeout(resolve));
    }
  }
  for (;;) {
    await window.onShown(Number((await shown('[role=status]')).textContent));
    for (const label of ['Add tasting', 'Cocoa', 'Hay'])
      (await shown(`[aria-label="${label}"]`)).click();
    document.querySelector('[aria-label^=Take][aria-checked=false]')?.click();
    (await shown('[aria-label=Save]')).click();
  }
}

/** Runs in the page. Reports each statement as it is sent, and lets it go on. */
function reportStatements() {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (request) {
    window.onStatement();
    postMessage.call(this, request);
  };
}

async function killAtStatement({ page, context, kill }, nth: number) {
  await page.exposeFunction('onStatement', () => --nth === 0 && kill());
  await page.evaluate(reportStatements);
  return { killed: context.waitForEvent('close', { timeout: 120_000 }) };
}

test(`killed ${KILLS} times in mid-write, it keeps all that had shown as saved`, async ({
  url,
}, info) => {
  let app = await launch(info.outputPath('profile'), url);
  await app.hands.restore({
    items: [anItem({ stage: 'Opened', quantity: STOCK })],
    readings: [],
    tastings: [],
  });
  let shown = STOCK;

  for (let round = 0; round < KILLS; round += 1) {
    await app.hands.tap(/^Reserva/);
    await app.page.exposeFunction('onShown', quantity => (shown = quantity));
    // One statement later each time, so that the kill falls on each part of a save.
    const { killed } = await killAtStatement(app, 25 + round);
    await Promise.all([killed, app.page.evaluate(tasteForever).catch(() => undefined)]);

    app = await launch(info.outputPath('profile'), url);
    expect(await sql(app.page, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    const count = async table => (await sql(app.page, `SELECT count(*) n FROM ${table}`))[0].n;
    const [{ quantity }] = await sql(app.page, 'SELECT quantity FROM item');
    expect([shown, shown - 1]).toContain(quantity);
    expect(await count('tasting')).toBe(STOCK - quantity);
    expect(await count('tasting_tag')).toBe(2 * (STOCK - quantity));
    if (await count('tasting_draft')) await app.hands.tap('Discard');
  }
  expect(shown).toBeLessThanOrEqual(STOCK - KILLS);
  await app.context.close();
});

test('killed deep in a restore too large for memory, it keeps the journal from before', async ({
  url,
}, info) => {
  const before = await launch(info.outputPath('profile'), url);
  await before.hands.restore(sampleJournal('large', 1, NOW));
  const everything = page => sql(page, 'SELECT * FROM tasting JOIN item ON item.id = itemId');
  const records = await everything(before.page);
  // With so small a cache, SQLite overwrites the file long before it commits.
  await sql(before.page, 'PRAGMA cache_size = 10');
  await before.hands.tap('Settings');
  await before.hands.pickBackup(writeBackup(backupOf(sampleJournal('large', 2, NOW), NOW)));
  const { killed } = await killAtStatement(before, 50);
  await Promise.all([killed, before.hands.tap('Replace').catch(() => undefined)]);

  const after = await launch(info.outputPath('profile'), url);
  expect(await sql(after.page, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(JSON.stringify(await everything(after.page)) === JSON.stringify(records)).toBe(true);
  await after.context.close();
});

test('a second tab says why it waits, and opens when the first closes', async ({
  user,
  page,
  context,
  url,
}) => {
  await user.start({ items: [anItem()] });
  const second = await context.newPage();
  await second.goto(url);
  await handsOn(second).see('Slowleaf is open in another tab');
  await page.close();
  await expect(handsOn(second).control(/^Reserva 52/)).toBeVisible();
});
