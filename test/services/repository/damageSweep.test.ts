import { sampleJournal } from '../../../dev/sample/collection';
import { createDice } from '../../../dev/sample/random';
import { readBackup } from '../../../src/services/backup/readBackup';
import { idOf } from '../../../src/shared/collections';
import { withLatestHumidity } from '../../../src/shared/domain/humidity/readings';
import { replaceRecords } from '../../../src/shared/domain/records/changes';
import { holdings } from '../../../src/shared/domain/records/records';
import { installPhoneStorage } from '../../native/sqlite';
import { NOW } from '../../support/cellar';
import { PAGE, withPageFilled } from '../../support/damage';
import { launchOnPhone, phoneWith, relaunch, storedIn } from '../../support/launch';
import { byId } from '../../support/maps';
import { itemFields } from '../../support/records';

// `npm run test:damage` tries every page. Otherwise a seeded sample of them is tried.
const EVERY_PAGE = process.env.npm_lifecycle_event === 'test:damage';
const SAMPLED_PAGES = 40;
const BIT_FLIPS = 300;

jest.setTimeout(1_800_000);

/** The first of the large collection's items, with the first of their entries. */
function collection(itemCount, entryCount) {
  const large = sampleJournal('large', 14, NOW);
  const items = large.items.slice(0, itemCount);
  const ids = new Set(items.map(idOf));
  const [readings, tastings] = [large.readings, large.tastings].map(entries =>
    entries.filter(({ itemId }) => ids.has(itemId)).slice(0, entryCount),
  );
  const rounds = large.rounds
    .slice(0, 10)
    .map(round => ({ ...round, itemIds: round.itemIds.filter(id => ids.has(id)) }));
  return { items: withLatestHumidity(items, [...readings, ...rounds]), readings, rounds, tastings };
}

async function fileOf(records) {
  return (await phoneWith(replaceRecords(records))).readFile();
}

async function launchOn(bytes) {
  const phone = await installPhoneStorage();
  phone.putFile(bytes);
  return { phone, ...(await relaunch(phone)) };
}

const rowsOf = ({ items, readings, rounds, tastings }) =>
  [items, readings, rounds, tastings].flat().filter(row => row.name !== 'Recovered item');

test('with any one page zeroed, Rescue leads to a working journal that has nearly everything', async () => {
  const original = collection(250, 2000);
  const whole = await fileOf(original);
  const dice = createDice(14);
  const count = whole.length / PAGE;
  const pages = Array.from({ length: EVERY_PAGE ? count : SAMPLED_PAGES }, (_, index) =>
    EVERY_PAGE ? index + 1 : dice.between(1, count),
  );
  const poor = [];

  for (const page of pages) {
    const { journal, repository, state } = await launchOn(withPageFilled(whole, page, 0));
    expect([page, state().status]).toEqual([page, 'damaged']);
    const { records, complete } = await journal.rescue();
    expect([page, state().status]).toEqual([page, 'ready']);
    expect(holdings(records)).toBe(holdings(await storedIn(repository)));
    await journal.addItem('next', itemFields());

    const kept = byId(rowsOf(records));
    const zeroed = whole.subarray((page - 1) * PAGE, page * PAGE);
    const lostTags = rowsOf(original).flatMap(({ id, flavorTags = [] }) =>
      kept.has(id)
        ? flavorTags.filter(tag => !kept.get(id).flavorTags.includes(tag)).map(tag => id + tag)
        : [],
    );
    const share = kept.size / rowsOf(original).length;
    if (complete) expect([share, lostTags]).toEqual([1, []]);
    if (share < 0.98 || !lostTags.every(row => zeroed.includes(row))) poor.push(page);
  }

  if (EVERY_PAGE) console.log(`Of ${count} pages, these cost more than their own rows: ${poor}`);
  expect(poor.length / pages.length).toBeLessThanOrEqual(0.05);
});

test(`after each of ${BIT_FLIPS} bit flips, the journal opens, and a backup that is saved restores`, async () => {
  const whole = await fileOf(collection(30, 100));
  const dice = createDice(300);
  const foundBy = { launch: 0, backup: 0, nothing: 0 };

  for (let flip = 0; flip < BIT_FLIPS; flip++) {
    const bytes = Buffer.from(whole);
    // eslint-disable-next-line no-bitwise
    bytes[dice.between(0, bytes.length - 1)] ^= 2 ** dice.between(0, 7);
    const { phone, journal, files, state } = await launchOn(bytes);
    const opened = state().status === 'ready';
    const saved = opened && (await journal.saveBackup().catch(() => null));
    foundBy[opened ? (saved ? 'nothing' : 'backup') : 'launch'] += 1;
    if (!saved) {
      const { fault, message } = state().damageFound ?? state().failure;
      expect({ fault, message }).toEqual({ fault: 'damaged', message });
      await journal.rescue();
      await journal.saveBackup();
      expect([flip, (await relaunch(phone)).state().status]).toEqual([flip, 'ready']);
    }
    const backup = await readBackup(Buffer.from(files.saved[0].text));
    await (await launchOnPhone()).journal.restore(backup);
  }

  if (EVERY_PAGE) console.log(`Flips found by ${JSON.stringify(foundBy)}`);
  expect(foundBy.launch).toBeGreaterThan(BIT_FLIPS / 10);
});
