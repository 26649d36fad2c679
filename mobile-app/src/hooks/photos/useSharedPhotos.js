import usePagedList from '../community/usePagedList';

/** The ids of the photos that a person shares, the latest first. */
export default function useSharedPhotos(userId) {
  const { items, loadMore } = usePagedList('sharedPhotos', '/shared-photos', { userId }, { staleTime: 0 });
  return { ids: items.map(({ id }) => id), loadMore };
}
