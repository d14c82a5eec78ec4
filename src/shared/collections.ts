export const idOf = (record: { id: string }): string => record.id;

export function addToGroup<K, T>(groups: Map<K, T[]>, key: K, value: T): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

export function groupBy<T, K>(values: Iterable<T>, keyOf: (value: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const value of values) addToGroup(groups, keyOf(value), value);
  return groups;
}

/** The values under these keys, leaving out the keys that have none. */
export function valuesAt<T>(map: ById<T>, keys: readonly string[]): T[] {
  return keys.map(key => map.get(key)).filter(value => value !== undefined);
}

export function chunks<T>(values: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}

/** The fields given in `after` whose plain values or lists differ from `before`. */
export function changedFields<T extends object>(before: T, after: Partial<T>): Partial<T> {
  const changed: Partial<T> = {};
  for (const key of Object.keys(after) as (keyof T)[]) {
    const [was, now] = [before[key], after[key]];
    if (now === undefined || now === was) continue;
    if (JSON.stringify(was) !== JSON.stringify(now)) changed[key] = now;
  }
  return changed;
}

export function differs<T extends object>(before: T, after: Partial<T>): boolean {
  return before !== after && Object.keys(changedFields(before, after)).length > 0;
}

type Derive<K, V> = (key: K) => V;
type Plain = string | number | null | undefined;

function remembering<K, V>(
  known: { get(key: K): V | undefined; set(key: K, value: V): void },
  derive: Derive<K, V>,
): Derive<K, V> {
  return key => {
    let value = known.get(key);
    if (value === undefined) {
      value = derive(key);
      known.set(key, value);
    }
    return value;
  };
}

/** Derives a value once for each object. Records are replaced, never changed, so it stays true. */
export function oncePer<K extends object, V>(derive: Derive<K, V>): Derive<K, V> {
  return remembering(new WeakMap<K, V>(), derive);
}

/** Keeps every answer until the app closes, so it suits only values that many records share. */
export function oncePerValue<K extends Plain, V>(derive: Derive<K, V>): Derive<K, V> {
  return remembering(new Map<K, V>(), derive);
}

export function keysOf<T extends object>(record: T): (keyof T & string)[] {
  return Object.keys(record) as (keyof T & string)[];
}

/** An object with a value for each of the keys. */
export function fromKeys<K extends string, V>(
  keys: readonly K[],
  valueOf: (key: K) => V,
): Record<K, V> {
  return Object.fromEntries(keys.map(key => [key, valueOf(key)])) as Record<K, V>;
}

export function pick<T, K extends keyof T & string>(record: T, keys: readonly K[]): Pick<T, K> {
  return fromKeys(keys, key => record[key]) as Pick<T, K>;
}

export function compare<T extends string | number>(a: T, b: T): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

export type ById<T> = ReadonlyMap<string, T>;
