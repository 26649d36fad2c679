import { z } from 'zod';
import { id, rule } from '../fields/index.js';
import { RECORD_TYPES } from './recordTypes.js';
import { idsIn } from './tables.js';

/**
 * @typedef {object} Op One write to one record. It has either `set` or `delete`.
 * @property {string} type
 * @property {string} id
 * @property {object} [set] The fields to write.
 * @property {true} [delete]
 * @property {true} [create] Added by `checkOp` when the record is new. Without it, `set` makes no record.
 * @property {object} [was] On an edit from a device, the values that it replaces.
 * @property {string} [partnerId] On such an edit, the other half of its bill, if the values are copied there.
 * @property {string} [sourceId] The record of an earlier op, from which a rule makes this one.
 * @property {string[] | 'all'} [suggested] Fields that the app filled in. They give way to another phone's values.
 * @property {?string} [loggedBy] When a vehicle's owner brings back another person's entry, who had logged it.
 * @property {true} [byServer] On the server's own writes to the types that it alone makes.
 * @property {true} [isCascade] On a deletion that the server makes as part of a larger one. It starts no rule.
 * @property {true} [overRest] Added by the REST routes, for rules that trust a script more than a phone's old entry.
 *
 * @typedef {object} Change One action of one person, applied whole or not at all.
 * @property {string} id
 * @property {Op[]} ops
 * @property {string} [device] Where it was made. Without it, the change is a plain write, which simply applies.
 * @property {string | 0} [seen] The cursor of the last whole pull that its author had before them.
 */

export const MAX_OPS_PER_CHANGE = 100;
export const MAX_OPS_PER_REQUEST = 500;
export const MAX_RECORDS_PER_REPLY = 2000;

const opSchema = z
  .object({
    type: z.string().max(40),
    id,
    set: z.record(z.string(), z.unknown()).optional(),
    delete: z.literal(true).optional(),
    create: z.literal(true).optional(),
    loggedBy: id.nullish(),
    was: z.record(z.string(), z.unknown()).optional(),
    partnerId: id.optional(),
    sourceId: id.optional(),
    suggested: z.union([z.literal('all'), z.array(z.string()).max(100)]).optional(),
  })
  .refine((op) => Boolean(op.set) !== Boolean(op.delete), rule('invalid', 'An op has either set or delete'));

export const changeSchema = z.object({
  id,
  device: id.optional(),
  ops: z.array(opSchema).min(1).max(MAX_OPS_PER_CHANGE),
});

/** The part of a device's stored change that the server is sent. */
export const toWire = ({ id, ops, device, seen }) => ({ id, ops, device, seen });

/** Release 1.0 marks no creation, but only a creation of its sets `createdAt`. */
export const fromRelease1 = (op) => (op.set?.createdAt ? { ...op, create: true } : op);

export const isRecordType = (type) => Object.hasOwn(RECORD_TYPES, type);

/** The links that an op sets. */
export const linksSetBy = ({ type, set }) =>
  set && isRecordType(type) ? RECORD_TYPES[type].links.filter(({ field }) => set[field]) : [];

/** Every record that ops touch or name. */
export const idsNamedBy = (ops) =>
  ops.flatMap((op) => [op.id, ...linksSetBy(op).flatMap(({ field }) => idsIn(op.set[field]))]);

/**
 * Walks changes in order, and tells which must not overtake those that have stopped: one that touches their records or
 * what rules make from them, names a record that they make, or deletes a record that they may be moving something out of.
 */
export function createBlocker({ mayCreate = (op) => op.create } = {}) {
  const touched = new Set();
  const unmade = new Set();
  const parentTypes = new Set();
  const mustWait = (op) =>
    touched.has(op.id) ||
    touched.has(op.sourceId) ||
    (op.delete ? parentTypes.has(op.type) : idsNamedBy([op]).some((named) => unmade.has(named)));
  return {
    add({ ops }) {
      for (const op of ops) {
        touched.add(op.id);
        if (op.partnerId) touched.add(op.partnerId);
        if (mayCreate(op)) unmade.add(op.id);
        if (!op.create) linksSetBy(op).forEach(({ to, cascade }) => cascade && parentTypes.add(to));
      }
    },
    blocks: ({ ops }) => touched.size > 0 && ops.some(mustWait),
  };
}
