import { changedFields } from '../../collections';
import type { Change } from '../records/changes';
import { MAX_QUANTITY } from '../records/limits';
import type { Instant, Item, ItemFields, Reading } from '../records/records';

/** What a write needs from outside the rules: the time, and an identity for a new entry. */
export interface Stamp {
  now: Instant;
  entryOrder: number;
  readingId: string;
}

function addReading(itemId: string, pct: number, stamp: Stamp): Change {
  const { readingId: id, entryOrder, now: recordedAt } = stamp;
  return { kind: 'addReadings', readings: [{ id, itemId, entryOrder, pct, recordedAt }] };
}

function update(item: Item, patch: Partial<Item>, now: Instant): Change {
  return { kind: 'updateItems', ids: [item.id], patch: { ...patch, updatedAt: now } };
}

export function addItem(id: string, fields: ItemFields, stamp: Stamp): Change[] {
  const { now } = stamp;
  const times = { stageChangedAt: now, lastCheckedAt: null, createdAt: now, updatedAt: now };
  const added: Change = { kind: 'addItems', items: [{ ...fields, ...times, id }] };
  return fields.humidityPct === null ? [added] : [added, addReading(id, fields.humidityPct, stamp)];
}

/** Applies only what differs. A blank humidity leaves the readings; a new one adds a reading. */
export function editItem(item: Item, fields: Partial<ItemFields>, stamp: Stamp): Change[] {
  const humidityPct = fields.humidityPct ?? item.humidityPct;
  const patch = changedFields<Item>(item, { ...fields, humidityPct });
  if (Object.keys(patch).length === 0) return [];
  if (patch.stage) patch.stageChangedAt = stamp.now;
  const updated = update(item, patch, stamp.now);
  return typeof patch.humidityPct === 'number'
    ? [updated, addReading(item.id, patch.humidityPct, stamp)]
    : [updated];
}

export function stepQuantity(item: Item, step: number, stamp: Stamp): Change[] {
  const quantity = Math.min(MAX_QUANTITY, Math.max(0, item.quantity + step));
  return editItem(item, { quantity }, stamp);
}

export function logHumidity(item: Item, pct: number, stamp: Stamp): Change[] {
  return [update(item, { humidityPct: pct }, stamp.now), addReading(item.id, pct, stamp)];
}

export function deleteReading(
  item: Item,
  newestFirst: readonly Reading[],
  id: string,
  now: Instant,
): Change[] {
  const humidityPct = newestFirst.find(reading => reading.id !== id)?.pct ?? null;
  return [{ kind: 'deleteReading', id, itemId: item.id }, update(item, { humidityPct }, now)];
}

export function markChecked(items: readonly Item[], now: Instant): Change[] {
  const ids = items.filter(item => item.stage === 'Aging').map(item => item.id);
  if (ids.length === 0) return [];
  return [{ kind: 'updateItems', ids, patch: { lastCheckedAt: now, updatedAt: now } }];
}
