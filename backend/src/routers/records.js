import { indiaDay } from '@pahiya/core/dates';
import { id, moment } from '@pahiya/core/fields';
import { checkOp, isServerMade, RECORD_TYPES } from '@pahiya/core/records';
import { z } from 'zod';
import { pageOf } from '../services/paging.js';
import { getRecord, listRecords, pagingOf } from '../services/records/read.js';
import { createRecord, deleteRecord, updateRecord } from '../services/records/write.js';

// The body is described field by field, but checked whole by the same service that checks synced changes.
const described = (fields, required) =>
  z.looseObject({}).meta({ ...z.toJSONSchema(z.object(fields).partial(), { io: 'input' }), required });

/** The fields that a new record is refused without. */
function requiredOf(type) {
  const now = new Date().toISOString();
  const { issues = [] } = checkOp({ type, set: {} }, { now, today: indiaDay(now) });
  return issues.map(({ path }) => path[0]);
}

export function recordReply(type) {
  const { fields, readOnly } = RECORD_TYPES[type];
  return z.object({ id, ownerId: id, ...fields, ...readOnly, updatedAt: moment });
}

function routesFor([type, { path, fields, links }]) {
  const reply = recordReply(type);
  const filters = links.filter(({ isList }) => !isList).map(({ field }) => [field, id.optional()]);
  const one = `${path}/:id`;
  return [
    {
      method: 'get',
      path,
      summary: `Your ${type} records, newest first`,
      query: z.object({ ...pagingOf(type).query, ...Object.fromEntries(filters) }),
      reply: pageOf(reply),
      handle: ({ ctx, user, query }) => listRecords(ctx, user, type, query),
    },
    {
      method: 'post',
      path,
      summary: `Add one ${type}`,
      body: described({ id, ...fields }, requiredOf(type)),
      reply,
      status: 201,
      handle: ({ ctx, user, body }) => createRecord(ctx, user, type, body),
    },
    {
      method: 'get',
      path: one,
      summary: `One ${type} of yours`,
      reply,
      handle: ({ ctx, user, params }) => getRecord(ctx, user, type, params.id),
    },
    {
      method: 'patch',
      path: one,
      summary: `Change the given fields of one ${type}`,
      body: described(fields),
      reply,
      handle: ({ ctx, user, params, body }) => updateRecord(ctx, user, type, params.id, body),
    },
    {
      method: 'delete',
      path: one,
      summary: `Delete one ${type}, and whatever cannot exist without it`,
      handle: ({ ctx, user, params }) => deleteRecord(ctx, user, type, params.id),
    },
  ]
    .filter(({ method }) => method === 'get' || !isServerMade(type))
    .map((route) => ({ who: 'signedIn', ...route }));
}

export default Object.entries(RECORD_TYPES).flatMap(routesFor);
