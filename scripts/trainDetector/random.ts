export type Random = ReturnType<typeof createRandom>;

/** Returns a seeded generator (mulberry32), so that a seed always gives the same training set. */
export function createRandom(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1);

  function drawUniform(min = 0, max = 1): number {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return min + (((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  return {
    drawUniform,
    drawLogUniform: (min: number, max: number) => min * (max / min) ** drawUniform(),
    /** Both bounds are inclusive. */
    drawInteger: (min: number, max: number) => Math.floor(drawUniform(min, max + 1)),
    drawBoolean: (probability: number) => drawUniform() < probability,
    drawItem: <Item>(items: readonly Item[]) => items[Math.floor(drawUniform(0, items.length))]!,
  };
}
