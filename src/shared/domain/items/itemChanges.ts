import { changedFields } from '../../collections';
import type { Instant } from '../days';
import type { Change, ItemPatch, Stamp } from '../records/changes';
import type { Reading } from '../records/entries';
import type { Item, ItemFields } from '../records/item';
import { MAX_QUANTITY } from '../records/limits';

export type NewItem = ItemFields & { id: string };

function newReading(itemId: string, pct: number, stamp: Stamp): Reading {
  return { ...stamp.newEntry(), itemId, pct, recordedAt: stamp.now };
}

export function updateItems(patches: readonly ItemPatch[], now: Instant): Change[] {
  if (patches.length === 0) return [];
  return [{ kind: 'updateItems', patches: patches.map(patch => ({ ...patch, updatedAt: now })) }];
}

/** Each item that comes with a humidity gets its first reading. */
export function addItems(added: readonly NewItem[], stamp: Stamp): Change[] {
  const { now } = stamp;
  const times = { stageChangedAt: now, lastCheckedAt: null, createdAt: now, updatedAt: now };
  const changes: Change[] = [
    { kind: 'addItems', items: added.map(item => ({ ...item, ...times })) },
  ];
  const readings = added.flatMap(({ id, humidityPct }) =>
    humidityPct === null ? [] : newReading(id, humidityPct, stamp),
  );
  return readings.length > 0 ? [...changes, { kind: 'addReadings', readings }] : changes;
}

/** Applies only what differs. A blank humidity leaves the readings; a new one adds a reading. */
export function editItem(item: Item, fields: Partial<ItemFields>, stamp: Stamp): Change[] {
  const humidityPct = fields.humidityPct ?? item.humidityPct;
  const patch = changedFields<Item>(item, { ...fields, humidityPct });
  if (Object.keys(patch).length === 0) return [];
  if (patch.stage) patch.stageChangedAt = stamp.now;
  return updateWithReading({ ...patch, id: item.id }, stamp);
}

/** Updates the item, and adds a reading if the patch sets its humidity. */
export function updateWithReading(patch: ItemPatch, stamp: Stamp): Change[] {
  const changes = updateItems([patch], stamp.now);
  if (typeof patch.humidityPct !== 'number') return changes;
  const readings = [newReading(patch.id, patch.humidityPct, stamp)];
  return [...changes, { kind: 'addReadings', readings }];
}

export function stepQuantity(item: Item, step: number, stamp: Stamp): Change[] {
  const quantity = Math.min(MAX_QUANTITY, Math.max(0, item.quantity + step));
  return editItem(item, { quantity }, stamp);
}

export function markChecked(items: readonly Item[], now: Instant): Change[] {
  const aging = items.filter(item => item.stage === 'Aging');
  // A stage change dated by a wrong clock would otherwise go on putting the next check off.
  const ahead = aging.filter(item => item.stageChangedAt > now);
  return [
    aging.map(({ id }) => ({ id, lastCheckedAt: now })),
    ahead.map(({ id }) => ({ id, stageChangedAt: now })),
  ].flatMap(patches => updateItems(patches, now));
}
