import { launchOnPhone, relaunch, rowsOn, transactionOf } from './launch';
import { tastingFields } from '../records';
import { aForm, CELLAR } from './cellar';

/** Long enough to spill into pages of its own, which a delete only marks as free. */
const LONG_NOTE = 'Secret 🔥🔥🔥🔥🔥🔥🔥🔥🔥🔥🔥🔥🔥'.repeat(100);
const PRIVATE = ['Reserva Añeja', 'Peñón', 'Crème brûlée', 'Half a thought', 'Secret'];

const readableOn = phone =>
  PRIVATE.filter(text => phone.files().some(file => phone.readFile(file).includes(text)));

async function launchWithSecrets() {
  const app = await launchOnPhone(CELLAR);
  await app.humidor.addTasting(aForm('long'), tastingFields({ notes: LONG_NOTE }), false);
  expect(readableOn(app.phone)).toEqual(PRIVATE);
  return app;
}

test('Delete all data leaves the records, settings and flags of a fresh install', async () => {
  const fresh = await launchOnPhone();
  const freshRows = rowsOn(fresh.phone);

  const { phone, humidor, state } = await launchOnPhone(CELLAR);
  humidor.remember({ sort: 'purchaseDate', takeOne: true });
  await humidor.deleteAllData();
  expect(state()).toEqual(fresh.state());
  expect(rowsOn(phone)).toEqual(freshRows);
  expect((await relaunch(phone)).state()).toEqual(fresh.state());
});

test.each([
  ['pending', 'scheduled', 0],
  ['already showing', 'showing', 40],
])('Delete all data takes down notifications that are %s', async (_, list, daysLater) => {
  const { humidor, notifier, time } = await launchOnPhone(CELLAR);
  time.now += daysLater * 86_400_000;
  notifier.deliverDue();
  expect(notifier[list]).toHaveLength(2);
  await humidor.deleteAllData();
  expect(notifier[list]).toEqual([]);
});

test.each([
  ['Delete all data', humidor => humidor.deleteAllData()],
  ['deleting an item', humidor => humidor.deleteItem('reserva')],
])('%s leaves none of the deleted text readable in the file', async (_, command) => {
  const { phone, humidor } = await launchWithSecrets();
  await command(humidor);
  expect(readableOn(phone)).toEqual([]);
});

test('Delete all data succeeds, and wipes the text, even if the file cannot be compacted', async () => {
  const trial = await launchWithSecrets();
  const { length } = await transactionOf(trial.phone, trial.humidor.deleteAllData);

  const { phone, humidor } = await launchWithSecrets();
  phone.failStatement(length + 1, 'database or disk is full');
  await humidor.deleteAllData();
  expect(readableOn(phone)).toEqual([]);
  // Where there is a write-ahead log, the file keeps its old pages until this runs.
  expect(phone.statements.slice(-2).map(({ sql }) => sql)).toEqual([
    'VACUUM',
    'PRAGMA wal_checkpoint(TRUNCATE)',
  ]);
});
