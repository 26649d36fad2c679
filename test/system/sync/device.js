import { randomUUID } from 'node:crypto';
import axios, { AxiosError } from 'axios';
import { createSession } from '../../../mobile-app/src/api/session.js';
import { openAccount } from '../../../mobile-app/src/offline/account.js';
import { memoryStorage } from '../../support/memoryStorage.js';

export const noNetwork = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

/** A reply that never came from our server. */
export function foreignReply(status, data) {
  const response = { status, data, headers: { 'content-type': 'text/html' } };
  return status < 400 ? response : Promise.reject(new AxiosError('Refused', null, null, null, response));
}

/**
 * The app's real session and sync code on a phone whose faults a test decides:
 * `onRequest(send, config)` and `onWrite(write, kill)` stand in front of the network and the storage.
 */
export function createDevice(server) {
  const disk = memoryStorage();
  const overHttp = axios.getAdapter('http');
  const device = { disk, url: server.url, clockErrorMs: 0, onRequest: (send) => send(), onWrite: (write) => write() };
  let life;

  function servicesFor(own) {
    const whileAlive =
      (work) =>
      (...input) =>
        own.isOver ? Promise.reject(new Error('Killed')) : work(...input);
    const writing = (work) =>
      whileAlive(async (...input) =>
        device.onWrite(
          () => work(...input),
          () => (own.isOver = true),
        ),
      );
    const storage = {
      read: whileAlive(disk.read),
      keys: whileAlive(disk.keys),
      write: writing(disk.write),
      remove: writing(disk.remove),
    };
    const adapter = async (config) => device.onRequest(() => overHttp({ ...config, baseURL: device.url }), config);
    return {
      storage,
      http: axios.create({ adapter: whileAlive(adapter), proxy: false }),
      tokens: {
        read: async () => JSON.parse((await storage.read(['tokens']))[0]),
        write: (tokens) => storage.write('tokens', JSON.stringify(tokens)),
        clear: () => storage.remove(['tokens']),
      },
    };
  }

  return Object.assign(device, {
    state: () => device.account.state.getState(),
    records: (type) => [...(device.state().tables[type]?.values() ?? [])],
    isRunning: () => !life.isOver && Boolean(device.session.state.getState().user),

    async kill() {
      if (life) life.isOver = true;
      await device.account?.close();
    },

    /** Starts the app from what is on its disk, signing in as `owner` if no one is signed in. */
    async launch({ email }) {
      await device.kill();
      life = { isOver: false };
      const services = servicesFor(life);
      const session = (device.session = createSession(services));
      await session.load();
      if (!session.state.getState().user) {
        await session.publicApi.post('/auth/otp', { email });
        await session.signIn({ email, code: server.inbox.codeFor(email) });
      }
      const userId = session.state.getState().user.id;
      const now = () => new Date(Date.now() + device.clockErrorMs);
      device.account = await openAccount({ ...services, userId, api: session.apiFor(userId), newId: randomUUID, now });
      return device;
    },
  });
}

const byId = (a, b) => a.id.localeCompare(b.id);

export const recordsIn = (tables) =>
  Object.values(tables)
    .flatMap((table) => [...table.values()])
    .sort(byId);

/** Every record that a device shows. */
export const shownOn = (device) => recordsIn(device.state().tables);
