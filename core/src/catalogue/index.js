// The makes and models on Indian roads. The Vehicle Form, plate lookup and mod fit all go by this one list.
import { nameSearch, searchKey } from '../input/index.js';
import autos from './autos.js';
import bikes from './bikes.js';
import cars from './cars.js';
import { OTHER_MAKE_NAMES } from './makes.js';

export { isElectricOnly } from './electric.js';
export { BUILDERS } from './makes.js';

const COMPANY_WORDS = /\b(motors?|motorcycles?|auto|cars|electric|energy|india|ltd|limited|pvt|company)\b/gi;

export const spellOut = (name) => name.replace(/\+/g, ' Plus ');
const nameKey = (name) => searchKey(spellOut(name));

/** Each is `{ type, make, model, names }`, where `names` are all of the model's spellings. */
export const MODELS = Object.entries({ car: cars, bike: bikes, autoRickshaw: autos }).flatMap(([type, makes]) =>
  Object.entries(makes).flatMap(([make, models]) =>
    models.split(/,\s+/).map((entry) => ({ type, make, model: entry.split('|')[0], names: entry.split('|') })),
  ),
);

const makesOf = (models) => [...new Set(models.map(({ make }) => make))];

export const MAKES = makesOf(MODELS);

export const namesOfMake = (make) => [make, ...(OTHER_MAKE_NAMES[make] ?? [])];

function lookUp(pairsOf) {
  let table;
  return (key) => (table ??= new Map(pairsOf())).get(key);
}

const listedMake = lookUp(() => MAKES.flatMap((make) => namesOfMake(make).map((name) => [nameKey(name), make])));
const listedModel = lookUp(() =>
  MODELS.flatMap((one) => one.names.map((name) => [`${one.make}/${nameKey(name)}`, one])),
);

/** The listed make that this is a spelling of. */
export const findMake = (text) => listedMake(nameKey(text)) ?? listedMake(nameKey(text.replace(COMPANY_WORDS, '')));

/** The listed model that this is a spelling of. */
export const findModel = (make, text) => listedModel(`${findMake(make ?? '')}/${nameKey(text)}`);

/** The listed model that a text begins with, as "Activa 6G" does. With no make yet, only if its type is in no doubt. */
export function modelStarting(make, text) {
  const words = text.trim().split(/\s+/);
  const makes = make?.trim() ? [findMake(make)] : MAKES;
  for (let count = words.length; count > 0; count -= 1) {
    const key = nameKey(words.slice(0, count).join(' '));
    const found = makes.flatMap((one) => listedModel(`${one}/${key}`) ?? []);
    if (found.length) return found.every(({ type }) => type === found[0].type) ? found[0] : undefined;
  }
  return undefined;
}

/** The same for every spelling of a make, listed or not. */
export const makeKey = (text) => nameKey(findMake(text) ?? text);

/** The same for every spelling of a model, listed or not. */
export const modelKey = (make, text) => nameKey(findModel(make, text)?.model ?? text);

const makeSearches = {};
const modelSearch = nameSearch(MODELS, ({ names }) => names);

export function searchMakes(text, type, limit) {
  makeSearches[type] ??= nameSearch(makesOf(MODELS.filter((one) => !type || one.type === type)), namesOfMake);
  return makeSearches[type](text, limit);
}

export function searchModels(text, { make, type } = {}, limit = 6) {
  const listed = make && findMake(make);
  return modelSearch(spellOut(text), Infinity)
    .filter((one) => (!make || one.make === listed) && (!type || one.type === type))
    .slice(0, limit);
}
