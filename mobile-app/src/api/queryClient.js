import { QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@pahiya/core/dates';

// Requests are tried even with no connection, so that a screen says "You're offline" and does not spin.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: MINUTE_MS,
        retry: (failures, failure) => failures < 2 && failure.status >= 500,
      },
      mutations: { networkMode: 'always' },
    },
  });
