import { leaveRounds } from '../../../src/shared/domain/humidity/readingChanges';
import { replaceRecords } from '../../../src/shared/domain/records/changes';
import { NO_RECORDS } from '../../../src/shared/domain/records/records';
import { createMemoryRepository } from '../../standIns/memoryRepository';
import {
  aDraft,
  aForm,
  CELLAR,
  DRAFTS,
  JOURNAL,
  NOW,
  OTHER_JOURNAL,
  REMINDERS_ON,
  ROUNDS,
} from '../../support/cellar';
import { contentsOf, phoneWith, storedIn } from '../../support/launch';
import { anItem, aReading, aRound, aTasting } from '../../support/records';

const aReminder = (itemId, overrides = {}) => ({
  itemId,
  notificationId: `for-${itemId}`,
  fireAt: NOW + 3,
  announcedAt: NOW + 1,
  overdue: false,
  wording: 'Check on it',
  announcedBy: null,
  ...overrides,
});

const REMINDERS = [aReminder('reserva', { overdue: true, announcedBy: 'n' }), aReminder('corona')];
const FULL = { ...JOURNAL, rounds: ROUNDS, reminders: REMINDERS, settings: REMINDERS_ON };
const STORED = { ...JOURNAL, rounds: ROUNDS };
const NOTHING = { ...NO_RECORDS, reminders: [] };
const FRESH = {
  ...NOTHING,
  settings: { agingReminders: false, reminderIntervalDays: 60, notificationPermission: 'unknown' },
};

const [reserva, corona] = JOURNAL.items;
const [r1, r2] = JOURNAL.readings;
const [t1, t2, t3] = JOURNAL.tastings;
const [newDraft, editDraft, otherDraft] = DRAFTS;

