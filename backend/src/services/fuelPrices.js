import { localPrices } from '@pahiya/core/fuel';
import { searchKey } from '@pahiya/core/input';
import { findCity, findState } from '@pahiya/core/regions';

export async function pricesNear({ db }, place) {
  const typedCity = place.city ?? '';
  const state = place.state ? findState(place.state)?.name : findCity(typedCity)?.state;
  const rows = state ? await db.fuelPrice.findMany({ where: { state } }) : [];
  const wanted = searchKey(findCity(typedCity, state)?.name ?? typedCity);
  const city = rows.find((row) => row.city && searchKey(row.city) === wanted)?.city;
  return { items: localPrices(rows, city).map((row) => ({ ...row, city: row.city || null })), nextCursor: null };
}
