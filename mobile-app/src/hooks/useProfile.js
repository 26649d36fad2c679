import { MINUTE_MS } from '@pahiya/core/dates';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useAccount, useApi, useUser } from './useAccount';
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

/** Keeps the account fresh (staff may change it), and resends what the free limits refused once it is premium. */
export function useFreshProfile() {
  const { session } = useServices();
  const account = useAccount();
  const { isPremium } = useUser();
  const { data } = useQuery({ queryKey: ME, queryFn: () => account.api.get('/me'), staleTime: 5 * MINUTE_MS });

  useEffect(() => {
    if (data) session.updateUser(data).catch(() => {});
  }, [data, session]);

  useEffect(() => {
    const isOverLimit = ({ error }) => error?.code === 'premiumRequired';
    if (isPremium && account.state.getState().changes.some(isOverLimit)) account.retry(isOverLimit).catch(() => {});
  }, [isPremium, account]);
}
