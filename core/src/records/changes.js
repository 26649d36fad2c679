import { v5 as uuidV5 } from 'uuid';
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
 * @property {true} [overRest] Added by the REST routes, for rules that trust a script more than a phone's old entry.
 *
 * @typedef {object} Change One action of one person, applied whole or not at all.
 * @property {string} id
 * @property {Op[]} ops
 */

export const MAX_OPS_PER_CHANGE = 100;
export const MAX_OPS_PER_REQUEST = 500;
export const MAX_RECORDS_PER_REPLY = 2000;

const ID_NAMESPACE = '3f1d6c0a-8b52-4e7d-9a41-6c2e0b7f5d93';

/** The id of a record that is generated from another, so that two phones generate the same one. */
export const derivedId = (sourceId, purpose) => uuidV5(`${sourceId}/${purpose}`, ID_NAMESPACE);

export const isDerivedId = (recordId) => recordId.split('-')[2].startsWith('5');

const opSchema = z
  .object({
    type: z.string().max(40),
    id,
    set: z.record(z.string(), z.unknown()).optional(),
    delete: z.literal(true).optional(),
  })
  .refine((op) => Boolean(op.set) !== Boolean(op.delete), rule('invalid', 'An op has either set or delete'));

export const changeSchema = z.object({ id, ops: z.array(opSchema).min(1).max(MAX_OPS_PER_CHANGE) });

/** The part of a device's stored change that the server is sent. */
export const toWire = ({ id, ops, device, seen }) => ({ id, ops, device, seen });

export const isRecordType = (type) => Object.hasOwn(RECORD_TYPES, type);

/** The links that an op sets. */
export const linksSetBy = ({ type, set }) =>
  set && isRecordType(type) ? RECORD_TYPES[type].links.filter(({ field }) => set[field]) : [];

/** Every record that ops touch or name. */
export const idsNamedBy = (ops) =>
  ops.flatMap((op) => [op.id, ...linksSetBy(op).flatMap(({ field }) => idsIn(op.set[field]))]);

/** Walks changes in order and tells which must wait because they touch or name the records of a refused one. */
export function createBlocker() {
  const stopped = new Set();
  return {
    add: ({ ops }) => ops.forEach((op) => stopped.add(op.id)),
    blocks: ({ ops }) => stopped.size > 0 && idsNamedBy(ops).some((recordId) => stopped.has(recordId)),
  };
}
