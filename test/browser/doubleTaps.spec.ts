import { isDeepStrictEqual } from 'node:util';
import { expect } from '@playwright/test';
import { PHONE } from '../../dev/browser/chromium';
import { databaseIdle, sql } from '../../dev/browser/database';
import { handsOn } from '../../dev/browser/hands';
import { createDice } from '../../dev/sample/random';
import { NOW, userOf } from '../scenarios/user';
import { test } from './fixtures';
import { browserHost } from './host';
import { PLACES, RECORDS } from './places';

// `npm run test:taps` tries every control by mouse and by touch. Otherwise a seed picks one
// control and one way in every fourth place.
const EVERY_CONTROL = process.env.npm_lifecycle_event === 'test:taps';
const GAPS = [0, 100, 300];
const WAYS = {
  mouse: (page, { x, y }) => page.mouse.click(x, y),
  touch: (page, { x, y }) => page.touchscreen.tap(x, y),
};

/** What the screen shows once it has stopped changing. */
async function settled({ page, user }) {
  let [before, now] = [undefined, null];
  while (
    !isDeepStrictEqual(before, now) ||
    now.labels.length === 0 ||
    /Loading|Keep Slowleaf open/.test([now.labels, now.texts])
  ) {
    await page.waitForTimeout(200);
    await databaseIdle(page);
    [before, now] = [now, await user.look()];
  }
  return now;
}

/** Every row, without the ids and times that differ from one run to the next. */
async function journalIn(page) {
  const rows = [];
  for (const { name } of await sql(page, "SELECT name FROM sqlite_master WHERE type = 'table'")) {
    rows.push(...(await sql(page, `SELECT '${name}', * FROM ${name}`)));
  }
  return rows.map(row => JSON.stringify(row).replace(/[\da-f-]{36}|\d{13}/g, '')).sort();
}

/** Goes to a place in a fresh install. */
async function visit({ browser, url, way }, work) {
  const context = await browser.newContext({ ...PHONE, hasTouch: true });
  const page = await context.newPage();
  const app = { page, user: userOf(browserHost(page, url)) };
  await app.user.start(RECORDS);
  for (const step of way) await (typeof step === 'function' ? step(app) : app.user.tap(step));
  await settled(app);
  return work(app).finally(() => context.close());
}

/** Taps a control's middle once, or with `gap` twice, and answers with all that came of it. */
const outcomeOf =
  ({ name, nth }, tap, gap?) =>
  async app => {
    const { page } = app;
    const files = [];
    page.on('download', download => files.push(download.suggestedFilename()));
    page.on('filechooser', () => files.push('a file dialog'));
    const control = handsOn(page).control(name).nth(nth);
    await control.evaluate(element => element.scrollIntoView({ block: 'center' }));
    // The page's clock stands still, so the gap is exact however busy the machine is.
    await page.clock.pauseAt((await page.evaluate('Date.now()')) + 2000);
    await page.clock.setSystemTime(NOW + 600_000);
    const { x, y, width, height } = await control.boundingBox();
    const middle = { x: x + width / 2, y: y + height / 2 };
    await tap(page, middle);
    if (gap) await databaseIdle(page).then(() => page.clock.runFor(gap));
    if (gap !== undefined) await tap(page, middle);
    await page.clock.resume();
    const screen = await settled(app);
    // A damaged journal is closed.
    const journal = await journalIn(page).catch(String);
    return { screen, journal, files };
  };

/** Two taps that are both meant, on the control itself. */
const pressTwice =
  ({ name, nth }) =>
  async page => {
    const control = await handsOn(page).control(name).nth(nth).elementHandle();
    for (let press = 0; press < 2; press += 1) {
      await control.dispatchEvent('click');
      await databaseIdle(page);
    }
  };

function controlsOn({ page }) {
  return handsOn(page)
    .control(/./)
    .evaluateAll(all => {
      const scope = document.querySelector('[role=dialog]') ?? document;
      return all
        .filter(control => scope.contains(control) && control.ariaDisabled !== 'true')
        .map(control => ({
          name: control.ariaLabel,
          nth: all.filter(other => other.ariaLabel === control.ariaLabel).indexOf(control),
          repeats:
            /checkbox|radio|switch/.test(control.role) || /crease quantity/.test(control.ariaLabel),
        }));
    });
}

for (const [index, [title, { way, only = /./ }]] of Object.entries(PLACES).entries()) {
  if (!EVERY_CONTROL && index % 4 !== 1) continue;
  test(`a double tap does what one tap does in ${title}`, async ({ browser, url }) => {
    const place = { browser, url, way };
    const dice = createDice(index);
    const some = list => (EVERY_CONTROL ? list : [dice.pick(list)]);
    const controls = (await visit(place, controlsOn)).filter(({ name }) => only.test(name));
    expect(controls).not.toEqual([]);
    test.setTimeout(120_000 * some(controls).length);

    for (const control of some(controls)) {
      const once = await visit(place, outcomeOf(control, WAYS.mouse));
      const twice =
        control.repeats && (await visit(place, outcomeOf(control, pressTwice(control))));
      for (const [by, tap] of some(Object.entries(WAYS))) {
        const gap = dice.pick(GAPS);
        const got = await visit(place, outcomeOf(control, tap, gap));
        const wanted = isDeepStrictEqual(got, twice) ? twice : once;
        expect.soft(got, `${control.name}, by ${by}, ${gap} ms apart`).toEqual(wanted);
      }
    }
    if (EVERY_CONTROL) console.log(`${title}: ${controls.length} controls`);
  });
}
