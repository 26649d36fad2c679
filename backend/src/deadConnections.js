import pg from 'pg';

const SILENT_SECONDS = 10;
const PROBE_MS = 5000;

const IS_IN_USE = `
  SELECT FROM pg_stat_activity WHERE pid = $1 AND (state_change > now() - interval '${SILENT_SECONDS - 1} seconds'
    OR (state = 'active' AND wait_event_type IS DISTINCT FROM 'Client'))`;
// PostgreSQL would otherwise keep the locks of a transaction that no one can finish.
const END_TRANSACTION = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE pid = $1 AND datname = current_database() AND xact_start IS NOT NULL`;

/** Whether PostgreSQL, asked over a new connection, is working for the one with this `pid` or heard from it lately. */
async function isAlive(connectionString, pid) {
  const probe = new pg.Client({ connectionString, connectionTimeoutMillis: PROBE_MS, query_timeout: PROBE_MS });
  probe.on('error', () => {});
  try {
    await probe.connect();
    const { rowCount } = await probe.query(IS_IN_USE, [pid]);
    if (!rowCount) await probe.query(END_TRANSACTION, [pid]);
    return rowCount > 0;
  } catch (error) {
    // A refusal, such as "too many clients", says nothing against the connections that are open.
    return error instanceof pg.DatabaseError;
  } finally {
    probe.end();
  }
}

/**
 * Closes connections that have gone silent, as after a failover or a firewall's timeout. A time limit on statements
 * could not tell those from a long migration, so one that has been out of the pool for long is asked about instead.
 */
export function dropDeadConnections(pool, pidOf, log) {
  const timers = new Map();

  function stopWatching(client) {
    clearInterval(timers.get(client));
    timers.delete(client);
  }

  function watch(client) {
    const timer = setInterval(async () => {
      // The job runner's listening connection is silent by design, and the runner also polls.
      if (client.listenerCount('notification')) return;
      if ((await isAlive(pool.options.connectionString, pidOf(client))) || timers.get(client) !== timer) return;
      log.warn('A database connection went silent, and was closed');
      stopWatching(client);
      client.end();
    }, SILENT_SECONDS * 1000).unref();
    timers.set(client, timer);
  }

  pool.on('acquire', watch).on('release', (error, client) => stopWatching(client));
}
