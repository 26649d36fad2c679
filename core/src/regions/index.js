import { nameSearch, searchKey } from '../input/index.js';
import cityRows from './cities.js';
import stateRows from './states.js';

const rowsOf = (table) =>
  table
    .trim()
    .split('\n')
    .map((line) => line.split('|'));

export const STATES = rowsOf(stateRows).map(([name, codes, hindiName, ...otherNames]) => ({
  name,
  hindiName,
  otherNames,
  plateCodes: codes.split(' '),
}));

const statesByCode = new Map(STATES.flatMap((state) => state.plateCodes.map((code) => [code, state])));
const namesOf = ({ name, hindiName, otherNames }) => [name, hindiName, ...otherNames].filter(Boolean);
const isNamed = (place, text) =>
  namesOf(place).some((name) => searchKey(name) === searchKey(text.replace(/&/g, 'and')));

export const stateOfPlateCode = (code) => statesByCode.get(code);

export const searchStates = nameSearch(STATES, namesOf);

/** The state with this name, former name, Hindi name or plate code. */
export const findState = (text) =>
  stateOfPlateCode(text.trim().toUpperCase()) ?? STATES.find((state) => isNamed(state, text));

let citySearch;

/** Cities by name, former name or Hindi name, the largest first. The table is read on first use. */
export function searchCities(query, limit) {
  citySearch ??= nameSearch(
    rowsOf(cityRows).map(([name, code, ...otherNames]) => ({ name, otherNames, state: stateOfPlateCode(code).name })),
    namesOf,
  );
  return citySearch(query, limit);
}

/** The listed city with exactly this name or former name, within a state if one is given. */
export const findCity = (text, state) =>
  searchCities(text, 20).find((city) => isNamed(city, text) && (!state || city.state === state));
