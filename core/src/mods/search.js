import { namesOfMake, spellOut } from '../catalogue/index.js';
import { plainText, searchKey } from '../input/index.js';
import { namesOfCategory } from './categories.js';
import { TYPE_NAMES } from './fit.js';

const MAX_WORDS = 8;

const keyOf = (text) => searchKey(spellOut(text));

/** Two mods are the same one when their names differ only in case, spacing or the style of dashes and quotes. */
export const modNameKey = (name) =>
  plainText(name)
    .toLowerCase()
    .replace(/[\s'"‘’“”–—-]+/g, ' ')
    .trim();

/** What a search looks through: the name, the category, and the vehicles that the mod fits. */
export function modSearchText({ name, category, fits }) {
  const vehicles = fits.flatMap(({ vehicleType, make, model }) => [
    TYPE_NAMES[vehicleType],
    ...namesOfMake(make),
    model,
  ]);
  return [...new Set([name, ...namesOfCategory(category), ...vehicles])].filter(Boolean).map(keyOf).join(' ');
}

/** The words that must all be in that text. They hold only letters and digits, and "lamps" finds "lamp". */
export const modSearchWords = (query) =>
  query
    .split(/\s+/)
    .map((word) => keyOf(word).replace(/([a-z]{3})s$/, '$1'))
    .filter(Boolean)
    .slice(0, MAX_WORDS);
