import { readBackup } from '../../../src/services/backup/readBackup';
import { JOURNAL } from '../../fixtures/records';
import { BACKUP, edited } from './sample';

const recordsOf = async text => (await readBackup(Buffer.from(text))).records;

const rewritten = (replacer, indent?) => JSON.stringify(JSON.parse(BACKUP), replacer, indent);

const sortKeys = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => a.localeCompare(b)))
    : value;

const escaped = (char: string) => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`;

const inIndia = (time: string) =>
  new Date(Date.parse(time) + 5.5 * 3_600_000).toISOString().replace('Z', '+05:30');

test.each(
  Object.entries({
    'a byte-order mark': `\ufeff${BACKUP}`,
    'Windows line ends': BACKUP.replaceAll('\n', '\r\n'),
    'old Mac line ends': BACKUP.replaceAll('\n', '\r'),
    'blank lines around it': `\n\n${BACKUP}\n \n`,
    'no spacing': rewritten(null),
    'indents of spaces': rewritten(null, 4),
    'indents of tabs': rewritten(null, '\t'),
    'its keys sorted': rewritten(sortKeys),
    'all of those at once': `\ufeff${rewritten(sortKeys, 2).replaceAll('\n', '\r\n')}\r\n`,
    'everything but ASCII escaped': BACKUP.replace(/[^\n -~]/g, escaped),
    'whole numbers written as 5.0': BACKUP.replace(/(":\d+),/g, '$1.0,'),
    'times without zero milliseconds': BACKUP.replaceAll('.000Z', 'Z'),
    'times in another zone': BACKUP.replace(/[\d-]+T[\d:.]+Z/g, inIndia),
    'readings and tastings in another order': edited(file => [
      file.readings.reverse(),
      file.tastings.reverse(),
    ]),
    'tags repeated and in another order': edited(file => file.items[0].flavorTags.unshift('Cedar')),
  }),
)('a backup saved again with %s reads the same', async (_, text) => {
  expect(text).not.toBe(BACKUP);
  expect(await recordsOf(text)).toEqual(JOURNAL);
});

test.each([
  ['a replacement character, unescaped', 'Caf\ufffd'],
  ['80 accents apart from their letters', 'o\u0301'.repeat(80)],
  ['only a zero-width space, as 1.0.0 allowed', '\u200b'],
  ['a tab, and spaces around it', ' Serie\tV '],
])('a name with %s is restored as it is', async (_, name) => {
  const { items } = await recordsOf(edited(file => (file.items[0].name = name)));
  expect(items[0].name).toBe(name);
});

test("dates ahead of the device's clock are kept", async () => {
  const { items, tastings } = await recordsOf(
    edited(file => {
      Object.assign(file.items[0], { productionYear: 2999, purchaseDate: '2999-01-01' });
      file.tastings[0].tastedOn = '2999-01-02';
    }),
  );
  expect(items[0]).toMatchObject({ productionYear: 2999, purchaseDate: '2999-01-01' });
  expect(tastings[0].tastedOn).toBe('2999-01-02');
});
