import { id } from '@pahiya/core/fields';
import express from 'express';
import { z } from 'zod';
import { forbidden, invalidIssues, notFound, suspended } from '../errors.js';
import { authenticate } from '../services/auth/accessTokens.js';
import { requireHandle } from '../services/community/people.js';

const readJson = express.json({ limit: '2mb' });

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

/** A route's path parameters are ids unless it says otherwise. */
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

function answer(ctx, route) {
  const paramsSchema = paramsSchemaOf(route);
  return async (req, res) => {
    const { data: params } = paramsSchema.safeParse(req.params);
    if (!params) throw notFound();
    const input = { params, query: parse(route.query, req.query), body: parse(route.body, req.body) };
    const result = await route.handle({ ctx, user: req.user, ...input, req, res });
    if (route.produces) return;
    if (route.reply) res.status(route.status ?? 200).json(result);
    else res.status(204).end();
  };
}

/**
 * A route is `{ method, path, who, summary, params?, query?, body?, reply?, status?, handle }`, with zod schemas.
 * `handle({ ctx, user, params, query, body, req, res })` returns the reply; a route with no `reply` answers 204.
 * A route that `produces` another media type writes `res` itself. One that `consumes` another brings its own parser
 * in `before(ctx)`, a list of middleware that runs once the caller is admitted.
 */
export function mountRoutes(app, ctx, routes) {
  for (const route of routes) {
    if (!Object.hasOwn(AUDIENCES, route.who)) throw new Error(`${route.method} ${route.path} must say who may call it`);
    const parsers = [...(route.body && !route.consumes ? [readJson] : []), ...(route.before?.(ctx) ?? [])];
    app[route.method](route.path, admit(ctx, AUDIENCES[route.who]), ...parsers, answer(ctx, route));
  }
}
