import type { FlavorTag } from './flavors';

/** A local calendar day, `YYYY-MM-DD`. It reads the same in every time zone. */
export type Day = string;
/** Milliseconds since 1970, UTC. */
export type Instant = number;

export const STAGES = ['Aging', 'Opened', 'Finished'] as const;
export type Stage = (typeof STAGES)[number];

export const STRENGTHS = ['Mild', 'MildMedium', 'Medium'] as const;
export type Strength = (typeof STRENGTHS)[number];

export const REMINDER_INTERVALS = [30, 60, 90] as const;
export type ReminderInterval = (typeof REMINDER_INTERVALS)[number];

/** What the collector enters for an item. */
export interface ItemFields {
  name: string;
  brand: string | null;
  line: string | null;
  factory: string | null;
  country: string | null;
  productionYear: number | null;
  wrapper: string | null;
  binder: string | null;
  humidityPct: number | null;
  quantity: number;
  purchaseDate: Day | null;
  stage: Stage;
  strength: Strength | null;
  flavorTags: FlavorTag[];
}

export interface Item extends ItemFields {
  id: string;
  stageChangedAt: Instant;
  lastCheckedAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
}

/** A line in an item's history. `entryOrder` rises with each one, whatever the clock says. */
export interface Entry {
  id: string;
  itemId: string;
  entryOrder: number;
}

export interface Reading extends Entry {
  pct: number;
  recordedAt: Instant;
}

/** What the collector enters for a tasting. */
export interface TastingFields {
  tastedOn: Day;
  strength: Strength | null;
  flavorTags: FlavorTag[];
  rating: number | null;
  notes: string | null;
}

export interface Tasting extends Entry, TastingFields {
  createdAt: Instant;
}

/** A tasting form as it stands, valid or not. */
export interface TastingInput extends TastingFields {
  notes: string;
  takeOne: boolean;
}

export interface Draft extends TastingInput {
  /** The id of the form that wrote it, which a new tasting then takes. */
  id: string;
  itemId: string;
  /** The tasting being edited, or null for a new one. */
  tastingId: string | null;
  updatedAt: Instant;
}

export interface Settings {
  agingReminders: boolean;
  reminderIntervalDays: ReminderInterval;
  notificationPermission: 'unknown' | 'granted' | 'denied';
}

export const DEFAULT_SETTINGS: Settings = {
  agingReminders: false,
  reminderIntervalDays: 60,
  notificationPermission: 'unknown',
};

export interface ScheduledReminder {
  itemId: string;
  notificationId: string;
  fireAt: Instant;
  /** The check or stage change that it counts from. A later one makes the row void. */
  since: Instant;
  dueAt: Instant;
  /** Whether the item was already due when this was planned. */
  overdue: boolean;
  /** What the notification says, so that a rename is noticed. */
  wording: string;
  /** An earlier notification that has told of this item since `since`. */
  announcedBy: string | null;
}

/** Everything that a backup holds. Readings and tastings are in their order of entry. */
export interface Records {
  items: Item[];
  readings: Reading[];
  tastings: Tasting[];
}

export type ById<T> = ReadonlyMap<string, T>;
/** Entries by their item's id, newest first. An item without any has no key. */
export type ByItem<T extends Entry> = ReadonlyMap<string, readonly T[]>;
