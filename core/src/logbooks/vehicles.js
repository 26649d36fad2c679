// Which of the owner's vehicles a file means.
import { searchKey } from '../input/index.js';
import { plateIn } from './words.js';

// DL01CA1234 and DL1CA1234 are one plate.
const plateKey = (plate) => plate?.replace(/^([A-Z]{2})0(\d\D)/, '$1$2');
const withPlate = (plate, vehicles) => plate && vehicles.find((vehicle) => plateKey(vehicle.plate) === plateKey(plate));

/** The vehicle that a file's name for one stands for, by its plate or its model, if just one fits best. */
export function vehicleNamed(name, vehicles) {
  const words = name.split(/\s+/).map(searchKey);
  const scoreOf = ({ make, model }) =>
    (searchKey(model) && searchKey(name).includes(searchKey(model)) ? 2 * model.length : 0) +
    `${make} ${model}`.split(/\s+/).filter((word) => word.length > 2 && words.includes(searchKey(word))).length;
  const [best, next] = [...vehicles].sort((a, b) => scoreOf(b) - scoreOf(a));
  return withPlate(plateIn(name), vehicles) ?? (best && scoreOf(best) > (next ? scoreOf(next) : 0) ? best : undefined);
}

/**
 * Gives `vehicleIdOf(row)`: the vehicle with the row's plate, or else the chosen one, or nothing for a stranger's plate.
 * A chosen vehicle with no plate takes the rows of a file's one unknown plate.
 */
export function createVehicleFinder(rows, vehicles, chosenId) {
  const plates = new Set(rows.flatMap(({ plate }) => plate ?? []));
  const ids = new Map([...plates].map((plate) => [plate, withPlate(plate, vehicles)?.id]));
  const unknown = [...plates].filter((plate) => !ids.get(plate));
  if (unknown.length === 1 && !vehicles.find(({ id }) => id === chosenId)?.plate) ids.set(unknown[0], chosenId);
  return ({ plate }) => (plate ? ids.get(plate) : chosenId);
}
