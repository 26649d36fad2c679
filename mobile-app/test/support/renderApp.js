import { randomUUID } from 'node:crypto';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { Linking } from 'react-native';
import { toast } from 'sonner-native';
import { memoryStorage } from '../../../test/support/memoryStorage';
import App from '../../src/App';
import { assemble } from '../../src/assemble';
import { dialogQueue } from '../../src/components/dialogs';
import { afterClosing } from '../../src/hooks/useSheetTurn';
import { whenIdle } from '../../src/libs/whenIdle';
import '../../src/navigation/SignedInApp';
import { openLedger } from '../../src/offline/ledger';
import { accountStorage } from '../../src/offline/scopedStorage';
import { deviceServices } from '../../src/services/deviceServices';

// Toasts and their timers outlive the app that showed them.
afterEach(() => whenIdle().then(() => void toast.dismiss()));
// The last toast and form each keep a timer for 300 ms more, which is most of the time that a worker has to exit.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 300)));

export const USER = {
  id: '6a1f4a52-0c0e-4d0b-8f57-0d4a3c1b2e90',
  email: 'owner@pahiya.example',
  handle: 'test_owner',
  displayName: 'Test Owner',
  city: 'Pune',
  state: 'Maharashtra',
  role: 'user',
  isPremium: false,
  termsAcceptedAt: '2027-01-01T00:00:00.000Z',
};

/** The op that makes a sample record. */
export { make as record } from '../../../test/support/ops';

/** An axios whose only server is `replies`: `{ 'GET /mods': (config) => body }`. Any other request finds no network. */
const httpFor = (replies) =>
  axios.create({
    async adapter(config) {
      const reply = replies[`${config.method.toUpperCase()} ${config.url}`];
      if (!reply) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      const data = await reply(config);
      const response = { data, status: data?.error ? (data.status ?? 400) : 200, headers: {}, config };
      if (data?.error) throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
      return response;
    },
  });

const ledgerOn = (storage) =>
  openLedger({ storage: accountStorage(storage, USER.id), newId: randomUUID, now: () => new Date() });

/**
 * Mounts the whole app, signed in (unless `user` is null), with `records` on the device, at a `path` such as
 * 'vehicles/…'. Gives its services, and `stored(type)`, which reads records back from storage as a relaunch would.
 * The device has synced before, unless `isNewDevice`.
 */
export async function renderApp({ path = '', records = [], replies = {}, user, isNewDevice, services: given } = {}) {
  const storage = given?.storage ?? memoryStorage();
  const held = { accessToken: 'access', refreshToken: 'refresh', userId: USER.id, expiresAt: Infinity };
  if (user !== null) await storage.write('session/user', JSON.stringify({ ...USER, ...user }));
  const ledger = await ledgerOn(storage);
  if (!isNewDevice && !ledger.cursor()) await ledger.receive({ records: [], cursor: '0~', more: false }, new Set());
  await ledger.add(records);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`pahiya://app/${path}`);

  const services = assemble({
    ...deviceServices,
    storage,
    http: httpFor(replies),
    newId: randomUUID,
    network: { watch: (listener) => (listener(true), () => {}) },
    tokens: { read: async () => held, write: async () => {}, clear: async () => {} },
    ...given,
  });
  render(<App services={services} />);
  await screen.findAllByRole('button');
  return {
    services,
    stored: async (type) => [...((await ledgerOn(storage)).state.getState().tables[type]?.values() ?? [])],
  };
}

export async function press(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  const isAnswer = dialogQueue.getState().dialogs.length > 0;
  await act(async () => void fireEvent.press(control));
  if (isAnswer) await act(() => new Promise(afterClosing));
}

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
