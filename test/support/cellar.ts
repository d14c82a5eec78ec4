import { replaceRecords, type Change } from '../../src/shared/domain/records/changes';
import type { Draft } from '../../src/shared/domain/records/drafts';
import { NO_RECORDS, type Records } from '../../src/shared/domain/records/records';
import type { Settings } from '../../src/shared/domain/records/settings';
import { anItem, aReading, aRound, aTasting, tastingFields } from './records';

// A small humidor with something of every kind, for tests that need records to act on.

export const NOW = Date.UTC(2025, 1, 1, 12);

export const REMINDERS_ON: Settings = {
  agingReminders: true,
  reminderIntervalDays: 30,
  notificationPermission: 'granted',
};

export const aForm = (id: string, itemId = 'reserva', tastingId: string | null = null) => ({
  id,
  itemId,
  tastingId,
});

export const tastingInput = (overrides = {}) => ({
  ...tastingFields(),
  name: '',
  notes: '',
  takeOne: false,
  ...overrides,
});

export function aDraft(form: ReturnType<typeof aForm>, overrides = {}): Draft {
  return { ...form, updatedAt: NOW, ...tastingInput(overrides) };
}

export const UNSAVED_ITEM = {
  id: 'toro',
  input: { name: 'Half a na', quantity: '1x', flavorTags: ['Hay'] },
  likeId: 'reserva',
  ownOrigin: ['country'],
  updatedAt: NOW,
};

export const DRAFTS = [
  aDraft(aForm('new'), { notes: 'Half a thought ', flavorTags: ['Cream', 'Nuts'], takeOne: true }),
  aDraft(aForm('edit', 'reserva', 't1'), { rating: 5, strength: 'Mild' }),
  aDraft(aForm('other', 'corona'), { takeOne: null }),
];

export const JOURNAL: Records = {
  drafts: DRAFTS,
  itemDraft: UNSAVED_ITEM,
  rounds: [],
  items: [
    anItem({
      id: 'reserva',
      name: 'Reserva Añeja 🍂',
      brand: 'Peñón',
      line: 'Serie Única',
      factory: 'Tabacalera Estelí',
      country: 'Nicaragua',
      vitola: 'Pirámide',
      priceEach: '€1,250.00',
      location: 'Cabinet',
      notes: 'Keep two.\nBox code RAT',
      productionYear: 2019,
      wrapper: 'San Andrés',
      binder: 'Criollo ’98',
      humidityPct: 70.5,
      quantity: 5,
      purchaseDate: '2024-12-31',
      strength: 'MildMedium',
      flavorTags: ['Cocoa', 'Cedar'],
      lastCheckedAt: NOW - 1234,
    }),
    anItem({ id: 'corona', name: 'Corona Gorda', humidityPct: 0, flavorTags: ['Hay'] }),
  ],
  readings: [
    aReading({ id: 'r1', itemId: 'reserva', pct: 68 }),
    aReading({ id: 'r2', itemId: 'corona', pct: 0 }),
    aReading({ id: 'r3', itemId: 'reserva', pct: 70.5 }),
  ],
  tastings: [
    aTasting({
      id: 't1',
      itemId: 'reserva',
      tastedOn: '2025-01-01',
      strength: 'Medium',
      flavorTags: ['Coffee', 'Pepper'],
      rating: 4,
      notes: 'Crème brûlée at first.\n\n"Pepper" later 🔥',
    }),
    aTasting({ id: 't2', itemId: 'corona', flavorTags: ['Floral'] }),
    aTasting({ id: 't3', itemId: 'reserva', tastedOn: '2025-01-01' }),
  ],
};

export const CELLAR: Change[] = [
  ...replaceRecords(JOURNAL),
  { kind: 'putSettings', settings: REMINDERS_ON },
];

/** Both came after the cellar's readings. */
export const ROUNDS = [
  aRound({ id: 'everywhere', pct: 66, itemIds: ['corona', 'reserva'] }),
  aRound({ id: 'cabinet', pct: 67.5, location: 'Cabinet', itemIds: ['reserva'] }),
];

export const CELLAR_WITH_ROUNDS: Change[] = [
  ...CELLAR,
  { kind: 'addRounds', rounds: ROUNDS },
  {
    kind: 'updateItems',
    patches: [
      { id: 'corona', humidityPct: 66 },
      { id: 'reserva', humidityPct: 67.5 },
    ],
  },
];

export const OTHER_JOURNAL: Records = {
  ...NO_RECORDS,
  items: [anItem({ id: 'lancero', name: 'Lancero', humidityPct: 69, flavorTags: ['Honey'] })],
  readings: [aReading({ itemId: 'lancero', pct: 69 })],
  tastings: [aTasting({ itemId: 'lancero', flavorTags: ['Citrus'] })],
};
