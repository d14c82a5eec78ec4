import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { launchOptions, PHONE } from '../browser/chromium';
import { whileServed } from '../browser/server';
import { takeTour } from './guide';
import { TOURS } from './tours';

const FOLDER = 'dist/screens';

const SIZES = [
  { width: 320, height: 568, textScale: 1 },
  { width: 390, height: 844, textScale: 1 },
  { width: 768, height: 1024, textScale: 1 },
  { width: 320, height: 568, textScale: 2 },
  { width: 390, height: 844, textScale: 2 },
];

const LOOKS = (['light', 'dark'] as const).flatMap(colorScheme =>
  SIZES.map(({ textScale, ...viewport }) => {
    const name = `${viewport.width}${textScale > 1 ? '-large-text' : ''}-${colorScheme}`;
    return { name, textScale, options: { ...PHONE, viewport, colorScheme, deviceScaleFactor: 2 } };
  }),
);

/** Names of looks, such as 390-dark, narrow it down. */
async function shoot(url: string): Promise<void> {
  const { positionals: asked } = parseArgs({ allowPositionals: true });
  const browser = await chromium.launch(launchOptions());
  try {
    for (const { name, textScale, options } of LOOKS) {
      if (asked.length > 0 && !asked.includes(name)) continue;
      rmSync(`${FOLDER}/${name}`, { recursive: true, force: true });
      for (const [tourName, tour] of Object.entries(TOURS)) {
        const page = await browser.newPage(options);
        await takeTour(tour, page, { url, textScale }, async stop => {
          await page.mouse.move(0, 0);
          await page.screenshot({ path: `${FOLDER}/${name}/${tourName}-${stop}.png` });
        });
        await page.close();
      }
      console.log(`${FOLDER}/${name}`);
    }
  } finally {
    await browser.close();
  }
}

whileServed(shoot);
