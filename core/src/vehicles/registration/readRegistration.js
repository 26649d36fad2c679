import { identify } from './identify.js';
import { dayIn, fuelIn, given, typeIn, yearIn } from './values.js';

export const LOOKED_UP_FIELDS = ['type', 'make', 'model', 'variant', 'fuelType', 'year'];

/**
 * Tidies a register's record: `{ maker, model, fuel, vehicleClass, manufactured, registered, papers? }`, where
 * `papers` holds expiry dates by reminder type. Gives null for a vehicle that is not a car, a bike or an auto.
 */
export function readRegistration(raw) {
  const classType = typeIn(given(raw.vehicleClass));
  const { type, ...names } = identify(given(raw.maker), given(raw.model), classType);
  if (type === 'other' || !(names.make || names.model)) return null;
  const expiries = Object.entries(raw.papers ?? {}).map(([paper, date]) => [paper, dayIn(given(date))]);
  return {
    type,
    ...names,
    fuelType: fuelIn(given(raw.fuel)),
    year: yearIn(given(raw.manufactured)) ?? yearIn(given(raw.registered)),
    papers: Object.fromEntries(expiries.filter(([, day]) => day)),
  };
}
