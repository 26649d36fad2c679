import { daysBetween } from '../dates/index.js';

export const DUE_WITHIN_DAYS = 7;
export const DUE_WITHIN_KM = 500;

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
  return reminder.snoozedUntil > present.today ? 'snoozed' : urgencyOf(remainingOf(reminder, present));
}
