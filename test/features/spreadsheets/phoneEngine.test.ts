import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { build } from 'esbuild';
import { csv, workbook } from './importing';

// Jest and Chromium have a TextDecoder and a Worker, and Hermes has neither. So the reader is
// bundled from the files that a phone gets, and run with no more globals than a phone has.

const nativeTwins = {
  name: 'native twins',
  setup: ({ onResolve }) =>
    onResolve({ filter: /^\..*\.js$/ }, ({ path, resolveDir }) => {
      const twin = join(resolveDir, path.replace(/js$/, 'native.js'));
      return existsSync(twin) ? { path: twin } : undefined;
    }),
};

async function readerOnPhone(globals = {}) {
  const { outputFiles } = await build({
    plugins: [nativeTwins],
    entryPoints: ['src/features/spreadsheets/read/readSpreadsheet.ts'],
    bundle: true,
    write: false,
    globalName: 'reader',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
  });
  const read = runInNewContext(
    `${outputFiles[0].text}; (name, bytes) => reader.readSpreadsheet({ name, bytes: new Uint8Array(bytes) })`,
    { setTimeout, Blob: class {}, ...globals },
  );
  return ({ name, bytes }) => read(name, bytes);
}

const ROWS = [['Name', 'Qty'], ...Array.from({ length: 5000 }, (_, n) => [`Pirámide 🍂 ${n}`, n])];

test('text is read, and another encoding refused', async () => {
  const read = await readerOnPhone();
  const [{ rows }] = await read(csv(...ROWS.map(String)));
  expect([rows.length, rows.at(-1).cells[0]]).toEqual([5000, 'Pirámide 🍂 4999']);
  const latin = { name: 'list.csv', bytes: Buffer.from('Name\nSeñorita', 'latin1') };
  await expect(read(latin)).rejects.toMatchObject({ message: expect.stringContaining('UTF-8') });
});

test('a workbook of 5,000 rows is read on an engine so slow that every chunk takes too long', async () => {
  let now = 0;
  class SlowDate extends Date {
    static now = () => (now += 50);
  }
  const wide = ROWS.map(row => [...row, ...row, ...row]);
  const read = await readerOnPhone({ Date: SlowDate });
  const [{ rows }] = await read(await workbook({ List: wide }));
  expect([rows.length, rows.at(-1).cells[0]]).toEqual([5000, 'Pirámide 🍂 4999']);
});
