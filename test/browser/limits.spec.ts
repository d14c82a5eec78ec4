import { writeFileSync } from 'node:fs';
import { constants, deflateRawSync } from 'node:zlib';
import { Zip, ZipPassThrough } from 'fflate';
import { launchOptions } from '../../dev/browser/chromium';
import { test } from './fixtures';

// Each file must be refused within the usual wait for a screen, in a page with little memory.
test.use({ launchOptions: launchOptions('--max-old-space-size=200') });

function workbookOfFourGigabytes() {
  const pieces = [];
  const archive = new Zip((_, piece) => pieces.push(piece));
  const sheet = Object.assign(new ZipPassThrough('xl/worksheets/sheet1.xml'), { compression: 8 });
  archive.add(sheet);
  const block = deflateRawSync(Buffer.alloc(16e6, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  for (let count = 0; count < 250; count += 1) sheet.push(block);
  sheet.push(deflateRawSync(''), true);
  archive.end();
  return Buffer.concat(pieces);
}

const [RESTORE, IMPORT] = ['Restore a backup', 'Import a spreadsheet'];

for (const [button, name, contents, cause] of [
  [RESTORE, '98 MB of brackets.json', () => Buffer.alloc(98e6, '['), /8 levels of nesting/],
  [RESTORE, '98 MB of records.json', () => `[${'{},'.repeat(32e6)}`, /lists and records/],
  [IMPORT, '4 GB unpacked.xlsx', workbookOfFourGigabytes, /30 MB once unpacked/],
  [IMPORT, '24 MB of rows.csv', () => Buffer.alloc(24e6, 'a\n'), /more than 100,000 rows/],
  [IMPORT, '24 MB of commas.csv', () => Buffer.alloc(24e6, ','), /^Row 1 is too long/],
  [IMPORT, '26 MB.csv', () => Buffer.alloc(26e6, 'a'), /25 MB of text/],
]) {
  test(`${name} is refused with its cause`, async ({ user, page }, info) => {
    writeFileSync(info.outputPath(name), contents());
    await user.start();
    const choosing = page.waitForEvent('filechooser');
    await user.tap(button);
    await (await choosing).setFiles(info.outputPath(name));
    await user.see(cause);
    await user.tap('OK');
    await user.see('Your humidor is empty');
  });
}
