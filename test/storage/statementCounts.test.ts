import { createApp, launchOnPhone, phoneWith, relaunch, transactionOf } from './launch';
import { sampleJournal } from '../../dev/sample/collection';
import { replaceJournal } from '../../src/shared/domain/changes';
import { tastingFields } from '../records';
import { aForm, NOW, REMINDERS_ON, tastingInput } from './cellar';
import { WRITING_COMMANDS } from './writingCommands';

// On a phone each statement crosses a bridge, so their number stands for the time taken.

const small = sampleJournal('small', 1, NOW);
const large = sampleJournal('large', 1, NOW);

async function launchCounts(journal) {
  const phone = await phoneWith(replaceJournal(journal));
  const { humidor } = createApp(phone.createRepository());
  let toFirstCard;
  humidor.store.subscribe(({ items }) => {
    if (items.size > 0) toFirstCard ??= phone.statements.length;
  });
  await humidor.load();
  return { toFirstCard, inAll: phone.statements.length };
}

test('start-up takes 8 statements to the first card, then one per 1,000 entries', async () => {
  expect(await launchCounts(small)).toEqual({ toFirstCard: 8, inAll: 11 });
  expect(await launchCounts(large)).toEqual({ toFirstCard: 8, inAll: 17 });
});

describe.each(Object.entries({ small, large }))('in the %s collection', (_, journal) => {
  // The first item is the one with the longest history.
  const { id } = journal.items[0];
  const [tasting, reading] = [journal.tastings, journal.readings].map(
    entries => entries.find(({ itemId }) => itemId === id).id,
  );
  const flavorTags = ['Cocoa', 'Hay', 'Citrus'];
  let phone, humidor;

  beforeAll(async () => {
    const remindersOn = { kind: 'putSettings', settings: REMINDERS_ON };
    ({ phone, humidor } = await launchOnPhone([...replaceJournal(journal), remindersOn]));
  });

  test.each([
    ['adding an item', 5, () => WRITING_COMMANDS.addItem(humidor)],
    ['editing an item', 6, () => humidor.editItem(id, { humidityPct: 50, flavorTags })],
    ['a step of the quantity', 3, () => humidor.stepQuantity(id, 1)],
    ['logging humidity', 4, () => humidor.logHumidity(id, 70)],
    ['deleting a reading', 4, () => humidor.deleteReading(id, reading)],
    ['keeping a draft', 3, () => humidor.keepDraft(aForm('a', id), tastingInput({ flavorTags }))],
    [
      'adding a tasting',
      6,
      () => humidor.addTasting(aForm('a', id), tastingFields({ flavorTags }), true),
    ],
    ['editing a tasting', 6, () => humidor.editTasting(aForm('b', id, tasting), { flavorTags })],
    ['deleting a tasting', 5, () => humidor.deleteTasting(id, tasting)],
    ['marking all checked', 3, () => humidor.markChecked(journal.items.map(item => item.id))],
    ['deleting an item', 9, () => humidor.deleteItem(id)],
  ])('%s takes %i statements', async (__, count, command) => {
    await humidor.syncReminders();
    expect(await transactionOf(phone, command)).toHaveLength(count);
  });
});

test('turning reminders on stores over 100 rows a statement', async () => {
  const phone = await phoneWith(replaceJournal(large));
  const { humidor, state } = await relaunch(phone);
  await humidor.setReminders(true);
  const { length } = await transactionOf(phone, humidor.syncReminders);
  expect(state().reminders.size).toBeGreaterThan(100);
  expect(length).toBeLessThanOrEqual(2 + Math.ceil(state().reminders.size / 100));
});
