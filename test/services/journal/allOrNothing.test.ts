import { backupOf } from '../../../dev/sample/backup';
import { sampleJournal } from '../../../dev/sample/collection';
import { aForm, CELLAR_WITH_ROUNDS, NOW, tastingInput } from '../../support/cellar';
import { launchOnPhone, relaunch, rowsOn, transactionOf } from '../../support/launch';
import { itemFields, tastingFields } from '../../support/records';
import { WRITING_COMMANDS } from './writingCommands';

/** Of these, `syncReminders`, `undo`, `rescue` and `startOver` write too, and have their own tests. */
const OTHER_MEMBERS = [
  'acknowledgeRefusal',
  'files',
  'load',
  'onReminderOpened',
  'openNotificationSettings',
  'rescue',
  'startOver',
  'undo',
  'remember',
  'saveBackup',
  'store',
  'syncReminders',
  'tick',
  'today',
  'wholeState',
];

const snapshotOf = ({ phone, state, notifier }) => ({
  rows: rowsOn(phone),
  state: state(),
  scheduled: notifier.scheduled,
});

/** A new reading's id is random. */
const comparable = rows => JSON.stringify(rows).replace(/[\da-f-]{36}/g, 'random');

test('every command of the journal is either tested here or known not to write', async () => {
  const { journal } = await launchOnPhone();
  expect([...Object.keys(WRITING_COMMANDS), ...OTHER_MEMBERS].sort()).toEqual(
    Object.keys(journal).sort(),
  );
});

describe.each(Object.entries(WRITING_COMMANDS))('%s', (_, command) => {
  let statements, before, after;

  beforeAll(async () => {
    const { phone, journal } = await launchOnPhone(CELLAR_WITH_ROUNDS);
    before = comparable(rowsOn(phone));
    statements = await transactionOf(phone, () => command(journal));
    await journal.syncReminders();
    after = comparable(rowsOn(phone));
  });

  test('changes nothing when any one statement fails, and then works', async () => {
    expect(after).not.toBe(before);
    for (let nth = 1; nth <= statements.length; nth++) {
      const app = await launchOnPhone(CELLAR_WITH_ROUNDS);
      const unchanged = snapshotOf(app);
      app.phone.failStatement(nth);
      await expect(command(app.journal)).rejects.toThrow('disk I/O error');
      expect(snapshotOf(app)).toEqual(unchanged);

      await command(app.journal);
      await app.journal.syncReminders();
      app.phone.restart();
      expect(comparable(rowsOn(app.phone))).toBe(after);
    }
  });

  test('leaves nothing if the app is killed before COMMIT, and all of it just after', async () => {
    for (const [index, sql] of statements.entries()) {
      const { phone, journal, notifier } = await launchOnPhone(CELLAR_WITH_ROUNDS);
      const killed = phone.killAfterStatement(index + 1);
      command(journal);
      await killed;
      expect((await relaunch(phone, { notifier })).state().status).toBe('ready');
      expect(comparable(rowsOn(phone))).toBe(sql === 'COMMIT' ? after : before);
    }
  });
});

describe('on a full disk', () => {
  const notes = '🔥'.repeat(2000);

  // Each is repeated until it has used up the room that was left inside the file.
  test.each(
    Object.entries({
      addItem: (journal, n) => journal.addItem(`i${n}`, itemFields({ humidityPct: 66 })),
      editItem: (journal, n) => journal.editItem('reserva', { humidityPct: n % 100 }),
      logHumidity: (journal, n) => journal.logHumidity('reserva', n % 100),
      addTasting: (journal, n) =>
        journal.addTasting(aForm(`f${n}`), tastingFields({ notes }), true),
      editTasting: journal => journal.editTasting(aForm('edit', 'reserva', 't1'), { notes }),
      keepDraft: journal => journal.keepDraft(aForm('new'), tastingInput({ notes })),
      restore: journal => journal.restore(backupOf(sampleJournal('small', 1, NOW))),
    }),
  )('%s changes nothing, and works once there is room', async (_, command) => {
    const app = await launchOnPhone(CELLAR_WITH_ROUNDS);
    const makeRoom = app.phone.fillDisk();
    let unchanged, failure;
    let n = 0;
    while (!failure && ++n < 500) {
      await app.journal.syncReminders();
      unchanged = snapshotOf(app);
      [{ reason: failure }] = await Promise.allSettled([command(app.journal, n)]);
    }
    expect(failure).toMatchObject({ message: 'database or disk is full' });
    expect(snapshotOf(app)).toEqual(unchanged);

    makeRoom();
    await command(app.journal, n);
    await app.journal.syncReminders();
    expect(rowsOn(app.phone)).not.toEqual(unchanged.rows);
    expect((await relaunch(app.phone, { notifier: app.notifier })).records()).toEqual(
      app.records(),
    );
  });
});

async function afterFailedRollback() {
  const app = await launchOnPhone(CELLAR_WITH_ROUNDS);
  app.phone.failStatement(5);
  app.phone.failStatement(6);
  await expect(app.journal.deleteItem('reserva')).rejects.toThrow('disk I/O error');
  expect(app.phone.statements.at(-1).sql).toBe('ROLLBACK');
  return app;
}

test('half a write whose rollback failed too is not committed by a later write', async () => {
  const { phone, journal, records } = await afterFailedRollback();

  await Promise.allSettled([journal.logHumidity('corona', 61), journal.logHumidity('corona', 62)]);
  expect(records().items.get('corona').humidityPct).toBe(62);
  expect((await relaunch(phone)).records()).toEqual(records());
});

test('a write of one statement does not join a transaction that was left open', async () => {
  const { phone, journal, records } = await afterFailedRollback();

  await Promise.allSettled([journal.stepQuantity('corona', 1)]);
  expect((await relaunch(phone)).records()).toEqual(records());
});

test('a reminder sync that cannot store its rows leaves them for the next', async () => {
  const { phone, journal, state } = await launchOnPhone(CELLAR_WITH_ROUNDS);
  await journal.setReminderInterval(90);
  phone.failStatement(3);
  await journal.syncReminders();
  expect(phone.statements.map(({ sql }) => sql)).toContain('ROLLBACK');
  expect(state().reminders.get('corona').fireAt).toBe(Date.UTC(2025, 3, 15, 12));
  expect(rowsOn(phone).reminder).toContainEqual(
    expect.objectContaining({ itemId: 'corona', fireAt: Date.UTC(2025, 3, 15, 12) }),
  );
});
