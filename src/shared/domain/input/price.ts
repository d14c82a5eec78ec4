import * as v from 'valibot';
import { formatCount } from '../text/format';
import { typedFigures } from './typed';

const MOST_DIGITS = 7;

/** A symbol such as $ or R$, a code in capitals, or a sign that is written in letters. */
const SIGN = /^([A-Z]{0,3}\p{Sc}|[A-Z]{3}|[Kk]r\.?|S?Fr\.?|zł|Kč|Ft|Rs\.?|円|元)$/u;
/** Codes that are also known in lower case. Any three letters would make "12 box" a price. */
const COMMON_CODE = /^(usd|eur|gbp|chf|cad|aud|nzd|jpy|cny|hkd|sgd|mxn|brl|sek|nok|dkk|pln)$/i;

const PLAIN = /^(?<units>\d*)([.,](?<decimals>\d*))?$/;
const GROUPED = /^(?<units>[1-9]\d{0,2}([.,'’ ])\d{3}(\2\d{3})*)((?!\2)[.,](?<decimals>\d*))?$/;
/** One mark before three digits: thousands in one country, decimals in another. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

export interface PriceParts {
  sign: string;
  /** Digits only. */
  units: string;
  decimals: string;
  /** The mark before `decimals`, or an empty string. */
  mark: string;
  /** Whether `mark` could as well be a thousands mark. */
  ambiguous: boolean;
}

/** Takes a price apart, or answers null if the text is none. */
export function priceParts(text: string): PriceParts | null {
  const [, before, amount, after] =
    /^(\D*?(?:[a-z]\.)?) ?([.,]?\d[\d.,'’ ]*)(\D*)$/.exec(text) ?? [];
  if (amount === undefined) return null;
  const signs = [before.trim(), after.trim()]
    .filter(Boolean)
    .map(sign => (COMMON_CODE.test(sign) ? sign.toUpperCase() : sign));
  // In "$12 USD" the code says more than the symbol. Any other pair contradicts itself.
  const agree = signs.length < 2 || /^.,[A-Z]{3}$/.test(signs.join());
  const figures = amount.trim();
  const { units, decimals = '' } = (PLAIN.exec(figures) ?? GROUPED.exec(figures))?.groups ?? {};
  if (units === undefined || !agree || !signs.every(sign => SIGN.test(sign))) return null;
  return {
    sign: signs.at(-1) ?? '',
    units: units.replace(/\D/g, ''),
    decimals,
    mark: figures.charAt(units.length),
    ambiguous: AMBIGUOUS.test(figures),
  };
}

function problemWith({ units, decimals, mark, ambiguous }: PriceParts): string | null {
  if (ambiguous) {
    const [thousands, fraction] = [units + decimals, `${units}.${decimals.slice(0, 2)}`];
    return `${units}${mark}${decimals} is ambiguous. Write ${thousands} or ${fraction}`;
  }
  if (decimals.length > 2) return 'Use at most two decimal places';
  return Number(units) >= 10 ** MOST_DIGITS ? 'Use a price under 10,000,000' : null;
}

function formatPrice({ sign, units, decimals }: PriceParts): string {
  const gap = /[A-Za-z.łč]$/.test(sign) ? ' ' : '';
  return `${sign}${gap}${formatCount(Number(units))}.${decimals.padEnd(2, '0')}`;
}

/** From "12,5 €" to "€12.50". */
export const typedPrice = v.pipe(
  typedFigures,
  v.rawTransform(({ dataset: { value }, addIssue }): string | null => {
    if (value === '') return null;
    const parts = priceParts(value);
    const message = parts ? problemWith(parts) : 'Use a price such as 12.50 or $12.50';
    if (message) addIssue({ message });
    return parts && formatPrice(parts);
  }),
);
