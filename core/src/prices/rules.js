// The checks on a listed fuel price, whether staff type it or a file brings it. Each gives `{ value }` or `{ error }`.
import { searchKey } from '../input/index.js';
import { formatInr, roundTo } from '../money/index.js';

/** The fuels that have a price, with the rupees outside which a price is taken for a mistake. */
export const PRICED_FUELS = {
  petrol: { name: 'Petrol', unit: 'litre', least: 60, most: 200 },
  diesel: { name: 'Diesel', unit: 'litre', least: 50, most: 200 },
  cng: { name: 'CNG', unit: 'kg', least: 35, most: 200 },
  lpg: { name: 'LPG', unit: 'litre', least: 25, most: 200 },
  electric: { name: 'Electricity', unit: 'kWh', least: 2, most: 40 },
};

export const isLikelyPrice = (fuelType, rupees) =>
  rupees >= PRICED_FUELS[fuelType]?.least && rupees <= PRICED_FUELS[fuelType].most;

export function checkPrice(fuelType, rupees) {
  const { name, unit, least, most } = PRICED_FUELS[fuelType];
  if (isLikelyPrice(fuelType, rupees)) return { value: roundTo(rupees, 2) };
  return { error: `${name} at ${formatInr(rupees)} looks like a mistake. It must be ₹${least} to ₹${most} a ${unit}.` };
}

/** What makes two prices the same one, however a town that we do not list is spelt. */
export const priceKey = ({ state, city, fuelType = '' }) => `${state}/${searchKey(city)}/${fuelType}`;
