import type { Locator, Page } from '@playwright/test';
import { writeBackup } from '../../src/services/backup/writeBackup';
import type { Records } from '../../src/shared/domain/records/records';
import { backupOf } from '../sample/backup';
import { databaseIdle } from './database';

/** A string must match in full. */
export type Words = string | RegExp;

export const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch', 'tab'] as const;

/** Works the app as a collector does: by what the screen shows and a screen reader says. */
export interface Hands {
  control(name: Words): Locator;
  field(label: string): Locator;
  text(words: Words): Locator;
  tap(...names: Words[]): Promise<void>;
  type(values: Record<string, string>): Promise<void>;
  see(words: Words): Promise<void>;
  /** Taps the button, and answers the file dialog that it opens. */
  pickFile(button: string, name: string, contents: string | Buffer): Promise<void>;
  pickBackup(text: string): Promise<void>;
  /** Restores the journal from Settings, and comes back to Inventory. */
  restore(records: Partial<Records>): Promise<void>;
}

/** The page's context must be under `watchDatabase`. */
export function handsOn(page: Page): Hands {
  const hands: Hands = {
    control: name =>
      CONTROL_ROLES.map(role => page.getByRole(role, { name, exact: true })).reduce((a, b) =>
        a.or(b),
      ),
    field: label => page.getByRole('textbox', { name: label, exact: true }),
    text: words => page.getByText(words, { exact: true }).filter({ visible: true }),
    async tap(...names) {
      for (const name of names) {
        await hands.control(name).first().click();
        await databaseIdle(page);
      }
    },
    async type(values) {
      for (const [label, value] of Object.entries(values)) await hands.field(label).fill(value);
    },
    see: words => hands.text(words).first().waitFor(),
    async pickFile(button, name, contents) {
      const choosing = page.waitForEvent('filechooser');
      await hands.tap(button);
      await (await choosing).setFiles({ name, mimeType: '', buffer: Buffer.from(contents) });
    },
    pickBackup: text => hands.pickFile('Restore a backup', 'backup.json', text),
    async restore(records) {
      await hands.tap('Settings');
      await hands.pickBackup(writeBackup(backupOf(records, 0)));
      await hands.tap('Replace');
      await hands.see('Backup restored');
      await hands.tap('Inventory');
    },
  };
  return hands;
}
