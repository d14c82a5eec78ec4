import { CELLAR, JOURNAL, NOW, UNSAVED_ITEM } from '../../support/cellar';
import { launchOnPhone, relaunch, rowsOn } from '../../support/launch';
import { itemFields } from '../../support/records';

const [reserva] = JOURNAL.items;
let app, journal, phone;

beforeEach(async () => {
  app = await launchOnPhone(CELLAR);
  ({ journal, phone } = app);
});

const item = (id = 'reserva') => app.state().items.get(id);
const readings = (id = 'reserva') => (app.state().readings.get(id) ?? []).map(({ pct }) => pct);

async function restart() {
  app = await relaunch(phone);
  ({ journal } = app);
}

describe('humidity', () => {
  test.each([
    [69, [69]],
    [0, [0]],
    [null, []],
  ])('a new item at %s has the readings %j', async (humidityPct, expected) => {
    await journal.addItem('toro', itemFields({ humidityPct }));
    await restart();
    expect([item('toro').humidityPct, readings('toro')]).toEqual([humidityPct, expected]);
  });

  test('an edit adds a reading only when the value changed', async () => {
    await journal.editItem('reserva', { humidityPct: 70.5, quantity: 9 });
    expect(readings()).toEqual([70.5, 68]);
    await journal.editItem('reserva', { humidityPct: 0 });
    expect(readings()).toEqual([0, 70.5, 68]);
  });

  test('logging adds a reading even when the value is the same', async () => {
    await journal.logHumidity('reserva', 70.5);
    expect(readings()).toEqual([70.5, 70.5, 68]);
  });

  test('the latest reading is the last one entered, whatever the clock said', async () => {
    await journal.logHumidity('reserva', 72);
    await restart();
    app.time.now = Date.UTC(2001, 0, 1);
    await journal.logHumidity('reserva', 65);
    await restart();
    expect([item().humidityPct, readings()]).toEqual([65, [65, 72, 70.5, 68]]);
  });

  test('blanking the field leaves the readings', async () => {
    await journal.editItem('reserva', { humidityPct: null, brand: null });
    expect([item().brand, item().humidityPct, readings()]).toEqual([null, 70.5, [70.5, 68]]);
  });

  test('deleting the latest reading goes back to the one before, then to not set', async () => {
    await journal.deleteReading('reserva', 'r3');
    expect([item().humidityPct, readings()]).toEqual([68, [68]]);
    await journal.deleteReading('reserva', 'r1');
    expect([item().humidityPct, readings()]).toEqual([null, []]);
  });

  test('deleting an earlier reading keeps the latest', async () => {
    await journal.deleteReading('reserva', 'r1');
    expect([item().humidityPct, readings()]).toEqual([70.5, [70.5]]);
  });
});

describe('quantity and stage', () => {
  const tapTwentyTimes = step =>
    Promise.all(Array.from({ length: 20 }, () => journal.stepQuantity('reserva', step)));

  test.each([
    [5, 1, 25],
    [990, 1, 999],
    [5, -1, 0],
  ])('from %i, twenty quick steps of %i give %i', async (quantity, step, expected) => {
    await journal.editItem('reserva', { quantity });
    await tapTwentyTimes(step);
    await restart();
    expect(item().quantity).toBe(expected);
  });

  test('only the step that reaches 0 offers Finished, and the stage waits for an answer', async () => {
    const offers = await tapTwentyTimes(-1);
    expect([offers[4], offers.flat()]).toEqual([['Finished'], ['Finished']]);
    expect(item().stage).toBe('Aging');
  });

  test.each([
    [{ quantity: 0 }, ['Finished']],
    [{ quantity: 0, stage: 'Opened' }, ['Finished']],
    [{ quantity: 0, stage: 'Finished' }, []],
    [{ quantity: 1 }, []],
  ])('editing to %j offers %j', async (fields, offer) => {
    expect(await journal.editItem('reserva', fields)).toEqual(offer);
  });

  test('a new stage is dated, and choosing the current one writes nothing', async () => {
    phone.statements.length = 0;
    await journal.editItem('reserva', { stage: 'Aging' });
    expect([item(), phone.statements]).toEqual([reserva, []]);
    await journal.editItem('reserva', { stage: 'Opened' });
    expect(item()).toMatchObject({ stage: 'Opened', stageChangedAt: NOW });
  });
});

test.each([{ name: 'Renamed' }, { line: null }, { flavorTags: ['Hay'] }, { strength: 'Mild' }])(
  'editing %j leaves every other field, tag and reading',
  async fields => {
    const { items, ...before } = app.records();
    await journal.editItem('reserva', fields);
    await restart();
    expect(app.records()).toEqual({
      ...before,
      items: new Map(items).set('reserva', { ...reserva, ...fields, updatedAt: NOW }),
      reminders: expect.anything(),
    });
  },
);

test('two items may share a name', async () => {
  await journal.addItem('second-box', itemFields({ name: reserva.name }));
  expect([item().name, item('second-box').name]).toEqual([reserva.name, reserva.name]);
});

test('a double tap on Save gives one item, one reading and no error', async () => {
  const save = () => journal.addItem('toro', itemFields({ humidityPct: 69 }));
  await Promise.all([save(), save()]);
  await restart();
  expect([app.state().items.size, readings('toro')]).toEqual([3, [69]]);
});

test('a different item under an id that is taken is refused', async () => {
  await expect(journal.addItem('reserva', itemFields())).rejects.toThrow(
    'UNIQUE constraint failed: item.id',
  );
  expect(item()).toEqual(reserva);
});

test("deleting an item takes all of its rows, and none of another's", async () => {
  await journal.discardDraft('toro');
  const allRows = () => Object.values(rowsOn(phone)).flat();
  const others = allRows().filter(row => !/"(reserva|t1)"/.test(JSON.stringify(row)));
  await journal.deleteItem('reserva');
  expect(allRows()).toEqual(others);
});

test('saving a new item removes its draft, and a late draft does not come back', async () => {
  await Promise.all([journal.addItem('toro', itemFields()), journal.keepItemDraft(UNSAVED_ITEM)]);
  await restart();
  expect(app.state().itemDraft).toBeNull();
});

test('a location takes the spelling entered first, and its only item can respell it', async () => {
  await journal.editItem('reserva', { location: 'Cabinét' });
  await journal.addItem('toro', itemFields({ location: 'CABINET' }));
  await journal.editItem('corona', { location: 'cabinet' });
  expect(['reserva', 'toro', 'corona'].map(id => item(id).location)).toEqual(
    Array(3).fill('Cabinét'),
  );
});
