import { latestFirst, photosIn } from '@pahiya/core/photos';
import { useMemo, useState } from 'react';
import { photosStillVisible } from '../../offline/visibility';
import { useAccountState } from '../useAccount';
import { useRecords, useTables } from '../useRecords';

/** The photos of an album or a collection, the latest first. */
export function usePhotosIn(albumId) {
  const table = useAccountState(({ tables }) => tables.photo);
  return useMemo(() => photosIn(table, albumId), [table, albumId]);
}

/**
 * The same, for a screen with a switch on each photo. Among the shared photos, one that is made private stays until the
 * screen closes, or its switch would pass to the next photo, still on, and a second tap would unshare that one too.
 */
export function useSteadyPhotosIn(albumId) {
  const isAmongShared = albumId === 'shared';
  const photos = usePhotosIn(isAmongShared ? 'all' : albumId);
  const [wereShared, setWereShared] = useState(() => new Set());
  const listed = useMemo(
    () => (isAmongShared ? photos.filter(({ id, isShared }) => isShared || wereShared.has(id)) : photos),
    [photos, isAmongShared, wereShared],
  );
  if (isAmongShared && listed.some(({ id }) => !wereShared.has(id))) setWereShared(new Set(listed.map(({ id }) => id)));
  return listed;
}

/** See `photosStillVisible`. */
export function usePhotosStillVisible() {
  const tables = useTables();
  const changes = useAccountState((state) => state.changes);
  return useMemo(() => photosStillVisible(tables, changes), [tables, changes]);
}

export function useAlbums() {
  const albums = useRecords('album');
  return useMemo(() => latestFirst(albums), [albums]);
}
