// A long span is only sampled, so the work depends on the limit and not on the length of the trip.
const SAMPLES_PER_SPAN = 200;

/**
 * At most `limit` of some items, in order: Douglas-Peucker, splitting the worst span first.
 * `errorOf(from, to, index)` is how far an item lies from the line between two others. `pinned` indexes always stay.
 */
export function simplify(items, { limit, tolerance, errorOf, pinned = [] }) {
  if (items.length <= 2) return items;

  function spanOf(from, to) {
    const span = { from, to, error: 0, worst: from };
    const stride = Math.ceil((to - from) / SAMPLES_PER_SPAN);
    for (let index = from + stride; index < to; index += stride) {
      const error = errorOf(from, to, index);
      if (error <= span.error) continue;
      span.error = error;
      span.worst = index;
    }
    return span;
  }

  const ends = [...new Set([0, ...pinned, items.length - 1])].sort((a, b) => a - b);
  const spans = ends.slice(1).map((to, index) => spanOf(ends[index], to));
  while (spans.length + 1 < limit) {
    const span = spans.reduce((a, b) => (b.error > a.error ? b : a));
    if (span.error <= tolerance) break;
    spans.splice(spans.indexOf(span), 1, spanOf(span.from, span.worst), spanOf(span.worst, span.to));
  }
  return [items[0], ...spans.map(({ to }) => items[to])];
}
