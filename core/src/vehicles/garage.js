import { compareDates } from '../dates/index.js';

export const VEHICLE_TYPES = ['car', 'bike', 'autoRickshaw'];

export const vehicleName = ({ make, model }) => `${make} ${model}`;

const oldestFirst = (a, b) => compareDates(a.createdAt, b.createdAt) || (a.id < b.id ? -1 : 1);

/** The default vehicle (the one chosen last, or else the oldest), then the others as they were added. */
export function inGarageOrder(vehicles) {
  const added = [...vehicles].sort(oldestFirst);
  const [chosen] = [...added].sort((a, b) => compareDates(b.defaultAt ?? '', a.defaultAt ?? ''));
  return chosen ? [chosen, ...added.filter((vehicle) => vehicle !== chosen)] : [];
}
