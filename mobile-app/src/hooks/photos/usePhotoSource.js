import { MINUTE_MS } from '@pahiya/core/dates';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useRecord } from '../useRecords';
import usePhotoLibrary from './usePhotoLibrary';

/** What expo-image needs to show a photo. One that `isMissing` is tried again on reconnecting or coming to the front. */
export default function usePhotoSource(id, size) {
  const { copies } = usePhotoLibrary();
  const own = useRecord('photo', id);
  const isPermanent = useStore(copies.state, ({ permanent }) => permanent.has(id));
  const [broken, setBroken] = useState(null);
  const whenLacking = ({ state }) => (state.error || state.data === broken ? 'always' : !own);

  const { data, error, refetch } = useQuery({
    queryKey: ['photo', id, size, own && (isPermanent ? 'permanent' : Boolean(own.blobUrl))],
    queryFn: ({ signal }) => copies.sourceOf(id, size, signal),
    placeholderData: (previous, query) => (own && query?.queryKey[1] === id ? previous : undefined),
    structuralSharing: false,
    staleTime: own ? Infinity : MINUTE_MS,
    gcTime: MINUTE_MS,
    refetchOnReconnect: whenLacking,
    refetchOnWindowFocus: whenLacking,
  });

  // A source that has waited can carry an expired token, so its first failure asks for a new one.
  function onError() {
    if (broken?.uri !== data.uri && data.headers) refetch();
    setBroken(data);
  }

  const isMissing = data ? data === broken || error?.status === 404 : data === null || Boolean(error);
  return { source: isMissing ? null : data, isMissing, isOwn: Boolean(own), onError };
}
