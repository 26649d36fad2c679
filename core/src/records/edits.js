// The server's note of who knows what about one record. It needs no clocks, and holds no values.
import { isSameValue } from './checkOp.js';
import { RECORD_TYPES } from './recordTypes.js';

/**
 * @typedef {object} Edit What a person did to a record that still stands. A record's edits are kept newest first.
 * @property {number} counter The account's counter at the time. Whoever has pulled that far has seen it.
 * @property {string[]} devices Those that know of it without a pull, since they made it or wrote the same.
 * @property {string[]} [fields] With none, it is about the whole record. 'createdAt' stands for adding the record.
 *
 * @typedef {object} Author Who made a change. A plain write has none, and counts as having seen everything.
 * @property {string} device
 * @property {number} seen The counter up to which the device had pulled.
 */

export const isUnseenBy = (author, edit) =>
  Boolean(author && edit) && edit.counter > author.seen && !edit.devices.includes(author.device);

export const lastEditOf = (edits, field) => edits.find(({ fields }) => !fields || fields.includes(field));

/** An edit of the whole record, such as a tombstone keeps. */
export const wholeEditBy = (author, counter) => ({ counter, devices: author ? [author.device] : [] });

function withEdit(edits, field, { counter, devices }) {
  const others = edits
    .map((edit) => (edit.fields ? { ...edit, fields: edit.fields.filter((name) => name !== field) } : edit))
    .filter(({ fields }) => !fields || fields.length);
  const alike = others.find((edit) => edit.fields && edit.counter === counter && isSameValue(edit.devices, devices));
  return [{ counter, devices, fields: [...(alike?.fields ?? []), field] }, ...others.filter((edit) => edit !== alike)];
}

/**
 * One reader's edits of a record once an author has `typed` values over the record as it was `before`. Each account has
 * a counter of its own, so what the author had seen is judged by the `authorsEdits`.
 */
export function editsAfter(edits, { type, typed, before, authorsEdits }, author, counter) {
  const own = author ? [author.device] : [];
  return Object.keys(typed).reduce((all, field) => {
    const last = lastEditOf(all, field);
    const wasUnseen = isUnseenBy(author, lastEditOf(authorsEdits, field));
    const isRepeat = before && last && isSameValue(before[field], typed[field]);
    if (field === RECORD_TYPES[type].publicFlag && !typed[field]) {
      // Each "private" must be seen for itself before it can be undone.
      return withEdit(all, field, { counter, devices: isRepeat && wasUnseen ? [] : own });
    }
    // Where two edits were merged, as two additions to a list are, neither author has seen the whole.
    if (!isRepeat) return withEdit(all, field, { counter, devices: wasUnseen ? [] : own });
    return wasUnseen ? withEdit(all, field, { ...last, devices: [...last.devices, ...own] }) : all;
  }, edits);
}
