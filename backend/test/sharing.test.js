import { DAY_MS } from '@pahiya/core/dates';
import { derivedId, pastVehicleIdOf } from '@pahiya/core/records';
import { describe, expect, test } from 'vitest';
import { crowdOf, itemsOf } from '../../test/support/community.js';
import { change, make } from '../../test/support/ops.js';
import { addPhoto } from '../../test/support/photos.js';
import { share, sharedCar } from '../../test/support/sharing.js';
import { useServer } from '../../test/support/useServer.js';
import { purgeAccounts } from '../src/services/account/purge.js';

const server = useServer();

const bodyOf = async (request) => (await request).body;
const codeOf = async (request) => (await request).body.error?.code;
const kmOf = async (person, vehicleId) => (await bodyOf(person.get(`/vehicles/${vehicleId}`))).odometerKm;
const accept = (person, code) => person.post('/invites/accept', { code });

async function erase({ id }) {
  await server.ctx.db.user.update({ where: { id }, data: { deletionRequestedAt: new Date(Date.now() - 15 * DAY_MS) } });
  await purgeAccounts(server.ctx);
}

describe('an invite', () => {
  async function invited() {
    const [owner, guest] = await crowdOf(server, 2);
    const { id: vehicleId } = await owner.add('vehicle', { plate: 'MH12AB1234' });
    const path = `/vehicles/${vehicleId}/invites`;
    return { owner, guest, vehicleId, path, invite: await bodyOf(owner.post(path).expect(201)) };
  }

  test('tells only what the vehicle is, takes a code as people type it, and lets in one of two who race', async () => {
    const { guest, invite, vehicleId } = await invited();
    expect(await bodyOf(guest.post('/invites/preview', { code: invite.url }))).toEqual({
      vehicle: { type: 'car', make: 'Maruti Suzuki', model: 'Swift', fuelType: 'petrol' },
      ownerName: 'Test Owner',
    });
    const typed = ` ${invite.code.toLowerCase().replace('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l')} `;
    const replies = await Promise.all([guest, await server.signUp()].map((one) => bodyOf(accept(one, typed))));
    expect(new Set(replies.map(({ id, error }) => id ?? error.code))).toEqual(new Set([vehicleId, 'inviteUsed']));
  });

  test('says why it does not work', async () => {
    const { owner, guest, invite, path, vehicleId } = await invited();
    expect(await codeOf(accept(owner, invite.code))).toBe('ownVehicle');
    expect(Date.parse(invite.expiresAt) - Date.parse(invite.createdAt)).toBe(7 * DAY_MS);
    await server.ctx.db.invite.update({ where: { id: invite.id }, data: { expiresAt: new Date() } });
    expect(await codeOf(accept(guest, invite.code))).toBe('inviteExpired');

    const withdrawn = await bodyOf(owner.post(path));
    expect(await itemsOf(owner, path)).toMatchObject([{ id: withdrawn.id }]);
    await owner.delete(`${path}/${withdrawn.id}`).expect(204);
    expect(await codeOf(accept(guest, withdrawn.code))).toBe('inviteUnknown');

    const beforeSale = await bodyOf(owner.post(path));
    await owner.patch(`/vehicles/${vehicleId}`, { soldOn: '2026-05-01' }).expect(200);
    expect(await codeOf(accept(guest, beforeSale.code))).toBe('inviteUnknown');
  });

  test('is out of reach after ten wrong codes', async () => {
    const { guest, invite } = await invited();
    for (let count = 0; count < 10; count += 1) await accept(guest, `AAAAA-AAAA${count}`).expect(404);
    await accept(guest, invite.code).expect(429);
  });

  test('lets in no sixth member, and the vehicle counts against no member’s limit', async () => {
    const { owner, guest, invite, vehicleId } = await invited();
    const members = await crowdOf(server, 5);
    for (const member of members) await share(owner, vehicleId, member);
    expect(await codeOf(accept(guest, invite.code))).toBe('vehicleFull');
    await members[0].add('vehicle');
    await members[0].add('vehicle');
    expect(await itemsOf(members[0], '/vehicles')).toHaveLength(3);
  });
});

