import { asStorageError } from '../../../src/services/repository/damage';
import { createDriver } from '../../../src/services/repository/driver';
import { migrate } from '../../../src/services/repository/migrate';
import { MIGRATIONS } from '../../../src/services/repository/migrations';
import {
  DRAFT,
  ITEM,
  ITEM_DRAFT,
  READING,
  REMINDER,
  ROUND,
  SETTINGS,
  TASTING,
} from '../../../src/services/repository/tables';
import { installPhoneStorage } from '../../native/sqlite';
import { CELLAR } from '../../support/cellar';
import { DAMAGE } from '../../support/damage';
import { phoneWith, relaunch, rowsOn, transactionOf } from '../../support/launch';

const CURRENT = MIGRATIONS.length;
const ONE_MORE = [
  ...MIGRATIONS,
  ['ALTER TABLE item ADD COLUMN trial INTEGER', 'UPDATE item SET trial = 1'],
];
const TWO_MORE = [...ONE_MORE, ['CREATE TABLE trial (id)', 'UPDATE item SET trial = trial + 1']];

const RELEASED = [...MIGRATIONS];

/** Upgrades as a release with these migrations would. */
function migrateWith(db, migrations) {
  MIGRATIONS.splice(0, Infinity, ...migrations);
  return migrate(db).finally(() => MIGRATIONS.splice(CURRENT));
}

const connect = () => createDriver().open('slowleaf-1.db');

const snapshotOf = phone => ({ ...phone.query('PRAGMA user_version')[0], ...rowsOn(phone) });

async function openCellar() {
  const phone = await phoneWith(CELLAR);
  const db = await connect();
  phone.statements.length = 0;
  return { phone, db };
}

async function upgraded(migrations) {
  const { phone, db } = await openCellar();
  await migrateWith(db, migrations);
  return { snapshot: snapshotOf(phone), statements: phone.statements.map(({ sql }) => sql) };
}

test('each migration that is due runs once, in order', async () => {
  const { phone, db } = await openCellar();
  const before = snapshotOf(phone);
  await migrateWith(db, TWO_MORE);
  await migrateWith(db, TWO_MORE);
  expect(snapshotOf(phone)).toEqual({
    ...before,
    user_version: CURRENT + 2,
    item: before.item.map(row => ({ ...row, trial: 2 })),
    trial: [],
  });
});

test('an upgrade that fails at any statement leaves the last whole format, and resumes', async () => {
  const formats = [await upgraded(RELEASED), await upgraded(ONE_MORE)];
  const { snapshot, statements } = await upgraded(TWO_MORE);
  const firstCommit = statements.indexOf('COMMIT');
  expect(firstCommit).toBeLessThan(statements.length - 1);

  for (const index of statements.keys()) {
    const { phone, db } = await openCellar();
    phone.failStatement(index + 1);
    await expect(migrateWith(db, TWO_MORE)).rejects.toMatchObject({
      message: 'disk I/O error',
    });
    expect(snapshotOf(phone)).toEqual(formats[index > firstCommit ? 1 : 0].snapshot);
    await migrateWith(db, TWO_MORE);
    expect(snapshotOf(phone)).toEqual(snapshot);
  }
});

test('a damaged file is not upgraded', async () => {
  const phone = await phoneWith(CELLAR);
  const damaged = DAMAGE['a bad page of tastings'](phone);
  phone.putFile(damaged);
  const [{ reason }] = await Promise.allSettled([migrateWith(await connect(), ONE_MORE)]);
  expect(asStorageError(reason).fault).toBe('damaged');
  expect(phone.statements.map(({ sql }) => sql)).not.toContain('BEGIN');
  expect(phone.readFile().equals(damaged)).toBe(true);
});

test('a first launch that is killed at any statement starts cleanly the next time', async () => {
  const trial = await installPhoneStorage();
  const { length } = await transactionOf(trial, trial.createRepository().open);
  const fresh = snapshotOf(trial);

  for (let nth = 1; nth <= length; nth++) {
    const phone = await installPhoneStorage();
    const killed = phone.killAfterStatement(nth);
    phone.createRepository().open();
    await killed;
    expect((await relaunch(phone)).state().status).toBe('ready');
    expect(snapshotOf(phone)).toEqual(fresh);
  }
});

test.each([ITEM, READING, ROUND, TASTING, DRAFT, ITEM_DRAFT, REMINDER, SETTINGS])(
  'the migrations give $name a column for each field of its schema',
  async ({ name, columns }) => {
    const made = (await phoneWith()).query(`PRAGMA table_info(${name})`).map(column => column.name);
    expect(columns.filter(column => !made.includes(column))).toEqual([]);
  },
);
