import { idOf } from '../../../src/shared/collections';
import { aForm, CELLAR, DRAFTS, JOURNAL, tastingInput } from '../../support/cellar';
import { launchOnPhone, relaunch, transactionOf } from '../../support/launch';
import { itemFields, tastingFields } from '../../support/records';

let phone, journal, state, time;

beforeEach(async () => {
  ({ phone, journal, state, time } = await launchOnPhone(CELLAR));
});

const afterRestart = async () => (await relaunch(phone)).state();
const tastingIds = ({ tastings }) => tastings.get('reserva').map(({ id }) => id);
const quantity = () => state().items.get('reserva').quantity;
const EDIT = aForm('edit', 'reserva', 't1');

describe('a new tasting', () => {
  test.each([
    ['Aging', 2, false, 2, ['Opened']],
    ['Aging', 2, true, 1, ['Opened']],
    ['Aging', 1, true, 0, ['Finished', 'Opened']],
    ['Opened', 2, true, 1, []],
    ['Opened', 1, true, 0, ['Finished']],
    ['Opened', 0, true, 0, []],
    ['Finished', 1, true, 0, []],
  ])(
    '%s with %i on hand, take one %s: leaves %i, offers %j',
    async (stage, had, take, left, offer) => {
      await journal.editItem('reserva', { stage, quantity: had });
      expect(await journal.addTasting(aForm('t4'), tastingFields(), take)).toEqual(offer);
      const stored = await afterRestart();
      expect(stored.items.get('reserva')).toMatchObject({ stage, quantity: left });
      expect(tastingIds(stored)).toContain('t4');
    },
  );

  test('takes one from the humidor and drops its draft in its own transaction', async () => {
    const save = () => journal.addTasting(aForm('new'), tastingFields(), true);
    const statements = (await transactionOf(phone, save)).join('\n');
    expect(statements).toMatch(/^INSERT INTO tasting /m);
    expect(statements).toMatch(/^UPDATE item SET quantity/m);
    expect(statements).toMatch(/^DELETE FROM tasting_draft /m);
  });

  test('comes first on its day, whatever the clock said, and after later days', async () => {
    time.now = Date.UTC(2001, 0, 1);
    await journal.addTasting(aForm('same-day'), tastingFields({ tastedOn: '2025-01-01' }), false);
    await journal.addTasting(aForm('earlier'), tastingFields({ tastedOn: '2024-12-31' }), false);
    expect(tastingIds(await afterRestart())).toEqual(['same-day', 't3', 't1', 'earlier']);
  });

  test('saved with a double tap is one tasting, one cigar and one offer', async () => {
    const save = () => journal.addTasting(aForm('t4'), tastingFields(), true);
    expect(await Promise.all([save(), save()])).toEqual([['Opened'], []]);
    expect([tastingIds(state()), quantity()]).toEqual([['t4', 't3', 't1'], 4]);
  });

  test.each([
    ['under the id of a different one', aForm('t1'), 'UNIQUE constraint failed: tasting.id'],
    ['of an item that is gone', aForm('t4', 'gone'), 'The item no longer exists'],
  ])('%s is refused', async (_, form, cause) => {
    const before = state();
    await expect(journal.addTasting(form, tastingFields(), true)).rejects.toThrow(cause);
    expect(state()).toBe(before);
  });
});

test('editing only the notes keeps the other fields, and the place in the order', async () => {
  const [t1, , t3] = JOURNAL.tastings;
  await journal.editTasting(EDIT, { notes: 'Second thoughts' });
  expect((await afterRestart()).tastings.get('reserva')).toEqual([
    t3,
    { ...t1, notes: 'Second thoughts' },
  ]);
});

test('editing or deleting a tasting never changes the count', async () => {
  await journal.addTasting(aForm('t4'), tastingFields(), true);
  await journal.editTasting(aForm('form', 'reserva', 't4'), { rating: 2 });
  expect(quantity()).toBe(4);
  await journal.deleteTasting('reserva', 't4');
  expect([tastingIds(state()), quantity()]).toEqual([['t3', 't1'], 4]);
});

test('an edit of a tasting that is gone does not pass for saved', async () => {
  await journal.deleteTasting('reserva', 't1');
  await expect(journal.editTasting(EDIT, { rating: 1 })).rejects.toThrow(
    'The tasting no longer exists',
  );
});

