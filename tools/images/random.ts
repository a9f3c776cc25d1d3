/** Returns the next number of a fixed sequence, uniformly distributed in [min, max). */
export type Random = (min?: number, max?: number) => number;

/** Creates a Mulberry32 generator. Equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed;
  return (min = 0, max = 1) => {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return min + (((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  };
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random(0, items.length))];
}
