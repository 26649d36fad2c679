// The development API: the real app, with stand-ins handed in for everything outside the product.
import express from 'express';
import { createAdapters } from '../backend/src/adapters/index.js';
import { createContext } from '../backend/src/context.js';
import { createApp } from '../backend/src/createApp.js';
import { migrate } from '../backend/src/database.js';
import { settingsFromEnvironment } from '../backend/src/environment.js';
import { serve } from '../backend/src/serve.js';
import { ADDRESSES } from './addresses.js';
import { DATABASE_URL } from './database.js';
import { DEMO_DRIVER, DEMO_MEMBER, DEMO_OWNER, DEMO_STAFF, loadDemo } from './demo/index.js';
import { DEV_SETTINGS } from './settings.js';
import { createStandIns } from './standIns/index.js';

const settings = settingsFromEnvironment(undefined, {
  ...DEV_SETTINGS,
  DATABASE_URL,
  CORS_ORIGINS: [ADDRESSES.app, ADDRESSES.console].map(({ origin }) => origin).join(),
});
const { adapters, controls, pages } = createStandIns();
const ctx = createContext(settings, { ...createAdapters(settings), ...adapters });

await migrate(ctx);
await loadDemo(ctx);
controls.inbox.on('message', ({ to, code }) => code && console.log(`Sign-in code for ${to}: ${code}`));
await serve(express().use('/dev', pages).use(createApp(ctx)), ctx);

console.log(`
Pahiya is running. The first load of the app takes a minute while it is bundled.

  App            ${ADDRESSES.app}
  Staff console  ${ADDRESSES.console}
  API            ${ADDRESSES.api}

Sign in as ${DEMO_OWNER} (a full garage), ${DEMO_DRIVER} (fares and rent),
${DEMO_MEMBER} (shares the first one's car), ${DEMO_STAFF} (staff), or with any new email or number.
Codes appear here and at ${ADDRESSES.api}dev/inbox
Make the plate lookup answer or fail at ${ADDRESSES.api}dev/lookup
`);
