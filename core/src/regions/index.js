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

// Found without the index, which is too slow to build while a fuel form opens.
function hindiCityName(city, state) {
  const start = cityRows.indexOf(`\n${city}|${state.plateCodes[0]}|`);
  if (start < 0) return undefined;
  return /[\u0900-\u097f][^|]*/.exec(cityRows.slice(start, cityRows.indexOf('\n', start + 1)))?.[0];
}

/** A stored `city` and `state` as a language writes them. A name that the tables lack in it stays as it is. */
export function placeIn(language, { city, state }) {
  const known = language === 'hi' && state && findState(state);
  return known ? { city: hindiCityName(city, known) ?? city, state: known.hindiName } : { city, state };
}
