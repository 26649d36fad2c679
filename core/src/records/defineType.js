import { z } from 'zod';
import { id, moment } from '../fields/index.js';

/**
 * @typedef {object} TypeDeclaration What a file in `types/` says about one type of record.
 * @property {string} path Its REST route.
 * @property {Object<string, z.ZodType>} fields What an owner may set. A nullable field defaults to null.
 * @property {object} [defaults] The defaults of other fields.
 * @property {Object<string, z.ZodType>} [readOnly] Fields that only the server writes or works out. Ignored when sent.
 * @property {Object<string, Link>} [links] The fields that name other records.
 * @property {Array} [checks] Zod refinements over the whole record.
 * @property {(set, { before, now, today }) => object} [prepare] Fields of the record itself that follow from those set.
 * @property {FollowUp} [followUp] What follows for other records.
 * @property {string[][]} [mergeAsOne] Fields that make sense only together, so two phones' values are never mixed.
 * @property {string[]} [automatic] Stamps and worked-out fields. No one types them, so they never conflict.
 * @property {(field, { set, create, record }) => 'mine' | 'theirs' | undefined} [settle] Decides without a question
 *   between an op's value and one that its author had not seen.
 * @property {string} [publicFlag] The field that shows the record to other people.
 * @property {Sharing} [shared] Without it, a record is its author's alone, even on a shared vehicle.
 *
 * @typedef {object} Sharing The record belongs to its vehicle's owner, and its members see it.
 * @property {'owner' | 'logger' | 'all' | 'server'} changedBy 'logger' is whoever logged it, and the owner.
 * @property {'owner'} [deletedBy] If not the same.
 * @property {string[]} [openFields] Those that any member may set.
 * @property {true} [isPinned] It cannot be moved to another vehicle.
 * @property {false} [isLogged] It has no `loggedBy`.
 *
 * @typedef {object} Link
 * @property {string} to The type that it names. A field that holds an array names several.
 * @property {boolean} [cascade] The record goes when the one that it names does. Otherwise the link is cleared.
 * @property {boolean} [withinVehicle] The link lapses while the two records are on different vehicles.
 * @property {Object<string, string>} [shares] Own fields, each with the other record's field that is kept equal to it.
 *
 * @typedef {object} FollowUp A rule that `applyOps` runs, so that it holds for the app, sync and REST alike.
 * @property {(record, op) => { type: string, field: string, id: string }[]} needs What the server must load for it:
 *   the records of `type` whose `field` (a link, or 'id') is `id`. It is asked of the record before and after the op.
 * @property {({ op, before, after, tablesBefore, tables }) => Op[]} ops Runs for each op on this type, once the whole
 *   change is in `tables`. `before` or `after` is undefined for a creation or a deletion. It gives only what `tables`
 *   still lacks, and takes ids and moments from the records, since device and server each run it at a time of their
 *   own. Its ops are never sent, never conflict, and start no further rule.
 */

/** @param {TypeDeclaration} declaration */
export function defineType({ fields, defaults, readOnly, links = {}, checks = [], ...declaration }) {
  const shape = { ...fields, createdAt: moment };
  const nullable = Object.keys(fields).filter((name) => fields[name] instanceof z.ZodNullable);
  const isLogged = declaration.shared && declaration.shared.isLogged !== false;
  return {
    readOnly: { ...readOnly, ...(isLogged && { loggedBy: id.nullable() }) },
    prepare: () => ({}),
    mergeAsOne: [],
    automatic: [],
    settle: () => undefined,
    ...declaration,
    checks,
    fields: shape,
    links: Object.entries(links).map(([field, link]) => ({
      field,
      isList: fields[field] instanceof z.ZodArray,
      ...link,
    })),
    defaults: { ...Object.fromEntries(nullable.map((name) => [name, null])), ...defaults },
    // A launch reads every type, and most are not written before the app closes.
    schema: z.lazy(() => checks.reduce((schema, check) => schema.refine(...check), z.strictObject(shape))),
    editSchema: z.lazy(() => z.strictObject(shape).partial()),
  };
}

/** @type {(...followUps: FollowUp[]) => FollowUp} */
export const allFollowUps = (...followUps) => ({
  needs: (record, op) => followUps.flatMap(({ needs }) => needs(record, op)),
  ops: (change) => followUps.flatMap(({ ops }) => ops(change)),
});
