import { storableText } from './clean';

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

export function formatAverage(average: number): string {
  // toFixed alone would show 4.35 as 4.3.
  return (Math.round(average * 10) / 10).toFixed(1);
}

/** The text, or its start and an ellipsis if it is longer than `most`. */
export function startOf(text: string, most: number): string {
  return text.length > most ? `${storableText(text.slice(0, most))}…` : text;
}

/** "3 of 412 tastings", or "412 tastings" when the part is the whole. */
export function partOf(part: number, whole: number, noun: string): string {
  return `${part < whole ? `${formatCount(part)} of ` : ''}${countOf(whole, noun)}`;
}
