import { useQuery } from '@tanstack/react-query';
import { useApi } from '../useAccount';
import { keyOf } from './useCommunityCache';
import useRereadOnReturn from './useRereadOnReturn';

/** The one post, profile or community that a screen is about, read afresh whenever the screen comes into view. */
export default function useSubject(kind, path, id, options) {
  const api = useApi();
  const queryFn = () => api.get(`${path}/${id}`);
  return useRereadOnReturn(
    useQuery({ queryKey: keyOf(kind, id), queryFn, enabled: Boolean(id), staleTime: 0, ...options }),
  );
}
