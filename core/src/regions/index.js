import { nameSearch, searchKey } from '../input/index.js';
import { LANGUAGE_CODES, LANGUAGES } from '../languages/index.js';
import cityRows from './cities.js';
import stateRows from './states.js';

const rowsOf = (table) =>
  table
    .trim()
    .split('\n')
    .map((line) => line.split('|'));

let localNamesByLanguage;

/** What a language calls a state, or a city given as "Pune, MH". The first name is the one to show. */
function localNames(language, place) {
  localNamesByLanguage ??= new Map(
    Object.entries(LANGUAGES).map(([code, { places = '' }]) => [
      code,
      new Map(rowsOf(places).map(([listed, ...names]) => [listed, names])),
    ]),
  );
  return localNamesByLanguage.get(language)?.get(place) ?? [];
}

const allLocalNames = (place) => LANGUAGE_CODES.flatMap((language) => localNames(language, place));

export const STATES = rowsOf(stateRows).map(([name, codes, ...formerNames]) => ({
  name,
  otherNames: [...allLocalNames(name), ...formerNames],
  plateCodes: codes.split(' '),
}));

const statesByCode = new Map(STATES.flatMap((state) => state.plateCodes.map((code) => [code, state])));
const namesOf = ({ name, otherNames }) => [name, ...otherNames].filter(Boolean);
const keyOf = (name) => searchKey(name.replace(/&/g, 'and'));

function indexOf(places) {
  const byName = new Map();
  for (const place of places) {
    for (const key of namesOf(place).map(keyOf)) byName.set(key, [...(byName.get(key) ?? []), place]);
  }
  return { search: nameSearch(places, namesOf), named: (text) => byName.get(keyOf(text)) ?? [] };
}

export const stateOfPlateCode = (code) => statesByCode.get(code);

let stateIndex;
let cityIndex;

// Each index is built on first use, so that launching the app does not pay for it.
const states = () => (stateIndex ??= indexOf(STATES));

export const searchStates = (query, limit) => states().search(query, limit);

/** The state with this plate code, or this name or former name in any language. */
export const findState = (text) =>
  STATES.find(({ name }) => name === text) ?? stateOfPlateCode(text.trim().toUpperCase()) ?? states().named(text)[0];

const cities = () =>
  (cityIndex ??= indexOf(
    rowsOf(cityRows).map(([name, code, ...formerNames]) => ({
      name,
      otherNames: [...formerNames, ...allLocalNames(`${name}, ${code}`)],
      state: stateOfPlateCode(code).name,
    })),
  ));

/** Cities by name or former name in any language, the largest first. */
export const searchCities = (query, limit) => cities().search(query, limit);

/** The listed city with exactly this name or former name, within a state if one is given. */
export const findCity = (text, state) =>
  cities()
    .named(text)
    .find((city) => !state || city.state === state);

/** A stored `city` and `state` as a language writes them. A name that the tables lack in it stays as it is. */
export function placeIn(language, { city, state }) {
  const known = state && findState(state);
  if (!known) return { city, state };
  return {
    city: localNames(language, `${city}, ${known.plateCodes[0]}`)[0] ?? city,
    state: localNames(language, known.name)[0] ?? state,
  };
}
