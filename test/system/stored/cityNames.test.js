import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { startSession } from '../../../backend/src/services/auth/sessions.js';
import { runOn } from '../../../dev/database.js';
import { callerAt } from '../../support/people.js';
import { createTestDatabase } from '../../support/server.js';
import { useServer } from '../../support/useServer.js';

const read = (file) => readFileSync(`${import.meta.dirname}/format-1/${file}`, 'utf8');

const server = useServer(async () => {
  const DATABASE_URL = await createTestDatabase();
  await runOn(DATABASE_URL, read('database.sql'));
  await runOn(
    DATABASE_URL,
    `UPDATE "User" SET "state" = 'Andhra Pradesh', "city" = 'Cuddapah';
    INSERT INTO "FuelPrice" VALUES
      ('Andhra Pradesh', 'Cuddapah', 'petrol', 109, '2026-03-02'), ('Andhra Pradesh', 'Kadapa', 'petrol', 108, '2026-03-01'),
      ('Andhra Pradesh', 'Cuddapah', 'diesel', 96, '2026-03-01'), ('Andhra Pradesh', 'KADAPA', 'diesel', 97, '2026-03-02'),
      ('Chhattisgarh', 'Bijapur', 'petrol', 104, '2026-03-01')`,
  );
  return { env: { DATABASE_URL } };
});

test("an account and prices stored under a town's former name take today's, with the newer of two prices", async () => {
  const owner = JSON.parse(read('expected.json')).replies['/me'];
  const api = callerAt(server.url, (await startSession(server.ctx, owner)).accessToken);
  async function pricesIn(state, city) {
    const { items } = (await api.get(`/fuel-prices?${new URLSearchParams({ state, city })}`)).body;
    return items.flatMap((price) => (price.city ? `${price.city} ${price.fuelType} ${price.pricePerUnit}` : [])).sort();
  }

  expect((await api.get('/me')).body.city).toBe('Kadapa');
  for (const city of ['Kadapa', 'Cuddapah'])
    expect(await pricesIn('Andhra Pradesh', city)).toEqual(['Kadapa diesel 97', 'Kadapa petrol 109']);
  // Only Karnataka's Bijapur was renamed.
  expect(await pricesIn('Chhattisgarh', 'Bijapur')).toEqual(['Bijapur petrol 104']);
});
