// One account of a vehicle's distance and fuel over time. Mileage and cost per km are both read from it.
import { compareDates } from '../dates/index.js';
import { fuelOf, isFill } from '../expenses/index.js';
import { readingsOf, withoutSlips } from '../odometer/index.js';
import { hasReading, tankStretches } from './stretches.js';
import { judgeTanks } from './tanks.js';

/**
 * @typedef {object} FuelHistory
 * @property {string} fuel The vehicle's main fuel, or else the one that it does buy.
 * @property {import('../odometer/readings.js').Reading[]} readings The sound ones.
 * @property {import('./stretches.js').Stop[]} stops
 * @property {import('./stretches.js').Stretch[]} tanks From full tank to full tank, where that can be believed.
 * @property {import('./stretches.js').Stretch[]} leftOut The tanks that cannot.
 * @property {import('./stretches.js').Stop[]} topUps
 */

/** Fills and readings as they happened. Within a day the readings go by odometer, and the rest as they were typed. */
function stopsOf(readings, fills) {
  const unread = new Set(fills);
  const stopOn = (date, totalKm, source, fill) => ({
    date,
    totalKm,
    typedAt: source.createdAt ?? source.odometerAt,
    fill,
    isMainFuel: false,
    quantity: 0,
  });
  const read = readings.map(({ date, totalKm, source }) =>
    stopOn(date, totalKm, source, unread.delete(source) ? source : undefined),
  );
  let next = 0;
  return [...read, ...[...unread].map((fill) => stopOn(fill.date, null, fill, fill))]
    .sort((a, b) => compareDates(a.date, b.date) || compareDates(a.typedAt, b.typedAt))
    .map((stop) => (hasReading(stop) ? read[next++] : stop));
}

/** Marks the fills of the main fuel, and gives each a quantity. With no price at all, rupees stand in for it. */
function weigh(stops, isMainFuel) {
  const own = stops.filter(({ fill }) => fill && isMainFuel(fill));
  const priceOf = (stop) => stop?.fill.quantity && stop.fill.amountInr / stop.fill.quantity;
  let price = priceOf(own.find(priceOf)) ?? 1;
  for (const stop of own) {
    price = priceOf(stop) || price;
    stop.isMainFuel = true;
    stop.quantity = stop.fill.quantity || stop.fill.amountInr / price;
  }
}

/**
 * @param {{ expenses: object[], services?: object[], readings?: object[] }} records One vehicle's. Free charges are
 * among the expenses, as fills of ₹0.
 * @returns {FuelHistory}
 */
export function fuelHistoryOf(vehicle, { expenses, services = [], readings: records }) {
  const fills = expenses.filter(isFill);
  const readings = withoutSlips(readingsOf(vehicle, services.concat(expenses), records));
  const stops = stopsOf(readings, fills);
  const main = fuelOf({}, vehicle);
  const buysMain = fills.some((fill) => fuelOf(fill, vehicle) === main);
  const fuel = buysMain ? main : fuelOf(stops.findLast(({ fill }) => fill)?.fill ?? {}, vehicle);
  weigh(stops, (fill) => fuelOf(fill, vehicle) === fuel);
  return { fuel, readings, stops, ...judgeTanks(tankStretches(stops), vehicle) };
}
