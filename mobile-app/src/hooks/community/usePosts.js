import { keepPreviousData, useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAccount, useApi } from '../useAccount';
import useCommunityCache, { keyOf } from './useCommunityCache';
import usePagedList from './usePagedList';
import useSubject from './useSubject';

const LIKE = keyOf('like');

const drop = (cache, id) => cache.editLists('posts', (posts) => posts.filter((post) => post.id !== id));

const patching = (id, fields) => (post) => (post?.id === id ? { ...post, ...fields } : post);

export const useFeed = () => usePagedList('posts', '/feed');

export const useDiscover = (options) => usePagedList('posts', '/discover', null, options);

/** `filter` has `q`, and may have a `communityId`. */
export const usePostSearch = (filter) =>
  usePagedList('posts', '/post-search', filter, { enabled: Boolean(filter.q), placeholderData: keepPreviousData });

/** The posts of `{ authorId }` or `{ communityId }`. */
export const usePostsOf = (filter) => usePagedList('posts', '/posts', filter);

/** A community's posts, with its pinned one first. */
export function useCommunityPosts(communityId) {
  const pinned = usePostsOf({ communityId, pinned: true });
  const all = usePostsOf({ communityId });
  return {
    ...all,
    items: [...pinned.items, ...all.items.filter(({ id }) => id !== pinned.items[0]?.id)],
    refresh: () => Promise.all([pinned.refresh(), all.refresh()]),
  };
}

/** Gives `(id, failure)`, which takes a post out of every list if the failure says that it has gone. */
export function useDropIfGone() {
  const cache = useCommunityCache();
  return (id, failure) => failure?.status === 404 && drop(cache, id);
}

/** One post. If a list holds it, it shows at once, and what the server then says of it reaches the lists too. */
export function usePost(id) {
  const cache = useCommunityCache();
  const query = useSubject('post', '/posts', id, { initialData: () => cache.findInLists('posts', id) });
  const fresh = query.isFetchedAfterMount && query.isSuccess && query.data;
  const dropIfGone = useEffectEvent(useDropIfGone());
  const relist = useEffectEvent((post) => cache.editLists('posts', (posts) => posts.map(patching(post.id, post))));
  useEffect(() => void dropIfGone(id, query.error), [id, query.error]);
  useEffect(() => void (fresh && relist(fresh)), [fresh]);
  return query;
}

/** Gives `(id, fields)`, which changes a post wherever it shows. */
export function usePatchPost() {
  const cache = useCommunityCache();
  return (id, fields) => {
    const patched = patching(id, fields);
    cache.editOne('post', id, patched);
    cache.editLists('posts', (posts) => posts.map(patched));
  };
}

/** A post's likes with the last tap laid over them while it is on its way, so one that fails simply falls away. */
export function useLike(post) {
  const api = useApi();
  const patchPost = usePatchPost();
  const dropIfGone = useDropIfGone();
  const { mutateAsync } = useMutation({
    mutationKey: [...LIKE, post.id],
    scope: { id: post.id },
    mutationFn: ({ id, isLiked }) => api[isLiked ? 'post' : 'delete'](`/posts/${id}/likes`),
    onSuccess: (likes, { id }) => patchPost(id, likes),
    onError: (failure, { id }) => dropIfGone(id, failure),
  });
  const taps = useMutationState({
    filters: { mutationKey: LIKE, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  const { isLiked } = taps.filter(({ id }) => id === post.id).at(-1) ?? post;
  return {
    isLiked,
    likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
    toggle: () => mutateAsync({ id: post.id, isLiked: !isLiked }),
  };
}

export function usePostActions() {
  const { api, sync } = useAccount();
  const cache = useCommunityCache();
  const patchPost = usePatchPost();
  return {
    async edit(id, text) {
      const post = await api.patch(`/posts/${id}`, { text });
      patchPost(id, post);
      return post;
    },
    async setMuted(id, isMuted) {
      await api[isMuted ? 'put' : 'delete'](`/posts/${id}/mute`);
      patchPost(id, { isMuted });
    },
    async setPinned(id, isPinned) {
      await api[isPinned ? 'put' : 'delete'](`/posts/${id}/pin`);
      await cache.refresh('posts', 'post');
    },
    async remove(id) {
      await api.delete(`/posts/${id}`);
      // The server has made private the photos that were shared only for it.
      sync();
      drop(cache, id);
      cache.refresh('profile', 'moderation');
    },
  };
}
