import { CELLAR, DRAFTS, JOURNAL, NOW, REMINDERS_ON } from '../../support/cellar';
import { DAMAGE } from '../../support/damage';
import { launchOnPhone, relaunch, storedIn, transactionOf } from '../../support/launch';
import { itemFields } from '../../support/records';

const [reserva, corona] = JOURNAL.items;
const [r1, r2, r3] = JOURNAL.readings;
const [t1, t2, t3] = JOURNAL.tastings;

async function launchAfter(spoil) {
  const { phone } = await launchOnPhone(CELLAR);
  phone.restart();
  if (typeof spoil === 'string') phone.query(spoil);
  else phone.putFile(spoil(phone));
  const app = { phone, damaged: phone.readFile(), ...(await relaunch(phone)) };
  expect(app.state().status).toBe('damaged');
  return app;
}

test.each([
  [
    "UPDATE item SET stage = 'Agign', quantity = -1 WHERE id = 'reserva'",
    { items: [{ ...reserva, quantity: 1 }, corona] },
    { resetValues: 2 },
  ],
  [
    "UPDATE item SET purchaseDate = '2024-13-31' WHERE id = 'reserva'",
    { items: [{ ...reserva, purchaseDate: null }, corona] },
    { resetValues: 1 },
  ],
  [
    "UPDATE item SET name = '' WHERE id = 'corona'",
    { items: [reserva, { ...corona, name: 'Recovered item' }] },
    { resetValues: 1, recoveredItems: 1 },
  ],
  [
    "UPDATE tasting SET tastedOn = 'x', rating = 9, notes = CAST(notes AS BLOB) WHERE id = 't1'",
    { tastings: [{ ...t1, tastedOn: '2025-01-15', rating: null }, t2, t3] },
    { resetValues: 2 },
  ],
  [
    "UPDATE tasting_tag SET tag = 'Cofee' WHERE tag = 'Coffee'",
    { tastings: [{ ...t1, flavorTags: ['Pepper'] }, t2, t3] },
    { resetValues: 1 },
  ],
  [
    "UPDATE humidity_reading SET pct = 705 WHERE id = 'r3'",
    { items: [{ ...reserva, humidityPct: 68 }, corona], readings: [r1, r2] },
    { droppedReadings: 1 },
  ],
  [
    "DELETE FROM item WHERE id = 'corona'",
    {
      items: [
        reserva,
        { ...corona, name: 'Recovered item', createdAt: NOW, updatedAt: NOW, stageChangedAt: NOW },
      ],
      readings: [r1, r2, r3],
    },
    { recoveredItems: 1 },
  ],
  [
    "DELETE FROM tasting WHERE id = 't1'",
    { tastings: [t2, t3], drafts: DRAFTS.map(draft => ({ ...draft, tastingId: null })) },
    {},
  ],
  [
    'DROP TABLE item_tag',
    { items: JOURNAL.items.map(item => ({ ...item, flavorTags: [] })) },
    { complete: false },
  ],
])('after %s, Rescue keeps the rest and counts what it mended', async (sql, changed, counts) => {
  const { phone, journal, damaged } = await launchAfter(sql);
  const records = { ...JOURNAL, ...changed };
  const nothingMended = { complete: true, recoveredItems: 0, resetValues: 0, droppedReadings: 0 };
  expect(await journal.rescue()).toEqual({ records, ...nothingMended, ...counts });
  const { repository, state } = await relaunch(phone);
  expect([state().status, state().settings, await storedIn(repository)]).toEqual([
    'ready',
    REMINDERS_ON,
    records,
  ]);
  expect(phone.readFile().equals(damaged)).toBe(true);
});

test('notes that damage has put over the limit all stay', async () => {
  const notes = `${'🔥'.repeat(1999)} and more`;
  const { journal, state } = await launchAfter(
    `UPDATE tasting SET notes = '${notes}' WHERE id = 't2'`,
  );
  await journal.rescue();
  expect(
    state()
      .tastings.get('corona')
      .map(each => each.notes)
      .reverse()
      .join(''),
  ).toBe(notes);
});

test.each([...Object.entries(DAMAGE), ['no bytes', () => Buffer.alloc(0)]])(
  'from a file with %s, Rescue and Start over each lead to a journal that works',
  async (_, spoil) => {
    for (const way of ['rescue', 'startOver']) {
      const { phone, journal } = await launchAfter(spoil);
      const damaged = phone.readFile();
      await journal[way]();
      await journal.addItem('next', itemFields());
      expect((await relaunch(phone)).state().items.has('next')).toBe(true);
      expect(phone.readFile().equals(damaged)).toBe(true);
    }
  },
);

describe('at any statement of a rescue', () => {
  const spoil = DAMAGE['a bad page that no read touches'];
  let statements;

  beforeAll(async () => {
    const { phone, journal } = await launchAfter(spoil);
    ({ length: statements } = await transactionOf(phone, journal.rescue));
  });

  async function expectRescuedLater(phone, damaged) {
    const { journal, state } = await relaunch(phone);
    expect([state().status, phone.readFile().equals(damaged)]).toEqual(['damaged', true]);
    expect((await journal.rescue()).records).toEqual(JOURNAL);
  }

  test('a kill leaves the damaged file as it was, and the next launch can rescue again', async () => {
    for (let nth = 1; nth < statements; nth++) {
      const { phone, journal, damaged } = await launchAfter(spoil);
      const killed = phone.killAfterStatement(nth);
      journal.rescue();
      await killed;
      await expectRescuedLater(phone, damaged);
    }
  });

  test('a passing error stops the rescue, instead of costing rows', async () => {
    for (let nth = 1; nth <= statements; nth++) {
      const { phone, journal, damaged } = await launchAfter(spoil);
      phone.failStatement(nth);
      await expect(journal.rescue()).rejects.toThrow('disk I/O error');
      await expectRescuedLater(phone, damaged);
    }
  });
});
