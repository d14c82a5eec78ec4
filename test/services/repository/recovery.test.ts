import { backupOf } from '../../../dev/sample/backup';
import { CELLAR, JOURNAL, OTHER_JOURNAL } from '../../support/cellar';
import { DAMAGE } from '../../support/damage';
import { launchOnPhone, relaunch, storedIn, transactionOf } from '../../support/launch';
import { itemFields } from '../../support/records';

const [FIRST, SECOND, THIRD] = ['slowleaf-1.db', 'slowleaf-2.db', 'slowleaf-3.db'];

async function launchDamaged(spoil = DAMAGE['a bad page of tastings']) {
  const { phone } = await launchOnPhone(CELLAR);
  const whole = phone.readFile();
  const damaged = spoil(phone);
  phone.putFile(damaged);
  return { phone, whole, damaged, ...(await relaunch(phone)) };
}

async function expectReadyWith(app, records) {
  expect(app.state().status).toBe('ready');
  expect([...app.state().items.values()]).toEqual(records.items);
  expect(await storedIn(app.repository)).toEqual(records);
}

async function recoveryLength() {
  const { phone, journal } = await launchDamaged();
  return (await transactionOf(phone, () => journal.restore(backupOf(OTHER_JOURNAL)))).length;
}

async function failRecovery(nth) {
  const app = await launchDamaged();
  app.phone.failStatement(nth);
  await expect(app.journal.restore(backupOf(OTHER_JOURNAL))).rejects.toThrow('disk I/O error');
  return app;
}

test.each(Object.entries(DAMAGE))('a restore keeps the file with %s', async (_, spoil) => {
  const app = await launchDamaged(spoil);
  await app.journal.restore(backupOf(OTHER_JOURNAL));
  await expectReadyWith(app, OTHER_JOURNAL);
  await expectReadyWith(await relaunch(app.phone), OTHER_JOURNAL);
  expect(app.phone.readFile(FIRST).equals(app.damaged)).toBe(true);
});

test('a recovery that fails at any statement changes nothing, and then works', async () => {
  for (let nth = await recoveryLength(); nth > 0; nth--) {
    const app = await failRecovery(nth);
    await app.journal.load();
    expect(app.state().status).toBe('damaged');

    await app.journal.restore(backupOf(OTHER_JOURNAL));
    await expectReadyWith(app, OTHER_JOURNAL);
    expect(app.phone.files()).toEqual([FIRST, SECOND]);
    expect(app.phone.readFile(FIRST).equals(app.damaged)).toBe(true);
  }
});

test('if the app is killed during a recovery, the old file is still the journal', async () => {
  for (let nth = (await recoveryLength()) - 1; nth > 0; nth--) {
    const { phone, journal, whole, damaged } = await launchDamaged();
    const killed = phone.killAfterStatement(nth);
    journal.restore(backupOf(OTHER_JOURNAL));
    await killed;
    expect((await relaunch(phone)).state().status).toBe('damaged');
    expect(phone.readFile(FIRST).equals(damaged)).toBe(true);

    phone.putFile(whole);
    await expectReadyWith(await relaunch(phone), JOURNAL);
  }
});

test.each([
  ['opening', phone => (phone.canOpen = jest.fn(() => true).mockReturnValueOnce(false))],
  ['reading', phone => phone.failStatement(1)],
])('a passing error in %s what a recovery left does not make it the journal', async (_, fail) => {
  const { phone } = await failRecovery(await recoveryLength());
  fail(phone);
  expect((await relaunch(phone)).state().status).toBe('unavailable');
  expect((await relaunch(phone)).state().status).toBe('damaged');
});

test('a recovered file that is damaged in turn is kept too, and no older one is shown', async () => {
  const { phone, journal, whole } = await launchDamaged();
  await journal.restore(backupOf(OTHER_JOURNAL));
  phone.putFile(whole, FIRST);
  phone.putFile(phone.readFile(SECOND).fill('x', 0, 16), SECOND);

  const app = await relaunch(phone);
  expect(app.state().status).toBe('damaged');
  await app.journal.restore(backupOf(OTHER_JOURNAL));
  await expectReadyWith(app, OTHER_JOURNAL);
  expect(phone.files()).toEqual([FIRST, SECOND, THIRD]);
});

test('Delete all data removes the kept file and its log, and the journal goes on', async () => {
  const { phone, journal } = await launchDamaged();
  await journal.restore(backupOf(OTHER_JOURNAL));
  phone.putFile(Buffer.from('Old pages'), `${FIRST}-wal`);
  await journal.deleteAllData();
  expect(phone.files()).toEqual([SECOND]);

  await journal.addItem('toro', itemFields());
  expect([...(await relaunch(phone)).state().items.keys()]).toEqual(['toro']);
});
