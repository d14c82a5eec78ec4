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

// Letters that Unicode does not take apart, and the quotes that phone keyboards curl.
const PLAIN: Partial<Record<string, string>> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Text without its case and accents, and with single spaces. */
export function fold(text: string): string {
  const plain = /^[ -~]*$/.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[^ -~]/g, char => PLAIN[char] ?? char);
  return plain.replace(/\s+/g, ' ').trim();
}

/** Folded text with only its letters, digits and single spaces. */
export function withoutPunctuation(folded: string): string {
  return folded
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** Equal for all ways of writing one name: "H. Upmann", "h upmann", "H.Upmann". */
export function spellingKey(text: string): string {
  const folded = fold(text);
  return withoutPunctuation(folded).replace(/ /g, '') || folded;
}
