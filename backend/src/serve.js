import { once } from 'node:events';
import { startJobs } from './jobs/index.js';
import { applyRestoreList, saveRestoreList } from './services/restore/restoreList.js';

const GRACE_MS = 20_000;

/** Serves an app and runs the jobs until SIGINT or SIGTERM, then lets work in progress finish. */
export async function serve(app, ctx) {
  const noteListFault = (err) => ctx.log.error({ err }, 'The restore list is out of reach. A job will try again');
  await applyRestoreList(ctx).catch(noteListFault);
  const jobs = startJobs(ctx);
  const server = app.listen(ctx.settings.PORT);
  // Longer than the idle time of common proxies, which otherwise reuse a connection just as it closes.
  server.keepAliveTimeout = 75_000;
  await once(server, 'listening');
  ctx.log.info(`Pahiya is listening on port ${server.address().port}`);

  async function stop() {
    if (!server.listening) return;
    server.close();
    setInterval(() => server.closeIdleConnections(), 50).unref();
    setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
    await Promise.all([once(server, 'close'), jobs.stop()]);
    await saveRestoreList(ctx).catch(noteListFault);
    await ctx.close();
    process.exit(0);
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);
}
