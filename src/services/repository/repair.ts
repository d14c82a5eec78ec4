import * as v from 'valibot';
import { chunks, fromKeys, keysOf } from '../../shared/collections';
import { dayOf, type Instant } from '../../shared/domain/days';
import { withLatestHumidity } from '../../shared/domain/humidity/readings';
import { tastingInput } from '../../shared/domain/input/tastingForm';
import { BLANK_ITEM } from '../../shared/domain/items/itemFields';
import {
  draftSchema,
  itemDraftSchema,
  type Draft,
  type ItemDraft,
} from '../../shared/domain/records/drafts';
import {
  BLANK_TASTING,
  readingSchema,
  roundSchema,
  tastingSchema,
  type Entry,
  type Reading,
  type Round,
  type Tasting,
} from '../../shared/domain/records/entries';
import { FLAVOR_TAGS } from '../../shared/domain/records/flavors';
import { itemSchema, type Item } from '../../shared/domain/records/item';
import {
  calendarDay,
  humidityPercent,
  instantValue,
  MAX_NOTES,
  nameText,
  optionalNotes,
} from '../../shared/domain/records/limits';
import type { Records } from '../../shared/domain/records/records';
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from '../../shared/domain/records/settings';
import { newId } from '../ids';
import type { Salvage, Unchecked } from './repository';

const RECOVERED_ITEM = 'Recovered item';

export interface RescueReport {
  /** All that the new file holds. */
  records: Records;
  /** False if some part of the damaged file could not be read. */
  complete: boolean;
  /** Items that had a bad name, or were made for entries whose item is lost. */
  recoveredItems: number;
  /** Values that were emptied, or given their default. */
  resetValues: number;
  droppedReadings: number;
}

/** Notes in pieces that each fit the limit. */
function notesInPieces(notes: unknown): string[] {
  if (typeof notes !== 'string' || v.is(optionalNotes, notes as unknown)) return [];
  return chunks(Array.from(notes), MAX_NOTES).map(letters => letters.join(''));
}

/** Gives each entry a place of its own, and keeps every place that is still in order. */
function inEntryOrder<T extends Entry>(entries: readonly T[]): T[] {
  let last = 0;
  return entries.map((entry, index) => {
    const next = entries.at(index + 1)?.entryOrder ?? Infinity;
    const inOrder = entry.entryOrder > last && (entry.entryOrder < next || next <= last);
    last = inOrder ? entry.entryOrder : last + 1;
    return { ...entry, entryOrder: last };
  });
}

