import { connect } from '../../database.js';
import { offThread } from '../offThread.js';

/**
 * Calls a module's `name(ctx, input)` on a worker thread, with a database connection of its own. Reading a long sheet,
 * comparing it and storing it each take seconds, and even copying its rows back would make other requests wait.
 */
export function onSheetThread({ settings, clock }, moduleUrl, name, input) {
  const { DATABASE_URL, LOG_LEVEL } = settings;
  const task = {
    settings: { DATABASE_URL, LOG_LEVEL, DATABASE_POOL_SIZE: 1 },
    now: clock.now(),
    moduleUrl,
    name,
    input,
  };
  return offThread(new URL(import.meta.url), 'runTask', task, 'sheets');
}

/** @public The thread's side. */
export async function runTask({ settings, now, moduleUrl, name, input }) {
  const module = await import(moduleUrl);
  const database = connect(settings);
  return module[name]({ ...database, clock: { now: () => now } }, input).finally(database.close);
}
