import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import express from 'express';
import { createAdapters } from '../../backend/src/adapters/index.js';
import { createContext } from '../../backend/src/context.js';
import { createApp } from '../../backend/src/createApp.js';
import { migrate } from '../../backend/src/database.js';
import { readSettings } from '../../backend/src/settings.js';
import { dropDatabase, ensureDatabase, siblingUrl } from '../../dev/database.js';
import { DEV_SETTINGS } from '../../dev/settings.js';
import { createStandIns } from '../../dev/standIns/index.js';
import { callerAt, signUp } from './people.js';

function steerableClock() {
  let aheadMs = 0;
  return {
    now: () => new Date(Date.now() + aheadMs),
    advance: (ms) => (aheadMs += ms),
    reset: () => (aheadMs = 0),
  };
}

export const unusedDatabaseUrl = () => siblingUrl(`pahiya_test_${randomBytes(4).toString('hex')}`);

export async function createTestDatabase() {
  const url = unusedDatabaseUrl();
  await ensureDatabase(url);
  return url;
}

/**
 * The real API on a loopback port, with a database and a media folder of its own and the stand-ins' controls.
 * `env` adds settings; `real` names adapters to build from those settings in place of their stand-ins.
 */
export async function startServer({ env: extra, real = [], sites } = {}) {
  const env = {
    ...DEV_SETTINGS,
    DATABASE_URL: extra?.DATABASE_URL ?? (await createTestDatabase()),
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'pahiya-media-')),
    ...extra,
  };
  const settings = readSettings(env);
  const { adapters, controls, pages } = createStandIns();
  real.forEach((name) => delete adapters[name]);
  const clock = steerableClock();
  const ctx = createContext(settings, { ...createAdapters(settings), ...adapters, clock });
  await migrate(ctx);

  const listener = express().use('/dev', pages).use(createApp(ctx, { sites })).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  const server = {
    ...controls,
    url,
    env,
    ctx,
    clock,
    signedOut: callerAt(url),
    signUp: (account) => signUp(server, account),
    async stop() {
      listener.close().closeAllConnections();
      // A request whose browser has gone may still be in its transaction.
      while (ctx.pool.idleCount < ctx.pool.totalCount) await setTimeout(10);
      await ctx.close();
      await Promise.all([dropDatabase(env.DATABASE_URL), rm(env.MEDIA_DIR, { recursive: true, force: true })]);
    },
  };
  return server;
}
