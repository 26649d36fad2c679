// A price and its place, as staff type them or a file brings them. Each reader gives `{ value }` or `{ error }`.
import { text } from '../fields/index.js';
import { fuelUnitOf } from '../fuel/index.js';
import { plainText, searchKey } from '../input/index.js';
import { checkPrice, PRICED_FUELS } from '../prices/index.js';
import { findCity, findState, searchCities } from '../regions/index.js';
import { isBlankCell, readCellNumber } from '../sheets/index.js';

export const quoted = (cell) => `"${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}"`;

/** A blank cell's value is null. No price reaches a thousand, so a comma can only start its paise. */
export function readPrice(fuelType, cell) {
  const { name, unit: soldBy } = PRICED_FUELS[fuelType];
  const { value, unit, problem } = readCellNumber(cell, cell.includes(',') ? 'comma' : 'point');
  if (problem) return { error: `${name}: ${quoted(cell)} is not a price.` };
  if (unit && unit !== fuelUnitOf(fuelType)) return { error: `${name} is priced by the ${soldBy}.` };
  return value === null ? { value } : checkPrice(fuelType, value);
}

function stateOfCity(city) {
  const states = new Set(searchCities(city, 20).flatMap(({ state }) => findCity(city, state)?.state ?? []));
  if (states.size === 1) return { value: [...states][0] };
  if (states.size) return { error: `${quoted(city)} is in ${[...states].join(' and in ')}. Give its state.` };
  return { error: `${quoted(city)} is not a city that we know. Give its state.` };
}

/** `{ state, city, isListed }` under today's names. With no city, the price is the whole state's. */
export function readPlace(typed) {
  const { data: city } = text(80).safeParse(plainText(typed.city).replace(/\s+/g, ' '));
  if (city === undefined) return { error: "The city's name is over 80 characters long." };
  const isStatewide = isBlankCell(city) || /^(all(cities)?|state(wide|average)?|wholestate)$/.test(searchKey(city));
  if (!isStatewide && !searchKey(city)) return { error: `Write the city ${quoted(city)} in English.` };
  if (!typed.state && isStatewide) return { error: 'Give a state or a city.' };
  if (!typed.state && findState(city)) return readPlace({ state: city, city: '' });

  const { value: state, error } = typed.state
    ? { value: findState(typed.state.slice(0, 80))?.name }
    : stateOfCity(city);
  if (!state) return { error: error ?? `${quoted(typed.state)} is not a state or union territory.` };
  if (isStatewide) return { value: { state, city: '', isListed: true } };
  const listed = findCity(city, state);
  return { value: { state, city: listed?.name ?? city, isListed: Boolean(listed) } };
}
