import { z } from 'zod';
import { moment } from '../fields/index.js';
import album from './types/album.js';
import buildEntry from './types/buildEntry.js';
import expense from './types/expense.js';
import maintenanceEvent from './types/maintenanceEvent.js';
import photo from './types/photo.js';
import reminder from './types/reminder.js';
import savedPlace from './types/savedPlace.js';
import trip from './types/trip.js';
import vehicle from './types/vehicle.js';

/**
 * A record type declares:
 * - `path`: its REST route.
 * - `fields`: what an owner may set. A nullable field defaults to null; `defaults` holds the others.
 * - `shown`: fields that only the server writes or works out. They are ignored when sent.
 * - `links`: fields that name other records. With `cascade` the record goes when that one does; otherwise the link
 *   is cleared. `shares` maps fields that are kept equal on both records.
 * - `prepare(set, { before, now, today })`: fields that follow from the ones set.
 * - `checks`: refinements over the whole record.
 */
function define({ fields, defaults, shown = {}, links = {}, checks = [], prepare = () => ({}), path }) {
  const shape = { ...fields, createdAt: moment };
  const nullable = Object.keys(fields).filter((name) => fields[name] instanceof z.ZodNullable);
  return {
    path,
    shown,
    prepare,
    fields: shape,
    links: Object.entries(links).map(([field, link]) => ({ field, ...link })),
    defaults: { ...Object.fromEntries(nullable.map((name) => [name, null])), ...defaults },
    schema: checks.reduce((schema, check) => schema.refine(...check), z.strictObject(shape)),
  };
}

const declared = { vehicle, album, photo, trip, savedPlace, maintenanceEvent, buildEntry, expense, reminder };

/** Every record that is kept on the device and synced. A type comes after those that it cannot exist without. */
export const RECORD_TYPES = Object.fromEntries(Object.entries(declared).map(([type, spec]) => [type, define(spec)]));
