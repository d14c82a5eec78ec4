import * as z from 'zod';
import { FIRST_YEAR, yearOf } from '../days';
import { day, humidity, itemLimits, ONE_DECIMAL, tastingLimits, year } from '../records/limits';
import type { Day, ItemFields, TastingFields, TastingInput } from '../records/records';
import { storableText } from '../text/clean';

// From what people type to what is stored, with the limits that depend on today.

type Chosen = 'stage' | 'strength' | 'flavorTags';
type TypedItemField = Exclude<keyof ItemFields, Chosen>;
export type ItemInput = Record<TypedItemField, string> & Pick<ItemFields, Chosen>;

// Number pads set to Arabic or Persian type those scripts' digits; each row starts at a multiple of 16.
const typed = z.string().overwrite(value =>
  storableText(value)
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .trim(),
);

/** Blank is not set. Anything else outside the pattern is NaN, which every limit refuses. */
function numberLike(pattern: RegExp): (value: string) => number | null {
  return value => {
    if (value === '') return null;
    return pattern.test(value) ? parseFloat(value) : NaN;
  };
}

const typedWhole = typed.transform(numberLike(/^\d+$/));

const typedPercent = typed
  .overwrite(value => value.replace(/[,٫]/, '.').replace('٪', '%'))
  .refine(value => !/^\d*\.\d{2,}\s*%?$/.test(value), ONE_DECIMAL)
  .transform(numberLike(/^(\d+(\.\d?)?|\.\d)\s*%?$/));

export const readingForm = z.object({ pct: typedPercent.pipe(humidity) });

/** A date that was already saved stays valid after a flight west. */
function notInFuture(today: Day, saved?: Day | null): z.ZodType<Day, string> {
  return day.refine(value => value <= today || value === saved, "The date can't be in the future");
}

export function itemForm(today: Day, saved?: ItemFields): z.ZodType<ItemFields, unknown> {
  const range = `Use a year from ${FIRST_YEAR} to ${yearOf(today)}`;
  const productionYear = year(range).refine(
    value => value <= yearOf(today) || value === saved?.productionYear,
    range,
  );
  return itemLimits.extend({
    productionYear: typedWhole.pipe(productionYear.nullable()),
    quantity: typedWhole.pipe(itemLimits.shape.quantity),
    humidityPct: typedPercent.pipe(humidity.nullable()),
    purchaseDate: typed
      .transform(value => value || null)
      .pipe(notInFuture(today, saved?.purchaseDate).nullable()),
  });
}

/** The item form's starting values. What is not given is as for a new item. */
export function itemInput(item: Partial<ItemFields> = {}): ItemInput {
  const shown = (field: TypedItemField): string => String(item[field] ?? '');
  return {
    name: shown('name'),
    brand: shown('brand'),
    line: shown('line'),
    factory: shown('factory'),
    country: shown('country'),
    productionYear: shown('productionYear'),
    wrapper: shown('wrapper'),
    binder: shown('binder'),
    quantity: shown('quantity') || '1',
    humidityPct: shown('humidityPct'),
    purchaseDate: shown('purchaseDate'),
    stage: item.stage ?? 'Aging',
    strength: item.strength ?? null,
    flavorTags: item.flavorTags ?? [],
  };
}

/** What two boxes of one cigar have in common. */
export function sameCigar(item: ItemFields): Partial<ItemFields> {
  const { name, brand, line, factory, country, wrapper, binder, strength, flavorTags } = item;
  return { name, brand, line, factory, country, wrapper, binder, strength, flavorTags };
}

export function tastingForm(today: Day, saved?: TastingFields): z.ZodType<TastingFields, unknown> {
  return tastingLimits.extend({ tastedOn: notInFuture(today, saved?.tastedOn) });
}

/** The tasting form's starting values. Nothing that is not given is prefilled. */
export function tastingInput(
  from: Partial<TastingFields> & { tastedOn: Day; takeOne?: boolean },
): TastingInput {
  return {
    tastedOn: from.tastedOn,
    rating: from.rating ?? null,
    strength: from.strength ?? null,
    flavorTags: from.flavorTags ?? [],
    notes: from.notes ?? '',
    takeOne: from.takeOne ?? false,
  };
}
