import fc from 'fast-check';
import { readBackup } from '../../../src/services/backup/readBackup';
import { newId } from '../../../src/services/ids';
import { FLAVOR_TAGS } from '../../../src/shared/domain/records/flavors';
import { STAGES } from '../../../src/shared/domain/records/item';
import { STRENGTHS } from '../../../src/shared/domain/records/limits';
import { REMINDER_INTERVALS } from '../../../src/shared/domain/records/settings';
import { cleanText, storableText } from '../../../src/shared/domain/text/clean';
import { createMemoryFiles } from '../../standIns/memoryFiles';
import { createMemoryNotifier } from '../../standIns/memoryNotifier';
import { createMemoryRepository } from '../../standIns/memoryRepository';
import { aForm, CELLAR, NOW, tastingInput } from '../../support/cellar';
import { contentsOf, launch, phoneWith, relaunch } from '../../support/launch';
import { itemFields, tastingFields } from '../../support/records';

// The app on SQLite and the app on the stand-in must give a new reading the same id.
jest.mock('../../../src/services/ids');

const seed = Number(process.env.MODEL_SEED ?? 52);
const numRuns = Number(process.env.MODEL_RUNS ?? 40);

const DAY = 86_400_000;

const typed = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'\'",?\\\n\0 1e\u0301\ufffd\ufeff🔥\ud83d') }),
);
const text = typed.map(cleanText);
const day = fc.constantFrom('2023-12-31', '2024-02-29', '2025-01-01');
const pct = fc.constantFrom(0, 69, 69.5, 70.1, 100);
const strength = fc.constantFrom(null, ...STRENGTHS);
const flavorTags = fc.subarray([...FLAVOR_TAGS]);
const some = fields => fc.record(fields, { requiredKeys: [] });

const ofItem = some({
  name: text.filter(Boolean),
  brand: text,
  productionYear: fc.constantFrom(null, 1900, 2024),
  humidityPct: fc.option(pct),
  quantity: fc.constantFrom(0, 1, 999),
  purchaseDate: fc.option(day),
  stage: fc.constantFrom(...STAGES),
  strength,
  flavorTags,
});
const rating = fc.constantFrom(null, 1, 5);
const ofTasting = some({ tastedOn: day, strength, flavorTags, rating, notes: text });
const ofDraft = some({
  // sql.js drops a leading byte-order mark as it reads. A save would trim it off as well.
  notes: typed.filter(notes => !storableText(notes).startsWith('\ufeff')),
  flavorTags: fc.shuffledSubarray([...FLAVOR_TAGS]),
  takeOne: fc.boolean(),
});

/** Each takes the app, the records that the step picked, and a value from its arbitrary. */
const COMMANDS = {
  addItem: [({ journal }, { fresh }, fields) => journal.addItem(fresh, itemFields(fields)), ofItem],
  editItem: [({ journal }, { item }, fields) => journal.editItem(item.id, fields), ofItem],
  stepQuantity: [
    ({ journal }, { item }, step) => journal.stepQuantity(item.id, step),
    fc.constantFrom(-1, 1),
  ],
  deleteItem: [({ journal }, { item }) => journal.deleteItem(item.id)],
  logHumidity: [({ journal }, { item }, value) => journal.logHumidity(item.id, value), pct],
  deleteReading: [({ journal }, { reading }) => journal.deleteReading(reading.itemId, reading.id)],
  addTasting: [
    ({ journal }, { fresh, item }, [fields, takeOne]) =>
      journal.addTasting(aForm(fresh, item.id), tastingFields(fields), takeOne),
    fc.tuple(ofTasting, fc.boolean()),
  ],
  editTasting: [
    ({ journal }, { fresh, tasting }, fields) =>
      journal.editTasting(aForm(fresh, tasting.itemId, tasting.id), fields),
    ofTasting,
  ],
  deleteTasting: [({ journal }, { tasting }) => journal.deleteTasting(tasting.itemId, tasting.id)],
  draftTasting: [
    ({ journal }, { fresh, item }, input) =>
      journal.keepDraft(aForm(fresh, item.id), tastingInput(input)),
    ofDraft,
  ],
  draftEdit: [
    ({ journal }, { fresh, tasting }, input) =>
      journal.keepDraft(aForm(fresh, tasting.itemId, tasting.id), tastingInput(input)),
    ofDraft,
  ],
  saveDraft: [
    ({ journal }, { draft }) =>
      draft.tastingId
        ? journal.editTasting(draft, { rating: 3 })
        : journal.addTasting(draft, tastingFields(), true),
  ],
  discardDraft: [({ journal }, { draft }) => journal.discardDraft(draft.id)],
  setReminders: [({ journal }, _, on) => journal.setReminders(on), fc.boolean()],
  setReminderInterval: [
    ({ journal }, _, days) => journal.setReminderInterval(days),
    fc.constantFrom(...REMINDER_INTERVALS),
  ],
  markChecked: [({ journal }, { item }) => journal.markChecked([item.id])],
  saveBackup: [({ journal }) => journal.saveBackup()],
  restore: [
    async ({ journal, files }) =>
      journal.restore(await readBackup(Buffer.from(files.saved.at(-1).text))),
  ],
  deleteAllData: [({ journal }) => journal.deleteAllData()],
};

