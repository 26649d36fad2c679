// What is said about a part. Staff can settle each trait; until they do, it is judged from the category and name.
import { fitsVehicle } from './fit.js';

const namesAny = (words) => new RegExp(`\\b(${words})s?\\b`, 'i');

const UNREGULATED_CATEGORIES = ['seatCovers', 'audio'];

// Parts that leave alone what their category's caution is about, unless the name also has one that does not. A name
// that says neither keeps the caution. Model-compiled.
const MINOR_PARTS = {
  exhaust: { are: namesAny('heat wrap|heat shield|guard|mounting kit|gasket'), unless: namesAny('slip-on|free-flow') },
  lighting: {
    are: namesAny('cabin|interior|footwell|ambient|boot|reading|dome'),
    unless: namesAny('head ?lamp|head ?light|fog|underbody|strobe'),
  },
  alloys: { are: namesAny('nut|cap|wheel cover'), unless: namesAny('spacer') },
  suspension: { are: namesAny('gaiter|buffer|bush|bushe'), unless: namesAny('lift|lowering') },
  bodyKit: { are: namesAny('visor|curtain|mud ?flap|sump guard'), unless: namesAny('bull ?bar|bumper') },
  wrap: { are: namesAny('clear|tank pad|edge film|tape|lining'), unless: namesAny('colour|tint') },
  performance: { are: namesAny('spark plug|air filter|brake pad'), unless: namesAny('turbo|remap') },
};
const BUNDLE = /\bwith\b|\+/i;

const NEEDS_NO_ENGINE = namesAny('brake|tyre|strut|battery|charger|hub motor|ev');

/** Whether a category's own caution is about fines or the RTO's approval. */
export const isRegulated = (category) => !UNREGULATED_CATEGORIES.includes(category);

function isMinor({ name, category }) {
  const minor = MINOR_PARTS[category];
  return Boolean(minor?.are.test(name)) && !minor.unless.test(name) && !BUNDLE.test(name);
}

/** Whether a part can draw a fine or need the RTO's approval. */
export const hasRtoCaution = (mod) => mod.rtoCaution ?? (isRegulated(mod.category) && !isMinor(mod));

/** The parts that are fined most often, whose cards carry the warning too. */
export const oftenDrawsFines = (mod) => ['exhaust', 'lighting', 'wrap'].includes(mod.category) && hasRtoCaution(mod);

/** Whether a part is for an engine or its exhaust. */
export const isEnginePart = ({ needsEngine, name, category }) =>
  needsEngine ?? (category === 'exhaust' || (category === 'performance' && !NEEDS_NO_ENGINE.test(name)));

/** An electric vehicle has no use for an engine's part, though the part fits its type. */
export const lacksEngineFor = (vehicle, mod) => vehicle.fuelType === 'electric' && isEnginePart(mod);

/** A part fits a vehicle, and is of use to it. */
export const suitsVehicle = (mod, vehicle) => fitsVehicle(mod, vehicle) && !lacksEngineFor(vehicle, mod);
