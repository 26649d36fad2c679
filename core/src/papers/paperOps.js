// Each takes a Paper (see papers.js). One that is new needs only its `id`, `type` and `vehicleId`.
import { erase, write } from '../maintenance/ops.js';
import { derivedId, pickFields } from '../records/index.js';
import { renewalOps, suggestedInterval } from '../reminders/index.js';
import { PAPER_DETAILS, paperIdFor } from './papers.js';

const isLicence = ({ type }) => type === 'licence';

const recordOps = ({ id, type, vehicleId, title, record, reminder }, fields) =>
  write('paper', id, { ...(!record && { type, vehicleId, title }), reminderId: reminder?.id, ...fields }, record);

function expiryOps({ type, vehicleId, reminder }, { title, validUntil: dueDate }, { vehicle, newId }) {
  if (!dueDate) return reminder ? [erase('reminder', reminder)] : [];
  if (reminder) return write('reminder', reminder.id, { title, ...newExpiry(reminder, dueDate) }, reminder);
  const { everyMonths } = suggestedInterval(type, vehicle, dueDate);
  return write('reminder', newId(), { vehicleId, type, title, dueDate, everyMonths });
}

// A snooze was chosen for the old date.
const newExpiry = (reminder, dueDate) => (reminder?.dueDate === dueDate ? {} : { dueDate, snoozedUntil: null });

/** Saves a paper's `title`, `validUntil` and details. Giving it a date, or taking that away, sets or ends its reminder. */
export function paperOps(paper, values, maker) {
  const details = pickFields(values, PAPER_DETAILS);
  if (isLicence(paper)) {
    return write(
      'licence',
      paper.id,
      { ...details, ...newExpiry(paper.record, values.validUntil ?? null) },
      paper.record,
    );
  }
  const expiry = expiryOps(paper, values, maker);
  const reminderId = values.validUntil ? (paper.reminder ?? expiry[0]).id : null;
  return [...expiry, ...recordOps(paper, { title: values.title, ...details, reminderId })];
}

/** Adds one copy's record, last, and the paper's own if it was only a date. */
export function copyOps(paper, { id, format }) {
  if (isLicence(paper)) return write('licenceCopy', id, { licenceId: paper.id, format });
  return [...recordOps(paper), ...write('paperCopy', id, { vehicleId: paper.vehicleId, paperId: paper.id, format })];
}

/** Deletes a paper with its reminder and its copies. Its history stays. */
export function paperDeletionOps(paper) {
  if (isLicence(paper)) return [erase('licence', paper)];
  return [paper.record && erase('paper', paper), paper.reminder && erase('reminder', paper.reminder)].filter(Boolean);
}

/**
 * Puts a paper and its copies into history, and gives the `ops` and the next one's `id`, which is the same on every
 * phone. `renewal` is as for `renewalOps`, with the new paper's details.
 */
export function paperRenewal(paper, vehicle, renewal, now) {
  const { reminder, type, vehicleId, title } = paper;
  const nextId = derivedId(reminder.id, 'next');
  const details = pickFields(renewal, PAPER_DETAILS);
  const suggested = (renewal.suggested ?? []).map((name) => (name === 'validUntil' ? 'dueDate' : name));
  if (isLicence(paper)) {
    const next = { type, id: nextId, set: { ...details, dueDate: renewal.validUntil }, suggested };
    return { id: nextId, ops: [...write(type, paper.id, { doneAt: now }), next] };
  }
  const id = paperIdFor(nextId);
  const next = { type: 'paper', id, set: { type, vehicleId, title, ...details, reminderId: nextId }, suggested };
  return { id, ops: [...renewalOps(reminder, vehicle, renewal, now), ...(paper.record ? recordOps(paper) : []), next] };
}
