// What keeps a shared vehicle's drives in step with its people's private trips.
import { isOnOdometer } from '../odometer/index.js';
import { derivedId } from './derivedId.js';
import { peopleOf } from './tables.js';

const driveIdOf = (trip) => derivedId(trip.id, `drive/${trip.vehicleId}`);

/** The op that writes the drive of a finished trip. */
export function driveOp(trip) {
  const { id: tripId, vehicleId, date, startedAt, endedAt, distanceKm, progress } = trip;
  const set = { vehicleId, tripId, date, startedAt, endedAt, distanceKm, progress, createdAt: startedAt };
  return { type: 'drive', id: driveIdOf(trip), set };
}

/** @type {import('./defineType.js').FollowUp} */
export const driveFollowsTrip = {
  needs: (trip) => (isOnOdometer(trip) ? [{ type: 'drive', field: 'id', id: driveIdOf(trip) }] : []),
  ops({ before, after, tables }) {
    const hasDrive = (trip) => trip && isOnOdometer(trip) && peopleOf(tables, trip.vehicleId).length > 0;
    const old = hasDrive(before) && tables.drive?.has(driveIdOf(before)) ? driveOp(before) : undefined;
    const wanted = hasDrive(after) ? driveOp(after) : undefined;
    // Others must not learn even that a title or a note has changed.
    if (JSON.stringify(old) === JSON.stringify(wanted)) return [];
    const isLeftOver = old && old.id !== wanted?.id;
    return [...(isLeftOver ? [{ type: 'drive', id: old.id, delete: true }] : []), ...(wanted ? [wanted] : [])];
  },
};
