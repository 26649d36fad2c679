import { useApi } from '../useAccount';
import useCommunityCache from './useCommunityCache';
import usePagedList from './usePagedList';

export const useQueue = (communityId) =>
  usePagedList('moderation', '/moderation/queue', { communityId }, { idOf: ({ targetId }) => targetId, staleTime: 0 });

export const useDecisions = (communityId) =>
  usePagedList('moderation', '/moderation/actions', { communityId }, { staleTime: 0 });

export function useModerationActions() {
  const api = useApi();
  const cache = useCommunityCache();
  const catchUp = () => void cache.refresh('moderation', 'posts', 'post', 'comments');
  return {
    report: (report) => api.post('/reports', report).then(catchUp),
    decide: (decision) => api.post('/moderation/actions', decision).then(catchUp),
  };
}
