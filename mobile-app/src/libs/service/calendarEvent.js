import { DUE_WITHIN_DAYS } from '@pahiya/core/reminders';
import ical from 'ical-generator';

// Seconds before the day begins, so that each rings at 09:00: a week ahead, and on the day before.
const ALARMS = [DUE_WITHIN_DAYS, 1].map((days) => ({ type: 'display', trigger: (days * 24 - 9) * 3600 }));

/** An .ics file of one all-day event. It has the reminder's id, so adding it again makes no second one. */
export const calendarEvent = ({ id, dueDate }, summary) =>
  ical({
    prodId: { company: 'Pahiya', product: 'Reminders' },
    events: [{ id, summary, start: new Date(dueDate), allDay: true, alarms: ALARMS }],
  }).toString();
