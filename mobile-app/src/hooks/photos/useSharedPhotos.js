import { useInfiniteQuery } from '@tanstack/react-query';
import { keyOf } from '../community/useCommunityCache';
import { useApi } from '../useAccount';

/** The ids of the photos that a person shares, the latest first. */
export default function useSharedPhotos(userId) {
  const api = useApi();
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: keyOf('sharedPhotos', userId),
    queryFn: ({ pageParam }) => api.get('/shared-photos', { userId, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    staleTime: 0,
  });
  return {
    ids: data?.pages.flatMap(({ items }) => items.map(({ id }) => id)) ?? [],
    loadMore: () => hasNextPage && !isFetching && fetchNextPage(),
  };
}
