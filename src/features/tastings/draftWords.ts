import type { ById } from '../../shared/collections';
import { formatDay, isDay } from '../../shared/domain/days';
import type { Draft } from '../../shared/domain/records/drafts';
import type { Item } from '../../shared/domain/records/item';
import { fullName } from '../../shared/domain/records/labels';
import { cleanLine } from '../../shared/domain/text/clean';
import { startOf } from '../../shared/domain/text/format';
import { draftExcerpt, type DraftWords } from '../../shared/ui/form/draftQuestion';
import { starsLabel } from '../../shared/ui/Stars';

/** The rating, tags and notes of a draft, as far as it has them. */
export function draftContents({ rating, flavorTags, notes }: Draft): string[] {
  return [rating === null ? '' : starsLabel(rating), flavorTags.join(', '), notes];
}

export function tastingDraftWords(draft: Draft, items: ById<Item>): DraftWords {
  const doing = draft.tastingId === null ? 'writing' : 'editing';
  const item = items.get(draft.itemId ?? '');
  const cigar = item ? fullName(item) : startOf(cleanLine(draft.name) ?? 'a cigar', 80);
  const dated = isDay(draft.tastedOn) ? `, dated ${formatDay(draft.tastedOn)}` : '';
  return {
    title: 'Resume your tasting?',
    message: `You were ${doing} a tasting of ${cigar}${dated}.${draftExcerpt(...draftContents(draft).reverse())}`,
  };
}
