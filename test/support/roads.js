import { haversineKm } from '@pahiya/core/trips';

export const PUNE = { lat: 18.52, lng: 73.855 };
export const LONAVALA = { lat: 18.753, lng: 73.406 };
export const ALIBAG = { lat: 18.648, lng: 72.876 };
export const MAHAD = { lat: 18.083, lng: 73.417 };
export const SATARA = { lat: 17.686, lng: 73.993 };

/** A fix every ten seconds along a straight road, at 36 km/h. */
export function roadBetween(from, to, startedAt) {
  const steps = Math.round(haversineKm(from, to) * 10);
  const at = (axis, step) => from[axis] + ((to[axis] - from[axis]) * step) / steps;
  const start = new Date(startedAt).getTime();
  return Array.from({ length: steps + 1 }, (_, step) => ({
    lat: at('lat', step),
    lng: at('lng', step),
    ts: start + step * 10_000,
  }));
}
