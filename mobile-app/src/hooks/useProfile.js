import { MINUTE_MS } from '@pahiya/core/dates';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useAccount, useApi, useUser } from './useAccount';
import { useChosenLanguage } from './useLanguage';
import useOnline from './useOnline';
import { useServices } from './useServices';

const ME = ['me'];

/** Takes a newer copy of the signed-in account from any reply that carries one. */
export function useAdoptUser() {
  const { session } = useServices();
  const queryClient = useQueryClient();
  return async (user) => {
    await queryClient.cancelQueries({ queryKey: ME });
    queryClient.setQueryData(ME, user);
    await session.updateUser(user);
    return user;
  };
}

/** Gives a function that fetches the account again. */
export function useRefreshProfile() {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries({ queryKey: ME }), [queryClient]);
}

export function useUpdateProfile() {
  const api = useApi();
  const adopt = useAdoptUser();
  return (fields) => api.patch('/me', fields).then(adopt);
}

/**
 * Gives the account this phone's language, so that mail comes in it. A change made by another phone is not answered,
 * or two phones in different languages would take turns for ever.
 */
export function useAccountLanguage() {
  const user = useUser();
  const updateProfile = useUpdateProfile();
  const { language } = useChosenLanguage();
  const isOnline = useOnline();
  const send = useEffectEvent(() => {
    // After a failure, the next launch or reconnection tries again.
    if (user.language && user.language !== language) updateProfile({ language }).catch(() => {});
  });
  useEffect(() => {
    if (isOnline) send();
  }, [language, isOnline]);
}

/** Follows what staff change, in the account or the fuel prices, and resends what the free limits refused once premium. */
export function useFreshProfile() {
  const { session } = useServices();
  const account = useAccount();
  const { isPremium } = useUser();
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey: ME, queryFn: () => account.api.get('/me'), staleTime: 5 * MINUTE_MS });

  useEffect(() => {
    if (data) session.updateUser(data).catch(() => {});
  }, [data, session]);

  // Each stamp of a sync is named as the query that it dates. A launch has just made those, so the first dates nothing.
  useEffect(
    () =>
      account.state.subscribe(({ stamps }, before) => {
        if (stamps === before.stamps || !before.stamps) return;
        for (const name in stamps) {
          if (stamps[name] !== before.stamps[name]) queryClient.invalidateQueries({ queryKey: [name] });
        }
      }),
    [account, queryClient],
  );

  useEffect(() => {
    const isOverLimit = ({ error }) => error?.code === 'premiumRequired';
    if (isPremium && account.state.getState().changes.some(isOverLimit)) account.retry(isOverLimit).catch(() => {});
  }, [isPremium, account]);
}
