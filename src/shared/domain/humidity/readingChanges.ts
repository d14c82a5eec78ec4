import { idOf } from '../../collections';
import type { Instant } from '../days';
import { updateItems } from '../items/itemChanges';
import type { Change, Stamp } from '../records/changes';
import type { Round } from '../records/entries';
import type { Item } from '../records/item';
import { isRound, readingsOf, type AnyReading, type HumidityHistory } from './readings';

export function logRound(
  items: readonly Item[],
  { location, pct }: Pick<Round, 'location' | 'pct'>,
  stamp: Stamp,
): Change[] {
  const itemIds = items.map(idOf).sort();
  const patches = itemIds.map(id => ({ id, humidityPct: pct }));
  const round = { ...stamp.newEntry(), pct, recordedAt: stamp.now, location, itemIds };
  return [{ kind: 'addRounds', rounds: [round] }, ...updateItems(patches, stamp.now)];
}

/** Takes the item out of these rounds. A round that is left with no items goes. */
export function leaveRounds(itemId: string, rounds: readonly Round[]): Change[] {
  if (rounds.length === 0) return [];
  return [
    { kind: 'leaveRounds', itemId, rounds: rounds.filter(round => round.itemIds.length > 1) },
    { kind: 'deleteRounds', rounds: rounds.filter(round => round.itemIds.length === 1) },
  ];
}

/** Has each item mirror its latest reading other than the one that goes. */
function mirrorWithout(
  gone: AnyReading,
  itemIds: readonly string[],
  history: HumidityHistory,
  now: Instant,
): Change[] {
  const patches = itemIds.map(id => ({
    id,
    humidityPct: readingsOf(history, id).find(reading => reading !== gone)?.pct ?? null,
  }));
  return updateItems(patches, now);
}

/** Deletes the reading from one item. A round stays for its other items. */
export function deleteReading(
  reading: AnyReading,
  itemId: string,
  history: HumidityHistory,
  now: Instant,
): Change[] {
  const removal: Change[] = isRound(reading)
    ? leaveRounds(itemId, [reading])
    : [{ kind: 'deleteReadings', readings: [reading] }];
  return [...removal, ...mirrorWithout(reading, [itemId], history, now)];
}

export function deleteRound(round: Round, history: HumidityHistory, now: Instant): Change[] {
  return [
    { kind: 'deleteRounds', rounds: [round] },
    ...mirrorWithout(round, round.itemIds, history, now),
  ];
}
