// The price that a form starts from. The owner's own is read from their fills and trips, so all their phones have it.
import { addDays, daysBetween, localDay, newestFirst } from '../dates/index.js';
import { fuelOf, isFill, likelyChargePlace } from '../expenses/index.js';
import { roundTo } from '../money/index.js';
import { recordsLinkedTo, recordsOf } from '../records/tables.js';
import { isLikelyPrice } from './rules.js';

const RECENT_DAYS = 60;
const NEAR_DAYS = 30;
/** A city's price is nearly its state's, so the state's is worth offering only once the city's has fallen behind. */
const CITY_LAG_DAYS = 7;

/**
 * @typedef {object} PriceSources
 * @property {object} [listed] The fuel's item from `GET /fuel-prices`, as `withArrivals` stores it.
 * @property {object} tables
 * @property {string} today
 * @property {'home' | 'public'} [chargePlace] For electricity: only that place's rates count.
 *
 * @typedef {{ pricePerUnit: number, date: string, city?: string, state?: string }} Price Only a listed one has a place.
 */

/**
 * A device's listed prices by fuel, once `items` have come for a `state`. One that changes what the device offers notes
 * when it `arrivedAt`: entries made until then carry the price that it replaces, which must not pass for a typed one.
 * Another state's price stays as the last one known, but one that this state has stopped listing was removed by staff.
 */
export function withArrivals(stored, items, now, state) {
  function arrivalOf({ fuelType, pricePerUnit }) {
    if (!stored) return undefined;
    return stored[fuelType]?.pricePerUnit === pricePerUnit ? stored[fuelType].arrivedAt : now;
  }
  return Object.fromEntries([
    ...Object.entries(stored ?? {}).filter(([, item]) => item.state !== state),
    ...items.map((item) => [item.fuelType, { ...item, arrivedAt: arrivalOf(item) }]),
  ]);
}

const typedRate = (entry) => entry.pricePerUnit ?? entry.fuelPricePerUnit;
const paidRate = (entry) => entry.amountInr / entry.quantity;
const anyRate = (entry) => typedRate(entry) ?? paidRate(entry);

const isAt = (place, { chargePlace }, rate) => !place || place === (chargePlace ?? likelyChargePlace(rate));

/** The believable prices on the wanted fills and trips of the whole garage, newest first. A slip is never passed on. */
function ownPrices(fuel, { tables, chargePlace }, rateOf, isWanted) {
  const entriesOf = (vehicle) => {
    const own = (type) => recordsLinkedTo(tables[type], 'vehicleId', vehicle.id).filter(isWanted);
    return [...own('trip'), ...own('expense').filter(isFill)].filter((entry) => fuelOf(entry, vehicle) === fuel);
  };
  return recordsOf(tables.vehicle)
    .flatMap(entriesOf)
    .filter((entry) => isLikelyPrice(fuel, rateOf(entry)) && isAt(chargePlace, entry, rateOf(entry)))
    .sort(newestFirst)
    .map((entry) => ({ pricePerUnit: roundTo(rateOf(entry), 2), date: entry.date }));
}

/** The latest price. Entries copy a price on, so it dates from the first in its run. */
const latestOf = (prices) => prices.find((price, index) => price.pricePerUnit !== prices[index + 1]?.pricePerUnit);

const listedPrice = ({ listed, chargePlace }) =>
  listed && isAt(chargePlace, {}, listed.pricePerUnit) ? { ...listed, date: localDay(listed.fetchedAt) } : null;

/** The owner's latest price from `day` on. Years of entries are sorted only when no recent one has a price. */
function latestOwnPrice(fuel, sources, rateOf, { day = '', madeAfter = '' } = {}) {
  const from = (first) =>
    latestOf(ownPrices(fuel, sources, rateOf, ({ date, createdAt }) => date >= first && createdAt > madeAfter));
  const recently = addDays(sources.today, -RECENT_DAYS);
  return (day < recently && from(recently)) || from(day);
}

/**
 * A fuel's price today: the listed one, unless the owner has typed another since. With neither it is what they last
 * paid. Electricity has a tariff for each home and charger, so there the owner's own always comes first.
 * @param {string} fuel
 * @param {PriceSources} sources
 * @returns {Price | null}
 */
export function currentPrice(fuel, sources) {
  const listed = listedPrice(sources);
  if (fuel === 'electric') return latestOwnPrice(fuel, sources, anyRate) ?? listed;

  const madeAfter = [listed?.fetchedAt ?? '', listed?.arrivedAt ?? ''].sort()[1];
  const typed = latestOwnPrice(fuel, sources, typedRate, { day: listed?.date, madeAfter });
  if (typed && typed.pricePerUnit !== listed?.pricePerUnit) return typed;
  // An old logbook's price would mislead.
  return listed ?? latestOwnPrice(fuel, sources, paidRate, { day: addDays(sources.today, -RECENT_DAYS) }) ?? null;
}

/**
 * A fuel's price on a day. For a past day it is the nearest that is known within a month of it.
 * @param {string} fuel
 * @param {string} day
 * @param {PriceSources} sources
 * @returns {Price | null}
 */
export function priceOnDay(fuel, day, sources) {
  if (day >= sources.today) return currentPrice(fuel, sources);
  const from = addDays(day, -NEAR_DAYS);
  const to = addDays(day, NEAR_DAYS);
  const isNear = ({ date }) => date >= from && date <= to;
  const daysOff = ({ date }) => Math.abs(daysBetween(day, date));
  const known = [listedPrice(sources), ...ownPrices(fuel, sources, anyRate, isNear)];
  const [nearest] = known.filter((price) => price && isNear(price)).sort((a, b) => daysOff(a) - daysOff(b));
  return nearest ?? (sources.today <= to ? currentPrice(fuel, sources) : null);
}

/**
 * The state's price, where it is much newer than the city's `price` that is on offer, and differs.
 * @returns {Price | null}
 */
export function newerStatePrice({ statePrice, state, date, pricePerUnit }) {
  if (!statePrice || statePrice.pricePerUnit === pricePerUnit) return null;
  const newer = { pricePerUnit: statePrice.pricePerUnit, date: localDay(statePrice.fetchedAt), state };
  return daysBetween(date, newer.date) > CITY_LAG_DAYS ? newer : null;
}
