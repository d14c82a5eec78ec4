import { startOf } from '../../../shared/domain/text/format';
import { searchText, type SearchWord } from '../../../shared/domain/text/search';

/** More than two lines hold. */
const LENGTH = 160;
/** How much may stand before the first match, so that it falls within two lines of large text. */
const LEAD = 24;

export interface ExcerptPart {
  text: string;
  marked: boolean;
}

/** The notes in words and the gaps between them, with those marked that a search word matches. */
function markedParts(notes: string, words: readonly SearchWord[]): ExcerptPart[] {
  let folded = '';
  const parts = notes
    .split(/([\p{L}\p{N}\p{M}]+)/u)
    .filter(Boolean)
    .map(text => {
      const start = folded.length;
      folded += searchText(text) || ' ';
      return { text, start, end: folded.length };
    });
  const matches = words.flatMap(({ anywhere }) => [...folded.matchAll(new RegExp(anywhere, 'g'))]);
  return parts.map(({ text, start, end }) => ({
    text,
    marked: matches.some(match => match.index < end && match.index + match[0].length > start),
  }));
}

/** The start of the notes, or the part around the first word that matches. */
export function excerpt(notes: string, words: readonly SearchWord[]): ExcerptPart[] {
  const line = (text: string): string => text.replace(/\s+/g, ' ');
  if (words.length === 0) return [{ text: line(startOf(notes, LENGTH)), marked: false }];
  const parts = markedParts(line(notes), words);

  let first = Math.max(
    0,
    parts.findIndex(part => part.marked),
  );
  for (let lead = 0; first > 0 && lead + parts[first - 1].text.length <= LEAD; first -= 1) {
    lead += parts[first - 1].text.length;
  }
  const shown: ExcerptPart[] = [{ text: first > 0 ? '…' : '', marked: false }];
  let length = 0;
  for (const part of parts.slice(first)) {
    if (length > LENGTH) return [...shown, { text: '…', marked: false }];
    length += part.text.length;
    const last = shown[shown.length - 1];
    if (last.marked === part.marked) last.text += part.text;
    else shown.push(part);
  }
  return shown;
}
