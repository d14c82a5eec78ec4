import fc from 'fast-check';
import { aTasting } from '../../support/records';

export const SEEDED = { seed: 1964, numRuns: 300 };

/** Written out again, so that a tag in the wrong category is noticed. */
export const CATEGORIES = {
  'Cocoa & coffee': ['Cocoa', 'Coffee', 'Caramel'],
  'Pepper & spice': ['Pepper', 'Spice', 'Cinnamon'],
  'Wood & earth': ['Cedar', 'Wood', 'Earth', 'Leather', 'Tobacco', 'Hay', 'Mineral'],
  'Sweet & creamy': ['Cream', 'Sweet', 'Honey', 'Vanilla', 'Nuts'],
  Bright: ['Floral', 'Citrus'],
};

export const TAGS = Object.values(CATEGORIES).flat();

export const someTags = fc.subarray(TAGS, { maxLength: 5 });

export function someTastings(maxLength) {
  const fields = fc.record({
    flavorTags: someTags,
    rating: fc.constantFrom(null, 1, 2, 3, 4, 5),
    tastedOn: fc.constantFrom('2019-06-15', '2024-01-01', '2024-12-31', '2025-01-01'),
  });
  return fc.array(fields.map(aTasting), { maxLength, size: 'max' });
}