/** Makes valid records of all that was salvaged, and counts what that took. */
export function repair(found: Salvage, now: Instant): RescueReport & { settings: Settings } {
  let resetValues = 0;

  /** Each field that fails its schema takes its value from `defaults`. */
  function mend<T extends object>(
    { entries }: { entries: Record<keyof T, v.GenericSchema> },
    row: Unchecked,
    defaults: T,
  ): T {
    return fromKeys(keysOf(entries), field => {
      const value = row[field];
      const valid = v.is(entries[field], value);
      // A field that an earlier format did not have is no loss.
      if (!valid && value !== undefined) resetValues += 1;
      if (field !== 'flavorTags' || !Array.isArray(value)) return valid ? value : defaults[field];
      return FLAVOR_TAGS.filter(tag => value.includes(tag));
    }) as T;
  }

  /** A row whose id an earlier row has is left to get a new one. */
  function withOwnIds(rows: readonly Unchecked[]): Unchecked[] {
    const seen = new Set();
    return rows.map(row => (seen.size < seen.add(row.id).size ? row : { ...row, id: undefined }));
  }

  const entered = (row: Unchecked): Instant =>
    v.is(instantValue, row.createdAt) ? row.createdAt : now;
  const newEntry = (): Entry => ({ id: newId(), entryOrder: 0 });
  /** Notes over the limit go on in further tastings, so that every readable word stays. */
  const notesContinued: Unchecked[] = [];

  function withNotesThatFit(row: Unchecked, itemId: unknown): Unchecked {
    const [first, ...rest] = notesInPieces(row.notes);
    const { tastedOn, createdAt } = row;
    notesContinued.push(...rest.map(notes => ({ itemId, tastedOn, createdAt, notes })));
    return first ? { ...row, notes: first } : row;
  }

  const items: Item[] = [];
  /** By the id that an item's entries know it by, which may itself be a bad one. */
  const itemIds = new Map<unknown, string>();

  function addItem(row: Unchecked): string {
    const at = entered(row);
    const item = mend<Item>(itemSchema, withNotesThatFit(row, row.id), {
      ...BLANK_ITEM,
      ...{ id: newId(), name: RECOVERED_ITEM },
      ...{ stageChangedAt: at, lastCheckedAt: null, createdAt: at, updatedAt: at },
    });
    items.push(item);
    itemIds.set(row.id, item.id);
    return item.id;
  }
  const itemIdFor = (id: unknown): string => itemIds.get(id) ?? addItem({ id });
  withOwnIds(found.items).forEach(addItem);

  const measured = (rows: Unchecked[]): Unchecked[] =>
    withOwnIds(rows).filter(row => v.is(humidityPercent, row.pct));
  const readings = measured(found.readings).map(row => {
    const defaults = { ...newEntry(), itemId: itemIdFor(row.itemId), pct: 0, recordedAt: now };
    return mend<Reading>(readingSchema, row, defaults);
  });
  const rounds = measured(found.rounds).flatMap(row => {
    const reached = [...new Set((row.itemIds as unknown[]).map(itemIdFor))].sort();
    const defaults = { ...newEntry(), itemIds: reached, location: null, pct: 0, recordedAt: now };
    return reached.length > 0
      ? mend<Round>(roundSchema, { ...row, itemIds: reached }, defaults)
      : [];
  });

  function mendTasting(row: Unchecked): Tasting {
    const createdAt = entered(row);
    const tastedOn = dayOf(v.is(calendarDay, dayOf(createdAt)) ? createdAt : now);
    return mend<Tasting>(tastingSchema, withNotesThatFit(row, row.itemId), {
      ...newEntry(),
      ...BLANK_TASTING,
      ...{ itemId: itemIdFor(row.itemId), tastedOn, tookOne: false, createdAt },
    });
  }
  const tastings = [
    ...withOwnIds(found.tastings).map(mendTasting),
    ...notesContinued.map(mendTasting),
  ];

  const drafts = withOwnIds(found.drafts).map(row => {
    const itemId = row.itemId === null ? null : itemIdFor(row.itemId);
    // The edit of a tasting that is lost becomes a new tasting, and so brings its words back.
    const edited = tastings.find(each => each.id === row.tastingId && each.itemId === itemId);
    const links = { itemId, tastingId: edited?.id ?? null };
    const blank = { id: newId(), ...tastingInput({ tastedOn: dayOf(now) }), updatedAt: now };
    return mend<Draft>(draftSchema, { ...row, ...links }, { ...blank, ...links });
  });
  const [itemDraft = null] = found.itemDrafts.map(row => {
    // Of a form that no longer parses, the raw text is better than nothing.
    const input = { notes: typeof row.input === 'string' ? row.input : JSON.stringify(row.input) };
    const blank = { id: newId(), input, likeId: null, ownOrigin: [], updatedAt: now };
    return mend<ItemDraft>(itemDraftSchema, row, blank);
  });

  return {
    settings: mend(settingsSchema, found.settings.at(0) ?? {}, DEFAULT_SETTINGS),
    records: {
      items: withLatestHumidity(items, [...readings, ...rounds]),
      readings: inEntryOrder(readings),
      rounds: inEntryOrder(rounds),
      tastings: inEntryOrder(tastings),
      drafts,
      itemDraft,
    },
    complete: found.complete,
    recoveredItems: items.length - found.items.filter(row => v.is(nameText, row.name)).length,
    resetValues,
    droppedReadings: found.readings.length + found.rounds.length - readings.length - rounds.length,
  };
}
