import type { Instant } from '../../src/shared/domain/days';
import { FLAVOR_TAGS } from '../../src/shared/domain/records/flavors';
import type { Item } from '../../src/shared/domain/records/item';
import { NO_RECORDS, type Records } from '../../src/shared/domain/records/records';
import { sampleJournal } from './collection';
import { LONG_ENDING, REMARKS } from './vocabulary';

const longest = (start: string): string => `${start} ${LONG_ENDING}`.padEnd(80, 'o').slice(0, 80);

/** Every field at its limit, and ten years of all 20 tags. */
export function extremeJournal(now: Instant): Records {
  const { items, tastings, readings } = sampleJournal('small', 1, now);
  const year = new Date(now).getFullYear();
  const wordy: Item = {
    ...items[0],
    name: longest('Doble Corona'),
    brand: longest('Hijos de Valle Hondo'),
    line: longest('Serie Oscura'),
    factory: longest('Fábrica de Tabacos'),
    country: 'Dominican Republic',
    productionYear: year - 12,
    wrapper: longest('Connecticut Broadleaf'),
    vitola: longest('Gran Corona'),
    location: longest('The cabinet in the study'),
    priceEach: 'CHF 9,999,999.99',
    notes: REMARKS.join('\n'),
    quantity: 999,
    stage: 'Aging',
    lastCheckedAt: null,
    flavorTags: [...FLAVOR_TAGS],
  };
  const unbroken = 'W'.repeat(80);
  return {
    ...NO_RECORDS,
    items: [
      wordy,
      { ...wordy, id: items[1].id, name: unbroken, factory: unbroken, lastCheckedAt: now },
    ],
    readings: readings.slice(0, 4).map(reading => ({ ...reading, itemId: wordy.id, pct: 79.5 })),
    tastings: tastings.slice(0, 30).map((tasting, index) => ({
      ...tasting,
      itemId: wordy.id,
      tastedOn: `${year - 1 - (index % 10)}-09-28`,
      flavorTags: FLAVOR_TAGS.filter((_, at) => index < 10 || (at + index) % 3 === 0),
      notes: REMARKS.join('\n').repeat(4),
    })),
  };
}
