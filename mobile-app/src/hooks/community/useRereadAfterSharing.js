import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../useAccount';
import useCommunityCache from './useCommunityCache';

const SHOWN_TYPES = ['vehicle', 'trip', 'savedPlace', 'buildEntry', 'photo'];

const altersWhatIsShown = ({ type, set }) =>
  SHOWN_TYPES.includes(type) && (!set || 'isShared' in set || 'isPublic' in set);

/** Reads posts and profiles again once the server knows that the owner shared, unshared or deleted something in them. */
export default function useRereadAfterSharing() {
  const account = useAccount();
  const cache = useCommunityCache();
  const reread = useEffectEvent(() => cache.refresh('posts', 'post', 'profile', 'sharedPhotos', 'buildLog'));

  useEffect(() => {
    let isOutdated = false;
    const stopWatching = account.state.subscribe(({ changes }, before) => {
      if (changes !== before.changes) isOutdated ||= before.changes.some(({ ops }) => ops.some(altersWhatIsShown));
    });
    const stopListening = account.onSynced(() => {
      if (isOutdated) reread();
      isOutdated = false;
    });
    return () => {
      stopWatching();
      stopListening();
    };
  }, [account]);
}
