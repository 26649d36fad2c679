import { id } from '@pahiya/core/fields';
import { z } from 'zod';
import { forbidden, invalidIssues, notFound, suspended } from '../errors.js';
import { createKeyedQueue } from '../keyedQueue.js';
import { authenticate } from '../services/auth/accessTokens.js';
import { requireHandle } from '../services/community/people.js';
import { networkOf } from '../services/rateLimit.js';
import { parseJson, receiveJson } from './jsonBody.js';

/**
 * @typedef {object} Route Its schemas check the request, and also describe it in /openapi.json.
 * @property {'get' | 'post' | 'put' | 'patch' | 'delete'} method
 * @property {string} path
 * @property {keyof AUDIENCES} who
 * @property {string} summary
 * @property {z.ZodType} [params] By default, each is an id.
 * @property {z.ZodType} [query]
 * @property {z.ZodType} [body]
 * @property {z.ZodType} [reply] With none, the route answers 204.
 * @property {number} [status]
 * @property {boolean} [oneAtATime] For a heavy route: one caller's calls to it wait for each other.
 * @property {boolean} [queuesVisitors] For a heavy route that needs no token. Each network waits as an account does,
 *   and all of them together get one account's share of the pool.
 * @property {string} [consumes] A media type other than JSON. `before` then brings its parser.
 * @property {string} [produces] A media type other than JSON. `handle` then writes `res` itself.
 * @property {(ctx: object) => Function[]} [before] Middleware that runs once the caller is admitted.
 * @property {(call: { ctx, user, params, query, body, req, res }) => unknown} handle Gives the reply. `user` is the
 *   caller's row, as `runSql` reads it.
 */

// One account's requests can use this much of the database pool at once. Its others wait their turn.
const POOL_SHARE = 0.25;
const MAX_WAITING = 200;

const takesJson = ({ body, consumes }) => Boolean(body) && !consumes;

function requireActive(user) {
  if (user.deletionRequestedAt) throw forbidden('This account is being deleted. Cancel that first.');
}

function requireMember(user) {
  requireActive(user);
  if (user.suspended) throw suspended();
}

/** Who may call a route. All but `anyone` need a valid access token. */
const AUDIENCES = {
  anyone: null,
  anyAccount: () => {},
  signedIn: requireActive,
  member(user) {
    requireMember(user);
    requireHandle(user);
  },
  staff(user) {
    requireMember(user);
    if (user.role !== 'platformModerator') throw forbidden('This is for staff only.');
  },
};

export const paramsSchemaOf = (route) =>
  route.params ?? z.object(Object.fromEntries([...route.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, id])));

function parse(schema, input) {
  if (!schema) return undefined;
  const { data, error } = schema.safeParse(input ?? {});
  if (error) throw invalidIssues(error.issues);
  return data;
}

const admit = (ctx, allow) => async (req, res, next) => {
  res.set('Cache-Control', 'no-store');
  if (allow) {
    req.user = await authenticate(ctx, req.get('Authorization'));
    allow(req.user);
  }
  next();
};

function answer(ctx, route, callerQueue) {
  const paramsSchema = paramsSchemaOf(route);
  const routeQueue = createKeyedQueue({ atOnce: route.oneAtATime ? 1 : Infinity, maxWaiting: MAX_WAITING });

  async function respond(req, res) {
    const { data: params } = paramsSchema.safeParse(req.params);
    if (!params) throw notFound();
    const query = parse(route.query, req.query);
    const body = parse(route.body, takesJson(route) ? parseJson(req.body) : req.body);
    const result = await route.handle({ ctx, user: req.user, params, query, body, req, res });
    if (route.produces) return;
    if (route.reply) res.status(route.status ?? 200).json(result);
    else res.status(204).end();
  }

  return async (req, res) => {
    if (!req.user && !route.queuesVisitors) return respond(req, res);
    // A place is taken once the body is here and left once a download starts, so a slow phone never blocks its owner.
    let responding;
    function start() {
      const downloadStarts = new Promise((resolve) => res.once('pipe', resolve));
      responding = respond(req, res);
      return Promise.race([responding, downloadStarts]);
    }
    const caller = req.user?.id ?? networkOf(req.ip);
    const takePlace = req.user ? start : () => callerQueue('visitors', start);
    await routeQueue(caller, () => callerQueue(caller, takePlace));
    return responding;
  };
}

/** @param {Route[]} routes */
export function mountRoutes(app, ctx, routes) {
  const atOnce = Math.ceil(ctx.settings.DATABASE_POOL_SIZE * POOL_SHARE);
  const callerQueue = createKeyedQueue({ atOnce, maxWaiting: MAX_WAITING });
  for (const route of routes) {
    if (!Object.hasOwn(AUDIENCES, route.who)) throw new Error(`${route.method} ${route.path} must say who may call it`);
    const json = takesJson(route) ? [receiveJson(route.who === 'anyone' ? '100kb' : '2mb')] : [];
    const before = route.before?.(ctx) ?? [];
    app[route.method](
      route.path,
      admit(ctx, AUDIENCES[route.who]),
      ...json,
      ...before,
      answer(ctx, route, callerQueue),
    );
  }
}
