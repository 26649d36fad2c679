import { findMake, findModel, modelKey, MODELS } from '../catalogue/index.js';
import { plainText } from '../input/index.js';
import { VEHICLE_TYPES } from '../vehicles/index.js';

const TYPE_WORDS = {
  car: 'car|(?:4|four)[ -]?wheeler',
  bike: 'bike|motor ?(?:bike|cycle)|scoot(?:er|y)|(?:2|two)[ -]?wheeler',
  autoRickshaw: 'auto[ _-]?rickshaw|auto|rickshaw|(?:3|three)[ -]?wheeler',
};
const TYPE_GROUPS = VEHICLE_TYPES.map((type) => `(${TYPE_WORDS[type]})`).join('|');
const LEADING_TYPE = new RegExp(`^(?:all |any )?(?:${TYPE_GROUPS})s?\\b ?[:/>–-]? ?`, 'i');
const LONGEST_ENTRY = 200;
const EVERYTHING = /^(all|any|universal|\*)( vehicles?| makes?| models?)?$/i;

const theOnly = (values) => (new Set(values).size === 1 ? values[0] : undefined);

let makesByModel;

function makesOfModel(text) {
  if (!makesByModel) {
    makesByModel = new Map();
    for (const { make, names } of MODELS) {
      for (const name of names) makesByModel.set(modelKey(null, name), [...makesOfModel(name), make]);
    }
  }
  return makesByModel.get(modelKey(null, text)) ?? [];
}

/** "Maruti Swift", "Honda" or "Activa": without slashes, only listed names can be told apart. */
function splitListed(text) {
  const words = text.split(' ');
  for (let count = Math.min(words.length, 5); count > 0; count -= 1) {
    const make = findMake(words.slice(0, count).join(' '));
    const model = words.slice(count).join(' ');
    if (make && (!model || findModel(make, model))) return { make, model };
  }
  const make = theOnly(makesOfModel(text));
  return make && { make, model: text };
}

function splitNames(text, isSlashed) {
  const parts = text.split(/ ?[/>] ?/).map((part) => (EVERYTHING.test(part) ? '' : part));
  if (parts.length > 2) return undefined;
  const asTyped = { make: parts[0], model: parts[1] };
  if (parts.length === 2 || !asTyped.make) return asTyped;
  return splitListed(text) ?? (isSlashed ? asTyped : undefined);
}

const listedType = ({ make, model }) => findModel(make, model ?? '')?.type ?? typeOfMake(findMake(make));

const typeOfMake = (make) => theOnly(MODELS.filter((one) => one.make === make).map(({ type }) => type));

function readEntry(entry) {
  if (EVERYTHING.test(entry)) return VEHICLE_TYPES.map((vehicleType) => ({ vehicleType }));
  const [lead = '', ...types] = LEADING_TYPE.exec(entry) ?? [];
  const rest = entry.slice(lead.length).replace(/^(&|\+|and\b|or\b) ?/i, '');
  // "Car/Bike" is two types, and no make called Bike.
  if (lead && LEADING_TYPE.test(rest)) {
    const others = readEntry(rest);
    return others && [{ ...others[0], vehicleType: VEHICLE_TYPES[types.findIndex(Boolean)] }, ...others];
  }
  const names = splitNames(entry.slice(lead.length), /[/>]/.test(lead));
  const vehicleType = names && (VEHICLE_TYPES[types.findIndex(Boolean)] ?? listedType(names));
  return vehicleType && [{ vehicleType, ...names }];
}

/** One Fits cell from a row's cell of types and its columns of makes and models, each of which may list several. */
export function joinFits({ fits, make, model }) {
  if (!make && !model) return fits;
  const listed = (cell) => cell.split(/[;|,/\n]/, 100).map((name) => name.trim());
  const names = listed(make).flatMap((one) => listed(model).map((other) => [one, other].filter(Boolean).join(' / ')));
  const { value = [{ make: fits }] } = readFits(fits);
  if (value.some((fit) => fit.make || fit.model)) return [fits, ...names].join(';');
  return names.map((name) => (value.length === 1 ? `${fits} / ${name}` : name)).join(';');
}

/** A cell such as "Bike; Car / Tata; maruti WagonR", as `{ value }`, or `{ unread }` with the entry in doubt. */
export function readFits(cell) {
  const value = [];
  for (const piece of plainText(cell).split(/[;|,\n]/)) {
    const entry = piece.trim().replace(/\s+/g, ' ');
    const fits = entry ? entry.length <= LONGEST_ENTRY && readEntry(entry) : [];
    if (!fits) return { unread: entry };
    value.push(...fits);
  }
  return { value };
}
