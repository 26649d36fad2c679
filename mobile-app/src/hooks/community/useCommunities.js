import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from '../useAccount';
import useCommunityCache, { keyOf } from './useCommunityCache';
import usePagedList from './usePagedList';
import useSubject from './useSubject';

/** `filter` may hold `q`, `vehicleType` and `joined`. */
export const useCommunities = (filter) =>
  usePagedList('communities', '/communities', filter, { placeholderData: keepPreviousData });

export const useMyCommunities = () => useCommunities({ joined: true, limit: 100 });

export const useSuggestedCommunities = () =>
  usePagedList('communities', '/communities/suggested', null, { staleTime: 0 });

function useFittingCommunity(url, params, options) {
  const api = useApi();
  return useQuery({ queryKey: keyOf('fit', url, params), queryFn: () => api.get(url, params), ...options }).data
    ?.community;
}

export const useCommunityForVehicle = ({ type, make, model }) =>
  useFittingCommunity('/communities/for-vehicle', { type, make, model });

/** Where a new post should start, once the server has said. An earlier answer would not know of the last post. */
export const useCommunityForPost = (vehicleId, enabled) =>
  useFittingCommunity('/communities/for-post', { vehicleId }, { enabled, gcTime: 0, staleTime: Infinity });

export const useMembers = (id) =>
  usePagedList('members', `/communities/${id}/members`, null, { idOf: ({ userId }) => userId, staleTime: 0 });

export const useCommunity = (id) => useSubject('community', '/communities', id);

export function useCommunityActions() {
  const api = useApi();
  const cache = useCommunityCache();

  async function catchUp(community) {
    if (community) cache.editOne('community', community.id, community);
    await cache.refresh('community', 'communities', 'fit', 'members', 'posts');
    return community;
  }

  return {
    create: (fields) => api.post('/communities', fields).then(catchUp),
    update: (id, fields) => api.patch(`/communities/${id}`, fields).then(catchUp),
    join: (id) => api.post(`/communities/${id}/members`).then(catchUp),
    leave: (id) => api.delete(`/communities/${id}/members`).then(catchUp),
    appoint: ({ communityId, userId }, role) =>
      api.patch(`/communities/${communityId}/members/${userId}`, { role }).then(catchUp),
  };
}
