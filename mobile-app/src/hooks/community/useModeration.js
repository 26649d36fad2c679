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

export const useBans = (communityId) =>
  usePagedList('moderation', `/communities/${communityId}/bans`, null, { staleTime: 0 });

export function useModerationActions() {
  const api = useApi();
  const cache = useCommunityCache();
  // A refusal too can mean that what is on the screen is out of date.
  const catchUp = () => void cache.refresh('moderation', 'posts', 'post', 'comments', 'members', 'community');

  function decide({ communityId, ...decision }) {
    const { targetId, action, reason } = decision;
    const community = `/communities/${communityId}`;
    const why = `reason=${encodeURIComponent(reason)}`;
    if (action === 'ban') return api.put(`${community}/bans/${targetId}`, { reason });
    if (action === 'unban') return api.delete(`${community}/bans/${targetId}?${why}`);
    if (action === 'removeMember') return api.delete(`${community}/members/${targetId}?${why}`);
    return api.post('/moderation/actions', decision);
  }

  return {
    report: (report) => api.post('/reports', report).finally(catchUp),
    decide: (decision) => decide(decision).finally(catchUp),
  };
}
