import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './queryClient';

export const useRead = (url, params, { responseType, ...options } = {}) =>
  useQuery({ queryKey: ['read', url, params], queryFn: () => api.get(url, params, { responseType }), ...options });

/** A list that is paged by key. Its data is every item loaded so far. */
export const usePages = (url, params) =>
  useInfiniteQuery({
    queryKey: ['read', url, params, 'pages'],
    queryFn: ({ pageParam }) => api.get(url, { limit: 50, ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });

export const rereadPage = () => queryClient.invalidateQueries({ queryKey: ['read'] });

/** Someone else changed the thing first. */
export const isOvertaken = (error) => ['decided', 'stale'].includes(error?.code);

/**
 * A write. It is over once the page has been read again, which even a refusal may show to be out of date. After one
 * that was overtaken the caller rereads, since that can take away the very dialog that says what happened.
 */
export const useWrite = (mutationFn) =>
  useMutation({ mutationFn, onSettled: (_, error) => (isOvertaken(error) ? undefined : rereadPage()) });
