export const FLAVOR_CATEGORIES = [
  { id: 'cocoa-coffee', label: 'Cocoa & coffee', tags: ['Cocoa', 'Coffee', 'Caramel'] },
  { id: 'pepper-spice', label: 'Pepper & spice', tags: ['Pepper', 'Spice', 'Cinnamon'] },
  {
    id: 'wood-earth',
    label: 'Wood & earth',
    tags: ['Cedar', 'Wood', 'Earth', 'Leather', 'Tobacco', 'Hay', 'Mineral'],
  },
  {
    id: 'sweet-creamy',
    label: 'Sweet & creamy',
    tags: ['Cream', 'Sweet', 'Honey', 'Vanilla', 'Nuts'],
  },
  { id: 'bright', label: 'Bright', tags: ['Floral', 'Citrus'] },
] as const;

export type FlavorCategory = (typeof FLAVOR_CATEGORIES)[number];
export type FlavorTag = FlavorCategory['tags'][number];

export const FLAVOR_TAGS: readonly FlavorTag[] = FLAVOR_CATEGORIES.flatMap(({ tags }) => tags);

/** Tags are a set. Every record holds them once each, in the picker's order. */
export function inTagOrder(tags: readonly FlavorTag[]): FlavorTag[] {
  return tags
    .filter((tag, index) => tags.indexOf(tag) === index)
    .sort((a, b) => FLAVOR_TAGS.indexOf(a) - FLAVOR_TAGS.indexOf(b));
}

export type TagCounts = ReadonlyMap<FlavorTag, number>;

export function countTags(records: readonly { flavorTags: readonly FlavorTag[] }[]): TagCounts {
  const counts = new Map<FlavorTag, number>();
  for (const { flavorTags } of records) {
    for (const tag of flavorTags) counts.set(tag, (counts.get(tag) ?? 0) + 1);
  }
  return counts;
}

/** The tags that occur, most frequent first. */
export function rankTags(counts: TagCounts): FlavorTag[] {
  return inTagOrder([...counts.keys()]).sort((a, b) => (counts.get(b) ?? 0) - (counts.get(a) ?? 0));
}
