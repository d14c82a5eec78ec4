import { expect } from '@playwright/test';
import { databaseIdle, sql } from '../../dev/browser/database';
import { backupOf } from '../../dev/sample/backup';
import { writeBackup } from '../../src/services/backup/writeBackup';
import { anItem, aReading } from '../support/records';
import { test } from './fixtures';

/** Runs in a page without the app. Overwrites the pool's header of one database. */
async function spoilHeader([name, byte]) {
  const root = await navigator.storage.getDirectory();
  const pool = await (await root.getDirectoryHandle('.slowleaf')).getDirectoryHandle('.opaque');
  for await (const handle of pool.values()) {
    if (!(await (await handle.getFile()).text()).startsWith(`/${name}\0`)) continue;
    const writable = await handle.createWritable({ keepExistingData: true });
    await writable.write(new Uint8Array(4096).fill(byte));
    return writable.close();
  }
  throw new Error(`There is no ${name}`);
}

async function reopenWithSpoiled({ page, url }, name, byte) {
  await databaseIdle(page);
  await page.goto(`${url}favicon.svg`);
  // The app's worker lets go of its files a moment after its page.
  await expect(() => page.evaluate(spoilHeader, [name, byte])).toPass({ timeout: 20_000 });
  await page.goto(url);
}

for (const byte of [0, 255]) {
  test(`a journal whose pool header is filled with ${byte} opens whole`, async ({
    user,
    page,
    url,
  }) => {
    await user.start({ items: [anItem({ quantity: 5 })] });
    await reopenWithSpoiled({ page, url }, 'slowleaf-1.db', byte);
    await user.tap(/^Reserva 52/, 'Increase quantity');
    await user.restart();
    await user.see(/^Reserva 52.* 6 on hand/);
  });
}

test('a rescued journal that loses its header is not mistaken for the damaged one', async ({
  user,
  page,
  url,
}) => {
  await user.start({ items: [anItem()] });
  await sql(page, "UPDATE item SET stage = 'Unheard of'");
  await page.reload();
  await user.tap('Rescue', 'OK', /^Reserva 52/, 'Increase quantity');
  await reopenWithSpoiled({ page, url }, 'slowleaf-2.db', 0);
  await user.see(/^Reserva 52.* 2 on hand/);
});

test('each kind of value comes back from SQLite as it went in', async ({ user }) => {
  const items = [
    anItem({ id: 'a', name: '葉巻'.repeat(40), notes: '🔥'.repeat(2000), quantity: 0 }),
    anItem({ id: 'b', name: "Añejo'; --", brand: '1962', productionYear: 1900 }),
  ];
  const readings = [aReading({ itemId: 'a', pct: 68.3 }), aReading({ itemId: 'b', pct: 0 })];
  await user.start({ items, readings });
  await user.restart();
  await user.tap('Settings');
  const sent = JSON.parse(writeBackup(backupOf({ items, readings })));
  expect(JSON.parse(await user.saveBackup())).toMatchObject({
    items: sent.items,
    readings: sent.readings,
  });
});

test('a text that turned into a blob is damage, and Rescue brings it back', async ({
  user,
  page,
}) => {
  await user.start({ items: [anItem({ notes: 'Keep two' })] });
  await sql(page, 'UPDATE item SET notes = CAST(notes AS BLOB)');
  await page.reload();
  await user.tap('Rescue', 'OK', /^Reserva 52/);
  await user.see('Keep two');
});

test('with storage full, the journal can be read and backed up', async ({
  user,
  page,
  context,
  url,
}) => {
  await user.start({ items: [anItem({ quantity: 5 })] });
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', {
    origin: new URL(url).origin,
    quotaSize: 1,
  });
  await page.reload();
  await user.tap(/^Reserva 52/, 'Increase quantity');
  await user.see("Couldn't save", '5 on hand');
  await user.tap('Back', 'Settings');
  expect(JSON.parse(await user.saveBackup()).items).toMatchObject([
    { name: 'Reserva 52', quantity: 5 },
  ]);
});
