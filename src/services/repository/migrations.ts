import { refuseIfDamaged } from './damage';
import { StorageError } from './repository';
import { runAtomically, type Connection, type Statement } from './sql';

type Migrations = readonly (readonly string[])[];

/**
 * Entry n takes a database from format n to n + 1. A released entry never changes.
 * The SQL must run on SQLite 3.9, which Android 7 has.
 */
export const MIGRATIONS: Migrations = [
  [
    `CREATE TABLE item (
      id TEXT NOT NULL PRIMARY KEY,
      name TEXT NOT NULL,
      brand TEXT,
      line TEXT,
      factory TEXT,
      country TEXT,
      productionYear INTEGER,
      wrapper TEXT,
      binder TEXT,
      humidityPct REAL,
      quantity INTEGER NOT NULL,
      purchaseDate TEXT,
      stage TEXT NOT NULL,
      strength TEXT,
      stageChangedAt INTEGER NOT NULL,
      lastCheckedAt INTEGER,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL
    )`,
    `CREATE TABLE item_tag (
      itemId TEXT NOT NULL REFERENCES item (id),
      tag TEXT NOT NULL,
      PRIMARY KEY (itemId, tag)
    ) WITHOUT ROWID`,
    `CREATE TABLE humidity_reading (
      entryOrder INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      itemId TEXT NOT NULL REFERENCES item (id),
      pct REAL NOT NULL,
      recordedAt INTEGER NOT NULL
    )`,
    'CREATE INDEX humidity_reading_by_item ON humidity_reading (itemId)',
    `CREATE TABLE tasting (
      entryOrder INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      itemId TEXT NOT NULL REFERENCES item (id),
      tastedOn TEXT NOT NULL,
      strength TEXT,
      rating INTEGER,
      notes TEXT,
      createdAt INTEGER NOT NULL
    )`,
    'CREATE INDEX tasting_by_item ON tasting (itemId)',
    `CREATE TABLE tasting_tag (
      tastingId TEXT NOT NULL REFERENCES tasting (id),
      tag TEXT NOT NULL,
      PRIMARY KEY (tastingId, tag)
    ) WITHOUT ROWID`,
    `CREATE TABLE draft (
      id TEXT NOT NULL PRIMARY KEY,
      itemId TEXT NOT NULL REFERENCES item (id),
      tastingId TEXT REFERENCES tasting (id),
      tastedOn TEXT NOT NULL,
      strength TEXT,
      flavorTags TEXT NOT NULL,
      rating INTEGER,
      notes TEXT NOT NULL,
      takeOne INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL
    )`,
    `CREATE TABLE scheduled_reminder (
      itemId TEXT NOT NULL PRIMARY KEY REFERENCES item (id),
      notificationId TEXT NOT NULL,
      fireAt INTEGER NOT NULL,
      since INTEGER NOT NULL,
      dueAt INTEGER NOT NULL,
      overdue INTEGER NOT NULL,
      wording TEXT NOT NULL,
      announcedBy TEXT
    )`,
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      agingReminders INTEGER NOT NULL,
      reminderIntervalDays INTEGER NOT NULL,
      notificationPermission TEXT NOT NULL
    )`,
    "INSERT INTO settings VALUES (1, 0, 60, 'unknown')",
  ],
];

/** 0 for a file in which nothing was ever committed. */
export async function formatOf(db: Connection): Promise<number> {
  const [row] = await db.run({ sql: 'PRAGMA user_version' });
  return Number(row.user_version);
}

/** Each migration's statements, ending with the one that records its version. */
export function migrationSteps(migrations: Migrations = MIGRATIONS): Statement[][] {
  return migrations.map((statements, index) =>
    [...statements, `PRAGMA user_version = ${index + 1}`].map(sql => ({ sql })),
  );
}

export async function migrate(db: Connection, migrations: Migrations = MIGRATIONS): Promise<void> {
  const format = await formatOf(db);
  if (format < 0) throw new StorageError('damaged', `Database format ${format}`);
  if (format > migrations.length) throw new StorageError('newer', `Database format ${format}`);
  if (format < migrations.length) await refuseIfDamaged(db);
  for (const step of migrationSteps(migrations).slice(format)) await runAtomically(db, step);
}
