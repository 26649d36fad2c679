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
const keyOf = (name) => searchKey(name.replace(/&/g, 'and'));

function indexOf(places) {
  const byName = new Map();
  for (const place of places) {
    for (const key of namesOf(place).map(keyOf)) byName.set(key, [...(byName.get(key) ?? []), place]);
  }
  return { search: nameSearch(places, namesOf), named: (text) => byName.get(keyOf(text)) ?? [] };
}

export const stateOfPlateCode = (code) => statesByCode.get(code);

const states = indexOf(STATES);

export const searchStates = states.search;

/** The state with this name, former name, Hindi name or plate code. */
export const findState = (text) => stateOfPlateCode(text.trim().toUpperCase()) ?? states.named(text)[0];

let cityIndex;

// The table is read on first use, so that launching the app does not pay for it.
const cities = () =>
  (cityIndex ??= indexOf(
    rowsOf(cityRows).map(([name, code, ...otherNames]) => ({ name, otherNames, state: stateOfPlateCode(code).name })),
  ));

/** Cities by name, former name or Hindi name, the largest first. */
export const searchCities = (query, limit) => cities().search(query, limit);

/** The listed city with exactly this name or former name, within a state if one is given. */
export const findCity = (text, state) =>
  cities()
    .named(text)
    .find((city) => !state || city.state === state);
