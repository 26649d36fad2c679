// What a new vehicle's page asks, each named by the reminder that its answer sets.
import { recordsLinkedTo } from '../records/tables.js';
import { estimatedKmOn } from '../reminders/estimatedKm.js';
import { suggestedInterval } from '../reminders/intervals.js';
import { isPaper, typesFor } from '../reminders/kinds.js';
import { paperReminderOps } from '../reminders/papers.js';
import { openRemindersFor } from './jobs.js';
import { serviceOps } from './serviceOps.js';

export const FIRST_QUESTIONS = ['insurance', 'puc', 'generalService'];

/** The questions, `from` that one on, that suit a vehicle and that nothing has answered, such as a plate lookup. */
export const unansweredQuestions = (tables, vehicle, from) =>
  typesFor(vehicle, FIRST_QUESTIONS.slice(FIRST_QUESTIONS.indexOf(from))).filter(
    (type) => !openRemindersFor(tables, vehicle.id, { type }).length,
  );

/** `date` is when a paper ends, or when the last service was. That service is logged, and the next counts from it. */
export function firstAnswerOps(tables, vehicle, { type, date, odometerKm }, maker) {
  const vehicleId = vehicle.id;
  if (isPaper(type)) {
    const reminders = recordsLinkedTo(tables.reminder, 'vehicleId', vehicleId);
    return paperReminderOps(vehicle, { [type]: date }, { reminders, newId: maker.newId });
  }
  const estimatedKm = odometerKm == null ? estimatedKmOn(tables, vehicleId, date, maker.today) : null;
  const repeats = { [type]: suggestedInterval(type, vehicle, date) };
  return serviceOps(tables, { set: { vehicleId, date, odometerKm, estimatedKm }, jobs: [type], repeats }, maker);
}
