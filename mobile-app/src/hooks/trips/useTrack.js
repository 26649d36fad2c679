import { gapsOf, linesOf, meterOf, trailOf } from '@pahiya/core/trips';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { loadTrack } from '../../offline/trips/trackTransfer';
import { useAccount } from '../useAccount';

/** A query for a finished trip's `{ trail, lines, gaps }`, or null if it has no points yet. */
export default function useTrack({ id, pointCount, storedPoints }) {
  const account = useAccount();
  return useQuery({
    queryKey: ['track', id, pointCount, Boolean(storedPoints)],
    staleTime: Infinity,
    gcTime: 0,
    placeholderData: keepPreviousData,
    async queryFn({ signal }) {
      const meter = meterOf(await loadTrack(account, { id, storedPoints }, signal));
      const trail = trailOf(meter);
      return trail.length ? { trail, lines: linesOf(meter), gaps: gapsOf(meter) } : null;
    },
  });
}
