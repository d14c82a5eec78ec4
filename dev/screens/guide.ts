import type { Page } from '@playwright/test';
import { enlargeText } from '../browser/chromium';
import { watchDatabase } from '../browser/database';
import { handsOn, type Hands } from '../browser/hands';

export const NOW = Date.UTC(2027, 0, 7, 19);

export interface Guide extends Hands {
  page: Page;
  /** Called with the screen in the named state. */
  stop(name: string): Promise<void>;
  /** Scrolls what is under the thumb by so many points, or to its end. */
  scroll(points?: number): Promise<void>;
}

/** Takes one tour on a fresh install. */
export async function takeTour(
  tour: (guide: Guide) => Promise<void>,
  page: Page,
  { url, textScale }: { url: string; textScale: number },
  onStop: (name: string) => Promise<void>,
): Promise<void> {
  const settle = (): Promise<void> => page.waitForTimeout(250);
  await watchDatabase(page.context());
  await page.clock.setSystemTime(NOW);
  await enlargeText(page, textScale);
  page.on('dialog', leaving => leaving.accept());
  await page.goto(url);
  await tour({
    ...handsOn(page),
    page,
    stop: name => settle().then(() => onStop(name)),
    async scroll(points) {
      await page.mouse.move((page.viewportSize()?.width ?? 0) / 2, 360);
      // A list learns its true length only as its rows are drawn.
      for (const step of points ? [points] : [99_999, 99_999]) {
        await page.mouse.wheel(0, step);
        await settle();
      }
    },
  });
}
