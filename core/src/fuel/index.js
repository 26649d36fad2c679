export const FUEL_TYPES = ['petrol', 'diesel', 'cng', 'lpg', 'electric', 'hybrid'];

/** What a fuel is sold by: 'litre', 'kg' or 'kwh'. */
export const fuelUnitOf = (fuelType) => ({ cng: 'kg', electric: 'kwh' })[fuelType] ?? 'litre';

/** The fuels that a vehicle buys, its main one first. Most gas vehicles burn petrol too. */
export const fuelsBoughtBy = (fuelType) =>
  ({ hybrid: ['petrol'], cng: ['cng', 'petrol'], lpg: ['lpg', 'petrol'] })[fuelType] ?? [fuelType];

/**
 * One price for each fuel from a state's rows: the city's own, or else the state's (which has no city). A city's price
 * that is older than its state's carries that one as `statePrice`.
 */
export function localPrices(rows, city) {
  const byFuel = new Map(rows.filter((row) => !row.city).map((row) => [row.fuelType, row]));
  for (const row of rows.filter((one) => one.city && one.city === city)) {
    const { pricePerUnit, fetchedAt } = byFuel.get(row.fuelType) ?? {};
    byFuel.set(row.fuelType, fetchedAt > row.fetchedAt ? { ...row, statePrice: { pricePerUnit, fetchedAt } } : row);
  }
  return [...byFuel.values()];
}
