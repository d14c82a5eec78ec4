import { createDriver } from '../../../src/services/repository/driver';
import { installPhoneStorage } from '../../native/sqlite';

// The other storage tests are only as strict as the native side that they run on.

let phone, db;
const open = () => createDriver().open('slowleaf-1.db');

beforeEach(async () => {
  phone = await installPhoneStorage();
  db = await open();
  await db.run({ sql: 'CREATE TABLE t (a PRIMARY KEY, b)' });
});

test('foreign keys start off', async () => {
  expect(await db.run({ sql: 'PRAGMA foreign_keys' })).toEqual([{ foreign_keys: 0 }]);
});

test('a statement takes 999 variables and no more', async () => {
  const select = count => ({
    sql: `SELECT a FROM t WHERE a IN (${Array(count).fill('?')})`,
    params: Array(count).fill(1),
  });
  expect(await db.run(select(999))).toEqual([]);
  await expect(db.run(select(1000))).rejects.toMatchObject({ message: 'too many SQL variables' });
});

test.each([
  'INSERT INTO t VALUES (1, 2) ON CONFLICT (a) DO UPDATE SET b = 2',
  'DELETE FROM t RETURNING a',
  'ALTER TABLE t DROP COLUMN b',
  'SELECT row_number() OVER () FROM t',
  'SELECT a FROM t WHERE (a, b) > (1, 2)',
  'SELECT json_group_array(a) FROM t',
])('syntax newer than SQLite 3.9 is refused: %s', async sql => {
  await expect(db.run({ sql })).rejects.toMatchObject({ message: expect.stringMatching(/syntax/) });
  expect(() => phone.query(sql)).not.toThrow();
});

test('values keep their types in a write, and become text in a query', async () => {
  await db.run({ sql: 'INSERT INTO t VALUES (?, ?)', params: [7, null] });
  expect(await db.run({ sql: 'SELECT a, b, ? AS c, ? AS d FROM t', params: [7, null] })).toEqual([
    { a: 7, b: null, c: '7', d: '' },
  ]);
});

test('a restart keeps what was committed and loses the rest', async () => {
  for (const sql of ['INSERT INTO t (a) VALUES (1)', 'BEGIN', 'INSERT INTO t (a) VALUES (2)']) {
    await db.run({ sql });
  }
  db.run({ sql: 'INSERT INTO t (a) VALUES (3)' });
  phone.restart();
  const reopened = await open();
  db.run({ sql: 'INSERT INTO t (a) VALUES (4)' });
  expect(await reopened.run({ sql: 'SELECT a FROM t' })).toEqual([{ a: 1 }]);
});