describe('drafts', () => {
  const keep = (form, notes) => journal.keepDraft(form, tastingInput({ notes }));
  const notesOf = ({ drafts }, ...ids) => ids.map(id => drafts.get(id).notes);

  test('of one item, or of one tasting, never overwrite each other', async () => {
    await Promise.all([
      keep(aForm('a'), 'A'),
      keep(aForm('b'), 'B'),
      keep({ ...EDIT, id: 'c' }, 'C'),
    ]);
    const stored = await afterRestart();
    expect(notesOf(stored, 'a', 'b', 'c')).toEqual(['A', 'B', 'C']);
    expect([...stored.drafts.values()]).toEqual(expect.arrayContaining(DRAFTS));
    expect(tastingIds(stored)).toEqual(['t3', 't1']);
  });

  test('that are resumed take all the new input, when the old draft stands for the form', async () => {
    const input = tastingInput({ notes: 'The other half', rating: 2, flavorTags: ['Hay'] });
    await journal.keepDraft(state().drafts.get('new'), input);
    expect((await afterRestart()).drafts.get('new')).toMatchObject(input);
  });

  test('keep a note as typed, even over the limit', async () => {
    const notes = ` ${'🔥'.repeat(3000)}\n`;
    await keep(aForm('long'), notes);
    expect(notesOf(await afterRestart(), 'long')).toEqual([notes]);
  });

  test('keep the start of a huge paste, in whole characters', async () => {
    await keep(aForm('huge'), `a${'🔥'.repeat(600_000)}`);
    expect(notesOf(await afterRestart(), 'huge')).toEqual([`a${'🔥'.repeat(49_999)}`]);
  });

  test.each([
    ['saving', () => journal.addTasting(aForm('new'), tastingFields(), false), ['edit', 'other']],
    ['saving an edit', () => journal.editTasting(EDIT, {}), ['new', 'other']],
    ['discarding', () => journal.discardDraft('other'), ['new', 'edit']],
    ['deleting their tasting', () => journal.deleteTasting('reserva', 't1'), ['new', 'other']],
    ['deleting their item', () => journal.deleteItem('reserva'), ['other']],
  ])('are removed by %s', async (_, command, left) => {
    await command();
    expect([...state().drafts.keys()]).toEqual(left);
    expect([...(await afterRestart()).drafts.keys()]).toEqual(left);
  });

  test('do not come back when one is kept just after its tasting was saved', async () => {
    const form = aForm('new');
    await Promise.all([journal.addTasting(form, tastingFields(), false), keep(form, 'Late')]);
    expect((await afterRestart()).drafts.has('new')).toBe(false);
  });
});

test.each([
  "Robusto'); DROP TABLE item; --",
  '? ?1 :name $name "x" \\ % _',
  '007',
  '1e3',
  'NULL',
  'Cocoa,Coffee',
  'سيجار 葉巻 👩🏽‍🌾',
])('the text %s stays text, and never enters the SQL', async text => {
  phone.statements.length = 0;
  await journal.addItem('toro', itemFields({ name: text }));
  await journal.editItem('toro', { brand: text });
  await journal.addTasting(aForm('t4', 'toro'), tastingFields({ notes: text }), false);
  await journal.keepDraft(aForm('d', 'toro'), tastingInput({ notes: text }));
  expect(phone.statements.filter(({ sql }) => sql.includes(text))).toEqual([]);

  const { items, tastings, drafts } = await afterRestart();
  expect(items.get('toro')).toMatchObject({ name: text, brand: text });
  expect([tastings.get('toro')[0].notes, drafts.get('d').notes]).toEqual([text, text]);
});

test('saving an edit removes every other edit of that tasting, in the same transaction', async () => {
  await journal.keepDraft({ ...EDIT, id: 'second' }, tastingInput({ rating: 3 }));
  const statements = await transactionOf(phone, () =>
    journal.editTasting({ ...EDIT, id: 'third' }, { rating: 5 }),
  );
  expect(statements.join()).toContain('DELETE FROM tasting_draft');
  expect([...(await afterRestart()).drafts.keys()]).toEqual(['new', 'other']);
});

test('a tasting remembers that it took one only if there was one to take', async () => {
  for (const id of ['a', 'b']) await journal.addTasting(aForm(id, 'corona'), tastingFields(), true);
  const took = (await afterRestart()).tastings.get('corona').filter(({ tookOne }) => tookOne);
  expect(took.map(idOf)).toEqual(['a']);
});

test('a cigar that is not in the humidor becomes one Finished item, even with a double tap', async () => {
  const save = () => journal.addTastingWithItem('gift', 'A gift', tastingFields());
  await Promise.all([save(), save()]);
  const { items, tastings } = await afterRestart();
  expect([...items.values()].slice(2)).toMatchObject([
    { name: 'A gift', stage: 'Finished', quantity: 0 },
  ]);
  expect(tastings.get('gift')).toHaveLength(1);
});
