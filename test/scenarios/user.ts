import assert from 'node:assert/strict';
import type { Records } from '../../src/shared/domain/records/records';

// A scenario is written once, against a User. Jest and Chromium each supply a Host for it.

export type Words = string | RegExp;

/** Noon on the day on which every scenario starts, where the host is. */
export const NOW = new Date(2027, 0, 7, 12).getTime();
export const MINUTE = 60_000;
export const DAY = 1440 * MINUTE;

/** What is on the screen, from top to bottom. An open sheet is all that there is. */
export interface Sight {
  texts: string[];
  /** What a screen reader calls each control, field and picture. */
  labels: string[];
  /** The labels of what is checked or switched on. */
  chosen: string[];
  values: Record<string, string>;
  /** Every notification shown so far, as "title: body". */
  notifications: string[];
}

export interface Host {
  /** Starts a fresh install, which already holds these records. */
  start(records?: Partial<Records>): Promise<void>;
  /** Kills the app with no warning, and opens it again. */
  restart(): Promise<void>;
  tap(...names: Words[]): Promise<void>;
  /** Taps before the app has answered the tap before. */
  tapQuickly(name: Words, times: number): Promise<void>;
  type(values: Record<string, string>): Promise<void>;
  pickDate(label: string, day: string): Promise<void>;
  look(): Promise<Sight>;
  /** Tries the check until it passes or the app has had enough time. */
  eventually(check: () => Promise<void>): Promise<void>;

  passTime(ms: number): Promise<void>;
  denyNotifications(): Promise<void>;
  openLastNotification(): Promise<void>;
  failWrites(fail: boolean): Promise<void>;
  goOffline(): Promise<void>;
  /** These two tap their button, and work the system's file dialog. */
  saveFile(button: string): Promise<string>;
  pickFile(button: string, name: string, contents: string | Buffer): Promise<void>;
}

export const fits = (words: Words) => (text: string) =>
  typeof words === 'string' ? text === words : words.test(text);

export function userOf(host: Host) {
  const check = (holds: (sight: Sight) => void) =>
    host.eventually(async () => holds(await host.look()));
  // As text, since Jest and Playwright each make their arrays in another realm than Node's own.
  const same = (actual: unknown, expected: unknown) =>
    assert.equal(JSON.stringify(actual, null, 1), JSON.stringify(expected, null, 1));
  const presence =
    (wanted: boolean) =>
    (...all: Words[]) =>
      check(({ texts, labels }) => {
        const shown = [...texts, ...labels];
        for (const words of all) {
          const fault = `${wanted ? 'Missing' : 'Still showing'}: ${words}\n${shown.join(' | ')}`;
          assert.ok(shown.some(fits(words)) === wanted, fault);
        }
      });

  return {
    ...host,
    saveBackup: () => host.saveFile('Save a backup'),
    pickBackup: (text: string) => host.pickFile('Restore a backup', 'backup.json', text),
    see: presence(true),
    seeNo: presence(false),
    /** These texts follow one another, with nothing between. */
    seeInARow: (...row: string[]) =>
      check(({ texts }) => {
        const [wanted, shown] = [row, texts].map(list => `| ${list.join(' | ')} |`);
        assert.ok(shown.includes(wanted), `Missing: ${wanted}\n${shown}`);
      }),
    /** The labels that fit the pattern, or its first group, are just these, in this order. */
    seeList: (pattern: RegExp, expected: string[]) =>
      check(({ labels }) =>
        same(
          labels.filter(fits(pattern)).map(label => label.match(pattern)[1] ?? label),
          expected,
        ),
      ),
    seeChosen: (...expected: string[]) => check(({ chosen }) => same(chosen, expected)),
    seeValues: (expected: Record<string, string>) =>
      check(({ values }) => same(values, { ...values, ...expected })),
    seeNotifications: (...expected: string[]) =>
      check(({ notifications }) => same(notifications, expected)),
  };
}

export type User = ReturnType<typeof userOf>;
export type Scenarios = Record<string, (user: User) => Promise<void>>;

/** Inventory's cards, by name. */
export const CARDS = /^(.+?), (?:.*, )?(?:Aging|Opened|Finished), \d+ on hand/;
/** The tastings on an item's screen. */
export const JOURNAL = /^[A-Z][a-z]{2} \d+, \d{4}/;
/** The Timeline's rows. */
export const TIMELINE = /^(?:[^,]+, ){1,3}[A-Z][a-z]{2} \d+, \d{4}/;
