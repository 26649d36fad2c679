// For a worker thread, since the longest trip takes a second.
import { writeGpx } from '@pahiya/core/gpx';
import { unpackPoints } from '@pahiya/core/trips';

const utf8 = new TextEncoder();

/** A trip's points as `json` and its route as `gpx`, in bytes, where it has them. */
export function filesOfTrip({ trip, packed, places }) {
  const points = packed ? unpackPoints(packed) : [];
  const gpx = writeGpx(trip, points, places);
  return {
    json: points.length > 0 && utf8.encode(`[${points.map((point) => `\n${JSON.stringify(point)}`)}\n]\n`),
    gpx: gpx && utf8.encode(gpx),
  };
}
