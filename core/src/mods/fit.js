// A fits entry has one key and a vehicle has a few. They fit when they share one, so a database can index the rule.
import { findMake, findModel, makeKey, modelKey } from '../catalogue/index.js';

const ANY = '*';

export const TYPE_NAMES = { car: 'Car', bike: 'Bike', autoRickshaw: 'Auto' };

export const fitKey = ({ vehicleType, make, model }) =>
  [vehicleType, make ? makeKey(make) : ANY, model ? modelKey(make, model) : ANY].join('/');

/** The key of every fits entry that matches a vehicle. */
export function vehicleFitKeys({ type: vehicleType, make, model }) {
  // An entry with a model and no make could be in any of that model's spellings.
  const spellings = model ? (findModel(make, model)?.names ?? [model]) : [];
  const entries = [{}, { make }, { make, model }, ...spellings.map((spelling) => ({ model: spelling }))];
  return [...new Set(entries.map((entry) => fitKey({ vehicleType, ...entry })))];
}

/** A mod fits if an entry matches the vehicle's type and, where the entry gives a make or model, those as well. */
export function fitsVehicle({ fits }, vehicle) {
  const keys = vehicleFitKeys(vehicle);
  return fits.some((fit) => keys.includes(fitKey(fit)));
}

/** Entries in the listed spelling of each make and model, with no repeats. */
export function tidyFits(fits) {
  const tidied = fits.map(({ vehicleType, make, model }) => ({
    vehicleType,
    ...(make && { make: findMake(make) ?? make }),
    ...(model && { model: findModel(make, model)?.model ?? model }),
  }));
  return [...new Map(tidied.map((fit) => [fitKey(fit), fit])).values()];
}

/** An entry as the import format writes it, such as "Car / Maruti Suzuki / Swift". */
export const fitText = ({ vehicleType, make, model }) =>
  [TYPE_NAMES[vehicleType], make ?? (model && 'Any'), model].filter(Boolean).join(' / ');
