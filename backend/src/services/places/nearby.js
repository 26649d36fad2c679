import { searchKey } from '@pahiya/core/input';
import { roundTo } from '@pahiya/core/money';
import { haversineKm } from '@pahiya/core/trips';
import { runSql } from '../../database.js';
import { columnsOf, sql } from '../sql.js';

export const NEARBY_KM = 2;
const SAME_PLACE_KM = 0.15;

// Mappers often add one place twice, such as a point inside its own building.
const isSamePlace = (a, b) => haversineKm(a, b) < SAME_PLACE_KM && searchKey(a.name) === searchKey(b.name);

export async function placesNear({ db }, { lat, lng, limit }) {
  const nearest = await runSql(
    db,
    sql`
    SELECT ${columnsOf('Place')} FROM "Place"
    ORDER BY mercator("lat", "lng") <-> mercator(${lat}::float8, ${lng}::float8) LIMIT ${2 * limit}`,
  );
  const items = nearest
    .map((place) => ({ ...place, distanceKm: roundTo(haversineKm({ lat, lng }, place), 3) }))
    .filter(({ distanceKm }) => distanceKm <= NEARBY_KM)
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .filter((place, index, all) => !all.slice(0, index).some((nearer) => isSamePlace(nearer, place)))
    .slice(0, limit);
  return { items, nextCursor: null };
}
