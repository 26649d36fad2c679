import { compareDates } from '../dates/index.js';
import { isSameJob } from '../maintenance/index.js';
import { derivedId, recordsLinkedTo, recordsOf } from '../records/index.js';
import { isPaper, VEHICLE_PAPER_TYPES } from '../reminders/index.js';

/**
 * @typedef {object} Paper One issue of a document, put together from its records. A renewal makes another.
 * @property {string} id Its record's id, or the one that every phone will give that record.
 * @property {string} type One of `VEHICLE_PAPER_TYPES`, or 'licence'.
 * @property {?string} vehicleId Null for a licence.
 * @property {?string} title
 * @property {?string} number
 * @property {?string} issuer
 * @property {?string} helpline
 * @property {?string} validUntil
 * @property {boolean} isPast Whether it has been renewed.
 * @property {object[]} copies Its copy records in the order of their pages, each with its record `type`.
 * @property {object} [record] Its `paper` or `licence` record. A paper that is only a date has none.
 * @property {object} [reminder] The record that holds its expiry.
 */

export const PAPER_DETAILS = ['number', 'issuer', 'helpline'];

// The order in which they are asked for at the roadside.
const ORDER = ['registration', ...VEHICLE_PAPER_TYPES, 'licence'];

export const paperIdFor = (reminderId) => derivedId(reminderId, 'paper');

const copiesOf = (tables, type, field, id) =>
  recordsLinkedTo(tables[type], field, id)
    .map((copy) => ({ ...copy, type }))
    .sort((a, b) => compareDates(a.createdAt, b.createdAt) || compareDates(a.id, b.id));

const paperFrom = (record, reminder) => ({
  id: record?.id ?? paperIdFor(reminder.id),
  title: reminder?.title ?? record?.title ?? null,
  ...Object.fromEntries(PAPER_DETAILS.map((name) => [name, record?.[name] ?? null])),
  validUntil: reminder?.dueDate ?? null,
  isPast: Boolean(reminder?.doneAt),
  record,
  reminder,
});

function vehiclePapersIn(tables) {
  const records = recordsOf(tables.paper);
  const unlinked = new Set(recordsOf(tables.reminder).filter(({ type }) => isPaper(type)));
  records.forEach(({ reminderId }) => unlinked.delete(tables.reminder?.get(reminderId)));

  // A paper that was saved with no date takes the one that a lookup or a reminder gives it later.
  function reminderOf(record) {
    const isItsOwn = (one) => !one.doneAt && one.vehicleId === record.vehicleId && isSameJob(one, record);
    const reminder = tables.reminder?.get(record.reminderId) ?? [...unlinked].find(isItsOwn);
    unlinked.delete(reminder);
    return reminder;
  }

  const stored = records.map((record) => paperFrom(record, reminderOf(record)));
  return [...stored, ...[...unlinked].map((reminder) => paperFrom(undefined, reminder))].map((paper) => {
    const { type, vehicleId } = paper.record ?? paper.reminder;
    return { ...paper, type, vehicleId, copies: copiesOf(tables, 'paperCopy', 'paperId', paper.id) };
  });
}

const licencesIn = (tables) =>
  recordsOf(tables.licence).map((licence) => ({
    ...paperFrom(licence, licence),
    type: 'licence',
    vehicleId: null,
    copies: copiesOf(tables, 'licenceCopy', 'licenceId', licence.id),
  }));

/** @returns {Paper[]} Every paper, past ones too, by type and then the latest first. */
export const papersIn = (tables) =>
  [...vehiclePapersIn(tables), ...licencesIn(tables)].sort(
    (a, b) =>
      ORDER.indexOf(a.type) - ORDER.indexOf(b.type) ||
      compareDates(b.validUntil ?? '', a.validUntil ?? '') ||
      compareDates(a.id, b.id),
  );

/** Whether two papers are issues of one document. */
export const isSameDocument = (a, b) => a.vehicleId === b.vehicleId && isSameJob(a, b);

/**
 * What goes with one vehicle, the licence included: the `current` papers, and the past ones that have copies but are
 * `leftOver`, since the paper whose history they were is gone.
 */
export function gloveboxOf(papers, vehicleId) {
  const own = papers.filter((paper) => paper.vehicleId === vehicleId || paper.type === 'licence');
  const current = own.filter(({ isPast }) => !isPast);
  const isLeftOver = (paper) =>
    paper.isPast && paper.copies.length && !current.some((one) => isSameDocument(one, paper));
  return { current, leftOver: own.filter(isLeftOver) };
}
