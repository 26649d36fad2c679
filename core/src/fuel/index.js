export const FUEL_TYPES = ['petrol', 'diesel', 'cng', 'lpg', 'electric', 'hybrid'];

/** What a fuel is sold by: 'litre', 'kg' or 'kwh'. */
export const fuelUnitOf = (fuelType) => ({ cng: 'kg', electric: 'kwh' })[fuelType] ?? 'litre';

/** The fuels that a vehicle buys, its main one first. Most gas vehicles burn petrol too. */
export const fuelsBoughtBy = (fuelType) =>
  ({ hybrid: ['petrol'], cng: ['cng', 'petrol'], lpg: ['lpg', 'petrol'] })[fuelType] ?? [fuelType];

/** One price for each fuel from a state's rows: the city's own, or else the state's (which has no city). */
export function localPrices(rows, city) {
  const cityLast = [...rows.filter((row) => !row.city), ...rows.filter((row) => row.city && row.city === city)];
  return [...new Map(cityLast.map((row) => [row.fuelType, row])).values()];
}
