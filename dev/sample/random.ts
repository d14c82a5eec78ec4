import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Dice {
  /** A whole number, both ends included. */
  between(min: number, max: number): number;
  chance(percent: number): boolean;
  pick<T>(values: readonly T[]): T;
}

/** The same seed gives the same throws. */
export function createDice(seed: number): Dice {
  const generator = xoroshiro128plus(seed);
  const between = (min: number, max: number): number => uniformInt(generator, min, max);
  return {
    between,
    chance: percent => between(1, 100) <= percent,
    pick: values => values[between(0, values.length - 1)],
  };
}
