/** @jest-environment ./test/setup/zoneEnvironment.js */
import fc from 'fast-check';
import { backupOf } from '../../../dev/sample/backup';
import { sampleJournal } from '../../../dev/sample/collection';
import { readBackup } from '../../../src/services/backup/readBackup';
import { writeBackup } from '../../../src/services/backup/writeBackup';
import { replaceRecords } from '../../../src/shared/domain/records/changes';
import { NO_RECORDS } from '../../../src/shared/domain/records/records';
import { cleanText } from '../../../src/shared/domain/text/clean';
import { JOURNAL } from '../../fixtures/records';
import { setTimeZone } from '../../setup/timeZone';
import { aForm, NOW } from '../../support/cellar';
import { launchOnPhone, relaunch, storedIn } from '../../support/launch';
import { anItem, aTasting, itemFields, tastingFields } from '../../support/records';
import { inEachZone, local } from '../../support/zones';

/** Lists, since two Maps are equal in any order. */
const inOrder = ({ items, readings, tastings }) =>
  [...items.values()].map(item => [item, readings.get(item.id), tastings.get(item.id)]);

async function expectRoundTrip({ phone, journal, files, state, repository }, travel = () => {}) {
  const [shown, stored] = [inOrder(state()), await storedIn(repository)];
  await journal.saveBackup();
  await journal.deleteAllData();
  expect(state().items.size).toBe(0);

  travel();
  await journal.restore(await readBackup(Buffer.from(files.saved.at(-1).text)));
  expect(await storedIn(repository)).toEqual(stored);
  expect(inOrder(state())).toEqual(shown);
  expect(inOrder((await relaunch(phone)).state())).toEqual(shown);
}

describe('a backup saved', () => {
  inEachZone(() => {
    test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
      'gives the same records in the same order in %s',
      async zone => {
        await expectRoundTrip(await launchOnPhone(replaceRecords(JOURNAL)), () =>
          setTimeZone(zone),
        );
      },
    );

    test.each(['2025-12-31 23:59', '2026-01-01 00:00'])(
      'at %s is named after that day',
      async at => {
        const { journal, files, time } = await launchOnPhone();
        time.now = local(at);
        await journal.saveBackup();
        expect(files.saved[0].name).toBe(`slowleaf-backup-${at.slice(0, 10)}.json`);
      },
    );
  });
});

test.each([
  ['an empty humidor', {}],
  ['a large collection', sampleJournal('large', 1, NOW)],
])('%s comes back the same', async (_, records) => {
  await expectRoundTrip(await launchOnPhone(replaceRecords(records)));
});

test('records that were entered, edited and deleted on a wrong clock come back the same', async () => {
  const app = await launchOnPhone();
  const { journal, time } = app;
  for (const id of ['z', 'a', 'm']) {
    time.now -= 1000;
    await journal.addItem(id, itemFields({ humidityPct: 70 }));
    await journal.addTasting(aForm(`of-${id}`, 'z'), tastingFields(), true);
  }
  await journal.logHumidity('z', 0);
  await journal.editTasting(aForm('edit', 'z', 'of-z'), { rating: 2 });
  await journal.deleteItem('a');
  await expectRoundTrip(app);
});

test('any text that can be saved comes back the same', async () => {
  const text = fc
    .oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'a"\\\n\r\t\u2028\ufffd\ufeff🔥', '\\ufffd') }),
    )
    .map(cleanText);
  await fc.assert(
    fc.asyncProperty(text, text, async (brand, notes) => {
      const records = {
        ...NO_RECORDS,
        items: [anItem({ id: 'item', brand })],
        tastings: [aTasting({ notes })],
      };
      const file = Buffer.from(writeBackup(backupOf(records, NOW)));
      expect((await readBackup(file)).records).toEqual(records);
    }),
    { seed: 52, numRuns: 200 },
  );
});
