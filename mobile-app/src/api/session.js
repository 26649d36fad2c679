import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand/vanilla';
import { scopedStorage } from '../offline/scopedStorage';
import { ApiFailure, request, verbsOf } from './request';

const EXPIRY_MARGIN_MS = 30_000;

const signedOut = () => new ApiFailure({ code: 'unauthorized' }, 401);

/** Who is signed in on this device. The account is kept here too, so that the app opens with no network. */
export function createSession({ http, storage: deviceStorage, tokens }) {
  const storage = scopedStorage(deviceStorage, 'session/');
  const state = createStore(() => ({ user: null, setup: null, hasExpired: false }));
  const publicApi = verbsOf((config) => request(http, config));
  let cachedTokens;
  let refreshing;
  let fetchingSetup;

  const readTokens = async () => (cachedTokens ??= await tokens.read());
  const refreshProof = async () => ({ cookie: tokens.cookie, refreshToken: (await readTokens())?.refreshToken });
  const isCurrent = (userId) => state.getState().user?.id === userId;

  async function saveTokens({ accessToken, refreshToken }) {
    const { exp, iat, sub } = jwtDecode(accessToken);
    // The token's lifetime is laid on this device's clock, which may be wrong.
    const fresh = { accessToken, refreshToken, userId: sub, expiresAt: Date.now() + (exp - iat) * 1000 };
    await tokens.write(fresh);
    cachedTokens = fresh;
  }

  async function setUser(user) {
    if (JSON.stringify(user) === JSON.stringify(state.getState().user)) return;
    await storage.write('user', user);
    state.setState({ user, hasExpired: false });
  }

  async function forget(hasExpired) {
    cachedTokens = null;
    state.setState({ user: null, hasExpired });
    await Promise.all([storage.remove(['user']), tokens.clear()]);
  }

  async function refresh(userId) {
    const reply = await publicApi.post('/auth/refresh', await refreshProof()).catch((failure) => {
      if (failure.code !== 'unauthorized') throw failure;
    });
    if (!isCurrent(userId)) return;
    if (reply?.user.id !== userId) {
      await forget(true);
      return;
    }
    await saveTokens(reply);
    await setUser(reply.user);
  }

  async function headersFor(userId, refused) {
    const current = await readTokens();
    const headersOf = ({ accessToken }) => ({ Authorization: `Bearer ${accessToken}` });
    const isUsable =
      current?.userId === userId &&
      current.expiresAt - EXPIRY_MARGIN_MS > Date.now() &&
      headersOf(current).Authorization !== refused?.Authorization;
    if (!isUsable && isCurrent(userId)) await (refreshing ??= refresh(userId).finally(() => (refreshing = null)));
    if (!isCurrent(userId) || cachedTokens?.userId !== userId) throw signedOut();
    return headersOf(cachedTokens);
  }

  // Only the server can end a browser's cookie, so a sign-out with no network is sent again at the next launch.
  const sendSignOut = (proof) =>
    publicApi
      .post('/auth/sign-out', proof)
      .then(() => storage.remove(['signingOut']))
      .catch(() => {});

  return {
    state,
    publicApi,

    /** Takes a newer copy of the signed-in account. */
    updateUser: async (user) => isCurrent(user.id) && setUser(user),

    /** Asks, once for each launch, what the server offers and who runs it. */
    fetchSetup() {
      fetchingSetup ??= publicApi
        .get('/setup')
        .then((setup) => {
          state.setState({ setup });
          return storage.write('setup', setup);
        })
        .catch(() => (fetchingSetup = null));
    },

    async load() {
      state.setState({ user: await storage.read('user'), setup: await storage.read('setup') });
      if (await storage.read('signingOut')) sendSignOut({ cookie: tokens.cookie });
    },

    async signIn(contactAndCode) {
      const reply = await publicApi.post('/auth/verify', { ...contactAndCode, cookie: tokens.cookie });
      await storage.remove(['signingOut']);
      await saveTokens(reply);
      await setUser(reply.user);
    },

    async signOut() {
      const proof = await refreshProof();
      if (tokens.cookie) await storage.write('signingOut', true);
      await forget(false);
      sendSignOut(proof);
    },

    /** The API as one account. Its requests are never sent as another, whoever signs in later. */
    apiFor: (userId) => ({
      /** For requests that axios does not make, such as images and downloads. */
      headers: () => headersFor(userId),
      ...verbsOf(async (config) => {
        const send = (headers) => request(http, { ...config, headers: { ...config.headers, ...headers } });
        const headers = await headersFor(userId);
        return send(headers).catch(async (failure) => {
          if (failure.code !== 'unauthorized') throw failure;
          return send(await headersFor(userId, headers));
        });
      }),
    }),
  };
}
