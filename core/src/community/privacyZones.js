// A zone is a circle `{ lat, lng, radiusM }` over a place where its owner's shared trips rested.
import { boundsOf, flatMapAround, METRES_PER_DEGREE, metresBetween } from '../trips/index.js';

const MIN_RADIUS_M = 750;
const MAX_RADIUS_M = 1000;
/** A new zone hides at least this much on every side of its place. */
const NEW_CLEARANCE_M = 505;
/** A zone serves any place this far inside it. A fresh circle for each trip could be averaged to find the door. */
const REUSE_CLEARANCE_M = 300;
const STEPS_IN_BATCH = 200;

const depthIn = (zone, point) => zone.radiusM - metresBetween(zone, point);

function crosses(zone, from, to) {
  const [[x, y], [toX, toY]] = [from, to].map(flatMapAround(zone));
  const dx = toX - x;
  const dy = toY - y;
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

/** The zones that reach into the box around some points. */
function zonesNear(zones, points) {
  const { southWest, northEast } = boundsOf(points);
  return zones.filter(({ lat, lng, radiusM }) => {
    const reach = radiusM / METRES_PER_DEGREE;
    if (Math.max(southWest.lat - lat, lat - northEast.lat) > reach) return false;
    return Math.max(southWest.lng - lng, lng - northEast.lng) * Math.cos((lat * Math.PI) / 180) <= reach;
  });
}

/** For each point, whether the step to it touches a zone. Far zones are set aside for a batch of steps at a time. */
function crossings(zones, points) {
  let near;
  return points.map((point, at) => {
    if (at % STEPS_IN_BATCH === 0) near = zonesNear(zones, points.slice(Math.max(0, at - 1), at + STEPS_IN_BATCH));
    return near.some((zone) => crosses(zone, points[at - 1] ?? point, point));
  });
}

export const touchesZone = (zones, line) => crossings(zones, line).includes(true);

/** A track without any pass through a zone. Each stretch that is left is a segment of its own, so nothing joins them. */
export function cutTrack(zones, points) {
  const isCrossing = crossings(zones, points);
  const stretches = [];
  points.forEach((point, at) => {
    const previous = points[at - 1];
    const goesOn = previous && previous.segment === point.segment && !isCrossing[at];
    if (goesOn) stretches.at(-1).push(point);
    else stretches.push([point]);
  });
  return stretches
    .filter((stretch) => stretch.length > 1)
    .flatMap((stretch, segment) => stretch.map((point) => ({ ...point, segment })));
}
