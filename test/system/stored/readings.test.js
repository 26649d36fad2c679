// Release 1.0 kept a vehicle's first and latest reading on the vehicle itself.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { derivedId, odometerIn } from '@pahiya/core/records';
import { expect, onTestFinished, test } from 'vitest';
import { startSession } from '../../../backend/src/services/auth/sessions.js';
import { runOn } from '../../../dev/database.js';
import { callerAt } from '../../support/people.js';
import { createTestDatabase } from '../../support/server.js';
import { useServer } from '../../support/useServer.js';
import { createDevice, noNetwork } from '../sync/device.js';

const read = (file) => readFileSync(`${import.meta.dirname}/format-1/${file}`, 'utf8');
const { replies } = JSON.parse(read('expected.json'));
const owner = replies['/me'];
const [car] = replies['/vehicles'].items;
const tripId = randomUUID();

const FIRST = '2026-03-01T04:00:00.120Z';
const LATEST = '2026-06-01T06:30:00.001Z';
const STORED = {
  unread: { id: randomUUID(), columns: '0, NULL, NULL, NULL' },
  readTwice: { id: randomUUID(), columns: `5200, '${LATEST}', 4000, '${FIRST}'` },
  lowered: { id: randomUUID(), columns: `5200, '${LATEST}', 52000, '${FIRST}'` },
  corrected: { id: randomUUID(), columns: `5200, '${LATEST}', 5900, '${LATEST}'` },
  inTheFuture: { id: randomUUID(), columns: `5200, '2150-01-01T00:00:00Z', 4000, '${FIRST}'` },
};

const insertVehicle = ({ id, columns }) => `
  INSERT INTO "Vehicle" ("id", "ownerId", "type", "make", "model", "fuelType", "isPublic", "createdAt", "updatedAt",
    "odometerKm", "odometerAt", "firstOdometerKm", "firstOdometerAt")
  VALUES ('${id}', '${owner.id}', 'bike', 'Hero', 'Splendor', 'petrol', false, now(), now(), ${columns});
  INSERT INTO "RecordVersion" VALUES ('${id}', '${owner.id}', 'vehicle', 1, false);`;
const INSERT_TRIP = `
  INSERT INTO "Trip" ("id", "ownerId", "vehicleId", "status", "date", "startedAt", "endedAt", "distanceKm",
    "movingSeconds", "isManual", "progress", "pointCount", "photoIds", "createdAt", "updatedAt")
  VALUES ('${tripId}', '${owner.id}', '${STORED.readTwice.id}', 'completed', '2026-06-01', '2026-06-01T06:30Z',
    '2026-06-01T06:30Z', 200, 0, true, '{}', 0, '{}', now(), now());`;

const server = useServer(async () => {
  const DATABASE_URL = await createTestDatabase();
  await runOn(DATABASE_URL, read('database.sql'));
  await runOn(DATABASE_URL, Object.values(STORED).map(insertVehicle).join('') + INSERT_TRIP);
  return { env: { DATABASE_URL } };
});

test("the server's readings become records, and no odometer changes", async () => {
  const api = callerAt(server.url, (await startSession(server.ctx, owner)).accessToken);
  const kmOf = async ({ id }) => (await api.get(`/vehicles/${id}`)).body.odometerKm;
  expect(await Promise.all(Object.values(STORED).map(kmOf))).toEqual([0, 5200, 5200, 5200, 5200]);

  const vehicleId = STORED.readTwice.id;
  expect((await api.get('/readings').query({ vehicleId })).body.items).toMatchObject([
    { id: derivedId(vehicleId, `reading/${LATEST}`), odometerKm: 5200, tripId },
    { id: derivedId(vehicleId, `reading/${FIRST}`), odometerKm: 4000, tripId: null },
  ]);

  await api.post('/readings', { vehicleId: STORED.inTheFuture.id, odometerKm: 5600 }).expect(201);
  expect(await kmOf(STORED.inTheFuture)).toBe(5600);
});

test("a phone's readings, sent and unsent, are the same records before it syncs as after", async () => {
  const phone = Object.assign(createDevice(server), { onRequest: noNetwork });
  onTestFinished(phone.kill);
  for (const [key, value] of Object.entries(JSON.parse(read('device.json')))) await phone.disk.write(key, value);
  for (const [index, odometerKm] of [96_000, 9600].entries()) {
    const odometerAt = `2027-01-07T20:0${index}:00.000Z`;
    const ops = [{ type: 'vehicle', id: car.id, set: { odometerKm, odometerAt } }];
    const change = { id: randomUUID(), order: 100 + index, savedAt: odometerAt, ops };
    await phone.disk.write(`account/${owner.id}/outbox/${change.id}`, JSON.stringify(change));
  }
  const view = () => ({
    km: odometerIn(phone.state().tables, car.id).km,
    readings: phone
      .records('reading')
      .filter(({ vehicleId }) => vehicleId === car.id)
      .map(({ id, odometerKm }) => `${odometerKm} ${id}`)
      .sort(),
  });

  await phone.launch(owner);
  const offline = view();
  expect([offline.km, offline.readings.map(parseFloat)]).toEqual([9600, [9000, 9600, 96_000]]);

  // The sample holds no tokens, so the first sync ends the sign-in and the second follows a new one.
  await Object.assign(phone, { onRequest: (send) => send() }).account.sync();
  await (await phone.launch(owner)).account.sync();
  expect([phone.state().changes, view()]).toEqual([[], offline]);
});
