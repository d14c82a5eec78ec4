import type { BrowserContext, BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function launchOptions(v8Flags: string = ''): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to it.');
  // No name resolves, so Chromium's own services reach nothing either.
  const offline = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1';
  return { executablePath, args: [offline, `--js-flags=${v8Flags}`] };
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  permissions: ['notifications'],
} satisfies BrowserContextOptions;

export async function denyNotifications(context: BrowserContext): Promise<void> {
  // Chromium denies whatever a grant leaves out.
  await context.clearPermissions();
  await context.grantPermissions([]);
}

/** Sets the browser's own font size, before the page loads. */
export async function enlargeText(page: Page, scale: number): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}
