import { newestFirst } from '../dates/index.js';
import { roundTo, sumInr } from '../money/index.js';
import { CHARGE_PLACES } from './kinds.js';

/** What the charge form offers. A free charge is a record of its own type, not an expense. */
export const CHARGE_KINDS = [...CHARGE_PLACES, 'free'];

/** A household pays less than this for a kWh, and most public chargers ask more. */
const DEAREST_HOME_RATE = 14;
const HABIT_CHARGES = 5;

/** A free charge in the shape of a fuel expense, for whatever counts energy or lists charges. */
export const freeChargeAsFill = (charge) => ({
  ...charge,
  category: 'fuel',
  fuelType: 'electric',
  chargePlace: 'free',
  amountInr: 0,
  isFree: true,
});

/** Where a rate was probably paid, for a trip or an imported charge, which does not say. */
export const likelyChargePlace = (rate) => (rate > DEAREST_HOME_RATE ? 'public' : 'home');

/** The commonest kind among a vehicle's latest charges, so that one stop on a tour does not change the form's start. */
export function usualChargeKind(charges) {
  const latest = [...charges].sort(newestFirst).slice(0, HABIT_CHARGES);
  const countOf = (kind) => latest.filter(({ chargePlace }) => chargePlace === kind).length;
  return CHARGE_KINDS.reduce((usual, kind) => (countOf(kind) > countOf(usual) ? kind : usual));
}

/**
 * Charges split into `{ kind, amountInr, quantity }`, with 'unsaid' for those that name no place. The quantity is null
 * if any of them lacks its own, since a part of the kWh would pass for the whole.
 */
export function chargeSplit(charges) {
  const kindOf = ({ chargePlace }) => (CHARGE_KINDS.includes(chargePlace) ? chargePlace : 'unsaid');
  return [...CHARGE_KINDS, 'unsaid'].flatMap((kind) => {
    const own = charges.filter((charge) => kindOf(charge) === kind);
    if (!own.length) return [];
    const total = own.reduce((sum, { quantity }) => sum + quantity, 0);
    return { kind, amountInr: sumInr(own), quantity: own.every(({ quantity }) => quantity) ? roundTo(total, 2) : null };
  });
}
