import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {mersenne} from 'pure-rand/generator/mersenne';

export interface Random {
  drawBetween(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawWeighted<Value>(
    choices: readonly (readonly [value: Value, weight: number])[],
  ): Value;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const drawBetween = (min: number, max: number): number =>
    min + uniformFloat64(generator) * (max - min);
  return {
    drawBetween,
    drawBoolean: probability => drawBetween(0, 1) < probability,
    drawWeighted(choices) {
      let remainingWeight = drawBetween(
        0,
        choices.reduce((sum, [, weight]) => sum + weight, 0),
      );
      for (const [value, weight] of choices) {
        remainingWeight -= weight;
        if (remainingWeight < 0) {
          return value;
        }
      }
      throw new RangeError('choices must have a positive total weight');
    },
  };
}
