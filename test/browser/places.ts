import assert from 'node:assert/strict';
import { sql } from '../../dev/browser/database';
import { backupOf } from '../../dev/sample/backup';
import { writeBackup } from '../../src/services/backup/writeBackup';
import { anItem, aReading, aRound, aTasting } from '../support/records';

const origin = { brand: 'Valle Hondo', line: 'Oscura', factory: 'San Telmo', country: 'Nicaragua' };
const tasted = {
  itemId: 'box',
  rating: 4,
  flavorTags: ['Cocoa', 'Coffee'],
  notes: 'Rich',
  tookOne: true,
};

export const RECORDS = {
  items: [
    anItem({ id: 'box', ...origin, wrapper: 'Maduro', binder: 'Criollo', location: 'Cabinet' }),
    anItem({ name: 'Toro', stage: 'Opened', quantity: 5, location: 'Desk' }),
  ],
  readings: [aReading({ itemId: 'box' }), aReading({ itemId: 'box', pct: 70 })],
  rounds: [aRound({ itemIds: ['box'], pct: 71 })],
  tastings: [aTasting(tasted), aTasting({ ...tasted, tastedOn: '2026-03-01' })],
};

const restart = ({ page }) => page.reload();
const type =
  values =>
  ({ user }) =>
    user.type(values);
const draftKept =
  table =>
  ({ page, user }) =>
    user.eventually(async () =>
      assert.equal((await sql(page, `SELECT 1 FROM ${table}`)).length, 1),
    );
const deny = ({ user }) => user.denyNotifications();
const pickBackup = ({ user }) => user.pickBackup(writeBackup(backupOf({})));
const pickList = ({ user }) =>
  user.pickFile('Import a spreadsheet', 'list.csv', 'Name,Purchased\nCorona,03/04/2024\nToro,');
const damage = ({ page }) => sql(page, "UPDATE item SET stage = 'Unheard of'");

const damageTasting = ({ page }) => sql(page, 'UPDATE tasting SET rating = 9');
const newerFormat = ({ page }) => sql(page, 'PRAGMA user_version = 99');
/** The next list to open fails as it is measured. */
const breakNextList = ({ page }) =>
  page.evaluate(() => {
    const { observe } = ResizeObserver.prototype;
    ResizeObserver.prototype.observe = () => {
      ResizeObserver.prototype.observe = observe;
      throw new Error('A fault in a list');
    };
  });
const pickBadBackup = ({ user }) => user.pickBackup('{');

const BOX = /^Reserva/;
const REMINDERS_ON = ['Settings', 'Aging reminders', 'Inventory'];
const TASTING_DRAFT = [BOX, 'Add tasting', 'Hay', draftKept('tasting_draft'), restart];
const ITEM_DRAFT = ['Add item', type({ Name: 'Half' }), draftKept('item_draft'), restart];

/**
 * Every screen and sheet, with the way there: controls to tap, and other steps. `only` is for a
 * screen that is listed already, and names the controls that are new or act differently.
 */
export const PLACES = {
  'empty Inventory': { way: ['Settings', pickBackup, 'Replace', 'Inventory'] },
  Inventory: { way: [] },
  'a search with no match': { way: [type({ Search: 'zzz' })], only: /^(Clear|Show)/ },
  'the Due list': { way: [...REMINDERS_ON, /^Due/], only: /^(Due|Mark)/ },
  Sort: { way: ['Sort'] },
  'a round': { way: [...REMINDERS_ON, 'Log humidity', type({ 'Humidity %': '68' })] },
  'the item form': { way: ['Add item', type({ Name: 'Corona', 'Purchase date': '2026-01-01' })] },
  'Brand suggestions': { way: ['Add item', type({ Brand: 'v' })], only: /^Valle/ },
  'Wrapper suggestions': { way: ['Add item', type({ Wrapper: 'm' })], only: /^Maduro/ },
  'an edited item': { way: [BOX, 'Edit', type({ Name: 'Corona' })], only: /^(Save|Cancel)/ },
  'the question about changes': { way: [BOX, 'Add tasting', 'Hay', 'Cancel'] },
  'the detail': { way: [...REMINDERS_ON, BOX] },
  'Log humidity': { way: [BOX, 'Log humidity', type({ 'Humidity %': '68' })] },
  'the last cigar': { way: [BOX, 'Decrease quantity'] },
  'a move backward': { way: [/^Toro/, 'Aging'] },
  'deleting an item': { way: [BOX, 'Delete'] },
  'the Undo toast': { way: [BOX, 'Delete', 'Delete'], only: /^Undo/ },
  Readings: { way: [BOX, 'All readings'] },
  'deleting a reading': { way: [BOX, 'All readings', /^Delete the 69/] },
  'deleting a round': { way: [BOX, 'All readings', /^Delete the 71/] },
  'Compare years': { way: [BOX, 'Compare years'] },
  'the tasting form': { way: [BOX, 'Add tasting', 'Take one from the humidor'] },
  'an edited tasting': { way: ['Timeline', /2026/, 'Hay'], only: /^(Save|Delete|Open)/ },
  'deleting a tasting': { way: ['Timeline', /2026/, 'Delete'] },
  'a tasting to resume': { way: TASTING_DRAFT },
  'a tasting put off': {
    way: [...TASTING_DRAFT, 'Not now', BOX],
    only: /resume|draft|unsaved|Add tasting/i,
  },
  'resume or start fresh': { way: [...TASTING_DRAFT, 'Not now', BOX, 'Add tasting'] },
  'an item to resume': { way: ITEM_DRAFT },
  Timeline: { way: ['Timeline'] },
  'choosing a cigar': { way: ['Timeline', 'Add tasting', type({ Search: 'Tor' })] },
  Insights: { way: ['Insights'] },
  Settings: { way: ['Settings'] },
  'Settings with notifications denied': { way: [deny, 'Settings'], only: /^Aging/ },
  'the refused permission': { way: [deny, 'Settings', 'Aging reminders'] },
  'the restore question': { way: ['Settings', pickBackup] },
  'Settings after a restore': { way: ['Settings', pickBackup, 'Replace'], only: /^Undo/ },
  'Delete all data': { way: ['Settings', 'Delete all data'] },
  'Delete all data, again': { way: ['Settings', 'Delete all data', 'Delete'] },
  'the import preview': { way: ['Settings', pickList, 'Apr 3'] },
  "a column's field": { way: ['Settings', pickList, /^Purchased goes/] },
  'a refused file': { way: ['Settings', pickBadBackup] },
  "the hint about the browser's settings": {
    way: [deny, 'Settings', 'Aging reminders', 'Open settings'],
  },
  'the offer of Rescue': {
    way: ['Timeline', /2026/, 'Cancel', 'Settings', damageTasting, 'Save a backup'],
  },
  'a journal from a newer release': { way: [newerFormat, restart] },
  'a crash': { way: [breakNextList, BOX] },
  'a damaged journal': { way: [damage, restart] },
  'Start over': { way: [damage, restart, 'Start over'] },
  "Rescue's report": { way: [damage, restart, 'Rescue'] },
};
