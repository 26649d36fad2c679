import { latestFirst, photosIn } from '@pahiya/core/photos';
import { useMemo } from 'react';
import { useAccountState } from '../useAccount';
import { useRecords } from '../useRecords';

/** The photos of an album or a collection, the latest first. */
export function usePhotosIn(albumId) {
  const table = useAccountState(({ tables }) => tables.photo);
  return useMemo(() => photosIn(table, albumId), [table, albumId]);
}

export function useAlbums() {
  const albums = useRecords('album');
  return useMemo(() => latestFirst(albums), [albums]);
}
