/** Where the vehicle was, and when, after `share` (0 to 1) of a trail's distance. */
export function pointAlong(trail, share) {
  const metres = trail.at(-1).metres * share;
  let low = 0;
  let high = trail.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (trail[middle].metres < metres) low = middle;
    else high = middle;
  }
  const from = trail[low];
  const to = trail[high];
  const part = (metres - from.metres) / (to.metres - from.metres) || 0;
  const between = (field) => from[field] + (to[field] - from[field]) * part;
  return { lat: between('lat'), lng: between('lng'), ts: between('ts') };
}
