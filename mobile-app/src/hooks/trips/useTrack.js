import { gapsOf, linesOf, meterOf, pointsWithin, trailOf } from '@pahiya/core/trips';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { loadTrack } from '../../offline/trips/trackTransfer';
import { useAccount } from '../useAccount';

/** A query for a finished trip's `{ points, trail, lines, gaps }`, or null if it has no points yet. */
export default function useTrack({ id, pointCount, storedPoints, pointsFrom = null, pointsUntil = null }) {
  const account = useAccount();
  return useQuery({
    queryKey: ['track', id, pointCount, Boolean(storedPoints), pointsFrom, pointsUntil],
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
    placeholderData: keepPreviousData,
    async queryFn({ signal }) {
      const points = pointsWithin(await loadTrack(account, { id, storedPoints }, signal), { pointsFrom, pointsUntil });
      const meter = meterOf(points);
      const trail = trailOf(meter);
      return trail.length ? { points, trail, lines: linesOf(meter), gaps: gapsOf(meter) } : null;
    },
  });
}
