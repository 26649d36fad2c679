import { addDays, daysBetween } from '../dates/index.js';
import { isPaper } from './kinds.js';

export const DUE_WITHIN_DAYS = 7;
export const DUE_WITHIN_KM = 500;
const SNOOZE_LENGTHS = [1, 3, 7, 30];

/** How close a job's kilometres must be before the owner is told. One that comes round every 500 km is always due. */
export const warningKm = ({ everyKm }) => Math.min(DUE_WITHIN_KM, (everyKm ?? Infinity) / 5);

/** Days and kilometres to go: negative once passed, and Infinity where there is no such target. */
export const remainingOf = ({ dueDate, dueOdometerKm }, { today, odometerKm }) => ({
  daysLeft: dueDate ? daysBetween(today, dueDate) : Infinity,
  kmLeft: (dueOdometerKm ?? Infinity) - odometerKm,
});

/** How pressing so many days and kilometres are, snoozes aside. */
export function urgencyOf({ daysLeft = Infinity, kmLeft = Infinity }) {
  if (daysLeft < 0 || kmLeft < 0) return 'overdue';
  return daysLeft <= DUE_WITHIN_DAYS || kmLeft <= DUE_WITHIN_KM ? 'due' : 'upcoming';
}

export function reminderStatus(reminder, present) {
  if (reminder.doneAt) return 'done';
  const remaining = remainingOf(reminder, present);
  // Driving without a paper is an offence, so a snooze hides neither its last day nor its expiry.
  const isExpiring = isPaper(reminder.type) && remaining.daysLeft <= 0;
  return reminder.snoozedUntil > present.today && !isExpiring ? 'snoozed' : urgencyOf(remaining);
}

/** The days that a reminder can be snoozed until. None is past the expiry of a paper that is still valid. */
export function snoozeDays({ type, dueDate }, today) {
  const days = SNOOZE_LENGTHS.map((length) => addDays(today, length));
  const isValidPaper = isPaper(type) && dueDate > today;
  return isValidPaper ? [...new Set(days.map((day) => (day < dueDate ? day : dueDate)))] : days;
}
