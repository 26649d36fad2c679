import { expect, test } from 'vitest';
import { useServer } from '../../test/support/useServer.js';
import { Prisma } from '../src/database.js';
import { ROUTES } from '../src/routers/index.js';

const server = useServer();

const PRISMA_TYPES = {
  String: ['text', 'uuid', 'citext'],
  Int: ['int2', 'int4'],
  BigInt: ['int8'],
  Float: ['float4', 'float8'],
  Decimal: ['numeric'],
  Boolean: ['bool'],
  DateTime: ['timestamptz', 'date'],
  Json: ['json', 'jsonb'],
  Bytes: ['bytea'],
};

test('the migrated database has exactly the tables, columns and types of the Prisma schema', async () => {
  const { db, pool } = server.ctx;
  const { rows } = await pool.query(`
    SELECT table_name, column_name, udt_name FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name <> 'migrations'
      AND udt_name <> 'tsvector' -- Prisma has no such type`);
  const migrated = rows.map(({ table_name: table, column_name: column, udt_name: type }) => {
    const name = Object.keys(PRISMA_TYPES).find((key) => PRISMA_TYPES[key].includes(type.replace(/^_/, '')));
    return `${table}.${column} ${name}`;
  });
  const declared = Object.keys(Prisma.ModelName).flatMap((model) =>
    Object.values(db[model].fields).map(({ name, typeName }) => `${model}.${name} ${typeName}`),
  );
  expect(migrated.sort()).toEqual(declared.sort());
});

test('OpenAPI describes every route', async () => {
  const { body } = await server.signedOut.get('/openapi.json').expect(200);
  const operations = Object.values(body.paths).flatMap((path) => Object.values(path));
  expect(operations.filter(({ summary }) => summary)).toHaveLength(ROUTES.length);
  expect(body.paths['/expenses'].post.requestBody.content['application/json'].schema.properties).toHaveProperty(
    'amountInr',
  );
});
