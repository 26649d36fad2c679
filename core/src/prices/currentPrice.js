// The price that a form starts from. The owner's own is read from their fills and trips, so all their phones have it.
import { addDays, localDay, newestFirst } from '../dates/index.js';
import { fuelOf, isFill } from '../expenses/index.js';
import { recordsLinkedTo, recordsOf } from '../records/tables.js';
import { checkPrice } from './rules.js';

const RECENT_DAYS = 60;

/**
 * A device's listed prices by fuel, once `items` have come. One that changes what the device offers notes when it
 * `arrivedAt`: entries made until then carry the price that it replaces, which must not pass for a typed one.
 */
export function withArrivals(kept, items, now) {
  function arrivalOf({ fuelType, pricePerUnit }) {
    if (!kept) return undefined;
    return kept[fuelType]?.pricePerUnit === pricePerUnit ? kept[fuelType].arrivedAt : now;
  }
  return {
    ...kept,
    ...Object.fromEntries(items.map((item) => [item.fuelType, { ...item, arrivedAt: arrivalOf(item) }])),
  };
}

const priceOn = (entry) => entry.pricePerUnit ?? entry.fuelPricePerUnit;

/** The wanted fills and trips on one fuel in the whole garage, newest first. */
function entriesOn(fuel, tables, isWanted) {
  const ofVehicle = (vehicle) => {
    const own = (type) => recordsLinkedTo(tables[type], 'vehicleId', vehicle.id).filter(isWanted);
    return [...own('trip'), ...own('expense').filter(isFill)].filter((entry) => fuelOf(entry, vehicle) === fuel);
  };
  return recordsOf(tables.vehicle).flatMap(ofVehicle).sort(newestFirst);
}

/** The price on the latest entry since the listed one. Entries copy it on, so it dates from the first in its run. */
function typedPrice(fuel, tables, listed, day) {
  const since = [listed?.fetchedAt ?? '', listed?.arrivedAt ?? ''].sort()[1];
  const entries = entriesOn(fuel, tables, (entry) => entry.date >= day && entry.createdAt > since && priceOn(entry));
  const first = entries.find((entry, index) => priceOn(entry) !== priceOn(entries[index + 1] ?? {}));
  return first && { pricePerUnit: priceOn(first), date: first.date };
}

/** The latest believable price that a fill's amount and quantity give. An old logbook's would mislead. */
function paidPrice(fuel, tables, since) {
  return entriesOn(fuel, tables, ({ date, quantity }) => quantity && date >= since)
    .map(({ amountInr, quantity, date }) => ({ pricePerUnit: checkPrice(fuel, amountInr / quantity).value, date }))
    .find(({ pricePerUnit }) => pricePerUnit);
}

/**
 * A fuel's `{ pricePerUnit, date }`: the `listed` one with its `city` and `state`, unless the owner has typed another
 * since. With neither it is what they last paid, or null.
 */
export function currentPrice(fuel, { listed, tables, today }) {
  const [date, recently] = [listed ? localDay(listed.fetchedAt) : '', addDays(today, -RECENT_DAYS)];
  // Years of entries are sorted only when no recent one has a price.
  const typed =
    (date < recently && typedPrice(fuel, tables, listed, recently)) || typedPrice(fuel, tables, listed, date);
  if (typed && typed.pricePerUnit !== listed?.pricePerUnit) return typed;
  return listed ? { ...listed, date } : (paidPrice(fuel, tables, recently) ?? null);
}
