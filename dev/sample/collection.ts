import { idOf } from '../../src/shared/collections';
import { dayOf, type Instant } from '../../src/shared/domain/days';
import { withLatestHumidity } from '../../src/shared/domain/humidity/readings';
import { BLANK_ITEM } from '../../src/shared/domain/items/itemFields';
import type { Reading, Round, Tasting } from '../../src/shared/domain/records/entries';
import {
  FLAVOR_CATEGORIES,
  FLAVOR_TAGS,
  inTagOrder,
  type FlavorTag,
} from '../../src/shared/domain/records/flavors';
import type { Item } from '../../src/shared/domain/records/item';
import { STRENGTHS } from '../../src/shared/domain/records/limits';
import { NO_RECORDS, type Records } from '../../src/shared/domain/records/records';
import { createDice, type Dice } from './random';
import {
  BOX_NOTES,
  EPITHETS,
  LEAVES,
  LINES,
  LOCATIONS,
  LONG_ENDING,
  MAKERS,
  REMARKS,
  SHAPES,
} from './vocabulary';

const DAY = 86_400_000;
const TEN_YEARS = 3652;

/**
 * `favorite` is the part of the history that belongs to one much-tasted item.
 * `inRounds` is how many boxes have had ten years of weekly rounds.
 */
const SIZES = {
  small: { items: 20, tastings: 50, inRounds: 8, favorite: { tastings: 10, readings: 10 } },
  large: { items: 500, tastings: 5000, inRounds: 100, favorite: { tastings: 500, readings: 1000 } },
  tenfold: {
    items: 5000,
    tastings: 50_000,
    inRounds: 100,
    favorite: { tastings: 500, readings: 1000 },
  },
};
export type Size = keyof typeof SIZES;
export const SIZE_NAMES = Object.keys(SIZES) as Size[];

/** The name of that item, which no other has. */
export const FAVORITE = 'Abuelo No. 1';

function makeId(dice: Dice): string {
  const hex = (length: number): string =>
    Array.from({ length }, () => dice.between(0, 15).toString(16)).join('');
  return `${hex(8)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(12)}`;
}

function makeName(dice: Dice): string {
  const shape = dice.pick(SHAPES);
  if (dice.chance(5)) return `${shape} ${LONG_ENDING}`;
  return `${shape} ${dice.chance(40) ? `No. ${dice.between(1, 60)}` : dice.pick(EPITHETS)}`;
}

/** Mostly from `usual`, as one cigar tastes much the same each time. */
function makeTags(dice: Dice, usual: readonly FlavorTag[]): FlavorTag[] {
  const pick = (): FlavorTag => dice.pick(usual.length && dice.chance(55) ? usual : FLAVOR_TAGS);
  return dice.chance(8) ? [] : inTagOrder(Array.from({ length: dice.between(2, 5) }, pick));
}

function makeNotes(dice: Dice): string | null {
  const paragraph = (): string =>
    [...new Set(Array.from({ length: dice.between(1, 3) }, () => dice.pick(REMARKS)))].join(' ');
  if (dice.chance(15)) return null;
  return Array.from({ length: dice.chance(4) ? 12 : 1 }, paragraph).join('\n\n');
}

function makeItem(dice: Dice, now: Instant, daysOwned: number): Item {
  const mostly = <T>(value: T): T | null => (dice.chance(88) ? value : null);
  const maker = dice.pick(MAKERS);
  const bought = now - daysOwned * DAY;
  const stage = dice.pick(['Aging', 'Aging', 'Aging', 'Opened', 'Opened', 'Finished'] as const);
  return {
    ...BLANK_ITEM,
    id: makeId(dice),
    name: makeName(dice),
    vitola: mostly(dice.pick(SHAPES)),
    brand: maker.brand,
    line: mostly(dice.pick(LINES)),
    factory: mostly(maker.factory),
    country: mostly(maker.country),
    productionYear: mostly(new Date(bought).getFullYear() - dice.between(0, 3)),
    wrapper: mostly(dice.pick(LEAVES)),
    binder: mostly(dice.pick(LEAVES)),
    priceEach: mostly(`$${dice.between(6, 40)}.${dice.pick(['00', '25', '50'])}`),
    location: dice.pick(LOCATIONS.slice(1)),
    notes: dice.chance(25) ? dice.pick(BOX_NOTES) : null,
    quantity: stage === 'Finished' ? 0 : dice.between(1, 25),
    purchaseDate: mostly(dayOf(bought)),
    stage,
    strength: mostly(dice.pick(STRENGTHS)),
    flavorTags: makeTags(dice, dice.pick(FLAVOR_CATEGORIES).tags),
    stageChangedAt: bought,
    lastCheckedAt: stage === 'Aging' ? now - dice.between(0, Math.min(daysOwned, 70)) * DAY : null,
    createdAt: bought,
    updatedAt: bought,
  };
}

/** Ten years of a collection that ends at `now`. The same arguments give the same journal. */
export function sampleJournal(size: Size, seed: number, now: Instant): Records {
  const dice = createDice(seed);
  const counts = SIZES[size];
  const favorite: Item = {
    ...makeItem(dice, now, TEN_YEARS),
    name: FAVORITE,
    stage: 'Opened',
    quantity: 48,
  };
  const others = Array.from({ length: counts.items - 1 }, () =>
    makeItem(dice, now, dice.between(1, TEN_YEARS)),
  );

  function history(ofFavorite: number, ofOthers: number): { item: Item; at: Instant }[] {
    return Array.from({ length: ofFavorite + ofOthers }, (_, index) => {
      const item = index < ofFavorite ? favorite : dice.pick(others);
      return { item, at: dice.between(item.createdAt, now) };
    }).sort((a, b) => a.at - b.at);
  }

  const items = [favorite, ...others];
  const inRounds = items.filter(item => item.stage !== 'Finished').slice(0, counts.inRounds);
  const [location] = LOCATIONS;
  for (const item of inRounds) item.location = location;
  const itemIds = inRounds.map(idOf).sort();
  const weeks = Array.from({ length: 520 }, (_, week) => ({
    item: null,
    at: now - (7 * week + 4) * DAY,
  }));

  let entryOrder = 0;
  const readings: Reading[] = [];
  const rounds: Round[] = [];
  const measured = [...history(counts.favorite.readings, 2 * others.length), ...weeks];
  for (const { item, at } of measured.sort((a, b) => a.at - b.at)) {
    const entry = { id: makeId(dice), entryOrder: ++entryOrder, recordedAt: at };
    const pct = dice.chance(item ? 80 : 97) ? dice.between(65, 71) : dice.between(560, 790) / 10;
    if (item) readings.push({ ...entry, pct, itemId: item.id });
    else rounds.push({ ...entry, pct, location, itemIds });
  }
  const tastings = history(
    counts.favorite.tastings,
    counts.tastings - counts.favorite.tastings,
  ).map(({ item, at }): Tasting => ({
    id: makeId(dice),
    itemId: item.id,
    entryOrder: ++entryOrder,
    tastedOn: dayOf(at),
    strength: dice.chance(70) ? dice.pick(STRENGTHS) : null,
    flavorTags: makeTags(dice, item.flavorTags),
    rating: dice.chance(90) ? dice.pick([2, 3, 3, 4, 4, 4, 5, 5]) : null,
    notes: makeNotes(dice),
    tookOne: false,
    createdAt: at,
  }));
  return {
    ...NO_RECORDS,
    items: withLatestHumidity(items, [...readings, ...rounds]),
    readings,
    rounds,
    tastings,
  };
}
