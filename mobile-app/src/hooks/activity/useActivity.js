import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import useCommunityCache from '../community/useCommunityCache';
import usePagedList from '../community/usePagedList';
import { useApi } from '../useAccount';

/** The owner's activity. Showing it marks it as seen, though what was new looks so until the list is read again. */
export default function useActivity() {
  const api = useApi();
  const cache = useCommunityCache();
  const list = usePagedList('activity', '/activity', null, { staleTime: 0 });
  const through = useIsFocused() && list.items.find(({ isSeen }) => !isSeen)?.createdAt;

  // If this fails, the dot stays, and the next visit tries again.
  const markSeen = useEffectEvent(() =>
    api.post('/activity/seen', { through }).then(
      () => cache.refresh('newActivity'),
      () => {},
    ),
  );
  useEffect(() => {
    if (through) markSeen();
  }, [through]);
  return list;
}
