import { useQueryClient } from '@tanstack/react-query';

/** Keys are `['community', kind, …]`, where a kind is a sort of list, such as 'posts', or of record, such as 'post'. */
export const keyOf = (...parts) => ['community', ...parts];

export default function useCommunityCache() {
  const queryClient = useQueryClient();
  return {
    /** Reads the given kinds again, or with none given, everything. */
    refresh: (...kinds) =>
      queryClient.invalidateQueries({
        queryKey: keyOf(),
        predicate: ({ queryKey }) => !kinds.length || kinds.includes(queryKey[1]),
      }),

    findInLists: (kind, id) =>
      queryClient
        .getQueriesData({ queryKey: keyOf(kind) })
        .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? [])
        .find((item) => item.id === id),

    readOne: (kind, id) => queryClient.getQueryData(keyOf(kind, id)),

    editOne: (kind, id, edit) => queryClient.setQueryData(keyOf(kind, id), edit),

    /** Changes each loaded page of every list of a kind. */
    editLists: (kind, edit) =>
      queryClient.setQueriesData(
        { queryKey: keyOf(kind) },
        (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: edit(page.items) })) },
      ),
  };
}
