import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand/vanilla';
import { noteProblem } from '../offline/problems';
import { createRetrier } from '../offline/retrier';
import { isObject, scopedStorage } from '../offline/scopedStorage';
import { ApiFailure, request, verbsOf } from './request';

const EXPIRY_MARGIN_MS = 30_000;
// Stored twice, since without it the app cannot open until there is signal to sign in with.
const USER_KEYS = ['user', 'userSpare'];

const isUser = ({ id, role }) => typeof id === 'string' && typeof role === 'string';
const signedOut = () => new ApiFailure({ code: 'unauthorized' }, 401);

function unlessUnauthorized(failure) {
  if (failure.code !== 'unauthorized') throw failure;
}

/** Who is signed in on this device. The account is stored here too, so that the app opens with no network. */
export function createSession({ http, storage: deviceStorage, tokens }) {
  const storage = scopedStorage(deviceStorage, 'session/');
  const state = createStore(() => ({ user: null, setup: null, hasExpired: false }));
  const publicApi = verbsOf((config) => request(http, config));
  let cachedTokens;
  let refreshing;
  let refreshController;
  let fetchingSetup;
  let isSigningOut = false;

  // Android's keystore can fail for good. Tokens then last as long as the app runs, and the next launch finds none,
  // which ends the sign-in as an expiry does.
  const noteKeystore = (error) => void noteProblem(error, 'keystore');
  const readTokens = async () => (cachedTokens ??= await tokens.read().catch(tokens.read).catch(noteKeystore));
  const refreshProof = async () => ({ cookie: tokens.cookie, refreshToken: (await readTokens())?.refreshToken });
  const isCurrent = (userId) => state.getState().user?.id === userId;

  async function saveTokens({ accessToken, refreshToken }) {
    const { exp, iat, sub } = jwtDecode(accessToken);
    // The token's lifetime is laid on this device's clock, which may be wrong.
    const fresh = { accessToken, refreshToken, userId: sub, expiresAt: Date.now() + (exp - iat) * 1000 };
    await tokens.write(fresh).catch(noteKeystore);
    cachedTokens = fresh;
  }

  async function setUser(user) {
    if (JSON.stringify(user) === JSON.stringify(state.getState().user)) return;
    for (const key of USER_KEYS) await storage.write(key, user);
    state.setState({ user, hasExpired: false });
  }

  function forgetUser(hasExpired) {
    state.setState({ user: null, hasExpired });
    return storage.remove(USER_KEYS);
  }

  function forgetTokens() {
    cachedTokens = null;
    return tokens.clear().catch(noteKeystore);
  }

  async function refresh(userId) {
    refreshController = new AbortController();
    const { signal } = refreshController;
    const reply = await publicApi.post('/auth/refresh', await refreshProof(), { signal }).catch(unlessUnauthorized);
    if (!isCurrent(userId)) return;
    if (reply?.user.id !== userId) {
      await Promise.all([forgetTokens(), forgetUser(true)]);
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

  // Only the server can end a session, so the refresh token stays until the server has heard of the sign-out.
  const signOutSender = createRetrier('signOut', async () => {
    if (!isSigningOut) return;
    await publicApi.post('/auth/sign-out', await refreshProof()).catch(unlessUnauthorized);
    await forgetTokens();
    await storage.remove(['signingOut']);
    isSigningOut = false;
  });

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
      const [users, setup, signOuts] = await Promise.all([
        Promise.all(USER_KEYS.map((key) => storage.read(key, isUser))),
        storage.read('setup', isObject),
        storage.keys('signingOut'),
      ]);
      isSigningOut = signOuts.length > 0;
      state.setState({ user: users.find(Boolean) ?? null, setup });
      if (isSigningOut) await forgetUser(false);
      signOutSender.run();
    },

    async signIn(contactAndCode) {
      await signOutSender.run();
      const reply = await publicApi.post('/auth/verify', { ...contactAndCode, cookie: tokens.cookie });
      isSigningOut = false;
      await storage.remove(['signingOut']);
      await saveTokens(reply);
      await setUser(reply.user);
    },

    async signOut() {
      await storage.write('signingOut', true).finally(() => forgetUser(false));
      isSigningOut = true;
      signOutSender.run();
    },

    /** Tells the server of a sign-out that it has not heard of yet, if there is one. */
    finishSignOut: signOutSender.run,

    /** The API as one account. Its requests are never sent as another, whoever signs in later. */
    apiFor: (userId) => ({
      /** For requests that axios does not make, such as images and downloads. */
      headers: () => headersFor(userId),
      /** Gives up a renewal of the sign-in that requests are waiting for. The next request starts another. */
      interruptRefresh: () => refreshController?.abort(),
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
