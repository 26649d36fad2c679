import polyline from '@mapbox/polyline';
import { flatMapAround, metresBetween } from './geometry.js';
import { trailOf } from './meter.js';
import { simplify } from './simplify.js';
import { linked, unlinked } from './tally.js';

const ROUTE_VERTICES = 100;
export const MAX_DRAWN_VERTICES = 500;

function splitBy(points, key) {
  const lines = [];
  points.forEach((point, index) => {
    if (index && point[key] === points[index - 1][key]) lines.at(-1).push(point);
    else lines.push([point]);
  });
  return lines;
}

/** Keeps the shape of a line, and both sides of its widest breaks: the places where `key` changes. */
function outlineOf(points, limit, key) {
  if (!points.length) return points;
  const flat = points.map(flatMapAround(points[0]));
  const widthAt = (index) => metresBetween(points[index - 1], points[index]);
  const pinned = [...points.keys()]
    .filter((index) => index && points[index][key] !== points[index - 1][key])
    .sort((a, b) => widthAt(b) - widthAt(a))
    .slice(0, limit / 4)
    .flatMap((index) => [index - 1, index]);

  function errorOf(from, to, index) {
    const lineX = flat[to][0] - flat[from][0];
    const lineY = flat[to][1] - flat[from][1];
    const x = flat[index][0] - flat[from][0];
    const y = flat[index][1] - flat[from][1];
    const along = Math.max(0, Math.min(1, (x * lineX + y * lineY) / (lineX ** 2 + lineY ** 2) || 0));
    return Math.sqrt((x - along * lineX) ** 2 + (y - along * lineY) ** 2);
  }
  return simplify(points, { limit, tolerance: 3, errorOf, pinned });
}

/** A simplified line for `trip.route`: one encoded polyline for each segment, with spaces between them. */
export const encodeRoute = (points) =>
  splitBy(outlineOf(points, ROUTE_VERTICES, 'segment'), 'segment')
    .map((line) => polyline.encode(line.map(({ lat, lng }) => [lat, lng])))
    .join(' ');

/** Lists of `{ lat, lng }`; none for a trip with no route. */
export const decodeRoute = (route) =>
  route ? route.split(/ +/).map((line) => polyline.decode(line).map(([lat, lng]) => ({ lat, lng }))) : [];

/** The same meter with a trail short enough to draw. Its figures are untouched. */
export function withShortTrail(meter) {
  const { tally } = meter;
  if (!(tally.trail?.length >= MAX_DRAWN_VERTICES)) return meter;
  const trail = outlineOf(unlinked(tally.trail), MAX_DRAWN_VERTICES * 0.7, 'stretch').reduce(linked, null);
  return { ...meter, tally: { ...tally, trail } };
}

/** The lines to draw for a meter, broken at each pause and gap. */
export const linesOf = (meter) => splitBy(trailOf(withShortTrail(meter)), 'stretch');

/** The straight lines across the gaps between `linesOf` a meter. A pause has none, since it does not count. */
export const bridgesOf = (lines) =>
  lines
    .slice(1)
    .map((line, index) => [lines[index].at(-1), line[0]])
    .filter(([from, to]) => from.stretch !== to.stretch && from.segment === to.segment);
