// The two ways to the database: Prisma's own queries on `db`, and `runSql(db, sql`…`)`. Both join a `transaction`.
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { PrismaPg } from '@prisma/adapter-pg';
import prisma from '@prisma/client';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { dropDeadConnections } from './deadConnections.js';
import { busy } from './errors.js';
import { createKeyedQueue } from './keyedQueue.js';
import { createLog, errorCodeOf, jobLogger } from './log.js';

export const { Prisma } = prisma;

/** @typedef {import('@prisma/client').PrismaClient} Db Prisma, on the whole pool or within one transaction. */

const CONNECTION_WAIT_MS = 15_000;
const TRANSACTION_MS = 60_000;
const LOCK_WAIT_MS = 50;
const LOCK_PATIENCE_MS = 20_000;
const LOCK_NOT_AVAILABLE = '55P03';
const UNIQUE_VIOLATION = '23505';
const WRITES = [
  'create',
  'createMany',
  'update',
  'updateMany',
  'updateManyAndReturn',
  'upsert',
  'delete',
  'deleteMany',
];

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

/**
 * Runs `work(db)` whole or not at all. A transaction that meets a lock gives its connection back, waits, and starts
 * again, so `work` must do nothing outside the database that cannot be done twice.
 * @param {import('./context.js').Context} ctx
 * @param {(db: Db) => Promise<unknown>} work
 * @param {object} [options]
 * @param {string} [options.queue] The id of the row that `work` locks first. Those with one id run one at a time.
 * @param {string} [options.isolationLevel]
 * @param {number} [options.timeout] In ms.
 * @param {boolean} [options.sqlOnly] Gives a `db` that serves `runSql` alone, for far less CPU than Prisma's takes.
 */
export const transaction = (ctx, work, options) => ctx.db.$transaction(work, options);

async function untilUnlocked(attempt) {
  const giveUpAt = performance.now() + LOCK_PATIENCE_MS;
  for (let pause = LOCK_WAIT_MS; performance.now() < giveUpAt; pause = Math.min(2 * pause, 1000)) {
    try {
      return await attempt();
    } catch (error) {
      if (errorCodeOf(error) !== LOCK_NOT_AVAILABLE) throw error;
    }
    await sleep(pause * Math.random());
  }
  throw busy();
}

function createTransactions(prismaClient, pool, pids) {
  const lockQueue = createKeyedQueue({ atOnce: 1 });
  const transactions = new WeakMap();
  // Work that outlives its transaction must not write on a connection that has gone to someone else.
  pool.on('release', (error, connection) => senders.delete(transactions.get(connection)));

  async function join(db) {
    // Prisma does not say which connection it took, so PostgreSQL is asked.
    const [{ pid }] = await db.$queryRaw`
      SELECT pg_backend_pid() AS "pid", set_config('lock_timeout', ${String(LOCK_WAIT_MS)}, true)`;
    const connection = [...pids.keys()].find((open) => pids.get(open) === pid);
    senders.set(db, connection);
    transactions.set(connection, db);
  }

  async function withoutPrisma(work, isolationLevel) {
    const connection = await pool.connect();
    const db = {};
    senders.set(db, connection);
    transactions.set(connection, db);
    try {
      const level = isolationLevel ? `ISOLATION LEVEL ${isolationLevel.replace(/\B[A-Z]/g, ' $&')}` : '';
      await connection.query(`BEGIN ${level}; SET LOCAL lock_timeout = ${LOCK_WAIT_MS}`);
      const result = await work(db);
      await connection.query('COMMIT');
      connection.release();
      return result;
    } catch (error) {
      // A connection that cannot roll back is closed.
      await connection.query('ROLLBACK').then(() => connection.release(), connection.release);
      throw error;
    }
  }

  return (work, { queue, isolationLevel, timeout = TRANSACTION_MS, sqlOnly } = {}) => {
    const options = { isolationLevel, timeout, maxWait: CONNECTION_WAIT_MS };
    const withPrisma = () => prismaClient.$transaction((db) => join(db).then(() => work(db)), options);
    const run = () => untilUnlocked(sqlOnly ? () => withoutPrisma(work, isolationLevel) : withPrisma);
    return queue ? lockQueue(queue, run) : run();
  };
}

/** Opens the database, and gives its part of the context. */
export function connect(settings) {
  const log = createLog(settings);
  const noteLoss = (err) => log.warn({ err }, 'A database connection was lost');
  const pids = new Map();
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // Prisma's adapter reads and writes times as UTC, whatever zone the database is set to.
    options: '-c TimeZone=UTC',
    async onConnect(client) {
      const { rows } = await client.query({
        text: 'SELECT pg_backend_pid() AS "pid"',
        query_timeout: CONNECTION_WAIT_MS,
      });
      pids.set(client, rows[0].pid);
    },
  });
  pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));
  pool.on('remove', (client) => pids.delete(client));
  dropDeadConnections(pool, (client) => pids.get(client), log);

  const client = new prisma.PrismaClient({ adapter: new PrismaPg(pool) });
  const runTransaction = createTransactions(client, pool, pids);
  // A lone write gets a transaction of its own, so that it too waits for a lock outside the pool.
  const write = ({ model, operation, args }) => runTransaction((tx) => tx[model][operation](args));
  const db = client.$extends({
    client: { $transaction: runTransaction },
    query: { $allModels: Object.fromEntries(WRITES.map((name) => [name, write])) },
  });
  senders.set(db, pool);
  return { db, pool, log, close: () => client.$disconnect().then(() => pool.end()) };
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
