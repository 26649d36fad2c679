const TARGET_MS = 8000;
const MOST_GROWTH = 4;

/** How much to put in one request, so that each takes a few seconds on this link and little is lost when one is cut. */
export function createPace({ least, first, most }) {
  let size = first;
  const setSize = (wanted) => (size = Math.round(Math.min(most, Math.max(least, wanted))));

  return {
    size: () => size,
    noteFailure: () => setSize(size / MOST_GROWTH),

    noteSuccess(amount, elapsedMs) {
      const fitting = (amount * TARGET_MS) / Math.max(1, elapsedMs);
      // A small request that was quick says nothing against a larger one.
      setSize(elapsedMs > TARGET_MS ? fitting : Math.max(size, Math.min(fitting, amount * MOST_GROWTH)));
    },
  };
}
