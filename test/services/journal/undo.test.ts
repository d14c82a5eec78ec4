import fc from 'fast-check';
import { backupOf } from '../../../dev/sample/backup';
import { findTasting } from '../../../src/services/journal/state';
import { itemsInRound, readingsOf } from '../../../src/shared/domain/humidity/readings';
import { STAGES } from '../../../src/shared/domain/records/item';
import { REMINDER_INTERVALS, SORTS } from '../../../src/shared/domain/records/settings';
import { createMemoryNotifier } from '../../standIns/memoryNotifier';
import { CELLAR, CELLAR_WITH_ROUNDS, JOURNAL, NOW, OTHER_JOURNAL } from '../../support/cellar';
import { DAMAGE } from '../../support/damage';
import { launchOnPhone, phoneWith, relaunch, rowsOn } from '../../support/launch';
import { itemFields, tastingFields } from '../../support/records';
import { DAY } from '../../support/times';
import { WRITING_COMMANDS } from './writingCommands';

const pickOf = (map, n) => [...map.values()].flat().at(n % [...map.values()].flat().length);

/** Each picks its record by the number that it is given, and does nothing if there is none. */
const UNDOABLE = {
  deleteItem: (journal, { items }, n) => journal.deleteItem(pickOf(items, n)?.id),
  deleteTasting(journal, { tastings }, n) {
    const tasting = pickOf(tastings, n);
    return tasting && journal.deleteTasting(tasting.itemId, tasting.id, n % 2 === 0);
  },
  deleteReading(journal, state, n) {
    const id = pickOf(state.items, n)?.id ?? 'gone';
    return journal.deleteReading(id, pickOf(readingsOf(state, id), Math.floor(n / 4))?.id);
  },
  deleteRound: (journal, { rounds }, n) => journal.deleteRound(pickOf(rounds, n)?.id),
  discardDraft: (journal, { drafts }, n) =>
    journal.discardDraft(n % 3 ? (pickOf(drafts, n)?.id ?? 'gone') : 'toro', { undoable: true }),
  moveItem: (journal, { items }, n) =>
    items.size > 0 && journal.moveItem(pickOf(items, n).id, STAGES[n % 3]),
  markAllChecked: (journal, { items }) =>
    journal.markChecked([...items.keys()], { undoable: true }),
  logRound(journal, { items }, n) {
    const location = n % 2 ? 'cabinet' : null;
    return itemsInRound(items, location).length > 0 && journal.logRound(location, n, true);
  },
  importRecords(journal, { items, lastEntry }, n) {
    const added = ['a', 'b'].map(id =>
      itemFields({ id: `${id}${lastEntry}-${items.size}`, humidityPct: n }),
    );
    const tastings = [...added, ...items.values()].map(({ id }) =>
      tastingFields({ itemId: id, flavorTags: ['Hay'] }),
    );
    return journal.importRecords({ items: added, tastings });
  },
  restore: (journal, _, n) =>
    journal.restore({
      ...backupOf(n % 2 ? OTHER_JOURNAL : JOURNAL),
      settings: { agingReminders: n % 3 > 0, reminderIntervalDays: REMINDER_INTERVALS[n % 3] },
      choices: { sort: SORTS[n % 3], takeOne: n % 2 === 0, roundLocation: null },
    }),
};

/** What the collector has. The reminder rows are the sync's own. */
function held({ records, state }) {
  const { sort, takeOne } = state().flags;
  return { ...records(), reminders: null, sort, takeOne };
}

test('after any action and its Undo, the records are as before, after a restart too', async () => {
  const step = fc.record({
    name: fc.constantFrom(...Object.keys(UNDOABLE)),
    n: fc.nat(99),
    daysLater: fc.integer({ min: -5, max: 40 }),
    kept: fc.boolean(),
  });
  const undone = new Set();

  async function run(steps) {
    const phone = await phoneWith(CELLAR_WITH_ROUNDS);
    let now = NOW;
    const device = { clock: () => now, notifier: createMemoryNotifier(() => now) };
    let app = await relaunch(phone, device);
    for (const { name, n, daysLater, kept } of steps) {
      now += daysLater * DAY;
      const before = held(app);
      const act = async () => {
        await UNDOABLE[name](app.journal, app.state(), n);
        await app.journal.syncReminders();
      };
      const offerBefore = app.state().undoOffer;
      await act();
      if (app.state().undoOffer === offerBefore) continue;
      expect(await app.journal.undo()).toBe(true);
      undone.add(name);
      await app.journal.syncReminders();
      expect(held(app)).toEqual(before);
      app = await relaunch(phone, device);
      expect(held(app)).toEqual(before);
      // So that later steps start from other records.
      if (kept) await act();
    }
  }

  const steps = fc.array(step, { maxLength: 15, size: 'max' });
  await fc.assert(fc.asyncProperty(steps, run), {
    seed: 12,
    numRuns: 30,
    includeErrorInReport: true,
  });
  expect(undone).toEqual(new Set(Object.keys(UNDOABLE)));
});

test('an Undo that fails at any statement changes nothing, and can be tried again', async () => {
  const { phone, journal, records } = await launchOnPhone(CELLAR_WITH_ROUNDS);
  const before = records();
  await journal.deleteItem('reserva');
  await journal.syncReminders();
  const deleted = rowsOn(phone);
  let failures = 0;
  for (let undone = false; !undone;) {
    expect(rowsOn(phone)).toEqual(deleted);
    phone.failStatement(++failures);
    undone = await journal.undo().catch(() => false);
  }
  expect(failures).toBeGreaterThan(8);
  expect(records()).toEqual(before);
});

test.each(Object.entries(WRITING_COMMANDS))('%s ends an earlier offer', async (_, command) => {
  const { journal, state } = await launchOnPhone(CELLAR_WITH_ROUNDS);
  await journal.deleteTasting('corona', 't2');
  const [, undone] = await Promise.all([command(journal), journal.undo()]);
  expect([undone, findTasting(state(), 'corona', 't2')]).toEqual([false, undefined]);
});

test('a double tap on Undo undoes once', async () => {
  const { journal } = await launchOnPhone(CELLAR);
  await journal.deleteItem('reserva');
  expect(await Promise.all([journal.undo(), journal.undo()])).toEqual([true, false]);
});

test('a restore over a damaged journal has no Undo', async () => {
  const phone = await phoneWith(CELLAR);
  phone.putFile(DAMAGE['a bad header'](phone));
  const { journal, state } = await relaunch(phone);
  await journal.restore(backupOf(OTHER_JOURNAL));
  expect(state()).toMatchObject({ status: 'ready', undoOffer: null });
});
