import type {
  Reading,
  Round,
  Tasting,
  TastingFields,
} from '../../src/shared/domain/records/entries';
import type { Item, ItemFields } from '../../src/shared/domain/records/item';

// Each builder gives the least that is valid. Ids are unique and `entryOrder` rises with each call.

const CREATED = Date.UTC(2025, 0, 15, 12);
let serial = 0;

export function itemFields(overrides: Partial<ItemFields> = {}): ItemFields {
  return {
    name: 'Reserva 52',
    brand: null,
    line: null,
    vitola: null,
    factory: null,
    country: null,
    productionYear: null,
    wrapper: null,
    binder: null,
    humidityPct: null,
    quantity: 1,
    priceEach: null,
    location: null,
    notes: null,
    purchaseDate: null,
    stage: 'Aging',
    strength: null,
    flavorTags: [],
    ...overrides,
  };
}

export function tastingFields(overrides: Partial<TastingFields> = {}): TastingFields {
  const unset = { strength: null, flavorTags: [], rating: null, notes: null };
  return { tastedOn: '2025-01-15', ...unset, ...overrides };
}

export function anItem(overrides: Partial<Item> = {}): Item {
  serial += 1;
  const times = { stageChangedAt: CREATED, createdAt: CREATED, updatedAt: CREATED };
  return { ...itemFields(), ...times, id: `item-${serial}`, lastCheckedAt: null, ...overrides };
}

function entry(kind: string) {
  serial += 1;
  return { id: `${kind}-${serial}`, itemId: 'item', entryOrder: serial };
}

export function aTasting(overrides: Partial<Tasting> = {}): Tasting {
  return {
    ...entry('tasting'),
    ...tastingFields(),
    tookOne: false,
    createdAt: CREATED,
    ...overrides,
  };
}

export function aReading(overrides: Partial<Reading> = {}): Reading {
  return { ...entry('reading'), pct: 69, recordedAt: CREATED, ...overrides };
}

export function aRound(overrides: Partial<Round> = {}): Round {
  const { itemId, ...reading } = aReading();
  return { ...reading, location: null, itemIds: [itemId], ...overrides };
}
