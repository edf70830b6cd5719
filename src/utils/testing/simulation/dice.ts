import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export class Dice {
  private readonly generator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  chance = (probability: number) => uniformFloat64(this.generator) < probability;

  /** A whole number, with both ends included. */
  between = (least: number, most: number) =>
    least + Math.floor(uniformFloat64(this.generator) * (most - least + 1));

  oneOf = <Item>(items: readonly Item[]) => items[this.between(0, items.length - 1)] as Item;
}