describe('a member', () => {
  test('logs as themselves, and changes their own entries and any reminder, but nothing else', async () => {
    const { owner, member, vehicleId } = await sharedCar(server);
    const toll = await member.add('expense', { vehicleId, loggedBy: owner.id });
    expect(toll).toMatchObject({ ownerId: owner.id, loggedBy: member.id });
    await member.patch(`/expenses/${toll.id}`, { amountInr: 120 }).expect(200);
    expect(await bodyOf(owner.patch(`/expenses/${toll.id}`, { amountInr: 130 }))).toMatchObject({
      loggedBy: member.id,
    });

    const service = await owner.add('maintenanceEvent', { vehicleId, costInr: 900 });
    const reminder = await owner.add('reminder', { vehicleId });
    await member.patch(`/reminders/${reminder.id}`, { dueOdometerKm: 15_000 }).expect(200);
    await member.patch(`/maintenance/${service.id}`, { costInr: 1 }).expect(403);
    await member.delete(`/maintenance/${service.id}`).expect(403);
    await member.patch(`/expenses/${toll.id}`, { maintenanceId: service.id }).expect(403);
    await member.patch(`/vehicles/${vehicleId}`, { isPublic: true }).expect(403);
    await member.delete(`/vehicles/${vehicleId}`).expect(403);
    await member.post(`/vehicles/${vehicleId}/invites`).expect(403);
    await member.patch(`/vehicles/${vehicleId}`, { odometerKm: 10_250 }).expect(200);
    expect(await kmOf(owner, vehicleId)).toBe(10_250);

    const [{ id }] = await itemsOf(member, '/vehicle-members');
    const changes = [change({ type: 'vehicleMember', id, set: { isOwner: true } })];
    for (const person of [owner, member]) {
      expect((await bodyOf(person.post('/sync', { changes }))).results).toMatchObject([
        { error: { code: 'forbidden' } },
      ]);
    }
  });

  test('cannot delete a paper’s copy, by itself or with its paper', async () => {
    const { owner, member, vehicleId } = await sharedCar(server);
    const paper = await member.add('paper', { vehicleId });
    const copy = await member.add('paperCopy', { vehicleId, paperId: paper.id });
    await member.delete(`/paper-copies/${copy.id}`).expect(403);
    await member.delete(`/papers/${paper.id}`).expect(403);
    await member.patch(`/papers/${paper.id}`, { vehicleId: (await member.add('vehicle')).id }).expect(400);
    await owner.delete(`/paper-copies/${copy.id}`).expect(204);
  });

  test('who generates the owner’s record again fills in its blanks, and replaces nothing', async () => {
    const { owner, member, vehicleId } = await sharedCar(server);
    const id = derivedId(vehicleId, 'service');
    const send = (person, set) => {
      const op = make('maintenanceEvent', { vehicleId, createdAt: new Date().toISOString(), ...set });
      return bodyOf(person.post('/sync', { changes: [change({ ...op, id })] }));
    };
    await send(owner, { costInr: 900 });
    expect((await send(member, { costInr: 1, workshop: 'Sai Motors' })).results).toMatchObject([{ status: 'applied' }]);
    expect(await itemsOf(owner, '/maintenance')).toMatchObject([
      { costInr: 900, workshop: 'Sai Motors', loggedBy: owner.id },
    ]);
  });

  test('has a default vehicle of their own', async () => {
    const { owner, member, vehicleId } = await sharedCar(server, { isDefault: true });
    const defaultOf = async (person) => (await itemsOf(person, '/vehicles')).find(({ isDefault }) => isDefault).id;
    expect(await bodyOf(member.get(`/vehicles/${vehicleId}`))).toMatchObject({ defaultAt: null });
    const bike = await owner.add('vehicle', { isDefault: true });
    await member.add('vehicle', { isDefault: true });
    await member.patch(`/vehicles/${vehicleId}`, { isDefault: true }).expect(200);
    expect([await defaultOf(owner), await defaultOf(member)]).toEqual([bike.id, vehicleId]);
  });

  test('keeps a receipt and a trip that the owner can neither follow, link to nor lose', async () => {
    const { owner, member, vehicleId } = await sharedCar(server);
    const receipt = await addPhoto(member);
    const trip = await member.add('trip', { vehicleId, title: 'To the clinic' });
    const toll = await member.add('expense', { vehicleId, receiptPhotoId: receipt.id, tripId: trip.id });
    await owner.get(receipt.blobUrl).expect(404);
    await owner.post('/expenses', make('expense', { vehicleId, tripId: trip.id }).set).expect(404);
    const set = { amountInr: 75, receiptPhotoId: receipt.id, tripId: trip.id };
    const { records } = await bodyOf(owner.post('/sync', { changes: [change({ type: 'expense', id: toll.id, set })] }));
    expect(await itemsOf(member, '/expenses')).toMatchObject([set]);
    expect(records.filter(({ type }) => type === 'drive')).toMatchObject([
      { data: { distanceKm: 20, loggedBy: member.id } },
    ]);
    expect(JSON.stringify(records)).not.toContain('clinic');
  });

  test('moves an entry that they logged on the wrong vehicle, either way', async () => {
    const { owner, member, vehicleId } = await sharedCar(server);
    const scooter = await member.add('vehicle');
    const { id } = await member.add('expense', { vehicleId: scooter.id });
    await member.patch(`/expenses/${id}`, { vehicleId }).expect(200);
    expect(await itemsOf(owner, '/expenses')).toMatchObject([{ id, ownerId: owner.id, loggedBy: member.id }]);
    await member.patch(`/expenses/${id}`, { vehicleId: scooter.id }).expect(200);
    expect((await bodyOf(owner.post('/sync'))).records).toContainEqual({
      type: 'expense',
      id,
      deleted: true,
      revoked: true,
    });
  });

  test('adds nothing to the build log that the public sees, and is known by their latest name', async () => {
    const { owner, member, vehicleId } = await sharedCar(server, { isPublic: true });
    await owner.add('buildEntry', { vehicleId, title: 'Alloys' });
    await member.add('buildEntry', { vehicleId });
    const path = `/users/${owner.id}/vehicles/${vehicleId}/build-entries`;
    expect(await itemsOf(await server.signUp(), path)).toMatchObject([{ title: 'Alloys' }]);
    await member.patch('/me', { displayName: 'Ravi Kumar' }).expect(200);
    expect((await itemsOf(owner, '/vehicle-members')).map(({ name }) => name).sort()).toEqual(['Asha', 'Ravi Kumar']);
  });
});

