import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import type { Scenarios, User } from './user';

const IMPORT = 'Import a spreadsheet';

const pickSample = (user: User, name: string) =>
  user.pickFile(IMPORT, name, readFileSync(`test/features/spreadsheets/samples/${name}`));

export const spreadsheetScenarios: Scenarios = {
  async 'a list comes in from the empty Inventory, only once, and can be undone'(user) {
    await user.start();
    await pickSample(user, 'ledger.csv');
    await user.see('4 items, starting with', 'Medium · 1 goes to Notes', 'PPS goes to Price each');
    await user.tap('Cancel');
    await user.see('Your humidor is empty');
    await pickSample(user, 'ledger.csv');
    await user.tap('Import');
    await user.see('Imported 4 items', '4 items · 41 cigars');
    await user.tap('Settings');
    await pickSample(user, 'ledger.csv');
    await user.see('Nothing to add', '4 rows already here', 'Row 6: Lancero Fino');
    await user.tap('Add them anyway');
    await user.see('4 items, starting with');
    await user.tap('Cancel', 'Undo import', 'Inventory');
    await user.see('Your humidor is empty');
  },

  async 'a log shows its scale and the row that is left out, and lands in Timeline'(user) {
    await user.start();
    await pickSample(user, 'smoking-log.csv');
    await user.see('1 row left out', 'Row 4 has no usable date');
    await user.seeChosen('Tastings', 'Out of 10');
    await user.tap('Import');
    await user.see(
      '2 tastings',
      'Perfecto Viejo, La Niña Vieja, Mar 8, 2025, 3 stars, Pepper, Score: 5',
    );
  },

  async 'columns are assigned by hand'(user) {
    await user.start();
    await pickSample(user, 'semicolons.csv');
    await user.tap('Anzahl goes to Notes', 'Quantity', 'Land goes to Notes', 'Country', 'Import');
    await user.see('Señorita, Nicaragua, Aging, 10 on hand');
  },

  async 'Import waits for the order of the dates, and an export runs no formula'(user) {
    await user.start();
    await pickSample(user, 'either-way.csv');
    await user.see('Is 03/04/2024 in March or April?', 'Choose the order of the dates first.');
    await user.tap('Apr 3', 'Import', 'Settings');
    assert.match(await user.saveFile('Export items'), /\r\n"'=Panetela",+1,+2024-06-05,Aging/);
  },

  async 'a file that is no spreadsheet, or a failed write, adds nothing and says why'(user) {
    await user.start();
    await user.pickFile(IMPORT, 'List.numbers', 'PK');
    await user.see("Couldn't import", /^Slowleaf can't read \.numbers files\. Save it as/);
    await user.tap('OK');
    await pickSample(user, 'no-name.tsv');
    await user.failWrites(true);
    await user.tap('Import');
    await user.see("Couldn't import. Nothing was added.", '2 items, starting with');
  },
};
