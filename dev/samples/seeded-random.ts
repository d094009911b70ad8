import type { RandomSource } from '@vilacopa/engine/random';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export function createSeededRandom(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed);
  // The first outputs of neighbouring seeds are correlated.
  generator.unsafeJump?.();
  const randomInt = (maxExclusive: number) =>
    unsafeUniformIntDistribution(0, maxExclusive - 1, generator);
  return {
    randomInt,
    randomUUID: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => randomInt(16).toString(16)),
  };
}

export function pickItem<Item>(items: readonly Item[], random: RandomSource): Item {
  return items[random.randomInt(items.length)] as Item;
}