describe.each([
  ['the stand-in', async () => createMemoryRepository()],
  ['the SQLite repository', async () => (await phoneWith()).createRepository()],
])('%s', (_, create) => {
  let repository;

  beforeEach(async () => {
    repository = await create();
    await repository.open();
  });

  test('starts empty, with reminders off', async () => {
    expect(await contentsOf(repository)).toEqual(FRESH);
  });

  test.each([1000, 1001])('reads and changes %i records of each kind at once', async count => {
    const items = Array.from({ length: count }, () => anItem());
    const ids = items.map(item => item.id);
    const readings = ids.map(itemId => aReading({ itemId }));
    const tastings = ids.map(itemId => aTasting({ itemId, flavorTags: ['Cocoa', 'Hay'] }));
    const rounds = [aRound({ itemIds: [...ids].sort() })];
    const patch = { lastCheckedAt: NOW, flavorTags: ['Nuts'] };
    await repository.commit([
      ...replaceRecords({ items, readings, tastings }),
      {
        kind: 'updateItems',
        patches: ids.map((id, n) => ({ id, ...patch, quantity: n % 999, brand: id })),
      },
      { kind: 'addRounds', rounds },
      { kind: 'putReminders', reminders: ids.map(id => aReminder(id)) },
      { kind: 'deleteReminders', itemIds: ids.slice(1) },
    ]);
    expect(await contentsOf(repository)).toEqual({
      ...FRESH,
      items: items.map((item, n) => ({ ...item, ...patch, quantity: n % 999, brand: item.id })),
      rounds,
      readings,
      tastings,
      reminders: [aReminder(ids[0])],
    });
  });

  test('gives history in its order of entry, whatever order it came in', async () => {
    const { items, readings, tastings } = JOURNAL;
    await repository.commit(
      replaceRecords({ items, readings: readings.toReversed(), tastings: tastings.toReversed() }),
    );
    expect(await repository.readHistory()).toEqual({
      readings,
      tastings,
      rounds: [],
      reminders: [],
    });
  });

  describe('with records', () => {
    beforeEach(() =>
      repository.commit([
        ...CELLAR,
        { kind: 'addRounds', rounds: ROUNDS },
        { kind: 'putReminders', reminders: REMINDERS },
      ]),
    );

    test('gives back every field, after a check and a scrub too', async () => {
      await repository.verify();
      await repository.scrub();
      expect(await contentsOf(repository)).toEqual(FULL);
      expect(await storedIn(repository)).toEqual(STORED);
    });

    const edited = { ...t1, rating: null, notes: 'Changed', flavorTags: ['Pepper', 'Hay'] };
    const rewritten = { ...otherDraft, notes: 'More' };
    const moved = aReminder('corona', { fireAt: NOW + 9 });
    const patching = patch => [
      { kind: 'updateItems', patches: [{ id: 'reserva', ...patch }] },
      { items: [{ ...reserva, ...patch }, corona] },
    ];

    test.each([
      ['sets and clears fields of an item', ...patching({ quantity: 0, brand: null })],
      ["replaces an item's tags", ...patching({ flavorTags: ['Cedar', 'Honey'] })],
      ["clears an item's tags", ...patching({ flavorTags: [], updatedAt: NOW })],
      [
        'deletes an item with all that is its own',
        [...leaveRounds('reserva', ROUNDS), { kind: 'deleteItems', ids: ['reserva'] }],
        {
          rounds: [{ ...ROUNDS[0], itemIds: ['corona'] }],
          items: [corona],
          readings: [r2],
          tastings: [t2],
          drafts: [otherDraft],
          reminders: [REMINDERS[1]],
        },
      ],
      [
        'deletes a reading',
        { kind: 'deleteReadings', readings: [{ id: 'r3', itemId: 'reserva' }] },
        { readings: [r1, r2] },
      ],
      [
        'edits a tasting',
        { kind: 'updateTasting', tasting: edited },
        { tastings: [edited, t2, t3] },
      ],
      [
        'deletes a tasting with the draft that edits it',
        { kind: 'deleteTastings', tastings: [t1] },
        { tastings: [t2, t3], drafts: [newDraft, otherDraft] },
      ],
      [
        'rewrites a draft',
        { kind: 'putDrafts', drafts: [rewritten] },
        { drafts: [newDraft, editDraft, rewritten] },
      ],
      [
        'adds an item to a round',
        { kind: 'joinRounds', itemId: 'corona', rounds: [ROUNDS[1]] },
        { rounds: [ROUNDS[0], { ...ROUNDS[1], itemIds: ['corona', 'reserva'] }] },
      ],
      ["deletes the item's draft", { kind: 'setItemDraft', itemDraft: null }, { itemDraft: null }],
      [
        'deletes a draft',
        { kind: 'deleteDrafts', ids: ['new'] },
        { drafts: [editDraft, otherDraft] },
      ],
      [
        'moves a reminder',
        { kind: 'putReminders', reminders: [moved] },
        { reminders: [REMINDERS[0], moved] },
      ],
      [
        'deletes a reminder',
        { kind: 'deleteReminders', itemIds: ['corona'] },
        { reminders: [REMINDERS[0]] },
      ],
      ['deletes all records, but not the settings', { kind: 'deleteRecords' }, NOTHING],
      ['accepts an empty list', { kind: 'deleteReminders', itemIds: [] }, {}],
      ['accepts deleting what is not there', { kind: 'deleteItems', ids: ['gone'] }, {}],
    ])('%s, and changes nothing else', async (__, change, changed) => {
      await repository.commit([change].flat());
      expect(await contentsOf(repository)).toEqual({ ...FULL, ...changed });
    });

    const adding = tasting => ({ kind: 'addTastings', tastings: [tasting] });

    test.each([
      ['a repeated item id', { kind: 'addItems', items: [anItem({ id: 'reserva' })] }],
      ['a repeated tasting id', adding(aTasting({ id: 't1', itemId: 'reserva' }))],
      ['a repeated place in the order of entry', adding({ ...t1, id: 'another' })],
      ['a tasting without its item', adding(aTasting())],
      ['a reading without its item', { kind: 'addReadings', readings: [aReading()] }],
      ['a reminder without its item', { kind: 'putReminders', reminders: [aReminder('gone')] }],
      ['a draft without its item', { kind: 'putDrafts', drafts: [aDraft(aForm('d', 'gone'))] }],
      ['a round without its item', { kind: 'addRounds', rounds: [aRound()] }],
      ['deleting an item that is still in a round', { kind: 'deleteItems', ids: ['corona'] }],
      [
        'a draft without its tasting',
        { kind: 'putDrafts', drafts: [aDraft(aForm('d', 'reserva', 'gone'))] },
      ],
    ])('refuses %s, and undoes the changes before it', async (__, change) => {
      await expect(
        repository.commit([{ kind: 'deleteTastings', tastings: [t2] }, change]),
      ).rejects.toMatchObject({ fault: 'unavailable' });
      expect(await storedIn(repository)).toEqual(STORED);
      expect(await contentsOf(repository)).toEqual(FULL);
    });

    test('never lets a read see part of a write', async () => {
      const [, failed, , replaced] = await Promise.allSettled([
        repository.commit([{ kind: 'deleteRecords' }, adding(aTasting())]),
        storedIn(repository),
        repository.commit(replaceRecords(OTHER_JOURNAL)),
        storedIn(repository),
      ]);
      expect([failed.value, replaced.value]).toEqual([STORED, OTHER_JOURNAL]);
    });

    test('recovers to the given journal alone, and reports progress to the end', async () => {
      const onProgress = jest.fn();
      await repository.recover(replaceRecords(OTHER_JOURNAL), onProgress);
      expect(await contentsOf(repository)).toEqual({ ...FRESH, ...OTHER_JOURNAL });
      expect(onProgress).toHaveBeenLastCalledWith(1);
    });
  });
});

test("the stand-in's switches fail writes and opening", async () => {
  const repository = Object.assign(createMemoryRepository(), {
    failWrites: true,
    fault: 'damaged',
  });
  await expect(repository.commit(CELLAR)).rejects.toThrow('Writes are set to fail');
  await expect(repository.recover(replaceRecords(JOURNAL))).rejects.toThrow(
    'Writes are set to fail',
  );
  await expect(repository.open()).rejects.toMatchObject({ fault: 'damaged' });
  expect((await storedIn(repository)).items).toEqual([]);

  repository.failWrites = false;
  await repository.recover(replaceRecords(JOURNAL));
  expect(await contentsOf(repository)).toEqual({ ...FRESH, ...JOURNAL });
});
