const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_KM * 1000 * RADIANS;

export function haversineKm(a, b) {
  const northward = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const eastward = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const chord = northward ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * eastward ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export const metresBetween = (a, b) => haversineKm(a, b) * 1000;

/** Gives a function from a position to `[east, north]` of `origin`, in metres on a flat map. */
export function flatMapAround(origin) {
  const shrink = Math.cos(origin.lat * RADIANS);
  return ({ lat, lng }) => [(lng - origin.lng) * shrink * METRES_PER_DEGREE, (lat - origin.lat) * METRES_PER_DEGREE];
}

/** The corners and the middle of the box that holds some positions. */
export function boundsOf(positions) {
  const corner = (pick) => positions.reduce((a, b) => ({ lat: pick(a.lat, b.lat), lng: pick(a.lng, b.lng) }));
  const [southWest, northEast] = [corner(Math.min), corner(Math.max)];
  const centre = { lat: (southWest.lat + northEast.lat) / 2, lng: (southWest.lng + northEast.lng) / 2 };
  return { southWest, northEast, centre };
}

export const isPosition = ({ lat, lng }) =>
  Number.isFinite(lat) && Number.isFinite(lng) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
