import { backupOf } from '../../../dev/sample/backup';
import { readBackup } from '../../../src/services/backup/readBackup';
import { JOURNAL as RESTORED } from '../../fixtures/records';
import { aForm, CELLAR, JOURNAL, REMINDERS_ON } from '../../support/cellar';
import { launchOnPhone, relaunch, storedIn } from '../../support/launch';
import { tastingFields } from '../../support/records';

const [aging] = RESTORED.items;

/** Resolves at the first state that passes, without asking for a sync. */
const stateWhere = (store, passes) =>
  new Promise(resolve => store.subscribe(state => passes(state) && resolve(state)));

describe('a backup', () => {
  test('brings drafts, settings and remembered choices back after Delete all data', async () => {
    const { phone, journal, files, notifier } = await launchOnPhone(CELLAR);
    const choices = { sort: 'purchaseDate', takeOne: true, roundLocation: 'Cabinet' };
    await journal.remember(choices);
    await journal.saveBackup();
    await journal.deleteAllData();
    await journal.restore(await readBackup(Buffer.from(files.saved[0].text)));
    expect(notifier.calls.filter(({ method }) => method === 'requestPermission')).toHaveLength(1);
    const { repository, state } = await relaunch(phone);
    expect(await storedIn(repository)).toEqual(JOURNAL);
    expect(state()).toMatchObject({ settings: REMINDERS_ON, flags: choices });
  });

  test('with reminders on is restored with them off, and explained, if permission is denied', async () => {
    const { journal, notifier, state } = await launchOnPhone();
    notifier.permission = 'denied';
    const settings = { agingReminders: true, reminderIntervalDays: 90 };
    await journal.restore({ ...backupOf(JOURNAL), settings });
    expect(state()).toMatchObject({
      settings: { agingReminders: false, reminderIntervalDays: 90 },
      remindersRefused: true,
      undoOffer: { bulk: 'restore' },
    });
  });

  test.each([
    [
      "UPDATE tasting SET rating = 9 WHERE id = 't2'",
      "Tasting 2 (Corona Gorda, Jan 15, 2025): Rating can't be 9.",
    ],
    [
      "UPDATE item SET createdAt = 9e18 WHERE id = 'corona'",
      "Item 2 (Corona Gorda): The time of entry can't be",
    ],
  ])('is not handed over after %s', async (sql, cause) => {
    const { phone, journal, files, state } = await launchOnPhone(CELLAR);
    phone.query(sql);
    await expect(journal.saveBackup()).rejects.toThrow(cause);
    expect([files.saved, state().flags.lastBackup]).toEqual([[], null]);
    expect(state().damageFound.message).toContain(cause);
  });

  test('is of one moment, even if an item is deleted while it is read', async () => {
    const { journal, files } = await launchOnPhone(CELLAR);
    await Promise.all([journal.saveBackup(), journal.deleteItem('reserva')]);
    expect((await readBackup(Buffer.from(files.saved[0].text))).records).toEqual(JOURNAL);
  });

  test.each([2, 3, 4])('is not saved in part when its statement %i fails', async nth => {
    const { phone, journal, files } = await launchOnPhone(CELLAR);
    phone.failStatement(nth);
    await expect(journal.saveBackup()).rejects.toThrow('disk I/O error');
    expect(files.saved).toEqual([]);
  });
});

describe('a restore', () => {
  test('of a backup with no settings replaces every record and draft, and keeps the settings', async () => {
    const { phone, journal } = await launchOnPhone(CELLAR);
    await journal.restore(backupOf(RESTORED));
    const { repository, state } = await relaunch(phone);
    expect(await storedIn(repository)).toEqual(RESTORED);
    expect(state().settings).toEqual(REMINDERS_ON);
  });

  test("cancels the old items' reminders, and schedules those of its aging items", async () => {
    const { journal, notifier } = await launchOnPhone(CELLAR);
    expect(notifier.scheduled).toHaveLength(2);
    const synced = stateWhere(journal.store, ({ reminders }) => reminders.has(aging.id));
    await journal.restore(backupOf(RESTORED));
    const { notificationId } = (await synced).reminders.get(aging.id);
    const fireAt = Date.UTC(2025, 1, 19, 18, 30, 15, 250);
    expect(notifier.scheduled).toMatchObject([{ notificationId, fireAt }]);
  });

  test('puts its readings and tastings behind those entered afterward', async () => {
    const { phone, journal } = await launchOnPhone();
    await journal.restore(backupOf(RESTORED));
    await journal.logHumidity(aging.id, 65);
    await journal.addTasting(
      aForm('next', aging.id),
      tastingFields({ tastedOn: '2024-06-15' }),
      false,
    );
    const { readings, tastings } = (await relaunch(phone)).state();
    expect(readings.get(aging.id).map(({ pct }) => pct)).toEqual([65, 69.5, 72]);
    expect(tastings.get(aging.id)[0].id).toBe('next');
  });
});
