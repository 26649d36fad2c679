import fc from 'fast-check';

/** Seeded choices, drawn from fast-check's generator. */
export function createDice(seed = fc.readConfigureGlobal().seed) {
  let drawn = [];
  let batch = 0;
  function below(limit) {
    if (!drawn.length) drawn = fc.sample(fc.noBias(fc.nat()), { seed: seed + (batch += 7919), numRuns: 5000 });
    return drawn.pop() % limit;
  }
  return {
    below,
    chance: (probability) => below(100_000) < probability * 100_000,
    pick: (items) => items[below(items.length || 1)],
  };
}
