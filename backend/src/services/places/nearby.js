import { roundTo } from '@pahiya/core/money';
import { haversineKm } from '@pahiya/core/trips';

export const NEARBY_KM = 2;

export async function placesNear({ db }, { lat, lng, limit }) {
  const nearest = await db.$queryRaw`
    SELECT * FROM "Place" ORDER BY mercator("lat", "lng") <-> mercator(${lat}::float8, ${lng}::float8) LIMIT ${limit}`;
  const items = nearest
    .map((place) => ({ ...place, distanceKm: roundTo(haversineKm({ lat, lng }, place), 3) }))
    .filter(({ distanceKm }) => distanceKm <= NEARBY_KM)
    .sort((a, b) => a.distanceKm - b.distanceKm);
  return { items, nextCursor: null };
}
