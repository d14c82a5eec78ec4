import { countOf, formatAverage } from '../../shared/domain/text/format';
import { RATINGS_NEEDED, type Insights, type Match } from './insights';

const TOP_FEW = 3;

/** A card can hold thousands of items, so each card is cut into the rows of one list. */
export type InsightRow = { id: string } & (
  | { kind: 'top'; title: string; note: string }
  | { kind: 'match'; match: Match }
  | { kind: 'more'; cardId: string; title: string; count: number; expanded: boolean }
  | { kind: 'bottom' }
);

interface InsightCard {
  id: string;
  title: string;
  note: string;
  matches: Match[];
}

function tryNextCard(best: Insights['best']): InsightCard {
  const card = { id: 'try-next', title: 'Try next' };
  if (!best) {
    const note = `Rate ${RATINGS_NEEDED} tastings with tags from one flavor category to get suggestions.`;
    return { ...card, note, matches: [] };
  }
  const reason = `You rate ${best.category.label} highest: ${formatAverage(best.average)}`;
  const note = best.tryNext.length > 0 ? reason : `${reason}. You have none of those on hand.`;
  return { ...card, note, matches: best.tryNext };
}

function rowsOf({ id, title, note, matches }: InsightCard, expanded: boolean): InsightRow[] {
  const rows: InsightRow[] = [{ id, kind: 'top', title, note }];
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

export function insightRows(
  { best, categories }: Insights,
  expanded: readonly string[],
): InsightRow[] {
  const cards = categories.map(({ category, matches }) => ({
    id: category.id,
    title: category.label,
    note: matches.length > 0 ? countOf(matches.length, 'item') : 'No items yet',
    matches,
  }));
  return [tryNextCard(best), ...cards].flatMap(card => rowsOf(card, expanded.includes(card.id)));
}
