// The access token stays in memory. The refresh token is an HttpOnly cookie that only the console uses.
import { useQuery } from '@tanstack/react-query';
import { send } from './http';
import { queryClient } from './queryClient';

const SESSION = ['session'];
let accessToken;
let refreshing;

const callAuth = (name, data) => send({ method: 'post', url: `/auth/${name}`, data: { cookie: 'console', ...data } });

function adopt(session) {
  accessToken = session?.accessToken;
  if (!session) queryClient.removeQueries({ queryKey: ['read'] });
  return queryClient.setQueryData(SESSION, session?.user ?? null);
}

const refresh = () =>
  (refreshing ??= callAuth('refresh')
    .catch((failure) => {
      if (failure.status !== 401) throw failure;
    })
    .then(adopt)
    .finally(() => (refreshing = null)));

/** A query whose data is the signed-in account, or null. */
export const useSession = () => useQuery({ queryKey: SESSION, queryFn: refresh, staleTime: Infinity });

export const useSetup = () => useQuery({ queryKey: ['setup'], queryFn: () => send({ url: '/setup' }) });

export const sendCode = (contact) => send({ method: 'post', url: '/auth/otp', data: contact });

export const signIn = (contactAndCode) => callAuth('verify', contactAndCode).then(adopt);

export const signOut = () => callAuth('sign-out').then(() => adopt(null));

/** Sends a request as the signed-in account, refreshing the token once if it is refused. */
export function sendSignedIn(config) {
  const attempt = () => send({ ...config, headers: { ...config.headers, Authorization: `Bearer ${accessToken}` } });
  return attempt().catch(async (failure) => {
    if (failure.status !== 401 || !(await refresh())) throw failure;
    return attempt();
  });
}
