import { z } from 'zod';
import { day, moment, odometerKm } from '../../fields/index.js';
import { readingMoment } from '../../odometer/index.js';

/** What services and expenses have in common: a day, and perhaps an odometer reading taken on it. */
export const readingFields = {
  date: day,
  odometerKm: odometerKm.nullable(),
  odometerAt: moment.nullable(),
  // False if the author was not asked about lowering the odometer: a higher reading that they had not seen then stands.
  mayLower: z.boolean().nullable(),
};

/** Times a new or re-dated reading. Correcting the number alone leaves the moment at which it was read. */
export function stampReading(set, { before, now, today }) {
  const entry = { ...before, ...set };
  const isTimed = before?.odometerAt && entry.date === before.date;
  if (entry.odometerKm == null || isTimed || !day.safeParse(entry.date).success) return {};
  return { odometerAt: readingMoment(entry.date, now, today) };
}
