import { addToGroup, oncePer, type ById } from '../../collections';
import { locationKey } from '../items/locations';
import { firstEnteredFirst, lastEnteredFirst, type Reading, type Round } from '../records/entries';
import type { Item } from '../records/item';
import { entriesOf, type ByItem } from '../records/records';

/** A reading of one item, or a round that reached it. */
export type AnyReading = Reading | Round;

export interface HumidityHistory {
  readings: ByItem<Reading>;
  rounds: ById<Round>;
}

export function isRound(reading: AnyReading): reading is Round {
  return 'itemIds' in reading;
}

const roundsByItem = oncePer((rounds: ById<Round>): ByItem<Round> => {
  const byItem = new Map<string, Round[]>();
  for (const round of [...rounds.values()].sort(lastEnteredFirst)) {
    for (const itemId of round.itemIds) addToGroup(byItem, itemId, round);
  }
  return byItem;
});

/** The rounds that reached the item, last entered first. */
export function roundsOf(rounds: ById<Round>, itemId: string): readonly Round[] {
  return entriesOf(roundsByItem(rounds), itemId);
}

/** The item's own readings and its rounds together, last entered first. */
export function readingsOf({ readings, rounds }: HumidityHistory, itemId: string): AnyReading[] {
  return [...entriesOf(readings, itemId), ...roundsOf(rounds, itemId)].sort(lastEnteredFirst);
}

export function latestReading(
  { readings, rounds }: HumidityHistory,
  itemId: string,
): AnyReading | undefined {
  const [own, round] = [entriesOf(readings, itemId).at(0), roundsOf(rounds, itemId).at(0)];
  return own && own.entryOrder > (round?.entryOrder ?? 0) ? own : round;
}

/** The items that a round would reach. A null location is Everywhere. */
export function itemsInRound(items: ById<Item>, location: string | null): Item[] {
  const isThere = (item: Item): boolean =>
    location === null ||
    (item.location !== null && locationKey(item.location) === locationKey(location));
  return [...items.values()].filter(item => item.stage !== 'Finished' && isThere(item));
}

/** The items, each with the humidity of its latest reading among these. */
export function withLatestHumidity(
  items: readonly Omit<Item, 'humidityPct'>[],
  readings: readonly AnyReading[],
): Item[] {
  const latest = new Map<string, number>();
  for (const reading of [...readings].sort(firstEnteredFirst)) {
    for (const id of isRound(reading) ? reading.itemIds : [reading.itemId]) {
      latest.set(id, reading.pct);
    }
  }
  return items.map(item => ({ ...item, humidityPct: latest.get(item.id) ?? null }));
}
