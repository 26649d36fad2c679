// These tests need only PostgreSQL's address. With DRILL_RESTART_COMMAND set they become the full drill: that command
// restarts the database, backups go through pg_dump and pg_restore, and any S3_* settings choose the media store.
import { exec, execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { applyRestoreList, saveRestoreList } from '../../../backend/src/services/restore/restoreList.js';
import { ensureDatabase, nameOf, runOn, siblingUrl } from '../../../dev/database.js';
import { startServer, unusedDatabaseUrl } from '../../support/server.js';

const { DRILL_RESTART_COMMAND } = process.env;

export const STORE_SETTINGS = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => DRILL_RESTART_COMMAND && name.startsWith('S3_')),
);

export const WRITES_PER_STAGE = DRILL_RESTART_COMMAND ? 1500 : 60;

const cutConnections = (url) =>
  runOn(
    url,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
  );

export const interruptDatabase = (url) =>
  DRILL_RESTART_COMMAND ? promisify(exec)(DRILL_RESTART_COMMAND) : cutConnections(url);

/** Backs a database up, restores it as a new one, and gives that one's address. */
export async function restoredCopyOf(url) {
  const copy = unusedDatabaseUrl();
  if (DRILL_RESTART_COMMAND) {
    const file = path.join(tmpdir(), `${randomUUID()}.dump`);
    await promisify(execFile)('pg_dump', ['--format=custom', '--file', file, url]);
    await ensureDatabase(copy);
    await promisify(execFile)('pg_restore', ['--no-owner', '--exit-on-error', '--dbname', copy, file]).finally(() =>
      rm(file),
    );
  } else {
    await cutConnections(url);
    await runOn(siblingUrl('postgres'), `CREATE DATABASE ${nameOf(copy)} TEMPLATE ${nameOf(url)}`);
  }
  return copy;
}

/** Backs a test's server up. Gives a function that turns `server` into one that was restored from that backup. */
export async function backUp(server) {
  const DATABASE_URL = await restoredCopyOf(server.env.DATABASE_URL);
  return async () => {
    const { MEDIA_DIR, ...env } = server.env;
    await saveRestoreList(server.ctx);
    const restored = await startServer({ env: { ...env, DATABASE_URL } });
    restored.clock.advance(server.clock.now() - Date.now());
    await cp(MEDIA_DIR, restored.env.MEDIA_DIR, { recursive: true });
    await server.stop();
    await applyRestoreList(Object.assign(server, restored).ctx);
  };
}
