import { useEffect } from 'react';
import { useApi } from '../useAccount';
import useCommunityCache from './useCommunityCache';
import usePagedList from './usePagedList';
import { useDropIfGone, usePatchPost } from './usePosts';

/** A post's comments, each followed by its replies. With `wantedId`, pages are loaded until that one is among them. */
export function useComments(postId, wantedId) {
  const list = usePagedList('comments', `/posts/${postId}/comments`, { limit: 100 }, { staleTime: 0 });
  const { hasNextPage, isFetching, isError, fetchNextPage } = list.query;
  const needsMore = wantedId && hasNextPage && !isFetching && !isError && !list.items.some(({ id }) => id === wantedId);
  useEffect(() => {
    if (needsMore) fetchNextPage();
  }, [needsMore, list.items.length, fetchNextPage]);
  return list;
}

export function useCommentActions(postId) {
  const api = useApi();
  const cache = useCommunityCache();
  const patchPost = usePatchPost();
  const dropIfGone = useDropIfGone();
  const url = `/posts/${postId}`;

  // The comment is dealt with by now. If the new count does not arrive, the next read brings it.
  const recount = () =>
    api.get(url).then(
      (post) => patchPost(postId, post),
      () => {},
    );
  const catchUp = () => Promise.all([cache.refresh('comments'), recount()]);

  function refused(failure) {
    dropIfGone(postId, failure);
    if (failure.code === 'parentGone') catchUp();
    throw failure;
  }

  return {
    add: (comment) => api.post(`${url}/comments`, comment).then(catchUp, refused),
    edit: (id, text) => api.patch(`${url}/comments/${id}`, { text }).finally(catchUp),
    remove: (id) => api.delete(`${url}/comments/${id}`).then(catchUp),
  };
}
