import { writeBackup } from '../../src/services/backup/writeBackup';
import { denyNotifications } from '../browser/chromium';
import { failWrites, sql } from '../browser/database';
import { backupOf } from '../sample/backup';
import { FAVORITE, sampleJournal } from '../sample/collection';
import { extremeJournal } from '../sample/extremes';
import { NOW, type Guide } from './guide';

const SAMPLE = sampleJournal('small', 7, NOW);

async function empty({ tap, type, see, stop, scroll }: Guide): Promise<void> {
  await see('Your humidor is empty');
  await stop('inventory');
  for (const tab of ['Timeline', 'Insights', 'Settings']) {
    await tap(tab);
    await stop(tab.toLowerCase());
  }
  await tap('Inventory', 'Add item');
  await stop('item-form');
  await type({ 'Production year': '19', Quantity: '2.5', 'Humidity %': '120' });
  await tap('Save');
  await see('Enter a name');
  await stop('item-form-errors');
  await tap('Cancel');
  await stop('discard');
  await tap('Keep editing');
  await type({ Name: 'A gift', 'Production year': '', Quantity: '1', 'Humidity %': '' });
  await scroll();
  await stop('item-form-end');
  await tap('Save');
  await see('No readings yet');
  await stop('detail');
  await tap('Compare years');
  await stop('compare');
  await tap('Back', 'Add tasting');
  await stop('tasting-form');
  await tap('Take one from the humidor', 'Save');
  await see('That was the last one');
  await stop('offer');
  await tap('Mark Finished', 'Aging');
  await stop('move-back');
  await tap('Keep Finished', 'Back');
  await stop('one-item');
}

async function core({ page, tap, type, see, stop, scroll, restore }: Guide): Promise<void> {
  await restore(SAMPLE);
  await tap('Settings', '30 days', 'Aging reminders');
  await see(/Next check/);
  await page.reload();
  await see(/^Due /);
  await stop('inventory');
  await scroll();
  await stop('inventory-end');
  await tap(/^Due /);
  await stop('due');
  await tap(/^All /, 'Sort');
  await stop('sort');
  await tap('Name');
  await type({ Search: 'zzz' });
  await stop('no-match');
  await type({ Search: 'no. 1' });
  await stop('partial-matches');
  await tap('Clear search', 'Log humidity', 'Cabinet');
  await type({ 'Humidity %': '68.5' });
  await stop('round');
  await tap('Save');
  await stop('undo');
  await tap('Undo', /^Due /, /Check due$/);
  await stop('detail-due');
  await tap('Log humidity');
  await stop('humidity');
  await type({ 'Humidity %': '69.55' });
  await tap('Save');
  await stop('humidity-error');
  await tap('Cancel', 'Back', /^All /, 'Add item');
  const [{ brand, line }] = SAMPLE.items.filter(item => item.line && item.factory && item.country);
  await type({ Name: 'Toro Grande', Brand: `${brand}`, Line: `${line}`, Wrapper: 'ma' });
  await stop('item-form');
  await scroll(480);
  await stop('item-form-storage');
  await tap('Cancel', 'Discard');
  await type({ Search: FAVORITE });
  await tap(new RegExp(`^${FAVORITE}`));
  await stop('detail');
  await scroll(620);
  await stop('journal');
  await tap('All readings');
  await stop('readings');
  await tap(/^Delete the /);
  await stop('delete-reading');
  await tap('Cancel', 'Back', 'Delete');
  await stop('delete-item');
  await tap('Cancel', 'Add tasting', '4 stars', 'Medium', 'Cocoa', 'Coffee', 'Cedar');
  await type({ Notes: 'Espresso up front now, cedar on the finish.' });
  await tap('Take one from the humidor');
  await scroll();
  await stop('tasting-form-end');
  await scroll(-9999);
  await stop('tasting-form');
  await type({ Date: '2001-05-05' });
  await stop('tasting-date-warning');
  await page.reload();
  await see('Resume your tasting?');
  await stop('resume');
}

async function plain({ page, tap, see, stop, scroll, ...hands }: Guide): Promise<void> {
  await hands.restore(SAMPLE);
  await stop('toast');
  await page.reload();
  await tap(new RegExp(`^${FAVORITE}`), 'Compare years');
  await stop('compare');
  await scroll();
  await stop('compare-notes');
  await tap('Back', 'Back', 'Timeline');
  await scroll(200);
  await stop('timeline');
  await tap('Add tasting');
  await stop('choose-cigar');
  await hands.type({ Search: 'A gift' });
  await tap('Not in the humidor');
  await stop('not-in-humidor');
  await tap('Cancel', 'Cancel');
  await hands.type({ Search: 'cedar finish' });
  await stop('timeline-search');
  await tap(/ stars,/);
  await stop('edit-tasting');
  await tap('Delete');
  await stop('delete-tasting');
  await tap('Cancel', 'Cancel', 'Insights');
  await stop('insights');
  await scroll();
  await stop('insights-end');
  await tap('Settings', 'Aging reminders');
  await see(/Next check/);
  await stop('settings');
  await hands.pickBackup(writeBackup(backupOf(SAMPLE, NOW)));
  await see('Restore this backup?');
  await stop('restore');
  await tap('Cancel', 'Delete all data');
  await stop('delete-all');
  await tap('Delete');
  await stop('delete-all-again');
  await page.evaluate('Worker.prototype.postMessage = () => {}; 0');
  await tap('Delete all data');
  await stop('progress');
}

