import pg from 'pg';
import '../backend/src/environment.js';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/pahiya_dev';

const NO_SUCH_DATABASE = '3D000';

export const nameOf = (url) => pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

/** The address of another database on the same server. */
export const siblingUrl = (name) => Object.assign(new URL(DATABASE_URL), { pathname: `/${name}` }).href;

export async function runOn(connectionString, statement) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 20_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function ensureDatabase(url) {
  try {
    await runOn(url, 'SELECT 1').catch((error) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return runOn(siblingUrl('postgres'), `CREATE DATABASE ${nameOf(url)} TEMPLATE template0 ENCODING 'UTF8'`);
    });
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL at ${new URL(url).host}: ${error.message || error.code}\n` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in .env, for example:\n' +
        '  DATABASE_URL=postgres://user:password@localhost:5432/pahiya_dev',
      { cause: error },
    );
  }
}

export const dropDatabase = (url) =>
  runOn(siblingUrl('postgres'), `DROP DATABASE IF EXISTS ${nameOf(url)} WITH (FORCE)`);