describe('an ending', () => {
  const ENDINGS = {
    leaving: ({ member, vehicleId }) => member.delete(`/vehicles/${vehicleId}/members/${member.id}`).expect(204),
    removal: ({ owner, member, vehicleId }) => owner.delete(`/vehicles/${vehicleId}/members/${member.id}`).expect(204),
    'a sale': ({ owner, vehicleId }) => owner.patch(`/vehicles/${vehicleId}`, { soldOn: '2026-05-01' }).expect(200),
    'deleting the vehicle': ({ owner, vehicleId }) => owner.delete(`/vehicles/${vehicleId}`).expect(204),
    'erasing the owner': ({ owner }) => erase(owner),
  };

  test.each(Object.keys(ENDINGS))('by %s leaves a member their journal and earnings, and no more', async (way) => {
    const car = await sharedCar(server);
    const { owner, member, vehicleId } = car;
    const trip = await member.add('trip', { vehicleId, distanceKm: 42 });
    await member.add('savedPlace', { tripId: trip.id });
    await member.add('earning', { vehicleId });
    await member.add('expense', { vehicleId });
    const { cursor, records } = await bodyOf(member.post('/sync'));
    await ENDINGS[way](car);

    const pastId = pastVehicleIdOf(vehicleId, member.id);
    expect(await itemsOf(member, '/vehicles')).toMatchObject([
      { id: pastId, model: 'Swift', plate: null, soldOn: expect.any(String) },
    ]);
    for (const path of ['/trips', '/earnings'])
      expect(await itemsOf(member, path)).toMatchObject([{ vehicleId: pastId }]);
    expect(await itemsOf(member, '/saved-places')).toHaveLength(1);
    expect(await itemsOf(member, '/expenses')).toEqual([]);
    await member.post('/trips', make('trip', { vehicleId }).set).expect(404);
    const idsOf = (list) => list.map(({ id }) => id).sort();
    const news = (await bodyOf(member.post('/sync', { cursor }))).records;
    expect(idsOf(news.filter(({ revoked }) => revoked))).toEqual(idsOf(records.filter(({ data }) => data.ownerId)));
    if (way.includes(' the ')) return;
    expect(await kmOf(owner, vehicleId)).toBe(10_042);
    expect(await itemsOf(owner, '/expenses')).toMatchObject([{ loggedBy: member.id }]);
  });

  test('and a return count no trip twice, and deleting the past vehicle takes nothing from the shared one', async () => {
    const car = await sharedCar(server);
    const { owner, member, vehicleId } = car;
    const typed = await member.add('trip', { vehicleId, distanceKm: 30, isManual: true, date: '2026-02-01' });
    await member.add('reading', {
      vehicleId,
      tripId: typed.id,
      odometerKm: 10_100,
      odometerAt: '2026-02-01T07:00:00Z',
    });
    await member.add('trip', { vehicleId, distanceKm: 42 });
    await ENDINGS.removal(car);
    await share(owner, vehicleId, member);
    expect(await kmOf(member, vehicleId)).toBe(10_142);
    await member.delete(`/vehicles/${pastVehicleIdOf(vehicleId, member.id)}`).expect(204);
    expect(await kmOf(owner, vehicleId)).toBe(10_142);
    await ENDINGS.leaving(car);
    expect(await itemsOf(member, '/vehicles')).toMatchObject([{ id: pastVehicleIdOf(vehicleId, member.id) }]);
  });

  test('gives no journal to an owner who took the past vehicle’s id', async () => {
    const car = await sharedCar(server);
    const { owner, member, vehicleId } = car;
    await member.add('trip', { vehicleId });
    const { id } = await owner.add('vehicle', { id: pastVehicleIdOf(vehicleId, member.id) });
    await ENDINGS.removal(car);
    await owner.delete(`/vehicles/${id}`).expect(204);
    expect(await itemsOf(member, '/trips')).toHaveLength(1);
  });

  test('must come before any cascade in the database', async () => {
    const { owner, member, vehicleId } = await sharedCar(server);
    await member.add('trip', { vehicleId });
    const { pool } = server.ctx;
    await expect(pool.query('DELETE FROM "Vehicle" WHERE id = $1', [vehicleId])).rejects.toThrow('has members');
    await expect(pool.query('DELETE FROM "User" WHERE id = $1', [owner.id])).rejects.toThrow('has members');
    expect(await itemsOf(member, '/trips')).toHaveLength(1);
  });

  test('by erasing a member keeps amounts and distances, but no name, note or time of day', async () => {
    const { owner, member, vehicleId } = await sharedCar(server);
    const at = (time) => `2026-03-04T${time}:00+05:30`;
    await owner.add('reading', { vehicleId, odometerKm: 10_500, odometerAt: at('15:00') });
    // The fill comes an hour and 10 km into a trip of 70.
    const progress = [3600, 10_000, 7200, 70_000];
    await member.add('trip', { vehicleId, distanceKm: 70, startedAt: at('18:00'), endedAt: at('20:00'), progress });
    const fill = { category: 'fuel', amountInr: 2000, date: '2026-03-04', odometerKm: 10_510, odometerAt: at('19:00') };
    await member.add('expense', { vehicleId, ...fill, createdAt: at('19:01'), note: 'Near home' });
    expect(await kmOf(owner, vehicleId)).toBe(10_570);
    await erase(member);

    expect(await kmOf(owner, vehicleId)).toBe(10_570);
    expect(await itemsOf(owner, '/expenses')).toMatchObject([{ amountInr: 2000, date: '2026-03-04', loggedBy: null }]);
    const { records } = await bodyOf(owner.post('/sync'));
    const left = JSON.stringify(records, (name, value) => (name === 'updatedAt' ? undefined : value));
    expect(left).not.toMatch(new RegExp(`${member.id}|Ravi|Near home|2026-03-04T1[2-4]`));
  });
});

test('people who share each other’s vehicles all write, join and leave at once', async () => {
  const people = await crowdOf(server, 4);
  const cars = await Promise.all(people.map((person) => person.add('vehicle')));
  async function visit(person, owner, { id: vehicleId }) {
    await share(owner, vehicleId, person);
    for (let count = 0; count < 3; count += 1) await person.add('expense', { vehicleId });
    await person.delete(`/vehicles/${vehicleId}/members/${person.id}`).expect(204);
  }
  await Promise.all(
    people.flatMap((person) => people.map((owner, index) => owner !== person && visit(person, owner, cars[index]))),
  );
  for (const person of people) expect(await itemsOf(person, '/expenses')).toHaveLength(9);
});
