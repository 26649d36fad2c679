// A meter change is a reading that holds the old meter's last km (`oldMeterKm`) and the new one's first (`km`).

export const isMeterChange = ({ oldMeterKm }) => oldMeterKm != null;

export const isNearerOldMeter = (km, change) => Math.abs(km - change.oldMeterKm) < Math.abs(km - change.km);

/**
 * A figure that may have been meant for an earlier meter, as the present one would show it. It is negative for a point
 * that was passed before the present meter was fitted.
 * @param {{ km: number, date: string, typedAt?: string }} figure
 * @param {import('./readings.js').Reading[]} meterChanges
 */
export function onPresentMeter({ km, date, typedAt }, meterChanges) {
  // Owners record a change late, and until then may go by either meter.
  const isBefore = (change) =>
    date < change.date ||
    ((date === change.date || typedAt <= change.source.createdAt) && isNearerOldMeter(km, change));
  const first = meterChanges.findIndex(isBefore);
  return first < 0 ? km : meterChanges.slice(first).reduce((sum, change) => sum - change.oldMeterKm + change.km, km);
}
