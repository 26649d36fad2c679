import { useQuery } from '@tanstack/react-query';
import { keyOf } from '../community/useCommunityCache';
import { useAccountState, useApi } from '../useAccount';

/** A sync says that something is unseen. One look at the newest item then tells whether the owner may still see it. */
export default function useHasNewActivity() {
  const api = useApi();
  const stamp = useAccountState(({ stamps }) => stamps?.activity);
  const { data } = useQuery({
    queryKey: keyOf('newActivity', stamp),
    queryFn: async () => (await api.get('/activity', { limit: 1 })).items.some(({ isSeen }) => !isSeen),
    enabled: Boolean(stamp),
    staleTime: Infinity,
  });
  return Boolean(data);
}
