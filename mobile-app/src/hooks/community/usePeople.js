import { keepPreviousData } from '@tanstack/react-query';
import usePhotosOnServer from '../photos/usePhotosOnServer';
import { useAccount, useApi } from '../useAccount';
import { useUpdateProfile } from '../useProfile';
import useCommunityCache from './useCommunityCache';
import usePagedList from './usePagedList';
import useSubject from './useSubject';

export const usePublicProfile = (id) => useSubject('profile', '/users', id);

export const usePublicBuildLog = (ownerId, vehicleId) =>
  usePagedList('buildLog', `/users/${ownerId}/vehicles/${vehicleId}/build-entries`, null, { staleTime: 0 });

export const usePeopleSearch = (q) => usePagedList('people', '/users', { q }, { placeholderData: keepPreviousData });

/** `side` is 'followers' or 'following'. */
export const useFollows = (id, side) => usePagedList('people', `/users/${id}/${side}`, null, { staleTime: 0 });

export const useBlockedPeople = () => usePagedList('people', '/me/blocks');

export function usePeopleActions() {
  const api = useApi();
  const cache = useCommunityCache();
  return {
    async setFollowing(id, isFollowing) {
      await api[isFollowing ? 'post' : 'delete'](`/users/${id}/followers`);
      cache.editLists('people', (people) => people.map((one) => (one.id === id ? { ...one, isFollowing } : one)));
      cache.editOne('profile', id, (profile) => profile && { ...profile, isFollowing });
      cache.refresh('profile', 'posts');
    },
    async setBlocked(id, isBlocked) {
      await api[isBlocked ? 'post' : 'delete'](`/users/${id}/blocks`);
      cache.refresh();
    },
  };
}

/** Gives `(fields)`, which changes how the signed-in person appears to others. */
export function useEditPublicProfile() {
  const { sync } = useAccount();
  const updateProfile = useUpdateProfile();
  const putPhotosOnServer = usePhotosOnServer();
  const cache = useCommunityCache();
  return async (fields) => {
    if (fields.avatarPhotoId) await putPhotosOnServer([fields.avatarPhotoId]);
    await updateProfile(fields);
    // The server shares a new avatar, and makes private an old one that was shared only for that.
    if ('avatarPhotoId' in fields) await sync();
    cache.refresh();
  };
}
