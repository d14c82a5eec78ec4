import { replaceRecords, type Change } from '../../src/shared/domain/records/changes';
import type { Draft, Records, Settings } from '../../src/shared/domain/records/records';
import { anItem, aReading, aTasting, tastingFields } from './records';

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
  notes: '',
  takeOne: false,
  ...overrides,
});

export function aDraft(form: ReturnType<typeof aForm>, overrides = {}): Draft {
  return { ...form, updatedAt: NOW, ...tastingInput(overrides) };
}

export const JOURNAL: Records = {
  items: [
    anItem({
      id: 'reserva',
      name: 'Reserva Añeja 🍂',
      brand: 'Peñón',
      line: 'Serie Única',
      factory: 'Tabacalera Estelí',
      country: 'Nicaragua',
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

export const DRAFTS = [
  aDraft(aForm('new'), { notes: 'Half a thought ', flavorTags: ['Cream', 'Nuts'], takeOne: true }),
  aDraft(aForm('edit', 'reserva', 't1'), { rating: 5, strength: 'Mild' }),
  aDraft(aForm('other', 'corona')),
];

export const CELLAR: Change[] = [
  ...replaceRecords(JOURNAL),
  ...DRAFTS.map(draft => ({ kind: 'putDraft' as const, draft })),
  { kind: 'putSettings', settings: REMINDERS_ON },
];

export const OTHER_JOURNAL: Records = {
  items: [anItem({ id: 'lancero', name: 'Lancero', humidityPct: 69, flavorTags: ['Honey'] })],
  readings: [aReading({ itemId: 'lancero', pct: 69 })],
  tastings: [aTasting({ itemId: 'lancero', flavorTags: ['Citrus'] })],
};
