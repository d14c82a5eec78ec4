// No u flag: Babel compiles it to a pattern that also removes the letter before a lone surrogate.
const PAIR_OR_UNSTORABLE = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** Control codes, soft hyphens, zero-width spaces and direction marks, which come with pasting. */
const INVISIBLE =
  /[^\t-\r -~\u00a0-\uffff]|[\u00ad\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;
/** Emoji and some scripts need these joiners and selectors, but alone they show nothing. */
const BLANK = /^(\s|\u200c|\u200d|\ufe0e|\ufe0f|\u3164)*$/;

/** Drops NUL, and any half of a surrogate pair that has no partner. SQLite cannot hold them. */
export function storableText(text: string): string {
  return text.replace(PAIR_OR_UNSTORABLE, '$1');
}

/** Typed or pasted text as it is saved. Blank means not set. */
export function cleanText(text: string): string | null {
  const visible = storableText(text).replace(INVISIBLE, '');
  const clean = visible
    .replace(/\r\n?|[\v\f]/g, '\n')
    .normalize('NFC')
    .trim();
  return BLANK.test(clean) ? null : clean;
}

/** The same for a one-line field, where each run of white space becomes one space. */
export function cleanLine(text: string): string | null {
  return cleanText(text)?.replace(/\s+/g, ' ') ?? null;
}

const DIGIT = /\p{Nd}/u;

/** Turns other scripts' digits into 0 to 9. Each set starts at a multiple of 16, or 6 past one. */
export function plainDigits(text: string): string {
  return text.replace(/[\u0660-\uffff]/g, char => {
    if (!DIGIT.test(char)) return char;
    const place = char.charCodeAt(0) % 16;
    const startsRow = DIGIT.test(String.fromCharCode(char.charCodeAt(0) - place));
    return String(startsRow ? place : place - 6);
  });
}

export function codePoints(text: string): number {
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, '.').length;
}
