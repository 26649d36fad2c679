import { roundTo } from '@pahiya/core/money';
import { isPosition, placesOf, positionOf } from '@pahiya/core/trips';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/toast';
import { useAccountState, useApi } from '../useAccount';
import useFormat from '../useFormat';
import { useNewId, useSave } from '../useSave';
import { useServices } from '../useServices';

const SUGGESTION_TIMEOUT_MS = 8000;

/** The recorder's last fix, unless the vehicle may have moved on since: GPS is off during a pause. */
function livePosition({ recording, meter }) {
  const last = positionOf(meter);
  return recording?.status === 'active' && last?.segment === recording.segment ? last : null;
}

/** Gives `locate()`, which resolves to where the vehicle is, or to null if no fix can be had. */
function useLocate() {
  const { recorder, location } = useServices();
  const live = () => livePosition(recorder.state.getState());
  return async () => live() ?? (await location.locate()) ?? live();
}

/** Gives `[here, waitForFix]`: where the vehicle was when this mounted, once that is known. */
export function useHere() {
  const { data, refetch } = useQuery({
    queryKey: ['location', 'here'],
    queryFn: useLocate(),
    staleTime: Infinity,
    gcTime: 0,
  });
  return [data, async () => data ?? (await refetch({ cancelRefetch: false })).data];
}

/** Gives `dropPin()`, which saves where the vehicle is under a name that can be changed later. */
export function useDropPin(tripId) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const locate = useLocate();
  const save = useSave();
  const newId = useNewId();
  return async () => {
    const here = await locate();
    if (!here) return toast.error(t('places.noPosition'));
    const name = t('places.pinAt', { time: format.time(Date.now()) });
    const set = { tripId, category: 'other', name, lat: here.lat, lng: here.lng };
    return save([{ type: 'savedPlace', id: newId(), set }], { message: t('places.pinned'), undoable: true });
  };
}

/** The saved places of a trip or a list of trips, in order, and those of them that can be `pins` on a map. */
export function usePlacesOf(trips) {
  const table = useAccountState(({ tables }) => tables.savedPlace);
  return useMemo(() => {
    const places = placesOf([trips].flat(), table);
    return { places, pins: places.filter(isPosition) };
  }, [trips, table]);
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
