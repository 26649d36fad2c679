import { daysBetween } from '../dates/index.js';

export const DUE_WITHIN_DAYS = 7;
export const DUE_WITHIN_KM = 500;

export function reminderStatus(reminder, { today, odometerKm }) {
  if (reminder.doneAt) return 'done';
  if (reminder.snoozedUntil > today) return 'snoozed';
  const daysLeft = reminder.dueDate ? daysBetween(today, reminder.dueDate) : Infinity;
  const kmLeft = (reminder.dueOdometerKm ?? Infinity) - odometerKm;
  if (daysLeft < 0 || kmLeft < 0) return 'overdue';
  return daysLeft <= DUE_WITHIN_DAYS || kmLeft <= DUE_WITHIN_KM ? 'due' : 'upcoming';
}
