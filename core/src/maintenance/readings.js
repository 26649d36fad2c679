import { isMeterChange, isNearerOldMeter, justAfter, justBefore, readingMoment } from '../odometer/index.js';
import { applyOps, odometerIn, recordsLinkedTo, recordsOf, tripsDrivenIn } from '../records/index.js';
import { readingIdOf } from '../records/readingRules.js';

/** A vehicle's typed readings, earliest first, from whole tables. */
export const readingsIn = (tables, vehicleId) => odometerIn(tables, vehicleId).readings;

/** The moment for a reading taken now: after every reading and trip, even one from a phone whose clock was ahead. */
export function latestReadingMoment(tables, vehicleId, now) {
  const moments = [
    ...readingsIn(tables, vehicleId).map(({ at }) => at),
    ...tripsDrivenIn(tables, vehicleId)
      .filter(({ status }) => status === 'completed')
      .map(({ startedAt, endedAt }) => endedAt ?? startedAt),
  ];
  const last = moments.reduce((latest, at) => (at > latest ? at : latest), '');
  return last < now ? now : justAfter(last);
}

const newReading = (id, set) => ({ type: 'reading', id, set });

/** "Update odometer". It is a fresh reading even if the number has not changed. */
export const readingOps = (tables, vehicleId, odometerKm, now) => [
  newReading(readingIdOf(vehicleId, now), {
    vehicleId,
    odometerKm,
    odometerAt: latestReadingMoment(tables, vehicleId, now),
  }),
];

/** Where the readings fell by more than half for good, with no meter change to explain it: `{ before, after }`. */
export function unexplainedFall(readings) {
  const index = readings.findLastIndex(
    (reading, at) => isMeterChange(reading) || reading.km < readings[at - 1]?.km / 2,
  );
  const isUnexplained = index > 0 && !isMeterChange(readings[index]) && readings.at(-1).km < readings[index - 1].km;
  return isUnexplained ? { before: readings[index - 1], after: readings[index] } : null;
}

/** The moment of a meter change on a day: before that day's first reading from the new meter, if it has one. */
function meterChangeMoment(tables, { id, vehicleId, date, oldMeterKm, odometerKm }, { now, today }) {
  const ofDay = readingsIn(tables, vehicleId).filter((reading) => reading.date === date && reading.id !== id);
  const [firstOnNew] = ofDay
    .filter(({ km }) => !isNearerOldMeter(km, { oldMeterKm, km: odometerKm }))
    .map(({ at }) => at)
    .sort();
  if (firstOnNew) return justBefore(firstOnNew);
  if (date >= today) return latestReadingMoment(tables, vehicleId, now);
  return justAfter([readingMoment(date, now, today), ...ofDay.map(({ at }) => at)].sort().at(-1));
}

/** Records a replaced or rolled-over meter, and what the new one shows by now (`presentKm`) if that is given. */
export function meterChangeOps(tables, { presentKm, ...change }, clock) {
  const { id, vehicleId, oldMeterKm, odometerKm } = change;
  const odometerAt = meterChangeMoment(tables, change, clock);
  const later = justAfter(odometerAt > clock.now ? odometerAt : clock.now);
  return [
    newReading(id, { vehicleId, oldMeterKm, odometerKm, odometerAt }),
    ...(presentKm == null ? [] : readingOps(tables, vehicleId, presentKm, later)),
  ];
}

/** Tables in which each vehicle that was last synced with a server that kept no reading records has its own. */
export function withReadingRecords(tables) {
  const ops = recordsOf(tables.vehicle)
    .filter(({ id, odometerAt }) => odometerAt && !recordsLinkedTo(tables.reading, 'vehicleId', id).length)
    .map(({ id, odometerKm }) => ({ type: 'vehicle', id, set: { odometerKm } }));
  return ops.length ? applyOps(tables, ops) : tables;
}
