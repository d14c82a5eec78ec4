import { fold } from './fold';

const PUNCTUATION =
  / ?[^\p{L}\p{N}\p{M}\p{Extended_Pictographic} ][^\p{L}\p{N}\p{M}\p{Extended_Pictographic}]*/gu;
const LETTER_MEETS_DIGIT = /\d(?=[a-z])|[a-z](?=\d)/g;
/** Keeps a long paste from making a pattern too large to compile. */
const LONGEST_WORD = 80;

/**
 * Text as search reads it: folded, with a dot for each run of punctuation and between a letter and
 * a digit. "Rock & Roll #4, 5×50" becomes "rock.and.roll.no.4.5.x.50". Join fields by line breaks.
 */
export function searchText(text: string): string {
  return fold(text)
    .replace(/[&#]/g, sign => (sign === '&' ? '.and.' : '.no.'))
    .replace(LETTER_MEETS_DIGIT, '$&.')
    .replace(PUNCTUATION, '.');
}

/** One typed word, as patterns for `searchText`. */
export interface SearchWord {
  anywhere: RegExp;
  atWordStart: RegExp;
  whole: RegExp;
}

function searchWord(typed: string): SearchWord {
  const parts = searchText(typed).split('.').filter(Boolean);
  const [first] = Array.from(parts[0]);
  const lettersWith = (gap: string, typedGap: string): string =>
    parts
      .map(part => Array.from(part).join(gap))
      .join(typedGap)
      .slice(first.length);

  const inside = lettersWith('', '\\.');
  // "hup" runs on over the dot of "H. Upmann". Over a plain space only a whole match may, or
  // "ash" would find "a short".
  const start = `(?<![^ .\n]${first})`;
  const overDots = lettersWith('(?:\\.|\\.and\\.)?', '[ .]?');
  const toWordEnd = `${lettersWith('(?:[ .]|\\.and\\.)?', '[ .]?')}(?![^ .\n])`;
  // Each pattern leads with its first letter, which lets the engine skip ahead to it.
  return {
    anywhere: new RegExp(`${first}(?:${inside}|${start}(?:${overDots}|${toWordEnd}))`),
    atWordStart: new RegExp(first + start + overDots),
    whole: new RegExp(first + start + toWordEnd),
  };
}

/** The words that must all match. Lone punctuation is left out, so it never hides a result. */
export function searchWords(query: string): SearchWord[] {
  return fold(query)
    .split(' ')
    .map(word => word.slice(0, LONGEST_WORD))
    .filter(word => word.replace(PUNCTUATION, '') !== '')
    .map(searchWord);
}

export function hasAll(text: string, words: readonly SearchWord[], how: keyof SearchWord): boolean {
  return words.every(word => word[how].test(text));
}
