import { once } from 'node:events';
import { startJobs } from './jobs/index.js';

const GRACE_MS = 20_000;

/** Serves an app and runs the jobs until SIGINT or SIGTERM, then lets work in progress finish. */
export async function serve(app, ctx) {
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
    await ctx.close();
    process.exit(0);
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);
}
