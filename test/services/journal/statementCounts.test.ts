import { backupOf } from '../../../dev/sample/backup';
import { sampleJournal } from '../../../dev/sample/collection';
import { writeBackup } from '../../../src/services/backup/writeBackup';
import { replaceRecords } from '../../../src/shared/domain/records/changes';
import { aForm, NOW, REMINDERS_ON, tastingInput } from '../../support/cellar';
import { createApp, launchOnPhone, phoneWith, relaunch, transactionOf } from '../../support/launch';
import { tastingFields } from '../../support/records';
import { WRITING_COMMANDS } from './writingCommands';

// On a phone each statement crosses a bridge, so their number stands for the time taken.

const small = sampleJournal('small', 1, NOW);
const large = sampleJournal('large', 1, NOW);

async function launchCounts(records) {
  const phone = await phoneWith(replaceRecords(records));
  const { journal } = createApp(phone.createRepository());
  let toFirstCard;
  journal.store.subscribe(({ items }) => {
    if (items.size > 0) toFirstCard ??= phone.statements.length;
  });
  await journal.load();
  return { toFirstCard, inAll: phone.statements.length };
}

test('start-up takes 5 statements to the first card, with ten years of rounds too, then one per 1,000 entries', async () => {
  expect(await launchCounts({ ...small, rounds: [] })).toEqual({ toFirstCard: 5, inAll: 15 });
  expect(await launchCounts(small)).toEqual({ toFirstCard: 5, inAll: 16 });
  expect(await launchCounts(large)).toEqual({ toFirstCard: 5, inAll: 22 });
});

describe.each(Object.entries({ small, large }))('in the %s collection', (_, records) => {
  // The first item is the one with the longest history.
  const { id } = records.items[0];
  const [tasting, reading] = [records.tastings, records.readings].map(
    entries => entries.find(({ itemId }) => itemId === id).id,
  );
  const flavorTags = ['Cocoa', 'Hay', 'Citrus'];
  let phone, journal;

  beforeAll(async () => {
    const remindersOn = { kind: 'putSettings', settings: REMINDERS_ON };
    ({ phone, journal } = await launchOnPhone([...replaceRecords(records), remindersOn]));
  });

  test.each([
    ['adding an item', 5, () => WRITING_COMMANDS.addItem(journal)],
    ['editing an item', 6, () => journal.editItem(id, { humidityPct: 50, flavorTags })],
    ['a step of the quantity', 3, () => journal.stepQuantity(id, 1)],
    ['logging humidity', 4, () => journal.logHumidity(id, 70)],
    ['deleting a reading', 4, () => journal.deleteReading(id, reading)],
    ['keeping a draft', 3, () => journal.keepDraft(aForm('a', id), tastingInput({ flavorTags }))],
    [
      'adding a tasting',
      6,
      () => journal.addTasting(aForm('a', id), tastingFields({ flavorTags }), true),
    ],
    ['a round of 100 boxes', 5, () => journal.logRound('Cabinet', 68)],
    [
      'a round of every box, which also checks the due ones',
      6,
      () => journal.logRound(null, 68, true),
    ],
    ['editing a tasting', 5, () => journal.editTasting(aForm('b', id, tasting), { flavorTags })],
    ['deleting a tasting', 5, () => journal.deleteTasting(id, tasting)],
    ['marking all checked', 3, () => journal.markChecked(records.items.map(item => item.id))],
    ['deleting an item', 10, () => journal.deleteItem(id)],
  ])('%s takes %i statements', async (__, count, command) => {
    await journal.syncReminders();
    expect(await transactionOf(phone, command)).toHaveLength(count);
  });
});

test('turning reminders on stores over 100 rows a statement', async () => {
  const phone = await phoneWith(replaceRecords(large));
  const { journal, state } = await relaunch(phone);
  await journal.setReminders(true);
  const { length } = await transactionOf(phone, journal.syncReminders);
  expect(state().reminders.size).toBeGreaterThan(100);
  expect(length).toBeLessThanOrEqual(2 + Math.ceil(state().reminders.size / 100));
});

test('undoing a round takes a statement per 100 items at most', async () => {
  const { phone, journal } = await launchOnPhone(replaceRecords(large));
  await journal.logRound(null, 68);
  expect((await transactionOf(phone, journal.undo)).length).toBeLessThanOrEqual(4 + 5);
});

test('ten years of weekly rounds over 100 boxes add under 3 MB to a backup', () => {
  const size = records => Buffer.byteLength(writeBackup(backupOf(records)));
  expect(large.rounds.flatMap(round => round.itemIds)).toHaveLength(52_000);
  expect(size(large) - size({ ...large, rounds: [] })).toBeLessThan(3_000_000);
});
