// A zone is a circle `{ lat, lng, radiusM }` over a place where its owner's shared trips start or end.
import { flatMapAround, METRES_PER_DEGREE, metresBetween } from '../trips/index.js';

const [MIN_RADIUS_M, MAX_RADIUS_M] = [750, 1000];
/** A new zone hides at least this much on every side of its place. */
const NEW_CLEARANCE_M = 505;
/** A zone serves any place this far inside it. A fresh circle for each trip could be averaged to find the door. */
const REUSE_CLEARANCE_M = 300;

const depthIn = (zone, point) => zone.radiusM - metresBetween(zone, point);

function crosses(zone, from, to) {
  const [[x, y], [toX, toY]] = [from, to].map(flatMapAround(zone));
  const [dx, dy] = [toX - x, toY - y];
  const nearest = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
  return Math.hypot(x + nearest * dx, y + nearest * dy) <= zone.radiusM;
}

/** A zone of random size over a place, its centre shifted at random. `random` gives numbers from 0 up to 1. */
export function zoneOver(place, random) {
  const radiusM = MIN_RADIUS_M + random() * (MAX_RADIUS_M - MIN_RADIUS_M);
  const shiftM = Math.sqrt(random()) * (radiusM - NEW_CLEARANCE_M);
  const bearing = random() * 2 * Math.PI;
  return {
    lat: place.lat + (shiftM * Math.cos(bearing)) / METRES_PER_DEGREE,
    lng: place.lng + (shiftM * Math.sin(bearing)) / METRES_PER_DEGREE / Math.cos((place.lat * Math.PI) / 180),
    radiusM,
  };
}

export const isWellCovered = (zones, place) => zones.some((zone) => depthIn(zone, place) >= REUSE_CLEARANCE_M);

export const isInZone = (zones, place) => zones.some((zone) => depthIn(zone, place) >= 0);

const stepCrosses = (zones, from, to) => zones.some((zone) => crosses(zone, from, to));

export const touchesZone = (zones, line) => line.some((point, at) => stepCrosses(zones, line[at - 1] ?? point, point));

/** A track without any pass through a zone. Each stretch that is left is a segment of its own, so nothing joins them. */
export function cutTrack(zones, points) {
  const stretches = [];
  points.forEach((point, at) => {
    const previous = points[at - 1];
    const goesOn = previous && previous.segment === point.segment && !stepCrosses(zones, previous, point);
    if (goesOn) stretches.at(-1).push(point);
    else stretches.push([point]);
  });
  return stretches
    .filter((stretch) => stretch.length > 1)
    .flatMap((stretch, segment) => stretch.map((point) => ({ ...point, segment })));
}
