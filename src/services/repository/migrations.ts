type Migrations = readonly (readonly string[])[];

/**
 * Entry n takes a database from format n to n + 1. A released entry never changes.
 * The SQL must run on SQLite 3.9, which Android 7 has. A table may be created, dropped or given a
 * column; schema.ts follows those three.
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
  [
    'ALTER TABLE item ADD COLUMN vitola TEXT',
    'ALTER TABLE item ADD COLUMN priceEach TEXT',
    'ALTER TABLE item ADD COLUMN location TEXT',
    'ALTER TABLE item ADD COLUMN notes TEXT',
    'ALTER TABLE tasting ADD COLUMN tookOne INTEGER NOT NULL DEFAULT 0',
    `CREATE TABLE humidity_round (
      entryOrder INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      location TEXT,
      pct REAL NOT NULL,
      recordedAt INTEGER NOT NULL
    )`,
    // The round is no foreign key: without an index, each round deleted would scan this table.
    `CREATE TABLE round_item (
      itemId TEXT NOT NULL REFERENCES item (id),
      round INTEGER NOT NULL,
      PRIMARY KEY (itemId, round)
    ) WITHOUT ROWID`,
    `CREATE TABLE item_draft (
      id TEXT NOT NULL,
      input TEXT NOT NULL,
      likeId TEXT,
      ownOrigin TEXT NOT NULL,
      updatedAt INTEGER NOT NULL
    )`,
    `CREATE TABLE tasting_draft (
      id TEXT NOT NULL PRIMARY KEY,
      itemId TEXT REFERENCES item (id),
      tastingId TEXT REFERENCES tasting (id),
      tastedOn TEXT NOT NULL,
      strength TEXT,
      flavorTags TEXT NOT NULL,
      rating INTEGER,
      notes TEXT NOT NULL,
      takeOne INTEGER,
      updatedAt INTEGER NOT NULL,
      name TEXT NOT NULL
    )`,
    "INSERT INTO tasting_draft SELECT *, '' FROM draft",
    'DROP TABLE draft',
    `CREATE TABLE reminder (
      itemId TEXT NOT NULL PRIMARY KEY REFERENCES item (id),
      notificationId TEXT,
      fireAt INTEGER,
      wording TEXT,
      overdue INTEGER NOT NULL,
      announcedBy TEXT,
      announcedAt INTEGER
    )`,
    // Every row comes over as pending. The first sync records the past ones as announced, and
    // schedules the others again, with a sound, since their wording is left behind.
    `INSERT INTO reminder (itemId, notificationId, fireAt, overdue)
      SELECT itemId, notificationId, fireAt, overdue FROM scheduled_reminder`,
    'DROP TABLE scheduled_reminder',
  ],
];