const WEIGHTS = { addItem: 8, addTasting: 8, deleteItem: 2, deleteAllData: 1 };
const rarely = fc.nat(7).map(roll => roll === 7);

const anyStep = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, [, value = fc.constant(null)]]) => ({
    weight: WEIGHTS[name] ?? 4,
    arbitrary: fc.record({
      name: fc.constant(name),
      value,
      pick: fc.nat(59),
      daysLater: fc.integer({ min: -10, max: 20 }),
      restart: rarely,
    }),
  })),
);

const by = key => (a, b) => (a[key] < b[key] ? -1 : 1);
const listed = map => [...map.values()].flat();

/** Takes the store's maps or a repository's lists. */
function inOneOrder({ items, readings, tastings, drafts, reminders, settings }) {
  return {
    items: listed(items),
    readings: listed(readings).sort(by('entryOrder')),
    tastings: listed(tastings).sort(by('entryOrder')),
    drafts: listed(drafts).sort(by('id')),
    reminders: listed(reminders).sort(by('itemId')),
    settings,
  };
}

async function perform(app, { name, value, pick }, fresh) {
  const { items, readings, tastings, drafts } = inOneOrder(app.state());
  let aimedAtNothing = false;
  function oneOf(list) {
    aimedAtNothing ||= list.length === 0;
    return list[pick % list.length] ?? aForm('gone', 'gone');
  }
  const picked = { fresh };
  const lists = { item: items, reading: readings, tasting: tastings, draft: drafts };
  for (const [kind, list] of Object.entries(lists)) {
    Object.defineProperty(picked, kind, { get: () => oneOf(list) });
  }
  const outcome = await COMMANDS[name][0](app, picked, value).catch(error => {
    if (!aimedAtNothing) throw error;
    return 'refused';
  });
  await app.journal.syncReminders();
  return outcome;
}

async function run(steps) {
  let now = NOW;
  const clock = () => now;
  const device = () => ({
    clock,
    notifier: createMemoryNotifier(clock),
    files: createMemoryFiles(),
  });
  const [phoneParts, standInParts] = [device(), device()];
  const phone = await phoneWith(CELLAR);
  const standIn = createMemoryRepository();
  await standIn.commit(CELLAR);
  const launchBoth = () =>
    Promise.all([relaunch(phone, phoneParts), launch(standIn, standInParts)]);
  let [app, twin] = await launchBoth();
  await Promise.all([app.journal.saveBackup(), twin.journal.saveBackup()]);

  for (const [index, step] of steps.entries()) {
    const fresh = `step-${index}`;
    newId.mockReturnValue(fresh);
    now += step.daysLater * DAY;
    expect(await perform(app, step, fresh)).toEqual(await perform(twin, step, fresh));
    if (step.restart) [app, twin] = await launchBoth();

    const stored = inOneOrder(await contentsOf(phone.createRepository()));
    expect(inOneOrder(app.state())).toEqual(stored);
    expect(inOneOrder(await contentsOf(standIn))).toEqual(stored);
    expect(phone.query('PRAGMA foreign_key_check')).toEqual([]);
    for (const { id, humidityPct } of stored.items) {
      expect(humidityPct).toBe(
        stored.readings.findLast(({ itemId }) => itemId === id)?.pct ?? null,
      );
    }
  }

  // Unlike the lists above, this also compares the order in which screens get each item's history.
  expect((await relaunch(phone, phoneParts)).records()).toEqual(app.records());
  expect(phone.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
}

test('after any commands and restarts, the store, SQLite and the stand-in agree', async () => {
  const steps = fc.array(anyStep, { maxLength: 50, size: 'max' });
  await fc.assert(fc.asyncProperty(steps, run), { seed, numRuns, includeErrorInReport: true });
});
