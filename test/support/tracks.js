import { METRES_PER_DEGREE } from '@pahiya/core/trips';

export const ORIGIN = { lat: 18.52, lng: 73.85, ts: Date.parse('2027-01-05T04:00:00Z'), accuracyM: 5 };

/** A fix some metres and seconds on from another. */
export const moved = (from, { north = 0, east = 0, seconds = 0, ...fields }) => ({
  ...from,
  lat: from.lat + north / METRES_PER_DEGREE,
  lng: from.lng + east / METRES_PER_DEGREE / Math.cos((from.lat * Math.PI) / 180),
  ts: from.ts + Math.round(seconds * 1000),
  ...fields,
});

/** Fixes `every` few seconds along `km` of road, `from` included. `bendM` is the length of one bend. */
export function drive({ km, kmph = 36, every = 1, bendM = 2000, from = ORIGIN }) {
  const steps = Math.round((km * 3600) / kmph / every);
  const stride = (km * 1000) / steps;
  const points = [from];
  for (let step = 0; step < steps; step += 1) {
    const heading = 1.3 * Math.sin((Math.PI * step * stride) / bendM);
    points.push(
      moved(points[step], { north: stride * Math.cos(heading), east: stride * Math.sin(heading), seconds: every }),
    );
  }
  return points;
}

/** A fix each second after `from`, hopping 8 m back and forth. */
export const parked = (from, seconds) =>
  Array.from({ length: seconds }, (_, index) =>
    moved(from, { north: index % 2 ? 0 : 8, seconds: index + 1, accuracyM: 15 }),
  );

/** A location service whose fixes a test `send`s. */
export function handFedLocation() {
  const location = {
    isOn: false,
    listen: (listener) => (location.send = listener),
    start: async () => (location.isOn = true),
    stop: async () => (location.isOn = false),
  };
  return location;
}
