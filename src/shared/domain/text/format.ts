import type { Item, Strength } from '../records/records';

export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 item", "1,200 items". */
export function countOf(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "3 items, 12 tastings and 1 reading", leaving out whatever there is none of. */
export function listCounts(counts: Record<string, number>): string {
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => countOf(count, noun))
    .join(', ')
    .replace(/^(.*), /, '$1 and ');
}

/** Joins the parts that are set, so that a missing one leaves no stray separator. */
export function dotted(...parts: (string | number | null)[]): string {
  return parts.filter(part => part !== null && part !== '').join(' · ');
}

export function brandAndLine(item: Item): string {
  return dotted(item.brand, item.line);
}

export function strengthLabel(strength: Strength): string {
  return strength === 'MildMedium' ? 'Mild-Medium' : strength;
}

export function formatAverage(average: number): string {
  // toFixed alone would show 4.35 as 4.3.
  return (Math.round(average * 10) / 10).toFixed(1);
}
