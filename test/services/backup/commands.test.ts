import { readBackup } from '../../../src/services/backup/readBackup';
import { JOURNAL as RESTORED } from '../../fixtures/records';
import { aForm, CELLAR, JOURNAL, REMINDERS_ON } from '../../support/cellar';
import { launchOnPhone, relaunch } from '../../support/launch';
import { tastingFields } from '../../support/records';

const [aging] = RESTORED.items;

/** Resolves at the first state that passes, without asking for a sync. */
const stateWhere = (store, passes) =>
  new Promise(resolve => store.subscribe(state => passes(state) && resolve(state)));

describe('a backup', () => {
  test('holds no settings, drafts or reminders', async () => {
    const { journal, files } = await launchOnPhone(CELLAR);
    await journal.saveBackup();
    const [{ text }] = files.saved;
    expect(Object.keys(JSON.parse(text)).join()).toBe(
      'format,version,savedAt,items,readings,tastings',
    );
    expect(text).not.toContain('Half a thought');
  });

  test('is of one moment, even if an item is deleted while it is read', async () => {
    const { journal, files } = await launchOnPhone(CELLAR);
    await Promise.all([journal.saveBackup(), journal.deleteItem('reserva')]);
    expect(await readBackup(files.saved[0].text)).toEqual(JOURNAL);
  });

  test.each([2, 3, 4])('is not saved in part when its statement %i fails', async nth => {
    const { phone, journal, files } = await launchOnPhone(CELLAR);
    phone.failStatement(nth);
    await expect(journal.saveBackup()).rejects.toThrow('disk I/O error');
    expect(files.saved).toEqual([]);
  });
});

describe('a restore', () => {
  test('replaces every record, drops the drafts and keeps the settings', async () => {
    const { phone, journal } = await launchOnPhone(CELLAR);
    await journal.restore(RESTORED);
    const { repository, state } = await relaunch(phone);
    expect(await repository.readRecords()).toEqual(RESTORED);
    expect([state().drafts.size, state().settings]).toEqual([0, REMINDERS_ON]);
  });

  test("cancels the old items' reminders, and schedules those of its aging items", async () => {
    const { journal, notifier } = await launchOnPhone(CELLAR);
    expect(notifier.scheduled).toHaveLength(2);
    const synced = stateWhere(journal.store, ({ reminders }) => reminders.has(aging.id));
    await journal.restore(RESTORED);
    const { notificationId } = (await synced).reminders.get(aging.id);
    const fireAt = aging.lastCheckedAt + 30 * 86_400_000;
    expect(notifier.scheduled).toMatchObject([{ notificationId, fireAt }]);
  });

  test('puts its readings and tastings behind those entered afterward', async () => {
    const { phone, journal } = await launchOnPhone();
    await journal.restore(RESTORED);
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
