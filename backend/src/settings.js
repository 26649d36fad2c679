import { RELEASE } from '@pahiya/core/sync';
import { z } from 'zod';
import { ADAPTERS } from './adapters/index.js';

const required = (hint) => z.string({ error: `is required: ${hint}` });

export const databaseSettings = z.object({
  DATABASE_URL: required("PostgreSQL's address").regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

const serverSettings = databaseSettings.extend({
  JWT_SECRET: required('a random secret of 32 or more characters').min(32, 'must have 32 or more characters'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an address such as https://pahiya.example' }).optional(),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .default([]),
  OLDEST_APP_RELEASE: z.string().regex(RELEASE, 'must be a release such as 1.2.0').optional(),
  OPERATOR_NAME: z.string().optional(),
  GRIEVANCE_CONTACT: z.string().optional(),
  ...Object.assign({}, ...ADAPTERS.map((adapter) => adapter.settings)),
});

export class SettingsError extends Error {}

/** Checks environment variables, and names every fault at once. An empty variable counts as unset. */
export function readSettings(env, schema = serverSettings) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { data, error } = schema.safeParse(given);
  const faults = [
    ...(error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`) ?? []),
    ...ADAPTERS.flatMap(({ together = [] }) => {
      const set = together.find((name) => given[name] && name in schema.shape);
      return set ? together.filter((name) => !given[name]).map((name) => `${name} is required with ${set}`) : [];
    }),
  ];
  if (faults.length) throw new SettingsError(`Fix these settings:\n${faults.map((fault) => `- ${fault}`).join('\n')}`);
  return data;
}
