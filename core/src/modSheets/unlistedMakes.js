import { findMake, makeKey, MAKES } from '../catalogue/index.js';

/** How many letters of either name the other lacks. A slip of the finger swaps, drops or adds one or two. */
function lettersApart(one, other) {
  const left = [...one].reduce((rest, letter) => rest.replace(letter, ''), other);
  return one.length - other.length + 2 * left.length;
}

/** The listed make that a name is probably a misspelling of. */
function likelyMake(typed) {
  const key = makeKey(typed);
  const distanceTo = (make) => lettersApart(key, makeKey(make));
  const near = MAKES.filter((make) => make[0].toLowerCase() === key[0] && distanceTo(make) <= (key.length > 4 ? 2 : 1));
  return near.sort((a, b) => distanceTo(a) - distanceTo(b))[0];
}

/**
 * Gives `settle(fits)`: the entries as `{ value }`, or a `{ question: { make, suggestion } }` about a make that is not
 * listed.
 * @param {Record<string, string>} [makes] What each such make should be. One that stands for itself is a new make.
 * A caller that gives none, not even `{}`, is not one that answers questions, so only a likely misspelling is doubted.
 * @param {string[]} [catalogueMakes] Those that mods have already.
 */
export function createMakeSettler(makes, catalogueMakes = []) {
  const answers = new Map(
    [...catalogueMakes.map((make) => [make, make]), ...Object.entries(makes ?? {})].map(([typed, make]) => [
      makeKey(typed),
      make,
    ]),
  );
  const isUnlisted = ({ make }) => make && !findMake(make);
  return (fits) => {
    const questions = fits
      .filter((fit) => isUnlisted(fit) && !answers.has(makeKey(fit.make)))
      .map(({ make }) => ({ make, suggestion: likelyMake(make) ?? null }));
    const question = questions.find(({ suggestion }) => suggestion || makes);
    if (question) return { question };
    return {
      value: fits.map((fit) => (isUnlisted(fit) ? { ...fit, make: answers.get(makeKey(fit.make)) ?? fit.make } : fit)),
    };
  };
}
