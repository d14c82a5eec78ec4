import { expect, test as base } from '@playwright/test';
import { handsOn, type Hands } from '../../dev/browser/hands';
import { whileServed } from '../../dev/browser/server';
import { userOf, type User } from '../scenarios/user';
import { browserHost } from './host';

export const test = base.extend<{ user: User; hands: Hands }, { url: string }>({
  url: [({}, provide) => whileServed(provide), { scope: 'worker' }],

  /** Every test fails on an uncaught error, or on a request to another origin. */
  async context({ context, url }, provide) {
    const faults: string[] = [];
    context.on('request', request => {
      if (new URL(request.url()).origin !== new URL(url).origin) faults.push(request.url());
    });
    context.on('requestfailed', request => {
      if (/DISCONNECTED/.test(request.failure().errorText)) faults.push(request.url());
    });
    context.on('weberror', error => faults.push(String(error.error().stack)));
    await provide(context);
    expect(faults).toEqual([]);
  },

  user: ({ page, url }, provide) => provide(userOf(browserHost(page, url))),
  hands: ({ page }, provide) => provide(handsOn(page)),
});
