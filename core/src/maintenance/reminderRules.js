// How reminders follow services and each other. The record types name these rules, so they hold for every write.
import { compareDates, indiaDay } from '../dates/index.js';
import { derivedId } from '../records/derivedId.js';
import { recordsLinkedTo } from '../records/tables.js';
import { serviceKm, targetsAfter } from '../reminders/intervals.js';
import { isPaper } from '../reminders/kinds.js';
import { followUpOf, isOvertaken, isSameJob, jobsOf, openRemindersFor, remindersAfter } from './jobs.js';
import { erase, write } from './ops.js';

const REOPENED_FIELDS = [
  'vehicleId',
  'type',
  'title',
  'dueDate',
  'dueOdometerKm',
  'retargetedAt',
  'everyMonths',
  'everyKm',
  'maintenanceId',
  'createdAt',
];

/** The jobs of a service that reminders may count from. A corrected date can make one old history. */
export function jobsInForce(tables, service, before) {
  const fellBehind = (job) => before && isOvertaken(tables, service, job) && !isOvertaken(tables, before, job);
  return jobsOf(service).filter((job) => !fellBehind(job));
}

/**
 * Closes what one job of a service `closes`, and sets its next reminder an `interval` on, or with none, takes that away.
 * `closes` and `next` are from `followUpOf`.
 */
export function settlingOps(service, job, { closes, next, interval }, { now, newId }) {
  const closing = closes.flatMap(({ id }) => write('reminder', id, { doneAt: now, doneById: service.id }));
  if (!interval) return next ? [...closing, erase('reminder', next)] : closing;

  const [last] = closes;
  const fields = {
    title: (job === 'other' && service.title) || (next ?? last)?.title,
    everyMonths: interval.everyMonths,
    everyKm: interval.everyKm,
    ...targetsAfter({ date: service.date, km: serviceKm(service) }, interval),
  };
  if (next) {
    const edits = write('reminder', next.id, fields, next);
    return [...closing, ...edits.map((op) => ({ ...op, set: { ...op.set, maintenanceId: service.id } }))];
  }
  const set = { vehicleId: service.vehicleId, type: job, maintenanceId: service.id, ...fields };
  return [...closing, ...write('reminder', last ? derivedId(last.id, 'next') : newId(), set)];
}

/** A job that was not done after all: its next reminder goes, and the one that it closed is open again. */
function undoneJobOps({ before: service, tablesBefore, tables }, job) {
  const isStillThere = ({ id, type }) => type === job && tables.reminder.has(id);
  const following = remindersAfter(tablesBefore, service.id).filter(isStillThere);
  const erasing = following.filter(({ doneAt }) => !doneAt).map((one) => erase('reminder', one));
  const closed = recordsLinkedTo(tablesBefore.reminder, 'doneById', service.id).find(isStillThere);
  if (!closed || following.some(({ doneAt }) => doneAt)) return erasing;
  const isErased = ({ id }) => erasing.some((op) => op.id === id);
  if (!openRemindersFor(tables, service.vehicleId, closed).every(isErased)) return erasing;

  const reminder = tables.reminder.get(closed.id);
  const set = Object.fromEntries(REOPENED_FIELDS.map((name) => [name, reminder[name]]));
  // It comes back under a new id, so that a phone which still holds what was derived from the old one cannot disturb it.
  return [...erasing, erase('reminder', closed), ...write('reminder', derivedId(closed.id, 'reopened'), set)];
}

/** A job that was done settles its reminder, and the next comes at the same interval. */
function doneJobOps({ before, after: service, tablesBefore, tables }, job) {
  const followUp = followUpOf(tables, service, job, before ?? null);
  // One that comes in the same change as the service, as in an import, is for the next time.
  const closes = followUp.closes.filter(({ id }) => tablesBefore.reminder?.has(id));
  if (!closes.length) return [];
  const { next } = followUp;
  const interval = next ?? closes[0];
  // A script may give no kilometres. A reminder that repeats by distance alone then runs on from its own target.
  const estimatedKm = service.estimatedKm ?? (interval.everyMonths ? null : closes[0].dueOdometerKm);
  return settlingOps({ ...service, estimatedKm }, job, { closes, next, interval }, { now: service.createdAt });
}

// The vehicle too, since a reminder that is made without it would be taken for an orphan.
const serviceBookOf = ({ vehicleId }) => [
  { type: 'vehicle', field: 'id', id: vehicleId },
  { type: 'reminder', field: 'vehicleId', id: vehicleId },
  { type: 'maintenanceEvent', field: 'vehicleId', id: vehicleId },
];

/** @type {import('../records/defineType.js').FollowUp} */
export const remindersFollowService = {
  needs: serviceBookOf,
  ops(change) {
    const { before, after, tables } = change;
    if (!tables.reminder?.size) return [];
    const jobs = after ? jobsInForce(tables, after, before) : [];
    const undone = before ? jobsOf(before).filter((job) => !jobs.includes(job)) : [];
    return [...undone.flatMap((job) => undoneJobOps(change, job)), ...jobs.flatMap((job) => doneJobOps(change, job))];
  },
};

/** A paper that two phones each added is renewed once. One with another date may be a second policy, so it stays. */
function twinPaperOps({ vehicleId, type, title, dueDate, doneAt }, tables) {
  const twins = doneAt
    ? openRemindersFor(tables, vehicleId, { type, title }).filter((one) => one.dueDate === dueDate)
    : [];
  return twins.flatMap(({ id }) => write('reminder', id, { doneAt }));
}

/**
 * Of two open reminders for one job, the one that began later stands, or else one that is reopened on purpose. The other
 * is closed and not deleted, so nothing that was typed is lost.
 * @type {import('../records/defineType.js').FollowUp}
 */
export const oneOpenReminder = {
  needs: serviceBookOf,
  ops({ before, after, tablesBefore, tables }) {
    if (isPaper(after?.type)) return before && !before.doneAt ? twinPaperOps(after, tablesBefore) : [];
    if (!after || after.doneAt) return [];
    if (before && !before.doneAt && before.vehicleId === after.vehicleId && isSameJob(before, after)) return [];
    const rivals = openRemindersFor(tables, after.vehicleId, after).filter(({ id }) => id !== after.id);
    const startOf = (one) => tables.maintenanceEvent?.get(one.maintenanceId)?.date ?? indiaDay(one.createdAt);
    const latestFirst = (a, b) => compareDates(startOf(b), startOf(a)) || compareDates(b.createdAt, a.createdAt);
    const [winner, ...replaced] = before ? [after, ...rivals] : [after, ...rivals].sort(latestFirst);
    return replaced.flatMap(({ id }) => write('reminder', id, { doneAt: winner.createdAt }));
  },
};
