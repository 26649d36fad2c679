import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@pahiya/core/dates';
import { noteProblem } from '../offline/problems';

const onError = (error) => void noteProblem(error, 'request');

// Requests are tried even with no connection, so that a screen says "You're offline" and does not spin.
export const createQueryClient = () =>
  new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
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
