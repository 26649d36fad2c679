import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { conflict } from '../errors.js';

/** The `seen` of an edit's body, for these fields. */
export const seenSchema = (fields) =>
  z
    .object(Object.fromEntries(Object.keys(fields).map((name) => [name, z.unknown().optional()])))
    .optional()
    .describe('The fields as they were when editing began. The edit is refused if it would overwrite a newer value');

/** Refuses an `edit` that would overwrite what someone changed after it was `seen`, giving those values as `current`. */
export function refuseStaleEdit(stored, edit, seen = {}) {
  const differs = (name, values) => !isDeepStrictEqual(stored[name], values[name]);
  const names = Object.keys(edit).filter((name) => name in seen && differs(name, seen) && differs(name, edit));
  if (!names.length) return;
  throw conflict('stale', 'Someone else changed this while you were editing, so nothing was saved.', {
    current: Object.fromEntries(names.map((name) => [name, stored[name]])),
  });
}
