import { countOf, formatAverage } from '../../shared/domain/text/format';
import { RATINGS_NEEDED, type Insights, type Match } from './insights';

const TOP_FEW = 3;

/** One row of the Insights list. A category's card is many rows, as it can hold thousands of items. */
export type InsightRow = { id: string } & (
  | { kind: 'top'; title: string; note: string; subtitle?: string }
  | { kind: 'match'; match: Match }
  | { kind: 'more'; cardId: string; title: string; count: number; expanded: boolean }
  | { kind: 'bottom' }
);

interface InsightCard {
  id: string;
  title: string;
  note: string;
  /** Names the category of the matches, where the note speaks of another. */
  subtitle?: string;
  matches: Match[];
}

function tryNextCard({ best, nextBest }: Insights): InsightCard {
  const card = { id: 'try-next', title: 'Try next' };
  if (!best) {
    const note = `Rate ${RATINGS_NEEDED} tastings with tags from one flavor category to get suggestions.`;
    return { ...card, note, matches: [] };
  }
  const reason = `You rate ${best.category.label} highest: ${formatAverage(best.average)}`;
  if (best.tryNext.length > 0) return { ...card, note: reason, matches: best.tryNext };
  const note = `${reason}. You have none of those on hand.`;
  if (!nextBest) return { ...card, note, matches: [] };
  const subtitle = `Next best: ${nextBest.category.label}, ${formatAverage(nextBest.average)}`;
  return { ...card, note, subtitle, matches: nextBest.tryNext };
}

function rowsOf(
  { id, title, note, subtitle, matches }: InsightCard,
  expanded: boolean,
): InsightRow[] {
  const rows: InsightRow[] = [{ id, kind: 'top', title, note, subtitle }];
  for (const match of expanded ? matches : matches.slice(0, TOP_FEW)) {
    rows.push({ id: `${id} ${match.item.id}`, kind: 'match', match });
  }
  if (matches.length > TOP_FEW) {
    rows.push({
      id: `more ${id}`,
      kind: 'more',
      cardId: id,
      title,
      count: matches.length,
      expanded,
    });
  }
  rows.push({ id: `bottom ${id}`, kind: 'bottom' });
  return rows;
}

export function insightRows(insights: Insights, expanded: readonly string[]): InsightRow[] {
  const cards = insights.categories.map(({ category, matches }) => ({
    id: category.id,
    title: category.label,
    note: matches.length > 0 ? countOf(matches.length, 'item') : 'No items yet',
    matches,
  }));
  return [tryNextCard(insights), ...cards].flatMap(card =>
    rowsOf(card, expanded.includes(card.id)),
  );
}
