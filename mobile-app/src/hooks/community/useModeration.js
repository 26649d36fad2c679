import { isStaff, moderates } from '@pahiya/core/community';
import { useApi, useUser } from '../useAccount';
import useCommunityCache from './useCommunityCache';
import usePagedList from './usePagedList';

export const useQueue = (communityId, options) =>
  usePagedList(
    'moderation',
    '/moderation/queue',
    { communityId },
    { idOf: ({ targetId }) => targetId, staleTime: 0, ...options },
  );

/** Whether the signed-in person `mayModerate` a community, and if any reports are `waiting`, how many: "2" or "20+". */
export function useModerating({ id, myRole }) {
  const user = useUser();
  const mayModerate = !user.suspended && (moderates(myRole) || isStaff(user));
  const enabled = mayModerate && moderates(myRole);
  const { items, query } = useQueue(id, { enabled });
  return { mayModerate, waiting: enabled && items.length ? `${items.length}${query.hasNextPage ? '+' : ''}` : null };
}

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
