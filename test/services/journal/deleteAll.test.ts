import { aForm, CELLAR } from '../../support/cellar';
import { launchOnPhone, relaunch, rowsOn, transactionOf } from '../../support/launch';
import { tastingFields } from '../../support/records';

/** Long enough to spill into pages of its own, which a delete only marks as free. */
const LONG_NOTE = 'Secret 🔥🔥🔥🔥🔥🔥🔥🔥🔥🔥🔥🔥🔥'.repeat(100);
const PRIVATE = [
  'Reserva Añeja',
  'Peñón',
  'Crème brûlée',
  'Half a thought',
  'Secret',
  'Box code RAT',
];

const readableOn = phone =>
  PRIVATE.filter(text => phone.files().some(file => phone.readFile(file).includes(text)));

async function launchWithSecrets() {
  const app = await launchOnPhone(CELLAR);
  await app.journal.addTasting(aForm('long'), tastingFields({ notes: LONG_NOTE }), false);
  expect(readableOn(app.phone)).toEqual(PRIVATE);
  return app;
}

test('Delete all data leaves the records, settings and flags of a fresh install', async () => {
  const fresh = await launchOnPhone();
  const freshRows = rowsOn(fresh.phone);

  const { phone, journal, state } = await launchOnPhone(CELLAR);
  journal.remember({ sort: 'purchaseDate', takeOne: true });
  await journal.deleteAllData();
  expect(state()).toEqual({ ...fresh.state(), generation: 1 });
  expect(rowsOn(phone)).toEqual(freshRows);
  expect((await relaunch(phone)).state()).toEqual(fresh.state());
});

test.each([
  ['pending', 'scheduled', 0],
  ['already showing', 'showing', 40],
])('Delete all data takes down notifications that are %s', async (_, list, daysLater) => {
  const { journal, notifier, time } = await launchOnPhone(CELLAR);
  time.now += daysLater * 86_400_000;
  notifier.deliverDue();
  expect(notifier[list]).toHaveLength(2);
  await journal.deleteAllData();
  expect(notifier[list]).toEqual([]);
});

test.each([
  ['Delete all data', journal => journal.deleteAllData()],
  ['deleting an item', journal => journal.deleteItem('reserva')],
])('%s leaves none of the deleted text readable in the file', async (_, command) => {
  const { phone, journal } = await launchWithSecrets();
  await command(journal);
  expect(readableOn(phone)).toEqual([]);
});

test('Delete all data succeeds, and wipes the text, even if the file cannot be compacted', async () => {
  const trial = await launchWithSecrets();
  const { length } = await transactionOf(trial.phone, trial.journal.deleteAllData);

  const { phone, journal } = await launchWithSecrets();
  phone.failStatement(length + 1, 'database or disk is full');
  await journal.deleteAllData();
  expect(readableOn(phone)).toEqual([]);
  // Where there is a write-ahead log, the file keeps its old pages until this runs.
  expect(phone.statements.slice(-2).map(({ sql }) => sql)).toEqual([
    'VACUUM',
    'PRAGMA wal_checkpoint(TRUNCATE)',
  ]);
});
