import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { uniformInt } from 'pure-rand/distribution/uniformInt';

/** Chance that repeats: the same seed gives the same draws. */
export interface Dice {
  /** Both ends included. */
  between(least: number, most: number): number;
  oneIn(odds: number): boolean;
  pick<T>(choices: readonly T[]): T;
}

export function seededDice(seed: number): Dice {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const between: Dice['between'] = (least, most) => uniformInt(generator, least, most);
  return {
    between,
    oneIn: (odds) => between(1, odds) === 1,
    pick: <T>(choices: readonly T[]) => choices[between(0, choices.length - 1)] as T,
  };
}