async function long({ page, tap, type, see, stop, scroll, restore }: Guide): Promise<void> {
  await restore(extremeJournal(NOW));
  await tap('Settings', 'Aging reminders');
  await see(/Next check/);
  await page.reload();
  await see('Check due');
  await stop('inventory');
  for (const tab of ['Timeline', 'Insights', 'Settings']) {
    await tap(tab);
    await stop(tab.toLowerCase());
  }
  await tap('Inventory', /^Doble Corona/);
  await stop('detail');
  await scroll(700);
  await stop('detail-storage');
  await tap('Compare years');
  await stop('compare');
  await tap('Back', 'Edit');
  await stop('item-form');
  await tap('Cancel', 'Delete');
  await stop('delete-item');
  await tap('Cancel', 'Add tasting', 'Same tags');
  await stop('tasting-form');
  await type({ Notes: 'Too much to say. '.repeat(120) });
  await tap('Save');
  await see(/^Too long/);
  await stop('notes-error');
}

async function faults({ page, tap, type, see, stop, ...hands }: Guide): Promise<void> {
  await hands.restore(SAMPLE);
  await denyNotifications(page.context());
  await page.reload();
  await tap('Settings', 'Aging reminders');
  await see("Slowleaf can't send reminders");
  await stop('permission');
  await tap('Open settings');
  await stop('system-settings');
  await tap('OK');
  await hands.pickBackup(writeBackup(backupOf(SAMPLE, NOW)).slice(0, 900));
  await see("Couldn't restore");
  await stop('bad-backup');
  await failWrites(page, true);
  await tap('OK', 'Inventory', new RegExp(`^${FAVORITE}`), 'Log humidity');
  await type({ 'Humidity %': '70' });
  await tap('Save');
  await see("Couldn't save");
  await stop('sheet-not-saved');
  await tap('Cancel', 'Add tasting', '4 stars', 'Save');
  await see("Couldn't save");
  await stop('form-not-saved');
  await failWrites(page, false);

  await sql(page, "UPDATE item SET stage = 'Unheard of'");
  await page.reload();
  await see('Your journal is damaged');
  await stop('damaged');
  await tap('Start over');
  await stop('start-over');
  await tap('Cancel', 'Rescue');
  await see('Rescue finished');
  await stop('rescued');
  await tap('OK');
  await sql(page, 'UPDATE tasting SET rating = 9');
  await tap('Settings', 'Save a backup');
  await see('Part of your journal is damaged');
  await stop('backup-damaged');
  await sql(page, 'PRAGMA user_version = 99');
  await page.reload();
  await see('Update Slowleaf to go on');
  await stop('newer');
  await page.addInitScript(
    'navigator.locks.request = async () => { throw new Error("Storage is blocked") }',
  );
  await page.reload();
  await see("Couldn't open your journal");
  await stop('unavailable');
}

async function lists({ tap, see, stop, scroll, pickFile }: Guide): Promise<void> {
  const pickList = (...lines: string[]): Promise<void> =>
    pickFile('Import a spreadsheet', 'My cigars.csv', lines.join('\n'));
  const boxes = [
    'Cigar,Brand,Vitola,Origin,Year,QTY,PPS,Purchased,Humidor,Strength,Size',
    'Reserva 52,Valle Hondo,Robusto,Nicaragua,2022,20,$12.50,03/04/2024,Cabinet,Full,5 × 52',
    ',,,,,3',
  ];
  await pickList(...boxes);
  await see(/^Is 03/);
  await stop('question');
  await tap('Apr 3');
  await stop('items');
  await scroll();
  await stop('columns');
  await tap(/^Size goes/);
  await stop('field');
  await tap('Skip', 'Import', 'Settings');
  await stop('undo-import');
  await pickList(...boxes);
  await tap('Apr 3');
  await stop('already-here');
  await tap('Cancel');
  await pickList('Date,Cigar,Score,Flavors', '2026-03-01,Reserva 52,9,Cocoa; Dried fig');
  await see(/starting with$/);
  await stop('tastings');
}

/** Together they pass every screen, dialog and state. */
export const TOURS = { empty, core, plain, long, faults, lists };
