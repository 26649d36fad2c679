import { onTestFinished } from 'vitest';
import { createDevice, noNetwork } from './device.js';

export const online = (send) => send();

/** Where each of a phone's unsent changes stands, or why it has stopped. */
export const statuses = (phone) =>
  phone.state().changes.map(({ status, error }) => error?.kind ?? error?.code ?? status);

export async function syncAll(...phones) {
  for (const phone of phones) await Object.assign(phone, { onRequest: online }).account.sync();
}

/** An owner with one car, and whatever `prepare(owner, vehicleId)` adds, on two phones that have then lost their signal. */
export async function twoPhones(server, prepare) {
  const owner = await server.signUp();
  const car = { ...(await owner.add('vehicle', { odometerKm: 9000 })), type: 'vehicle' };
  const prepared = await prepare?.(owner, car.id);
  const phones = [await createDevice(server).launch(owner), await createDevice(server).launch(owner)];
  await syncAll(...phones);
  phones.forEach((phone) => (phone.onRequest = noNetwork));
  onTestFinished(() => Promise.all(phones.map((phone) => phone.kill())));
  return { owner, car, vehicleId: car.id, one: phones[0], other: phones[1], ...prepared };
}

/** Two offline phones that both know one `record` of the car's. */
export const withRecord = (server, type, set) =>
  twoPhones(server, async (owner, vehicleId) => ({
    record: { ...(await owner.add(type, { ...(type !== 'photo' && { vehicleId }), ...set })), type },
  }));

export const chooseMine = (phone) => phone.account.insist(phone.state().changes[0].id);
export const chooseTheirs = (phone) => phone.account.discard(phone.state().changes[0].id);
