import { randomUUID } from 'node:crypto';
import { RECORD_TYPES } from '@pahiya/core/records';
import supertest from 'supertest';
import { startSession } from '../../backend/src/services/auth/sessions.js';
import { SAMPLES } from './samples.js';

/** `get`, `post`, `put`, `patch` and `delete`, each `(path, body?)`, giving a supertest request. */
export const callerAt = (url, accessToken) =>
  Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((method) => [
      method,
      (path, body) => {
        const request = supertest(url)[method](path);
        if (accessToken) request.auth(accessToken, { type: 'bearer' });
        return body === undefined ? request : request.send(body);
      },
    ]),
  );

/** A signed-in caller, which can also `add` records. */
export function accountAt(url, accessToken) {
  const caller = callerAt(url, accessToken);

  /** Makes a record through its REST route, from a sample with `fields` laid over it. */
  async function add(type, fields) {
    const { status, body } = await caller.post(RECORD_TYPES[type].path, { ...SAMPLES[type](), ...fields });
    if (status !== 201) throw new Error(`Adding a ${type} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }
  return { ...caller, add };
}

/** A signed-in account that has finished onboarding. `account` overrides columns, such as `role` or `isPremium`. */
export async function signUp({ ctx, url }, account) {
  const id = randomUUID();
  const handle = `owner_${id.slice(0, 8)}`;
  const row = await ctx.db.user.create({
    data: {
      id,
      handle,
      email: `${handle}@pahiya.example`,
      displayName: 'Test Owner',
      city: 'Pune',
      state: 'Maharashtra',
      termsAcceptedAt: ctx.clock.now(),
      ...account,
    },
  });
  const { user, ...tokens } = await startSession(ctx, row);
  return { ...user, ...tokens, ...accountAt(url, tokens.accessToken) };
}
