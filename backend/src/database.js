// The two ways to the database: Prisma's own queries on `db`, and `runSql(db, sql`…`)`. Both join a `transaction`.
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { PrismaPg } from '@prisma/adapter-pg';
import prisma from '@prisma/client';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { busy } from './errors.js';
import { createKeyedQueue } from './keyedQueue.js';
import { createLog, errorCodeOf, jobLogger } from './log.js';

export const { Prisma } = prisma;

/** @typedef {import('@prisma/client').PrismaClient} Db Prisma, on the whole pool or within one transaction. */

const TRANSACTION_MS = 60_000;
const LOCK_WAIT_MS = 50;
const LOCK_PATIENCE_MS = 20_000;
const LOCK_NOT_AVAILABLE = '55P03';
const UNIQUE_VIOLATION = '23505';

const { DATE, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const DECODERS = {
  [DATE]: String,
  [NUMERIC]: Number,
  // Sessions are in UTC, so a time arrives as "2027-01-07 18:31:00.12+00".
  [TIMESTAMPTZ]: (text) =>
    `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`,
};
const types = { getTypeParser: (id, format) => DECODERS[id] ?? pg.types.getTypeParser(id, format) };

/** What each `db` sends its SQL through: the pool, or the one connection of its transaction. */
const senders = new WeakMap();
const transactions = new WeakMap();
const statementNames = new Map();

/**
 * Runs a `sql` statement and gives its rows as the API shows them: times and days as ISO text, decimals as numbers.
 * The statement is prepared, so its text must not vary with the input (pass a list as `= ANY (${ids})`), and its
 * result must name its columns, since PostgreSQL refuses a prepared `SELECT *` once a migration has added one.
 * @param {Db} db
 * @param {{ text: string, values: unknown[] }} statement
 * @param {{ prepare?: boolean }} [options] Turn `prepare` off where the best plan depends on the values.
 */
export async function runSql(db, { text, values }, { prepare = true } = {}) {
  if (prepare && !statementNames.has(text)) statementNames.set(text, `statement${statementNames.size}`);
  return (await senders.get(db).query({ name: statementNames.get(text), text, values, types })).rows;
}

function attempt({ db, connections }, work, { isolationLevel, timeout = TRANSACTION_MS }) {
  async function joinAndWork(tx) {
    // Prisma does not say which connection it took, so PostgreSQL is asked.
    const [{ pid }] = await tx.$queryRaw`
      SELECT pg_backend_pid() AS "pid", set_config('lock_timeout', ${String(LOCK_WAIT_MS)}, true)`;
    senders.set(tx, connections.get(pid));
    transactions.set(connections.get(pid), tx);
    return work(tx);
  }
  return db.$transaction(joinAndWork, { isolationLevel, timeout, maxWait: 15_000 });
}

/**
 * Runs `work(db)` whole or not at all. A transaction that meets a lock gives its connection back, waits, and starts
 * again, so `work` must do nothing outside the database that cannot be done twice.
 * @param {import('./context.js').Context} ctx
 * @param {(db: Db) => Promise<unknown>} work
 * @param {object} [options]
 * @param {string} [options.queue] The id of the row that `work` locks first. Those with one id run one at a time.
 * @param {string} [options.isolationLevel]
 * @param {number} [options.timeout] In ms.
 */
export function transaction(ctx, work, { queue, ...options } = {}) {
  async function untilUnlocked() {
    const giveUpAt = performance.now() + LOCK_PATIENCE_MS;
    for (let pause = LOCK_WAIT_MS; performance.now() < giveUpAt; pause = Math.min(2 * pause, 1000)) {
      try {
        return await attempt(ctx, work, options);
      } catch (error) {
        if (errorCodeOf(error) !== LOCK_NOT_AVAILABLE) throw error;
      }
      await sleep(pause * Math.random());
    }
    throw busy();
  }
  return queue ? ctx.lockQueue(queue, untilUnlocked) : untilUnlocked();
}

/** Opens the database. `pool` is for libraries that need one; `connections` and `lockQueue` serve `transaction`. */
export function connect(settings) {
  const log = createLog(settings);
  const noteLoss = (err) => log.warn({ err }, 'A database connection was lost');
  const connections = new Map();
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 15_000,
    // Prisma's adapter reads and writes times as UTC, whatever zone the database is set to.
    options: '-c TimeZone=UTC',
    async onConnect(client) {
      const [{ pid }] = (await client.query('SELECT pg_backend_pid() AS "pid"')).rows;
      connections.set(pid, client);
      client.on('end', () => connections.delete(pid));
    },
  });
  pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));
  // Work that outlives its transaction must not write on a connection that has gone to someone else.
  pool.on('release', (error, client) => senders.delete(transactions.get(client)));
  const db = new prisma.PrismaClient({ adapter: new PrismaPg(pool) });
  senders.set(db, pool);
  const close = () => db.$disconnect().then(() => pool.end());
  return { db, pool, connections, lockQueue: createKeyedQueue({ atOnce: 1 }), log, close };
}

/** Brings a database up to date, and gives the names of the migrations that ran. */
export async function migrate({ pool, log }) {
  const dbClient = await pool.connect();
  const ran = await runner({
    dbClient,
    dir: fileURLToPath(new URL('../prisma/migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (line) => log.debug(line),
  }).finally(() => dbClient.release());
  await runMigrations({ pgPool: pool, logger: jobLogger(log) });
  return ran.map(({ name }) => name);
}

export const isUniqueViolation = (error) => errorCodeOf(error) === UNIQUE_VIOLATION;
