// Logs that give each tank's distance, with or without the odometer.
import { groupedBy, isNear, medianOf, shareOf } from './samples.js';

/** Where each fill is in step with the distance before it, it put back what was burnt: the tank was filled. */
function markFullTanks(fills) {
  const rates = fills
    .map(
      ({ distanceKm, odometerKm, quantity }, index) =>
        (distanceKm || odometerKm - fills[index - 1]?.odometerKm) / quantity,
    )
    .filter((rate) => rate > 0 && rate < Infinity);
  const usual = medianOf(rates);
  if (shareOf(rates, (rate) => isNear(rate, usual, 0.25)) < 0.75) return;
  fills.forEach((fill) => Object.assign(fill, { fullTank: true }));
}

function countReadings(rows) {
  let km = 0;
  for (const row of rows) {
    // The distance that a fill lacks is lost from the count, so mileage must not run across it.
    if (!row.distanceKm && row.kind === 'fuel' && km) row.missedFill = true;
    km += row.distanceKm || 0;
    if (row.distanceKm && km < 1e6) Object.assign(row, { odometerKm: Math.round(km), countedKm: Math.round(km) });
  }
}

/** Gives rows, in place, the readings and full tanks that their distances imply. */
export function followTanks(rows) {
  for (const own of groupedBy(rows, ({ vehicle }) => vehicle).values()) {
    const fills = own.filter(({ kind }) => kind === 'fuel');
    if (fills.some(({ distanceKm }) => distanceKm) && !fills.some(({ odometerKm }) => odometerKm)) countReadings(own);
    markFullTanks(fills.filter(({ mayBeFull }) => mayBeFull));
  }
}
