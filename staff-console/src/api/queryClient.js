import { QueryClient } from '@tanstack/react-query';

// Requests are tried even with no connection, so that a page says so and does not spin.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    mutations: { networkMode: 'always' },
  },
});
