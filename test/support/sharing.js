/** Has `person` join one of `owner`'s vehicles, and gives the person. */
export async function share(owner, vehicleId, person) {
  const { code } = (await owner.post(`/vehicles/${vehicleId}/invites`).expect(201)).body;
  await person.post('/invites/accept', { code }).expect(200);
  return person;
}

/** A car at 10,000 km, which Asha owns and Ravi has joined. */
export async function sharedCar(server, fields) {
  const owner = await server.signUp({ displayName: 'Asha' });
  const { id: vehicleId } = await owner.add('vehicle', {
    plate: 'MH12AB1234',
    odometerKm: 10_000,
    odometerAt: '2026-01-01T06:00:00.000Z',
    ...fields,
  });
  const member = await share(owner, vehicleId, await server.signUp({ displayName: 'Ravi' }));
  return { owner, member, vehicleId };
}
