import * as v from 'valibot';
import { fromKeys, idOf, keysOf } from '../../collections';
import { formatDay } from '../days';
import { ITEM_FIELDS } from '../items/itemFields';
import { formatCount, startOf } from '../text/format';
import type { Draft, ItemDraft } from './drafts';
import { TASTING_LABELS, type Reading, type Round, type Tasting } from './entries';
import { ITEM_FIELD_NAMES, type Item } from './item';
import { calendarDay } from './limits';
import type { ListName, Records } from './records';
import type { Choices, Settings } from './settings';

// What is wrong with a record, in the words of the screens.

type AnyField = keyof (Item & Reading & Round & Tasting & Draft & ItemDraft & Settings & Choices);

const LABELS: Partial<Record<string, string>> = {
  ...fromKeys(ITEM_FIELD_NAMES, name => ITEM_FIELDS[name].label),
  ...TASTING_LABELS,
  id: 'Its id',
  itemId: 'Its item',
  itemIds: 'Its items',
  tastingId: 'Its tasting',
  likeId: 'The copied item',
  input: 'The form',
  ownOrigin: 'The typed origin',
  entryOrder: 'The order of entry',
  pct: ITEM_FIELDS.humidityPct.label,
  takeOne: 'Take one from the humidor',
  tookOne: 'Take one from the humidor',
  recordedAt: 'The time',
  createdAt: 'The time of entry',
  updatedAt: 'The time of the last change',
  stageChangedAt: 'The time of the stage change',
  lastCheckedAt: 'Last checked',
  agingReminders: 'Aging reminders',
  reminderIntervalDays: 'Time between checks',
  notificationPermission: 'The permission',
  sort: 'Sort',
  roundLocation: ITEM_FIELDS.location.label,
  savedAt: 'The date',
  version: 'The version',
  settings: 'Settings',
  choices: 'The remembered choices',
  itemDraft: 'The unsaved item',
  items: 'The list of items',
  readings: 'The list of readings',
  rounds: 'The list of rounds',
  tastings: 'The list of tastings',
  drafts: 'The list of drafts',
} satisfies Record<AnyField | keyof Records, string> & Record<string, string>;

function brief(value: unknown): string {
  return startOf(JSON.stringify(value), 40);
}

/** "Quantity can't be 2.5. Use a whole number from 0 to 999." */
export function describeIssue({ path = [], input, expected, type, message }: Issue): string {
  const field = path.filter(step => step.type === 'object').at(-1);
  if (!field) return `${brief(input)} isn't a record.`;
  if (expected === 'never') return `There is no field called ${brief(field.key)}.`;
  const label = LABELS[field.key] ?? field.key;
  if (field.origin === 'key') return `${label} is missing.`;
  return `${label} can't be ${brief(input)}.${type === 'strict_object' ? '' : ` ${message}.`}`;
}

type Issue = Omit<v.GenericIssue, 'path'> & { path?: v.IssuePathItem[] };

const NOUNS: Record<ListName, string> = {
  items: 'Item',
  readings: 'Reading',
  rounds: 'Round',
  tastings: 'Tasting',
  drafts: 'Draft',
};

/** "Tasting 2 (Corona, Feb 29, 2024)", from as much of an unchecked record as makes sense. */
export function nameRecord(
  lists: Record<ListName, unknown[]>,
  list: ListName,
  index: number,
): string {
  const record = Object(lists[list][index]);
  const item =
    list === 'items' ? record : lists.items.find(each => Object(each).id === record.itemId);
  const { name } = Object(item);
  const details = [
    typeof name === 'string' && startOf(name.trim(), 40),
    v.is(calendarDay, record.tastedOn) && formatDay(record.tastedOn),
  ].filter(Boolean);
  return `${NOUNS[list]} ${formatCount(index + 1)}${details.length > 0 ? ` (${details.join(', ')})` : ''}`;
}

function firstRepeat(values: readonly unknown[]): number {
  const seen = new Set();
  return values.findIndex((value, index) => seen.add(value).size === index);
}

/** The first way in which records that are each valid do not fit together, or null. */
export function brokenLink(records: Pick<Records, ListName>): string | null {
  const { items, readings, rounds, tastings, drafts } = records;
  const itemIds = new Set(items.map(idOf));
  const lacksItem = (itemId: string | null): boolean => itemId !== null && !itemIds.has(itemId);
  const lacksTasting = ({ itemId, tastingId }: Draft): boolean =>
    tastingId !== null && !tastings.some(each => each.id === tastingId && each.itemId === itemId);

  const found: [list: ListName, index: number, problem: string][] = [];
  for (const list of keysOf(NOUNS)) {
    found.push([list, firstRepeat(records[list].map(idOf)), 'Its id is used twice.']);
  }
  for (const list of keysOf({ readings, rounds, tastings })) {
    const orders = records[list].map(entry => entry.entryOrder);
    found.push([list, firstRepeat(orders), 'Its place in the order of entry is used twice.']);
  }
  for (const list of keysOf({ readings, tastings, drafts })) {
    const orphan = records[list].findIndex(entry => lacksItem(entry.itemId));
    found.push([list, orphan, 'Its item is missing.']);
  }
  found.push(
    [
      'rounds',
      rounds.findIndex(round => round.itemIds.some(lacksItem)),
      'One of its items is missing.',
    ],
    ['drafts', drafts.findIndex(lacksTasting), 'Its tasting is missing.'],
  );

  const first = found.find(([, index]) => index >= 0);
  return first ? `${nameRecord(records, first[0], first[1])}: ${first[2]}` : null;
}
