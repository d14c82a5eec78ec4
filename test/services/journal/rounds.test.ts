import { fromKeys, idOf } from '../../../src/shared/collections';
import { readingsOf } from '../../../src/shared/domain/humidity/readings';
import { CELLAR_WITH_ROUNDS } from '../../support/cellar';
import { launchOnPhone, relaunch, rowsOn } from '../../support/launch';
import { itemFields } from '../../support/records';

let phone, journal, state, time;

beforeEach(async () => {
  ({ phone, journal, state, time } = await launchOnPhone(CELLAR_WITH_ROUNDS));
});

/** Each item's humidity and then its readings, after a restart. */
async function stored() {
  const after = (await relaunch(phone)).state();
  return fromKeys([...after.items.keys()], id => [
    after.items.get(id).humidityPct,
    readingsOf(after, id).map(({ pct }) => pct),
  ]);
}

test('a round reaches the Aging and Opened items of its location, and moving one changes no history', async () => {
  await journal.addItem('open', itemFields({ location: 'Cabinet', stage: 'Opened' }));
  await journal.addItem('done', itemFields({ location: 'Cabinet', stage: 'Finished' }));
  await journal.logRound('Cabinet', 71);
  await journal.editItem('open', { location: 'Desktop' });
  await journal.editItem('corona', { location: 'Cabinet' });
  expect(await stored()).toEqual({
    reserva: [71, [71, 67.5, 66, 70.5, 68]],
    corona: [66, [66, 0]],
    open: [71, [71]],
    done: [null, []],
  });
  expect((await relaunch(phone)).state().flags.roundLocation).toBe('Cabinet');
});

test.each([
  [true, ['corona']],
  [false, []],
])(
  'with check %p, a round marks %j checked, and never an item that is not due',
  async (check, checked) => {
    time.now = Date.UTC(2025, 1, 20);
    await journal.logRound(null, 70, check);
    const items = [...state().items.values()].filter(item => item.lastCheckedAt === time.now);
    expect(items.map(idOf)).toEqual(checked);
  },
);

test('a round is deleted for one item or for all, and one with no items left goes', async () => {
  await journal.deleteReading('corona', 'everywhere');
  await journal.deleteReading('reserva', 'cabinet');
  expect([...state().rounds.values()]).toMatchObject([{ id: 'everywhere', itemIds: ['reserva'] }]);
  expect(state().items.get('reserva').humidityPct).toBe(66);
  await journal.deleteRound('everywhere');
  expect(await stored()).toEqual({ reserva: [70.5, [70.5, 68]], corona: [0, [0]] });
});

test('deleting an item takes it out of its rounds', async () => {
  await journal.deleteItem('reserva');
  expect(rowsOn(phone)).toMatchObject({
    humidity_round: [{ id: 'everywhere' }],
    round_item: [{ itemId: 'corona' }],
  });
});
