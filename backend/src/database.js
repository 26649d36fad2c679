import { fileURLToPath } from 'node:url';
import { PrismaPg } from '@prisma/adapter-pg';
import prisma from '@prisma/client';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { createLog, jobLogger } from './log.js';

export const { Prisma } = prisma;

/** `db` is Prisma. `pool` is the pg pool under it, for libraries and for the few hottest reads. */
export function connect(settings) {
  const log = createLog(settings);
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 15_000,
    // Prisma's adapter reads and writes times as UTC, whatever zone the database is set to.
    options: '-c TimeZone=UTC',
  });
  const noteLoss = (err) => log.warn({ err }, 'A database connection was lost');
  pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));
  const db = new prisma.PrismaClient({
    adapter: new PrismaPg(pool),
    transactionOptions: { maxWait: 15_000, timeout: 60_000 },
  });
  return { db, pool, log, close: () => db.$disconnect().then(() => pool.end()) };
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

export const isUniqueViolation = (error) => error.code === 'P2002';
