// What the fuel burnt between two points cost, whenever it was bought.
import { roundTo, sumInr } from '../money/index.js';
import { FILLS_FOR_ESTIMATE } from './mileage.js';
import { looseStretches, mainAmountOf, tankRangeKm, totalOf } from './stretches.js';

// How many fills a nearby rate is taken over. Without full tanks, it takes many for the level in the tank not to matter.
const NEARBY_FILLS = { tanks: 6, loose: 24 };

/** A fill or two give a rate only after this much of a tank's range, by when most of their fuel is burnt. */
const ENOUGH_OF_A_TANK = 0.4;

const overlap = (from, to, [start, end]) => Math.max(0, Math.min(to, end) - Math.max(from, start));
const kmWithin = ({ from, to }, span) => overlap(from.totalKm, to.totalKm, span);

/** Each fill pays for the part of a tank that it put back, since one charge can cost three times another. */
function costWithin(tank, span) {
  let amountInr = ((tank.amountInr - mainAmountOf(tank)) * kmWithin(tank, span)) / tank.km;
  let from = tank.from.totalKm;
  for (const { fill, quantity } of tank.burnt.filter((stop) => stop.quantity)) {
    const km = quantity * tank.kmPerUnit;
    amountInr += (fill.amountInr * overlap(from, from + km, span)) / km;
    from += km;
  }
  return amountInr;
}

const fillsIn = (stretches) => stretches.reduce((count, { burnt }) => count + burnt.length, 0);

/** The stretches in a span, and as many of the nearest as make up so many fills. */
function nearestTo([start, end], stretches, fills) {
  const awayOf = ({ from, to }) => Math.max(0, start - to.totalKm, from.totalKm - end);
  const nearest = [];
  for (const stretch of [...stretches].sort((a, b) => awayOf(a) - awayOf(b))) {
    if (awayOf(stretch) > 0 && fillsIn(nearest) >= fills) break;
    nearest.push(stretch);
  }
  return nearest;
}

/**
 * The cost of the fuel for a span of `totalKm`, or null if nothing tells. `measuredKm` of it lies between full tanks,
 * and the rest goes at the nearby rate.
 * @param {import('./history.js').FuelHistory} history
 * @param {[number, number]} span
 * @param {import('./stretches.js').Stop[]} stops Those of the days on which the span was driven.
 */
export function fuelCostOver(span, history, vehicle, stops) {
  const { tanks, leftOut } = history;
  // A tank that went far on a second fuel has no mileage, but it has paid for that distance.
  const onTwoFuels = leftOut.filter((tank) => tank.amountInr >= 2 * mainAmountOf(tank) && tank.amountInr > 0);
  const paid = [...tanks, ...onTwoFuels];
  const within = paid.filter((tank) => kmWithin(tank, span));
  const measuredKm = within.reduce((km, tank) => km + kmWithin(tank, span), 0);
  const measuredInr = within.reduce((amountInr, tank) => amountInr + costWithin(tank, span), 0);

  const restKm = span[1] - span[0] - measuredKm;
  if (!restKm) return { measuredKm, amountInr: roundTo(measuredInr, 2) };
  const loose = looseStretches(history.stops, vehicle);
  const hasTanks = paid.length > 0 && totalOf(paid, 'km') * 2 >= totalOf(loose, 'km');
  const nearby = nearestTo(span, hasTanks ? paid : loose, hasTanks ? NEARBY_FILLS.tanks : NEARBY_FILLS.loose);
  const nearbyKm = totalOf(nearby, 'km');
  const isEnough =
    hasTanks || fillsIn(nearby) >= FILLS_FOR_ESTIMATE || nearbyKm >= ENOUGH_OF_A_TANK * tankRangeKm(vehicle);
  if (!isEnough || !nearbyKm) return null;

  // The fills of those days price the rest, as far as they go.
  const part = restKm / nearbyKm;
  const counted = new Set(within.flatMap(({ burnt }) => burnt));
  const own = stops.filter((stop) => stop.isMainFuel && !counted.has(stop) && stop.totalKm !== span[0]);
  const ownQuantity = totalOf(own, 'quantity');
  const nearbyQuantity = totalOf(nearby, 'quantity');
  const dearerBy = mainAmountOf({ burnt: own }) / ownQuantity - sumInr(nearby, mainAmountOf) / nearbyQuantity || 0;
  const restInr = part * totalOf(nearby, 'amountInr') + dearerBy * Math.min(ownQuantity, part * nearbyQuantity);
  return { measuredKm, amountInr: roundTo(measuredInr + restInr, 2) };
}
