// Packed points are three encoded polylines with spaces between them, so each value is stored as a small difference:
// (lat, lng) in millionths of a degree; (ms since the point before, accuracy in metres or 0); (segment, its points).
import polyline from '@mapbox/polyline';
import { isPosition } from './geometry.js';

export const MAX_TRIP_POINTS = 200_000;
const MAX_UPLOAD_BYTES = 2_000_000;
const LATEST_TS = Date.UTC(2200, 0);
const VAGUEST_M = 9999;
const DECIMALS = 6;

const isWithin = (value, most) => value >= 0 && value <= most;

export const isPackable = (point) => isPosition(point) && Number.isFinite(point.ts) && isWithin(point.ts, LATEST_TS);

export function packPoints(points) {
  const runs = [];
  for (const { segment = 0 } of points) {
    if (runs.at(-1)?.[0] === segment) runs.at(-1)[1] += 1;
    else runs.push([segment, 1]);
  }
  const positions = points.map(({ lat, lng }) => [lat, lng]);
  const timings = points.map(({ ts, accuracyM }, index) => [
    Math.round(ts) - Math.round(points[index - 1]?.ts ?? 0),
    accuracyM > 0 ? Math.min(VAGUEST_M, Math.ceil(accuracyM)) : 0,
  ]);
  return [polyline.encode(positions, DECIMALS), polyline.encode(timings, 0), polyline.encode(runs, 0)].join(' ');
}

/** The points in a packed string, or null if it is not one. */
export function unpackPoints(packed) {
  if (!/^[?-~]* [?-~]* [?-~]*$/.test(packed)) return null;
  const [positions, timings, runs] = packed
    .split(' ')
    .map((part, index) => polyline.decode(part, index ? 0 : DECIMALS));
  const isWhole =
    timings.length === positions.length &&
    runs.every(([segment, count]) => isWithin(segment, MAX_TRIP_POINTS) && count > 0) &&
    runs.reduce((total, [, count]) => total + count, 0) === positions.length;
  if (!isWhole) return null;

  const segments = runs.flatMap(([segment, count]) => Array(count).fill(segment));
  let ts = 0;
  const points = positions.map(([lat, lng], index) => {
    const [interval, accuracyM] = timings[index];
    ts += interval;
    return { lat, lng, ts, accuracyM: accuracyM || undefined, segment: segments[index] };
  });
  return points.every((point) => isPackable(point) && isWithin(point.accuracyM ?? 0, VAGUEST_M)) ? points : null;
}

/** About `share` of the points, evenly spread, and both ends of every segment. */
function thinned(points, share) {
  const isEnd = ({ segment }, index) => segment !== points[index - 1].segment || segment !== points[index + 1].segment;
  const isDue = (index) => Math.floor(index * share) > Math.floor((index - 1) * share);
  return points.filter((point, index) => isDue(index) || index === points.length - 1 || isEnd(point, index));
}

/** A trip's points, packed and if need be thinned to fit one request. */
export function packForUpload(points) {
  const packed = packPoints(points);
  const share = Math.min(MAX_TRIP_POINTS / points.length, MAX_UPLOAD_BYTES / JSON.stringify(packed).length);
  return share >= 1 ? packed : packForUpload(thinned(points, share * 0.99));
}
