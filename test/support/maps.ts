import { groupBy } from '../../src/shared/collections';

// Records in the shape that the store holds them.

export const byId = items => new Map(items.map(item => [item.id, item]));

export const byItem = entries => groupBy(entries, entry => entry.itemId);
