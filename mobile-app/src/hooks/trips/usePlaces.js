import { roundTo } from '@pahiya/core/money';
import { positionOf } from '@pahiya/core/trips';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../useAccount';
import { useServices } from '../useServices';

const SUGGESTION_TIMEOUT_MS = 8000;

/** Where the vehicle was when this mounted. GPS is off during a pause, so then the phone is asked for one fix. */
export function useHere() {
  const { recorder, location } = useServices();
  const [{ recording, meter }] = useState(recorder.state.getState);
  const last = positionOf(meter);
  const { data } = useQuery({
    queryKey: ['location', 'here'],
    queryFn: () => location.locate(),
    enabled: !last || recording.status === 'paused',
    staleTime: Infinity,
    gcTime: 0,
  });
  return data ?? last;
}

export function useNearbyPlaces(position) {
  const api = useApi();
  const near = position && { lat: roundTo(position.lat, 4), lng: roundTo(position.lng, 4) };
  return useQuery({
    queryKey: ['places', near],
    queryFn: ({ signal }) => api.get('/places/nearby', near, { signal, timeout: SUGGESTION_TIMEOUT_MS }),
    enabled: Boolean(near),
    placeholderData: keepPreviousData,
    retry: false,
  });
}
