/** Nondeterministic inputs, injected by the caller so that the engine stays pure. */
export interface RandomSource {
  /** Returns a uniformly distributed integer in `[0, maxExclusive)`. */
  randomInt(maxExclusive: number): number;
  randomUUID(): string;
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  const remaining = [...items];
  const shuffled: Item[] = [];
  while (remaining.length > 0) {
    shuffled.push(...remaining.splice(random.randomInt(remaining.length), 1));
  }
  return shuffled;
}
