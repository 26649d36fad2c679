import { storyTrips } from '@pahiya/core/trips';
import { useQuery } from '@tanstack/react-query';
import { ApiFailure } from '../../api/request';
import { ownStory, storyUrl } from '../../offline/trips/ownStory';
import { uploadTracks } from '../../offline/trips/trackTransfer';
import usePhotosOnServer from '../photos/usePhotosOnServer';
import { useAccount } from '../useAccount';
import { useCommunityActions } from './useCommunities';
import useCommunityCache, { keyOf } from './useCommunityCache';

/** Resolves once the server has a vehicle and a trip or tour as they stand on this device, routes included. */
async function putOnServer(account, { vehicleId, tripId, tourId }) {
  if (!vehicleId && !tripId && !tourId) return;
  await account.sync();
  const { changes, failure, tables } = account.state.getState();
  const trips = storyTrips(tables.trip, { tripId, tourId });
  const ids = [vehicleId, tourId, ...trips.map(({ id }) => id)];
  const isWaiting = changes.some(({ ops }) => ops.some(({ id }) => ids.includes(id)));
  if (isWaiting) throw new ApiFailure({ code: failure ?? 'notSynced' });
  if (trips.some(({ pointCount, storedPoints }) => pointCount && !storedPoints)) await uploadTracks(account);
}

/** A trip or a tour as others would see it. */
export function useStoryPreview({ tripId, tourId }) {
  const account = useAccount();
  return useQuery({
    queryKey: keyOf('story', tourId ?? tripId),
    enabled: Boolean(tourId ?? tripId),
    gcTime: 0,
    async queryFn() {
      await putOnServer(account, { tripId, tourId });
      return account.api.get(storyUrl({ tripId, tourId }));
    },
  });
}

/** The same for a card, which needs no network. */
export function useOwnStory(subject) {
  const account = useAccount();
  return useQuery({
    queryKey: ['ownStory', subject],
    queryFn: () => ownStory(account, subject),
    staleTime: Infinity,
    gcTime: 0,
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
