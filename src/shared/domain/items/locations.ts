import { oncePerValue } from '../../collections';
import type { Item } from '../records/item';
import { fold } from '../text/fold';

/** Equal for locations that differ only in case or accents. */
export const locationKey = oncePerValue(fold);

/** The locations of these items by their key, each under the spelling that was entered first. */
export function locationsOf(items: Iterable<Item>): Map<string, string> {
  const spellings = new Map<string, string>();
  for (const { location } of [...items].sort((a, b) => a.createdAt - b.createdAt)) {
    firstSpelling(spellings, location);
  }
  return spellings;
}

/** The location as it is already spelled. A new one is added to `spellings`. */
export function firstSpelling(
  spellings: Map<string, string>,
  location: string | null,
): string | null {
  if (!location) return null;
  const spelling = spellings.get(locationKey(location)) ?? location;
  spellings.set(locationKey(location), spelling);
  return spelling;
}
