// Not the u flag: Babel compiles it to a pattern that also takes the letter before a lone half.
const PAIR_OR_UNSTORABLE = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** Drops NUL, and any half of a surrogate pair that has no partner. */
export function storableText(text: string): string {
  return text.replace(PAIR_OR_UNSTORABLE, '$1');
}

/** Text as it is saved. Blank means not set. */
export function cleanText(text: string): string | null {
  return storableText(text).normalize('NFC').trim() || null;
}

export function codePoints(text: string): number {
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, '.').length;
}
