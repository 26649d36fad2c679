// What an erased member logged stays with the vehicle, without their name, notes or times of day.
import { indiaDay } from '../dates/index.js';
import { drivenAfter } from '../odometer/index.js';
import { withoutIds } from '../records/index.js';

const MOMENT_FIELDS = ['createdAt', 'odometerAt', 'startedAt', 'endedAt', 'doneAt', 'retargetedAt'];
const NOTE_FIELDS = ['note', 'notes'];
const PHOTO_FIELDS = ['receiptPhotoId', 'photoIds'];
const STEP_MS = 1000;

/** Anyone may settle or move a reminder, and nothing says who did, so those moments count as the member's too. */
const isTheirs = (record, field, userId) => record.loggedBy === userId || ['doneAt', 'retargetedAt'].includes(field);

/** Each of their moments becomes the earliest of its day that keeps its order, so that no figure changes. */
function blurredMoments(entries, readingMoments, userId) {
  const isFixed = new Map();
  for (const { record } of entries) {
    for (const field of MOMENT_FIELDS.filter((name) => record[name])) {
      isFixed.set(record[field], isFixed.get(record[field]) || !isTheirs(record, field, userId));
    }
  }
  // A reading that was taken during another person's drive splits that drive, and is no secret from them.
  const othersDrives = entries.filter(({ type, record }) => type === 'drive' && record.loggedBy !== userId);
  for (const at of readingMoments.filter((moment) => !isFixed.get(moment))) {
    isFixed.set(
      at,
      othersDrives.some(({ record }) => record.startedAt < at && at < record.endedAt),
    );
  }
  const blurred = new Map();
  let lastMs = 0;
  for (const moment of [...isFixed.keys()].sort()) {
    const earliestMs = Math.max(lastMs + STEP_MS, Date.parse(`${indiaDay(moment)}T00:00+05:30`));
    lastMs = isFixed.get(moment) ? Date.parse(moment) : Math.min(Date.parse(moment), earliestMs);
    blurred.set(moment, new Date(lastMs).toISOString());
  }
  return blurred;
}

/** A `progress` that tells nothing but how far the drive had come at each reading that was taken during it. */
function blurredProgress(drive, readingMoments, blurred) {
  const secondsTo = (moment) => (Date.parse(blurred.get(moment)) - Date.parse(blurred.get(drive.startedAt))) / 1000;
  const metresBy = (moment) =>
    Math.round((drive.distanceKm - drivenAfter({ ...drive, status: 'completed' }, moment)) * 1000);
  const during = readingMoments.filter((moment) => moment > drive.startedAt && moment < drive.endedAt);
  if (!during.length) return [];
  const marks = during.flatMap((moment) =>
    [Math.floor, Math.ceil].flatMap((round) => [round(secondsTo(moment)), metresBy(moment)]),
  );
  return [...marks, Math.ceil(secondsTo(drive.endedAt)) + 1, metresBy(drive.endedAt)];
}

/**
 * The fields to overwrite so that a vehicle's records forget a person, as `{ type, id, fields }`.
 * @param {{ type: string, record: object }[]} entries All that anyone has logged on the vehicle.
 * @param {Set<string>} [photoIds] The person's own photos. Those that the owner added to their entries stay.
 */
export function fieldsForgetting(entries, userId, photoIds = new Set()) {
  const readingMoments = [...new Set(entries.flatMap(({ record }) => record.odometerAt ?? []))].sort();
  const blurred = blurredMoments(entries, readingMoments, userId);
  return entries.flatMap(({ type, record }) => {
    const moments = MOMENT_FIELDS.filter((field) => record[field] && isTheirs(record, field, userId));
    const fields = Object.fromEntries(moments.map((field) => [field, blurred.get(record[field])]));
    if (record.loggedBy === userId) {
      fields.loggedBy = null;
      for (const name of NOTE_FIELDS) if (name in record) fields[name] = null;
      for (const name of PHOTO_FIELDS)
        if (name in record) fields[name] = withoutIds(record[name], (id) => photoIds.has(id));
      if (record.progress) fields.progress = blurredProgress(record, readingMoments, blurred);
    }
    return moments.length ? [{ type, id: record.id, fields }] : [];
  });
}
