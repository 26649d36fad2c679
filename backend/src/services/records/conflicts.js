import { applyOps, isUnseenBy, lastEditOf, pickFields } from '@pahiya/core/records';
import { conflict } from '../../errors.js';

const MOST_NAMED = 20;

const MESSAGES = {
  editedElsewhere: 'A field was given another value elsewhere.',
  deletedElsewhere: 'The record was deleted elsewhere.',
  wouldDelete: 'This would delete something that was added or edited elsewhere.',
};

/** A refusal that the change's author must settle. `disputed` lists its ops as `{ id, fields? }`. */
export const conflictOf = (kind, details) => conflict('conflict', MESSAGES[kind], { kind, ...details });

/** Those of the records that hold something which an author has not seen, as `{ type, id, isNew }`. */
export const unseenAmong = (versions, author) =>
  versions
    .filter(({ edits }) => edits.some((edit) => isUnseenBy(author, edit)))
    .map(({ type, id, edits }) => ({ type, id, isNew: isUnseenBy(author, lastEditOf(edits, 'createdAt')) }));

/** The parts of a change that delete any of the `records`: a deletion, or a field such as a bill's cleared cost. */
export function partsThatDelete(records, ops, tables) {
  function countLeftBy(part) {
    const after = applyOps(tables, part);
    return records.filter(({ type, id }) => after[type].has(id)).length;
  }
  // A deletion also takes what the same change has moved under it.
  const writes = ops.filter((op) => !op.delete);
  const deletesAny = (op) =>
    records.some(({ id }) => id === op.id) || countLeftBy([...writes, op]) < countLeftBy(writes);
  return ops.flatMap((op) => {
    if (op.delete) return deletesAny(op) ? { id: op.id } : [];
    const edited = op.create ? [] : Object.keys(op.set);
    const fields = edited.filter((name) => countLeftBy([{ ...op, set: pickFields(op.set, [name]) }]) < records.length);
    return fields.length ? { id: op.id, fields } : [];
  });
}

export const wouldDelete = (disputed, unseen) =>
  conflictOf('wouldDelete', { disputed, unseen: unseen.slice(0, MOST_NAMED), unseenCount: unseen.length });
