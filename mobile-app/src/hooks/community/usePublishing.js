import { useQuery } from '@tanstack/react-query';
import { ApiFailure } from '../../api/request';
import { tripIn, uploadTracks } from '../../offline/trips/trackTransfer';
import usePhotosOnServer from '../photos/usePhotosOnServer';
import { useAccount } from '../useAccount';
import { useCommunityActions } from './useCommunities';
import useCommunityCache, { keyOf } from './useCommunityCache';

/** Resolves once the server has a vehicle and a trip as they stand on this device, route included. */
async function putOnServer(account, { vehicleId, tripId }) {
  if (!vehicleId && !tripId) return;
  await account.sync();
  const { changes, failure } = account.state.getState();
  const isWaiting = changes.some(({ ops }) => ops.some(({ id }) => id === vehicleId || id === tripId));
  if (isWaiting) throw new ApiFailure({ code: failure ?? 'notSynced' });
  const trip = tripIn(account, tripId);
  if (trip?.pointCount && !trip.storedPoints) await uploadTracks(account);
}

/** A trip as others would see it. */
export function useStoryPreview(tripId) {
  const account = useAccount();
  return useQuery({
    queryKey: keyOf('story', tripId),
    enabled: Boolean(tripId),
    gcTime: 0,
    async queryFn() {
      await putOnServer(account, { tripId });
      return account.api.get(`/trips/${tripId}/story`);
    },
  });
}

export function usePublishPost() {
  const account = useAccount();
  const cache = useCommunityCache();
  const { join } = useCommunityActions();
  const putPhotosOnServer = usePhotosOnServer();
  return async (post) => {
    await putOnServer(account, post);
    if (post.photoIds.length) await putPhotosOnServer(post.photoIds);
    if (post.communityId && !cache.readOne('community', post.communityId)?.myRole) await join(post.communityId);
    const published = await account.api.post('/posts', post);
    if (post.sharePhotoIds.length) account.sync();
    cache.editOne('post', published.id, published);
    cache.refresh('posts', 'profile');
    return published;
  };
}
