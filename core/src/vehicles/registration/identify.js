import { BUILDERS, MAKES, MODELS, namesOfMake, spellOut } from '../../catalogue/index.js';
import { searchKey } from '../../input/index.js';
import { tidyCompany, tidyName } from './tidy.js';

// Shorter names turn up by chance inside other words.
const SAFE_UNSPACED_LENGTH = 4;
const HEAVY_MAKERS = /TRACTOR|LEYLAND|\bJCB\b|JOHN DEERE|COMMERCIAL VEHICLES/;

const patterns = new Map();

/** A name however it is spaced or hyphenated. As a `whole` word, it may not run on into more letters or digits. */
function patternOf(name, whole) {
  const id = `${whole}${name}`;
  if (!patterns.has(id)) {
    const key = searchKey(spellOut(name));
    // Safari before 16.4 has no lookbehind, so the character before the name is matched too, and left out afterwards.
    const start = /^\d/.test(key) ? '(?:^|\\D)' : '(?:^|[^a-z])';
    // A trailing digit must not be the start of an engine size: "X 1.5" is not an X1.
    const end = /\d$/.test(key) ? '(?!\\.?\\d)' : '(?![a-z])';
    const body = key.match(/plus|./g).map((part, index, { length }) => {
      const ending = whole && index === length - 1 ? end : '';
      return part === 'plus' ? `(?:plus${ending}|\\+)` : part + ending;
    });
    patterns.set(id, new RegExp(`${whole ? start : ''}(${body.join("[\\s.'&-]*")})`, 'i'));
  }
  return patterns.get(id);
}

function locate(names, text, whole) {
  return names.flatMap((name) => {
    const { length } = searchKey(spellOut(name));
    const match = (whole || length >= SAFE_UNSPACED_LENGTH) && patternOf(name, whole).exec(text);
    if (!match) return [];
    const to = match.index + match[0].length;
    return [{ from: to - match[1].length, to, length, whole }];
  });
}

/** Where each item is named in a text: the earliest first, then the longest. Run-together text is a last resort. */
function mentions(items, namesOf, text) {
  const found = (whole) =>
    items.flatMap((item) => locate(namesOf(item), text, whole).map((place) => ({ item, ...place })));
  const spaced = found(true);
  return (spaced.length ? spaced : found(false)).sort((a, b) => a.from - b.from || b.length - a.length);
}

function withoutMake(text, makes) {
  const [first] = mentions(makes, namesOfMake, text);
  return first?.from === 0 ? text.slice(first.to) : text;
}

/** The make, model, variant and type in a register's maker and model text. `type` is what its class says, if anything. */
export function identify(makerText, modelText, type) {
  const [, company, rest] = /^(.*\b(?:LTD|LIMITED|MOTORS?|INDIA)\b[ .,]*)\/(.+)$/.exec(modelText) ?? [];
  const [maker, text] = [makerText || company || '', (rest ?? modelText).trim()];

  const named = mentions(MAKES, namesOfMake, maker).map(({ item }) => item);
  const brands = mentions(MAKES, namesOfMake, text).flatMap(({ item, from }) => (from === 0 || !maker ? [item] : []));
  const built = mentions(Object.keys(BUILDERS), (name) => [name], maker).flatMap(({ item }) => BUILDERS[item]);
  const makes = [...new Set([...named, ...brands, ...built])];
  // With no maker at all, only a distinctive model name can say whose it is.
  const isCandidate = ({ make, model }) =>
    maker || makes.length ? makes.includes(make) : model.length > SAFE_UNSPACED_LENGTH;
  const candidates = MODELS.filter((one) => isCandidate(one) && (!type || one.type === type)).sort(
    (a, b) => makes.indexOf(a.make) - makes.indexOf(b.make),
  );

  const [match] = mentions(candidates, ({ names }) => names, text);
  if (match) {
    const { make, model } = match.item;
    return { type: match.item.type, make, model, variant: tidyName(text.slice(match.to)) };
  }
  const isHeavy = !type && HEAVY_MAKERS.test(`${maker} ${text}`);
  const make = brands[0] ?? makes[0] ?? tidyCompany(maker);
  const types = new Set(MODELS.filter((one) => one.make === make).map((one) => one.type));
  return {
    type: isHeavy ? 'other' : (type ?? (types.size === 1 ? [...types][0] : null)),
    make,
    model: tidyName(withoutMake(text, make ? [make, make.split(' ')[0]].filter(searchKey) : [])),
    variant: null,
  };
}
