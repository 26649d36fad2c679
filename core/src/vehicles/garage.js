import { compareDates } from '../dates/index.js';

export const VEHICLE_TYPES = ['car', 'bike', 'autoRickshaw'];

/** What a seller still has to see to. */
export const SALE_STEPS = ['rcTransfer', 'fastag', 'noClaimBonus'];

export const vehicleName = ({ make, model }) => `${make} ${model}`;

const oldestFirst = (a, b) => compareDates(a.createdAt, b.createdAt) || (a.id < b.id ? -1 : 1);

/** The default vehicle (the one chosen last, or else the oldest), then the others as they were added. None is sold. */
export function inGarageOrder(vehicles) {
  const added = vehicles.filter(({ soldOn }) => !soldOn).sort(oldestFirst);
  const [chosen] = [...added].sort((a, b) => compareDates(b.defaultAt ?? '', a.defaultAt ?? ''));
  return chosen ? [chosen, ...added.filter((vehicle) => vehicle !== chosen)] : [];
}

/** Those that were sold or returned, the latest first. */
export const pastVehicles = (vehicles) =>
  vehicles.filter(({ soldOn }) => soldOn).sort((a, b) => compareDates(b.soldOn, a.soldOn) || oldestFirst(a, b));
