import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../useAccount';
import { keyOf } from './useCommunityCache';
import useRereadOnReturn from './useRereadOnReturn';

const firstPageOf = (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };

/** One of the API's lists, for PagedList. It is read again when its screen comes back into view after a while. */
export default function usePagedList(kind, url, params, { idOf = ({ id }) => id, ...options } = {}) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = keyOf(kind, url, params);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) => api.get(url, { ...params, cursor }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    ...options,
  });
  useRereadOnReturn(query);

  // A community can move between two pages as its member count changes.
  const byId = new Map(query.data?.pages.flatMap(({ items }) => items.map((item) => [idOf(item), item])));
  return {
    query,
    idOf,
    items: [...byId.values()],
    loadMore: () => query.hasNextPage && !query.isFetching && query.fetchNextPage(),
    refresh() {
      queryClient.setQueryData(queryKey, firstPageOf);
      return query.refetch();
    },
  };
}
