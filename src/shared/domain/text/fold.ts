import { cleanText, plainDigits } from './clean';

// Letters that Unicode does not take apart, and the other shapes of quotes and of x.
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
  ʻ: "'",
  ʼ: "'",
  ʹ: "'",
  '×': 'x',
  '“': '"',
  '”': '"',
};

/** Text without its case and accents, and with single spaces. */
export function fold(text: string): string {
  const plain = /^[ -~]*$/.test(text)
    ? text.toLowerCase()
    : plainDigits(cleanText(text) ?? '')
        .replace(/´/g, "'")
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]|\u200c|\u200d|\ufe0f/g, '')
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
