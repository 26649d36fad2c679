import { useApi } from '../useAccount';
import useCommunityCache from './useCommunityCache';
import usePagedList from './usePagedList';
import { useDropIfGone, usePatchPost } from './usePosts';

export const useComments = (postId) =>
  usePagedList('comments', `/posts/${postId}/comments`, { limit: 100 }, { staleTime: 0 });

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
    throw failure;
  }

  return {
    add: (comment) => api.post(`${url}/comments`, comment).then(catchUp, refused),
    remove: (id) => api.delete(`${url}/comments/${id}`).then(catchUp),
  };
}
