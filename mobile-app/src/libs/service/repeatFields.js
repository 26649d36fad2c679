// The Maintenance Form has three fields for each job: whether to remind of the next one, and after how long and how far.
import { followUpOf, jobsOf } from '@pahiya/core/maintenance';
import { hasTarget, SERVICE_TYPES, suggestedInterval, targetsAfter } from '@pahiya/core/reminders';

const ROUTINE_JOBS = ['oilChange', 'generalService'];

export const namesFor = (job) => ({ remind: `${job}Remind`, everyMonths: `${job}Months`, everyKm: `${job}Km` });

/** `{ remind, everyMonths, everyKm }` under one job's field names. */
export const named = (job, parts) =>
  Object.fromEntries(Object.entries(parts).map(([part, value]) => [namesFor(job)[part], value]));

export const forEveryJob = (partsOf) => Object.assign({}, ...SERVICE_TYPES.map((job) => named(job, partsOf(job))));

/** The interval that the form's values hold for a job, or null if its reminder is off. */
export function intervalIn(values, job) {
  const { remind, everyMonths, everyKm } = namesFor(job);
  return values[remind] ? { everyMonths: values[everyMonths], everyKm: values[everyKm] } : null;
}

export const nextTargets = ({ date, odometerKm }, interval) => targetsAfter({ date, km: odometerKm }, interval);

/** A job's fields before the owner touches them: the interval that it has run on so far, or else the usual one. */
export function suggestedRepeat(tables, visit, job) {
  const { next, closes } = followUpOf(tables, visit, job);
  const running = next ?? closes[0];
  const saved = tables.maintenanceEvent?.get(visit.id);
  const { everyMonths, everyKm } =
    running?.everyMonths || running?.everyKm
      ? running
      : suggestedInterval(job, tables.vehicle.get(visit.vehicleId), visit.date);
  const isExpected = Boolean(running) || (ROUTINE_JOBS.includes(job) && !(saved && jobsOf(saved).includes(job)));
  const canCount = hasTarget(nextTargets(visit, { everyMonths, everyKm }));
  return { remind: Boolean(next) || (isExpected && canCount), everyMonths, everyKm };
}
