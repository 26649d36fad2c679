import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

/** Runs a statement in a transaction of its own, whose locks last until `release` commits it. */
export async function holdLock(server, statement, values) {
  const locker = new pg.Client(server.env.DATABASE_URL);
  await locker.connect();
  onTestFinished(() => locker.end());
  await locker.query('BEGIN');
  await locker.query(statement, values);
  const waiters = async () =>
    (await locker.query('SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))')).rowCount;
  return {
    untilWaitedFor: () => expect.poll(waiters, { interval: 5, timeout: 10_000 }).toBeGreaterThan(0),
    release: () => locker.query('COMMIT'),
  };
}
